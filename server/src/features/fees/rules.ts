import {
  DAY,
  dayInIndia,
  HOUR,
  type Invoice,
  type LedgerEntry,
  plus,
  startOfDayInIndia,
} from '@online-classes/contract';
import { sum, sumBy } from 'es-toolkit';

export interface InvoiceFacts {
  amountMinor: number;
  dueOn: string;
  entries: (Pick<LedgerEntry, 'kind' | 'creditMinor' | 'method' | 'reversed'> & {
    webhookAt: string | null;
  })[];
  latestOrder: { state: string; startedAt: string; processingUntil: string | null } | null;
}

export const isCancelled = (entries: Pick<LedgerEntry, 'kind' | 'reversed'>[]) =>
  entries.some(({ kind, reversed }) => kind === 'cancellation' && !reversed);

/** An invoice has no stored status. This derives it from the ledger, the latest order and the time. */
export function standingOf(
  { amountMinor, dueOn, entries, latestOrder }: InvoiceFacts,
  now: string,
): Pick<Invoice, 'status' | 'settledBy' | 'concessionMinor' | 'waivedMinor'> {
  const standing = entries.filter(({ kind, reversed }) => kind !== 'reversal' && !reversed);
  const totalOf = (wanted: LedgerEntry['kind']) =>
    sumBy(standing, ({ kind, creditMinor }) => (kind === wanted ? creditMinor : 0));
  const [concessionMinor, waivedMinor] = [totalOf('concession'), totalOf('waiver')];
  const plainly = (status: Invoice['status']) => ({ status, settledBy: null, concessionMinor, waivedMinor });
  if (isCancelled(entries)) return plainly('cancelled');

  let balance = amountMinor;
  let clearedBy: (typeof entries)[number] | undefined;
  for (const entry of standing) {
    balance -= entry.creditMinor;
    clearedBy = balance > 0 ? undefined : (clearedBy ?? entry);
  }
  if (clearedBy?.webhookAt) return plainly('paid');
  if (clearedBy) {
    const settled = (settledBy: Invoice['settledBy']) => ({ ...plainly('settled'), settledBy });
    if (clearedBy.kind === 'concession') return settled('concession');
    if (clearedBy.kind === 'waiver')
      return settled(concessionMinor + waivedMinor < amountMinor ? 'part_refund' : 'refund');
    return settled(clearedBy.method === 'online' ? 'gateway' : 'office');
  }

  const isAhead = (instant: string | null) => instant !== null && Date.parse(instant) > Date.parse(now);
  const overdue = dueOn < dayInIndia(now);
  if (latestOrder?.state === 'open' && isAhead(latestOrder.processingUntil)) return plainly('processing');
  // A failure is news for a day. After that, being overdue matters more.
  if (latestOrder?.state === 'failed' && (!overdue || isAhead(plus(latestOrder.startedAt, DAY))))
    return plainly('failed');
  return plainly(overdue ? 'overdue' : 'due');
}

/** Splits `total` in proportion to `weights`, in whole rupees where it can. The shares add up exactly. */
export function shareOut(total: number, weights: number[]) {
  const unit = [total, ...weights].every((paise) => paise % 100 === 0) ? 100 : 1;
  let [left, weightLeft] = [total, sum(weights)];
  return weights.map((weight) => {
    const share = unit * Math.round((left / unit) * (weight / weightLeft));
    left -= share;
    weightLeft -= weight;
    return share;
  });
}

const REMINDER_DAYS = [-3, 0, 1, 7, 14, 30];
const REMINDER_HOUR = 9;

/** The next morning on which an unpaid invoice is mentioned, counted from its due day. */
export const nextReminder = (dueOn: string, now: string) =>
  REMINDER_DAYS.map((days) => plus(startOfDayInIndia(dueOn), days * DAY + REMINDER_HOUR * HOUR)).find(
    (at) => at > now,
  ) ?? null;

/** "26-27", for April 2026 to March 2027. */
export function financialYear(instant: string) {
  const [year = 0, month = 0] = dayInIndia(instant).split('-').map(Number);
  const first = month >= 4 ? year : year - 1;
  return [first, first + 1].map((each) => String(each).slice(-2)).join('-');
}

const GST_PERCENT = 18;

/** The tax inside an amount. Within one State it is two equal halves, and between two it is one whole. */
export function gstIn(amountMinor: number, sameState: boolean) {
  const names = sameState ? ['CGST', 'SGST'] : ['IGST'];
  const percent = GST_PERCENT / names.length;
  const each = Math.round((amountMinor * percent) / (100 + GST_PERCENT));
  return {
    taxableMinor: amountMinor - each * names.length,
    taxes: names.map((name) => ({ name, percent, amountMinor: each })),
  };
}
