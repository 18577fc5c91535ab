import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { Refusal, SECOND } from '@online-classes/contract';
import * as z from 'zod';
import type { GatewayPayment, PaymentGateway } from '../src/core/payments';

export const RAZORPAY_ADDRESSES = {
  apiUrl: 'https://api.razorpay.com/v1',
  scriptUrl: 'https://checkout.razorpay.com/v1/checkout.js',
  origins: ['https://*.razorpay.com'],
};

export interface RazorpayKeys {
  keyId: string;
  keySecret: string;
  /** More than one while a secret is being changed, since retried events keep the old one. */
  webhookSecrets: string[];
}

const TIMEOUT_MS = 10 * SECOND;

const Payment = z
  .object({ id: z.string(), order_id: z.string(), amount: z.int(), currency: z.string(), status: z.string() })
  .transform(({ id, order_id: orderId, amount, currency, status }): GatewayPayment => ({
    id,
    orderId,
    amountMinor: amount,
    currency,
    status: status === 'captured' || status === 'failed' ? status : 'other',
  }));

const PaymentEvent = z.object({ payload: z.object({ payment: z.object({ entity: Payment }) }) });

/** It speaks the HTTP API itself, since Razorpay's Node library has no time-out. */
export function razorpay({
  apiUrl,
  scriptUrl,
  origins,
  keyId,
  keySecret,
  webhookSecrets,
}: typeof RAZORPAY_ADDRESSES & RazorpayKeys): PaymentGateway {
  async function request(path: string, body?: object): Promise<unknown> {
    const response = await fetch(apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Basic ${btoa(`${keyId}:${keySecret}`)}`,
        'content-type': 'application/json',
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Razorpay answered ${response.status}: ${await response.text()}`);
    return response.json();
  }

  return {
    async createOrder({ invoiceId, amountMinor }) {
      const order = await request('/orders', {
        amount: amountMinor,
        currency: 'INR',
        receipt: randomUUID(),
        notes: { invoiceId },
      });
      return z.object({ id: z.string() }).parse(order).id;
    },

    paymentsOf: async (orderId) =>
      z
        .object({ items: z.array(Payment) })
        .parse(await request(`/orders/${encodeURIComponent(orderId)}/payments`)).items,

    readWebhook(rawBody, headers) {
      const given = Buffer.from(String(headers['x-razorpay-signature']), 'hex');
      const genuine = webhookSecrets
        .map((secret) => createHmac('sha256', secret).update(rawBody).digest())
        .some((expected) => expected.length === given.length && timingSafeEqual(expected, given));
      if (!genuine) throw new Refusal('bad_signature');
      return PaymentEvent.safeParse(JSON.parse(rawBody.toString())).data?.payload.payment.entity ?? null;
    },

    checkout: {
      scriptUrl,
      origins,
      open: /* js */ `(order, name) => new Promise((resolve) => new Razorpay({
        key: ${JSON.stringify(keyId)}, order_id: order.orderId, amount: order.amountMinor, currency: order.currency, name,
        handler: () => resolve(true), modal: { ondismiss: () => resolve(false) },
      }).open())`,
    },
  };
}
