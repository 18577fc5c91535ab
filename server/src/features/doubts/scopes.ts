import { visibleBatches } from '../../core/access';
import type { Caller } from '../../core/context';

/** A doubt is between the student who asked it and the staff of the batch. */
export function visibleDoubts(ctx: Caller) {
  const inBatches = visibleBatches(ctx).innerJoin('doubts', 'doubts.batchId', 'batches.id');
  return ctx.user.role === 'student' ? inBatches.where('doubts.studentId', '=', ctx.user.id) : inBatches;
}

export const visibleDoubt = (ctx: Caller, id: string) =>
  visibleDoubts(ctx).selectAll('doubts').where('doubts.id', '=', id);

export const visibleReplies = (ctx: Caller) =>
  visibleDoubts(ctx).innerJoin('doubtReplies', 'doubtReplies.doubtId', 'doubts.id');

export const describedDoubts = (ctx: Caller) =>
  visibleDoubts(ctx)
    .innerJoin('users', 'users.id', 'doubts.studentId')
    .selectAll('doubts')
    .select(['users.name as studentName', 'batches.name as batchName']);
