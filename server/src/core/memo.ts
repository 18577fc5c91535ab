import { setImmediate as endOfTurn, setTimeout as pause } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';

const MAX_BATCH = 500;
/** A batch that hangs on a dead connection must not hold up those behind it. */
const MAX_WAIT_MS = 50;

interface Batch<Item, Result> {
  filling: boolean;
  items: Item[];
  results: Promise<Result[]>;
}

export type Memo = ReturnType<typeof createMemo>;

/** Spares one server from repeating itself. It is never the truth about anything. */
export function createMemo() {
  const values = new LRUCache<string, object>({ max: 200 });
  const running = new Map<string, Promise<unknown>>();
  const batches = new Map<string, Batch<unknown, unknown>>();

  /** Callers that arrive while the work is running get its result. */
  function share<T>(key: string, work: () => Promise<T>) {
    if (!running.has(key))
      running.set(
        key,
        work().finally(() => running.delete(key)),
      );
    return running.get(key) as Promise<T>;
  }

  /** For a value that never changes under its key: put a revision in the key. */
  async function remember<T extends object>(key: string, load: () => Promise<T>) {
    const value = (values.get(key) as T | undefined) ?? (await share(key, load));
    values.set(key, value);
    return value;
  }

  /** Items that arrive while one batch is running make up the next. `work` answers them in their order. */
  async function batch<Item, Result>(key: string, item: Item, work: (items: Item[]) => Promise<Result[]>) {
    let next = batches.get(key) as Batch<Item, Result> | undefined;
    if (!next?.filling || next.items.length >= MAX_BATCH) {
      const filling: Batch<Item, Result> = {
        filling: true,
        items: [],
        // Waiting for the end of this turn of the event loop lets in the requests that have already arrived.
        results: Promise.race([
          Promise.allSettled([next?.results]),
          pause(MAX_WAIT_MS, undefined, { ref: false }),
        ])
          .then(() => endOfTurn())
          .then(() => {
            filling.filling = false;
            return work(filling.items);
          }),
      };
      batches.set(key, (next = filling));
    }
    const position = next.items.push(item) - 1;
    return (await next.results)[position];
  }

  return { share, remember, batch };
}
