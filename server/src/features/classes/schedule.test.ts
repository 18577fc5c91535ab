import { classes, HOUR, notifications } from '@online-classes/contract';
import { describe, expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { aClass, aLiveClass, classDetails } from '../../../test/factories/classes';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

test('the batch hears once each that a class is scheduled, moved and cancelled', async () => {
  const batch = await aBatch(institute);
  const liveClass = await aClass(institute, batch);
  const moved = { ...byId(liveClass), body: { ...liveClass.details, startAt: institute.clock.in(2 * HOUR) } };
  for (const input of [moved, moved]) await batch.teacher.call(classes.save, input);
  for (const input of [byId(liveClass), byId(liveClass)]) await batch.teacher.call(classes.cancel, input);

  expect(await feedOf(batch.student, 'class')).toEqual(['cancelled', 'moved', 'scheduled']);
  await expect(batch.teacher.call(classes.start, byId(liveClass))).toBeRefused('class_not_scheduled');
});

test('the news that a class has gone live is taken back when it ends', async () => {
  const batch = await aBatch(institute);
  const over = await aLiveClass(institute, batch, { title: 'Over' });
  await aLiveClass(institute, batch, { title: 'Still on' });
  await batch.teacher.call(classes.end, byId(over));

  const { alerts } = await batch.student.call(notifications.collectAlerts, { body: { after: 0 } });
  const live = alerts.filter(({ content }) => content.event === 'live');
  expect(live).toMatchObject([{ content: { title: 'Still on' } }]);
});

test('a student’s lists hold their own batch’s classes, each in one list', async () => {
  const batch = await aBatch(institute);
  await aClass(institute, await aBatch(institute), { startAt: institute.clock.in(9 * HOUR) });
  await aClass(institute, batch, { title: 'Never started' });
  institute.clock.advance(3 * HOUR);
  await batch.teacher.call(classes.end, byId(await aLiveClass(institute, batch, { title: 'Over' })));
  await aLiveClass(institute, batch, { title: 'Now' });
  await aClass(institute, batch, { title: 'Later' });

  const titles = async (when) =>
    (await itemsOf(batch.student, classes.list, { query: { when } })).map(({ title }) => title);
  expect([await titles('live'), await titles('upcoming'), await titles('past')]).toEqual([
    ['Now'],
    ['Later'],
    ['Over', 'Never started'],
  ]);
});

test('a class cannot be set in the past, given to someone who is no teacher, or taken over from another batch', async () => {
  const [batch, other] = [await aBatch(institute), await aBatch(institute)];
  await expect(aClass(institute, batch, { startAt: institute.clock.in(-HOUR) })).toBeRefused('class_in_past');
  await expect(aClass(institute, batch, { teacherId: other.student.id })).toBeRefused('not_a_teacher');
  const theirs = byId(await aClass(institute, batch));
  await expect(
    other.teacher.call(classes.save, { ...theirs, body: classDetails(institute, other) }),
  ).toBeRefused('no_access');
});

describe('with no media server', () => {
  const bare = sharedInstitute({ media: null });

  test('a class says so beforehand, refuses to go live and stays scheduled', async () => {
    const batch = await aBatch(bare);
    const liveClass = byId(await aClass(bare, batch));
    expect((await batch.teacher.call(classes.get, liveClass)).hasMediaServer).toBe(false);
    await expect(batch.teacher.call(classes.start, liveClass)).toBeRefused('media_not_configured');
    expect((await batch.student.call(classes.get, liveClass)).status).toBe('scheduled');
  });
});
