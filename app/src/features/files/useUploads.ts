import { type FilePurpose, SECOND, type SignedFile, Unreachable } from '@online-classes/contract';
import { delay, limitAsync } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { v4 as newId } from 'uuid';
import { createStore, useStore } from 'zustand';
import type { Account } from '../../core/account';
import { useAccount } from '../../core/context';
import type { LocalFile } from '../../fileCapabilities';
import { uploadFile } from './upload';

const OFFLINE_PAUSE_MS = 3 * SECOND;

/** It must be safe to repeat. A failure in it shows on the file's row, like one in the upload. */
type OnUploaded = (file: SignedFile) => unknown;

export interface Upload {
  file: LocalFile & { id: string };
  error?: unknown;
  retry: () => void;
  cancel: () => void;
}

function createUploads(account: Account, purpose: FilePurpose) {
  const unfinished = createStore<Upload[]>(() => []);
  // One at a time, so that files arrive in the order picked, and the first is ready soonest.
  const inTurn = limitAsync((send: () => Promise<void>) => send(), 1);

  function start(file: Upload['file'], onUploaded: OnUploaded) {
    const cancelling = new AbortController();
    const { signal } = cancelling;
    const replaceWith = (...next: Upload[]) =>
      unfinished.setState((all) => all.flatMap((other) => (other.file === file ? next : other)), true);

    async function send() {
      if (signal.aborted) return;
      try {
        const stored = await uploadFile(account, purpose, file, signal);
        if (!cancelling.signal.aborted) await onUploaded(stored);
        replaceWith();
      } catch (error) {
        if (error instanceof Unreachable) await delay(OFFLINE_PAUSE_MS).then(send);
        else replaceWith({ ...upload, error });
      }
    }

    const upload: Upload = {
      file,
      retry() {
        replaceWith(upload);
        void inTurn(send);
      },
      cancel() {
        cancelling.abort();
        replaceWith();
      },
    };
    unfinished.setState((all) => [...all, upload], true);
    upload.retry();
  }

  return {
    unfinished,
    add: (files: LocalFile[], onUploaded: OnUploaded) =>
      files.forEach((file) => start({ ...file, id: newId() }, onUploaded)),
  };
}

export type Uploads = ReturnType<typeof useUploads>;

/** Uploads that last while their screen is open: for staff, whose files are too large to copy into the outbox. */
export function useUploads(purpose: FilePurpose) {
  const account = useAccount();
  const [{ unfinished, add }] = useState(() => createUploads(account, purpose));
  useEffect(() => () => unfinished.getState().forEach(({ cancel }) => cancel()), [unfinished]);
  return { purpose, add, unfinished: useStore(unfinished) };
}
