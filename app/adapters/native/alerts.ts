import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { SECOND } from '@online-classes/contract';
import { escape, noop } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import type { Alert, AlertPermission, Alerts, AlertSubject } from '../../src/capabilities';
import { paper } from '../../src/ui/theme';

async function permission(): Promise<AlertPermission> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'askable';
  // Android says "denied" also before it has asked.
  if (authorizationStatus === AuthorizationStatus.DENIED)
    return Platform.OS === 'android' ? 'askable' : 'blocked';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

const notificationOf = async ({ key, title, body, channelName, subject }: Alert): Promise<Notification> => ({
  id: key,
  title,
  // Android reads the body as HTML.
  body: Platform.OS === 'android' ? escape(body) : body,
  data: { subject: JSON.stringify(subject) },
  android: {
    channelId: await notifee.createChannel({
      id: 'alerts',
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    smallIcon: 'ic_notification',
    color: paper.magenta,
    onlyAlertOnce: true,
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

/** A tap may be what starts the app, so it is kept until a screen is there to hear it. */
function followTaps(): Alerts['onTap'] {
  let listener: ((subject: AlertSubject) => void) | undefined;
  let unheard: Notification | undefined;

  function pass(notification: Notification | undefined) {
    unheard = listener ? undefined : notification;
    const subject = notification?.data?.subject;
    if (typeof subject === 'string') listener?.(JSON.parse(subject) as AlertSubject);
  }
  function hear({ type, detail }: Event) {
    if (type === EventType.PRESS) pass(detail.notification);
  }

  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent((event) => Promise.resolve(hear(event)));
  // iOS reports the tap that started the app as a foreground event.
  if (Platform.OS === 'android')
    notifee.getInitialNotification().then((initial) => initial && pass(initial.notification), noop);

  return (next) => {
    listener = next;
    pass(unheard);
    return () => (listener = undefined);
  };
}

/** Call it as the bundle loads: Notifee wants its background handler before any screen. */
export const createAlerts = (): Alerts => ({
  permission,
  async ask() {
    await ((await permission()) === 'inexact'
      ? notifee.openAlarmPermissionSettings()
      : notifee.requestPermission());
  },
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  async show(alert) {
    const allowed = ['granted', 'inexact'].includes(await permission());
    if (allowed) await notifee.displayNotification(await notificationOf(alert));
    return allowed;
  },
  onTap: followTaps(),
  clear: () => notifee.cancelAllNotifications(),
  subscribe: null,
  alarms: {
    pending: () => notifee.getTriggerNotificationIds(),
    cancel: (key) => notifee.cancelTriggerNotification(key),
    async set(alert, timestamp) {
      // Notifee drops an exact alarm in silence if it is not allowed. Without one it uses WorkManager, which may be late.
      const exact = (await permission()) !== 'inexact';
      // A reused id replaces a trigger only within one of those two.
      await notifee.cancelTriggerNotification(alert.key);
      await notifee.createTriggerNotification(await notificationOf(alert), {
        type: TriggerType.TIMESTAMP,
        // A time that has passed meanwhile would throw.
        timestamp: Math.max(Math.round(timestamp), Date.now() + SECOND),
        ...(exact && { alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } }),
      });
    },
  },
});
