import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { sentryMonitor } from '../server/adapters/sentry';
import { aBatch } from '../server/test/factories/batches';
import { anExam } from '../server/test/factories/exams';
import { anInvoice } from '../server/test/factories/fees';
import { startSentryReceiver } from '../server/test/sentryReceiver';
import { answer, expectScore, submit } from './support/exams';
import { INSTALLABLE, untilInstalled } from './support/files';
import { asUser, expect, test } from './support/fixtures';
import { signInThroughGoogle } from './support/google';

test('a student reads the privacy page, takes a copy of her data and asks for deletion, which the admin carries out', async ({
  institute,
  open,
}) => {
  institute.background.start();
  const asha = await institute.person('student', 'Asha Rao');
  const student = await open(null);
  const [opened] = await Promise.all([
    student.page.context().waitForEvent('page'),
    student.press('How your data is used'),
  ]);
  await asUser(opened).sees('Deleting your account and data');
  await opened.close();

  await student.signIn(asha.email);
  await student.press('Profile');
  await student.press(/^Privacy and data/);
  await student.press('Sign out on Unknown device');
  await student.seesNo('Unknown device');
  await student.press('Download my data');
  const [download] = await Promise.all([student.page.waitForEvent('download'), student.press(/^Save \(/)]);
  expect(Buffer.from(unzipSync(await readFile(await download.path()))['My data.json']).toString()).toContain(
    'Asha Rao',
  );
  await student.findsItAccessible();

  await student.press('Back');
  await student.press(/^Request data deletion/);
  await student.sees('with your voice if you spoke');
  await student.press('Request data deletion');
  await student.press('Request deletion');
  await student.sees('Your data will be deleted by');

  const admin = await open(institute.admin, { path: '/deletion-requests' });
  await admin.press('Delete the data of Asha Rao now');
  await admin.press('Delete for good');
  await student.sees('Sign in with Google');
  await admin.goTo('Audit Trail');
  await admin.choose('Deletions');
  await admin.sees('Personal data deleted');
  await admin.seesNo('Asha Rao');
});

test('the admin moves a student to a new Google account, and then disables it', async ({
  institute,
  open,
}) => {
  const { id } = await institute.person('student', 'Asha Rao');
  const admin = await open(institute.admin, { path: `/people/${id}` });
  await admin.press('Make a one-time code');
  const student = await open({ email: 'second.account@gmail.com' });
  await student.press('I have a one-time code');
  await student.fill('One-time code', await admin.text(/^[A-Z\d]{8}$/).innerText());
  await student.press('Use code');
  await student.sees('You are not enrolled yet');

  await admin.press('Disable account');
  await admin.press('Disable');
  await student.signIn('second.account@gmail.com');
  await student.sees('The institute has disabled this account.');
  await admin.goTo('Server Status');
  await admin.sees('No job has failed.');
});

test.describe('the production web app', () => {
  test.use({ setup: { entry: 'entry' } });

  test('once signed in, it calls no host but its own', async ({ institute, open }) => {
    const batch = await aBatch(institute);
    const [exam, invoice] = [await anExam(institute, batch), await anInvoice(institute, batch.student)];
    const student = await signInThroughGoogle(open, batch.student);
    await student.sees('Pending assignments');
    const called = [];
    student.page.context().on('request', (request) => called.push(request.url()));
    student.page.on('websocket', (socket) => called.push(socket.url()));

    await student.page.reload();
    for (const section of ['Classes', 'Study', 'Tests', 'Doubts']) await student.goTo(section);
    await student.page.goto(`/invoices/${invoice.id}`);
    await student.sees('₹5,000');
    await student.page.goto(`/tests/${exam.id}`);
    await student.press('Start test');
    await answer(student, 'A');
    await submit(student);
    await expectScore(student, '4 out of 16');

    expect([...new Set(called.map((url) => new URL(url).host))]).toEqual([new URL(institute.url).host]);
    expect(called.filter((url) => /sentry/i.test(url))).toEqual([]);
  });
});

test('an installed app follows new settings, and reports a crash with nothing of the person', async ({
  institute,
  open,
  crashes,
}) => {
  const receiver = await startSentryReceiver();
  const asha = await institute.person('student', 'Asha Zubeida');
  const student = await open(asha, { ...INSTALLABLE, path: `/students/${asha.id}` });
  await untilInstalled(student);
  const { services } = institute;
  await institute.restart(async () => {
    services.monitor = await sentryMonitor(services.database, receiver.dsn);
    services.files.origin = 'https://bucket.invalid';
  });
  const policyAfterReload = async () => (await student.page.reload()).headerValue('content-security-policy');
  await expect.poll(policyAfterReload).toContain(services.files.origin);

  await student.press('Back');
  await student.press('Profile');
  await student.page.waitForFunction(() => window.onunhandledrejection);
  const sent = student.page.waitForRequest(/envelope/);
  await student.page.evaluate(
    ({ name, email }) => {
      console.log(name);
      void Promise.reject(Object.assign(new Error('403'), { name: 'ResponseException' }));
      void Promise.reject(new Error(`${name} at ${email} could not open ${location.href}?signature=sesame`));
    },
    { name: asha.name, email: asha.email },
  );

  await expect
    .poll(() => receiver.events)
    .toMatchObject([
      {
        user: { id: services.monitor.pseudonymOf(asha.id) },
        exception: { values: [{ type: 'Error' }] },
      },
    ]);
  expect(receiver.requests).toHaveLength(1);
  expect((await sent).url()).toContain(institute.url);
  const both = (await sent).postData() + receiver.requests[0];
  for (const secret of ['Zubeida', asha.email, asha.phone, asha.id, 'sesame', '/profile', 'cookie', 'Chrome'])
    expect(both).not.toContain(secret);
  expect(crashes.splice(0).join()).toContain('Zubeida');
  receiver.stop();
});
