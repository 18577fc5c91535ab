import { type EventBatch, SECOND } from '@online-classes/contract';
import { groupBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { signalling } from '../signals';

const SPREAD_MS_PER_READER = 2;
const MAX_SPREAD_MS = 20 * SECOND;

/** People who get the same topics, which are written as they would be in a new counter's row. */
function groupByNews(audiences: Map<string, Set<string>>, crowd?: number) {
  const published = [...audiences];
  const newsOf = (id: string) => published.filter(([, audience]) => audience.has(id));
  const spreadOf = (readers: number) => Math.min((readers - 1) * SPREAD_MS_PER_READER, MAX_SPREAD_MS);
  const everyone = uniq(published.flatMap(([, audience]) => [...audience]));
  const groups = groupBy(everyone, (id) =>
    newsOf(id)
      .map(([topic]) => topic)
      .join(),
  );
  return Object.values(groups).map((audience) => ({
    audience,
    topics: Object.fromEntries(
      newsOf(audience[0] ?? '').map(([topic, { size }]) => [topic, [1, spreadOf(crowd ?? size)]]),
    ),
  }));
}

/**
 * Numbers events from a counter row per user, which stays locked until commit. So one user's events become
 * visible in order, and a cursor can skip none. Locking in id order rules out deadlock.
 */
export async function writeEvents(db: Db, audiences: Map<string, Set<string>>, crowd?: number) {
  const groups = groupByNews(audiences, crowd);
  await sql`
    with written as (
      insert into event_counters as counter (user_id, seq, topics)
      select unnest(audience), 1, topics
      from jsonb_to_recordset(${JSON.stringify(groups)}) as given(audience uuid[], topics jsonb) order by 1
      on conflict (user_id) do update set seq = counter.seq + 1, topics = counter.topics || (
        select jsonb_object_agg(key, array[counter.seq + 1, value[1]::bigint]) from jsonb_each(excluded.topics)
      )
    )
    ${signalling(
      'users',
      groups.flatMap(({ audience }) => audience),
    )}
  `.execute(db);
}

export interface Reader {
  sessionId: string;
  cursor: number;
}

/** What follows each reader's cursor, in the readers' order. Null stands for a session that has ended. */
export async function readEvents({ db, now }: { db: Db; now: string }, readers: Reader[]) {
  const { rows } = await sql<EventBatch & { signedIn: boolean }>`
    select sessions.id is not null as signed_in, coalesce(counter.seq, 0) as cursor, (
      select coalesce(json_agg(json_build_object('topic', string_to_array(key, '/'), 'spreadMs', value[1])), '[]')
      from jsonb_each(counter.topics)
      -- A cursor beyond the counter dates from before a restore, so everything may have changed.
      where reader.cursor <> counter.seq and (value[0]::bigint > reader.cursor or reader.cursor > counter.seq)
    ) as events
    from unnest(${readers.map(({ sessionId }) => sessionId)}::uuid[], ${readers.map(({ cursor }) => cursor)}::bigint[])
      with ordinality as reader(session_id, cursor, position)
    left join sessions on sessions.id = reader.session_id and sessions.expires_at > ${now}
    left join event_counters as counter on counter.user_id = sessions.user_id
    order by reader.position
  `.execute(db);
  return rows.map(({ signedIn, ...batch }) => (signedIn ? batch : null));
}
