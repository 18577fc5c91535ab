import { isStaff, type KeyedSection, MINUTE, picturesOf, questionsOf } from '@online-classes/contract';
import type { Caller, Context } from '../../core/context';
import type { Tx } from '../../core/transaction';
import { attach, detach, filesOf } from '../files/attachments';
import { disclosed, ownAttempts, taughtExams, visibleAttempts } from './scopes';

const taught = (ctx: Caller) => taughtExams(ctx).select('exams.id');

const fromStart = (ctx: Caller) =>
  isStaff(ctx.user) ? taught(ctx) : ownAttempts(ctx).select('examId as id');

const fromRelease = (ctx: Caller) =>
  isStaff(ctx.user) ? taught(ctx) : visibleAttempts(ctx).where(disclosed.key).select('exams.id');

/** A test holds all its files. This says from when a student may read each kind. */
export const fileHolders = { question: fromStart, paper: fromStart, solution: fromRelease };

export async function attachFiles(
  tx: Caller & Tx,
  examId: string,
  sections: KeyedSection[],
  pdfId: string | null,
) {
  const ofQuestions = picturesOf(sections).map(({ id }) => id);
  const ofSolutions = questionsOf(sections).flatMap(({ solutionPictures = [] }) =>
    solutionPictures.map(({ id }) => id),
  );
  // A question that is reused from a colleague's test brings its pictures.
  await attach(tx, 'question', examId, ofQuestions, taught(tx));
  await attach(tx, 'solution', examId, ofSolutions, taught(tx));
  await attach(tx, 'paper', examId, pdfId ? [pdfId] : []);
}

export async function detachFiles(tx: Tx, examId: string) {
  for (const purpose of ['question', 'solution', 'paper'] as const) await detach(tx, purpose, [examId]);
}

/** Signed once a minute, and not once for each of the thousands who start together. */
export function signedPictures(
  ctx: Context,
  exam: { id: string; revision: number; pdfId: string | null },
  paper: KeyedSection[],
) {
  const minute = Math.floor(Date.parse(ctx.now) / MINUTE);
  return ctx.memo.remember(`pictures/${exam.id}/${exam.revision}/${minute}`, async () => [
    ...(exam.pdfId ? await filesOf(ctx, 'paper', exam.id) : []),
    ...(picturesOf(paper).length > 0 ? await filesOf(ctx, 'question', exam.id) : []),
  ]);
}
