import { doubts, doubtsOverdueBefore, MINUTE } from '@online-classes/contract';
import { audience } from '../../core/access';
import type { Sweep } from '../../core/jobs';
import { notify, publish, transact } from '../../core/transaction';

/** Only tells the admins. Their list of overdue doubts goes by the clock, and does not wait for this. */
export const flagOverdueDoubts: Sweep = {
  name: 'doubts.flagOverdue',
  everyMs: MINUTE,
  run: (ctx) =>
    transact(ctx, async (tx) => {
      const overdue = await tx.db
        .updateTable('doubts')
        .set({ flagged: true })
        .where('waitingSince', '<', doubtsOverdueBefore(tx.now))
        .where('flagged', 'is', false)
        .returning(['id as doubtId', 'subject'])
        .execute();
      if (overdue.length === 0) return;
      const admins = await audience(tx, 'admins');
      publish(tx, admins, doubts);
      for (const doubt of overdue) notify(tx, admins, { type: 'doubt', event: 'overdue', ...doubt });
    }),
};
