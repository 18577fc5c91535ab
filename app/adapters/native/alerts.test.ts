// Notifee's own JavaScript runs here, with its checks of what it is given. Only its native half is scripted.

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [DISMISSED, PRESS] = [0, 1];
const EXACT_AND_WHILE_IDLE = 3;

const subject = { userId: 'asha', id: 'one', content: { type: 'link_ended', event: 'revoked' } };
const alert = { key: 'one', title: 'Test', body: 'Is x <y & y> z?', channelName: 'Alerts', subject };
const tapped = { id: 'one', data: { subject: JSON.stringify(subject) } };

function aDevice(os, { authorizationStatus = AUTHORIZED, alarm = 1, initial = null } = {}) {
  jest.resetModules();
  const reactNative = jest.requireActual('react-native');
  const settings = async () => ({ authorizationStatus, android: { alarm }, ios: {} });
  const calls = [
    ...[
      'addListener',
      'removeListeners',
      'createChannel',
      'displayNotification',
      'createTriggerNotification',
    ],
    ...[
      'cancelAllNotifications',
      'cancelAllNotificationsWithIds',
      'cancelTriggerNotification',
      'openAlarmPermissionSettings',
    ],
  ];
  const native = {
    ...Object.fromEntries(calls.map((name) => [name, jest.fn(async () => {})])),
    getNotificationSettings: settings,
    requestPermission: jest.fn(settings),
    getInitialNotification: async () => initial,
  };
  reactNative.Platform.OS = os;
  reactNative.NativeModules.NotifeeApiModule = native;
  const emit = (type) =>
    reactNative.DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: { notification: tapped },
    });
  return { native, emit, alerts: jest.requireActual('./alerts').createAlerts() };
}

test.each([
  ['ios', { authorizationStatus: NOT_DETERMINED }, 'askable'],
  ['ios', { authorizationStatus: DENIED }, 'blocked'],
  ['ios', {}, 'granted'],
  ['android', { authorizationStatus: DENIED }, 'askable'],
  ['android', { alarm: 0 }, 'inexact'],
  ['android', {}, 'granted'],
])('on %s, %j is %s', async (os, settings, permission) => {
  expect(await aDevice(os, settings).alerts.permission()).toBe(permission);
});

test('a refused prompt is no error, and nothing is shown after it', async () => {
  const { alerts, native } = aDevice('android', { authorizationStatus: DENIED });
  await alerts.ask();
  expect(await alerts.show(alert)).toBe(false);
  expect([native.requestPermission.mock.calls.length, native.displayNotification.mock.calls]).toEqual([
    1,
    [],
  ]);
});

test.each([
  ['android', 'Is x &lt;y &amp; y&gt; z?'],
  ['ios', alert.body],
])('on %s, an alert’s text stays text', async (os, body) => {
  const { alerts, native } = aDevice(os);
  expect(await alerts.show(alert)).toBe(true);
  expect(native.displayNotification.mock.calls).toMatchObject([[{ ...tapped, body }]]);

  native.displayNotification.mockRejectedValueOnce(new Error('Invalid notification'));
  await expect(alerts.show(alert)).rejects.toThrow('Invalid notification');
});

test('an alarm is exact only where that is allowed, since Android would drop it otherwise', async () => {
  const timestamp = Date.now() + 60_000;
  const allowed = aDevice('android');
  await allowed.alerts.alarms.set(alert, timestamp);
  expect(allowed.native.createTriggerNotification.mock.calls).toMatchObject([
    [tapped, { timestamp, alarmManager: { type: EXACT_AND_WHILE_IDLE } }],
  ]);

  const { alerts, native } = aDevice('android', { alarm: 0 });
  await alerts.alarms.set(alert, timestamp);
  expect(native.createTriggerNotification.mock.calls[0][1]).not.toHaveProperty('alarmManager');
  await alerts.ask();
  expect(native.openAlarmPermissionSettings).toHaveBeenCalled();
});

test('an alarm whose time has just passed still rings, and clearing removes everything', async () => {
  const { alerts, native } = aDevice('ios');
  await alerts.alarms.set(alert, Date.now() - 5);
  expect(native.createTriggerNotification.mock.calls[0][1].timestamp).toBeGreaterThan(Date.now());
  await alerts.clear();
  expect(native.cancelAllNotifications).toHaveBeenCalled();
});

test('the tap that started the app waits for a listener, and a dismissal is no tap', async () => {
  const { alerts, emit } = aDevice('android', { initial: { notification: tapped } });
  await jest.advanceTimersByTimeAsync(0);
  const listener = jest.fn();
  alerts.onTap(listener)();
  alerts.onTap(listener);
  emit(DISMISSED);
  expect(listener.mock.calls).toEqual([[subject]]);
  emit(PRESS);
  expect(listener.mock.calls).toEqual([[subject], [subject]]);
});
