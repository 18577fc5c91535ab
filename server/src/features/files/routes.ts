import {
  DAY,
  files,
  isStaff,
  MEGABYTE,
  plus,
  Refusal,
  UPLOAD_RULES,
  uploadProblem,
} from '@online-classes/contract';
import { limitAsync } from 'es-toolkit';
import type { Caller } from '../../core/context';
import type { Feature } from '../../core/feature';
import { bareRoute, found } from '../../core/route';
import { sign, storedFiles } from './attachments';
import { admitUpload } from './intake';
import { contentKey, stagingFolder } from './keys';
import { readRoutes } from './readRoutes';
import { eraseFile, sweepStaging, sweepUnattached, unattachedFiles } from './sweep';

/** Anyone can sign up as a student or a parent, so they may leave only so many files unused in a day. */
const MAX_UNUSED_UPLOADS = 50;

/** A photo is decoded in memory, so this bounds what a rush before a deadline can take. */
const CONCURRENT_CHECKS = 3;

/** Uploads stop this far short of a full disk, so that a database on the same disk can go on saving answers. */
const DISK_RESERVE_BYTES = 256 * MEGABYTE;

const ownFile = ({ db, user }: Caller, id: string) =>
  db.selectFrom('files').selectAll().where('id', '=', id).where('ownerId', '=', user.id).executeTakeFirst();

async function requireRoom({ db, now, user }: Caller, id: string) {
  const { unused } = await unattachedFiles(db)
    .select(({ fn }) => fn.countAll<number>().as('unused'))
    .where('ownerId', '=', user.id)
    .where('id', '<>', id)
    .where('touchedAt', '>', plus(now, -DAY))
    .executeTakeFirstOrThrow();
  if (unused >= MAX_UNUSED_UPLOADS) throw new Refusal('too_many_uploads');
}

const startUpload = bareRoute(files.startUpload, {
  authorize: ({ user }, { body }) =>
    user.role && UPLOAD_RULES[body.purpose].roles.includes(user.role) ? user : undefined,
  async handle(ctx, user, { params: { id }, body }) {
    const problem = uploadProblem(body.purpose, body.size);
    if (problem) throw new Refusal(problem);
    if (!isStaff(user)) await requireRoom(ctx, id);

    const opened = { touchedAt: ctx.now, staged: true };
    const { folder } = await found(
      ctx.db
        .insertInto('files')
        .values({ id, ownerId: user.id, ...body, ...opened })
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet(opened)
            .where('files.ownerId', '=', user.id)
            .where('files.purpose', '=', body.purpose),
        )
        .returning('folder')
        .executeTakeFirst(),
    );
    if (folder) return { target: null };

    const store = ctx.services.files;
    if (body.size + DISK_RESERVE_BYTES > ((await store.freeBytes?.()) ?? Infinity))
      throw new Refusal('storage_full');
    return { target: await store.uploadTarget(contentKey(stagingFolder(id)), body.size, ctx.now) };
  },
});

/** Each feature's `fileHolders` say who may read the files that are attached to its rows. */
export function filesFeature(features: Feature[]): Feature {
  const admitInTurn = limitAsync(admitUpload, CONCURRENT_CHECKS);

  const finishUpload = bareRoute(files.finishUpload, {
    authorize: (ctx, { params }) => ownFile(ctx, params.id),
    async handle(ctx, file) {
      if (!file.folder) await ctx.memo.share(`upload/${file.id}`, () => admitInTurn(ctx, file));
      const stored = await storedFiles(ctx.db).where('id', '=', file.id).executeTakeFirst();
      if (!stored) throw new Refusal('file_not_uploaded');
      return sign(ctx, stored);
    },
  });

  return {
    routes: [startUpload, finishUpload, ...readRoutes(features)],
    jobs: [eraseFile],
    sweeps: [sweepUnattached, sweepStaging],
  };
}
