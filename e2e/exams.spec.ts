import { MINUTE } from '@online-classes/contract';
import { aBatch } from '../server/test/factories/batches';
import { aFinishedSitting, anExam, RIGHT } from '../server/test/factories/exams';
import { answer, expectScore, startWriting, submit } from './support/exams';
import { expect, PHONE, test } from './support/fixtures';

async function aTest(institute, options) {
  const batch = await aBatch(institute, { students: 3 });
  return { ...batch, exam: await anExam(institute, batch, options) };
}

test('acceptance 4: reopened after 4 minutes, a 10-minute test shows about 6', async ({
  open,
  institute,
}) => {
  const { student, exam } = await aTest(institute);
  const phone = await startWriting(open, student, exam);
  const reopensAt = institute.clock.now() + 4 * MINUTE;
  await answer(phone, 'AC');
  await phone.findsItAccessible();

  const reopened = await phone.reopen(() => institute.clock.advance(reopensAt - institute.clock.now()));
  await expect(reopened.role('timer')).toHaveText(/^(06:00|05:[3-5]\d)$/);
  await reopened.sees('Question 2 of 4');
  await expect(reopened.role('radio', /^C\./)).toBeChecked();
});

test('acceptance 5: two correct at 4 marks and one wrong at −1 score 7', async ({ open, institute }) => {
  const { student, exam } = await aTest(institute);
  const phone = await startWriting(open, student, exam);
  await answer(phone, 'AAB');
  await submit(phone);
  await expectScore(phone, '7 out of 16');
  for (const count of ['Correct: 2', 'Wrong: 1', 'Unanswered: 1'])
    await expect(phone.role('group', count)).toBeVisible();
  await phone.sees('You are in no group');
  await phone.findsItAccessible();
});

test('acceptance 6: two students with equal scores see the same rank', async ({ open, institute }) => {
  const {
    students: [topper, ...tied],
    exam,
  } = await aTest(institute);
  await aFinishedSitting(institute, topper, exam, [RIGHT, RIGHT]);
  for (const student of tied) {
    const phone = await startWriting(open, student, exam);
    await answer(phone, 'A');
    await submit(phone);
    await phone.sees(/^Rank 2 of/);
  }
});

test('one answer online and twenty offline all count, after the app is killed and the server auto-submits', async ({
  open,
  institute,
}) => {
  const { student, teacher, exam } = await aTest(institute, { questions: 21 });
  const phone = await startWriting(open, student, exam);
  await answer(phone, 'A');
  await phone.sees('All answers saved');
  await phone.setOffline(true);
  await phone.press('Next');
  await answer(phone, 'A'.repeat(20));
  await phone.sees('20 answers not sent yet');
  await phone.sees(/^Offline$/);

  const returned = await phone.reopen(async () => {
    institute.clock.advance(30 * MINUTE);
    await institute.background.catchUp();
    expect(await institute.db.selectFrom('attempts').select(['state', 'score']).execute()).toEqual([
      { state: 'auto_submitted', score: 4 },
    ]);
    await phone.setOffline(false);
  });
  await expectScore(returned, '84 out of 84');

  const laptop = await open(teacher, { path: `/tests/${exam.id}` });
  await laptop.sees('Score 4 without them, 84 with them');
  await laptop.press('Refuse them');
  await returned.sees('Your teacher did not count 20 answers');
  await expectScore(returned, '4 out of 84');
});

test('a phone submits, a tablet that is still open tries to save, and nothing changes', async ({
  open,
  institute,
}) => {
  const { student, exam } = await aTest(institute);
  const [phone, tablet] = [await startWriting(open, student, exam), await startWriting(open, student, exam)];
  await tablet.setOffline(true);
  await answer(phone, 'A');
  await submit(phone);
  await expectScore(phone, '4 out of 16');

  await answer(tablet, 'BAA');
  await tablet.setOffline(false);
  await tablet.sees('already been submitted from another device');
  await expectScore(tablet, '4 out of 16');
  await tablet.press('Discard');
  await tablet.seesNo('another device');
});

test('the device clock jumps half an hour either way, and the timer does not', async ({
  open,
  institute,
}) => {
  const { student, exam } = await aTest(institute);
  const phone = await startWriting(open, student, exam);
  await phone.setOffline(true);
  for (const minutes of [30, -60]) {
    await phone.page.evaluate((jump) => {
      const { now } = Date;
      Date.now = () => now() + jump;
    }, minutes * MINUTE);
    await expect(phone.role('timer')).not.toHaveText(await phone.role('timer').innerText());
    expect(await phone.role('timer').innerText()).toMatch(/^09:\d\d$/);
  }
});

test('when time runs out, the result appears by itself, and a late starter was warned', async ({
  open,
  institute,
}) => {
  const { student, exam } = await aTest(institute, {
    stopsAtClose: true,
    closesAt: institute.clock.in(3 * MINUTE),
  });
  const phone = await open(student, { path: `/tests/${exam.id}/attempt` });
  await phone.sees(/you will have [23] min and not the full 10 min/);
  await phone.press('Start test');
  await answer(phone, 'A');
  await phone.sees('All answers saved');

  exam.questions[0].text = 'Corrected wording';
  await exam.save();
  await phone.sees('Corrected wording');

  institute.clock.advance(3 * MINUTE);
  await institute.background.catchUp();
  await phone.sees('Submitted automatically');
  await expectScore(phone, '4 out of 16');
});

test('the Test Builder points to what is missing, and keeps what was typed through a reload', async ({
  open,
  institute,
}) => {
  const batch = await aBatch(institute);
  const teacher = await open(batch.teacher, { path: '/tests/new', ...PHONE });
  await teacher.fill('Question text', 'First');
  await teacher.press('Add question');
  await teacher.fill('Question text', 'Second');
  await teacher.press('Move up');
  await teacher.press('Publish');
  await teacher.sees('Mark the correct option.');
  await expect(teacher.role('heading', 'Question 2').locator('../..')).toContainText('No keyFirst');
  await teacher.findsItAccessible();

  await expect
    .poll(() => teacher.page.evaluate(() => Object.values(localStorage).join()))
    .toMatch(/Second.*First/);
  await teacher.page.reload();
  await expect(teacher.field('Question text')).toHaveValue('Second');
  await teacher.press('Discard');
  await expect(teacher.field('Question text')).toHaveValue('');
});
