import { type FileFacts, SECOND, type SignedFile } from '@online-classes/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Account } from '../../core/account';
import { useAccount } from '../../core/context';
import type { Reading } from '../../core/queries';
import type { KeptFile } from '../../core/store';
import { absoluteUrl, expiresSoon, renewed } from './transfer';

/** A file comes with its URLs where that saves a request. Otherwise they are fetched when it is shown. */
export type ShownFile = FileFacts | SignedFile;

export interface Source {
  uri: string;
  /** Absent for this device's own copy. */
  expiresAt?: string;
}

/** A view that fails this soon after getting a fresh URL has some other trouble. */
const RENEW_AT_MOST_EVERY_MS = 10 * SECOND;

async function locate(account: Account, file: KeptFile | SignedFile, thumbnail: boolean): Promise<Source> {
  const own = await account.store.files.get(file);
  if (own) return own;
  const { url, thumbnailUrl, expiresAt } =
    'url' in file && !expiresSoon(account, file) ? file : await renewed(account, file);
  return { uri: absoluteUrl(account, thumbnail ? (thumbnailUrl ?? url) : url), expiresAt };
}

/**
 * Where a view should read a file from: this device's copy, or else a signed URL. The answer stays put while the
 * list around it refetches, so nothing loads twice. Key the view by the file's id.
 */
export function useSource(file: KeptFile | SignedFile, thumbnail = false) {
  const account = useAccount();
  const [{ data, error = null }, setState] = useState<{ data?: Source; error?: Error }>({});
  const renewedAt = useRef(-Infinity);

  const load = (known: typeof file) =>
    locate(account, known, thumbnail).then(
      (source) => setState({ data: source }),
      (failure: unknown) => setState({ error: failure as Error }),
    );
  const refetch = () => load({ id: file.id, type: file.type });

  const loadIfMissing = useEffectEvent(() => void (data ?? load(file)));
  useEffect(() => {
    loadIfMissing();
    return account.online.subscribe((online) => online && loadIfMissing());
  }, [account]);

  const reading: Reading<Source> = { data, error, refetch };
  return {
    ...reading,
    hasExpired: () => data?.expiresAt !== undefined && expiresSoon(account, { expiresAt: data.expiresAt }),
    /** For the view's failure. It cannot tell a 403, or a copy that the outbox has let go, from the rest, so any earns one fresh look. */
    recover: () => {
      const now = account.clock.now();
      if (now - renewedAt.current < RENEW_AT_MOST_EVERY_MS)
        return setState({ error: new Error('The file could not be shown') });
      renewedAt.current = now;
      void refetch();
    },
  };
}
