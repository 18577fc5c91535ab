import { type NotificationContent, notifications } from '@online-classes/contract';
import { isUndefined, omitBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Caller } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import { publish, type Tx } from '../../core/transaction';

/** Picks out notifications by their type and some of their ids. */
type About = Partial<NotificationContent> & Pick<NotificationContent, 'type'>;

/** Each fact is a test of its own, which an index on that fact can answer. */
function isAbout(about: About) {
  const tests = Object.entries(omitBy(about, isUndefined)).map(
    ([fact, value]) => sql`content ->> ${sql.lit(fact)} = ${value}`,
  );
  return sql<SqlBool>`(${sql.join(tests, sql` and `)})`;
}

export const ownFeed = ({ db, user }: Caller) =>
  db.selectFrom('notifications').where('notifications.userId', '=', user.id);

export const newestCursor = (ctx: Caller) =>
  ownFeed(ctx).select(sql<number>`coalesce(max(seq), 0)`.as('cursor'));

/** Someone who has seen the thing itself need not also open its notification. */
export async function markReadAbout(tx: Caller & Tx, about: About) {
  const { numUpdatedRows } = await tx.db
    .updateTable('notifications')
    .set({ readAt: tx.now })
    .where('userId', '=', tx.user.id)
    .where('readAt', 'is', null)
    .where(isAbout(about))
    .executeTakeFirst();
  if (numUpdatedRows > 0) publish(tx, [tx.user.id], notifications);
}

/** Takes out of these people's feeds what is no longer true, or is about to be said again. */
export async function withdraw(tx: Tx, userIds: string[], about: About) {
  const withdrawn = await tx.db
    .deleteFrom('notifications')
    .where(isAnyOf('userId', userIds))
    .where(isAbout(about))
    .returning('userId')
    .execute();
  publish(
    tx,
    withdrawn.map(({ userId }) => userId),
    notifications,
  );
}
