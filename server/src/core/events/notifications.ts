import { type NotificationContent, plus, SECOND } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Db } from '../db/database';

/** An open app collects its alerts within this time, and then needs no push. */
export const PUSH_DELAY_MS = 2 * SECOND;

export interface Notified {
  userIds: string[];
  content: NotificationContent;
}

/**
 * Fills the feeds, and queues a push for each browser that has a token. Call it after `writeEvents`:
 * a notification takes the number of the event that tells of it, so a cursor can skip none of these either.
 */
export async function writeNotifications(db: Db, now: string, notified: Notified[]) {
  await sql`
    with written as (
      insert into notifications (user_id, seq, content, created_at)
      select user_id, seq, content, ${now}::timestamptz
      from jsonb_to_recordset(${JSON.stringify(notified)}) as sent("userIds" uuid[], content jsonb)
      cross join unnest("userIds") as reader(user_id)
      join event_counters using (user_id)
      returning id, user_id
    )
    insert into pushes (notification_id, session_id, due_at)
    select written.id, session_id, ${plus(now, PUSH_DELAY_MS)}::timestamptz
    from written join sessions using (user_id) join push_tokens on session_id = sessions.id and keys is not null
  `.execute(db);
}
