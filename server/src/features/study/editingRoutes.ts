import { study } from '@online-classes/contract';
import { audit } from '../../core/audit';
import { found, route } from '../../core/route';
import { attach } from '../files/attachments';
import { move, removeMaterials, tellCourse } from './outline';
import { lockedChapter, lockedMaterial, visibleCourses } from './scopes';

export const editingRoutes = [
  route(study.saveChapter, {
    authorize: (ctx, { body }) =>
      visibleCourses(ctx).select('id').where('id', '=', body.courseId).forNoKeyUpdate().executeTakeFirst(),
    async handle(tx, course, { params, body }) {
      // A chapter stays with its course, so an id from another course matches nothing here.
      await found(
        tx.db
          .insertInto('chapters')
          .values({ ...params, ...body })
          .onConflict((conflict) =>
            conflict.column('id').doUpdateSet(body).where('chapters.courseId', '=', course.id),
          )
          .returning('id')
          .executeTakeFirst(),
      );
      await tellCourse(tx, course.id);
    },
  }),

  route(study.moveChapter, {
    authorize: (ctx, { params }) => lockedChapter(ctx, params.id),
    async handle(tx, { id, courseId }, { body }) {
      await move(tx, 'chapters', id, body.to);
      await tellCourse(tx, courseId);
    },
  }),

  route(study.removeChapter, {
    authorize: (ctx, { params }) => lockedChapter(ctx, params.id),
    async handle(tx, { id, courseId, title }) {
      await audit(tx, { type: 'removal', what: 'chapter', title });
      await removeMaterials(tx, 'chapterId', id);
      await tx.db.deleteFrom('chapters').where('id', '=', id).execute();
      await tellCourse(tx, courseId);
    },
  }),

  route(study.saveMaterial, {
    authorize: (ctx, { body }) => lockedChapter(ctx, body.chapterId),
    async handle(tx, chapter, { params: { id }, body: { chapterId, title, content, announce } }) {
      const { db, now } = tx;
      const before = await lockedMaterial(tx, id);
      const row = { chapterId, title, fileId: null, url: null, ...content };
      const isFresh = before?.fileId !== row.fileId || before.url !== row.url;

      await attach(tx, 'material', id, row.fileId ? [row.fileId] : []);
      if (before) {
        await db
          .updateTable('materials')
          .set({ ...row, updatedAt: isFresh ? now : undefined })
          .where('id', '=', id)
          .execute();
        if (isFresh) await db.deleteFrom('materialViews').where('materialId', '=', id).execute();
        if (before.courseId !== chapter.courseId) await tellCourse(tx, before.courseId);
      } else {
        // An id that is taken belongs to a course outside the caller's scope.
        await found(
          db
            .insertInto('materials')
            .values({ id, ...row, updatedAt: now })
            .onConflict((conflict) => conflict.doNothing())
            .returning('id')
            .executeTakeFirst(),
        );
      }

      const news = { type: 'study', event: before ? 'updated' : 'added', chapterId, title } as const;
      await tellCourse(tx, chapter.courseId, isFresh && announce ? news : undefined);
    },
  }),

  route(study.moveMaterial, {
    authorize: (ctx, { params }) => lockedMaterial(ctx, params.id),
    async handle(tx, { id, courseId }, { body }) {
      await move(tx, 'materials', id, body.to);
      await tellCourse(tx, courseId);
    },
  }),

  route(study.removeMaterial, {
    authorize: (ctx, { params }) => lockedMaterial(ctx, params.id),
    async handle(tx, { id, courseId, title }) {
      await audit(tx, { type: 'removal', what: 'material', title });
      await removeMaterials(tx, 'id', id);
      await tellCourse(tx, courseId);
    },
  }),
];
