import { classes, isRefusal } from '@online-classes/contract';
import { range, uniq } from 'es-toolkit';
import type { Account, QueuedWrite } from '../../../core/account';
import type { PlayedRange } from '../../files/player/viewing';

/** Less than this of a minute is only a look for the right place. */
const WATCHED_FROM_SECONDS = 5;

export const watchedMinutes: QueuedWrite<{ classId: string; minutes: number[] }> = {
  kind: 'classes.watched',
  batched: true,
  async send({ call, refresh }, entries) {
    const params = { id: entries[0].payload.classId };
    const body = { minutes: uniq(entries.flatMap(({ payload }) => payload.minutes)) };
    await call(classes.watched, { params, body }).catch((error: unknown) => {
      // Minutes of a class that is no longer one's own are nothing to trouble the user with.
      if (!isRefusal(error, 'no_access')) throw error;
    });
    await refresh(classes.recording);
    return 'sent';
  },
};

/** Queues each minute of a class's recording as it is played, once. */
export function createWatchLog({ outbox }: Account, classId: string) {
  const logged = new Set<number>();
  return ({ from, to }: PlayedRange) => {
    const secondsOf = (minute: number) => Math.min(to, (minute + 1) * 60) - Math.max(from, minute * 60);
    const minutes = range(Math.floor(from / 60), Math.ceil(to / 60)).filter(
      (minute) => !logged.has(minute) && secondsOf(minute) >= WATCHED_FROM_SECONDS,
    );
    if (minutes.length > 0) outbox.add(watchedMinutes, `watched/${classId}`, { classId, minutes });
    for (const minute of minutes) logged.add(minute);
  };
}
