import * as z from 'zod';

/** Paise, up to ₹1 crore. */
export const Paise = z.int('amount_invalid').min(0, 'amount_invalid').max(1_000_000_000, 'amount_too_large');

export const Amount = Paise.min(1, 'amount_invalid');

/** "1,25,000" or "99.50". It does without Intl, which is slow to start on a cheap phone. */
export function groupedRupees(paise: number) {
  const [whole = '', fraction = ''] = (Math.abs(paise) / 100).toFixed(2).split('.');
  return whole.replace(/\B(?=(\d{2})*\d{3}$)/g, ',') + (fraction === '00' ? '' : `.${fraction}`);
}

export const rupees = (paise: number) => `${paise < 0 ? '−' : ''}₹${groupedRupees(paise)}`;

/** Reads an amount as people write it, such as "Rs. 1,25,000/-". Anything doubtful, such as "12,50", is NaN. */
export function paiseIn(typed: string) {
  const amount = /^(?:₹|rs\.?|inr)?(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?(?:\/-)?$/i.exec(
    typed.replace(/\s/g, ''),
  );
  if (!amount) return NaN;
  const [, whole = '', fraction = ''] = amount;
  return Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
}
