import type { DeviceAnswer } from '@online-classes/contract';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';

export const savedAnswers = (db: Db, attemptIds: string[]) =>
  db
    .selectFrom('answers')
    .selectAll()
    .where(isAnyOf('attemptId', attemptIds))
    .where(sql<boolean>`counter > 0`)
    .execute();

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

/** Bounds the answers held in memory, and how long other requests wait behind the marking. */
const MARKED_AT_A_TIME = 100;

/** Each attempt with its counted answers, in the order given. */
export async function* withAnswers<Attempt extends { id: string }>(db: Db, attempts: Attempt[]) {
  for (const some of chunk(attempts, MARKED_AT_A_TIME)) {
    const answersOf = await countedAnswers(
      db,
      some.map(({ id }) => id),
    );
    for (const attempt of some) yield [attempt, answersOf(attempt.id)] as const;
  }
}

/** By question id, over all the attempt's devices. */
export async function secondsSpent(db: Db, attemptId: string) {
  const rows = await db
    .selectFrom('answers')
    .select((eb) => ['questionId', eb.fn.sum<number>('seconds').as('seconds')])
    .where('attemptId', '=', attemptId)
    .groupBy('questionId')
    .execute();
  return new Map(rows.map(({ questionId, seconds }) => [questionId, seconds]));
}
