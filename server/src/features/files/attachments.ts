import {
  FILE_URL_LIFETIME_MS,
  type FileFacts,
  type FilePurpose,
  type Page,
  plus,
  Refusal,
  type SignedFile,
} from '@online-classes/contract';
import { groupBy, uniq } from 'es-toolkit';
import { type Expression, type NotNull, sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Db } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import type { Tx } from '../../core/transaction';
import { contentKey, thumbnailKey } from './keys';

// A holder is the row that files are attached to. Clients choose ids, so two features' rows can share one:
// that is why everything here takes the purpose too.

type StoredFile = FileFacts & { folder: string };

export const storedFiles = (db: Db) =>
  db
    .selectFrom('files')
    .select(['files.id', 'name', 'kind', 'type', 'size', 'width', 'height', 'folder'])
    .where('folder', 'is not', null)
    .$narrowType<{ folder: NotNull; kind: NotNull; type: NotNull }>();

export const attachedFiles = (db: Db, purpose: FilePurpose, holderIds: string[]) =>
  storedFiles(db)
    .innerJoin('attachments', 'attachments.fileId', 'files.id')
    .where('purpose', '=', purpose)
    .where(isAnyOf('holderId', holderIds))
    .select('holderId')
    .orderBy('position');

export async function sign({ services, now }: Context, { folder, ...file }: StoredFile): Promise<SignedFile> {
  const urlOf = (key: string) => services.files.downloadUrl(key, file, now);
  return {
    ...file,
    url: await urlOf(contentKey(folder)),
    thumbnailUrl: file.kind === 'image' ? await urlOf(thumbnailKey(folder)) : null,
    expiresAt: plus(now, FILE_URL_LIFETIME_MS),
  };
}

/** The files of a holder that the caller has been authorised to see. */
export async function filesOf(ctx: Context, purpose: FilePurpose, holderId: string) {
  const stored = await attachedFiles(ctx.db, purpose, [holderId]).execute();
  return Promise.all(stored.map((file) => sign(ctx, file)));
}

/** Gives each holder on a page its `files`, with one query. */
export async function withFiles<Holder extends { id: string }>(
  ctx: Context,
  purpose: FilePurpose,
  { items, next }: Page<Holder>,
) {
  const holderIds = items.map(({ id }) => id);
  const stored = groupBy(await attachedFiles(ctx.db, purpose, holderIds).execute(), (file) => file.holderId);
  const described = items.map(async (holder) => ({
    ...holder,
    files: await Promise.all((stored[holder.id] ?? []).map((file) => sign(ctx, file))),
  }));
  return { items: await Promise.all(described), next };
}

/** Call it when holders are removed. Files that nothing holds are swept. */
export async function detach({ db }: Tx, purpose: FilePurpose, holderIds: string[]) {
  await db
    .deleteFrom('attachments')
    .using('files')
    .whereRef('files.id', '=', 'attachments.fileId')
    .where('purpose', '=', purpose)
    .where(isAnyOf('holderId', holderIds))
    .execute();
}

/**
 * Makes exactly these the holder's files, in this order. Each must be the holder's already, or have been
 * uploaded for this purpose by the caller. In a job, which has no caller, it must have been made by the server.
 * `lenders` selects other holders whose files the caller may reuse.
 */
export async function attach(
  tx: Tx & { user?: { id: string } },
  purpose: FilePurpose,
  holderId: string,
  fileIds: string[],
  lenders?: Expression<{ id: string }>,
) {
  const { db, user } = tx;
  const wanted = uniq(fileIds);
  const held = db
    .selectFrom('attachments')
    .select('fileId')
    .where((eb) =>
      eb.or([eb('holderId', '=', holderId), ...(lenders ? [sql<boolean>`holder_id in ${lenders}`] : [])]),
    );
  const allowed = await storedFiles(db)
    .where(isAnyOf('files.id', wanted))
    .where('purpose', '=', purpose)
    .where((eb) => eb('ownerId', 'is not distinct from', user?.id ?? null).or('files.id', 'in', held))
    // Keeps the sweep off them until commit.
    .forKeyShare()
    .execute();
  if (allowed.length < wanted.length) throw new Refusal('file_not_uploaded');

  await detach(tx, purpose, [holderId]);
  const rows = wanted.map((fileId, position) => ({ holderId, fileId, position }));
  if (rows.length > 0) await db.insertInto('attachments').values(rows).execute();
  return allowed;
}
