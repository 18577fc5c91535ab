import * as z from 'zod';
import { feature } from './core/endpoint';
import { ById, Day, Done, Download, Id, Instant, Person, Search } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import {
  BatchDues,
  BillingDetails,
  DayCollection,
  FeePlan,
  FeePlanDetails,
  Invoice,
  InvoiceStatus,
  LedgerEntry,
  OfficeEntry,
  PaymentOrder,
  PayPlatform,
  PlanGift,
} from './feeShapes';

const ADMIN = ['admin'] as const;
/** Teachers see nothing of a family's money. */
const PAYERS_AND_ADMIN = ['student', 'parent', 'admin'] as const;

const Period = z.object({ from: Day, to: Day });
const ByToken = z.object({ token: z.string().max(100) });

export const fees = feature('fees', {
  plans: {
    summary: 'The fee plans',
    method: 'GET',
    path: '/fee-plans',
    roles: ADMIN,
    query: PageQuery.extend({ show: z.enum(['active', 'archived']).default('active') }),
    reply: pageOf(FeePlan),
  },
  savePlan: {
    summary: 'Create or change a plan; invoices already issued stay as they are',
    method: 'PUT',
    path: '/fee-plans/:id',
    roles: ADMIN,
    params: ById,
    body: FeePlanDetails,
    reply: Done,
  },
  givePlan: {
    summary: 'Invoice a student, or a batch and all who join it later; nobody gets one plan twice',
    method: 'POST',
    path: '/fee-plans/:id/recipients',
    roles: ADMIN,
    params: ById,
    body: PlanGift,
    reply: z.object({ invoicedStudents: z.int() }),
  },
  detachPlan: {
    summary: 'Stop invoicing those who join a batch',
    method: 'DELETE',
    path: '/fee-plans/:id/batches/:batchId',
    roles: ADMIN,
    params: ById.extend({ batchId: Id }),
    reply: Done,
  },

  invoices: {
    summary: 'Invoices, by due date',
    method: 'GET',
    path: '/invoices',
    roles: PAYERS_AND_ADMIN,
    query: PageQuery.extend({
      show: z.enum(['all', 'unpaid', 'overdue', 'refund_due']).default('all'),
      studentId: Id.optional(),
      batchId: Id.optional(),
      search: Search,
    }),
    reply: pageOf(Invoice),
  },
  invoice: {
    summary: 'One invoice with its ledger, and the platforms on which it can be paid',
    method: 'GET',
    path: '/invoices/:id',
    roles: PAYERS_AND_ADMIN,
    params: ById,
    reply: Invoice.extend({ entries: z.array(LedgerEntry), payableOn: z.array(PayPlatform) }),
  },
  account: {
    summary: 'A student’s totals and billing details',
    method: 'GET',
    path: '/students/:id/fees',
    roles: PAYERS_AND_ADMIN,
    params: ById,
    reply: z.object({
      student: Person,
      invoices: z.int(),
      paidMinor: z.int(),
      owedMinor: z.int(),
      overdueMinor: z.int(),
      next: z.object({ id: Id, balanceMinor: z.int(), dueOn: Day }).nullable(),
      billing: BillingDetails.nullable(),
    }),
  },
  saveBilling: {
    summary: 'Set the State and address on a student’s new receipts',
    method: 'PUT',
    path: '/students/:id/billing',
    roles: ['student', 'admin'],
    params: ById,
    body: BillingDetails,
    reply: Done,
  },
  record: {
    summary: 'Add an office payment, concession, refund, cancellation or reversal to an invoice’s ledger',
    method: 'POST',
    path: '/invoices/:id/entries',
    roles: ADMIN,
    params: ById,
    body: OfficeEntry,
    reply: Done,
  },
  receipt: {
    summary: 'A payment’s receipt, as a PDF',
    method: 'GET',
    path: '/payments/:id/receipt',
    roles: PAYERS_AND_ADMIN,
    params: ById,
    reply: Download,
  },

  startPayment: {
    summary: 'Open a gateway order for an invoice’s balance',
    method: 'POST',
    path: '/invoices/:id/order',
    roles: ['student'],
    params: ById,
    reply: PaymentOrder.extend({ payPath: z.string() }),
  },
  abandonPayment: {
    summary: 'Say that the payment sheet was closed unused',
    method: 'DELETE',
    path: '/invoices/:id/order',
    roles: ['student'],
    params: ById,
    reply: Done,
  },
  makeLink: {
    summary: 'Make an expiring link through which anyone can pay an invoice',
    method: 'POST',
    path: '/invoices/:id/links',
    roles: PAYERS_AND_ADMIN,
    params: ById,
    reply: z.object({ payPath: z.string(), expiresAt: Instant }),
  },
  linkStatus: {
    summary: 'The status of a payment link’s invoice',
    method: 'GET',
    path: '/payment-links/:token',
    roles: 'public',
    params: ByToken,
    reply: z.object({ status: InvoiceStatus }),
  },
  startLinkPayment: {
    summary: 'Open a gateway order through a payment link',
    method: 'POST',
    path: '/payment-links/:token/order',
    roles: 'public',
    params: ByToken,
    reply: PaymentOrder,
  },
  abandonLinkPayment: {
    summary: 'Say that the pay page’s checkout was closed unused',
    method: 'DELETE',
    path: '/payment-links/:token/order',
    roles: 'public',
    params: ByToken,
    reply: Done,
  },

  dues: {
    summary: 'What is owed, by batch and age',
    method: 'GET',
    path: '/fee-reports/dues',
    roles: ADMIN,
    reply: z.object({ batches: z.array(BatchDues), refundDueMinor: z.int() }),
  },
  collections: {
    summary: 'Money taken, less refunds and reversals, by day and method',
    method: 'GET',
    path: '/fee-reports/collections',
    roles: ADMIN,
    query: Period,
    reply: z.object({ days: z.array(DayCollection) }),
  },
  duesSheet: {
    summary: 'The dues, as a spreadsheet',
    method: 'GET',
    path: '/fee-reports/dues.xlsx',
    roles: ADMIN,
    reply: Download,
  },
  collectionsSheet: {
    summary: 'The collections, as a spreadsheet',
    method: 'GET',
    path: '/fee-reports/collections.xlsx',
    roles: ADMIN,
    query: Period,
    reply: Download,
  },
  ledgerSheet: {
    summary: 'One student’s ledger, as a spreadsheet',
    method: 'GET',
    path: '/students/:id/ledger.xlsx',
    roles: ADMIN,
    params: ById,
    reply: Download,
  },
});
