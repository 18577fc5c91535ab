import { PushToken } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import type { AlertPermission, Alerts } from '../../src/capabilities';
import { display, reader, tap } from './alertRecords';

const PERMISSIONS = { default: 'askable', denied: 'blocked', granted: 'granted' } as const;

/** Plain HTTP has none of these, and nor has an iPhone until the app is on its Home Screen. */
const supported = () => 'serviceWorker' in navigator && 'Notification' in window && 'PushManager' in window;

const permission = (): AlertPermission =>
  supported() ? PERMISSIONS[Notification.permission] : 'unsupported';

const registered = async () => (supported() ? navigator.serviceWorker.getRegistration() : undefined);

async function unsubscribe({ pushManager }: ServiceWorkerRegistration) {
  await (await pushManager.getSubscription())?.unsubscribe();
}

export const alerts: Alerts = {
  permission: () => Promise.resolve(permission()),
  ask: () => Notification.requestPermission().then(noop),
  openSettings: null,
  alarms: null,

  async show(alert) {
    const registration = await registered();
    if (!registration?.active || permission() !== 'granted') return false;
    await display(registration, alert);
    return true;
  },

  onTap(listener) {
    if (!supported()) return noop;
    const look = () => void tap.take().then((subject) => subject && listener(subject), noop);
    function hear({ data }: MessageEvent) {
      if (data === tap.message) look();
    }
    navigator.serviceWorker.addEventListener('message', hear);
    look();
    return () => navigator.serviceWorker.removeEventListener('message', hear);
  },

  async subscribe(applicationServerKey, signedIn) {
    await reader.set(signedIn);
    const { pushManager } = await navigator.serviceWorker.ready;
    const subscription = await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
    return PushToken.parse(subscription.toJSON());
  },

  async clear() {
    await reader.forget();
    const registration = await registered();
    if (!registration) return;
    for (const shown of await registration.getNotifications()) shown.close();
    // Not waited for, since it talks to the push service.
    unsubscribe(registration).catch(noop);
  },
};
