import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { createStore as createState } from 'zustand';
import type { Capabilities } from '../capabilities';
import { type Account, openAccount, type QueuedWrite } from './account';
import { createAlertTurns } from './alerts';
import { createConnection } from './connection';
import { createMonitoring } from './monitoring';
import { createServerClock } from './serverClock';
import { createSessions, SESSION_KEY } from './session';
import { createStore } from './store';
import type { User } from '@online-classes/contract';

export type Device = ReturnType<typeof createDevice>;

export interface SignedIn {
  account: Account;
  user: User;
}

/** What outlives a sign-in: the clock, the connection, and which account is open. */
export function createDevice(capabilities: Capabilities, queuedWrites: QueuedWrite[]) {
  const store = createStore(capabilities.storage, 'device/');
  const clock = createServerClock(capabilities.clock, store);
  const connection = createConnection(capabilities, clock);
  const sessions = createSessions(capabilities, connection, store);
  const alerts = createAlertTurns(capabilities.alerts, sessions.current);
  const monitoring = createMonitoring(capabilities, store);
  const signedIn = createState<SignedIn | null>(() => null);
  let open: ReturnType<typeof openAccount> | undefined;

  function closeAccount() {
    open?.close();
    open = undefined;
  }

  function followSession() {
    const session = sessions.current();
    const { name, userId } = open?.account.session ?? {};
    const changed = open !== undefined && (name !== session?.name || userId !== session?.userId);
    if (changed) closeAccount();
    // Also on starting signed out, since the app may have been killed half-way through a sign-out.
    if (changed || !session) {
      alerts.clear();
      monitoring.signedOut();
      capabilities.storage.files.clearTemporary?.().catch(noop);
    }
    if (!session) return signedIn.setState(null, true);
    if (!open) {
      open = openAccount(session, {
        capabilities,
        connection,
        clock,
        queuedWrites,
        onExpired: () => sessions.expire(session),
      });
      monitoring.signedIn(open.account.call);
    }
    signedIn.setState({ account: open.account, user: session.user }, true);
  }

  const appState = AppState.addEventListener('change', (state) => {
    clock.setMaySleep(state !== 'active');
    if (state !== 'active') return;
    open?.checkConnection();
    open?.catchUp();
  });
  const cleanUps = [
    closeAccount,
    () => appState.remove(),
    capabilities.network.onChange(() => {
      open?.checkConnection();
      void sessions.finishSignOuts();
    }),
    connection.online.subscribe((online) => {
      if (!online) return;
      open?.catchUp();
      void sessions.finishSignOuts();
    }),
    store.subscribe((key) => {
      if (key === SESSION_KEY) followSession();
    }),
  ];
  followSession();
  void sessions.finishSignOuts();

  return {
    capabilities,
    store,
    clock,
    connection,
    sessions,
    alerts,
    signedIn,
    stop: () => cleanUps.forEach((cleanUp) => cleanUp()),
  };
}
