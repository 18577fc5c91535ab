import type { Monitor } from '../src/capabilities';

/** What Sentry's libraries for the browser and the phone have in common. */
export interface SentryLibrary {
  start: (dsn: string) => void;
  close: () => unknown;
  setUser: (user: { id?: string }) => void;
  captureException: (error: unknown) => unknown;
}

/** Being offline or refused is no fault, and pdf.js leaks the last one whenever a URL expires and is renewed. */
export const EXPECTED_ERRORS = [/^(Unreachable|Refusal|AbortError|ResponseException):/];

/** Sentry's code is not even loaded until there is an address. */
export function lazyMonitor(load: () => Promise<SentryLibrary>): Monitor {
  let address: string | undefined;
  let running: Promise<SentryLibrary | undefined> = Promise.resolve(undefined);

  async function restart(previous: SentryLibrary | undefined, dsn: string | undefined) {
    await previous?.close();
    if (!dsn) return undefined;
    const sentry = await load();
    sentry.start(dsn);
    return sentry;
  }

  return {
    configure(monitoring) {
      if (monitoring?.dsn !== address) {
        address = monitoring?.dsn;
        // The app goes on without it if it cannot be loaded, and tries again when it is next configured.
        running = running.then((previous) => restart(previous, address)).catch(() => (address = undefined));
      }
      void running.then((sentry) => sentry?.setUser({ id: monitoring?.pseudonym }));
    },
    report: (error) => void running.then((sentry) => sentry?.captureException(error)),
  };
}
