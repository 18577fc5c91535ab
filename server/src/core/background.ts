import { EventEmitter, once, setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { plus, SECOND } from '@online-classes/contract';
import { noop, partition } from 'es-toolkit';
import { type JobHelpers, Logger, run, runOnce, type TaskList, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import { newContext, type Runtime } from './context';
import { openPool } from './db/database';
import type { Job, Sweep } from './jobs';

const RUNNER_HEARTBEAT_MS = 10 * SECOND;
const RUNNER_DEAD_AFTER_MS = 40 * SECOND;
const CONCURRENT_JOBS = 4;
const POLL_MS = 2 * SECOND;

/** Left alone, graphile-worker keeps a crashed server's jobs locked for four hours. */
const freeOrphanedJobs: Sweep = {
  name: 'jobs.freeOrphaned',
  everyMs: RUNNER_HEARTBEAT_MS,
  run: ({ db, now }) =>
    sql`
      with dead as (delete from job_runners where seen_at < ${plus(now, -RUNNER_DEAD_AFTER_MS)} returning id)
      select graphile_worker.force_unlock_workers(array_agg(id)) from dead having count(*) > 0
    `.execute(db),
};

const reportAlive = (id: string): Sweep => ({
  name: 'jobs.reportAlive',
  everyMs: RUNNER_HEARTBEAT_MS,
  run: ({ db, now }) =>
    db
      .insertInto('jobRunners')
      .values({ id, seenAt: now })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ seenAt: now }))
      .execute(),
});

export function createBackground(runtime: Runtime, jobs: Job<never>[], featureSweeps: Sweep[]) {
  const sweeps = [freeOrphanedJobs, ...featureSweeps];
  const tasksOf = (some: Job<never>[]): TaskList =>
    Object.fromEntries(
      some.map((job) => [
        job.name,
        async (payload: unknown, { job: { attempts } }: JobHelpers) => {
          await job.run(newContext(runtime), payload as never, { attempt: attempts, signal });
        },
      ]),
    );
  // A pool of graphile-worker's own stops hearing its connections' errors before they have closed.
  const pgPool = openPool({ connectionString: runtime.services.database.url, max: 2 * CONCURRENT_JOBS });
  const options = {
    pgPool,
    noHandleSignals: true,
    pollInterval: POLL_MS,
    logger: new Logger(() => (level: string, message, meta) => {
      if (level !== 'error') return;
      // The runner's own message about a job repeats the error's, which must go through the log's scrubbing.
      const { job, error, fatalError } = (meta ?? {}) as {
        job?: JobHelpers['job'];
        error?: unknown;
        fatalError?: unknown;
      };
      runtime.log.error({ err: error ?? fatalError }, job ? `${job.task_identifier} failed` : message);
    }),
  };

  const stopping = new AbortController();
  const { signal } = stopping;
  // Each sweep listens to it while it waits.
  setMaxListeners(0, signal);
  const stopped = once(signal, 'abort');
  const running: Promise<unknown>[] = [];

  async function repeat(sweep: Sweep, until = signal) {
    while (!until.aborted) {
      await sweep
        .run(newContext(runtime))
        .catch((error: unknown) => runtime.log.error(error, `${sweep.name} failed`));
      await pause(sweep.everyMs, undefined, { signal: until }).catch(noop);
    }
  }

  /**
   * graphile-worker sends the statement that releases a job and its lane, but looks for the next job without
   * awaiting it, and no event or NOTIFY follows. Only the job's row tells when the lane is free.
   */
  async function untilReleased({ id, attempts }: JobHelpers['job']) {
    const held = sql`select from graphile_worker.jobs where id = ${id} and attempts = ${attempts} and locked_at is not null`;
    for (let waitMs = 1; waitMs < POLL_MS; waitMs *= 2) {
      const { rows } = await held.execute(runtime.services.database.db);
      if (rows.length === 0) return;
      await pause(waitMs);
    }
  }

  async function runWaitingJobs() {
    const ofLanes: JobHelpers['job'][] = [];
    const events = new EventEmitter() as WorkerEvents;
    events.on('job:success', ({ job }) => job.job_queue_id && ofLanes.push(job));
    await runOnce({ ...options, events, taskList: tasksOf(jobs) });
    if (ofLanes.length === 0) return;
    await Promise.all(ofLanes.map(untilReleased));
    await runWaitingJobs();
  }

  /**
   * A connection that is cut as a job is taken or released leaves the job locked in its runner's name.
   * So the runner then retires, and what it still holds is freed as if its server had died.
   */
  async function runUntilCut(some: Job<never>[]) {
    const events = new EventEmitter() as WorkerEvents;
    const cut = new Promise((resolve) =>
      events.on('worker:getJob:error', resolve).on('pool:fatalError', resolve),
    );
    const retired = new AbortController();
    events.on('pool:create', ({ workerPool }) =>
      running.push(repeat(reportAlive(workerPool.id), retired.signal)),
    );
    events.on('job:complete', ({ job, worker }) => {
      if (job.job_queue_id)
        untilReleased(job)
          .then(() => worker.workerPool.nudge(1))
          .catch(noop);
    });
    const runner = await run({
      ...options,
      taskList: tasksOf(some),
      events,
      concurrency: CONCURRENT_JOBS,
      parsedCronItems: [],
      // Unless releases are batched, one that fails is an unhandled rejection, which would end the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    await Promise.race([stopped, cut]);
    // Its successor does not wait for the jobs that it has in hand.
    running.push(Promise.allSettled([runner.stop(), runner.promise]).then(() => retired.abort()));
  }

  const keepRunning = (some: Job<never>[]): Sweep => ({
    name: 'jobs.run',
    everyMs: SECOND,
    run: () => runUntilCut(some),
  });

  return {
    start() {
      const runners = partition(jobs, ({ long }) => long === true).map(keepRunning);
      for (const sweep of [...runners, ...sweeps]) running.push(repeat(sweep));
    },
    /** Runs each sweep and every waiting job once, for a caller that holds the clock. */
    async catchUp() {
      for (const sweep of sweeps) await sweep.run(newContext(runtime));
      await runWaitingJobs();
    },
    async stop() {
      stopping.abort();
      while (running.length > 0) await running.pop();
      await pgPool.end();
    },
  };
}
