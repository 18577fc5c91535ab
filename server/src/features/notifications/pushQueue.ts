import { SECOND } from '@online-classes/contract';
import { sql } from 'kysely';
import { type Context, newContext } from '../../core/context';
import type { Sweep } from '../../core/jobs';
import { alertExpiry, deservesAlert } from './alerts';

const PUSHES_AT_A_TIME = 50;
const MAX_ATTEMPTS = 6;

/**
 * Takes some due pushes by putting off their next try: by half a minute, and four times longer each time.
 * So a failure and a crashed server need no further step, and two servers never take the same push.
 */
const claimDue = ({ db, now }: Context) =>
  db
    .with(
      (cte) => cte('due').materialized(),
      (query) =>
        query
          .selectFrom('pushes')
          .select(['notificationId', 'sessionId'])
          .where('dueAt', '<=', now)
          .orderBy('dueAt')
          .limit(sql.lit(PUSHES_AT_A_TIME))
          .forUpdate()
          .skipLocked(),
    )
    .with('claimed', (query) =>
      query
        .updateTable('pushes')
        .from('due')
        .set({
          attempts: sql`attempts + 1`,
          dueAt: sql`${now}::timestamptz + interval '30 seconds' * 4 ^ attempts`,
        })
        .whereRef('pushes.notificationId', '=', 'due.notificationId')
        .whereRef('pushes.sessionId', '=', 'due.sessionId')
        .returning(['pushes.notificationId', 'pushes.sessionId', 'pushes.attempts']),
    )
    .selectFrom('claimed')
    .innerJoin('notifications', 'notifications.id', 'claimed.notificationId')
    .leftJoin('sessions', (join) =>
      join.onRef('sessions.id', '=', 'claimed.sessionId').on('sessions.expiresAt', '>', now),
    )
    .leftJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select([
      'notifications.id',
      'notifications.userId',
      'notifications.content',
      'claimed.sessionId',
      'claimed.attempts',
      'pushTokens.token as endpoint',
      'pushTokens.keys',
      alertExpiry.as('expiresAt'),
      deservesAlert(now).as('deserved'),
    ])
    .execute();

type Push = Awaited<ReturnType<typeof claimDue>>[number];

async function attempt({ db, now, services, log }: Context, push: Push) {
  const { id, userId, content, endpoint, keys, attempts } = push;
  if (!push.deserved || !endpoint || !keys) return 'dropped';
  try {
    const lifetimeMs = Date.parse(push.expiresAt) - Date.parse(now);
    const answer = await services.push.send({ endpoint, keys }, { id, userId, content }, lifetimeMs);
    if (answer === 'sent') return 'sent';
    await db.deleteFrom('pushTokens').where('token', '=', endpoint).execute();
    return 'dropped';
  } catch (err) {
    log.warn({ err, notificationId: id, attempts }, 'A push was not delivered');
    return attempts < MAX_ATTEMPTS ? 'waiting' : 'dropped';
  }
}

/** A sent push keeps its row until the alert expires, so that the app does not show it again on opening. */
const settle = ({ db }: Context, results: object[]) =>
  sql`
    merge into pushes
    using jsonb_to_recordset(${JSON.stringify(results)})
      as result(id uuid, "sessionId" uuid, "expiresAt" timestamptz, outcome text)
    on notification_id = result.id and session_id = "sessionId"
    when matched and outcome = 'sent' then update set sent = true, due_at = "expiresAt"
    when matched and outcome = 'dropped' then delete
  `.execute(db);

async function sendSome(ctx: Context) {
  const due = await claimDue(ctx);
  const results = await Promise.all(
    due.map(async (push) => {
      const { id, sessionId, expiresAt } = push;
      return { id, sessionId, expiresAt, outcome: await attempt(ctx, push) };
    }),
  );
  if (results.length > 0) await settle(ctx, results);
  return due.length;
}

/** A table and a sweep, not a job each: one reminder to 10,000 browsers would hold up every other job. */
export const sendPushes: Sweep = {
  name: 'notifications.sendPushes',
  everyMs: SECOND,
  async run(ctx) {
    let taken = await sendSome(ctx);
    while (taken === PUSHES_AT_A_TIME) taken = await sendSome(newContext(ctx));
  },
};
