import { type ExamDetails, maxScoreOf, questionsOf } from '@online-classes/contract';
import { omit } from 'es-toolkit';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';
import { found } from '../../core/route';
import type { Tx } from '../../core/transaction';
import { requireActive, taughtBatch } from '../batches/queries';
import { replacePaper } from './paper';
import { attachFiles } from './pictures';

export async function activeTaughtBatches(ctx: Caller, batchIds: string[]) {
  const batches = [];
  for (const id of batchIds) batches.push(await found(taughtBatch(ctx, id)));
  batches.forEach(requireActive);
  return batches;
}

export async function setBatches(db: Db, examId: string, batchIds: string[]) {
  await db.deleteFrom('examBatches').where('examId', '=', examId).execute();
  await db
    .insertInto('examBatches')
    .values(batchIds.map((batchId) => ({ examId, batchId })))
    .execute();
}

export const hasAttempts = async ({ db }: Pick<Tx, 'db'>, examId: string) =>
  (await db.selectFrom('attempts').select('id').where('examId', '=', examId).limit(1).executeTakeFirst()) !==
  undefined;

/** `revision` is 1 for a new test. An id that exists outside the caller's scope then matches nothing. */
export async function storeExam(
  tx: Caller & Tx,
  head: { id: string; revision: number; editorId: string },
  { batchIds, sections, pdfId = null, preset = null, ...settings }: ExamDetails,
) {
  const { db } = tx;
  const questions = questionsOf(sections);
  const row = {
    ...head,
    ...settings,
    pdfId,
    preset,
    questionCount: questions.length,
    maxScore: maxScoreOf(questions),
  };
  await found(
    db
      .insertInto('exams')
      .values(row)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(omit(row, ['id']))
          .where('exams.revision', '=', head.revision - 1),
      )
      .returning('id')
      .executeTakeFirst(),
  );
  await setBatches(db, head.id, batchIds);
  await replacePaper(db, head.id, sections);
  await attachFiles(tx, head.id, sections, pdfId);
}
