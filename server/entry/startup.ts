import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import pg from 'pg';
import { openDatabase } from '../src/core/db/database';
import { migrate } from '../src/core/db/migrate';
import type { createServer } from '../src/server';

const OLDEST_POSTGRES = 15;

export function stop(...lines: string[]): never {
  console.error(lines.join('\n'));
  process.exit(1);
}

function reasonOf(error: unknown): string {
  if (error instanceof AggregateError) return reasonOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

export function stopForDatabase(url: string, error: unknown): never {
  const { user = '', host, port, database = '' } = new pg.Client(url);
  stop(
    `Could not use the PostgreSQL database "${database}" at ${host}:${port} as "${user}":`,
    `  ${reasonOf(error)}`,
    `Start PostgreSQL ${OLDEST_POSTGRES} or newer there, or set DATABASE_URL to where it runs:`,
    '  DATABASE_URL=postgres://user:password@host:5432/online_classes',
  );
}

export async function openMigratedDatabase(url: string) {
  const database = openDatabase(url);
  const { rows } = await sql<{
    major: number;
  }>`select current_setting('server_version_num')::int / 10000 as major`
    .execute(database.db)
    .catch((error: unknown) => stopForDatabase(url, error));
  const major = rows[0]?.major ?? 0;
  if (major < OLDEST_POSTGRES) stopForDatabase(url, `it is version ${major}`);
  await migrate(database);
  return database;
}

interface Address {
  HOST: string;
  PORT: number;
}

/** Returns the address. `prefix` is that of the two settings' names. */
export const listen = (http: FastifyInstance, { HOST, PORT }: Address, prefix = '') =>
  http
    .listen({ host: HOST, port: PORT, backlog: 4096 })
    .catch((error: unknown) =>
      stop(`Could not listen on ${HOST}:${PORT}: ${reasonOf(error)}`, `Set ${prefix}HOST or ${prefix}PORT.`),
    );

/** Starts the jobs and listens. Returns the address. */
export async function launch(
  { http, background }: Awaited<ReturnType<typeof createServer>>,
  address: Address,
) {
  background.start();
  return listen(http, address);
}
