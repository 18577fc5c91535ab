import { MINUTE, plus } from '@online-classes/contract';
import { isAnyOf } from '../../core/db/expressions';
import type { Feeds } from '../../core/services';
import { signal, type Tx } from '../../core/transaction';
import { recordPresence } from './attendance';

const DEVICES_PER_VIEWER = 3;

/** A seat last seen before this belongs to a server that died. */
export const presentSince = (now: string) => plus(now, -MINUTE);

/**
 * Seats and attendance change only under the class's lock, as ending the class does. Viewers who come or go share
 * it, so that a whole batch need not queue. The host's seat writes to the class's row, and so cannot.
 */
function lockClass({ db }: Tx, classId: string, alone: boolean) {
  const row = db.selectFrom('classes').select('id').where('id', '=', classId);
  return (alone ? row.forNoKeyUpdate() : row.forShare()).execute();
}

interface Seat {
  id: string;
  classId: string;
  isHost: boolean;
}

const markHostSeen = ({ db, now }: Tx, classId: string) =>
  db.updateTable('classes').set({ hostSeenAt: now }).where('id', '=', classId).execute();

/** Uses up a join token. It works once, and only for the session that it was issued to. */
export async function takeSeat(tx: Tx, claim: Seat & { sessionId: string }) {
  const { db, now } = tx;
  await lockClass(tx, claim.classId, claim.isHost);
  const seat = await db
    .updateTable('classSeats')
    .set({ joinedAt: now, seenAt: now })
    .where((eb) => eb.and(claim))
    .where('joinedAt', 'is', null)
    .returning(['id', 'userId', 'isHost'])
    .executeTakeFirst();
  if (!seat) return undefined;

  const displaced = db
    .selectFrom('classSeats')
    .select('id')
    .where('classId', '=', claim.classId)
    .where('userId', '=', seat.userId)
    .where('id', '<>', seat.id)
    .where('joinedAt', 'is not', null)
    .orderBy('issueOrder', 'desc')
    .offset(seat.isHost ? 0 : DEVICES_PER_VIEWER - 1);
  await db.deleteFrom('classSeats').where('id', 'in', displaced).execute();
  if (seat.isHost) await markHostSeen(tx, claim.classId);
  return seat;
}

async function storeSeen(tx: Tx, classId: string, seatIds: string[]) {
  const seats = await tx.db
    .updateTable('classSeats')
    .set({ seenAt: tx.now })
    .where(isAnyOf('id', seatIds))
    .returning('isHost')
    .execute();
  if (seats.some(({ isHost }) => isHost)) await markHostSeen(tx, classId);
  await recordPresence(tx, seatIds);
}

export async function markSeen(tx: Tx, classId: string, seatIds: string[]) {
  await lockClass(tx, classId, true);
  await storeSeen(tx, classId, seatIds);
}

export async function leaveSeat(tx: Tx, { id, classId, isHost }: Seat) {
  await lockClass(tx, classId, isHost);
  await storeSeen(tx, classId, [id]);
  await tx.db.deleteFrom('classSeats').where('id', '=', id).execute();
}

export async function storeFeeds(tx: Tx, classId: string, seatId: string, feeds: Feeds) {
  await tx.db.updateTable('classSeats').set({ feeds }).where('id', '=', seatId).execute();
  signal(tx, 'rooms', [classId]);
}
