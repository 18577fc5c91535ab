import { exams, examWindow, performance, plus, Refusal } from '@online-classes/contract';
import { audience } from '../../core/access';
import type { Caller } from '../../core/context';
import { found, route } from '../../core/route';
import { notify, publish, type Tx } from '../../core/transaction';
import { requireActive, taughtBatch } from '../batches/queries';
import { detach } from '../files/attachments';
import { notifyParents } from '../parents/links';
import { applyCorrection, hasAttempts, stopEveryoneAt, storeExam } from './editing';
import { loadPaper } from './paper';
import { taughtExam } from './scopes';

const lockedExam = (ctx: Caller, { params }: { params: { id: string } }) =>
  taughtExam(ctx, params.id).forNoKeyUpdate().executeTakeFirst();

async function tellBatches(
  tx: Tx,
  { id, title, batchIds }: { id: string; title: string; batchIds: string[] },
  event?: 'published' | 'released',
) {
  publish(tx, await audience(tx, 'everyone', batchIds), exams);
  if (event) notify(tx, await audience(tx, 'students', batchIds), { type: 'exam', event, examId: id, title });
}

export const authoringRoutes = [
  route(exams.paper, {
    authorize: (ctx, { params }) => taughtExam(ctx, params.id).executeTakeFirst(),
    handle: async (ctx, exam) => ({
      details: { ...exam, sections: await loadPaper(ctx.db, exam.id) },
      revision: exam.revision,
      hasAttempts: await hasAttempts(ctx, exam.id),
    }),
  }),

  route(exams.save, {
    async authorize(ctx, input) {
      const batches = [];
      for (const id of input.body.details.batchIds) batches.push(await found(taughtBatch(ctx, id)));
      return { batches, before: await lockedExam(ctx, input) };
    },
    async handle(tx, { batches, before }, { params: { id }, body: { details, basedOn, editorId } }) {
      batches.forEach(requireActive);
      if (before) {
        if (before.revision !== basedOn && before.editorId !== editorId)
          throw new Refusal('edited_elsewhere');
        if (before.released && (details.closesAt !== before.closesAt || !details.published))
          throw new Refusal('exam_released');
        if (await hasAttempts(tx, id)) await applyCorrection(tx, before, details);
        await tellBatches(tx, before);
      }
      const newlyPublished = details.published && !before?.published;
      if (newlyPublished && examWindow(details, tx.now) === 'closed') throw new Refusal('closes_in_past');

      await storeExam(tx, { id, revision: (before?.revision ?? 0) + 1, editorId }, details);
      await tellBatches(tx, { id, ...details }, newlyPublished ? 'published' : undefined);
    },
  }),

  route(exams.remove, {
    authorize: lockedExam,
    async handle(tx, exam) {
      if (await hasAttempts(tx, exam.id)) throw new Refusal('exam_has_attempts');
      await tx.db.deleteFrom('exams').where('id', '=', exam.id).execute();
      await detach(tx, 'question', [exam.id]);
      await tellBatches(tx, exam);
    },
  }),

  route(exams.close, {
    authorize: lockedExam,
    async handle(tx, exam) {
      const window = examWindow(exam, tx.now);
      if (!exam.published || window === 'upcoming') throw new Refusal('exam_not_open');
      if (window === 'open') {
        // The closing time is itself a moment at which one may start.
        const closesAt = plus(tx.now, -1);
        const opensAt = exam.opensAt < closesAt ? exam.opensAt : closesAt;
        await tx.db
          .updateTable('exams')
          .set({ opensAt, closesAt, revision: exam.revision + 1 })
          .where('id', '=', exam.id)
          .execute();
      }
      await stopEveryoneAt(tx, exam, tx.now);
      await tellBatches(tx, exam);
    },
  }),

  route(exams.release, {
    authorize: lockedExam,
    async handle(tx, exam) {
      if (exam.released) return;
      if (!exam.published) throw new Refusal('exam_not_open');
      const stillWriting = await tx.db
        .selectFrom('attempts')
        .select('id')
        .where('examId', '=', exam.id)
        .where('state', '=', 'in_progress')
        .where('deadlineAt', '>', tx.now)
        .limit(1)
        .executeTakeFirst();
      if (stillWriting || examWindow(exam, tx.now) !== 'closed') throw new Refusal('exam_still_running');
      await tx.db.updateTable('exams').set({ released: true }).where('id', '=', exam.id).execute();
      await tellBatches(tx, exam, 'released');
      publish(
        tx,
        [
          ...(await audience(tx, 'everyone', exam.batchIds)),
          ...(await audience(tx, 'parents', exam.batchIds)),
        ],
        performance,
      );
      await notifyParents(tx, exam.batchIds, (person) => ({
        type: 'child_result',
        person,
        title: exam.title,
      }));
    },
  }),
];
