import { files, papers, spellKeys } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { bytesOf } from '../../../test/downloads';
import { aBatch, byId } from '../../../test/factories/batches';
import { anExamWithPicture } from '../../../test/factories/examPictures';
import { anExam, aQuestion, aSection, aSitting } from '../../../test/factories/exams';
import { aFile, aPhoto, transfer } from '../../../test/factories/files';
import { aWordPaper } from '../../../test/factories/word';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

const examOf = (batch, questions, details) =>
  anExam(institute, batch, { sections: [aSection('', { negativeMarks: 1 }, questions)], ...details });

async function imported(teacher, bytes) {
  const file = await aFile(institute, teacher, 'import', { bytes });
  return teacher.call(papers.read, { body: { fileId: file.id } });
}

test('a Word paper becomes a test, whose formulas and picture come with Start', async () => {
  const batch = await aBatch(institute);
  const { questions } = await imported(batch.teacher, aWordPaper(await aPhoto()));
  expect(questions.map((each) => [each.kind, spellKeys(each), ...each.warnings])).toEqual([
    ['single', 'B'],
    ['multiple', 'ACD'],
    ['numeric', '-0.75'],
  ]);

  const exam = await examOf(
    batch,
    questions.map((each) => ({ ...each, marks: 4 })),
  );
  const { formulas, pictureUrls } = await aSitting(institute, batch.student, exam);
  expect(formulas.drawings.map(({ tex }) => tex)).toEqual(['\\frac{1}{2}', '\\frac{3}{2}', '\\frac{3}{4}']);
  expect((await transfer(institute, pictureUrls[0].url)).status).toBe(200);
});

test('the template imports with no warning, and a refusal comes back from the worker', async () => {
  const { teacher } = await aBatch(institute);
  const template = await bytesOf(institute, await teacher.call(papers.template));
  const { questions, warnings } = await imported(teacher, template);
  expect([...questions.flatMap((each) => [spellKeys(each), ...each.warnings]), ...warnings]).toEqual([
    'B',
    'BC',
    '8.9 to 9.1',
  ]);
  await expect(teacher.call(papers.read, { body: { text: 'Dear parents' } })).toBeRefused(
    'paper_has_no_questions',
  );
});

test('bad LaTeX can rest in a draft but cannot be published, and a solution’s formulas stay behind at Start', async () => {
  const batch = await aBatch(institute);
  for (const text of ['$\\frac{1}{$', '$\\sqrt{2}']) {
    const draft = await examOf(batch, [aQuestion(1, { text })], { published: false });
    await expect(draft.save({ published: true })).toBeRefused('formula_invalid');
  }
  const exam = await examOf(batch, [aQuestion(1, { text: '$x$', solution: '$x = 42$' })]);
  expect((await aSitting(institute, batch.student, exam)).formulas).toMatchObject({
    drawings: [{ tex: 'x' }],
    outlines: [{}],
  });
});

test('questions are found in one’s own tests only, and a colleague’s is reused with its picture', async () => {
  const [batch, other] = [await aBatch(institute), await aBatch(institute)];
  const { picture } = await anExamWithPicture(institute, { ...batch, teacher: institute.admin });
  const search = ({ teacher }) => itemsOf(teacher, papers.questions, { query: { search: 'WEEKLY 2?' } });
  expect(await search(other)).toEqual([]);

  const found = await search(batch);
  expect(found).toMatchObject([{ text: 'What is 2 + 2?', examTitle: 'Weekly test' }]);
  await aSitting(institute, batch.student, await examOf(batch, found));
  expect((await batch.student.call(files.get, byId(picture))).id).toBe(picture.id);
});
