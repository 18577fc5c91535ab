import { createHmac, randomBytes } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { PayPlatform, SECOND } from '@online-classes/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { razorpay, type RazorpayKeys } from '../adapters/razorpay';
import type { PaymentGateway } from '../src/core/payments';

const KEYS = {
  keyId: 'rzp_test_standIn',
  keySecret: 'stand-in key',
  webhookSecrets: ['stand-in webhook'],
} satisfies RazorpayKeys;
const PREFIX = '/stand-in/gateway';

const Card = z.enum(['success', 'decline', 'slow']);
const NewOrder = z.object({
  amount: z.int().min(100),
  currency: z.literal('INR'),
  receipt: z.string().max(40),
  notes: z.record(z.string(), z.string().max(256)),
});

interface Payment {
  id: string;
  order_id: string;
  amount: number;
  currency: string;
  status: 'captured' | 'failed';
  notes: [];
}

const CHECKOUT_SCRIPT = /* js */ `{
  const payUrl = new URL('pay', document.currentScript.src);
  window.Razorpay = class {
    constructor(options) { this.options = options; }
    open() {
      const { key, order_id, handler, modal } = this.options;
      if (key !== '${KEYS.keyId}') throw new Error('Unknown key');
      const sheet = document.body.appendChild(document.createElement('dialog'));
      sheet.innerHTML = '<form method="dialog"><p>A stand-in for the gateway. No money moves.</p>' +
        '<button value="success">Test card: success</button><button value="decline">Test card: decline</button>' +
        '<button value="slow">Test card: slow webhook</button><button value="">Close</button></form>';
      sheet.onclose = async () => {
        const card = sheet.returnValue;
        if (card) await fetch(payUrl, { method: 'POST', mode: 'no-cors', body: JSON.stringify({ orderId: order_id, card }) });
        if (card && card !== 'decline') handler({ razorpay_order_id: order_id });
        else modal.ondismiss();
      };
      sheet.showModal();
    }
  };
}`;

export const adapterAimedAt = (origin: string) =>
  razorpay({ ...KEYS, apiUrl: origin + PREFIX, scriptUrl: `${PREFIX}/checkout.js`, origins: [] });

const newId = (kind: string) => `${kind}_${randomBytes(7).toString('hex')}`;

/**
 * Follows Razorpay's documented orders API, checkout script and webhooks, so that the real adapter runs against it.
 * It is served by the app's own server, and forgets its orders when that stops.
 */
export function standInGateway({ webhookOrigin }: { webhookOrigin?: () => string } = {}) {
  const payments: Payment[] = [];
  let origin = '';
  const adapter = () => adapterAimedAt(origin);

  /** An order's id carries its amount, so that one made before a restart can still be paid. */
  function charge(orderId: string, status: Payment['status']) {
    const payment: Payment = {
      id: newId('pay'),
      order_id: orderId,
      amount: Number(orderId.split('_')[1]),
      currency: 'INR',
      status,
      notes: [],
    };
    payments.push(payment);
    return payment;
  }

  function sendWebhook(event: string, entity: Payment, secret = KEYS.webhookSecrets.join()) {
    const body = JSON.stringify({
      entity: 'event',
      event,
      account_id: 'acc_standIn',
      contains: ['payment'],
      payload: { payment: { entity } },
    });
    const signature = createHmac('sha256', secret).update(body).digest('hex');
    const headers = {
      'content-type': 'application/json',
      'x-razorpay-signature': signature,
      'x-razorpay-event-id': `${event}_${entity.id}`,
    };
    return fetch(`${webhookOrigin?.() ?? origin}/api/payments/webhook`, { method: 'POST', headers, body });
  }

  function serve(http: FastifyInstance) {
    http.addHook('onListen', () => {
      origin = http.listeningOrigin.replace('0.0.0.0', '127.0.0.1');
      return Promise.resolve();
    });
    const withKey = {
      onRequest: async ({ headers }: FastifyRequest, reply: FastifyReply) => {
        if (headers.authorization === `Basic ${btoa(`${KEYS.keyId}:${KEYS.keySecret}`)}`) return;
        await reply
          .status(401)
          .send({ error: { code: 'BAD_REQUEST_ERROR', description: 'Authentication failed' } });
      },
    };

    http.post(`${PREFIX}/orders`, withKey, ({ body }) => {
      const { amount } = NewOrder.parse(body);
      return { id: newId(`order_${amount}`), amount, amount_paid: 0, attempts: 0, status: 'created' };
    });
    http.get<{ Params: { id: string } }>(`${PREFIX}/orders/:id/payments`, withKey, ({ params }) => {
      const items = payments.filter((payment) => payment.order_id === params.id);
      return { count: items.length, items };
    });
    http.get(`${PREFIX}/checkout.js`, (_, reply) => reply.type('text/javascript').send(CHECKOUT_SCRIPT));
    http.post<{ Body: string }>(`${PREFIX}/pay`, async ({ body }) => {
      const { orderId, card } = z.object({ orderId: z.string(), card: Card }).parse(JSON.parse(body));
      const payment = charge(orderId, card === 'decline' ? 'failed' : 'captured');
      const send = () => sendWebhook(`payment.${payment.status}`, payment);
      if (card === 'slow')
        standIn
          .delay()
          .then(send)
          .catch((error: unknown) => http.log.warn(error));
      else await send();
      return {};
    });
  }

  const gateway: PaymentGateway = {
    ...adapter(),
    createOrder: (order) => adapter().createOrder(order),
    paymentsOf: (orderId) => adapter().paymentsOf(orderId),
  };
  const standIn = {
    payments: { gateway, platforms: PayPlatform.options },
    serve,
    charge,
    sendWebhook,
    /** What the slow card's webhook waits for. */
    delay: () => pause(10 * SECOND, undefined, { ref: false }),
  };
  return standIn;
}
