import { createStore, del, get, set, update } from 'idb-keyval';
import type { Alert, AlertSubject, PushReader } from '../../src/capabilities';

// What the page and the service worker share about alerts.

const records = createStore('online-classes-alerts', 'records');

/** It is forgotten at sign-out, which the server may not hear of for days. */
export const reader = {
  get: () => get<PushReader>('reader', records),
  set: (signedIn: PushReader) => set('reader', signedIn, records),
  forget: () => del('reader', records),
};

/** A tap waits here for a page, which may have to start first. */
export const tap = {
  message: 'alert-tapped',
  keep: (subject: AlertSubject) => set('tap', subject, records),
  async take() {
    let taken: AlertSubject | undefined;
    await update<AlertSubject | undefined>('tap', (kept) => void (taken = kept), records);
    return taken;
  },
};

export const display = (registration: ServiceWorkerRegistration, { key, title, body, subject }: Alert) =>
  registration.showNotification(title, { tag: key, body, data: subject, icon: '/icon-192.png' });
