import { MINUTE } from '@online-classes/contract';
import { answer, expectScore } from './support/exams';
import { expect, test } from './support/fixtures';
import { expectMovingPicture } from './support/media';

test('a class day, from an empty institute to a reviewed test, through the screens alone', async ({
  open,
  institute,
}) => {
  const admin = await open(institute.admin);
  await admin.goTo('Role Grants');
  await admin.press('Grant a role');
  await admin.fill('E-mail', 'Vikram@gmail.com');
  await admin.press('Grant');
  await admin.sees('Waiting for a first sign-in');
  const teacher = await open({ email: 'vikram@gmail.com', role: 'teacher' });
  await teacher.sees('You teach no batch yet');

  await admin.goTo('Batches');
  await admin.role('button', 'New course').last().dblclick({ delay: 100 });
  await admin.fill('Course title', 'JEE Main');
  await admin.fill('Subjects', 'Physics, Chemistry');
  await admin.press('Save');
  await admin.press('New batch in JEE Main');
  await admin.fill('Batch name', 'Sunrise');
  await admin.press('Teachers: Choose');
  await admin.tick(/^Vikram/);
  await admin.press('Done');
  await admin.press('Save');

  const student = await open({ email: 'asha@gmail.com' });
  await student.fill('Phone number', '9876543210');
  await student.press('Continue');
  await admin.press(/^Sunrise/);
  await admin.press('Enrol by code');
  await admin.fill('Enrolment code', (await student.text(/^[A-Z0-9]{8}$/).innerText()).toLowerCase());
  await admin.press('Enrol');
  await student.sees('No class is scheduled.');

  await teacher.goTo('Classes');
  await teacher.press('Schedule Session');
  await teacher.fill('Topic', 'The mole');
  await teacher.choose('Chemistry');
  await teacher.press('Schedule');
  await teacher.press('Start Live');
  await expectMovingPicture(teacher, 'Your camera');
  await teacher.sees('Your microphone works.');
  await teacher.press('Go live');
  await student.press('Join class');
  await expectMovingPicture(student);
  await student.press('Raise Hand');
  // The second half of a double tap finds Lower Hand in that place.
  await student.role('button', 'Lower Hand').dispatchEvent('click', { detail: 2 });
  await teacher.press('Accept Asha');
  await student.sees('Your microphone is on');
  institute.clock.advance(10 * MINUTE);
  await institute.background.catchUp();
  await teacher.press('End class');
  await teacher.press('End class');
  await expect(teacher.role('row', 'Asha 10 min Present 0 min')).toBeVisible();
  await student.press('Class details');
  await student.sees('You attended for 10 min');

  await teacher.goTo('Tests');
  await teacher.press('New test');
  await teacher.fill('Test title', 'Mole quiz');
  await teacher.fill('Question text', 'How many moles are in 36 g of water?');
  for (const [index, letter] of [...'ABCD'].entries())
    await teacher.fill(`Option ${letter}`, String(index + 1));
  await teacher.choose('B is correct');
  await teacher.fill('Solution (optional)', '36 ÷ 18 = 2');
  await teacher.press('Publish');

  await student.press('Back');
  await student.press(/^Mole quiz/);
  await student.press('Start test');
  await answer(student, 'B');
  await student.press('Finish');
  await student.press('Submit');
  await expectScore(student, '4 out of 4');
  await student.sees('Rank 1 of 1');

  await teacher.press('Close now');
  await teacher.press('Close test');
  await teacher.press('Release results');
  await teacher.press('Release');
  await student.press('Review answers');
  await student.sees('36 ÷ 18 = 2');
});
