import { classes, timetable, type NotificationContent } from '@online-classes/contract';
import { audience } from '../../core/access';
import { notify, publish, type Tx } from '../../core/transaction';
import { withSubstitute } from './queries';

type ClassEvent = Extract<NotificationContent, { type: 'class' }>['event'];

export async function tellBatch(
  tx: Tx,
  { id, batchId, title, startAt }: { id: string; batchId: string; title: string; startAt: string },
  event?: ClassEvent,
) {
  const everyone = await withSubstitute(tx.db, id, await audience(tx, 'everyone', [batchId]));
  for (const topic of [classes, timetable]) publish(tx, everyone, topic);
  if (!event) return;
  const members = await audience(tx, event === 'recording_failed' ? 'staff' : 'students', [batchId]);
  // Saving a class tells its substitute by itself, since it knows whether they are new to it.
  const concernsSubstitute = event === 'cancelled' || event === 'recording_failed';
  notify(tx, concernsSubstitute ? await withSubstitute(tx.db, id, members) : members, {
    type: 'class',
    event,
    classId: id,
    title,
    at: startAt,
  });
}
