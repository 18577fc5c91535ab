import { randomUUID } from 'node:crypto';
import { classes, HOUR, MINUTE, notifications, SECOND } from '@online-classes/contract';
import { act, screen } from '@testing-library/react-native';
import { delay, range } from 'es-toolkit';
import { pass, press, sees, tap } from '../../../test/acting';
import { aClass } from '../../../test/classes';
import { aPhone } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

/** A student's phone at 10:00, with a class at 10:40. No socket ever answers, so it hears of changes by polling. */
function beforeClass() {
  // Its own clock is years out, which must not move an alarm.
  jest.setSystemTime(new Date('2020-01-01'));
  const phone = aPhone();
  const { server } = phone;
  const state = { timetable: [aClass(server, { startAt: server.in(40 * MINUTE) })], feed: [], muted: [] };

  server.on(classes.list, ({ query }) => (query.when === 'upcoming' ? page(...state.timetable) : page()));
  server.on(classes.get, () => state.timetable[0]);
  server.on(notifications.unread, () => ({ count: state.feed.length, cursor: state.feed.length }));
  server.on(notifications.collectAlerts, ({ body }) => ({
    cursor: state.feed.length,
    alerts: state.feed.slice(body.after),
  }));
  server.on(notifications.settings, () => ({ muted: state.muted, pushKey: '' }));
  server.on(notifications.setToggle, ({ params }) => void state.muted.push(params.toggle));

  async function notify(content) {
    const { id: classId, title, startAt: at } = state.timetable[0];
    state.feed.push({
      id: randomUUID(),
      content: { classId, title, at, ...content },
      createdAt: server.in(0),
      readAt: null,
    });
    server.publish(notifications, classes);
    await pass(10 * SECOND);
    await pass();
  }
  return { phone, server, state, notify, alerts: phone.capabilities.alerts };
}

const [IN_30, IN_5] = [30, 5].map((minutes) => `Friction live in ${minutes} min, at 10:40\u00a0am`);

test('each reminder shows once, though both the phone’s alarm and the server bring it', async () => {
  const { phone, notify, alerts } = beforeClass();
  await phone.signIn();
  await pass(SECOND);
  await phone.kill();
  await pass(9 * MINUTE);
  expect(alerts.bodies()).toEqual([]);
  await pass(MINUTE);
  expect(alerts.bodies()).toEqual([IN_30]);

  await phone.launch();
  await notify({ type: 'reminder', minutes: 30 });
  await pass(25 * MINUTE);
  await notify({ type: 'reminder', minutes: 5 });
  expect(alerts.bodies()).toEqual([IN_30, IN_5]);
});

test('a reminder that rang with the app closed does not repeat when the class has gone live by its opening', async () => {
  const { phone, server, notify, alerts } = beforeClass();
  await phone.signIn();
  await pass(SECOND);
  await phone.kill();
  await pass(35 * MINUTE);
  server.on(classes.list, () => page());
  await phone.launch();
  await pass(SECOND);
  await notify({ type: 'reminder', minutes: 5 });
  expect(alerts.bodies()).toEqual([IN_30, IN_5]);
});

test('when an inexact alarm is late, the server’s reminder takes its place', async () => {
  const { phone, notify, alerts } = beforeClass();
  const { set } = alerts.alarms;
  alerts.alarms.set = (alert, at) => set(alert, at + 3 * MINUTE);
  await phone.signIn();
  await pass(SECOND);
  await pass(10 * MINUTE);
  await notify({ type: 'reminder', minutes: 30 });
  expect(alerts.bodies()).toEqual([IN_30]);
  await pass(5 * MINUTE);
  expect(alerts.bodies()).toEqual([IN_30]);
});

test('moving a class moves its alarms, and cancelling it removes them', async () => {
  const { phone, state, notify, alerts } = beforeClass();
  await phone.signIn();
  state.timetable[0].startAt = '2027-01-11T05:30:00.000Z';
  await notify({ type: 'class', event: 'moved' });
  await pass(31 * MINUTE);
  expect(alerts.bodies()).toEqual([
    'Friction has moved to Today, 11:00\u00a0am',
    'Friction live in 30 min, at 11:00\u00a0am',
  ]);

  state.timetable[0].status = 'cancelled';
  await notify({ type: 'class', event: 'cancelled' });
  expect(await alerts.alarms.pending()).toEqual([]);
});

test('a long timetable gets the soonest alarms that the phone can hold, and the toggle removes them', async () => {
  const { phone, server, state, alerts } = beforeClass();
  state.timetable = range(1, 31).map((hours) => aClass(server, { startAt: server.in(hours * HOUR) }));
  await phone.signIn();
  await pass(SECOND);
  const classIds = (await alerts.alarms.pending()).map((key) => key.split('/')[0]);
  expect(classIds).toEqual(state.timetable.slice(0, 24).flatMap(({ id }) => [id, id]));

  await press('Profile');
  await tap('switch', 'Class reminders');
  await pass(SECOND);
  expect(await alerts.alarms.pending()).toEqual([]);
});

test('signing out with no network, 40 minutes before a class, leaves no reminder and no later alert', async () => {
  const { phone, server, notify, alerts } = beforeClass();
  await phone.signIn();
  await press('Profile');
  await pass(SECOND);
  expect(await alerts.alarms.pending()).toHaveLength(2);

  server.online = false;
  await press('Sign out');
  await pass(36 * MINUTE);
  server.online = true;
  await phone.kill();
  await phone.launch();
  await notify({ type: 'reminder', minutes: 5 });
  expect(alerts.shown).toEqual([]);
});

test('alarms that are still being set at sign-out are removed too', async () => {
  const { phone, alerts } = beforeClass();
  const { set } = alerts.alarms;
  alerts.alarms.set = jest.fn((...alarm) => delay(MINUTE).then(() => set(...alarm)));
  await phone.signIn();
  await pass(SECOND);
  await press('Profile');
  await press('Sign out');
  await pass(HOUR);
  expect(alerts.alarms.set).toHaveBeenCalledTimes(2);
  expect(alerts.shown).toEqual([]);
});

test('an alert that was missed offline shows on return, never again, and opens its class', async () => {
  const { phone, server, state, notify, alerts } = beforeClass();
  const markRead = server.on(notifications.markRead, () => ({}));
  await phone.signIn();
  server.online = false;
  await notify({ type: 'class', event: 'live' });
  server.online = true;
  await pass(10 * SECOND);
  await phone.kill();
  await phone.launch();
  await pass(10 * SECOND);
  expect(alerts.bodies()).toEqual(['Friction has gone live']);

  await act(async () => alerts.tap(alerts.shown[0]));
  await sees(/Vikram Rao/);
  expect(markRead.mock.calls).toMatchObject([[{ body: { id: state.feed[0].id } }]]);
});

test('until alerts are allowed, news shows inside the app, and Home asks once', async () => {
  const { phone, notify, alerts } = beforeClass();
  alerts.state = 'askable';
  await phone.signIn();
  await notify({ type: 'class', event: 'live' });
  await sees('Friction has gone live');
  expect([alerts.shown, await alerts.alarms.pending()]).toEqual([[], []]);

  await press('Allow');
  await pass(SECOND);
  expect(await alerts.alarms.pending()).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
});

test('a phone registers the same token at each start, and revokes it once when alerts are no longer allowed', async () => {
  const { phone, server, alerts } = beforeClass();
  const [register, revoke] = [server.on(notifications.registerDevice), server.on(notifications.revokeDevice)];
  async function restart() {
    await pass(SECOND);
    await phone.kill();
    await phone.launch();
    await pass(SECOND);
  }
  await phone.signIn();
  await restart();
  alerts.state = 'askable';
  await restart();
  await restart();

  const [first, ...later] = register.mock.calls.map(([{ body }]) => body);
  expect(first).toEqual({ installation: expect.any(String) });
  expect(later).toEqual([first]);
  expect(revoke).toHaveBeenCalledTimes(1);
});
