import { resolve } from 'node:path';
import * as z from 'zod';
import { diskStore } from '../adapters/disk';
import { readSettings } from './settings';
import { stop } from './startup';

const Where = z.object({ FILES_DIR: z.string().default('data/files'), S3_BUCKET: z.string().optional() });

const Key = z.string('is not set. S3_BUCKET needs it');
const Bucket = z.object({
  S3_REGION: z.string().default('ap-south-1'),
  S3_ENDPOINT: z.url('must be like https://s3.example.com').optional(),
  S3_ACCESS_KEY_ID: Key,
  S3_SECRET_ACCESS_KEY: Key,
});

/** The store that the environment names. One that cannot be used stops the program now, and not at the first upload. */
export async function openFileStore() {
  const { FILES_DIR, S3_BUCKET } = readSettings(Where);
  const unusable = (what: string) => (error: unknown) => stop(`Could not use ${what}:`, `  ${String(error)}`);
  if (!S3_BUCKET) return diskStore(resolve(FILES_DIR)).catch(unusable(`FILES_DIR "${FILES_DIR}"`));

  const settings = readSettings(Bucket);
  // The SDK is large, so a server that uses its disk never loads it.
  const { s3Store } = await import('../adapters/s3');
  return s3Store({
    bucket: S3_BUCKET,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  }).catch(unusable(`S3_BUCKET "${S3_BUCKET}"`));
}
