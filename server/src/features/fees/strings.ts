import type { InvoiceStatus, Language } from '@online-classes/contract';

const en = {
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

export type PayPageStrings = typeof en;

export const payPageStrings: Record<Language, PayPageStrings> = {
  en,
  hi: {
    title: 'फ़ीस भरें',
    pay: (amount) => `${amount} भरें`,
    payAtOffice: 'कृपया संस्थान के ऑफ़िस में फ़ीस भरें।',
    openApp: 'ऐप में खोलें',
    confirming: 'बैंक की पुष्टि का इंतज़ार है। आप यह पेज बंद कर सकते हैं, दोबारा भुगतान न करें।',
    notStarted: 'भुगतान शुरू नहीं हुआ। इंटरनेट जाँचें, फिर यह पेज दोबारा खोलें।',
    expired: 'इस लिंक का समय खत्म हो गया है',
    expiredDetail: 'नए लिंक के लिए ऐप में फ़ीस खोलें, या विद्यार्थी से लिंक माँगें।',
    statuses: {
      due: 'यह फ़ीस भरनी बाकी है।',
      overdue: 'इस फ़ीस की तारीख निकल गई है।',
      processing: 'अगर आपने अभी भुगतान किया है, तो दोबारा करने से पहले कुछ मिनट रुकें।',
      failed: 'पिछला भुगतान नहीं हो सका। आप फिर कोशिश कर सकते हैं।',
      paid: 'फ़ीस जमा हो गई। धन्यवाद! रसीद ऐप में है।',
      settled: 'यह फ़ीस चुकता है, कुछ भरना बाकी नहीं है।',
      cancelled: 'यह फ़ीस रद्द हो गई है, कुछ भरना बाकी नहीं है।',
    },
  },
};

// Receipts and spreadsheets are the institute's books, and are always in English.

export const METHOD_NAMES = { online: 'Online', cash: 'Cash', cheque: 'Cheque', upi: 'UPI' };

export const KIND_NAMES = {
  payment: 'Payment',
  opening: 'Paid earlier',
  concession: 'Concession',
  cancellation: 'Cancellation',
  refund: 'Refund',
  waiver: 'Waived with the refund',
  reversal: 'Reversal',
};

export const AGE_NAMES = {
  notYetDue: 'Not yet due',
  upTo30Days: '1 to 30 days late',
  upTo60Days: '31 to 60 days late',
  older: 'Over 60 days late',
};
