import { Refusal } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import { currentEnrolments, taughtBatches, visibleBatches } from '../../core/access';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';
import { nameMatches } from '../../core/db/expressions';

export const taughtBatch = (ctx: Caller, id: string) =>
  taughtBatches(ctx).selectAll().where('batches.id', '=', id).executeTakeFirst();

export function requireActive(batch: { archived: boolean }) {
  if (batch.archived) throw new Refusal('batch_archived');
}

export const describedBatches = (ctx: Caller) =>
  visibleBatches(ctx)
    .innerJoin('courses', 'courses.id', 'batches.courseId')
    .select((eb) => [
      'batches.id',
      'batches.name',
      'batches.archived',
      jsonBuildObject({
        id: eb.ref('courses.id'),
        title: eb.ref('courses.title'),
        description: eb.ref('courses.description'),
        subjects: eb.ref('courses.subjects'),
        archived: eb.ref('courses.archived'),
      }).as('course'),
      jsonArrayFrom(
        eb
          .selectFrom('batchTeachers')
          .innerJoin('users', 'users.id', 'batchTeachers.teacherId')
          .select(['users.id', 'users.name'])
          .whereRef('batchTeachers.batchId', '=', 'batches.id')
          .orderBy('users.name'),
      ).as('teachers'),
      currentEnrolments(ctx.db)
        .select(sql<number>`count(*)`.as('count'))
        .where('batchId', '=', eb.ref('batches.id'))
        .$asScalar()
        .$notNull()
        .as('studentCount'),
    ]);

export const studentsIn = (db: Db, batchId: string, search: string | undefined) =>
  currentEnrolments(db)
    .innerJoin('users', 'users.id', 'enrolments.studentId')
    .leftJoin('groups', 'groups.id', 'enrolments.groupId')
    .select(['users.id', 'users.name', 'groups.name as groupName', 'enrolments.startedAt as enrolledAt'])
    .where('enrolments.batchId', '=', batchId)
    .where(nameMatches(search, ['users.name']));
