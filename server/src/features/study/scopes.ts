import type { FileFacts } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { visibleBatches } from '../../core/access';
import type { Caller } from '../../core/context';
import { storedFiles } from '../files/attachments';

// Staff see exactly the courses that they teach, so the same scopes decide what they may change.

/** An admin can prepare a course that has no batch yet. */
export function visibleCourses(ctx: Caller) {
  const courses = ctx.db.selectFrom('courses').where('courses.archived', 'is', false);
  if (ctx.user.role === 'admin') return courses;
  return courses.where(
    'courses.id',
    'in',
    visibleBatches(ctx).where('batches.archived', 'is', false).select('batches.courseId'),
  );
}

export const visibleChapters = (ctx: Caller) =>
  visibleCourses(ctx).innerJoin('chapters', 'chapters.courseId', 'courses.id');

export const visibleMaterials = (ctx: Caller) =>
  visibleChapters(ctx).innerJoin('materials', 'materials.chapterId', 'chapters.id');

// Changes to one course's outline take turns, under the course's lock.

export const lockedChapter = (ctx: Caller, id: string) =>
  visibleChapters(ctx)
    .selectAll('chapters')
    .where('chapters.id', '=', id)
    .forNoKeyUpdate('courses')
    .executeTakeFirst();

export const lockedMaterial = (ctx: Caller, id: string) =>
  visibleMaterials(ctx)
    .selectAll('materials')
    .select('chapters.courseId')
    .where('materials.id', '=', id)
    .forNoKeyUpdate('courses')
    .executeTakeFirst();

const isNew = ({ user }: Caller) =>
  user.role === 'student'
    ? sql<boolean>`not exists (select from material_views where material_id = materials.id and student_id = ${user.id})`
    : sql<boolean>`false`;

export const describedChapters = (ctx: Caller) =>
  visibleChapters(ctx).select([
    'chapters.id',
    'chapters.title',
    'chapters.courseId',
    'courses.title as courseTitle',
    sql<number>`(select count(*) from materials where chapter_id = chapters.id)`.as('materialCount'),
    sql<number>`(select count(*) from materials where chapter_id = chapters.id and ${isNew(ctx)})`.as(
      'newCount',
    ),
  ]);

export const describedMaterials = (ctx: Caller) =>
  visibleMaterials(ctx).select((eb) => [
    'materials.id',
    'materials.title',
    'materials.url',
    'materials.updatedAt',
    'materials.chapterId',
    'chapters.title as chapterTitle',
    jsonObjectFrom(storedFiles(ctx.db).where('files.id', '=', eb.ref('materials.fileId')))
      .$castTo<FileFacts | null>()
      .as('file'),
    isNew(ctx).as('isNew'),
  ]);
