import type { Instalment, InstituteDetails, LedgerEntry, PaymentMethod } from '@online-classes/contract';
import type { ColumnType, Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface FeeTables {
  institute: InstituteDetails & { onlyRow: Generated<boolean> };
  billingDetails: { studentId: string; stateCode: string; address: string };
  feePlans: { id: string; name: string; instalments: JSONColumnType<Instalment[]>; archived: boolean };
  batchFeePlans: {
    batchId: string;
    planId: string;
    concessionMinor: number;
    reason: string;
    givenBy: string;
  };
  issuedPlans: { planId: string; studentId: string };
  invoices: {
    id: string;
    studentId: string;
    planId: string;
    batchId: string | null;
    title: string;
    amountMinor: number;
    balanceMinor: ColumnType<number, number, never>;
    dueOn: string;
    issuedAt: string;
    remindAt: string | null;
  };
  paymentOrders: {
    id: string;
    seq: GeneratedAlways<number>;
    invoiceId: string;
    amountMinor: number;
    state: 'open' | 'failed' | 'replaced' | 'paid';
    startedAt: string;
    processingUntil: string | null;
    checkAt: string | null;
  };
  captures: { id: string; orderId: string; webhookAt: string | null };
  ledgerEntries: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    invoiceId: string;
    kind: LedgerEntry['kind'];
    creditMinor: number;
    method: PaymentMethod | null;
    captureId: string | null;
    reversesId: string | null;
    refundId: string | null;
    reference: Generated<string>;
    note: Generated<string>;
    recordedBy: string | null;
    recordedAt: string;
  };
  receiptCounters: { financialYear: string; last: number };
  receipts: {
    entryId: string;
    number: string;
    issuer: JSONColumnType<InstituteDetails>;
    recipient: JSONColumnType<{ name: string; address: string; stateCode: string }>;
  };
  paymentLinks: { tokenHash: Buffer; invoiceId: string; expiresAt: string };
}
