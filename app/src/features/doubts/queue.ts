import { type DoubtDetails, doubts } from '@online-classes/contract';
import type { QueuedWrite } from '../../core/account';
import { uploadQueued } from '../files/upload';

export const laneOf = (doubtId: string) => `doubt/${doubtId}`;

/** The entry's id becomes the doubt's. */
export const queuedDoubts: QueuedWrite<DoubtDetails> = {
  kind: 'doubts.ask',
  async send(account, [entry]) {
    const fileIds = await uploadQueued(account, 'doubt', entry);
    await account.write(doubts.ask, { params: { id: entry.id }, body: { ...entry.payload, fileIds } });
    return 'sent';
  },
};

export const queuedReplies: QueuedWrite<{ doubtId: string; text: string }> = {
  kind: 'doubts.reply',
  async send(account, [entry]) {
    const { doubtId, text } = entry.payload;
    const fileIds = await uploadQueued(account, 'doubtReply', entry);
    await account.write(doubts.reply, { params: { id: doubtId }, body: { id: entry.id, text, fileIds } });
    return 'sent';
  },
};
