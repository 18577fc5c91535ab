import { HOUR } from '@online-classes/contract';
import { aBatch, unenrol } from '../server/test/factories/batches';
import { aClass } from '../server/test/factories/classes';
import { expect, LAPTOP, PHONE, test } from './support/fixtures';
import { GOOGLE_SCRIPT_URL, googleScriptFor } from './support/google';

test('acceptance 1: a new student sees the not-enrolled state with an 8-character code', async ({ open }) => {
  const student = await open({ email: 'asha@gmail.com' });
  await student.fill('Phone number', '12345');
  await student.press('Continue');
  await student.sees('Enter a 10-digit mobile number.');
  await student.findsItAccessible();
  await student.choose('Student');
  await student.fill('Phone number', '+91 98765 43210');
  await student.press('Continue');

  await student.sees('You are not enrolled yet');
  await student.sees(/^[A-Z0-9]{8}$/);
  await expect(student.role('tab')).toHaveText(['Home', 'Classes', 'Study', 'Tests', 'Doubts']);
});

test('acceptance 2: once the admin enrols a student, the batch’s sessions appear', async ({
  open,
  institute,
}) => {
  const batch = await aBatch(institute, { students: 0 });
  // Past a day the countdown is in whole hours, so it stands still for longer than any run takes.
  await aClass(institute, batch, { title: 'Friction', startAt: institute.clock.in(30.5 * HOUR) });
  const newcomer = await institute.person('student', 'Asha Rao');
  const [student, admin] = [await open(newcomer), await open(institute.admin)];
  await student.sees('You are not enrolled yet');

  await admin.goTo('Enrolment');
  await admin.press('Enrol Asha Rao');
  await expect(admin.role('button', 'Batch: Morning')).toBeVisible();
  await admin.press('Enrol');
  await admin.sees('Asha Rao is enrolled.');

  await student.page.reload();
  await student.sees('Friction');
  await student.sees('Starts in 30 hr');
  await student.findsItAccessible();
});

test('a cancelled sign-in stays on Sign-in, and a network error offers "Try again"', async ({ open }) => {
  const visitor = await open();
  await visitor.press('Sign in with Google');
  await visitor.press('Close');
  await expect(visitor.role('alert')).toHaveCount(0);

  await visitor.setOffline(true);
  await visitor.signIn('asha@gmail.com');
  await visitor.sees('Could not connect');
  await visitor.setOffline(false);
  await visitor.press('Try again');
  await visitor.signIn('asha@gmail.com');
  await visitor.sees('Welcome');
});

test('"No access" shows for another role’s screen, and at once when a student leaves the batch', async ({
  open,
  institute,
}) => {
  const batch = await aBatch(institute);
  const { id } = await aClass(institute, batch, { title: 'Friction' });
  const student = await open(batch.student, { path: '/roles' });
  await student.sees('No access');

  await student.page.goto(`/classes/${id}`);
  await student.sees('Friction');
  await unenrol(institute, batch, batch.student);
  await student.sees('No access');
  await student.seesNo('Friction');
});

test('signing out offline leaves nothing for the next person, and revokes the session on reconnect', async ({
  open,
  institute,
}) => {
  const batch = await aBatch(institute);
  await aClass(institute, batch, { title: 'Friction' });
  const phone = await open(batch.student);
  await phone.sees('Friction');
  await phone.press('Profile');
  await phone.sees('Your details');
  await phone.setOffline(true);
  await phone.press('Sign out');
  await expect
    .poll(() =>
      phone.page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('account/'))),
    )
    .toEqual([]);

  await phone.setOffline(false);
  // The one that stays was made by the test's factory.
  await expect
    .poll(() =>
      institute.db.selectFrom('sessions').select('id').where('userId', '=', batch.student.id).execute(),
    )
    .toHaveLength(1);
  await phone.signIn((await institute.person('student')).email);
  await phone.sees('You are not enrolled yet');
  await expect(phone.page).toHaveURL('/');
});

for (const [device, size] of Object.entries({ phone: PHONE, laptop: LAPTOP })) {
  test(`an admin groups and removes students, and cannot demote the last admin, on a ${device}`, async ({
    open,
    institute,
  }) => {
    const { students } = await aBatch(institute, { students: 2 });
    const admin = await open(institute.admin, size);
    await admin.goTo('Batches');
    await admin.press(/^Morning/);
    await admin.press('New group');
    await admin.fill('Group name', 'Alpha');
    await admin.press('Students: Choose');
    await admin.tick(students[0].name);
    await admin.findsItAccessible();
    await admin.press('Done');
    await admin.press('Cancel');
    await admin.press('Keep editing');
    await admin.press('Save');
    await expect(admin.role('button', 'Alpha 1 student')).toBeVisible();

    await admin.press(`Remove ${students[0].name}`);
    await admin.press('Remove student');
    await expect(admin.role('button', 'Alpha 0 students')).toBeVisible();
    await admin.findsItAccessible();

    if (device === 'phone') await admin.page.goBack();
    await admin.goTo('Role Grants');
    await admin.press(/^Meera Iyer/);
    await admin.press('Change role');
    await admin.choose('Teacher');
    await admin.press('Save');
    await admin.sees('The institute needs an admin.');

    // The dialog takes the first Back, whose wait for a new address ends with the second.
    const held = admin.page.goBack();
    await admin.press('Discard');
    await expect(admin.role('dialog')).toHaveCount(0);
    await expect(admin.page).toHaveURL(/people/);
    await Promise.all([held, admin.page.goBack()]);
    await expect(admin.role('button', 'Grant a role')).toBeVisible();
    await admin.page.goBack();
    await expect(admin.role('heading', device === 'phone' ? 'More' : /^Morning/)).toBeVisible();
  });
}

test.describe('the production web app', () => {
  test.use({ setup: { entry: 'entry' } });

  test('signs in through Google’s button, and offers "Try again" when Google’s script does not load', async ({
    open,
  }) => {
    let reachable = false;
    const answer = (route) => (reachable ? route.fulfill(googleScriptFor('asha@gmail.com')) : route.abort());
    const visitor = await open(null, {
      before: (page) => page.route(GOOGLE_SCRIPT_URL, answer),
    });
    await visitor.sees('Could not connect');
    reachable = true;
    await visitor.press('Try again');
    await visitor.press('Google button');
    await visitor.sees('Welcome');
  });
});
