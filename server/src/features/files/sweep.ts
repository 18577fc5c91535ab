import { DAY, MINUTE, plus } from '@online-classes/contract';
import type { Db } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import { enqueue, type Job, type Sweep } from '../../core/jobs';
import { transact, type Tx } from '../../core/transaction';
import { homeFolder, stagingFolder } from './keys';

/** Longer than the largest upload takes on a slow line. */
const STAGED_FOR_MS = DAY;

/** Long enough to come back to a draft, with its pictures, after a holiday. */
const UNATTACHED_FOR_MS = 14 * DAY;

const FILES_PER_SWEEP = 1000;

export const unattachedFiles = (db: Db) =>
  db
    .selectFrom('files')
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('attachments').select('fileId').whereRef('fileId', '=', 'files.id'))),
    );

/** A phone that was long offline may upload under a swept id again, and those bytes must stay. */
export const eraseFile: Job<{ id: string; folder: string | null }> = {
  name: 'files.erase',
  async run({ db, services: { files } }, { id, folder }) {
    const isBack = await db.selectFrom('files').select('id').where('id', '=', id).executeTakeFirst();
    const folders = isBack ? [folder] : [homeFolder(id), stagingFolder(id)];
    for (const each of folders) if (each) await files.removeFolder(each);
  },
};

/** Removes files at once, whatever holds them. */
export async function eraseFiles(tx: Tx, ids: string[]) {
  await tx.db.deleteFrom('attachments').where(isAnyOf('fileId', ids)).execute();
  const gone = tx.db.deleteFrom('files').where(isAnyOf('id', ids)).returning(['id', 'folder', 'staged']);
  for (const { staged, ...file } of await gone.execute()) {
    await enqueue(tx, eraseFile, file);
    // An upload URL that was given out can still put bytes in the staging area.
    if (staged) await enqueue(tx, eraseFile, file, { delayMs: STAGED_FOR_MS });
  }
}

export const sweepUnattached: Sweep = {
  name: 'files.sweepUnattached',
  everyMs: 30 * MINUTE,
  run: (ctx) =>
    transact(ctx, async (tx) => {
      const abandoned = unattachedFiles(tx.db)
        .select('id')
        .where('touchedAt', '<', plus(tx.now, -STAGED_FOR_MS))
        .where((eb) => eb('folder', 'is', null).or('touchedAt', '<', plus(tx.now, -UNATTACHED_FOR_MS)))
        .limit(FILES_PER_SWEEP)
        .forUpdate()
        .skipLocked();
      const gone = tx.db.deleteFrom('files').where('id', 'in', abandoned).returning(['id', 'folder']);
      for (const file of await gone.execute()) await enqueue(tx, eraseFile, file);
    }),
};

/** Clears what was sent to an upload URL after its file had been finished. */
export const sweepStaging: Sweep = {
  name: 'files.sweepStaging',
  everyMs: 10 * MINUTE,
  async run({ db, now, services }) {
    const stale = db
      .selectFrom('files')
      .select('id')
      .where('staged', 'is', true)
      .where('folder', 'is not', null)
      .where('touchedAt', '<', plus(now, -STAGED_FOR_MS))
      .limit(FILES_PER_SWEEP);
    for (const { id } of await stale.execute()) {
      await services.files.removeFolder(stagingFolder(id));
      await db.updateTable('files').set({ staged: false }).where('id', '=', id).execute();
    }
  },
};
