import { HOUR, IST_OFFSET_MINUTES, SECOND } from '@online-classes/contract';
import { DateTime, Duration, FixedOffsetZone } from 'luxon';

// These are apart from `format`, so that Luxon is not in a browser's first download.

/** Reads an instant, or a date and time with no zone, in India's time. */
export const inIst = (iso: string) =>
  DateTime.fromISO(iso, { zone: FixedOffsetZone.instance(IST_OFFSET_MINUTES), locale: 'en-US' });

/** "09:59" */
export function timerText(ms: number) {
  const left = Math.max(0, Math.ceil(ms / SECOND) * SECOND);
  return Duration.fromMillis(left, { locale: 'en-US' }).toFormat(left >= HOUR ? 'h:mm:ss' : 'mm:ss');
}
