import { randomUUID } from 'node:crypto';
import { accounts, DAY, HOUR, MINUTE, notifications, SECOND } from '@online-classes/contract';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { isAtOneOf, PUSH_SERVICES } from '../../../adapters/webPush';
import { anAnnouncement } from '../../../test/factories/announcements';
import { aBatch, byId } from '../../../test/factories/batches';
import { aConversation, say } from '../../../test/factories/chat';
import { aClass } from '../../../test/factories/classes';
import { sharedInstitute } from '../../../test/harness';
import { startPushService } from '../../../test/pushService';
import { alertsFor, feedOf, itemsOf } from '../../../test/reading';
import { PUSH_DELAY_MS } from '../../core/events/notifications';

const [service, unknownService] = [await startPushService(), await startPushService()];
afterAll(() => [service, unknownService].forEach(({ stop }) => stop()));
const institute = sharedInstitute({ pushServices: [service.pattern] });
afterEach(() => institute.db.deleteFrom('pushTokens').execute());

async function aBrowser(person, browser = service.subscribe()) {
  await person.call(notifications.registerDevice, { body: browser.token });
  return browser;
}

function pass(ms = PUSH_DELAY_MS) {
  institute.clock.advance(ms);
  return institute.background.catchUp();
}

const announce = (batch) => anAnnouncement(batch.teacher, [batch]);

test('a closed browser gets one signed and encrypted push, and no second alert on opening', async () => {
  const { parent, teacher, thread } = await aConversation(institute);
  const [browser, collect] = [await aBrowser(teacher), await alertsFor(teacher)];
  await say(parent, thread, 'How is she doing?');
  await pass();
  await pass(HOUR);

  expect(browser.received).toEqual([
    {
      sender: (await teacher.call(notifications.settings)).pushKey,
      ttl: (3 * DAY - PUSH_DELAY_MS) / SECOND,
      message: {
        id: expect.any(String),
        userId: teacher.id,
        content: { type: 'chat', threadId: thread.id, person: { id: parent.id, name: parent.name } },
      },
    },
  ]);
  expect(await collect()).toEqual([]);

  await pass(3 * DAY);
  expect(browser.requests).toBe(1);
  expect(await institute.db.selectFrom('pushes').selectAll().execute()).toEqual([]);
});

test('an open browser that has collected an alert gets no push, while the same person’s other one does', async () => {
  const batch = await aBatch(institute);
  const [open, closed] = [
    await aBrowser(batch.student),
    await aBrowser(await institute.signedIn(batch.student)),
  ];
  const collect = await alertsFor(batch.student);
  await announce(batch);
  expect(await collect()).toHaveLength(1);
  await pass();
  expect([open.requests, closed.requests]).toEqual([0, 1]);
});

test('two servers that sweep at once push to each of 60 browsers once', async () => {
  const batch = await aBatch(institute);
  const browsers = [];
  while (browsers.length < 60) browsers.push(await aBrowser(await institute.signedIn(batch.student)));
  const other = await institute.addServer();
  await announce(batch);
  await Promise.all([pass(), other.background.catchUp()]);
  expect(browsers.map(({ requests }) => requests)).toEqual(browsers.map(() => 1));
});

test.each([404, 410])('a subscription that is gone (%i) is forgotten', async (status) => {
  const batch = await aBatch(institute);
  const browser = await aBrowser(batch.student, service.subscribe(status));
  await announce(batch);
  await pass();
  await announce(batch);
  await pass(HOUR);
  expect(browser.requests).toBe(1);
  expect(await feedOf(batch.student, 'announcement')).toHaveLength(2);
});

test('a failing push is logged and tried again, holds up no other, and stays in the feed', async () => {
  const warn = vi.spyOn(institute.http.log, 'warn').mockImplementation(() => {});
  const batch = await aBatch(institute, { students: 3 });
  const [healthy, recovering, broken] = await Promise.all(
    [201, 429, 500].map((status, index) => aBrowser(batch.students[index], service.subscribe(status))),
  );
  await announce(batch);
  await pass();
  expect(warn.mock.calls.map(([{ err }]) => err.message.slice(-3)).sort()).toEqual(['429', '500']);

  recovering.status = 201;
  for (let tries = 0; tries < 7; tries++) await pass(9 * HOUR);
  expect([healthy, recovering, broken].map(({ requests, received }) => [requests, received.length])).toEqual([
    [1, 1],
    [2, 1],
    [6, 0],
  ]);
  expect(await feedOf(batch.students[2], 'announcement')).toEqual(['posted']);
  warn.mockRestore();
});

test('nothing is pushed after a toggle, an expired session or a sign-out, even if it was already queued', async () => {
  const batch = await aBatch(institute, { students: 3 });
  const browsers = await Promise.all(batch.students.map((student) => aBrowser(student)));
  await aClass(institute, batch, { startAt: institute.clock.in(40 * MINUTE) });

  for (const toggle of ['classes', 'reminders'])
    await batch.students[0].call(notifications.setToggle, { params: { toggle }, body: { on: false } });
  await institute.db
    .updateTable('sessions')
    .set({ expiresAt: institute.clock.in(0) })
    .where('userId', '=', batch.students[1].id)
    .execute();
  await batch.students[2].call(accounts.signOut);
  for (const ms of [10 * MINUTE, PUSH_DELAY_MS, 25 * MINUTE, PUSH_DELAY_MS]) await pass(ms);
  expect(browsers.map(({ requests }) => requests)).toEqual([0, 0, 0]);
});

test('a shared browser gets only the pushes of whoever registered it last', async () => {
  const batch = await aBatch(institute, { students: 2 });
  const browser = await aBrowser(batch.students[1], await aBrowser(batch.students[0]));
  await announce(batch);
  await pass();
  expect(browser.received.map(({ message }) => message.userId)).toEqual([batch.students[1].id]);
});

test('an unknown service is never contacted: not by registering, by a stored token or by a redirect', async () => {
  const warn = vi.spyOn(institute.http.log, 'warn').mockImplementation(() => {});
  const batch = await aBatch(institute, { students: 2 });
  const stranger = unknownService.subscribe();
  const { endpoint } = stranger.token;
  await expect(aBrowser(batch.student, stranger)).toBeRefused('unknown_push_service');

  const redirecting = await aBrowser(batch.students[0], service.subscribe(307, { location: endpoint }));
  const { token } = await aBrowser(batch.students[1]);
  await institute.db
    .updateTable('pushTokens')
    .set({ token: endpoint })
    .where('token', '=', token.endpoint)
    .execute();
  await announce(batch);
  await pass();
  expect([redirecting.requests, stranger.requests]).toEqual([1, 0]);
  warn.mockRestore();
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/abc', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/abc', true],
  ['https://wns2-pn1p.notify.windows.com/w/?token=abc', true],
  ['https://web.push.apple.com/abc', true],
  ['http://fcm.googleapis.com/abc', false],
  ['https://fcm.googleapis.com:8443/abc', false],
  ['https://fcm.googleapis.com.example.com/abc', false],
  ['https://fcm.googleapis.com@example.com/abc', false],
  ['https://example.com/web.push.apple.com', false],
  ['https://localhost/abc', false],
])('in production, %s is a known service: %s', (endpoint, known) => {
  expect(isAtOneOf(PUSH_SERVICES, endpoint)).toBe(known);
});

test('a phone’s token belongs to whoever registered it last, is never pushed to, and can be revoked', async () => {
  const batch = await aBatch(institute, { students: 2 });
  const [sister, brother] = batch.students;
  const body = { installation: randomUUID() };
  const showsAlerts = async (person) =>
    (await itemsOf(institute.admin, accounts.sessions, byId(person)))[0].showsAlerts;
  const whoShowsAlerts = () => Promise.all([sister, brother].map(showsAlerts));

  await sister.call(notifications.registerDevice, { body });
  expect(await whoShowsAlerts()).toEqual([true, false]);
  await brother.call(notifications.registerDevice, { body });
  expect(await whoShowsAlerts()).toEqual([false, true]);

  const [collect, send] = [await alertsFor(brother), vi.spyOn(institute.services.push, 'send')];
  await announce(batch);
  await pass();
  expect(send).not.toHaveBeenCalled();
  expect(await collect()).toHaveLength(1);

  await brother.call(notifications.revokeDevice);
  expect(await whoShowsAlerts()).toEqual([false, false]);
});
