import { dayInIndia, MINUTE } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Sweep } from '../../core/jobs';
import { transact, type Tx } from '../../core/transaction';
import { nextReminder } from './rules';
import { tellFamilies } from './telling';

const INVOICES_AT_A_TIME = 500;

async function remindSome(tx: Tx) {
  const { db, now } = tx;
  const invoices = await db
    .selectFrom('invoices')
    .selectAll()
    .where('remindAt', '<=', now)
    .limit(INVOICES_AT_A_TIME)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  await sql`
    update invoices set remind_at = next.at
    from unnest(${invoices.map(({ id }) => id)}::uuid[], ${invoices.map(({ dueOn }) => nextReminder(dueOn, now))}::timestamptz[]) as next(id, at)
    where invoices.id = next.id
  `.execute(db);

  const unpaid = invoices.filter(({ balanceMinor }) => balanceMinor > 0);
  await tellFamilies(
    tx,
    unpaid.map((invoice) => ({
      invoice,
      alert: {
        event: invoice.dueOn < dayInIndia(now) ? 'overdue' : 'due_soon',
        amountMinor: invoice.balanceMinor,
      },
    })),
  );
  return invoices.length;
}

export const remindFamilies: Sweep = {
  name: 'fees.remind',
  everyMs: 5 * MINUTE,
  async run(ctx) {
    while ((await transact(ctx, remindSome)) === INVOICES_AT_A_TIME);
  },
};
