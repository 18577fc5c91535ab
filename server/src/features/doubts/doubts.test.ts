import { doubts, files, HOUR } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { aDoubt, replyTo } from '../../../test/factories/doubts';
import { aFile } from '../../../test/factories/files';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();
const idsIn = async (person, query) => (await itemsOf(person, doubts.list, { query })).map(({ id }) => id);

test('a reply answers a doubt, and a follow-up reopens it and restarts the 24 hours', async () => {
  const batch = await aBatch(institute);
  const { admin, clock, background } = institute;
  const doubt = await aDoubt(institute, batch);
  const overdueAfter = (hours) => (clock.advance(hours * HOUR), idsIn(admin, { show: 'overdue' }));

  expect(await overdueAfter(23)).toEqual([]);
  await batch.student.call(doubts.reply, replyTo(doubt, { text: 'Anyone?' }));
  expect(await overdueAfter(2)).toEqual([doubt.id]);
  for (const sweep of [background.catchUp, background.catchUp]) await sweep();
  expect(await feedOf(admin, 'doubt')).toEqual(['overdue']);

  await batch.teacher.call(doubts.reply, replyTo(doubt));
  expect((await batch.student.call(doubts.get, byId(doubt))).state).toBe('answered');
  await batch.student.call(doubts.reply, replyTo(doubt, { text: 'And on a slope?' }));
  expect([await overdueAfter(23), await overdueAfter(2)]).toEqual([[], [doubt.id]]);
  expect(await feedOf(batch.teacher, 'doubt')).toEqual(['followed_up']);
});

test('a repeated doubt or reply arrives once, and reopens nothing', async () => {
  const batch = await aBatch(institute);
  const doubt = await aDoubt(institute, batch);
  const [note, answer] = [replyTo(doubt, { text: 'Part b' }), replyTo(doubt, { text: 'Use energy' })];
  for (const [person, reply] of [
    [batch.student, note],
    [batch.teacher, answer],
    [batch.teacher, answer],
    [batch.student, note],
  ])
    await person.call(doubts.reply, reply);
  await batch.student.call(doubts.ask, { ...byId(doubt), body: doubt.details });

  expect(await idsIn(batch.student, { show: 'answered' })).toEqual([doubt.id]);
  expect(await itemsOf(batch.student, doubts.replies, byId(doubt))).toMatchObject([
    { text: 'Part b', byStudent: true },
    { text: 'Use energy', byStudent: false },
  ]);
  expect(await feedOf(batch.student, 'doubt')).toEqual(['answered']);
});

test('a doubt needs a photo, a reply needs something, and staff cannot close one unanswered', async () => {
  const batch = await aBatch(institute);
  await expect(aDoubt(institute, batch, { fileIds: [] })).toBeRefused('invalid_input');
  const doubt = await aDoubt(institute, batch);
  await expect(batch.teacher.call(doubts.reply, replyTo(doubt, { text: ' ' }))).toBeRefused('invalid_input');
  await expect(institute.admin.call(doubts.close, byId(doubt))).toBeRefused('doubt_unanswered');
  await batch.student.call(doubts.close, byId(doubt));
  expect(await idsIn(batch.teacher, { show: 'closed' })).toEqual([doubt.id]);
});

test('the inbox is oldest first, and narrows by batch and subject', async () => {
  const batch = await aBatch(institute);
  const older = await aDoubt(institute, batch, { subject: 'Mathematics' });
  institute.clock.advance(HOUR);
  const newer = await aDoubt(institute, batch);
  expect(await idsIn(institute.admin, { show: 'open', batchId: batch.id })).toEqual([older.id, newer.id]);
  expect(await idsIn(batch.teacher, { show: 'open', subject: 'Physics' })).toEqual([newer.id]);
});

test('a thread and its photos are hidden from classmates', async () => {
  const batch = await aBatch(institute, { students: 2 });
  const [student, classmate] = batch.students;
  const doubt = await aDoubt(institute, batch);
  const working = await aFile(institute, batch.teacher, 'doubtReply');
  await batch.teacher.call(doubts.reply, replyTo(doubt, { text: '', fileIds: [working.id] }));

  expect((await student.call(files.get, byId(working))).id).toBe(working.id);
  expect(await idsIn(classmate, { show: 'all' })).toEqual([]);
  for (const file of [doubt.file, working])
    await expect(classmate.call(files.get, byId(file))).toBeRefused('no_access');
  await expect(aDoubt(institute, batch, { id: doubt.id, student: classmate })).toBeRefused('no_access');
});
