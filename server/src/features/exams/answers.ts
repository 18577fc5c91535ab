import type { AnswerDelivery, DeviceAnswer } from '@online-classes/contract';
import { groupBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { ownAttempts } from './scopes';

/** The caller's attempt, if this device has opened it, under the row lock that submit and auto-submit take too. */
export const lockedAttempt = (ctx: Caller, id: string, deviceId: string) =>
  ownAttempts(ctx)
    .where('attempts.id', '=', id)
    .where(sql<SqlBool>`${deviceId} = any(device_ids)`)
    .forNoKeyUpdate();

/**
 * The hottest path, so it checks and writes in one statement. Under the attempt's lock, a save either lands
 * before scoring reads the answers or finds the attempt closed. No row comes back for someone else's attempt.
 */
export async function saveAnswers(ctx: Caller, attemptId: string, { deviceId, answers }: AnswerDelivery) {
  const { db, now } = ctx;
  const attempt = lockedAttempt(ctx, attemptId, deviceId).select(
    sql`id, exam_id, state = 'in_progress' and deadline_at > ${now}`.as('open'),
  );
  const { rows } = await sql<{ open: boolean; valid: boolean }>`
    with attempt as ${attempt},
    given as (
      select distinct on ("questionId") *
      from jsonb_to_recordset(${JSON.stringify(answers)})
        as given("questionId" uuid, response jsonb, counter int, "stampedAt" timestamptz)
      order by "questionId", counter desc
    ),
    checked as (
      select id, open, not exists (
        select from given
        where (select true from questions where exam_id = attempt.exam_id and id = "questionId") is null
      ) as valid
      from attempt
    ),
    saved as (
      insert into answers (attempt_id, question_id, device_id, response, counter, stamped_at)
      select id, "questionId", ${deviceId}, response, counter, least("stampedAt", ${now})
      from checked, given where open and valid
      on conflict (attempt_id, question_id, device_id) do update
        set response = excluded.response, counter = excluded.counter, stamped_at = excluded.stamped_at
        where excluded.counter > answers.counter
    )
    select open, valid from checked
  `.execute(db);
  return rows[0];
}

export const savedAnswers = (db: Db, attemptIds: string[]) =>
  db.selectFrom('answers').selectAll().where(isAnyOf('attemptId', attemptIds)).execute();

/** Looks up all that counts towards an attempt's score: what was saved in time, and the late deliveries that were let in. */
export async function countedAnswers(db: Db, attemptIds: string[]) {
  const saved = groupBy(await savedAnswers(db, attemptIds), ({ attemptId }) => attemptId);
  const deliveries = await db
    .selectFrom('lateDeliveries')
    .select(['id', 'attemptId', 'inTime'])
    .where(isAnyOf('attemptId', attemptIds))
    .where('status', '=', 'counted')
    .execute();
  const late = groupBy(deliveries, ({ attemptId }) => attemptId);

  return (attemptId: string, exceptDeliveryId?: string): DeviceAnswer[] => [
    ...(saved[attemptId] ?? []),
    ...(late[attemptId] ?? []).flatMap(({ id, inTime }) => (id === exceptDeliveryId ? [] : inTime)),
  ];
}
