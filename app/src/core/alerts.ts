import { noop } from 'es-toolkit';
import type { Alerts } from '../capabilities';
import type { SessionKey } from './connection';

/** Changes the device's alerts one step at a time, so that nothing begun before a sign-out outlasts it. */
export function createAlertTurns(alerts: Alerts, currentSession: () => SessionKey | undefined) {
  let last = Promise.resolve();
  function inTurn(work: () => Promise<void>) {
    const turn = last.then(work);
    last = turn.catch(noop);
    return turn;
  }

  return {
    /** Runs `work` unless the session has ended by its turn. It must not wait for the network. */
    as: (session: SessionKey, work: (alerts: Alerts) => Promise<void>) =>
      inTurn(async () => {
        if (currentSession()?.name === session.name) await work(alerts);
      }),
    clear: () => void inTurn(alerts.clear).catch(noop),
  };
}
