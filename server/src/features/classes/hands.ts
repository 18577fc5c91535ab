import { classes } from '@online-classes/contract';
import { sql } from 'kysely';
import { audience } from '../../core/access';
import { publish, signal, type Tx } from '../../core/transaction';
import { withSubstitute } from './queries';

interface ClassKey {
  id: string;
  batchId: string;
}

export async function publishQueue(tx: Tx, liveClass: ClassKey, studentIds: string[]) {
  const staff = await withSubstitute(tx.db, liveClass.id, await audience(tx, 'staff', [liveClass.batchId]));
  publish(tx, [...studentIds, ...staff], classes.hands);
  signal(tx, 'rooms', [liveClass.id]);
}

/** The caller holds the class's lock. */
export async function lowerHands(
  tx: Tx,
  liveClass: ClassKey,
  which: { id: string } | { studentId: string } | { state: 'raised' | 'accepted' },
) {
  const lowered = await tx.db
    .updateTable('handRaises')
    .set({ state: 'lowered' })
    .where('classId', '=', liveClass.id)
    .where('state', '<>', sql.lit('lowered'))
    .where((eb) => eb.and(which))
    .returning('studentId')
    .execute();
  const studentIds = lowered.map(({ studentId }) => studentId);
  if (lowered.length > 0) await publishQueue(tx, liveClass, studentIds);
}
