import { classes, SECOND } from '@online-classes/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/databases';
import { openMigratedDatabase } from '../../entry/startup';
import { aBatch, byId } from '../../test/factories/batches';
import { aLiveClass } from '../../test/factories/classes';
import { ownInstitute } from '../../test/harness';
import { unusedDatabaseUrl } from '../../test/templateDatabase';

async function withWaitingJob() {
  const institute = await ownInstitute();
  const batch = await aBatch(institute);
  await batch.teacher.call(classes.end, byId(await aLiveClass(institute, batch)));
  return { ...institute, job: vi.spyOn(institute.services.media, 'closeRoom') };
}

test('a running server takes up jobs under the name by which it reports itself alive', async () => {
  const { background, db, job } = await withWaitingJob();
  let holders;
  job.mockImplementation(async () => {
    holders = (
      await sql`select 1 from graphile_worker.jobs join job_runners on job_runners.id = locked_by`.execute(db)
    ).rows;
  });
  background.start();
  await expect.poll(() => holders).toHaveLength(1);
});

test('the jobs of a lane follow one another without waiting for a poll', async () => {
  const { background, db } = await withWaitingJob();
  await sql`
    select graphile_worker.add_job(task_identifier, payload, queue_name => 'lane')
    from graphile_worker.jobs join graphile_worker._private_jobs using (id), generate_series(1, 20)
  `.execute(db);
  background.start();
  const waiting = sql`select from graphile_worker.jobs where queue_name = 'lane'`;
  await expect.poll(async () => (await waiting.execute(db)).rows, { timeout: 10 * SECOND }).toEqual([]);
});

test('a job whose server died is freed within a minute, and not while it may be alive', async () => {
  const { background, clock, db, job } = await withWaitingJob();
  await db
    .insertInto('jobRunners')
    .values({ id: 'crashed', seenAt: clock.in(0) })
    .execute();
  await sql`update graphile_worker._private_jobs set locked_by = 'crashed', locked_at = now()`.execute(db);

  clock.advance(20 * SECOND);
  await background.catchUp();
  expect(job).not.toHaveBeenCalled();

  clock.advance(30 * SECOND);
  await background.catchUp();
  expect(job).toHaveBeenCalledOnce();
});

test('a connection that is cut as a job finishes stops neither the server nor the queue', async () => {
  const { background, clock, db, job } = await withWaitingJob();
  await sql`
    create sequence finishes;
    create function cut() returns trigger language plpgsql as $$ begin
      perform pg_terminate_backend(pg_backend_pid()) where nextval('finishes') = 1;
      return old;
    end $$;
    create trigger cut before delete on graphile_worker._private_jobs for each row execute function cut();
  `.execute(db);
  background.start();
  await expect
    .poll(() => db.selectFrom('jobRunners').select('id').execute(), { timeout: 20 * SECOND })
    .toHaveLength(3);

  clock.advance(50 * SECOND);
  await background.catchUp();
  await expect.poll(async () => (await sql`select from graphile_worker.jobs`.execute(db)).rows).toEqual([]);
  expect(job).toHaveBeenCalledTimes(2);
});

test('two servers that start together on an empty database both come up', async () => {
  const url = unusedDatabaseUrl();
  await createDatabase(url);
  onTestFinished(() => dropDatabase(url));
  for (const { db } of await Promise.all([openMigratedDatabase(url), openMigratedDatabase(url)])) {
    expect(await db.selectFrom('users').selectAll().execute()).toEqual([]);
    await db.destroy();
  }
});
