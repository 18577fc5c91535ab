import { isStaff, type KeyedSection, MINUTE, picturesOf } from '@online-classes/contract';
import type { Caller, Context } from '../../core/context';
import { filesOf } from '../files/attachments';
import { ownAttempts, taughtExams } from './scopes';

/** A test holds all its questions' pictures. A student sees none until their attempt has started. */
export const examsWithVisiblePictures = (ctx: Caller) =>
  isStaff(ctx.user) ? taughtExams(ctx).select('exams.id') : ownAttempts(ctx).select('examId as id');

/** Signed once a minute, and not once for each of the thousands who start together. */
export function signedPictures(ctx: Context, exam: { id: string; revision: number }, paper: KeyedSection[]) {
  if (picturesOf(paper).length === 0) return Promise.resolve([]);
  const minute = Math.floor(Date.parse(ctx.now) / MINUTE);
  return ctx.memo.remember(`pictures/${exam.id}/${exam.revision}/${minute}`, () =>
    filesOf(ctx, 'question', exam.id),
  );
}
