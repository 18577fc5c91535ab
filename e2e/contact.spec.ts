import { MINUTE } from '@online-classes/contract';
import { PUSH_DELAY_MS } from '../server/src/core/events/notifications';
import { anAssignment } from '../server/test/factories/assignments';
import { aBatch } from '../server/test/factories/batches';
import { aConversation, say } from '../server/test/factories/chat';
import { aClass } from '../server/test/factories/classes';
import { aFinishedSitting, anExam, RIGHT } from '../server/test/factories/exams';
import { startPushService } from '../server/test/pushService';
import { trayOf, withAlerts } from './support/alerts';
import { aPage, pickFiles } from './support/files';
import { test as base, expect } from './support/fixtures';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async pushService({}, use) {
    const service = await startPushService();
    await use(service);
    service.stop();
  },
  setup: ({ pushService }, use) => use({ pushServices: [pushService.pattern] }),
});

const tokensIn = ({ db }) => db.selectFrom('pushTokens').selectAll().execute();

function sendPushes({ clock, background }) {
  clock.advance(PUSH_DELAY_MS);
  return background.catchUp();
}

test('acceptance 9: a pending parent sees "Awaiting approval" and no data, until approved and again once revoked', async ({
  open,
  institute,
}) => {
  const batch = await aBatch(institute);
  const child = batch.student;
  await aClass(institute, batch, { title: 'Friction' });
  await anAssignment(institute, batch, { dueAt: institute.clock.in(MINUTE) });
  await aFinishedSitting(institute, child, await anExam(institute, batch), [RIGHT, RIGHT, RIGHT]);
  institute.clock.advance(2 * MINUTE);

  const parent = await open({ email: 'sunita@gmail.com' });
  await parent.choose('Parent');
  await parent.fill('Phone number', '9876543210');
  await parent.fill('Your child’s enrolment code', child.enrolmentCode);
  await parent.press('Continue');
  await parent.sees('Awaiting approval');
  for (const data of [child.name, 'Friction', '75%']) await parent.seesNo(data);

  const admin = await open(institute.admin);
  await admin.goTo('Parent Links');
  await admin.press(/^Approve/);
  for (const data of [child.name, 'Friction', '1 assignment is overdue.']) await parent.sees(data);
  await expect(parent.role('group', 'Test average: 75%')).toBeVisible();
  await parent.findsItAccessible();

  await admin.choose('Linked');
  await admin.press(/^Revoke/);
  await admin.press('Revoke link');
  await parent.sees('Link ended');
  await parent.seesNo('75%');

  await admin.page.goto(`/batches/${batch.id}`);
  await expect(admin.role('row').last()).toContainText(/75%.*1 missing/);
  await admin.press(child.name);
  await expect(admin.role('img', /^Scores .* 75%$/)).toBeVisible();
});

for (const sockets of ['open', 'blocked']) {
  test(`acceptance 10: the teacher gets a push and the thread updates live, with WebSockets ${sockets}`, async ({
    open,
    institute,
  }) => {
    const people = await aConversation(institute);
    const before = (page) =>
      sockets === 'blocked' && page.routeWebSocket(/socket/, (socket) => socket.close());
    const [parent, teacher] = await Promise.all([
      open(people.parent, { before }),
      open(people.teacher, withAlerts(null, before)),
    ]);
    const tray = await trayOf(teacher);

    await parent.goTo('Teachers');
    await parent.press(new RegExp(people.teacher.name));
    await parent.fill('Message', 'How is she doing?');
    await parent.press('Send');
    await expect(parent.role('img', 'Sent')).toBeVisible();
    await expect.poll(tray.bodies).toEqual([`New message from ${people.parent.name}`]);
    await expect(teacher.role('tab', 'Chats, 1 unread')).toBeVisible();

    await tray.tap();
    await expect(teacher.role('log')).toContainText('How is she doing?');
    await teacher.fill('Message', 'Very well.');
    await teacher.page.keyboard.press('Enter');
    await parent.sees('Very well.');
    await expect(parent.role('img', 'Read')).toBeVisible();
    expect(await tray.bodies()).toEqual([]);
  });
}

test('a closed browser gets a Web Push, which opens a long thread that scrolls back and takes a photo', async ({
  open,
  institute,
  pushService,
}) => {
  const people = await aConversation(institute);
  for (let number = 1; number <= 60; number++) await say(people.parent, people.thread, `Question ${number}.`);
  const { token, received } = pushService.subscribe();
  let parent = await open(people.parent, withAlerts(token));
  const tray = await trayOf(parent);
  await expect.poll(() => tokensIn(institute)).toHaveLength(1);

  parent = await parent.reopen(async () => {
    await say(people.teacher, people.thread, 'Send me her paper.');
    await sendPushes(institute);
    await tray.deliver(received[0].message);
    await expect.poll(tray.bodies).toEqual([`New message from ${people.teacher.name}`]);
    await tray.tap();
  });
  await parent.sees('Send me her paper.');

  await parent.press('Add a photo');
  await pickFiles(parent, 'Gallery', await aPage('paper.jpg'));
  await parent.press('Send');
  await expect(parent.role('log').locator('img')).toHaveCount(1);
  // The sender may be shown their own copy, so only the other side proves the server's.
  const teacher = await open(people.teacher, { path: new URL(parent.page.url()).pathname });
  await expect(teacher.role('log').locator('img[src*="signature"]')).toHaveCount(1);
  await parent.findsItAccessible();

  await parent.role('log').hover();
  await expect(async () => {
    await parent.page.mouse.wheel(0, -3000);
    await expect(parent.text('Question 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await tray.bodies()).toEqual([]);
});

test('a browser signed out with no network, 40 minutes before a class, shows no push', async ({
  open,
  institute,
  pushService,
}) => {
  const batch = await aBatch(institute);
  await aClass(institute, batch, { startAt: institute.clock.in(40 * MINUTE) });
  const { token, received } = pushService.subscribe();
  const student = await open(batch.student, { ...withAlerts(token), path: '/profile' });
  const tray = await trayOf(student);
  await expect(student.role('switch', 'Class reminders')).toBeChecked();
  await expect.poll(() => tokensIn(institute)).toHaveLength(1);
  await student.setOffline(true);
  await student.press('Sign out');
  await student.sees('Sign in with Google');

  institute.clock.advance(10 * MINUTE);
  await institute.background.catchUp();
  await sendPushes(institute);
  expect(received).toMatchObject([{ message: { content: { type: 'reminder', minutes: 30 } } }]);
  await tray.deliver(received[0].message);
  expect(await tray.bodies()).toEqual([]);

  await student.setOffline(false);
  await expect.poll(() => tokensIn(institute)).toEqual([]);
});

test('an announcement arrives live on Home, and leaves it once read', async ({ open, institute }) => {
  const batch = await aBatch(institute);
  const [student, teacher] = await Promise.all([open(batch.student), open(batch.teacher)]);
  await student.sees('You have no unread announcements.');

  await teacher.goTo('Announcements');
  await teacher.press('Post Announcement');
  await expect(teacher.role('button', /^Batches: Morning/)).toBeVisible();
  await teacher.choose('Exam date');
  await teacher.fill('Title', 'Mock test on Sunday');
  await teacher.fill('Details (optional)', 'Bring a pencil.');
  await teacher.press('Post');

  await student.press(/Mock test on Sunday.*Exam date.*New/);
  await student.sees('Bring a pencil.');
  await student.press('Back');
  await student.sees('You have no unread announcements.');
});
