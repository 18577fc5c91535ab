import { coalesced, type ErrorCode, Refusal, SECOND } from '@online-classes/contract';
import { sortBy, takeWhile } from 'es-toolkit';
import { v4 as newId } from 'uuid';
import { createStore } from 'zustand';
import type { Storage } from '../capabilities';
import type { Bytes, LocalFile } from '../fileCapabilities';
import type { Store } from './store';

const PREFIX = 'outbox/';
const MAX_RETRY_DELAY_MS = 30 * SECOND;

/** Its bytes are in the store's `files`. */
export type QueuedFile = Omit<LocalFile, keyof Bytes> & { id: string };

export interface OutboxEntry<Payload = unknown> {
  /** Send it along, so that a repeat is harmless. */
  id: string;
  kind: string;
  /** Entries of one lane go in order. Lanes never wait for each other. */
  lane: string;
  position: number;
  payload: Payload;
  files?: QueuedFile[];
  /** Why the server said no. The entry then stays until the user retries or discards it. */
  refusal?: ErrorCode;
}

export interface OutboxHandler<Payload, Context> {
  kind: string;
  /** Takes all that is waiting in a lane at once. Otherwise `send` gets one entry. */
  batched?: boolean;
  /** `again` keeps the entries, and has the lane read afresh. */
  send(
    context: Context,
    entries: [OutboxEntry<Payload>, ...OutboxEntry<Payload>[]],
  ): Promise<'sent' | 'again'>;
}

/** An expired session, a rate limit and a fault on the server all pass, so the entry waits them out. */
const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && ![401, 429].includes(error.status);

export type Outbox = ReturnType<typeof createOutbox>;

/** Writes that must outlive a lost network and a killed app. An entry is stored first, and leaves only when confirmed. */
export function createOutbox(store: Store) {
  const read = (key: string) =>
    key.startsWith(PREFIX) ? ((store.get(key) as OutboxEntry | undefined) ?? []) : [];
  const inOrder = (all: OutboxEntry[]) => sortBy(all, ['position', 'id']);
  const write = (entry: OutboxEntry) => store.set(PREFIX + entry.id, entry);
  const entries = createStore(() => inOrder(store.keys().flatMap(read)));
  const append = (entry: Omit<OutboxEntry, 'position'>) =>
    write({ ...entry, position: (entries.getState().at(-1)?.position ?? 0) + 1 });
  const removeFiles = (files: QueuedFile[] = []) => void Promise.allSettled(files.map(store.files.remove));

  function remove(some: OutboxEntry[]) {
    for (const { id, files } of some) {
      store.remove(PREFIX + id);
      removeFiles(files);
    }
  }

  function startSending<Context>(
    context: Context,
    handlers: OutboxHandler<unknown, Context>[],
    exclusively: Storage['exclusively'],
  ) {
    const lanes = new Map<string, () => Promise<void>>();
    const waiting = () => entries.getState().filter(({ refusal }) => !refusal);
    let stopped = false;
    let failures = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function drainLane(lane: string) {
      while (!stopped) {
        const [first, ...rest] = waiting().filter((entry) => entry.lane === lane);
        const handler = handlers.find(({ kind }) => kind === first?.kind);
        if (!first || !handler) return;
        const others = handler.batched ? takeWhile(rest, ({ kind }) => kind === first.kind) : [];
        try {
          if ((await handler.send(context, [first, ...others])) === 'sent') remove([first, ...others]);
          failures = 0;
        } catch (error) {
          if (!isFinal(error)) return retryLater();
          // One that was discarded meanwhile must not come back.
          for (const entry of [first, ...others].flatMap(({ id }) => read(PREFIX + id)))
            write({ ...entry, refusal: error.code });
        }
      }
    }

    function retryLater() {
      clearTimeout(retryTimer);
      if (!stopped) retryTimer = setTimeout(drain, Math.min(SECOND * 2 ** failures++, MAX_RETRY_DELAY_MS));
    }

    function wake(lane: string) {
      const run = lanes.get(lane) ?? coalesced(() => exclusively(PREFIX + lane, () => drainLane(lane)));
      lanes.set(lane, run);
      return run();
    }

    function drain() {
      for (const { lane } of waiting()) void wake(lane);
    }

    const unsubscribe = store.subscribe((key) => {
      if (!key.startsWith(PREFIX)) return;
      const changed = [read(key)].flat();
      entries.setState((all) => inOrder([...all.filter(({ id }) => PREFIX + id !== key), ...changed]), true);
      for (const { lane } of changed) void wake(lane);
    });
    drain();

    return {
      drain,
      stop() {
        stopped = true;
        clearTimeout(retryTimer);
        unsubscribe();
      },
    };
  }

  return {
    entries,
    startSending,
    /** Throws if the device cannot store the entry. */
    add<Payload>({ kind }: OutboxHandler<Payload, never>, lane: string, payload: Payload, id = newId()) {
      append({ id, kind, lane, payload });
    },
    /** Like `add`, with the entry's own copy of each file, since what a picker gives does not outlive the app. */
    async addWithFiles<Payload>(
      { kind }: OutboxHandler<Payload, never>,
      lane: string,
      payload: Payload,
      picked: LocalFile[],
      id = newId(),
    ) {
      const files: QueuedFile[] = [];
      try {
        for (const { name, type, size, ...bytes } of picked) {
          const file = { id: newId(), name, type, size };
          files.push(file);
          await store.files.set(file, bytes);
        }
        append({ id, kind, lane, payload, files });
      } catch (error) {
        removeFiles(files);
        throw error;
      }
    },
    retry: (some: OutboxEntry[]) => some.forEach((entry) => write({ ...entry, refusal: undefined })),
    discard: remove,
  };
}
