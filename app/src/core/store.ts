import { Refusal } from '@online-classes/contract';
import { useSyncExternalStore } from 'react';
import { v4 as newId } from 'uuid';
import type { Storage } from '../capabilities';
import type { Bytes } from '../fileCapabilities';

export type Store = ReturnType<typeof createStore>;

export interface KeptFile {
  id: string;
  type?: string;
}

/** One owner's part of the device's storage. Small values are JSON, and keep their identity until they change. */
export function createStore({ values, documents, files }: Storage, prefix: string) {
  const parsed = new Map<string, { text: string; value: unknown }>();
  const isOurs = (key: string) => key.startsWith(prefix);
  // iOS plays a local video only if its extension says what it is.
  const fileKey = ({ id, type }: KeptFile) => `${prefix}${id}${type?.startsWith('video/') ? '.mp4' : ''}`;
  let sealed = false;

  return {
    get(key: string): unknown {
      const text = values.get(prefix + key);
      if (text === undefined) parsed.delete(key);
      else if (parsed.get(key)?.text !== text) parsed.set(key, { text, value: JSON.parse(text) });
      return parsed.get(key)?.value;
    },
    set(key: string, value: unknown) {
      if (!sealed) values.set(prefix + key, JSON.stringify(value));
    },
    remove: (key: string) => values.remove(prefix + key),
    keys: () =>
      values
        .keys()
        .filter(isOurs)
        .map((key) => key.slice(prefix.length)),
    subscribe: (listener: (key: string) => void) =>
      values.subscribe((key) => {
        if (isOurs(key)) listener(key.slice(prefix.length));
      }),

    documents: {
      getItem: (key: string) => documents.get(prefix + key),
      setItem: (key: string, text: string) =>
        sealed ? Promise.resolve() : documents.set(prefix + key, text),
      removeItem: (key: string) => documents.remove(prefix + key),
    },

    /** This device's copies of files, under the ids that the server knows them by. */
    files: {
      get: (file: KeptFile) => files.get(fileKey(file)),
      async set(file: KeptFile, bytes: Bytes) {
        if (sealed) return;
        await files
          .set(fileKey(file), bytes)
          .catch((cause: unknown) => Promise.reject(new Refusal('device_full', { cause })));
      },
      remove: (file: KeptFile) => files.remove(fileKey(file)),
    },

    /** Ignores writes from now on, so that a reply that arrives after sign-out leaves nothing behind. */
    seal() {
      sealed = true;
    },
    async wipe() {
      for (const key of values.keys().filter(isOurs)) values.remove(key);
      await Promise.all((await documents.keys()).filter(isOurs).map(documents.remove));
      await Promise.all((await files.keys()).filter(isOurs).map(files.remove));
    },
  };
}

export const useStored = (store: Store, key: string) =>
  useSyncExternalStore(store.subscribe, () => store.get(key));

/** A random id, made when it is first asked for. */
export function lastingId(store: Store, key: string) {
  if (!store.get(key)) store.set(key, newId());
  return store.get(key) as string;
}
