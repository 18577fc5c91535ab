import { MINUTE, plus, type RoomState } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { everyoneIn } from '../../core/access';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import { signal, type Tx } from '../../core/transaction';
import { recordPresence } from './attendance';
import { statusAt } from './status';

/** A seat last seen before this belongs to a server that died. */
export const presentSince = (now: string) => plus(now, -MINUTE);

/** Seats and attendance change only under the class's lock, as ending the class does. */
const lockClass = ({ db }: Tx, classId: string) =>
  db.selectFrom('classes').select('id').where('id', '=', classId).forNoKeyUpdate().execute();

const markHostSeen = ({ db, now }: Tx, classId: string) =>
  db.updateTable('classes').set({ hostSeenAt: now }).where('id', '=', classId).execute();

/** Uses up a join token. It works once, and only for the session that it was issued to. */
export async function takeSeat(tx: Tx, claim: { id: string; classId: string; sessionId: string }) {
  const { db, now } = tx;
  await lockClass(tx, claim.classId);
  const seat = await db
    .updateTable('classSeats')
    .set({ joinedAt: now, seenAt: now })
    .where((eb) => eb.and(claim))
    .where('joinedAt', 'is', null)
    .returning(['id', 'userId', 'isHost'])
    .executeTakeFirst();
  if (seat?.isHost) {
    await db
      .deleteFrom('classSeats')
      .where('classId', '=', claim.classId)
      .where('isHost', 'is', true)
      .where('id', '<>', seat.id)
      .execute();
    await markHostSeen(tx, claim.classId);
  }
  signal(tx, 'rooms', [claim.classId]);
  return seat;
}

export async function markSeen(tx: Tx, classId: string, seatIds: string[]) {
  await lockClass(tx, classId);
  const seats = await tx.db
    .updateTable('classSeats')
    .set({ seenAt: tx.now })
    .where(isAnyOf('id', seatIds))
    .returning('isHost')
    .execute();
  if (seats.some(({ isHost }) => isHost)) await markHostSeen(tx, classId);
  await recordPresence(tx, seatIds);
}

export async function leaveSeat(tx: Tx, classId: string, seatId: string) {
  await markSeen(tx, classId, [seatId]);
  await tx.db.deleteFrom('classSeats').where('id', '=', seatId).execute();
  signal(tx, 'rooms', [classId]);
}

/** The stored truth about a room, which each server brings its own sockets in line with. */
export async function readRoom({ db, now }: Context, { id, batchId }: { id: string; batchId: string }) {
  const seats = await db
    .selectFrom('classSeats')
    .select(['id', 'userId', 'isHost', 'seenAt'])
    .select((eb) =>
      eb('sessionId', 'is not', null)
        .and('userId', 'in', everyoneIn(db, [batchId]))
        .as('allowed'),
    )
    .where('classId', '=', id)
    .where('joinedAt', 'is not', null)
    .$narrowType<{ seenAt: string }>()
    .execute();
  // Read after the seats: if they are gone because the class ended, the status says so.
  const acceptedStudent = db
    .selectFrom('handRaises')
    .innerJoin('users', 'users.id', 'handRaises.studentId')
    .select(['users.id', 'users.name'])
    .where('classId', '=', id)
    .where('state', '=', sql.lit('accepted'));
  const { status, speaker } = await db
    .selectFrom('classes')
    .select([statusAt(now).as('status'), jsonObjectFrom(acceptedStudent).as('speaker')])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

  const cutOff = presentSince(now);
  const present = seats.filter(({ allowed, seenAt }) => allowed && seenAt >= cutOff);
  const state: RoomState = {
    participants: new Set(present.map(({ userId }) => userId)).size,
    hostPresent: present.some(({ isHost }) => isHost),
    speaker,
  };
  return { isLive: status === 'live', state, seats: new Map(seats.map((seat) => [seat.id, seat])) };
}
