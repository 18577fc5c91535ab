import { type Client, faultReportDsn, type Monitoring, system } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import type { Capabilities } from '../capabilities';
import type { Store } from './store';

const KEY = 'monitoring';

type Reporter = Pick<Monitoring, 'pseudonym'>;

/** The server says whether faults are reported. Its last word is kept, so that a crash on launch is reported too. */
export function createMonitoring({ monitor, network }: Capabilities, store: Store) {
  const known = (): Reporter | null => store.get(KEY) ?? null;
  let asking: Client | undefined;

  const configure = (monitoring: Reporter | null) =>
    monitor.configure(monitoring && { ...monitoring, dsn: faultReportDsn(network.serverUrl) });

  function apply(monitoring: Reporter | null) {
    if (monitoring) store.set(KEY, monitoring);
    else store.remove(KEY);
    configure(monitoring);
  }
  if (known()) configure(known());

  return {
    signedIn(call: Client) {
      asking = call;
      call(system.monitoring)
        .then(({ monitoring }) => asking === call && apply(monitoring))
        .catch(noop);
    },
    signedOut() {
      asking = undefined;
      if (known()?.pseudonym) apply({});
    },
  };
}
