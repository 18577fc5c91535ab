import { sql } from 'kysely';
import { expect } from 'vitest';

/** Stages a race: holds a row's lock until each racer, in the order given, is waiting for it. */
export async function holdingLock({ db }, table, id, racers) {
  const waiting = async () =>
    (
      await sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
        db,
      )
    ).rows;
  const started = [];
  await db.transaction().execute(async (tx) => {
    await tx.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
    for (const racer of racers) {
      started.push(racer());
      await expect.poll(waiting).toHaveLength(started.length);
    }
  });
  return Promise.all(started);
}
