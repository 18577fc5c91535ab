import { LRUCache } from 'lru-cache';

export type Memo = ReturnType<typeof createMemo>;

/** Spares one server from repeating itself. It is never the truth about anything. */
export function createMemo() {
  const values = new LRUCache<string, object>({ max: 200 });
  const running = new Map<string, Promise<unknown>>();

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

  return { share, remember };
}
