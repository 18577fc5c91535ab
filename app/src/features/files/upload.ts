import { type FilePurpose, files, isRefusal, Refusal, SECOND } from '@online-classes/contract';
import { delay } from 'es-toolkit';
import type { Account } from '../../core/account';
import type { OutboxEntry } from '../../core/outbox';
import type { LocalFile } from '../../fileCapabilities';
import { absoluteUrl, succeeded, watched } from './transfer';

const RETRIES = 3;

/**
 * Safe to repeat under one id, even after a crash. It throws `upload_failed` once its retries are spent, and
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
  for (let failures = 0; ; failures++) {
    const { target } = await call(files.startUpload, { params: { id }, body: { purpose, name, size } });
    if (failures > RETRIES || signal?.aborted) throw new Refusal('upload_failed');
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
      }
      if (arrived || !target) return await call(files.finishUpload, { params: { id } });
    } catch (error) {
      if (isRefusal(error, 'file_not_uploaded')) arrived = false;
      else if (error instanceof Refusal && error.status < 500) throw error;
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
