import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { type FileKind, type FilePurpose, Refusal, uploadProblem } from '@online-classes/contract';
import { fileTypeFromBuffer } from 'file-type';
import type { Caller, Context } from '../../core/context';
import type { FileStore } from '../../core/fileStore';
import { storedFiles } from './attachments';
import { contentKey, newFolder, stagingFolder, thumbnailKey } from './keys';
import { normalisePhoto } from './photos';
import { isWholeMp4, isWholePdf, isWholeWebm, type ReadAt } from './wholeness';

/** All that may be stored. Nothing that a browser would run, such as HTML or SVG, belongs here. */
const FORMATS: Record<string, { kind: FileKind; isWhole?: typeof isWholePdf }> = {
  jpg: { kind: 'image' },
  png: { kind: 'image' },
  gif: { kind: 'image' },
  webp: { kind: 'image' },
  avif: { kind: 'image' },
  heic: { kind: 'image' },
  pdf: { kind: 'pdf', isWhole: isWholePdf },
  mp4: { kind: 'video', isWhole: isWholeMp4 },
  m4v: { kind: 'video', isWhole: isWholeMp4 },
  mov: { kind: 'video', isWhole: isWholeMp4 },
  webm: { kind: 'video', isWhole: isWholeWebm },
};

const SIGNATURE_BYTES = 4100;
const KNOWN_EXTENSION = new RegExp(`\\.(jpeg|heif|${Object.keys(FORMATS).join('|')})$`, 'i');

/** The extension decides what opens a saved file, so it has to agree with the bytes. */
const named = (name: string, extension: string) => `${name.replace(KNOWN_EXTENSION, '')}.${extension}`;

interface Incoming {
  id: string;
  ownerId: string | null;
  purpose: FilePurpose;
  name: string;
}

async function examine(store: FileStore, folder: string, { ownerId, purpose, name }: Incoming) {
  const key = contentKey(folder);
  const size = await store.sizeOf(key);
  if (!size) throw new Refusal('file_empty');
  if (purpose === 'import') {
    // Its own reader judges it, and it is only ever served as opaque bytes.
    if (uploadProblem(purpose, size, 'document')) throw new Refusal('file_too_large');
    return { kind: 'document' as const, size, type: 'application/octet-stream', name };
  }
  const readAt: ReadAt = async (start, length) =>
    buffer(await store.read(key, { start, end: Math.min(start + length, size) - 1 }));

  const detected = await fileTypeFromBuffer(await readAt(0, SIGNATURE_BYTES));
  const format = detected && FORMATS[detected.ext];
  if (!format) throw new Refusal('file_wrong_type');
  const { kind, isWhole } = format;
  const problem = ownerId && uploadProblem(purpose, size, kind);
  if (problem) throw new Refusal(problem);
  if (isWhole && !(await isWhole(readAt, size))) throw new Refusal('file_damaged');
  if (kind !== 'image') return { kind, size, type: detected.mime, name: named(name, detected.ext) };

  const { content, thumbnail, ...pixels } = await normalisePhoto(await readAt(0, size), detected.mime);
  await store.write(key, Readable.from(content));
  await store.write(thumbnailKey(folder), Readable.from(thumbnail));
  return { kind, size: content.length, type: 'image/jpeg', name: named(name, 'jpg'), ...pixels };
}

/** Checks the bytes in `folder` and makes them the file's, unless another check got there first. */
async function admit({ db, now, services: { files } }: Context, folder: string, file: Incoming) {
  const facts = await examine(files, folder, file).catch(async (error: unknown) => {
    await files.removeFolder(folder);
    throw error;
  });
  const { numUpdatedRows } = await db
    .updateTable('files')
    .set({ ...facts, folder, touchedAt: now })
    .where('id', '=', file.id)
    .where('folder', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) await files.removeFolder(folder);
}

export async function admitUpload(ctx: Context, file: Incoming) {
  const folder = newFolder(file.id);
  const arrived = await ctx.services.files.move(contentKey(stagingFolder(file.id)), contentKey(folder));
  if (arrived) await admit(ctx, folder, file);
}

async function storeWhole(ctx: Context, source: Omit<Incoming, 'id'>, open: () => Readable) {
  const file = { id: crypto.randomUUID(), ...source };
  // The row comes first, so that the sweep finds whatever a crash leaves.
  await ctx.db
    .insertInto('files')
    .values({ ...file, size: 0, touchedAt: ctx.now, staged: false })
    .execute();
  const folder = newFolder(file.id);
  await ctx.services.files.write(contentKey(folder), open());
  await admit(ctx, folder, file);
  return file.id;
}

/** Stores a file that the server made, and gives its id to `attach`. Call it outside any transaction. */
export const storeLocalFile = (ctx: Context, purpose: FilePurpose, path: string, name: string) =>
  storeWhole(ctx, { ownerId: null, purpose, name }, () => createReadStream(path));

/** Stores a file that came inside one of the caller's uploads, as if they had uploaded it by itself. */
export async function storeExtracted(ctx: Caller, purpose: FilePurpose, bytes: Uint8Array, name: string) {
  const id = await storeWhole(ctx, { ownerId: ctx.user.id, purpose, name }, () =>
    Readable.from(Buffer.from(bytes)),
  );
  return storedFiles(ctx.db).where('id', '=', id).executeTakeFirstOrThrow();
}
