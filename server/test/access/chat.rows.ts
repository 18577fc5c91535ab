import { randomUUID } from 'node:crypto';
import { chat } from '@online-classes/contract';
import { byId } from '../factories/batches';
import { aThread } from '../factories/chat';
import { OWN_STAFF, PARENTS, STAFF } from './callers';
import { theStudent } from './inputs';

const THE_TWO = ['approvedParent', 'ownTeacher'];
const CHATTERS = [...PARENTS, ...STAFF];

const inThread = (makeBody) => async (_, batch, people) => ({
  ...byId(await aThread(people.approvedParent, batch)),
  body: makeBody?.(),
});

export const rows = [
  [chat.contacts, ['approvedParent', ...OWN_STAFF], theStudent],
  [
    chat.open,
    ['approvedParent'],
    (_, batch) => ({ body: { studentId: batch.student.id, contactId: batch.teacher.id } }),
  ],
  [chat.threads, CHATTERS],
  [chat.unread, CHATTERS],
  [chat.thread, THE_TWO, inThread()],
  [chat.messages, THE_TWO, inThread()],
  [chat.send, THE_TWO, inThread(() => ({ id: randomUUID(), text: 'Hello', fileIds: [] }))],
  [chat.markRead, THE_TWO, inThread(() => ({ upTo: 1 }))],
];
