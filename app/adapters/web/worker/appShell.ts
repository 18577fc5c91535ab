import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

/** Addresses that the server answers itself. Every other page is the app. */
export const SERVER_PATHS = /^\/(api\/|pay\/|transfer\b)/;

/** Keeps one whole version of the app on the device, so that it opens with no network. */
export function serveAppShell(build: (PrecacheEntry | string)[]) {
  precacheAndRoute(build);
  registerRoute(
    new NavigationRoute(async ({ request }) => (await matchPrecache('/index.html')) ?? fetch(request), {
      denylist: [SERVER_PATHS],
    }),
  );
  self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

  // Taking over deletes the last version's files, and another tab may be in the middle of a test on them.
  async function takeOver({ ports: [asker] }: ExtendableMessageEvent) {
    const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
    asker?.postMessage(tabs.length <= 1);
    if (tabs.length <= 1) void self.skipWaiting();
  }
  self.addEventListener('message', (event) => {
    if ((event.data as { type?: string } | null)?.type === 'takeOver') event.waitUntil(takeOver(event));
  });
}
