import { DAY, MINUTE, type PaymentOrder, plus, Refusal } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Sweep } from '../../core/jobs';
import type { GatewayPayment } from '../../core/payments';
import { found } from '../../core/route';
import { transact, type Tx } from '../../core/transaction';
import { takePayment } from './ledger';
import { allInvoices, type LockedInvoice, lockInvoice } from './queries';
import { tellFamilies } from './telling';

/** The smallest order that a gateway takes. */
const MIN_ORDER_MINOR = 100;
const ABANDONED_AFTER_MS = 15 * MINUTE;
const FIRST_CHECK_AFTER_MS = 3 * MINUTE;
/** A silent bank can still confirm a payment three days later. */
const CHECK_FOR_MS = 4 * DAY;
const CHECKS_AT_A_TIME = 50;

export function gatewayOf({ services }: Context) {
  if (!services.payments) throw new Refusal('payments_not_configured');
  return services.payments.gateway;
}

const withInvoice = <Result>(
  ctx: Context,
  id: string,
  work: (tx: Tx, invoice: LockedInvoice) => Promise<Result>,
) => transact(ctx, async (tx) => work(tx, await found(lockInvoice(allInvoices(tx.db), id))));

const updateOpenOrder = ({ db }: Tx, invoiceId: string) =>
  db.updateTable('paymentOrders').where('invoiceId', '=', invoiceId).where('state', '=', 'open');

/** It looks without a lock, so the invoice may no longer want the order by the time that it is made. */
async function orderIfWanted(ctx: Context, invoiceId: string) {
  const gateway = gatewayOf(ctx);
  const openOrders = ctx.db
    .selectFrom('paymentOrders')
    .select('id')
    .where('invoiceId', '=', invoiceId)
    .where('state', '=', sql.lit('open'));
  const wanted = await ctx.db
    .selectFrom('invoices')
    .select('balanceMinor as amountMinor')
    .where('id', '=', invoiceId)
    .where('balanceMinor', '>=', MIN_ORDER_MINOR)
    .where((eb) => eb.not(eb.exists(openOrders)))
    .executeTakeFirst();
  if (!wanted) return;
  const id = await gateway
    .createOrder({ invoiceId, ...wanted })
    .catch((cause: unknown) => Promise.reject(new Refusal('gateway_unavailable', { cause })));
  return { id, ...wanted };
}

/** Gives the invoice's one open order, and makes one for its balance if there is none. */
export async function openOrder(ctx: Context, invoiceId: string): Promise<PaymentOrder> {
  const fresh = await orderIfWanted(ctx, invoiceId);
  const { order, amountMinor } = await withInvoice(ctx, invoiceId, async (tx, invoice) => {
    if (invoice.balanceMinor < MIN_ORDER_MINOR) throw new Refusal('nothing_to_pay');
    const started = {
      startedAt: tx.now,
      processingUntil: plus(tx.now, ABANDONED_AFTER_MS),
      checkAt: plus(tx.now, FIRST_CHECK_AFTER_MS),
    };
    // An order that loses a race is never shown to anyone, so nobody can pay it.
    if (fresh?.amountMinor === invoice.balanceMinor) {
      await tx.db
        .insertInto('paymentOrders')
        .values({ ...fresh, ...started, invoiceId, state: 'open' })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    const open = await updateOpenOrder(tx, invoiceId).set(started).returning('id').executeTakeFirst();
    if (open) await tellFamilies(tx, [{ invoice }]);
    return { order: open, amountMinor: invoice.balanceMinor };
  });
  return order ? { orderId: order.id, invoiceId, amountMinor, currency: 'INR' } : openOrder(ctx, invoiceId);
}

/** The order stays open, since its checkout may be open somewhere else too. */
export const abandonOrder = (ctx: Context, invoiceId: string) =>
  withInvoice(ctx, invoiceId, async (tx, invoice) => {
    await updateOpenOrder(tx, invoiceId).set({ processingUntil: null }).execute();
    await tellFamilies(tx, [{ invoice }]);
  });

/** Takes in what the gateway says of one payment. It is safe to repeat, and in any order. */
export async function hearOfPayment(ctx: Context, payment: GatewayPayment, source: 'webhook' | 'asking') {
  const order = await ctx.db
    .selectFrom('paymentOrders')
    .selectAll()
    .where('id', '=', payment.orderId)
    .executeTakeFirst();
  // The institute's gateway account may take other payments too.
  if (!order || payment.status === 'other') return;
  if (payment.amountMinor !== order.amountMinor || payment.currency !== 'INR') {
    return ctx.log.error(`Payment ${payment.id} does not match the amount or currency of order ${order.id}`);
  }

  await withInvoice(ctx, order.invoiceId, async (tx, invoice) => {
    const { db, now } = tx;
    const thisOrder = db.updateTable('paymentOrders').where('id', '=', order.id);
    if (payment.status === 'failed') {
      const changed = await thisOrder
        .set({ state: 'failed' })
        .where('state', '=', 'open')
        .returning('id')
        .execute();
      return tellFamilies(
        tx,
        changed.map(() => ({ invoice })),
      );
    }

    const isNew = await db
      .insertInto('captures')
      .values({ id: payment.id, orderId: order.id })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (isNew) {
      await thisOrder.set({ state: 'paid' }).execute();
      await takePayment(tx, invoice, {
        creditMinor: payment.amountMinor,
        method: 'online',
        captureId: payment.id,
        reference: payment.id,
      });
    }
    if (source === 'webhook') {
      const confirmed = await db
        .updateTable('captures')
        .set({ webhookAt: now })
        .where('id', '=', payment.id)
        .where('webhookAt', 'is', null)
        .returning('id')
        .execute();
      await tellFamilies(
        tx,
        confirmed.map(() => ({ invoice })),
      );
    }
  });
}

/** Asks about each recent order, in case a webhook never came. The wait triples each time. */
export const reconcileOrders: Sweep = {
  name: 'fees.reconcile',
  everyMs: MINUTE,
  async run(ctx) {
    const { db, now, services } = ctx;
    if (!services.payments) return;
    const due = db
      .selectFrom('paymentOrders')
      .select('id')
      .where('checkAt', '<=', now)
      .orderBy('checkAt')
      .limit(CHECKS_AT_A_TIME)
      .forNoKeyUpdate()
      .skipLocked();
    // This claims them from other servers, and is also when they are asked about again should the asking fail.
    const orders = await db
      .updateTable('paymentOrders')
      .set({ checkAt: plus(now, ABANDONED_AFTER_MS) })
      .where('id', 'in', due)
      .returning(['id', 'startedAt'])
      .execute();

    for (const { id, startedAt } of orders) {
      try {
        for (const payment of await services.payments.gateway.paymentsOf(id))
          await hearOfPayment(ctx, payment, 'asking');
        const age = Date.parse(now) - Date.parse(startedAt);
        await db
          .updateTable('paymentOrders')
          .set({ checkAt: age < CHECK_FOR_MS ? plus(now, Math.min(2 * age, DAY)) : null })
          .where('id', '=', id)
          .where('startedAt', '=', startedAt)
          .execute();
      } catch (error) {
        ctx.log.warn(error, `Could not reconcile order ${id}`);
      }
    }
  },
};
