import type { DeviceAnswer } from '@online-classes/contract';
import { groupBy } from 'es-toolkit';
import type { Db } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';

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
