import { exams, files, MINUTE } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { sheetsOf } from '../../../test/downloads';
import { aBatch, byId } from '../../../test/factories/batches';
import {
  aFinishedSitting,
  anExam,
  aSitting,
  closeAndRelease,
  mixedSections,
  RIGHT,
  WRONG,
} from '../../../test/factories/exams';
import { A_PDF, aFile } from '../../../test/factories/files';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

test('a draft keeps its pattern until another is chosen', async () => {
  const batch = await aBatch(institute);
  const exam = await anExam(institute, batch, { published: false, preset: 'jeeMain' });
  const reopened = async () => (await batch.teacher.call(exams.paper, byId(exam))).details.preset;
  expect(await reopened()).toBe('jeeMain');
  await exam.save({ preset: null });
  expect(await reopened()).toBeNull();
});

test.each([
  [[RIGHT, { options: [3, 0, 2] }, { value: 2.4 }], { score: 11, correct: 3 }],
  [[WRONG, { options: [0, 2] }, { value: 2.41 }], { score: 1, partial: 1, wrong: 2 }],
  [[RIGHT, { options: [0, 1] }], { score: 1, correct: 1, wrong: 1, unanswered: 1 }],
])('each section is marked by its own scheme: %j', async (responses, figures) => {
  const batch = await aBatch(institute);
  const exam = await anExam(institute, batch, { sections: mixedSections() });
  const attempt = await aFinishedSitting(institute, batch.student, exam, responses);
  expect(await attempt.figures()).toMatchObject(figures);
  expect(JSON.stringify(attempt.sections)).not.toMatch(/range|key/i);
});

test('a key that does not fit its question is refused', async () => {
  const batch = await aBatch(institute);
  for (const [section, key] of [
    [0, { options: [0, 1] }],
    [1, { options: [4] }],
    [2, { options: [], range: { from: 2, to: 1 } }],
  ]) {
    const sections = mixedSections();
    sections[section].questions[0].key = key;
    await expect(anExam(institute, batch, { sections })).toBeRefused('invalid_input');
  }
});

test('a test of two batches ranks in each and overall, and a teacher of one sees and changes no more than that', async () => {
  const [morning, evening] = [await aBatch(institute, { students: 2 }), await aBatch(institute)];
  const exam = await anExam(institute, { teacher: institute.admin }, { batchIds: [morning.id, evening.id] });
  await aFinishedSitting(institute, morning.students[0], exam, [RIGHT, RIGHT, RIGHT]);
  const second = await aFinishedSitting(institute, evening.student, exam, [RIGHT, RIGHT]);
  expect(await second.figures()).toMatchObject({ rank: 1, outOf: 1, overall: { rank: 2, outOf: 2 } });
  expect(await itemsOf(evening.teacher, exams.ranks, byId(exam))).toMatchObject([
    { id: evening.student.id, rank: 1, overallRank: 2 },
  ]);

  const body = { details: { ...exam.details, batchIds: [evening.id] }, basedOn: 1, editorId: exam.id };
  await expect(evening.teacher.call(exams.save, { ...byId(exam), body })).toBeRefused('no_access');
  await expect(evening.teacher.call(exams.close, byId(exam))).toBeRefused('no_access');

  const [rows] = await sheetsOf(institute, await institute.admin.call(exams.exportRanks, byId(exam)));
  expect(rows.map((row) => [row[0], row[1], row[5], row[10]])).toEqual([
    [1, 1, 12, 'Submitted'],
    [2, 1, 8, 'Submitted'],
    [null, null, null, 'Absent'],
  ]);
});

test('extra time is one student’s, outlasts a common stop, and reaches an attempt that is running', async () => {
  const { clock } = institute;
  const batch = await aBatch(institute, { students: 2 });
  const exam = await anExam(institute, batch, { stopsAtClose: true, closesAt: clock.in(8 * MINUTE) });
  const give = (student, minutes) =>
    batch.teacher.call(exams.giveExtraTime, {
      params: { id: exam.id, studentId: student.id },
      body: { minutes },
    });
  const deadlines = () =>
    Promise.all(batch.students.map(async (student) => (await aSitting(institute, student, exam)).deadlineAt));

  await give(batch.students[0], 5);
  expect(await deadlines()).toEqual([clock.in(13 * MINUTE), clock.in(8 * MINUTE)]);
  await give(batch.students[1], 1);
  expect(await deadlines()).toEqual([clock.in(13 * MINUTE), clock.in(9 * MINUTE)]);
  clock.advance(10 * MINUTE);
  await expect(give(batch.students[1], 30)).toBeRefused('attempt_closed');
  await expect(batch.teacher.call(exams.release, byId(exam))).toBeRefused('exam_still_running');
});

test('a PDF and an option’s picture come at Start, and a solution’s picture only at release', async () => {
  const batch = await aBatch(institute);
  const upload = (purpose, bytes) => aFile(institute, batch.teacher, purpose, { bytes });
  const [pdf, ofOption, ofSolution] = [
    await upload('paper', A_PDF),
    await upload('question'),
    await upload('solution'),
  ];
  const sections = mixedSections();
  sections[0].questions[0].options[1] = { text: '', pictures: [ofOption] };
  sections[0].questions[0].solutionPictures = [ofSolution];
  const exam = await anExam(institute, batch, { sections, pdfId: pdf.id });
  const open = (file) => batch.student.call(files.get, byId(file));

  await expect(open(pdf)).toBeRefused('no_access');
  expect((await aSitting(institute, batch.student, exam)).pictureUrls.map(({ id }) => id)).toEqual([
    pdf.id,
    ofOption.id,
  ]);
  await expect(open(ofSolution)).toBeRefused('no_access');
  await closeAndRelease(batch, exam);
  expect((await open(ofSolution)).id).toBe(ofSolution.id);
});

test('times add up over devices, arrive in any order or late, and never change an answer', async () => {
  const batch = await aBatch(institute);
  const exam = await anExam(institute, batch);
  const [phone, tablet] = [
    await aSitting(institute, batch.student, exam),
    await aSitting(institute, batch.student, exam),
  ];
  const send = (endpoint, { params, deviceId }, answers, seconds) =>
    batch.student.call(endpoint, {
      params,
      body: {
        deviceId,
        answers,
        times: seconds.map((each, index) => ({ questionId: exam.questions[index].id, seconds: each })),
      },
    });

  await send(exams.saveAnswers, phone, [phone.tap(0, RIGHT)], [20, 7]);
  await send(exams.saveAnswers, phone, [], [30, 2]);
  institute.clock.advance(MINUTE);
  await send(exams.saveAnswers, tablet, [], [5]);
  const offline = phone.tap(1, RIGHT);
  institute.clock.advance(30 * MINUTE);
  await send(exams.submit, phone, [offline], [30, 9, 40]);
  await closeAndRelease(batch, exam);

  const { questions } = await batch.student.call(exams.review, { params: phone.params });
  expect(questions.map(({ seconds, verdict }) => `${seconds} ${verdict}`)).toEqual([
    '35 correct',
    '9 correct',
    '40 unanswered',
    '0 unanswered',
  ]);
});

test('the notebook holds wrong and skipped questions from release until each is right, and moves no score', async () => {
  const batch = await aBatch(institute);
  const exam = await anExam(institute, batch, { sections: mixedSections() });
  const { params, figures } = await aFinishedSitting(institute, batch.student, exam, [
    RIGHT,
    { options: [0] },
  ]);
  const notebook = () => itemsOf(batch.student, exams.notebook);
  const practise = (value) =>
    batch.student.call(exams.practise, {
      params,
      body: { questionId: exam.questions[2].id, response: { value } },
    });

  expect(await notebook()).toEqual([]);
  await expect(practise(2.3)).toBeRefused('no_access');
  await closeAndRelease(batch, exam);
  expect([await practise(9), await notebook()]).toMatchObject([{ right: false }, [{ left: 2, mastered: 0 }]]);
  expect([await practise(2.3), await notebook()]).toMatchObject([
    { right: true },
    [{ left: 1, mastered: 1 }],
  ]);
  expect(await figures()).toMatchObject({ score: 4, unanswered: 1 });
});
