import { SECOND } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import { Kysely, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { CamelCaseRows, SnakeCaseDialect } from './casing';
import type { Schema } from './schema';

export type Db = Kysely<Schema>;

export interface Database {
  db: Db;
  /** For what needs a connection of its own: LISTEN and the job runner. */
  url: string;
}

const POOL_SIZE = 10;
const MAX_NAMED_STATEMENTS = 2000;
/** Above this a statement is a many-row insert, whose text changes with its length. */
const MAX_NAMED_PARAMETERS = 40;

const PLANNER_SETTINGS = [
  // Compiling a plan, or starting processes to share it, takes longer than nearly any query here runs.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default is for spinning disks, and reads whole tables where an index is quicker.
  'random_page_cost=1.1',
];

function typeParsers() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

/** PostgreSQL parses a named statement once per connection, and Kysely names none by itself. */
function withNamedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  function nameOf(text: string, values: unknown[]) {
    const worthNaming = values.length > 0 && values.length <= MAX_NAMED_PARAMETERS;
    if (worthNaming && !names.has(text) && names.size < MAX_NAMED_STATEMENTS)
      names.set(text, `s${names.size}`);
    return names.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: nameOf(text, values), text, values });
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

/** A broken connection fails the query that meets it and is replaced. Unheard, its event would end the process. */
export const openPool = (config: pg.PoolConfig) =>
  new pg.Pool(config).on('error', noop).on('connect', (client) => client.on('error', noop));

export function openDatabase(url: string): Database {
  const pool = openPool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: 15 * SECOND,
    // Idle connections stay, since closing one throws its prepared statements away.
    idleTimeoutMillis: 0,
    options: PLANNER_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    types: typeParsers(),
  });

  const dialect = new SnakeCaseDialect({ pool: withNamedStatements(pool) });
  return { url, db: new Kysely<Schema>({ dialect, plugins: [new CamelCaseRows()] }) };
}
