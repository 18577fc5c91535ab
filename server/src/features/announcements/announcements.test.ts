import { announcements, batches, events, notifications } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { anAnnouncement } from '../../../test/factories/announcements';
import { aBatch, aParent, byId, enrol, unenrol } from '../../../test/factories/batches';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

const listOf = (person, query = {}) => itemsOf(person, announcements.list, { query });
const twoBatches = async () => [await aBatch(institute), await aBatch(institute)];

test('one announcement to two batches arrives live, and once for someone in both', async () => {
  const [morning, evening] = await twoBatches();
  await enrol(institute, evening, morning.student);
  const parent = await aParent(institute, morning.student);
  const socket = await parent.socket(events.socket, { query: { after: 0 } });

  const { save } = await anAnnouncement(institute.admin, [morning, evening]);
  await Promise.all([save(), save()]);

  await expect
    .poll(() => socket.messages.flatMap((batch) => batch.events.map(({ topic }) => topic)))
    .toContainEqual(['announcements']);
  for (const reader of [morning.student, parent, evening.student, evening.teacher]) {
    expect(await listOf(reader)).toMatchObject([{ title: 'Science fair', unread: true, editedAt: null }]);
    expect(await feedOf(reader, 'announcement')).toEqual(['posted']);
  }
  expect((await listOf(evening.student))[0].batches).toMatchObject([{ id: evening.id }]);
  expect(await listOf(parent, { studentId: morning.student.id })).toHaveLength(1);
  expect(await listOf(parent, { studentId: evening.student.id })).toEqual([]);
});

test('reading one clears it and its notification, for that reader alone', async () => {
  const batch = await aBatch(institute);
  const parent = await aParent(institute, batch.student);
  const { id } = await anAnnouncement(batch.teacher, [batch]);
  await anAnnouncement(batch.teacher, [batch], { title: 'Holiday' });

  await parent.call(announcements.markRead, { body: { id } });
  expect(await listOf(parent, { show: 'unread' })).toMatchObject([{ title: 'Holiday' }]);
  expect(await parent.call(notifications.unread)).toMatchObject({ count: 1 });
  expect(await listOf(batch.student, { show: 'unread' })).toHaveLength(2);
  expect(await listOf(batch.teacher, { show: 'unread' })).toEqual([]);

  await parent.call(announcements.markRead, { body: {} });
  expect(await listOf(parent, { show: 'unread' })).toEqual([]);
  expect(await parent.call(notifications.unread)).toMatchObject({ count: 0 });
});

test('a correction is unread again, and replaces the first notification', async () => {
  const batch = await aBatch(institute);
  const { save } = await anAnnouncement(batch.teacher, [batch], { type: 'exam', title: 'Mock on 3 March' });
  await batch.student.call(announcements.markRead, { body: {} });
  await save({ title: 'Mock on 4 March' });
  expect(await listOf(batch.student)).toMatchObject([
    { title: 'Mock on 4 March', unread: true, editedAt: institute.clock.in(0) },
  ]);
  expect(await feedOf(batch.student, 'announcement')).toEqual(['corrected']);
});

test('moving it to the right batch, or removing it, takes it out of the feeds', async () => {
  const [wrong, right] = await twoBatches();
  const posted = await anAnnouncement(institute.admin, [wrong]);
  const held = async ({ student }) => [(await listOf(student)).length, await feedOf(student, 'announcement')];
  await posted.save({ batchIds: [right.id] });
  expect([await held(wrong), await held(right)]).toEqual([
    [0, []],
    [1, ['posted']],
  ]);
  await institute.admin.call(announcements.remove, byId(posted));
  expect(await held(right)).toEqual([0, []]);
});

test('a teacher posts only to their own running batches, and changes only their own posts', async () => {
  const [own, other] = await twoBatches();
  await expect(anAnnouncement(own.teacher, [own, other])).toBeRefused('no_access');
  const fromOffice = await anAnnouncement(institute.admin, [own]);
  await expect(fromOffice.save({ title: 'Changed' }, own.teacher)).toBeRefused('no_access');

  const posted = await anAnnouncement(own.teacher, [own]);
  await posted.save({ batchIds: [own.id, other.id] }, institute.admin);
  await posted.save({ title: 'Corrected' });
  expect(await listOf(other.student)).toMatchObject([{ title: 'Corrected' }]);

  await institute.admin.call(batches.save, { ...byId(own), body: { ...own.details, archived: true } });
  await expect(anAnnouncement(own.teacher, [own])).toBeRefused('batch_archived');
});

test('leaving the batch ends access, for the parent too', async () => {
  const batch = await aBatch(institute);
  const parent = await aParent(institute, batch.student);
  await anAnnouncement(batch.teacher, [batch]);
  await unenrol(institute, batch, batch.student);
  expect([await listOf(batch.student), await listOf(parent)]).toEqual([[], []]);
});
