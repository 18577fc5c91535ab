import { registerSW } from 'virtual:pwa-register';
import { createStore } from 'zustand';
import type { Updates } from '../../src/capabilities';

const REGISTER_AFTER_MS = 1500;

/** Installs the service worker, which then fetches each new version in the background. */
export function createUpdates(): Updates {
  const ready = createStore(() => false);

  /** On a slow device the very first worker is reported as waiting too, though there is none for it to replace. */
  async function offerIfNewer() {
    const { waiting, active } = await navigator.serviceWorker.ready;
    if (waiting && waiting !== active) ready.setState(true);
  }

  const register = () =>
    registerSW({
      onNeedRefresh: () => void offerIfNewer(),
      // A browser looks for a new version only when a page loads, and an installed app stays open for days.
      onRegisteredSW: (_, registration) =>
        document.addEventListener(
          'visibilitychange',
          () => document.hidden || void Promise.allSettled([registration?.update()]),
        ),
    });
  // Installing fetches the whole app, which would hold up the first screen's own requests.
  setTimeout(register, REGISTER_AFTER_MS);

  return {
    isReady: ready.getState,
    subscribe: ready.subscribe,
    async apply() {
      const { messageSW } = await import('workbox-window');
      const { waiting } = await navigator.serviceWorker.ready;
      navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
      if (!waiting) location.reload();
      return !waiting || ((await messageSW(waiting, { type: 'takeOver' })) as boolean);
    },
  };
}
