import { randomUUID } from 'node:crypto';
import { batches, chat, files, notifications } from '@online-classes/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { aBatch, byId, unenrol } from '../../../test/factories/batches';
import { aConversation, aThread, say } from '../../../test/factories/chat';
import { aClass } from '../../../test/factories/classes';
import { aFile, transfer } from '../../../test/factories/files';
import { sharedInstitute } from '../../../test/harness';
import { alertsFor, feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

const messagesOf = (person, thread) => itemsOf(person, chat.messages, byId(thread));

test('the two find each other without contact details, and share one thread', async () => {
  const { batch, parent, teacher, thread } = await aConversation(institute);
  await aClass(institute, batch);
  const line = { batchNames: ['Morning'], subjects: ['Physics'], threadId: thread.id };
  const contactsOf = (person) => itemsOf(person, chat.contacts, byId(batch.student));
  expect(await contactsOf(parent)).toEqual([{ id: teacher.id, name: teacher.name, ...line }]);
  expect(await contactsOf(teacher)).toEqual([{ id: parent.id, name: parent.name, ...line }]);

  const body = { studentId: batch.student.id, contactId: parent.id };
  expect(await teacher.call(chat.open, { body })).toEqual(thread);
  expect(await itemsOf(teacher, chat.threads)).toEqual([]);
});

test('a parent cannot write to the teacher of another batch', async () => {
  const { batch, parent } = await aConversation(institute);
  const { teacher } = await aBatch(institute);
  await expect(aThread(parent, { teacher, student: batch.student })).toBeRefused('no_access');
});

test('unread counts and read ticks follow what was shown, and no further', async () => {
  const { parent, teacher, thread } = await aConversation(institute);
  for (const text of ['One', 'Two', 'Three']) await say(teacher, thread, text);
  const readUpTo = (upTo) => parent.call(chat.markRead, { ...byId(thread), body: { upTo } });
  const unreadThreads = () => itemsOf(parent, chat.threads, { query: { show: 'unread' } });

  await readUpTo(2);
  expect(await unreadThreads()).toMatchObject([{ unread: 1, lastMessage: { text: 'Three' } }]);
  expect(await teacher.call(chat.thread, byId(thread))).toMatchObject({ unread: 0, readUpTo: 2 });
  expect(await parent.call(chat.unread)).toEqual({ count: 1 });
  expect(await parent.call(notifications.unread)).toMatchObject({ count: 1 });

  await readUpTo(3);
  expect(await unreadThreads()).toEqual([]);
  expect(await parent.call(notifications.unread)).toMatchObject({ count: 0 });
});

test('each message alerts once however often it is sent, and a thread holds one place in the feed', async () => {
  const { parent, teacher, thread } = await aConversation(institute);
  const collect = await alertsFor(teacher);
  const repeat = { id: randomUUID() };
  await Promise.all(range(3).map(() => say(parent, thread, 'नमस्ते <b>sir</b>', repeat)));
  expect(await collect()).toHaveLength(1);
  await say(parent, thread, 'नमस्ते <b>sir</b>', repeat);
  expect(await collect()).toEqual([]);
  await say(parent, thread, 'Are you there?');
  expect(await collect()).toHaveLength(1);

  expect(await messagesOf(teacher, thread)).toMatchObject([{ number: 2 }, { text: 'नमस्ते <b>sir</b>' }]);
  expect(await feedOf(teacher, 'chat')).toHaveLength(1);
  await expect(say(teacher, thread, 'Mine now', repeat)).toBeRefused('no_access');
});

test('messages from both sides at once are numbered without gaps, and page back to the first', async () => {
  const { parent, teacher, thread } = await aConversation(institute);
  await Promise.all(range(25).map((index) => say(index % 2 ? parent : teacher, thread, 'Hello')));
  const numbers = [];
  let cursor;
  do {
    const page = await parent.call(chat.messages, { ...byId(thread), query: { limit: 8, cursor } });
    numbers.push(...page.items.map(({ number }) => number));
    cursor = page.next;
    await say(teacher, thread, 'Meanwhile');
  } while (cursor);
  expect(numbers).toEqual(range(25, 0, -1));
});

test('a photo can go without text, but a message cannot be empty or endless', async () => {
  const { parent, teacher, thread } = await aConversation(institute);
  const photo = await aFile(institute, parent, 'chat');
  await expect(teacher.call(files.get, byId(photo))).toBeRefused('no_access');
  await say(parent, thread, '', { fileIds: [photo.id] });

  const [message] = await messagesOf(teacher, thread);
  expect((await transfer(institute, message.files[0].url)).status).toBe(200);
  expect(await teacher.call(files.get, byId(photo))).toMatchObject({ kind: 'image' });
  await expect(say(parent, thread, ' \n ')).toBeRefused('invalid_input');
  await expect(say(parent, thread, 'a'.repeat(4001))).toBeRefused('invalid_input');
});

const change = (batch, details) =>
  institute.admin.call(batches.save, { ...byId(batch), body: { ...batch.details, ...details } });

test.each([
  ['the child leaves the batch', (batch) => unenrol(institute, batch, batch.student)],
  ['the teacher leaves the batch', (batch) => change(batch, { teacherIds: [] })],
  ['the batch is archived', (batch) => change(batch, { archived: true })],
])('the thread turns read-only for both when %s', async (_, part) => {
  const { batch, parent, teacher, thread } = await aConversation(institute);
  const unconfirmed = { id: randomUUID() };
  await say(parent, thread, 'Thank you', unconfirmed);
  await part(batch);
  await say(parent, thread, 'Thank you', unconfirmed);
  for (const person of [parent, teacher]) {
    expect(await itemsOf(person, chat.threads)).toMatchObject([{ writable: false }]);
    expect(await messagesOf(person, thread)).toHaveLength(1);
    await expect(say(person, thread, 'One more thing')).toBeRefused('thread_read_only');
  }
});
