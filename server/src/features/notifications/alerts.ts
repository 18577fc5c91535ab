import { DAY, MINUTE, type NotificationType, TOGGLE_OF } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import type { Caller } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import { newestCursor, ownFeed } from './feed';

/** After a long absence the rest wait in the feed, so that the phone does not ring on and on. */
const MAX_ALERTS_AT_ONCE = 10;

const USUAL_LIFETIME_MS = 3 * DAY;
const LIFETIMES_MS: Partial<Record<NotificationType, number>> = { reminder: 5 * MINUTE };

// The expressions below read `notifications` from the query that they are placed in.

const forItsType = (values: object) =>
  sql`(${JSON.stringify(values)}::jsonb ->> (notifications.content ->> 'type'))`;

export const alertExpiry = sql<string>`(notifications.created_at
  + coalesce(${forItsType(LIFETIMES_MS)}::int, ${USUAL_LIFETIME_MS}) * interval '1 millisecond')`;

/** The one rule for every channel: unread, not stale, and not switched off. */
export const deservesAlert = (now: string) => sql<SqlBool>`(
  notifications.read_at is null and ${alertExpiry} > ${now} and not exists (
    select from muted_alerts
    where muted_alerts.user_id = notifications.user_id and toggle = ${forItsType(TOGGLE_OF)}
  )
)`;

/** Safe to repeat after a lost reply, since only the device moves its cursor. */
export async function collectAlerts(ctx: Caller, after: number) {
  const { db, now, user } = ctx;
  const { cursor } = await newestCursor(ctx).executeTakeFirstOrThrow();
  const signedInAt = db.selectFrom('sessions').select('createdAt').where('id', '=', user.sessionId);
  const newestFirst = await ownFeed(ctx)
    .leftJoin('pushes', (join) =>
      join
        .onRef('pushes.notificationId', '=', 'notifications.id')
        .on('pushes.sessionId', '=', user.sessionId),
    )
    .selectAll('notifications')
    .where((eb) => eb.between('seq', after + 1, cursor))
    .where('createdAt', '>=', signedInAt)
    .where(deservesAlert(now))
    .where('pushes.sent', 'is not', true)
    .orderBy('seq', 'desc')
    .limit(MAX_ALERTS_AT_ONCE)
    .execute();

  const ids = newestFirst.map(({ id }) => id);
  if (ids.length > 0)
    await db
      .deleteFrom('pushes')
      .where('sessionId', '=', user.sessionId)
      .where(isAnyOf('notificationId', ids))
      .execute();
  return { cursor, alerts: newestFirst.reverse() };
}
