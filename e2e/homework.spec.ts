import { assignments, DAY } from '@online-classes/contract';
import { anAssignment, aSubmission, submissionOf } from '../server/test/factories/assignments';
import { aBatch } from '../server/test/factories/batches';
import { itemsOf } from '../server/test/reading';
import { aPage, pickFiles, seesPicture } from './support/files';
import { expect, test } from './support/fixtures';

test('acceptance 7: late work, queued offline and killed in mid-upload, arrives once; the teacher grades three in a row', async ({
  institute,
  open,
}) => {
  const batch = await aBatch(institute, { students: 4 });
  const [first, second, third, absent] = batch.students;
  const assignment = await anAssignment(institute, batch, { dueAt: institute.clock.in(-DAY) });
  let student = await open(first);
  await student.press(/^Worksheet 1/);
  await pickFiles(student, 'Gallery', await aPage('1.jpg'), await aPage('2.jpg'));
  await seesPicture(student, '2.jpg');
  const asking = student.page.waitForEvent('dialog').then((question) => question.dismiss());
  await Promise.all([asking, student.page.evaluate(() => location.reload())]);
  await student.setOffline(true);
  await student.press('Submit');
  await student.sees('Waiting to send');

  let uploads = 0;
  await student.page.route('/transfer?*', (route) => ++uploads === 1 && route.continue());
  await student.setOffline(false);
  await expect.poll(() => uploads).toBe(2);
  student = await student.reopen(async () => expect(await submissionOf(first, assignment)).toBeNull());
  await student.sees(/^Submitted$/);
  await student.sees(/^Late$/);
  expect(await submissionOf(first, assignment)).toMatchObject({
    state: 'submitted',
    version: 1,
    files: [{ name: '1.jpg' }, { name: '2.jpg' }],
  });

  for (const other of [second, third]) await aSubmission(institute, other, assignment);
  const teacher = await open(batch.teacher, { path: '/assignments' });
  await teacher.press('Grade Queue');
  await seesPicture(teacher, 'Photo 2 of 2');
  await teacher.sees(absent.name);
  await teacher.findsItAccessible();
  await teacher.fill('Feedback', 'Neat work');
  for (const [index, { name }] of [first, second, third].entries()) {
    await expect(teacher.role('heading', name)).toBeVisible();
    await teacher.fill('Marks out of 20', ['18', '१७', '16'][index]);
    await teacher.page.keyboard.press('Enter');
  }
  await teacher.sees('Nothing left to grade');
  expect(await itemsOf(batch.teacher, assignments.submissions, { query: { state: 'graded' } })).toMatchObject(
    [{ marks: 16, feedback: '' }, { marks: 17, feedback: '' }, { marks: 18 }],
  );
  await student.sees('18 / 20');
  await student.sees('Neat work');
});

test('acceptance 8: with the camera denied, a doubt goes from the gallery and by pasting, and the teacher answers it', async ({
  institute,
  open,
}) => {
  const batch = await aBatch(institute);
  const [student, teacher] = await Promise.all([
    open(batch.student, { path: '/doubts', permissions: [] }),
    open(batch.teacher, { path: '/doubts' }),
  ]);
  await student.press('Ask a doubt');
  await student.press('Camera');
  await student.sees('The app is not allowed to use the camera');
  await pickFiles(student, 'Choose from gallery', await aPage());
  await student.page.evaluate(
    (bytes) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File([new Uint8Array(bytes)], 'screenshot.jpg', { type: 'image/jpeg' }));
      dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    },
    [...(await aPage()).buffer],
  );
  for (const name of ['page.jpg', 'screenshot.jpg']) await seesPicture(student, name);
  await student.choose('Physics');
  await student.press('Send');
  await student.press(/^Physics doubt/);

  await teacher.press('Enlarge: Photo 2 of 2');
  await teacher.press('Zoom in');
  await expect
    .poll(
      async () => (await teacher.role('dialog').getByRole('img', { name: 'Photo 2' }).boundingBox()).width,
    )
    .toBeGreaterThan(2000);
  await teacher.press('Close');
  await teacher.fill('Your answer', 'Use the second law.');
  await pickFiles(teacher, 'Gallery', await aPage('working.jpg'));
  await seesPicture(teacher, 'working.jpg');
  await teacher.choose('Closed');
  await expect(teacher.field('Your answer')).toHaveCount(0);
  await teacher.choose('Open');
  await seesPicture(teacher, 'working.jpg');
  await teacher.press('Send');

  await student.sees('Use the second law.');
  await student.sees(/^Answered$/);
  await seesPicture(student, 'Photo 1 of 1');
  await student.findsItAccessible();
});
