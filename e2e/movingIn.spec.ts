import { sampleRoster } from '../bench/roster/sample';
import { aFileOf, pickFiles } from './support/files';
import { expect, PHONE, test } from './support/fixtures';
import { saveInstituteSettings } from './support/institute';

test('an empty institute gets 1,200 students with parents, invoices and a timetable, and the families sign in', async ({
  open,
  institute,
}) => {
  const admin = await open(institute.admin);
  await admin.press('Add the institute’s name and address');
  await saveInstituteSettings(admin);

  await admin.goTo('Batches');
  await admin.press('New course');
  await admin.fill('Course title', 'JEE');
  await admin.fill('Subjects', 'Physics');
  await admin.press('Save');

  await admin.goTo('Enrolment');
  await admin.press('Import');
  await pickFiles(admin, 'Choose a file', aFileOf('roster.csv', sampleRoster(1200, ['Sunrise']), 'text/csv'));
  await admin.sees('There is no batch “Sunrise”');
  await admin.press('Course for new batches: Choose');
  await admin.choose('JEE');
  await admin.press('Import 1200 rows');
  await expect(admin.role('progressbar', 'Importing')).toBeVisible();
  await admin.sees('The import is done.');

  await admin.goTo('Fees');
  await admin.press('New fee plan');
  await admin.fill('Plan name', 'Tuition');
  await admin.fill('Amount 1', '20,000');
  await admin.press('Save');
  await admin.press('Give Tuition');
  await expect(admin.role('button', 'Batch: Sunrise')).toBeVisible();
  await admin.press('Issue invoices');
  await admin.sees('₹20,000 · 1200 students invoiced');

  await admin.goTo('Home');
  await admin.press('Set the weekly timetable');
  await admin.fill('Topic', 'Mechanics');
  await expect(admin.role('radio', 'Physics')).toBeChecked();
  for (const day of ['Mon', 'Wed', 'Fri']) await admin.tick(day);
  await admin.press('Schedule');
  await admin.sees('Cancel this and following');

  const student = await open({ email: 'student7@gmail.com' });
  for (const text of ['Udaan Academy', 'Mechanics', '₹15,000']) await student.sees(text);
  await student.goTo('Classes');
  await student.press('Timetable');
  await student.press('Next week');
  await expect(student.role('button', /Mechanics/)).toHaveCount(3);

  const parent = await open({ email: 'parent8@gmail.com' });
  await parent.sees('Assignment average');
  await expect(parent.role('main')).toContainText(/Fee due.*Weekly summary.*Tests/);
  await parent.page.setViewportSize(PHONE.viewport);
  await parent.page.addStyleTag({ content: '[role=group] * { font: 28px/40px sans-serif !important }' });
  // At twice its size, the word still takes one line.
  await expect(parent.text(/^Attendance$/)).toHaveCSS('height', '40px');
  await parent.press('Weekly summary');
  for (const text of ['Student 8', 'No assignment is missing', '₹20,000']) await parent.sees(text);

  await admin.page.goto('/enrolment/import');
  await Promise.all([admin.page.waitForEvent('download'), admin.press('Sign-in slips')]);
  const slip = await institute.db
    .selectFrom('claimCodes')
    .innerJoin('users', 'id', 'userId')
    .select('code')
    .where('name', '=', 'Student 10')
    .executeTakeFirstOrThrow();
  const withoutEmail = await open({ email: 'brand.new@gmail.com' });
  await withoutEmail.press('I have a one-time code');
  await withoutEmail.fill('One-time code', slip.code);
  await withoutEmail.press('Use code');
  for (const text of ['Hi, Student 10', 'Mechanics']) await withoutEmail.sees(text);
});
