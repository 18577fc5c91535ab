import { randomUUID } from 'node:crypto';
import { type Clash, DAY, dayInIndia, plus, Refusal, type Scheduling } from '@online-classes/contract';
import { pickBy, range } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Caller } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import type { Tx } from '../../core/transaction';
import { taughtClass } from '../classes/queries';
import { saveClass } from '../classes/saving';

const CLASHES_SHOWN = 10;

const onHoliday = sql<SqlBool>`exists (
  select from holidays where (classes.start_at at time zone 'Asia/Kolkata')::date between first_day and last_day
)`;

/** A holiday cancels the coming classes on it, and they return if it is withdrawn or they move off it. */
export const observeHolidays = ({ db, now }: Tx) =>
  db
    .updateTable('classes')
    .set({
      offForHoliday: sql`not off_for_holiday`,
      status: sql`case when off_for_holiday then 'scheduled' else 'cancelled' end`,
    })
    .where('startAt', '>', now)
    .where(sql<SqlBool>`case when ${onHoliday} then status = 'scheduled' else off_for_holiday end`);

/** The classes of the same series that come after this one and have not been held or cancelled by hand. */
export const following = ({ db }: Tx, id: string) =>
  db
    .selectFrom('classes as chosen')
    .innerJoin('classes as later', (join) =>
      join.onRef('later.seriesId', '=', 'chosen.seriesId').onRef('later.startAt', '>', 'chosen.startAt'),
    )
    .select('later.id')
    .where('chosen.id', '=', id)
    .where((eb) => eb('later.status', '=', 'scheduled').or('later.offForHoliday', 'is', true));

function occurrences({ startAt, weekdays, until }: Scheduling) {
  const days = (Date.parse(until) - Date.parse(dayInIndia(startAt))) / DAY;
  return range(days + 1)
    .map((day) => plus(startAt, day * DAY))
    .filter((at) => weekdays.includes(new Date(dayInIndia(at)).getUTCDay() || 7));
}

/** Saves one class, a new series, or a change to the rest of a series. Returns the classes that it touched. */
export async function schedule(tx: Caller & Tx, scheduling: Scheduling) {
  const { id, weekdays, until, andFollowing, despiteClashes, ...details } = scheduling;
  const before = await taughtClass(tx, id).executeTakeFirst();

  if (!before && weekdays.length > 0) {
    const [first, ...rest] = occurrences(scheduling);
    if (!first) throw new Refusal('no_such_days');
    const model = await saveClass(tx, id, { ...details, startAt: first });
    const others = rest.map((startAt) => ({
      ...details,
      id: randomUUID(),
      startAt,
      seriesId: id,
      substitute: model.substitute,
    }));
    await tx.db.updateTable('classes').set({ seriesId: id }).where('id', '=', id).execute();
    if (others.length > 0) await tx.db.insertInto('classes').values(others).execute();
    await observeHolidays(tx).where('seriesId', '=', id).execute();
    return [id, ...others.map((other) => other.id)];
  }
  // The same new series again: its first try arrived.
  if (weekdays.length > 0) return [id];

  const later = before && andFollowing ? (await following(tx, id).execute()).map((each) => each.id) : [];
  const { substitute } = await saveClass(tx, id, details);
  if (before && later.length > 0) {
    // Only what was changed carries on, so each later class keeps its own topic.
    const { startAt, ...changes } = pickBy(details, (value, field) => value !== before[field]);
    const shiftMs = Date.parse(details.startAt) - Date.parse(before.startAt);
    await tx.db
      .updateTable('classes')
      .set({
        ...changes,
        ...(changes.teacherId && { substitute }),
        startAt: sql`start_at + ${shiftMs} * interval '1 millisecond'`,
      })
      .where(isAnyOf('id', later))
      .execute();
    await observeHolidays(tx).where(isAnyOf('id', later)).execute();
  }
  return [id, ...later];
}

export async function clashesOf({ db }: Tx, classIds: string[]) {
  const { rows } = await sql<Clash>`
    select distinct other.id, other.title, other.start_at, case when other.batch_id = own.batch_id then 'batch' else 'teacher' end as of
    from classes as own
    join classes as other on other.id <> own.id and (other.batch_id = own.batch_id or other.teacher_id = own.teacher_id)
      and other.start_at > own.start_at - interval '1 day'
      and other.start_at < own.start_at + own.duration_min * interval '1 minute'
      and own.start_at < other.start_at + other.duration_min * interval '1 minute'
    where ${isAnyOf('own.id', classIds)} and own.status = 'scheduled' and other.status in ('scheduled', 'live')
    order by other.start_at limit ${CLASHES_SHOWN}
  `.execute(db);
  return rows;
}
