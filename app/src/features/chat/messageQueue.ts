import { chat } from '@online-classes/contract';
import type { QueuedWrite } from '../../core/account';
import { uploadQueued } from '../files/upload';

export interface QueuedMessage {
  threadId: string;
  text: string;
}

export const laneOf = (threadId: string) => `thread/${threadId}`;

export const queuedMessages: QueuedWrite<QueuedMessage> = {
  kind: 'chat.send',
  async send(account, [entry]) {
    const { threadId, text } = entry.payload;
    const fileIds = await uploadQueued(account, 'chat', entry);
    await account.write(chat.send, { params: { id: threadId }, body: { id: entry.id, text, fileIds } });
    return 'sent';
  },
};
