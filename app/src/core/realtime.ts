import { coalesced, type EventBatch, events, SECOND } from '@online-classes/contract';
import { noop, random } from 'es-toolkit';
import type { Account } from './account';

const POLL_EVERY_MS = 4 * SECOND;
const MAX_RECONNECT_DELAY_MS = 60 * SECOND;

/** Devices that lost the server together should not all return together. */
const roughly = (ms: number) => random(0.75 * ms, 1.25 * ms);

type Needs = Pick<Account, 'call' | 'openSocket' | 'store' | 'online'> & {
  invalidate: (key: string[]) => unknown;
};

/** Follows the account's event cursor by WebSocket, and by polling whenever the socket is down. */
export function followEvents({ call, openSocket, store, online, invalidate }: Needs) {
  let cursor = (store.get('cursor') as number | undefined) ?? 0;
  let socket: { close: () => void } | undefined;
  let socketWorks = false;
  let failures = 0;
  let stopped = false;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function receive(batch: EventBatch) {
    if (stopped || batch.cursor === cursor) return;
    cursor = batch.cursor;
    store.set('cursor', cursor);
    for (const { topic, spreadMs } of batch.events)
      setTimeout(() => invalidate(topic), Math.random() * spreadMs);
  }

  const poll = coalesced(() => call(events.poll, { query: { after: cursor } }).then(receive, noop));

  function connect() {
    clearTimeout(reconnectTimer);
    socket?.close();
    socketWorks = false;
    socket = openSocket(
      events.socket,
      { query: { after: cursor } },
      {
        onMessage(batch) {
          socketWorks = true;
          failures = 0;
          receive(batch);
        },
        onLost() {
          socketWorks = false;
          void poll();
          reconnectTimer = setTimeout(
            connect,
            roughly(Math.min(SECOND * 2 ** failures++, MAX_RECONNECT_DELAY_MS)),
          );
        },
      },
    );
  }

  const pollTimer = setInterval(() => {
    if (!socketWorks || !online.getState()) void poll();
  }, roughly(POLL_EVERY_MS));
  connect();

  return {
    /** After sleep or a change of network, the old socket may be dead without knowing it. */
    check: () => {
      void poll();
      connect();
    },
    stop() {
      stopped = true;
      clearInterval(pollTimer);
      clearTimeout(reconnectTimer);
      socket?.close();
    },
  };
}
