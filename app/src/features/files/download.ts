import { Refusal, safeFileName, Unreachable } from '@online-classes/contract';
import type { Account } from '../../core/account';
import { absoluteUrl, succeeded, watched } from './transfer';

/** A path of our own API is asked for as the signed-in person. Any other URL is never shown the session. */
export async function download(account: Account, url: string, progressId = url) {
  const from = {
    url: absoluteUrl(account, url),
    headers: url.startsWith('/api/') ? await account.headers() : {},
  };
  const { status, bytes } = await watched(account, progressId, (watch) =>
    account.capabilities.transfers.download(from, watch),
  ).catch((cause: unknown) => Promise.reject(new Unreachable('The download broke off', { cause })));
  if (!succeeded(status)) throw new Refusal(status === 403 ? 'no_access' : 'server_error');
  return bytes;
}

/** Downloads a file for use outside the app: into the user's own folders, or to the share sheet. */
export async function exportFile(
  account: Account,
  { url, name, type }: { url: string; name: string; type: string },
  how: 'save' | 'share' = 'save',
) {
  const safeName = safeFileName(name);
  await account.capabilities.transfers.handOver(await download(account, url), { name: safeName, type }, how);
}
