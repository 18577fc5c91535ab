import * as z from 'zod';
import { Day, Id, Instant, Person, Title } from './core/fields';
import { Amount, Paise } from './core/money';
import { StateCode } from './institute';

export const MAX_INSTALMENTS = 36;

const Reason = z.string().trim().min(1).max(300);
const Reference = z.string().trim().max(60);

export const Instalment = z.object({ amountMinor: Amount, dueOn: Day });
export type Instalment = z.infer<typeof Instalment>;

export const FeePlanDetails = z.object({
  name: Title,
  instalments: z.array(Instalment).min(1).max(MAX_INSTALMENTS),
  archived: z.boolean(),
});

export const FeePlan = FeePlanDetails.extend({
  id: Id,
  batches: z.array(z.object({ id: Id, name: z.string() })),
  studentCount: z.int(),
});
export type FeePlan = z.infer<typeof FeePlan>;

export const PlanGift = z
  .object({
    to: z.enum(['batch', 'student']),
    recipientId: Id,
    /** For each student, shared between the instalments in proportion. */
    concessionMinor: Paise,
    reason: z.string().trim().max(300),
  })
  .refine(({ concessionMinor, reason }) => concessionMinor === 0 || reason !== '', {
    path: ['reason'],
    error: 'required',
  });

export const PlanWithdrawal = z.object({ from: PlanGift.shape.to, recipientId: Id, reason: Reason });

export const InvoiceStatus = z.enum([
  'due',
  'processing',
  'failed',
  'overdue',
  'paid',
  'settled',
  'cancelled',
]);
export type InvoiceStatus = z.infer<typeof InvoiceStatus>;

export const Invoice = z.object({
  id: Id,
  student: Person,
  title: z.string(),
  amountMinor: z.int(),
  concessionMinor: z.int(),
  /** What was refunded, and is not owed again. */
  waivedMinor: z.int(),
  currency: z.literal('INR'),
  /** What is still owed. Below zero, the institute owes a refund. */
  balanceMinor: z.int(),
  dueOn: Day,
  status: InvoiceStatus,
  /** What cleared a `settled` invoice. `gateway` is a payment that was found by asking, with no webhook. */
  settledBy: z.enum(['office', 'concession', 'gateway', 'part_refund', 'refund']).nullable(),
});
export type Invoice = z.infer<typeof Invoice>;

export const PaymentMethod = z.enum(['online', 'cash', 'cheque', 'upi']);
export type PaymentMethod = z.infer<typeof PaymentMethod>;

/** `opening` is what had been paid before the institute moved in. A `waiver` clears what its refund left owing. */
const EntryKind = z.enum([
  'payment',
  'opening',
  'concession',
  'cancellation',
  'refund',
  'waiver',
  'reversal',
]);

export const LedgerEntry = z.object({
  id: Id,
  kind: EntryKind,
  /** The kind of entry that a reversal undoes. */
  reverses: EntryKind.nullish(),
  /** By how much it lowers the balance. A refund's is below zero, and a reversal's is the opposite of what it reverses. */
  creditMinor: z.int(),
  /** Null where no money moved. */
  method: PaymentMethod.nullable(),
  reference: z.string(),
  note: z.string(),
  /** Null for what the gateway reported. */
  recordedBy: z.string().nullable(),
  recordedAt: Instant,
  reversed: z.boolean(),
  receiptNumber: z.string().nullable(),
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

const OfficePayment = z
  .object({
    kind: z.literal('payment'),
    id: Id,
    amountMinor: Amount,
    method: PaymentMethod.exclude(['online']),
    reference: Reference,
  })
  .refine(({ method, reference }) => method === 'cash' || reference !== '', {
    path: ['reference'],
    error: 'required',
  });

export const Concession = z.object({
  kind: z.literal('concession'),
  id: Id,
  amountMinor: Amount,
  note: Reason,
});

export const Refund = Concession.extend({
  kind: z.literal('refund'),
  method: PaymentMethod,
  reference: Reference,
  /** Otherwise what is refunded beyond an overpayment is also waived, and the family is not asked for it again. */
  stillOwed: z.boolean(),
});

export const Cancellation = z.object({ kind: z.literal('cancellation'), id: Id, note: Reason });

export const Reversal = Cancellation.extend({ kind: z.literal('reversal'), reversesId: Id });

export const OfficeEntry = z.discriminatedUnion('kind', [
  OfficePayment,
  Concession,
  Refund,
  Cancellation,
  Reversal,
]);
export type OfficeEntry = z.infer<typeof OfficeEntry>;

export const PaymentOrder = z.object({
  orderId: z.string(),
  invoiceId: Id,
  amountMinor: z.int(),
  currency: z.literal('INR'),
});
export type PaymentOrder = z.infer<typeof PaymentOrder>;

export const PayPlatform = z.enum(['web', 'android', 'ios']);
export type PayPlatform = z.infer<typeof PayPlatform>;

export const BillingDetails = z.object({ stateCode: StateCode, address: z.string().trim().max(300) });

export const DUES_AGES = ['notYetDue', 'upTo30Days', 'upTo60Days', 'older'] as const;

export const BatchDues = z.object({
  /** Null for plans that were given to single students who are in no batch. */
  batch: z.object({ id: Id, name: z.string() }).nullable(),
  amounts: z.record(z.enum(DUES_AGES), z.int()),
});
export type BatchDues = z.infer<typeof BatchDues>;

export const DayCollection = z.object({ day: Day, amounts: z.record(PaymentMethod, z.int()) });
export type DayCollection = z.infer<typeof DayCollection>;

/** What the institute holds of a family's money: payments, less refunds and reversals. */
export const moneyHeld = (entries: Pick<LedgerEntry, 'method' | 'creditMinor'>[]) =>
  entries.reduce((held, { method, creditMinor }) => held + (method ? creditMinor : 0), 0);

/** The gateway really holds an online payment, so that can be refunded but was no mistake. */
export const isReversible = ({ kind, method }: Pick<LedgerEntry, 'kind' | 'method'>) =>
  kind !== 'reversal' && !(kind === 'payment' && method === 'online');
