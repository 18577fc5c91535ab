import { limitAsync, noop } from 'es-toolkit';
import type { Alerts } from '../capabilities';
import type { SessionKey } from './connection';

/** Changes the device's alerts one step at a time, so that nothing begun before a sign-out outlasts it. */
export function createAlertTurns(alerts: Alerts, currentSession: () => SessionKey | undefined) {
  const inTurn = limitAsync((work: () => Promise<void>) => work(), 1);

  return {
    /** Runs `work` unless the session has ended by its turn. It must not wait for the network. */
    as: (session: SessionKey, work: (alerts: Alerts) => Promise<void>) =>
      inTurn(async () => {
        if (currentSession()?.name === session.name) await work(alerts);
      }),
    clear: () => void inTurn(alerts.clear).catch(noop),
  };
}
