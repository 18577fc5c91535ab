import { DAY, plus, Refusal } from '@online-classes/contract';
import type { Context } from '../../core/context';
import type { Sweep } from '../../core/jobs';
import { hashOf, newToken } from '../../core/sessions';
import { allInvoices, describedInvoices, withStatus } from './queries';

const LINK_LIFETIME_MS = 3 * DAY;

export async function makeLink({ db, now }: Context, invoiceId: string) {
  const token = newToken();
  const expiresAt = plus(now, LINK_LIFETIME_MS);
  await db
    .insertInto('paymentLinks')
    .values({ tokenHash: hashOf(token), invoiceId, expiresAt })
    .execute();
  return { payPath: `/pay/${token}`, expiresAt };
}

export async function findLinkedInvoice({ db, now }: Context, token: string) {
  const linked = db
    .selectFrom('paymentLinks')
    .select('invoiceId')
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', now);
  const invoice = await describedInvoices(db, allInvoices(db))
    .where('invoices.id', '=', linked)
    .executeTakeFirst();
  return invoice && withStatus(invoice, now);
}

export async function linkedInvoice(ctx: Context, { params }: { params: { token: string } }) {
  const invoice = await findLinkedInvoice(ctx, params.token);
  if (!invoice) throw new Refusal('no_access');
  return invoice;
}

export const pruneLinks: Sweep = {
  name: 'fees.pruneLinks',
  everyMs: DAY,
  run: ({ db, now }) => db.deleteFrom('paymentLinks').where('expiresAt', '<=', now).execute(),
};
