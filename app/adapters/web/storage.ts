import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Storage } from '../../src/capabilities';
import { observable } from '../observable';
import { createFileShelf } from './fileShelf';

/** localStorage writes at once but holds only about 5 MB, so documents go to IndexedDB. */
export function createStorage(): Storage {
  const documents = createStore('online-classes', 'documents');
  const values = observable({
    get: (key) => localStorage.getItem(key) ?? undefined,
    set: (key, value) => localStorage.setItem(key, value),
    remove: (key) => localStorage.removeItem(key),
    keys: () => Object.keys(localStorage),
  });
  addEventListener('storage', ({ key }) => {
    if (key) values.announce(key);
  });

  return {
    values,
    documents: {
      get: (key) => get<string>(key, documents),
      set: (key, value) => set(key, value, documents),
      remove: (key) => del(key, documents),
      keys: () => keys<string>(documents),
    },
    files: createFileShelf(),
    // Plain HTTP on a local network has no locks. Two tabs may then send one entry twice, which is harmless.
    exclusively: async (name, work) => await (isSecureContext ? navigator.locks.request(name, work) : work()),
  };
}
