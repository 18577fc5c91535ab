import { EventEmitter, setMaxListeners } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { plus, SECOND } from '@online-classes/contract';
import { noop, partition } from 'es-toolkit';
import {
  type JobHelpers,
  Logger,
  run,
  runOnce,
  type TaskList,
  type WorkerEvents,
  type WorkerPool,
} from 'graphile-worker';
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

export interface JobTurn {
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
const LANE_LOOKS_MS = [10, 40, 200];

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

  /** A worker looks for its next job before its lane has been freed, and would then wait two seconds to look again. */
  async function lookAgain(pool: WorkerPool) {
    for (const afterMs of LANE_LOOKS_MS) {
      await pause(afterMs, undefined, { signal });
      pool.nudge(1);
    }
  }

  async function runWaitingJobs() {
    const lanes: (number | null)[] = [];
    const events = new EventEmitter() as WorkerEvents;
    events.on('job:success', ({ job }) => lanes.push(job.job_queue_id));
    await runOnce({ ...options, events, taskList: tasksOf(jobs) });
    // A pass can end before a lane has let its next job through.
    if (lanes.some(Boolean)) await runWaitingJobs();
  }

  return {
    async start() {
      for (const some of partition(jobs, ({ long }) => long === true)) {
        const events = new EventEmitter() as WorkerEvents;
        events.on('pool:create', ({ workerPool }) => running.push(repeat(reportAlive(workerPool.id))));
        events.on('job:complete', ({ job, worker }) => {
          if (job.job_queue_id) lookAgain(worker.workerPool).catch(noop);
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
