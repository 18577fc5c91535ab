import { Refusal, SECOND } from '@online-classes/contract';
import { sql } from 'kysely';
import { audience } from '../../core/access';
import type { Context } from '../../core/context';
import { enqueue, type Job, type Sweep } from '../../core/jobs';
import { signal, transact, type Tx } from '../../core/transaction';
import { withdraw } from '../notifications/feed';
import { recordPresence } from './attendance';
import { tellBatch } from './news';
import { orderRecording } from './recording';
import { presentSince } from './seats';
import { isAbandoned } from './status';

export function mediaServerOf({ services }: Context) {
  if (!services.media) throw new Refusal('media_not_configured');
  return services.media;
}

export const closeRoom: Job<{ roomId: string }> = {
  name: 'classes.closeRoom',
  run: (ctx, { roomId }) => mediaServerOf(ctx).closeRoom(roomId),
};

/** The caller holds the class's lock. */
export async function endClass(tx: Context & Tx, id: string, endedAt: string) {
  const { db, now } = tx;
  const ended = await db
    .updateTable('classes')
    .set({ status: 'ended', endedAt: sql`greatest(started_at, ${endedAt})` })
    .where('id', '=', id)
    .returningAll()
    .$narrowType<{ roomId: string }>()
    .executeTakeFirstOrThrow();

  const stayed = await db
    .updateTable('classSeats')
    .set({ seenAt: now })
    .where('classId', '=', id)
    .where('seenAt', '>=', presentSince(now))
    .returning('id')
    .execute();
  await recordPresence(
    tx,
    stayed.map((seat) => seat.id),
  );
  await db.deleteFrom('classSeats').where('classId', '=', id).execute();
  await db
    .updateTable('handRaises')
    .set({ state: 'lowered' })
    .where('classId', '=', id)
    .where('state', '<>', sql.lit('lowered'))
    .execute();

  await enqueue(tx, closeRoom, { roomId: ended.roomId });
  await orderRecording(tx, ended);
  signal(tx, 'rooms', [id]);
  await tellBatch(tx, ended);
  // Or a phone that was out of reach would be called to a class that is over.
  const students = await audience(tx, 'students', [ended.batchId]);
  await withdraw(tx, students, { type: 'class', event: 'live', classId: id });
}

export const endAbandonedClasses: Sweep = {
  name: 'classes.endAbandoned',
  everyMs: 30 * SECOND,
  run: (ctx) =>
    transact(ctx, async (tx) => {
      const abandoned = await tx.db
        .selectFrom('classes')
        .select(['id', 'hostSeenAt'])
        .where(isAbandoned(tx.now))
        .$narrowType<{ hostSeenAt: string }>()
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      for (const { id, hostSeenAt } of abandoned) await endClass(tx, id, hostSeenAt);
    }),
};
