import { fees } from '@online-classes/contract';
import type { FastifyInstance } from 'fastify';
import { type Caller, newContext, type Runtime } from '../../core/context';
import { bareRoute, publicRoute } from '../../core/route';
import { linkedInvoice, makeLink } from './links';
import { abandonOrder, gatewayOf, hearOfPayment, openOrder } from './orders';
import { visibleInvoices } from './queries';

const visibleInvoice = (ctx: Caller, { params }: { params: { id: string } }) =>
  visibleInvoices(ctx).select('invoices.id').where('invoices.id', '=', params.id).executeTakeFirst();

export const paymentRoutes = [
  bareRoute(fees.startPayment, {
    authorize: visibleInvoice,
    handle: async (ctx, { id }) => ({ ...(await openOrder(ctx, id)), ...(await makeLink(ctx, id)) }),
  }),
  bareRoute(fees.abandonPayment, {
    authorize: visibleInvoice,
    handle: (ctx, { id }) => abandonOrder(ctx, id),
  }),
  bareRoute(fees.makeLink, { authorize: visibleInvoice, handle: (ctx, { id }) => makeLink(ctx, id) }),

  publicRoute(fees.linkStatus, linkedInvoice),
  publicRoute(fees.startLinkPayment, async (ctx, input) =>
    openOrder(ctx, (await linkedInvoice(ctx, input)).id),
  ),
  publicRoute(fees.abandonLinkPayment, async (ctx, input) =>
    abandonOrder(ctx, (await linkedInvoice(ctx, input)).id),
  ),
];

/** Outside the contract, since its shape is the gateway's and its signature covers the exact bytes. */
export function serveWebhook(api: FastifyInstance, runtime: Runtime) {
  api.post<{ Body: Buffer | undefined }>(
    '/api/payments/webhook',
    async ({ body = Buffer.alloc(0), headers }) => {
      const ctx = newContext(runtime);
      const payment = gatewayOf(ctx).readWebhook(body, headers);
      // A genuine event gets a 200 even when it is of no use, or the gateway would switch the webhook off.
      if (payment) await hearOfPayment(ctx, payment, 'webhook');
      await ctx.db.updateTable('installation').set({ lastWebhookAt: ctx.now }).execute();
      return {};
    },
  );
}
