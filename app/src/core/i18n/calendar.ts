import { HOUR, IST_OFFSET_MINUTES, SECOND } from '@online-classes/contract';
import { DateTime, Duration, FixedOffsetZone } from 'luxon';

// With a fixed zone and locale Luxon needs no Intl, which is slow to start, and on iOS has failed on `Asia/Kolkata`.
const IST = { zone: FixedOffsetZone.instance(IST_OFFSET_MINUTES), locale: 'en-US' };

/** Reads an instant, or a date and time with no zone, in India's time. */
export const inIst = (iso: string) => DateTime.fromISO(iso, IST);

/** By the calendar, so a minute past midnight is one day after a minute to. */
export const daysAfter = (at: DateTime, nowMs: number) =>
  at.startOf('day').diff(DateTime.fromMillis(nowMs, IST).startOf('day')).as('days');

export const span = (ms: number) => Duration.fromMillis(ms, IST);

/** "09:59" */
export function timerText(ms: number) {
  const left = Math.max(0, Math.ceil(ms / SECOND) * SECOND);
  return span(left).toFormat(left >= HOUR ? 'h:mm:ss' : 'mm:ss');
}
