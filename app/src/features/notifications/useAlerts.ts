import { type Notification, notifications } from '@online-classes/contract';
import { isEqual, noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { AlertSubject } from '../../capabilities';
import { useAccount, useCapabilities, useDevice, useOnline } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { appIsInFront } from '../../core/useInView';
import { useFeedback } from '../../ui';
import { alertOf } from './alert';
import { describe } from './describe';
import { hasRung } from './localReminders';
import { useUnread } from './queries';
import { notificationWording } from './wording';

const CURSOR_KEY = 'alertCursor';

export interface OpenScreen {
  name: string;
  params?: object;
  /** A class or a test, which nothing should cover. */
  immersive: boolean;
}

/** Marks a notification as read, and opens the thing that it is about. */
export function useOpenNotification() {
  const [wording, format] = [useStrings(notificationWording), useFormat()];
  const { write } = useAccount();
  const go = useGo();
  return ({ id, content }: Omit<AlertSubject, 'userId'>) => {
    // Offline it simply stays unread.
    if (id) write(notifications.markRead, { body: { id } }).catch(noop);
    go.to(...describe(content, wording, format).opens);
  };
}

export function useAlertTaps() {
  const { alerts } = useCapabilities();
  const { session } = useAccount();
  const open = useOpenNotification();
  const onTap = useEffectEvent((subject: AlertSubject) => {
    if (subject.userId === session.userId) open(subject);
  });
  useEffect(() => alerts.onTap((subject) => onTap(subject)), [alerts]);
}

function usePresenter(openScreen: () => OpenScreen | undefined) {
  const [wording, format] = [useStrings(notificationWording), useFormat()];
  const device = useDevice();
  const { session, store } = useAccount();
  const { toast } = useFeedback();

  return ({ id, content }: Notification) =>
    device.alerts.as(session, async (alerts) => {
      const screen = appIsInFront() ? openScreen() : undefined;
      const { opens } = describe(content, wording, format);
      if (content.type === 'chat' && isEqual(opens, [screen?.name, screen?.params])) return;

      const alert = alertOf({ id, content, userId: session.userId }, wording, format);
      const shown = (await hasRung(store, alerts.alarms, alert)) || (await alerts.show(alert));
      if (!shown && !screen?.immersive) toast(alert.body);
    });
}

/** Alerts once to each new notification, whether the socket, polling or a return to the app brought word of it. */
export function useArrivingAlerts(openScreen: () => OpenScreen | undefined) {
  const { call, store, capabilities } = useAccount();
  const present = usePresenter(openScreen);
  const newest = useUnread()?.cursor;
  const online = useOnline();

  const collect = useEffectEvent(async () => {
    const stored = () => (store.get(CURSOR_KEY) as number | undefined) ?? 0;
    while (stored() !== newest) {
      const after = stored();
      const { cursor, alerts } = await call(notifications.collectAlerts, { body: { after } });
      // Another run has shown some of these meanwhile.
      if (stored() !== after) continue;
      store.set(CURSOR_KEY, cursor);
      await Promise.all(alerts.map(present));
      return;
    }
  });

  useEffect(() => {
    if (online && newest !== undefined)
      capabilities.storage.exclusively('alerts', () => collect()).catch(noop);
  }, [capabilities, newest, online]);
}
