import { expect } from '@playwright/test';

/** Options for `open`: alerts are allowed, and the browser's push service is the test's own, or out of reach. */
export const withAlerts = (token, before) => ({
  permissions: ['notifications'],
  serviceWorkers: 'allow',
  async before(page) {
    await page.context().addInitScript((given) => {
      if (!isSecureContext) return;
      // Chromium forgets a notification if the tray is read while it is being shown, so the two take turns.
      const { showNotification } = ServiceWorkerRegistration.prototype;
      ServiceWorkerRegistration.prototype.showNotification = function (...what) {
        return navigator.locks.request('tray', () => showNotification.apply(this, what));
      };
      PushManager.prototype.subscribe = async () =>
        given ? { toJSON: () => given } : Promise.reject(new DOMException('No push service', 'AbortError'));
    }, token);
    await before?.(page);
  },
});

/** The system's notifications of one browser, which are there with no page open. */
export async function trayOf({ page }) {
  const context = page.context();
  const { origin } = new URL(page.url());
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  const [worker] = context.serviceWorkers();
  await worker.evaluate(() => {
    self.pushesHandled = 0;
    const { waitUntil } = PushEvent.prototype;
    PushEvent.prototype.waitUntil = function (work) {
      waitUntil.call(
        this,
        work.then(() => self.pushesHandled++),
      );
    };
  });

  return {
    bodies: () =>
      worker.evaluate(() =>
        navigator.locks.request('tray', async () =>
          (await self.registration.getNotifications()).map(({ body }) => body),
        ),
      ),

    /** The last step of a push, from the browser to the worker, which no test can make a real service take. */
    async deliver(message) {
      const blank = await context.newPage();
      const devTools = await context.newCDPSession(blank);
      const known = new Promise((resolve) =>
        devTools.on(
          'ServiceWorker.workerRegistrationUpdated',
          ({ registrations: [ours] }) => ours && resolve(ours),
        ),
      );
      await devTools.send('ServiceWorker.enable');
      const { registrationId } = await known;
      const handled = () => worker.evaluate(() => self.pushesHandled);
      const before = await handled();
      await devTools.send('ServiceWorker.deliverPushMessage', {
        origin,
        registrationId,
        data: JSON.stringify(message),
      });
      await expect.poll(handled).toBe(before + 1);
    },

    tap: () =>
      worker.evaluate(async () => {
        const [notification] = await self.registration.getNotifications();
        const click = new NotificationEvent('notificationclick', { notification });
        // Only a real click may open or focus a window, so that last step fails here.
        await new Promise((resolve) =>
          self.dispatchEvent(Object.assign(click, { waitUntil: resolve })),
        ).catch(() => {});
      }),
  };
}
