import { PDFDocument } from 'pdf-lib';
import { aBatch, aParent } from '../server/test/factories/batches';
import { aFinishedSitting, anExam, RIGHT, WRONG } from '../server/test/factories/exams';
import { aPhoto } from '../server/test/factories/files';
import { aWordPaper } from '../server/test/factories/word';
import { answer, expectScore, startWriting, submit } from './support/exams';
import { aFileOf, pickFiles, seesPicture } from './support/files';
import { expect, test } from './support/fixtures';

async function publish(teacher) {
  await teacher.fill('Test title', 'Mock');
  await teacher.press('Publish');
  await teacher.sees('Rank list');
  return { id: teacher.page.url().split('/').at(-1) };
}

test('a teacher imports a Word paper, and a student sits its three kinds of question offline', async ({
  open,
  institute,
}) => {
  const batch = await aBatch(institute);
  const teacher = await open(batch.teacher, { path: '/tests/new' });
  await teacher.choose('JEE Advanced');
  await teacher.press('Import a paper');
  await pickFiles(teacher, 'Choose a file', aFileOf('mock.docx', aWordPaper(await aPhoto())));
  await teacher.role('math', '\\frac{1}{2}').waitFor();
  await teacher.findsItAccessible();

  const phone = await startWriting(open, batch.student, await publish(teacher));
  await phone.setOffline(true);
  await seesPicture(phone, 'Figure 1');
  await answer(phone, 'B');
  await phone.press('Mark for Review');
  await phone.choose('One or more correct');
  await expect(phone.role('math', '\\frac{3}{2}')).toBeVisible();
  for (const option of [/^A\./, /^C\./]) await phone.tick(option);
  await phone.findsItAccessible();
  await phone.press('Next');
  await phone.fill('Your answer', '0.750');
  await phone.press('Change the sign');
  await phone.sees('3 answers not sent yet');
  await phone.press('Finish');
  await expect(phone.role('group', 'Answered and marked for review: 1')).toBeVisible();
  await phone.press('Submit');
  await phone.sees('Your test is handed in');

  await phone.setOffline(false);
  // 3 for the single, 1 each for two of three right options, and 4 for the number.
  await expectScore(phone, '9 out of 11');
});

test('a wrong key is doubted at release and corrected after it, and the student practises what is left', async ({
  open,
  institute,
}) => {
  const batch = await aBatch(institute, { students: 3 });
  const exam = await anExam(institute, batch, { questions: 3 });
  for (const [index, first] of [WRONG, WRONG, RIGHT].entries())
    await aFinishedSitting(institute, batch.students[index], exam, [first, RIGHT]);

  const teacher = await open(batch.teacher, { path: `/tests/${exam.id}` });
  for (const button of ['Close now', 'Close test', 'Release results']) await teacher.press(button);
  await teacher.sees('mostly chose against the key in question 1');
  await teacher.press('Release anyway');
  const phone = await open(batch.student, { path: `/tests/${exam.id}` });
  const parent = await open(await aParent(institute, batch.student));
  await phone.sees('Rank 2 of 3');
  await parent.sees(/Rank 2 of 3/);

  await teacher.press('Analysis');
  await teacher.press('Correct the key of question 1');
  await teacher.fill('Answer', 'b');
  await teacher.press('See what changes');
  await teacher.sees('Rank 1 → 3 · Score 8 → 3');
  await teacher.press('Score again');
  await phone.sees('Scored again. Question 1: the key was corrected.');
  await expectScore(phone, '8 out of 12');
  await parent.sees(/Rank 1 of 3/);

  await phone.press('Review answers');
  await phone.press('Practise 1 question');
  for (const [letter, outcome] of [
    ['C', 'Not yet'],
    ['A', 'It leaves your notebook'],
  ]) {
    await answer(phone, letter);
    await phone.press('Check');
    await phone.sees(outcome);
    await phone.press('Continue');
  }
  await phone.sees('All put right');
});

test('pasted questions get their keys from the grid, and bad LaTeX is named before it can be published', async ({
  open,
  institute,
}) => {
  const teacher = await open((await aBatch(institute)).teacher, { path: '/tests/new' });
  await teacher.press('Import a paper');
  await teacher.fill(
    'Or paste the questions',
    '1. One?\n(a) p (b) q\n2. Is $\\fraq{1}{2}$ small?\n(a) Yes (b) No',
  );
  await teacher.press('Read the pasted text');
  await teacher.text('No key').waitFor();
  await teacher.fill('Test title', 'Draft');
  await teacher.press('Save as draft');
  await teacher.press(/^Edit$/);
  await teacher.press('Answer key');
  await teacher.fill('Key of question 1', '2');
  await teacher.fill('Key of question 2', 'a');
  await teacher.press('Done');
  await expect(teacher.role('radio', 'B is correct')).toBeChecked();

  await teacher.fill('Test title', 'Mock');
  await teacher.press('Publish');
  await teacher.sees('” will not draw: Undefined control sequence \\fraq');
  await teacher.fill('Question text', 'Is $\\frac{1}{2}$ small?');
  await publish(teacher);
});

test('a printed key is typed under the paper’s own numbers after a pattern has sorted the questions', async ({
  open,
  institute,
}) => {
  const teacher = await open((await aBatch(institute)).teacher, { path: '/tests/new' });
  await teacher.choose('JEE Advanced');
  await teacher.press('Import a paper');
  await teacher.fill(
    'Or paste the questions',
    '1. How many?\n2. Which ones?\n(a) p (b) q\n3. Which one?\n(a) r (b) s',
  );
  await teacher.press('Read the pasted text');
  await teacher.sees('3 questions added');
  await teacher.press('Answer key');
  for (const [index, key] of ['2', 'AB', 'A'].entries())
    await teacher.fill(`Key of question ${index + 1}`, key);
  await teacher.press('Done');
  await publish(teacher);
  await teacher.sees('3 questions · 11 marks');
  await teacher.sees('One or more correct: A wrong answer loses 2 marks');
});

test('a PDF with an answer grid is a test', async ({ open, institute }) => {
  const batch = await aBatch(institute);
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('1. Which? (A) (B) (C) (D)', { x: 40, y: 780 });
  const teacher = await open(batch.teacher, { path: '/tests/new' });
  await teacher.press('Import a paper');
  await teacher.press('Use a PDF with an answer grid');
  await teacher.fill('Questions with options', '2');
  await pickFiles(teacher, 'Choose the PDF', aFileOf('paper.pdf', await pdf.save(), 'application/pdf'));
  await teacher.fill('Key of question 1', 'C');
  await teacher.fill('Key of question 2', 'D');
  await teacher.press('Done');

  const phone = await startWriting(open, batch.student, await publish(teacher));
  await expect(phone.page.locator('canvas').first()).toBeVisible();
  await answer(phone, 'CA');
  await submit(phone);
  await expectScore(phone, '3 out of 8');
});

test('marks of a paper test are imported, typed and ranked', async ({ open, institute }) => {
  const { teacher, students } = await aBatch(institute, { students: 2 });
  const laptop = await open(teacher, { path: '/marks/new' });
  await laptop.fill('Test title', 'Unit test');
  await laptop.press('Continue to the marks');
  await pickFiles(
    laptop,
    'Fill from a spreadsheet',
    aFileOf('marks.csv', `Name,Marks\n${students[0].name},61.5\nNobody,3`),
  );
  await laptop.sees('Row 3 (Nobody, 3): no student of this batch matches.');
  await laptop.fill(`Marks of ${students[1].name}`, '800');
  await laptop.sees('Enter 0 to 100');
  await laptop.fill(`Marks of ${students[1].name}`, '80');
  await laptop.press('Save marks');
  await laptop.sees('Rank list');

  const phone = await open(students[0], { path: new URL(laptop.page.url()).pathname });
  await expectScore(phone, '61.5 out of 100');
  await phone.sees('Rank 2 of 2');
});
