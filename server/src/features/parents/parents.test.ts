import {
  announcements,
  chat,
  classes,
  events,
  files,
  home,
  notifications,
  parents,
  performance,
} from '@online-classes/contract';
import { expect, test } from 'vitest';
import { anAnnouncement } from '../../../test/factories/announcements';
import { aBatch, aParent, byId } from '../../../test/factories/batches';
import { aConversation, aThread, say } from '../../../test/factories/chat';
import { aClass, aLiveClass } from '../../../test/factories/classes';
import { aFinishedSitting, anExam, RIGHT } from '../../../test/factories/exams';
import { aFile, transfer } from '../../../test/factories/files';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

const ask = (parent, childCode) => parent.call(parents.requestLink, { body: { childCode } });
const office = (show, { name }) => itemsOf(institute.admin, parents.links, { query: { show, search: name } });

test('a link for a second child shows nothing of them until it is approved', async () => {
  const [first, second] = [await institute.person('student'), await institute.person('student', 'Tara Bose')];
  const parent = await aParent(institute, first);
  institute.clock.advance(1);
  await ask(parent, second.enrolmentCode.toLowerCase());
  await ask(parent, second.enrolmentCode);
  expect(await itemsOf(parent, parents.myLinks)).toMatchObject([
    { status: 'approved', child: { name: first.name } },
    { status: 'pending', child: null },
  ]);
  expect(await feedOf(institute.admin, 'link')).toEqual(['requested']);

  const [request] = await office('pending', second);
  expect(request).toMatchObject({ parent: { name: parent.name, phone: '9876543210' } });
  await institute.admin.call(parents.approveLink, byId(request));
  await institute.admin.call(parents.approveLink, byId(request));
  await ask(parent, second.enrolmentCode);
  expect((await itemsOf(parent, parents.myLinks))[1]).toMatchObject({ child: { name: 'Tara Bose' } });
  expect(await feedOf(parent, 'link')).toEqual(['approved']);
});

test('a rejection names no child, and the parent can ask again', async () => {
  const child = await institute.person('student', 'Kiran Das');
  const parent = await aParent(institute, child, 'pending');
  await institute.admin.call(parents.endLink, byId(parent.link));
  expect((await itemsOf(parent, notifications.list)).map(({ content }) => content)).toEqual([
    { type: 'link_ended', event: 'rejected' },
  ]);
  await ask(parent, child.enrolmentCode);
  expect([await office('ended', child), await office('pending', child)]).toMatchObject([[], [parent.link]]);
});

test('guesses at a code are limited', async () => {
  const [parent, child] = [await institute.person('parent'), await institute.person('student')];
  for (let guess = 0; guess < 10; guess++) await expect(ask(parent, 'AAAAAAAA')).toBeRefused('unknown_code');
  await expect(ask(parent, child.enrolmentCode)).toBeRefused('too_many_guesses');
});

test('a link between people whose roles have changed cannot be approved', async () => {
  const parent = await aParent(institute, await institute.person('teacher'), 'revoked');
  await expect(institute.admin.call(parents.approveLink, byId(parent.link))).toBeRefused(
    'link_roles_changed',
  );
});

test('a parent sees the child’s live, coming and cancelled classes, and no other batch’s', async () => {
  const { batch, parent } = await aConversation(institute);
  await aLiveClass(institute, batch, { startAt: institute.clock.in(0) });
  await aClass(institute, batch, { startAt: institute.clock.in(1) });
  await batch.teacher.call(classes.cancel, byId(await aClass(institute, batch)));
  await aClass(institute, await aBatch(institute));
  const coming = await itemsOf(parent, home.childClasses, byId(batch.student));
  expect(coming.map(({ status }) => status)).toEqual(['live', 'scheduled', 'cancelled']);
});

test('revoking a link ends all access at once, and leaves the teacher a read-only thread', async () => {
  const { batch, parent, teacher, thread } = await aConversation(institute);
  const photo = await aFile(institute, teacher, 'chat');
  await say(teacher, thread, 'Her paper', { fileIds: [photo.id] });
  await anAnnouncement(teacher, [batch]);
  await institute.admin.call(parents.endLink, byId(parent.link));

  await expect(parent.call(performance.summary, byId(batch.student))).toBeRefused('no_access');
  await expect(parent.call(chat.messages, byId(thread))).toBeRefused('no_access');
  await expect(parent.call(files.get, byId(photo))).toBeRefused('no_access');
  await expect(say(parent, thread, 'Hello?')).toBeRefused('no_access');
  expect([await itemsOf(parent, chat.threads), await itemsOf(parent, announcements.list)]).toEqual([[], []]);
  expect(await parent.call(chat.unread)).toEqual({ count: 0 });
  expect(await teacher.call(chat.thread, byId(thread))).toMatchObject({ writable: false });
});

// The access matrix holds every endpoint that takes an id against such a parent. This covers the other ways in.
test('a classmate’s parent learns nothing of a child from any list, socket or file URL', async () => {
  const { batch, parent, teacher, thread } = await aConversation(institute, { students: 2 });
  const [child, classmate] = batch.students;
  const outsider = await aParent(institute, classmate);
  const socket = await outsider.socket(events.socket, { query: { after: 0 } });

  const photo = await aFile(institute, parent, 'chat');
  await say(parent, thread, 'She has been unwell', { fileIds: [photo.id] });
  await aFinishedSitting(institute, child, await anExam(institute, batch), [RIGHT]);
  await institute.background.catchUp();
  await expect.poll(() => socket.messages.length).toBeGreaterThan(1);
  expect(socket.messages.flatMap((batchOfEvents) => batchOfEvents.events)).toEqual([]);

  const ownThread = await aThread(outsider, { teacher, student: classmate });
  const ownPhoto = await aFile(institute, outsider, 'chat');
  await say(outsider, ownThread, '', { fileIds: [ownPhoto.id] });
  const replies = await Promise.all([
    ...[parents.myLinks, chat.threads, notifications.list, announcements.list].map((list) =>
      outsider.call(list),
    ),
    ...[performance.summary, performance.tests, chat.contacts].map((read) =>
      outsider.call(read, byId(classmate)),
    ),
  ]);
  for (const secret of [child.id, child.name, parent.id, parent.name, 'unwell'])
    expect(JSON.stringify(replies)).not.toContain(secret);

  await expect(outsider.call(files.get, byId(photo))).toBeRefused('no_access');
  await expect(say(outsider, ownThread, '', { fileIds: [photo.id] })).toBeRefused('file_not_uploaded');
  const [withOwnSignature, own] = [photo, ownPhoto].map(({ url }) => new URL(url, institute.url));
  withOwnSignature.searchParams.set('signature', own.searchParams.get('signature'));
  expect((await transfer(institute, withOwnSignature)).status).toBe(403);
});
