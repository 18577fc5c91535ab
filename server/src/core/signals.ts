import { EventEmitter, once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@online-classes/contract';
import { chunk, noop } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';

/** `users`: these people have new events. `rooms`: something changed in these live classes. */
const CHANNELS = ['users', 'rooms'] as const;
export type Channel = (typeof CHANNELS)[number];

/** NOTIFY carries under 8,000 bytes. */
const IDS_PER_SIGNAL = 200;

export type Signals = ReturnType<typeof listenForSignals>;

/** The statement that sends a signal. */
export function signalling(channel: Channel, ids: string[]) {
  const payloads = chunk(ids, IDS_PER_SIGNAL).map((some) => some.join());
  return sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) as payload`;
}

/** A signal only says where to look. After a gap in listening, listeners hear `'all'` and look everywhere. */
export function listenForSignals(url: string, log: FastifyBaseLogger) {
  const emitter = new EventEmitter<Record<Channel, [ids: string[] | 'all']>>();
  const stopping = new AbortController();
  const { signal } = stopping;

  async function listenUntilLost() {
    const client = new pg.Client({
      connectionString: url,
      keepAlive: true,
      connectionTimeoutMillis: 5 * SECOND,
    });
    client.on('error', noop);
    client.on('notification', ({ channel, payload = '' }) =>
      emitter.emit(channel as Channel, payload.split(',')),
    );
    try {
      await client.connect();
      await client.query(CHANNELS.map((channel) => `listen ${channel}`).join(';'));
      for (const channel of CHANNELS) emitter.emit(channel, 'all');
      await once(client, 'end', { signal });
    } catch (error) {
      if (!signal.aborted) log.warn(error, 'Lost the database connection that wakes sockets');
    } finally {
      await client.end();
    }
  }

  async function keepListening() {
    while (!signal.aborted) {
      await listenUntilLost();
      await pause(SECOND, undefined, { signal }).catch(noop);
    }
  }
  const listening = keepListening();

  return {
    on(channel: Channel, listener: (ids: string[] | 'all') => void) {
      emitter.on(channel, listener);
    },
    async stop() {
      stopping.abort();
      await listening;
    },
  };
}
