import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Bytes, FileShelf } from '../../src/fileCapabilities';
import { blobOf, bytesOf } from './blobs';

export function createFileShelf(): FileShelf {
  const blobs = createStore('online-classes-files', 'files');
  // One URL a file, since each holds on to its blob until it is revoked.
  const opened = new Map<string, Bytes>();
  return {
    async set(key, bytes) {
      await set(key, blobOf(bytes), blobs);
      // Without this, a browser that is short of space may clear all that the app keeps.
      if (isSecureContext) void navigator.storage.persist();
    },
    async get(key) {
      const blob = await get<Blob>(key, blobs);
      if (blob && !opened.has(key)) opened.set(key, bytesOf(blob));
      return blob && opened.get(key);
    },
    remove(key) {
      URL.revokeObjectURL(opened.get(key)?.uri ?? '');
      opened.delete(key);
      return del(key, blobs);
    },
    keys: () => keys<string>(blobs),
  };
}
