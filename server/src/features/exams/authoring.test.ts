import { randomUUID } from 'node:crypto';
import { exams, HOUR } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import {
  aFinishedSitting,
  anExam,
  aQuestion,
  aSitting,
  examDetails,
  RIGHT,
  WRONG,
} from '../../../test/factories/exams';
import { sharedInstitute } from '../../../test/harness';
import { holdingLock } from '../../../test/locks';
import { feedOf } from '../../../test/reading';

const institute = sharedInstitute();

test('a draft is hidden from students, and comes back to its editor as it was saved', async () => {
  const batch = await aBatch(institute);
  const exam = await anExam(institute, batch, { published: false, negativeMarks: 0.33 });
  await expect(batch.student.call(exams.get, byId(exam))).toBeRefused('no_access');
  await expect(aSitting(institute, batch.student, exam)).toBeRefused('no_access');
  expect(await feedOf(batch.student, 'exam')).toEqual([]);
  expect(await batch.teacher.call(exams.paper, byId(exam))).toEqual({
    details: exam.details,
    revision: 1,
    hasAttempts: false,
  });
});

test('a draft can wait for its keys, and cannot be published without them', async () => {
  const batch = await aBatch(institute);
  const exam = await anExam(institute, batch, { published: false });
  exam.questions[1].key = { options: [] };
  exam.questions[1].numberInFile = 7;
  await exam.save();
  expect((await batch.teacher.call(exams.paper, byId(exam))).details).toEqual(exam.details);
  await expect(exam.save({ published: true })).toBeRefused('invalid_input');
});

test('a window that is backwards or over, and marks finer than hundredths, are refused', async () => {
  const batch = await aBatch(institute);
  const hoursAgo = (hours) => institute.clock.in(-hours * HOUR);
  await expect(anExam(institute, batch, { closesAt: hoursAgo(1) })).toBeRefused('invalid_input');
  await expect(anExam(institute, batch, { opensAt: hoursAgo(2), closesAt: hoursAgo(1) })).toBeRefused(
    'closes_in_past',
  );
  await expect(anExam(institute, batch, { negativeMarks: 0.333 })).toBeRefused('invalid_input');
});

test('once someone has started, wording can be corrected but questions cannot be added or removed', async () => {
  const batch = await aBatch(institute);
  const exam = await anExam(institute, batch);
  await aSitting(institute, batch.student, exam);
  const withQuestions = (questions) => exam.save({ sections: [{ ...exam.details.sections[0], questions }] });

  await expect(withQuestions([...exam.questions, aQuestion(5)])).toBeRefused('exam_has_attempts');
  await expect(withQuestions(exam.questions.slice(1))).toBeRefused('exam_has_attempts');
  await expect(exam.save({ published: false })).toBeRefused('exam_has_attempts');
  await expect(batch.teacher.call(exams.remove, byId(exam))).toBeRefused('exam_has_attempts');

  exam.questions[0].text = 'Corrected';
  await exam.save();
  expect((await aSitting(institute, batch.student, exam)).sections[0].questions[0].text).toBe('Corrected');
});

test('a corrected key scores everyone again, moves the ranks and tells the students', async () => {
  const batch = await aBatch(institute, { students: 2 });
  const exam = await anExam(institute, batch);
  const asha = await aFinishedSitting(institute, batch.students[0], exam, [RIGHT]);
  const ravi = await aFinishedSitting(institute, batch.students[1], exam, [WRONG]);

  exam.questions[0].key = { options: [WRONG] };
  await exam.save();
  expect([await asha.figures(), await ravi.figures()]).toMatchObject([
    { score: 0, rank: 2, outOf: 2 },
    { score: 4, rank: 1 },
  ]);
  expect(await feedOf(batch.student, 'exam')).toEqual(['published', 'rescored']);
});

test.each(['correction', 'submit'])(
  'a submit that races a key correction is scored by the new key: the %s goes first',
  async (first) => {
    const batch = await aBatch(institute);
    const exam = await anExam(institute, batch);
    const phone = await aSitting(institute, batch.student, exam);
    exam.questions[0].key = { options: [WRONG] };

    const racers = [() => exam.save(), () => phone.submit(phone.tap(0, WRONG))];
    await holdingLock(
      institute,
      'attempts',
      phone.attemptId,
      first === 'correction' ? racers : racers.toReversed(),
    );
    expect(await phone.figures()).toMatchObject({ score: 4, outOf: 1 });
  },
);

test('a save neither overwrites a colleague’s newer one nor takes over another batch’s test', async () => {
  const [batch, other] = [await aBatch(institute), await aBatch(institute)];
  const exam = await anExam(institute, batch);
  await exam.save({ title: 'Newer' });
  const saveAs = (person, details) =>
    person.call(exams.save, { ...byId(exam), body: { details, basedOn: 1, editorId: randomUUID() } });

  await expect(saveAs(institute.admin, exam.details)).toBeRefused('edited_elsewhere');
  await expect(saveAs(other.teacher, examDetails(institute, other))).toBeRefused('no_access');
  expect((await batch.student.call(exams.get, byId(exam))).title).toBe('Newer');
});
