import type { IncomingHttpHeaders } from 'node:http';
import type { PayPlatform } from '@online-classes/contract';

export interface Payments {
  gateway: PaymentGateway;
  /** Where the app offers Pay. The stores' billing rules may forbid it on theirs. */
  platforms: PayPlatform[];
}

export interface GatewayPayment {
  id: string;
  orderId: string;
  amountMinor: number;
  currency: string;
  /** Only `captured` is money in hand. */
  status: 'captured' | 'failed' | 'other';
}

export interface PaymentGateway {
  /** Gives the gateway's id for a new order in INR. */
  createOrder(order: { invoiceId: string; amountMinor: number }): Promise<string>;
  paymentsOf(orderId: string): Promise<GatewayPayment[]>;
  /** Refuses with `bad_signature`. Null for an event that is about no payment of an order. */
  readWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): GatewayPayment | null;
  /** What the pay page needs in order to show the gateway's own checkout. */
  checkout: {
    scriptUrl: string;
    /** For the page's content policy. */
    origins: string[];
    /** JavaScript for a function `(order, payee) => Promise<boolean>`, which is true once a payment was tried. */
    open: string;
  };
}
