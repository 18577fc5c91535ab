import { randomUUID } from 'node:crypto';
import { DAY, home, HOUR, notifications } from '@online-classes/contract';
import { beforeEach, expect, test } from 'vitest';
import { anAssignment, aSubmission } from '../../../test/factories/assignments';
import { aBatch, aParent, byId } from '../../../test/factories/batches';
import { classDetails } from '../../../test/factories/classes';
import { aFinishedSitting, anExam, RIGHT } from '../../../test/factories/exams';
import { anInvoice } from '../../../test/factories/fees';
import { ownInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';

let institute;
beforeEach(async () => {
  institute = await ownInstitute();
});

/** A class, a test out of four and an assignment, and then two days pass. Each student is [attends, right answers, hands in]. */
async function twoDays(batch, ...students) {
  const { db, clock } = institute;
  const [id, startAt, endedAt] = [randomUUID(), clock.in(0), clock.in(HOUR)];
  await db
    .insertInto('classes')
    .values({ ...classDetails(institute, batch), id, startAt, startedAt: startAt, endedAt, status: 'ended' })
    .execute();
  const [exam, assignment] = [await anExam(institute, batch), await anAssignment(institute, batch)];
  for (const [index, [attends, right, handsIn]] of students.entries()) {
    const student = batch.students[index];
    if (attends)
      await db
        .insertInto('attendance')
        .values({ classId: id, studentId: student.id, mode: 'live', spans: `{[${startAt},${endedAt})}` })
        .execute();
    await aFinishedSitting(institute, student, exam, Array(right).fill(RIGHT));
    if (handsIn) await aSubmission(institute, student, assignment);
  }
  clock.advance(2 * DAY);
}

test('the slipping list names each student with the reason, and leaves the steady one out', async () => {
  const batch = await aBatch(institute, { students: 4 });
  for (const falling of [4, 4, 2])
    await twoDays(batch, [true, 3, true], [false, 3, true], [true, falling, true], [true, 3, false]);

  const reasons = new Map(
    (await itemsOf(institute.admin, home.slipping)).map(({ id, absences, fall, missingWork }) => [
      id,
      [absences, fall, missingWork],
    ]),
  );
  expect(batch.students.map(({ id }) => reasons.get(id))).toEqual([
    undefined,
    [{ missed: 3, held: 3 }, null, null],
    [null, { before: 100, latest: 50 }, null],
    [null, null, 3],
  ]);
});

test('the overview starts as first steps, and then counts the day', async () => {
  expect(Object.values((await institute.admin.call(home.overview)).steps)).toEqual(Array(6).fill(false));
  const invoice = await anInvoice(institute, (await aBatch(institute)).student);
  await invoice.record('payment', 100_000);
  institute.clock.advance(11 * DAY);
  await invoice.record('payment', 50_000);
  expect(await institute.admin.call(home.overview)).toMatchObject({
    steps: { students: true, classes: false },
    collectedTodayMinor: 50_000,
    collectedThisMonthMinor: 150_000,
    overdueMinor: 350_000,
  });
});

test('on Sunday evening a parent is told once of the week, which holds that week alone', async () => {
  const batch = await aBatch(institute);
  const parent = await aParent(institute, batch.student);
  const summaries = async () =>
    (await itemsOf(parent, notifications.list)).filter(({ content }) => content.type === 'weekly');
  await twoDays(batch, [true, 4, true]);
  institute.clock.advance(5 * DAY);
  for (const day of [
    [true, 1, true],
    [false, 2, false],
    [true, 3, true],
  ])
    await twoDays(batch, day);

  await institute.background.catchUp();
  expect(await summaries()).toEqual([]);
  for (const hours of [8, 1]) {
    institute.clock.advance(hours * HOUR);
    await institute.background.catchUp();
  }
  expect(await summaries()).toMatchObject([{ content: { ending: '2027-01-24' } }]);
  expect(
    await parent.call(home.childWeek, { ...byId(batch.student), query: { ending: '2027-01-24' } }),
  ).toMatchObject({
    week: { classesHeld: 3, classesAttended: 2, testsSat: 3, testAverage: 50, missingWork: 1 },
    before: { testAverage: 100 },
  });
});
