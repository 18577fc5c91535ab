import type { InvoiceStatus } from '@online-classes/contract';

export const payPageStrings = {
  title: 'Pay fees',
  pay: (amount: string) => `Pay ${amount}`,
  payAtOffice: 'Please pay at the institute’s office.',
  openApp: 'Open in the app',
  confirming: 'Waiting for the bank to confirm. You can close this page, and need not pay again.',
  notStarted: 'Payment not started. Check your connection, then reload this page.',
  expired: 'This link has expired',
  expiredDetail: 'Open the fee in the app for a fresh link, or ask the student to share one.',
  statuses: {
    due: 'This fee is due.',
    overdue: 'This fee is overdue.',
    processing: 'If you have just paid, wait a few minutes before you pay again.',
    failed: 'The last payment failed. You can try again.',
    paid: 'Paid. Thank you! The receipt is in the app.',
    settled: 'This fee is settled, and there is nothing to pay.',
    cancelled: 'This fee was cancelled, and there is nothing to pay.',
  } satisfies Record<InvoiceStatus, string>,
};

// Receipts and spreadsheets are the institute's books, and are always in English.

export const METHOD_NAMES = { online: 'Online', cash: 'Cash', cheque: 'Cheque', upi: 'UPI' };

export const KIND_NAMES = {
  payment: 'Payment',
  opening: 'Paid earlier',
  concession: 'Concession',
  cancellation: 'Cancellation',
  refund: 'Refund',
  reversal: 'Reversal',
};

export const AGE_NAMES = {
  notYetDue: 'Not yet due',
  upTo30Days: '1 to 30 days late',
  upTo60Days: '31 to 60 days late',
  older: 'Over 60 days late',
};
