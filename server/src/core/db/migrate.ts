import { noop, mapValues } from 'es-toolkit';
import { Logger, runMigrations } from 'graphile-worker';
import { type Kysely, Migrator, sql } from 'kysely';
import { migrations } from '../../../migrations';
import type { Database } from './database';

const MIGRATION_LOCK = 7_305_001;

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate({ db, url }: Database) {
  const steps = mapValues(migrations, (script) => ({
    async up(tx: Kysely<unknown>) {
      await sql.raw(script).execute(tx);
    },
  }));
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(steps) } });

  await db.transaction().execute(async (turn) => {
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(turn);
    await runMigrations({ connectionString: url, logger: new Logger(() => noop) });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('The database could not be migrated', { cause: error });
  });
}
