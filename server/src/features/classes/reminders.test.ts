import { classes, MINUTE, notifications } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { aClass } from '../../../test/factories/classes';
import { sharedInstitute } from '../../../test/harness';
import { alertsFor, feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

const remindersOf = async (person) =>
  (await itemsOf(person, notifications.list))
    .filter(({ content }) => content.type === 'reminder')
    .map(({ content }) => content.minutes)
    .reverse();

function pass(minutes, servers = [institute]) {
  institute.clock.advance(minutes * MINUTE);
  return Promise.all(servers.map(({ background }) => background.catchUp()));
}

test('each of the two reminders fires once, to students and teacher, with two servers sweeping', async () => {
  const servers = [institute, await institute.addServer()];
  const batch = await aBatch(institute);
  await aClass(institute, batch);

  const heard = {};
  let minutesLeft = 60;
  for (const next of [31, 30, 29, 6, 5, 4, -1]) {
    await pass(minutesLeft - next, servers);
    minutesLeft = next;
    heard[next] = await remindersOf(batch.student);
  }
  expect(heard).toEqual({ 31: [], 30: [30], 29: [30], 6: [30], 5: [30, 5], 4: [30, 5], [-1]: [30, 5] });
  expect([await remindersOf(batch.teacher), await remindersOf(institute.admin)]).toEqual([[30, 5], []]);
});

test('moving a class moves its reminders, and cancelling it cancels them', async () => {
  const batch = await aBatch(institute);
  const liveClass = await aClass(institute, batch);
  await pass(30);
  const body = { ...liveClass.details, startAt: institute.clock.in(90 * MINUTE) };
  await batch.teacher.call(classes.save, { ...byId(liveClass), body });
  await pass(25);
  expect(await remindersOf(batch.student)).toEqual([30]);

  await pass(35);
  await batch.teacher.call(classes.cancel, byId(liveClass));
  await pass(25);
  expect(await remindersOf(batch.student)).toEqual([30, 30]);
});

test('a reminder that would be untrue by now is not sent or alerted to, and leaves the feed in a day', async () => {
  const batch = await aBatch(institute);
  await aClass(institute, batch, { startAt: institute.clock.in(15 * MINUTE) });
  const collect = await alertsFor(batch.student);
  await pass(0);
  await pass(10);
  expect(await remindersOf(batch.student)).toEqual([5]);
  await pass(5);
  expect(await collect()).toEqual([]);
  await pass(24 * 60);
  expect([await remindersOf(batch.student), await feedOf(batch.student, 'class')]).toEqual([
    [],
    ['scheduled'],
  ]);
});
