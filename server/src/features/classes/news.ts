import { classes, type NotificationContent } from '@online-classes/contract';
import { audience } from '../../core/access';
import { notify, publish, type Tx } from '../../core/transaction';

type ClassEvent = Extract<NotificationContent, { type: 'class' }>['event'];

export async function tellBatch(
  tx: Tx,
  { id, batchId, title, startAt }: { id: string; batchId: string; title: string; startAt: string },
  event?: ClassEvent,
) {
  publish(tx, await audience(tx, 'everyone', [batchId]), classes);
  if (event)
    notify(tx, await audience(tx, event === 'recording_failed' ? 'staff' : 'students', [batchId]), {
      type: 'class',
      event,
      classId: id,
      title,
      at: startAt,
    });
}
