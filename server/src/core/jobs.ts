import { EventEmitter, setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { plus, SECOND } from '@online-classes/contract';
import { noop, partition } from 'es-toolkit';
import { type JobHelpers, Logger, run, runOnce, type TaskList, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import { type Context, newContext, type Runtime } from './context';
import type { Tx } from './transaction';

/** Work that one change causes. It is retried until it succeeds, so it must be safe to run twice. */
export interface Job<Payload> {
  name: string;
  /** It takes minutes, so it runs apart from the others and cannot hold them up. */
  long?: true;
  run: (ctx: Context, payload: Payload, turn: JobTurn) => Promise<unknown>;
}

interface JobTurn {
  /** The first is 1. */
  attempt: number;
  /** Aborts when the server is stopping. */
  signal: AbortSignal;
}

/** Work that time causes. Every server runs it, so it must be safe to run side by side. */
export interface Sweep {
  name: string;
  everyMs: number;
  run: (ctx: Context) => Promise<unknown>;
}

const RUNNER_HEARTBEAT_MS = 10 * SECOND;
const RUNNER_DEAD_AFTER_MS = 40 * SECOND;
const CONCURRENT_JOBS = 4;
const POLL_MS = 2 * SECOND;

/** The job exists only if the transaction commits. Jobs of one lane run one at a time, across all servers. */
export async function enqueue<Payload>(
  { db }: Pick<Tx, 'db'>,
  job: Job<Payload>,
  payload: Payload,
  { delayMs = 0, lane }: { delayMs?: number; lane?: string } = {},
) {
  const runAt = sql`now() + ${delayMs} * interval '1 millisecond'`;
  await sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json, queue_name => ${lane ?? null}, run_at => ${runAt})`.execute(
    db,
  );
}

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
  const options = {
    connectionString: runtime.services.database.url,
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
  const running: Promise<unknown>[] = [];

  async function repeat(sweep: Sweep) {
    while (!signal.aborted) {
      await sweep
        .run(newContext(runtime))
        .catch((error: unknown) => runtime.log.error(error, `${sweep.name} failed`));
      await pause(sweep.everyMs, undefined, { signal }).catch(noop);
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

  return {
    async start() {
      for (const some of partition(jobs, ({ long }) => long === true)) {
        const events = new EventEmitter() as WorkerEvents;
        events.on('pool:create', ({ workerPool }) => running.push(repeat(reportAlive(workerPool.id))));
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
          maxPoolSize: CONCURRENT_JOBS,
          parsedCronItems: [],
        });
        signal.addEventListener('abort', () => running.push(runner.stop()));
      }
      running.push(...sweeps.map(repeat));
    },
    /** Runs each sweep and every waiting job once, for a caller that holds the clock. */
    async catchUp() {
      for (const sweep of sweeps) await sweep.run(newContext(runtime));
      await runWaitingJobs();
    },
    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
