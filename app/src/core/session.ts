import { accounts, coalesced, isRefusal, type User } from '@online-classes/contract';
import { isEqual, noop } from 'es-toolkit';
import { v4 as newId } from 'uuid';
import type { Capabilities } from '../capabilities';
import { storeOf } from './account';
import type { Connection, SessionKey } from './connection';
import { QUERY_CACHE_KEY } from './queryCache';
import type { Store } from './store';

export interface StoredSession extends SessionKey {
  user: User;
}

export const SESSION_KEY = 'session';

/** Signing in and out. The stored session is the truth, so every tab follows the same one. */
export function createSessions(capabilities: Capabilities, connection: Connection, store: Store) {
  const { secrets } = capabilities;
  const current = () => store.get(SESSION_KEY) as StoredSession | undefined;
  const unrevoked = () => (store.get('unrevoked') as SessionKey[] | undefined) ?? [];

  let passing = false;

  async function revoke(session: SessionKey) {
    if (current()?.userId !== session.userId) await storeOf(capabilities, session.userId).wipe();
    await connection
      .clientFor(session)(accounts.signOut)
      .catch((error: unknown) => {
        if (!isRefusal(error, 'not_signed_in')) throw error;
      });
    await secrets?.remove(session.name);
    store.set(
      'unrevoked',
      unrevoked().filter(({ name }) => name !== session.name),
    );
  }

  /** What fails here, for want of a network, stays on the list for the next time. */
  const finishSignOuts = coalesced(async () => {
    for (const session of unrevoked()) await revoke(session).catch(noop);
  });

  return {
    current,
    finishSignOuts,

    async signIn(idToken: string) {
      await finishSignOuts();
      const { user, token } = await connection.clientFor()(accounts.signIn, {
        body: { idToken, keepIn: secrets ? 'token' : 'cookie' },
      });
      const name = newId();
      if (token) await secrets?.set(name, token);
      // The server revoked the cookie that this one replaced, and trying again would now end the new session.
      else store.remove('unrevoked');
      store.set(SESSION_KEY, { name, userId: user.id, user } satisfies StoredSession);
    },

    signOut({ name, userId }: SessionKey) {
      store.set('unrevoked', [...unrevoked(), { name, userId }]);
      store.remove(SESSION_KEY);
      void finishSignOuts();
    },

    /** Unsent work stays, for the same person's next sign-in. */
    expire({ name, userId }: SessionKey) {
      // The account that a session leaves is refused from that moment, which is no sign that the session has ended.
      if (passing || current()?.name !== name || current()?.userId !== userId) return;
      store.remove(SESSION_KEY);
      void Promise.allSettled([
        secrets?.remove(name),
        storeOf(capabilities, userId).documents.removeItem(QUERY_CACHE_KEY),
      ]);
    },

    /** Follows the session to the account that a one-time code passes it to. */
    async become(claim: Promise<User>) {
      passing = true;
      const user = await claim.finally(() => (passing = false));
      const session = current();
      if (!session) return;
      store.set(SESSION_KEY, { ...session, userId: user.id, user });
      void storeOf(capabilities, session.userId).wipe();
    },

    updateUser(user: User) {
      const session = current();
      if (session?.userId === user.id && !isEqual(session.user, user))
        store.set(SESSION_KEY, { ...session, user });
    },
  };
}
