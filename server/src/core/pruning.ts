import { DAY, plus } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Sweep } from './jobs';

const NOTIFICATIONS_KEPT_MS = 400 * DAY;

export const pruneOldRows: Sweep = {
  name: 'system.prune',
  everyMs: DAY,
  async run({ db, now }) {
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    // An event tells a device that its cache is stale, and a device that signs in starts with none.
    await sql`
      update event_counters set topics = '{}' where user_id in (
        select user_id from event_counters as counter
        where topics <> '{}' and not exists (select from sessions where user_id = counter.user_id)
        for no key update skip locked
      )
    `.execute(db);
    await db.deleteFrom('notifications').where('createdAt', '<', plus(now, -NOTIFICATIONS_KEPT_MS)).execute();
    await db.deleteFrom('guessCounts').where('since', '<', plus(now, -DAY)).execute();
  },
};
