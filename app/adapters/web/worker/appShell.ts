import { noop } from 'es-toolkit';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

/** Addresses that the server answers itself. Every other page is the app. */
export const SERVER_PATHS = /^\/(api\/|pay\/|privacy\b|transfer\b)/;

const POLICY_HEADER = 'content-security-policy';

/**
 * The content policy follows the server's settings, such as its bucket, and so can change with no new version.
 * Each opening gets the policy that was last heard, and asks for the one that the next will get.
 */
async function openApp({ request, event }: { request: Request; event: ExtendableEvent }) {
  const shell = await matchPrecache('/index.html');
  if (!shell) return fetch(request);

  const policies = await caches.open('policy');
  const latest = (await policies.match('/'))?.headers.get(POLICY_HEADER);
  const keep = (reply: Response) => (reply.ok ? policies.put('/', reply) : undefined);
  event.waitUntil(fetch('/', { method: 'HEAD' }).then(keep).catch(noop));

  const headers = new Headers(shell.headers);
  if (latest) headers.set(POLICY_HEADER, latest);
  return new Response(shell.body, { headers });
}

/** The Static Routing API, which TypeScript's own types and some browsers lack. */
interface InstallEvent extends ExtendableEvent {
  addRoutes?: (rule: { condition: object; source: 'network' }) => Promise<void>;
}

/** A request wakes the worker even if it is left to the network, and Chromium replaces a worker only while it sleeps. */
function leaveDataToNetwork(event: InstallEvent) {
  const conditions = [{ urlPattern: '/api/*' }, { urlPattern: '/transfer' }, { not: { urlPattern: '/*' } }];
  // Each by itself, since a browser refuses a condition that it does not know.
  event.waitUntil(
    Promise.allSettled(
      conditions.map(async (condition) => event.addRoutes?.({ condition, source: 'network' })),
    ),
  );
}

/** Keeps one whole version of the app on the device, so that it opens with no network. */
export function serveAppShell(build: (PrecacheEntry | string)[]) {
  precacheAndRoute(build);
  registerRoute(new NavigationRoute(openApp, { denylist: [SERVER_PATHS] }));
  self.addEventListener('install', leaveDataToNetwork);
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
