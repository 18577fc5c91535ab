import {
  type Client,
  type Endpoint,
  type InputOf,
  isRefusal,
  type ReplyOf,
  type Topic,
  topicKey,
} from '@online-classes/contract';
import { createStore as createState, type StoreApi } from 'zustand';
import type { Capabilities } from '../capabilities';
import type { Connection, SessionKey, SocketListeners } from './connection';
import { createOutbox, type Outbox, type OutboxHandler } from './outbox';
import { createQueryCache } from './queryCache';
import { followEvents } from './realtime';
import type { ServerClock } from './serverClock';
import { createStore, type Store } from './store';

/** All that belongs to the signed-in person. Nothing in it is shared with the next one. */
export interface Account {
  session: SessionKey;
  capabilities: Capabilities;
  clock: ServerClock;
  online: Connection['online'];
  store: Store;
  outbox: Outbox;
  /** How far each running transfer has come, from 0 to 1, by its file's id. */
  progress: StoreApi<Record<string, number>>;
  /** What makes a request this person's, for one that `call` cannot make. */
  headers: () => Promise<Record<string, string>>;
  cache: ReturnType<typeof createQueryCache>;
  call: Client;
  /** Like `call`, and resolves once the screens of the endpoint's feature show the change. */
  write: Client;
  refresh: (topic: Topic) => Promise<void>;
  openSocket: <E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    listeners: SocketListeners<ReplyOf<E>>,
  ) => ReturnType<Connection['openSocket']>;
}

export type QueuedWrite<Payload = unknown> = OutboxHandler<Payload, Account>;

export interface AccountNeeds {
  capabilities: Capabilities;
  connection: Connection;
  clock: ServerClock;
  queuedWrites: QueuedWrite[];
  onExpired: () => void;
}

export const storeOf = ({ storage }: Capabilities, userId: string) =>
  createStore(storage, `account/${userId}/`);

export function openAccount(
  session: SessionKey,
  { capabilities, connection, clock, queuedWrites, onExpired }: AccountNeeds,
) {
  const store = storeOf(capabilities, session.userId);
  const cache = createQueryCache(store);
  const client = connection.clientFor(session);

  const call: Client = (endpoint, ...input) =>
    client(endpoint, ...input).catch((error: unknown) => {
      if (isRefusal(error, 'not_signed_in')) onExpired();
      throw error;
    });

  const account: Account = {
    session,
    capabilities,
    clock,
    online: connection.online,
    store,
    outbox: createOutbox(store),
    progress: createState(() => ({})),
    headers: () => connection.headersFor(session),
    cache,
    call,
    async write(endpoint, ...input) {
      const reply = await call(endpoint, ...input);
      await cache.invalidate([endpoint.feature]);
      return reply;
    },
    refresh: (topic) => cache.invalidate(topicKey(topic)),
    openSocket: (...details) => connection.openSocket(session, ...details),
  };

  const sender = account.outbox.startSending(account, queuedWrites, capabilities.storage.exclusively);
  const realtime = followEvents({ ...account, invalidate: cache.invalidate });

  return {
    account,
    /** The server may be reachable again, or the app is back in front. */
    checkConnection: realtime.check,
    catchUp() {
      sender.drain();
      void cache.refetchStale();
    },
    close() {
      realtime.stop();
      sender.stop();
      store.seal();
      cache.client.clear();
    },
  };
}
