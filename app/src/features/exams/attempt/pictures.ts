import { SECOND } from '@online-classes/contract';
import { chunk, delay } from 'es-toolkit';
import type { Account } from '../../../core/account';
import { download } from '../../files/download';
import { renewed } from '../../files/transfer';

/** Few enough to leave a connection free for answers. */
const AT_ONCE = 4;

/** The timer is already running, so on a slow line the test opens and the later pictures follow. */
const WAIT_AT_MOST_MS = 5 * SECOND;

/** Copies to the device those of a paper's pictures that it lacks, in the paper's order. */
export function fetchPictures(account: Account, pictures: { id: string; url?: string }[]) {
  const { store, progress } = account;
  async function fetchOne({ id, url }: (typeof pictures)[number]) {
    if ((await store.files.get({ id })) || id in progress.getState()) return;
    await store.files.set({ id }, await download(account, url ?? (await renewed(account, { id })).url, id));
  }
  async function fetchAll() {
    for (const some of chunk(pictures, AT_ONCE)) await Promise.allSettled(some.map(fetchOne));
  }
  return Promise.race([fetchAll(), delay(WAIT_AT_MOST_MS)]);
}
