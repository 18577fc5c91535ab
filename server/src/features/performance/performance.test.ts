import { classes, DAY, exams, HOUR, MINUTE, performance, plus } from '@online-classes/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { anAssignment, aSubmission, grade, sendBack } from '../../../test/factories/assignments';
import { aBatch, aParent, byId, enrol, unenrol } from '../../../test/factories/batches';
import { aClass, aLiveClass } from '../../../test/factories/classes';
import {
  aFinishedSitting,
  anExam,
  aSitting,
  closeAndRelease,
  RIGHT,
  WRONG,
} from '../../../test/factories/exams';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';
import { tallyAttendance } from '../classes/tallies';

const institute = sharedInstitute();

const near = (value) => expect.closeTo(value, 8);

async function recordOf(viewer, student, query = {}) {
  const input = { ...byId(student), query };
  return {
    figures: (await viewer.call(performance.summary, input)).figures,
    tests: await itemsOf(viewer, performance.tests, input),
    work: await itemsOf(viewer, performance.work, input),
  };
}

/** Each student's paper, as `+` for a right answer (4 marks) and `-` for a wrong one (−1). Null is absent. */
async function holdTest(batch, options, papers) {
  const exam = await anExam(institute, batch, options);
  for (const [index, paper] of papers.entries()) {
    const answers = paper && [...paper].map((mark) => (mark === '+' ? RIGHT : WRONG));
    if (answers) await aFinishedSitting(institute, batch.students[index], exam, answers);
  }
  institute.clock.advance(DAY);
  return exam;
}

/** A class of an hour, with each student's minutes in it. */
async function holdClass(batch, minutes, mode = 'live') {
  const start = institute.clock.in(0);
  const liveClass = await aLiveClass(institute, batch, { startAt: start });
  institute.clock.advance(HOUR);
  await institute.db
    .updateTable('classes')
    .set({ hostSeenAt: institute.clock.in(0) })
    .where('id', '=', liveClass.id)
    .execute();
  await batch.teacher.call(classes.end, byId(liveClass));
  const stays = minutes.map((stayed, index) => ({
    classId: liveClass.id,
    studentId: batch.students[index].id,
    mode,
    spans: `{[${start},${plus(start, stayed * MINUTE)})}`,
  }));
  await institute.db.insertInto('attendance').values(stays).execute();
  institute.clock.advance(DAY);
}

describe('a term of a batch of three, which a fourth joins half-way', () => {
  let batch, asha, ravi, joiner;

  beforeAll(async () => {
    batch = await aBatch(institute, { students: 3 });
    [asha, ravi] = batch.students;
    const setWork = (title, maxMarks) => anAssignment(institute, batch, { title, maxMarks });
    const handIn = (student, work) => aSubmission(institute, student, work);

    const first = await setWork('First', 20);
    await grade(batch.teacher, await handIn(asha, first), 15);
    await holdClass(batch, [60, 29, 0]);
    await sendBack(batch.teacher, await handIn(asha, await setWork('Redo', 10)));
    await holdClass(batch, [30, 60, 0]);
    await batch.teacher.call(classes.cancel, byId(await aClass(institute, batch)));
    await holdTest(batch, { title: 'One', questions: 4 }, ['+++-', '+++-', '+---']);

    joiner = await institute.person('student');
    await enrol(institute, batch, joiner);
    batch.students.push(joiner);

    const second = await setWork('Second', 50);
    await holdClass(batch, [10, 45, 60, 60]);
    await holdClass(batch, [60, 60, 60, 60], 'recorded');
    await grade(batch.teacher, await handIn(asha, second), 22.5);
    await handIn(ravi, second);
    await holdTest(batch, { title: 'Two', questions: 5 }, [null, '+++++', '++', '--']);
    await holdTest(batch, { title: 'Three', questions: 10 }, ['++++', '++++++', '++++++', null]);
    await setWork('Not due yet', 10);
    await anExam(institute, batch, { title: 'Still open' });
  });

  test('tallying the classes changes nobody’s figures, however often it is done', async () => {
    const figures = () => itemsOf(batch.teacher, performance.batch, byId(batch));
    const before = await figures();
    const tally = () => tallyAttendance.run({ db: institute.db, now: institute.clock.in(0) });
    await Promise.all([tally(), tally()]);
    await tally();
    expect(await institute.db.selectFrom('attendanceTallies').select('held').execute()).toHaveLength(4);
    expect(await figures()).toEqual(before);
  });

  test('Asha’s figures are those worked out on paper', async () => {
    expect(await recordOf(asha, asha)).toMatchObject({
      figures: {
        testsSat: 2,
        testAverage: (68.75 + 40) / 2,
        classesHeld: 4,
        classesAttended: 2,
        attendance: 50,
        assignmentAverage: (75 + 45) / 2,
        missingWork: 1,
      },
      tests: [
        // Scores of 16, 24 and 24, out of 40.
        {
          title: 'Three',
          batchAverage: near(160 / 3),
          result: { score: 16, percent: 40, rank: 3, outOf: 3 },
        },
        // 20, 8 and 0, out of 20.
        { title: 'Two', batchAverage: near(140 / 3), result: null },
        // 11, 11 and 1, out of 16.
        {
          title: 'One',
          batchAverage: near(143.75 / 3),
          result: { score: 11, percent: 68.75, rank: 1, outOf: 3 },
        },
      ],
      work: [
        { title: 'Redo', stage: 'returned' },
        { title: 'Not due yet', stage: 'pending' },
        { title: 'Second', marks: 22.5, late: true },
        { title: 'First', marks: 15, late: false },
      ],
    });
  });

  test('nothing from before a student joined counts against them', async () => {
    expect(await recordOf(joiner, joiner)).toMatchObject({
      figures: { testAverage: 0, classesHeld: 2, attendance: 50, assignmentAverage: null, missingWork: 1 },
      tests: [
        { title: 'Three', result: null },
        { title: 'Two', result: { percent: 0, rank: 3 } },
      ],
      work: [{ title: 'Second', stage: 'overdue' }, { stage: 'pending' }],
    });
  });

  test('student, parent, teacher, admin and the batch page all have the same figures', async () => {
    const page = await itemsOf(batch.teacher, performance.batch, byId(batch));
    for (const student of batch.students) {
      const own = await recordOf(student, student);
      for (const viewer of [await aParent(institute, student), batch.teacher, institute.admin])
        expect(await recordOf(viewer, student)).toEqual(own);
      expect(page.find(({ id }) => id === student.id).figures).toEqual(own.figures);
    }
  });

  test('the list of work pages on from the missing to the rest', async () => {
    const read = (cursor) => ravi.call(performance.work, { ...byId(ravi), query: { limit: 2, cursor } });
    const first = await read();
    const stages = [...first.items, ...(await read(first.next)).items].map(({ stage }) => stage);
    expect(stages).toEqual(['overdue', 'overdue', 'pending', 'submitted']);
  });
});

test('a held score is in nobody’s figures until it is released', async () => {
  const batch = await aBatch(institute);
  const parent = await aParent(institute, batch.student);
  const exam = await holdTest(batch, { holdsScores: true }, ['++']);
  for (const viewer of [batch.student, parent, batch.teacher])
    expect(await recordOf(viewer, batch.student)).toMatchObject({
      figures: { testsSat: 0, testAverage: null, attendance: null },
      tests: [],
    });
  await batch.teacher.call(exams.release, byId(exam));
  expect((await recordOf(parent, batch.student)).figures.testAverage).toBe(50);
});

test('an attempt that has run out of time counts, with the sweep stopped', async () => {
  const batch = await aBatch(institute);
  const sitting = await aSitting(institute, batch.student, await anExam(institute, batch));
  await sitting.save(sitting.tap(0, RIGHT));
  expect((await recordOf(batch.student, batch.student)).tests).toEqual([]);
  institute.clock.advance(10 * MINUTE);
  expect((await recordOf(batch.student, batch.student)).figures.testAverage).toBe(25);
});

test('figures span a student’s batches or narrow to one, and results outlast leaving', async () => {
  const [morning, evening] = [await aBatch(institute), await aBatch(institute, { students: 0 })];
  const { student } = morning;
  await enrol(institute, evening, student);
  await anAssignment(institute, evening);
  await holdTest(morning, {}, ['++++']);
  await holdTest({ ...evening, students: [student] }, {}, ['++']);
  await unenrol(institute, evening, student);
  institute.clock.advance(DAY);
  await closeAndRelease(evening, await anExam(institute, evening));

  expect(await recordOf(student, student)).toMatchObject({
    figures: { testAverage: 75, missingWork: 0 },
    tests: { length: 2 },
  });
  expect((await recordOf(student, student, { batchId: evening.id })).figures.testAverage).toBe(50);
});
