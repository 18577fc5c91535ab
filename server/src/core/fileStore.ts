import type { Readable } from 'node:stream';
import type { UploadTarget } from '@online-classes/contract';
import type { FastifyPluginCallback } from 'fastify';

/** Holds bytes under keys such as `a/b/c`. A URL lasts `FILE_URL_LIFETIME_MS` from `now`, and then gets 403. */
export interface FileStore {
  /** Where to PUT exactly `size` bytes. */
  uploadTarget(key: string, size: number, now: string): Promise<UploadTarget>;
  /** It answers Range requests, and a browser that opens it saves the file instead of showing it. */
  downloadUrl(key: string, as: { name: string; type: string }, now: string): Promise<string>;
  /** Undefined when nothing is there. */
  sizeOf(key: string): Promise<number | undefined>;
  /** A range includes both its ends. */
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  write(key: string, content: Readable): Promise<void>;
  /** False when nothing is at `from`. */
  move(from: string, to: string): Promise<boolean>;
  /** Removes every key under `folder/`. Safe to call again. */
  removeFolder(folder: string): Promise<void>;
  /** For a store of a fixed size. */
  freeBytes?: () => Promise<number>;
  /** For a store whose URLs point elsewhere. */
  origin?: string;
  /** For a store whose URLs point at our own server. */
  routes?: FastifyPluginCallback<{ now: () => number }>;
}
