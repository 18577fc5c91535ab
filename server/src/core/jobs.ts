import { sql } from 'kysely';
import type { Context } from './context';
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
