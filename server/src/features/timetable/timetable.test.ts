import { accounts, batches, classes, HOUR, MINUTE, plus, timetable } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, aParent, byId } from '../../../test/factories/batches';
import { aHoliday, scheduling } from '../../../test/factories/roster';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

// The clock stands at 10 am on Monday 11 January, and classes are at 11.
const institute = sharedInstitute();

async function mondaysAndThursdays() {
  const batch = await aBatch(institute);
  const save = (changes) =>
    batch.teacher.call(timetable.schedule, { body: scheduling(institute, batch, changes) });
  const coming = () => itemsOf(batch.student, classes.list, { query: { when: 'upcoming' } });
  const held = async () =>
    (await coming())
      .filter(({ status }) => status === 'scheduled')
      .map(({ startAt }) => startAt.slice(8, 16));
  const { firstClassId: id } = await save({ weekdays: [1, 4] });
  return { ...batch, save, coming, held, seriesId: id };
}

const at = (time, ...days) => days.map((day) => `${day}T${time}`);

test('a series repeats until its last day, is one notification, and is harmless to send twice', async () => {
  const { save, held, student, seriesId } = await mondaysAndThursdays();
  await save({ id: seriesId, weekdays: [1, 4] });
  expect(await held()).toEqual(at('05:30', 11, 14, 18, 21, 25, 28));
  expect(await feedOf(student, 'class')).toEqual(['scheduled']);

  const weekOf = (person) => itemsOf(person, timetable.week, { query: { from: '2027-01-18' } });
  expect(await weekOf(await aParent(institute, student))).toEqual(await weekOf(student));
  expect([
    (await weekOf(student)).length,
    await weekOf(await aParent(institute, student, 'pending')),
  ]).toEqual([2, []]);
});

test('a holiday takes its classes out of old and new series, and withdrawing it brings back only those', async () => {
  const earlier = await mondaysAndThursdays();
  await earlier.teacher.call(classes.cancel, byId((await earlier.coming())[2]));
  const holiday = await aHoliday(institute, '2027-01-14', '2027-01-18');
  const later = await mondaysAndThursdays();
  for (const series of [earlier, later]) expect(await series.held()).toEqual(at('05:30', 11, 21, 25, 28));

  await institute.admin.call(timetable.removeHoliday, byId(holiday));
  expect(await earlier.held()).toEqual(at('05:30', 11, 14, 21, 25, 28));
  expect(await feedOf(earlier.student, 'holiday')).toEqual(['declared', 'withdrawn']);
});

test('a change reaches one class or all that follow, and carries on only what was changed', async () => {
  const { save, coming, held, teacher } = await mondaysAndThursdays();
  const all = await coming();
  await save({ ...all[4], title: 'Revision' });
  const anHourLater = { ...all[2], startAt: plus(all[2].startAt, HOUR), andFollowing: true };
  for (const repeat of [anHourLater, anHourLater]) await save(repeat);
  expect(await held()).toEqual([...at('05:30', 11, 14), ...at('06:30', 18, 21, 25, 28)]);
  expect((await coming()).map(({ title }) => title).slice(3)).toEqual([
    'Laws of motion',
    'Revision',
    'Laws of motion',
  ]);

  await teacher.call(timetable.cancelFollowing, byId(all[1]));
  expect(await held()).toEqual(at('05:30', 11));
});

test('booking a teacher or a batch twice is held back with a warning, unless it is insisted on', async () => {
  const { save, held, teacher } = await mondaysAndThursdays();
  const overlapping = { startAt: institute.clock.in(HOUR + 59 * MINUTE) };
  const elsewhere = scheduling(institute, await aBatch(institute), { ...overlapping, teacherId: teacher.id });
  expect(await institute.admin.call(timetable.schedule, { body: elsewhere })).toMatchObject({
    firstClassId: null,
    clashes: [{ of: 'teacher' }],
  });
  expect(await save(overlapping)).toMatchObject({ firstClassId: null, clashes: [{ of: 'batch' }] });
  expect(await held()).toHaveLength(6);

  expect((await save({ startAt: institute.clock.in(2 * HOUR) })).clashes).toEqual([]);
  await save({ ...overlapping, despiteClashes: true });
  expect(await held()).toHaveLength(8);
});

test('a substitute hears once each that their class is theirs, is moved and is cancelled', async () => {
  const { teacher, save, coming } = await mondaysAndThursdays();
  const [[first], substitute] = [await coming(), await institute.person('teacher')];
  for (const hours of [1, 2, 2])
    await save({ ...first, teacherId: substitute.id, startAt: plus(first.startAt, hours * HOUR) });
  await teacher.call(classes.cancel, byId(first));
  expect(await feedOf(substitute, 'class')).toEqual(['cancelled', 'moved', 'scheduled']);
});

test('a substitute can teach that one class, and sees nothing else of the batch', async () => {
  const { id, teacher, save, coming } = await mondaysAndThursdays();
  const [[first, second], substitute] = [await coming(), await institute.person('teacher')];
  await save({ ...first, teacherId: substitute.id });
  await expect(substitute.call(classes.get, byId(second))).toBeRefused('no_access');
  await expect(substitute.call(batches.students, byId({ id }))).toBeRefused('no_access');
  await expect(substitute.call(timetable.cancelFollowing, byId(first))).toBeRefused('no_access');

  expect(await substitute.call(classes.get, byId(first))).toMatchObject({ standsIn: true });
  expect(await teacher.call(classes.get, byId(first))).toMatchObject({ standsIn: false });

  await substitute.call(classes.start, byId(first));
  const { token } = await substitute.call(classes.join, byId(first));
  const socket = await substitute.socket(classes.room, byId(first));
  socket.send({ type: 'hello', token });
  await expect.poll(() => socket.messages.find(({ type }) => type === 'state')?.state.hostPresent).toBe(true);
});

test('a teacher whose account is disabled is not offered as a substitute', async () => {
  const { teacher } = await aBatch(institute);
  const offered = async () =>
    (await itemsOf(institute.admin, timetable.teachers, { query: {} })).map(({ id }) => id);
  expect(await offered()).toContain(teacher.id);
  await institute.admin.call(accounts.setDisabled, { ...byId(teacher), body: { disabled: true } });
  expect(await offered()).not.toContain(teacher.id);
});
