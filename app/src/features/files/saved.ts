import { FileFacts } from '@online-classes/contract';
import { sortBy, sumBy } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Account } from '../../core/account';
import { useAccount } from '../../core/context';
import type { Destination } from '../../core/routes';
import { type Store, useStored } from '../../core/store';
import { download } from './download';
import { renewed } from './transfer';

const PREFIX = 'saved/';

export interface SavedFile {
  file: FileFacts;
  title: string;
  /** The screen that shows it, where that is not the plain one for a file. */
  opens?: Destination;
}

/** The record is written last, so that it never names bytes that are not all there. */
export async function saveOffline(account: Account, { file, ...about }: SavedFile) {
  const { url } = await renewed(account, file);
  if (file.kind === 'pdf') await account.capabilities.preloadPdfView?.();
  await account.store.files.set(file, await download(account, url, file.id));
  account.store.set(PREFIX + file.id, { file: FileFacts.parse(file), ...about } satisfies SavedFile);
}

export function removeSaved({ store }: Account, file: FileFacts) {
  store.remove(PREFIX + file.id);
  return store.files.remove(file);
}

export const useSaved = (id: string) => useStored(useAccount().store, PREFIX + id) as SavedFile | undefined;

const allSaved = (store: Store) =>
  sortBy(
    store.keys().flatMap((key) => (key.startsWith(PREFIX) ? (store.get(key) as SavedFile) : [])),
    ['title'],
  );

export const totalSize = (saved: SavedFile[]) => sumBy(saved, ({ file }) => file.size);

export function useAllSaved() {
  const { store } = useAccount();
  const read = useShallow(allSaved);
  return useSyncExternalStore(store.subscribe, () => read(store));
}
