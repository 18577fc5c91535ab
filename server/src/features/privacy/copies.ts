import { Readable } from 'node:stream';
import { dayInIndia, HOUR, MINUTE, plus, privacy, safeFileName } from '@online-classes/contract';
import { Zip, ZipPassThrough } from 'fflate';
import type { Caller, Context } from '../../core/context';
import { enqueue, type Job, type Sweep } from '../../core/jobs';
import { ownRows, route } from '../../core/route';
import { publish, transact } from '../../core/transaction';
import { storedFiles } from '../files/attachments';
import { contentKey } from '../files/keys';
import { recordsOf } from './records';
import { PERSONAL_PURPOSES } from './rules';

/** It also bounds how often one person can have the work done. */
const KEPT_FOR_MS = HOUR;

/** One at a time, so that copies never crowd out recordings, and a removal never overtakes the making. */
export const COPIES_LANE = 'privacy.copies';

const COPIES_FOLDER = 'copies';
const copyFolder = (userId: string) => `${COPIES_FOLDER}/${userId}`;

type Entry = [path: string, content: AsyncIterable<Buffer> | Buffer[]];

async function* entriesFor(ctx: Caller): AsyncGenerator<Entry> {
  yield ['My data.json', [Buffer.from(JSON.stringify(await recordsOf(ctx), null, 2))]];
  const uploads = await storedFiles(ctx.db)
    .select(['purpose', 'touchedAt'])
    .where('ownerId', '=', ctx.user.id)
    .where('purpose', 'in', PERSONAL_PURPOSES)
    .orderBy('touchedAt')
    .execute();
  for (const [index, { purpose, touchedAt, name, folder }] of uploads.entries()) {
    const path = `${purpose}/${dayInIndia(touchedAt)} ${index + 1} ${safeFileName(name)}`;
    yield [path, await ctx.services.files.read(contentKey(folder))];
  }
}

/** Holds one chunk at a time, however large the archive. Photos and PDFs are compressed already. */
async function* zipped(entries: AsyncIterable<Entry>) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for await (const [path, content] of entries) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    for await (const chunk of content) {
      entry.push(chunk);
      yield* ready.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

export const makeCopy: Job<{ userId: string }> = {
  name: 'privacy.makeCopy',
  long: true,
  async run(ctx, { userId }, { signal }) {
    const { files } = ctx.services;
    const user = await ctx.db
      .selectFrom('dataCopies')
      .innerJoin('users', 'users.id', 'userId')
      .select(['id', 'role'])
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!user) return;

    const key = contentKey(copyFolder(userId));
    const entries = entriesFor({ ...ctx, user: { ...user, sessionId: '' } });
    await files.write(key, Readable.from(zipped(entries), { objectMode: false, signal }));
    const size = await files.sizeOf(key);
    await transact(ctx, async (tx) => {
      await tx.db
        .updateTable('dataCopies')
        .set({ size, readyAt: tx.now })
        .where('userId', '=', userId)
        .execute();
      publish(tx, [userId], privacy.mine);
    });
  },
};

/** Throws every copy away, and has those made again that are still wanted. Call it in their lane. */
export async function remakeCopies(ctx: Context) {
  await transact(ctx, async (tx) => {
    const ready = tx.db
      .updateTable('dataCopies')
      .set({ size: null, readyAt: null })
      .where('readyAt', 'is not', null);
    for (const { userId } of await ready.returning('userId').execute()) {
      await enqueue(tx, makeCopy, { userId }, { lane: COPIES_LANE });
      publish(tx, [userId], privacy.mine);
    }
  });
  await ctx.services.files.removeFolder(COPIES_FOLDER);
}

export const removeCopy: Job<{ userId: string }> = {
  name: 'privacy.removeCopy',
  run: ({ services }, { userId }) => services.files.removeFolder(copyFolder(userId)),
};

export const expireCopies: Sweep = {
  name: 'privacy.expireCopies',
  everyMs: 10 * MINUTE,
  run: (ctx) =>
    transact(ctx, async (tx) => {
      const expired = tx.db.deleteFrom('dataCopies').where('readyAt', '<', plus(tx.now, -KEPT_FOR_MS));
      for (const { userId } of await expired.returning('userId').execute()) {
        await enqueue(tx, removeCopy, { userId }, { lane: COPIES_LANE });
        publish(tx, [userId], privacy.mine);
      }
    }),
};

export const ownCopy = ({ db, user }: Caller) =>
  db.selectFrom('dataCopies').selectAll().where('userId', '=', user.id);

export const copyRoutes = [
  route(privacy.requestCopy, {
    authorize: ownRows,
    async handle(tx, { id: userId }) {
      const isNew = await tx.db
        .insertInto('dataCopies')
        .values({ userId })
        .onConflict((conflict) => conflict.doNothing())
        .returning('userId')
        .executeTakeFirst();
      if (isNew) await enqueue(tx, makeCopy, { userId }, { lane: COPIES_LANE });
    },
  }),

  route(privacy.copy, {
    authorize: (ctx) => ownCopy(ctx).where('readyAt', 'is not', null).executeTakeFirst(),
    async handle({ services, now }, { userId }) {
      const as = { name: 'My data.zip', type: 'application/zip' };
      return { ...as, url: await services.files.downloadUrl(contentKey(copyFolder(userId)), as, now) };
    },
  }),
];
