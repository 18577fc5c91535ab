/**
 * This environment picks Sentry's CommonJS builds, which spares minutes of transpiling.
 * @jest-environment node
 */
import { Unreachable } from '@online-classes/contract';
import { NativeModules } from 'react-native';
import { lazyMonitor } from '../monitor';

// Sentry's own JavaScript runs here. Only its native module, which does the sending, is replaced.
const native = (NativeModules.RNSentry = new Proxy(
  {
    initNativeSdk: jest.fn(async () => true),
    fetchNativeDeviceContexts: async () => ({
      contexts: { device: { name: 'Zubeida’s phone' } },
      user: { id: 'install-id' },
    }),
  },
  { get: (module, name) => (module[name] ??= jest.fn(async () => null)) },
));
// On any engine but Hermes, Sentry would replace Promise.
globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };

const settle = () => jest.advanceTimersByTimeAsync(1000);

test('Sentry is not loaded until it has an address, and then sends a fault with nothing of the person', async () => {
  const load = jest.fn(() => import('./sentry'));
  const monitor = lazyMonitor(load);
  monitor.configure(null);
  monitor.report(new Error('Before there is an address'));
  await settle();
  expect(load).not.toHaveBeenCalled();

  monitor.configure({ dsn: 'https://key@sentry.invalid/1', pseudonym: 'user-f00d' });
  monitor.report(new Unreachable('The server did not answer'));
  monitor.report(new Error('Asha Zubeida could not open /transfer?signature=sesame'));
  await settle();

  expect(native.initNativeSdk.mock.calls).toMatchObject([
    [
      {
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        dsn: 'https://key@sentry.invalid/1',
        enableNativeCrashHandling: true,
        enableNdk: true,
      },
    ],
  ]);
  expect(native.setUser.mock.lastCall[0]).toMatchObject({ id: 'user-f00d' });
  const envelopes = native.captureEnvelope.mock.calls.map(([base64]) => atob(base64));
  expect(envelopes).toHaveLength(1);
  expect(JSON.parse(envelopes[0].split('\n')[2])).toMatchObject({
    user: { id: 'user-f00d' },
    exception: { values: [{ type: 'Error' }] },
  });
  expect(envelopes[0]).not.toMatch(/Zubeida|sesame|install-id/);

  monitor.configure(null);
  await settle();
  expect(native.closeNativeSdk).toHaveBeenCalled();
});
