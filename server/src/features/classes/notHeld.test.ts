import { audit, classes, HOUR, performance } from '@online-classes/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { aLiveClass } from '../../../test/factories/classes';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';
import { tallyAttendance } from './tallies';

const institute = sharedInstitute();

const mark = ({ teacher }, liveClass, notHeld) =>
  teacher.call(classes.setNotHeld, { ...byId(liveClass), body: { notHeld } });

async function aClassAttendedBy(batch, student) {
  const liveClass = await aLiveClass(institute, batch);
  institute.clock.advance(10_000);
  await batch.teacher.call(classes.end, byId(liveClass));
  await sql`
    insert into attendance (class_id, student_id, mode, spans)
    select id, ${student.id}, 'live', multirange(tstzrange(started_at, ended_at)) from classes where id = ${liveClass.id}
  `.execute(institute.db);
  return liveClass;
}

test.each([
  ['at once', () => undefined],
  [
    'after it was tallied',
    () => tallyAttendance.run({ db: institute.db, now: institute.clock.in(2 * HOUR) }),
  ],
])('a class that is marked as not held %s counts for nobody, until it is counted again', async (_, tally) => {
  const batch = await aBatch(institute, { students: 2 });
  const [asha, ravi] = batch.students;
  await aClassAttendedBy(batch, ravi);
  const mistake = await aClassAttendedBy(batch, asha);
  const attendance = () =>
    Promise.all(
      [asha, ravi].map(async (student) => {
        const { figures } = await student.call(performance.summary, { ...byId(student), query: {} });
        return `${figures.classesAttended} of ${figures.classesHeld}`;
      }),
    );

  await tally();
  for (const [notHeld, expected] of [
    [true, ['0 of 1', '1 of 1']],
    [false, ['1 of 2', '1 of 2']],
  ]) {
    await Promise.all([mark(batch, mistake, notHeld), mark(batch, mistake, notHeld)]);
    expect(await attendance()).toEqual(expected);
    await tally();
    expect(await attendance()).toEqual(expected);
    expect(await ravi.call(classes.get, byId(mistake))).toMatchObject({
      notHeld,
      attendance: notHeld ? null : { present: false },
    });
  }
  const trail = await itemsOf(institute.admin, audit.list, { query: { personId: batch.teacher.id } });
  expect(trail.map(({ facts }) => facts.event)).toEqual(['held', 'not_held']);
});

test('a live class has to be ended first', async () => {
  const batch = await aBatch(institute);
  await expect(mark(batch, await aLiveClass(institute, batch), true)).toBeRefused('class_not_over');
});
