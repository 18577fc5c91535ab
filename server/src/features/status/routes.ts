import { type ServerStatus, status } from '@online-classes/contract';
import { sql } from 'kysely';
import manifest from '../../../package.json' with { type: 'json' };
import type { Context } from '../../core/context';
import type { Feature } from '../../core/feature';
import { adminOnly, route } from '../../core/route';
import { answers } from '../../core/system';

const RECORDINGS_SHOWN = 20;

async function storageOf({ db, services: { files } }: Context) {
  const used = await db
    .selectFrom('files')
    .select(['purpose', sql<number>`sum(size)`.as('bytes')])
    .where('folder', 'is not', null)
    .groupBy('purpose')
    .orderBy('bytes', 'desc')
    .execute();
  const answering = await answers(() => Promise.all([files.sizeOf('probe'), files.freeBytes?.()]));
  return { used, answers: answering, freeBytes: (answering ? await files.freeBytes?.() : null) ?? null };
}

const mediaServersOf = ({ services: { media } }: Context) =>
  Promise.all(
    Object.entries(media?.pings ?? {}).map(async ([name, ping]) => ({ name, answers: await answers(ping) })),
  );

async function failuresOf({ db }: Context) {
  const { rows: failedJobs } = await sql<ServerStatus['failedJobs'][number]>`
    select task_identifier as name, count(*), max(updated_at) as last_at
    from graphile_worker.jobs where last_error is not null group by 1 order by 1
  `.execute(db);
  const failedRecordings = await db
    .selectFrom('classes')
    .select(['id', 'title', 'startAt'])
    .where('recording', '=', 'failed')
    .orderBy('startAt', 'desc')
    .limit(RECORDINGS_SHOWN)
    .execute();
  return { failedJobs, failedRecordings };
}

export const statusFeature: Feature = {
  routes: [
    route(status.get, {
      authorize: adminOnly,
      async handle(ctx) {
        const [storage, mediaServers] = await Promise.all([storageOf(ctx), mediaServersOf(ctx)]);
        const { lastWebhookAt, databaseBytes } = await ctx.db
          .selectFrom('installation')
          .select(['lastWebhookAt', sql<number>`pg_database_size(current_database())`.as('databaseBytes')])
          .executeTakeFirstOrThrow();
        return {
          version: manifest.version,
          databaseBytes,
          storage,
          mediaServers,
          payments: ctx.services.payments && { lastWebhookAt },
          ...(await failuresOf(ctx)),
        };
      },
    }),

    route(status.retryJobs, {
      authorize: adminOnly,
      handle: ({ db }) =>
        sql`
          select from graphile_worker.reschedule_jobs(
            array(select id from graphile_worker.jobs where last_error is not null), run_at => now(), attempts => 0
          )
        `.execute(db),
    }),
  ],
};
