import { type ClassStatus, MINUTE, plus } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';

const ABANDONED_AFTER_MS = 15 * MINUTE;

/** Live in its row, but without a teacher for so long that it counts as ended. */
export const isAbandoned = (now: string) =>
  sql<SqlBool>`(classes.status = 'live' and classes.host_seen_at <= ${plus(now, -ABANDONED_AFTER_MS)})`;

/** The status as it stands, whether or not the sweep has caught up. */
export const statusAt = (now: string) =>
  sql<ClassStatus>`(case when ${isAbandoned(now)} then 'ended' else classes.status end)`;

/** Up to when a class ran, or has run so far. An abandoned class ended when its teacher left. */
export const ranUntil = (now: string) =>
  sql`greatest(classes.started_at, coalesce(classes.ended_at, case when ${isAbandoned(now)} then classes.host_seen_at end, ${now}))`;
