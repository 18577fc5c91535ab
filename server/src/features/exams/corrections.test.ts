import { exams, notifications, performance } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, aParent, byId } from '../../../test/factories/batches';
import { aFinishedSitting, anExam, closeAndRelease, RIGHT, WRONG } from '../../../test/factories/exams';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf, topicsFor } from '../../../test/reading';

const institute = sharedInstitute();

/** The first question's key is A, and should be B. The students score 7, 8, 7 and 4 out of 16. */
async function aMiskeyedTest() {
  const batch = await aBatch(institute, { students: 4 });
  const exam = await anExam(institute, batch);
  const attempts = [];
  for (const options of [
    [WRONG, RIGHT, RIGHT],
    [RIGHT, RIGHT],
    [WRONG, RIGHT, RIGHT],
    [null, RIGHT],
  ])
    attempts.push(await aFinishedSitting(institute, batch.students[attempts.length], exam, options));
  async function correct(changes, reason) {
    const { details, revision } = await batch.teacher.call(exams.paper, byId(exam));
    Object.assign(details.sections[0].questions[0], changes);
    const preview = await batch.teacher.call(exams.previewRescore, { ...byId(exam), body: details });
    const confirm = () =>
      batch.teacher.call(exams.save, {
        ...byId(exam),
        body: { details, basedOn: revision, editorId: exam.id, reason },
      });
    return { preview, confirm };
  }
  return { batch, exam, attempts, correct };
}

test('the analysis counts each option, and doubts a key that the strongest students chose against', async () => {
  const { batch, exam } = await aMiskeyedTest();
  const { spread, questions } = await batch.teacher.call(exams.analysis, byId(exam));
  expect(spread.map(({ students }) => students)).toEqual([0, 0, 1, 0, 2, 1, 0, 0, 0, 0]);
  expect(questions).toMatchObject([
    { optionCounts: [1, 2, 0, 0], answered: 3, correct: 1, doubt: { answer: 'B', gaveIt: 2, of: 3 } },
    { correct: 4, doubt: null },
    { doubt: null },
    { answered: 0, doubt: null },
  ]);
});

test.each([
  ['key', { key: { options: [WRONG] } }, [12, 3, 12, 4], [1, 4, 1, 3], 16],
  ['second_answer', { otherKeys: [{ options: [WRONG] }] }, [12, 8, 12, 4], [1, 3, 1, 4], 16],
  ['bonus', { ruling: 'bonus' }, [12, 8, 12, 8], [1, 3, 1, 3], 16],
  ['dropped', { ruling: 'dropped' }, [8, 4, 8, 4], [1, 3, 1, 3], 12],
])(
  'after a correction (%s) to a released test, the preview, Result, review, ranks, Performance and the parent agree',
  async (change, changes, scores, ranks, maxScore) => {
    const { batch, exam, attempts, correct } = await aMiskeyedTest();
    await closeAndRelease(batch, exam);
    const parents = await Promise.all(batch.students.map((student) => aParent(institute, student)));
    const parentsTopics = await topicsFor(parents[0]);

    const { preview, confirm } = await correct(changes, 'A misprint.');
    expect(await attempts[1].figures()).toMatchObject({ score: 8, rank: 1 });
    expect(preview.moves.find(({ id }) => id === batch.students[1].id)).toMatchObject({
      before: { score: 8, rank: 1 },
      after: { score: scores[1], rank: ranks[1] },
    });
    await confirm();
    await confirm();

    const rankList = await itemsOf(batch.teacher, exams.ranks, byId(exam));
    const rescoring = { corrections: [{ number: 1, change }], reason: 'A misprint.' };
    for (const [index, student] of batch.students.entries()) {
      const place = { score: scores[index], rank: ranks[index] };
      expect(await attempts[index].figures()).toMatchObject(place);
      expect(rankList.find(({ id }) => id === student.id)).toMatchObject(place);
      const { questions } = await student.call(exams.review, { params: attempts[index].params });
      expect(questions.reduce((sum, { earned }) => sum + earned, 0)).toBe(place.score);
      for (const viewer of [student, parents[index]]) {
        expect(await itemsOf(viewer, performance.tests, byId(student))).toMatchObject([
          { maxScore, result: place },
        ]);
        const { figures } = await viewer.call(performance.summary, { ...byId(student), query: {} });
        expect(figures.testAverage).toBeCloseTo((100 * place.score) / maxScore);
      }
      expect(await student.call(exams.get, byId(exam))).toMatchObject({ maxScore, rescorings: [rescoring] });
      expect(
        (await itemsOf(student, notifications.list)).flatMap(({ content }) => content.rescoring ?? []),
      ).toEqual([rescoring]);
    }
    expect(JSON.stringify(await parentsTopics())).toContain('performance');
  },
);

test('before release, students are not told which question was corrected', async () => {
  const { batch, exam, correct } = await aMiskeyedTest();
  await (await correct({ key: { options: [WRONG] } }, 'It is B')).confirm();
  expect((await batch.student.call(exams.get, byId(exam))).rescorings).toEqual([]);
  expect(JSON.stringify(await itemsOf(batch.student, notifications.list))).not.toContain('It is B');
});
