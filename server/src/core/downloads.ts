import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { type Download, FILE_URL_LIFETIME_MS } from '@online-classes/contract';
import type { Context } from './context';
import type { Feature } from './feature';
import { enqueue, type Job } from './jobs';

export const DOWNLOADS_FOLDER = 'downloads';

const removeDownload: Job<{ folder: string }> = {
  name: 'downloads.remove',
  run: ({ services }, { folder }) => services.files.removeFolder(folder),
};

/** Hands over a file that was made for one request, such as a report. It is kept only while its URL lasts. */
export async function offerDownload(
  ctx: Context,
  name: string,
  type: string,
  content: Buffer | Readable,
): Promise<Download> {
  const { files } = ctx.services;
  const folder = `${DOWNLOADS_FOLDER}/${randomUUID()}`;
  await enqueue(ctx, removeDownload, { folder }, { delayMs: 2 * FILE_URL_LIFETIME_MS });
  await files.write(`${folder}/file`, Readable.from(content));
  return { name, type, url: await files.downloadUrl(`${folder}/file`, { name, type }, ctx.now) };
}

export const downloadsFeature: Feature = { routes: [], jobs: [removeDownload] };
