import { type Client, type Monitoring, system } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import type { Monitor } from '../capabilities';
import type { Store } from './store';

const KEY = 'monitoring';

/** The server says whether faults are reported. Its last word is kept, so that a crash on launch is reported too. */
export function createMonitoring(monitor: Monitor, store: Store) {
  const known = () => (store.get(KEY) ?? null) as Monitoring | null;
  let asking: Client | undefined;

  function apply(monitoring: Monitoring | null) {
    if (monitoring) store.set(KEY, monitoring);
    else store.remove(KEY);
    monitor.configure(monitoring);
  }
  monitor.configure(known());

  return {
    signedIn(call: Client) {
      asking = call;
      call(system.monitoring)
        .then(({ monitoring }) => asking === call && apply(monitoring))
        .catch(noop);
    },
    signedOut() {
      asking = undefined;
      const monitoring = known();
      if (monitoring?.pseudonym) apply({ dsn: monitoring.dsn });
    },
  };
}
