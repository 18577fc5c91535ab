import type { PushMessage } from '@online-classes/contract';
import type { AlertSubject } from '../../../src/capabilities';
import { createFormat, formatStrings } from '../../../src/core/i18n/format';
import { alertOf } from '../../../src/features/notifications/alert';
import { notificationWording } from '../../../src/features/notifications/wording';
import { display, reader, tap } from '../alertRecords';

declare const self: ServiceWorkerGlobalScope;

export function handlePushes() {
  async function show(message: PushMessage) {
    const signedIn = await reader.get();
    if (signedIn?.userId !== message.userId) return;
    const format = createFormat(formatStrings[signedIn.language], Date.now);
    await display(self.registration, alertOf(message, notificationWording[signedIn.language], format));
  }

  async function open(subject: AlertSubject) {
    await tap.keep(subject);
    const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
    page?.postMessage(tap.message);
    await (page ? page.focus() : self.clients.openWindow('/'));
  }

  self.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(show(event.data.json() as PushMessage));
  });
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(open(event.notification.data as AlertSubject));
  });
}
