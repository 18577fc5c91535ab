import { assignments } from '@online-classes/contract';
import type { QueuedWrite } from '../../core/account';
import { uploadQueued } from '../files/upload';

export const laneOf = (assignmentId: string) => `assignment/${assignmentId}`;

export const queuedSubmissions: QueuedWrite<{ assignmentId: string; pressedAt: string }> = {
  kind: 'assignments.submit',
  async send(account, [entry]) {
    const { assignmentId, pressedAt } = entry.payload;
    const fileIds = await uploadQueued(account, 'submission', entry);
    await account.write(assignments.submit, {
      params: { id: assignmentId },
      body: { id: entry.id, fileIds, pressedAt },
    });
    return 'sent';
  },
};
