import { exams, HOUR, SECOND } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, aGroup, byId, enrol, unenrol } from '../../../test/factories/batches';
import {
  aFinishedSitting,
  anExam,
  aSitting,
  closeAndRelease,
  RIGHT,
  WRONG,
} from '../../../test/factories/exams';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

/** Four students score 8, 12, 8 and 0, in that order. A fifth is absent. */
async function aSatExam() {
  const batch = await aBatch(institute, { students: 5 });
  const exam = await anExam(institute, batch);
  const attempts = [];
  for (const options of [[RIGHT, RIGHT], [RIGHT, RIGHT, RIGHT], [RIGHT, RIGHT], [WRONG]]) {
    institute.clock.advance(SECOND);
    attempts.push(await aFinishedSitting(institute, batch.students[attempts.length], exam, options));
  }
  return { batch, exam, attempts };
}

test('the rank list runs 1, 2, 2, 4 across pages, ties in order of submission, with the absent last', async () => {
  const {
    batch: { teacher, students },
    exam,
  } = await aSatExam();
  const first = await teacher.call(exams.ranks, { ...byId(exam), query: { limit: 2 } });
  const rest = await itemsOf(teacher, exams.ranks, { ...byId(exam), query: { cursor: first.next } });
  const rows = [...first.items, ...rest];

  expect(rows.map(({ rank }) => rank)).toEqual([1, 2, 2, 4, null]);
  expect(rows.map(({ id }) => id)).toEqual([1, 0, 2, 3, 4].map((index) => students[index].id));
  expect(await teacher.call(exams.progress, byId(exam))).toEqual({
    writing: 0,
    sat: 4,
    average: 7,
    top: 12,
    manages: true,
  });
});

test('the comparison is with the group, or with the batch for a student who has none, and names nobody', async () => {
  const { batch, attempts } = await aSatExam();
  await aGroup(
    institute,
    batch,
    'Alpha',
    [0, 3, 4].map((index) => batch.students[index]),
  );

  expect(await attempts[0].figures()).toMatchObject({
    rank: 2,
    outOf: 4,
    comparison: { groupName: 'Alpha', sat: 2, average: 4, top: 8, percentile: 100 },
  });
  expect((await attempts[2].figures()).comparison).toEqual({
    groupName: null,
    sat: 4,
    average: 7,
    top: 12,
    percentile: 75,
  });
  expect(JSON.stringify(await attempts[0].result())).not.toMatch(/student/i);
});

test('held scores and all keys stay on the server until release', async () => {
  const batch = await aBatch(institute);
  const exam = await anExam(institute, batch, { holdsScores: true });
  const attempt = await aFinishedSitting(institute, batch.student, exam, [RIGHT, WRONG]);
  const listed = async () =>
    (await itemsOf(batch.student, exams.list, { query: { when: 'past' } }))[0].attempt.score;
  const review = () => batch.student.call(exams.review, { params: attempt.params });

  expect([await attempt.figures(), await listed()]).toEqual([null, null]);
  await expect(review()).toBeRefused('results_not_released');

  await closeAndRelease(batch, exam);
  expect([(await attempt.figures()).score, await listed()]).toEqual([3, 3]);
  expect((await review()).questions.slice(0, 3)).toMatchObject([
    { verdict: 'correct', earned: 4, solution: 'Double 1.' },
    { verdict: 'wrong', earned: -1, response: { options: [WRONG] }, key: { options: [RIGHT] } },
    { verdict: 'unanswered', earned: 0 },
  ]);
  expect(await feedOf(batch.student, 'exam')).toEqual(['published', 'released']);
});

test('release waits until nobody can still be writing, and closing early brings that about', async () => {
  const batch = await aBatch(institute);
  const exam = await anExam(institute, batch);
  const release = () => batch.teacher.call(exams.release, byId(exam));
  await expect(release()).toBeRefused('exam_still_running');

  institute.clock.advance(HOUR);
  const phone = await aSitting(institute, batch.student, exam);
  await phone.save(phone.tap(0, RIGHT));
  institute.clock.advance(SECOND);
  await expect(release()).toBeRefused('exam_still_running');

  await closeAndRelease(batch, exam);
  await expect(phone.save(phone.tap(1, RIGHT))).toBeRefused('attempt_closed');
  expect(await phone.result()).toMatchObject({ state: 'auto_submitted', figures: { score: 4 } });
  await expect(exam.save({ closesAt: institute.clock.in(HOUR) })).toBeRefused('exam_released');
});

test('a student who leaves keeps their own result and loses the other tests', async () => {
  const { batch, exam, attempts } = await aSatExam();
  const unsat = await anExam(institute, batch);
  await unenrol(institute, batch, batch.student);

  expect(await attempts[0].figures()).toMatchObject({ score: 8, rank: 2 });
  expect(await itemsOf(batch.student, exams.list, { query: { when: 'past' } })).toMatchObject([
    { id: exam.id },
  ]);
  await expect(aSitting(institute, batch.student, unsat)).toBeRefused('no_access');
});

test('a test that closed is missed by those enrolled then, and unknown to those who joined later', async () => {
  const { batch, exam } = await aSatExam();
  institute.clock.advance(2 * HOUR);
  const newcomer = await institute.person('student');
  await enrol(institute, batch, newcomer);

  const past = (student) => itemsOf(student, exams.list, { query: { when: 'past' } });
  expect(await past(batch.students[4])).toMatchObject([{ id: exam.id, attempt: null }]);
  expect(await past(newcomer)).toEqual([]);
  expect(await itemsOf(batch.teacher, exams.ranks, byId(exam))).toHaveLength(5);
});
