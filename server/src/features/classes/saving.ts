import { type ClassDetails, classes, MINUTE, plus, Refusal, STAFF } from '@online-classes/contract';
import type { Selectable } from 'kysely';
import type * as z from 'zod';
import { audience } from '../../core/access';
import type { Caller } from '../../core/context';
import type { Schema } from '../../core/db/schema';
import { found } from '../../core/route';
import { notify, publish, type Tx } from '../../core/transaction';
import { requireActive, taughtBatch } from '../batches/queries';
import { tellBatch } from './news';
import { requireStatus, taughtClass } from './queries';

/** A teacher who schedules "now" takes a while to fill in the form. */
const PAST_GRACE_MS = 15 * MINUTE;

export async function saveClass(tx: Caller & Tx, id: string, details: z.infer<typeof ClassDetails>) {
  const { batchId, teacherId, title, startAt } = details;
  requireActive(await found(taughtBatch(tx, batchId)));
  const teacher = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', teacherId)
    .where('role', 'in', STAFF)
    .executeTakeFirst();
  if (!teacher) throw new Refusal('not_a_teacher');
  const row = { ...details, substitute: !(await audience(tx, 'staff', [batchId])).includes(teacherId) };

  const before = await taughtClass(tx, id).forNoKeyUpdate().executeTakeFirst();
  if (before) requireStatus(before, 'scheduled');
  const timeIsNew = before?.startAt !== startAt;
  if (timeIsNew && startAt < plus(tx.now, -PAST_GRACE_MS)) throw new Refusal('class_in_past');

  // A class stays with its batch, so an id from another batch matches nothing here.
  const saved = await found(
    tx.db
      .insertInto('classes')
      .values({ id, ...row })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row).where('classes.batchId', '=', batchId))
      .returningAll()
      .executeTakeFirst(),
  );
  const event = before ? 'moved' : 'scheduled';
  await tellBatch(tx, saved, timeIsNew ? event : undefined);
  if (before) publish(tx, [before.teacherId], classes);
  const teacherIsNew = before?.teacherId !== teacherId;
  if (row.substitute && (teacherIsNew || timeIsNew))
    notify(tx, [teacherId], {
      type: 'class',
      event: teacherIsNew ? 'scheduled' : 'moved',
      classId: id,
      title,
      at: startAt,
    });
  return saved;
}

/** Says whether it did so, since the class may have been cancelled already. */
export async function cancelClass(
  tx: Tx,
  liveClass: Pick<Selectable<Schema['classes']>, 'id' | 'batchId' | 'title' | 'startAt' | 'status'>,
) {
  if (liveClass.status === 'cancelled') return false;
  requireStatus(liveClass, 'scheduled');
  await tx.db.updateTable('classes').set({ status: 'cancelled' }).where('id', '=', liveClass.id).execute();
  await tellBatch(tx, liveClass, 'cancelled');
  return true;
}
