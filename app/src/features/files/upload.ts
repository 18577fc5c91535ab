import {
  type ErrorCode,
  errorStatus,
  type FilePurpose,
  files,
  isRefusal,
  Refusal,
  SECOND,
} from '@online-classes/contract';
import { delay } from 'es-toolkit';
import type { Account } from '../../core/account';
import type { OutboxEntry } from '../../core/outbox';
import type { LocalFile } from '../../fileCapabilities';
import { absoluteUrl, succeeded, watched } from './transfer';

const RETRIES = 3;

/** With this status a queued write stops, says why and offers Retry, where a server's fault would be waited out in silence. */
const givingUp = (reason: ErrorCode) => new Refusal(reason, { status: errorStatus.upload_failed });

/**
 * Safe to repeat under one id, even after a crash. It throws a refusal once its retries are spent, and
 * `Unreachable` when offline: each try starts by asking our server for a fresh URL, so being offline spends none.
 */
export async function uploadFile(
  account: Account,
  purpose: FilePurpose,
  { id, name, size, ...bytes }: LocalFile & { id: string },
  signal?: AbortSignal,
) {
  const { call, capabilities } = account;
  let arrived = false;
  let reason: ErrorCode = 'upload_failed';
  for (let failures = 0; ; failures++) {
    const { target } = await call(files.startUpload, { params: { id }, body: { purpose, name, size } }).catch(
      (error: unknown) => {
        throw isRefusal(error, 'storage_full') ? givingUp('storage_full') : error;
      },
    );
    if (failures > RETRIES || signal?.aborted) throw givingUp(reason);
    try {
      if (target && !arrived) {
        const to = { ...target, url: absoluteUrl(account, target.url) };
        const sent = await watched(
          account,
          id,
          (watch) => capabilities.transfers.upload(to, bytes, watch),
          signal,
        );
        arrived = succeeded(sent.status);
        if (sent.status === errorStatus.storage_full) reason = 'storage_full';
      }
      if (arrived || !target) return await call(files.finishUpload, { params: { id } });
    } catch (error) {
      if (isRefusal(error, 'file_not_uploaded')) arrived = false;
      else if (error instanceof Refusal && error.status < 500) throw error;
      else if (error instanceof Refusal && error.code.startsWith('storage_')) reason = error.code;
    }
    if (failures < RETRIES && !signal?.aborted) await delay(SECOND * 2 ** failures);
  }
}

/** For a queued write's `send`: uploads the entry's files, and gives their ids. */
export async function uploadQueued(account: Account, purpose: FilePurpose, entry: OutboxEntry) {
  const ids: string[] = [];
  for (const file of entry.files ?? []) {
    const bytes = await account.store.files.get(file);
    if (!bytes) throw new Refusal('file_not_uploaded');
    await uploadFile(account, purpose, { ...file, ...bytes });
    ids.push(file.id);
  }
  return ids;
}
