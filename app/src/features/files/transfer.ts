import { files, MINUTE, type SignedFile } from '@online-classes/contract';
import { debounce, omit } from 'es-toolkit';
import { useStore } from 'zustand';
import type { Account } from '../../core/account';
import { useAccount } from '../../core/context';
import type { TransferWatch } from '../../fileCapabilities';

const STALLED_AFTER_MS = MINUTE;

export const succeeded = (status: number) => status >= 200 && status < 300;

export const absoluteUrl = ({ capabilities }: Account, url: string) =>
  url.startsWith('/') ? capabilities.network.serverUrl + url : url;

export const renewed = ({ call }: Account, { id }: { id: string }) => call(files.get, { params: { id } });

export const expiresSoon = ({ clock }: Account, { expiresAt }: Pick<SignedFile, 'expiresAt'>) =>
  Date.parse(expiresAt) - clock.now() < MINUTE;

/** Runs a transfer with its progress on show. It gives up on one that stalls, which a weak network never reports. */
export async function watched<Result>(
  { progress }: Account,
  id: string,
  transfer: (watch: TransferWatch) => Promise<Result>,
  signal?: AbortSignal,
) {
  const stopping = new AbortController();
  const stop = () => stopping.abort();
  const stopIfStalled = debounce(stop, STALLED_AFTER_MS);
  function onProgress(share: number) {
    stopIfStalled();
    progress.setState({ [id]: share });
  }

  signal?.addEventListener('abort', stop);
  onProgress(0);
  try {
    return await transfer({ signal: stopping.signal, onProgress });
  } finally {
    signal?.removeEventListener('abort', stop);
    stopIfStalled.cancel();
    progress.setState((all) => omit(all, [id]), true);
  }
}

/** How far a file's transfer has come, or undefined while none is running. */
export const useProgress = (id: string) => useStore(useAccount().progress, (all) => all[id]);
