import { HOUR, MINUTE, plus } from '@online-classes/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../core/context';
import type { Sweep } from '../../core/jobs';
import { heldDuringEnrolment, isLiveAttendanceOf, wasPresent } from './attendance';

// A class's attendance cannot change once it is over, so it is added to each enrolment's tally, once.
// A reader adds the few classes that are not tallied yet, and so is right whether or not the sweep has run.

const SETTLED_AFTER_MS = HOUR;
const CLASSES_PER_SWEEP = 200;

export const isUntallied = sql<SqlBool>`(classes.started_at is not null and not classes.tallied)`;

/** Adds classes to the tallies, or takes them off. */
function setTallied({ db, now }: Context, tallied: boolean, classIds: RawBuilder<unknown>) {
  const sign = tallied ? 1 : -1;
  return sql`
    with changed as (
      update classes set tallied = ${tallied} where id = any(array(${classIds})) returning *
    ), register as (
      -- Someone who left the batch and came back during one class has two enrolments for it.
      select distinct on (classes.id, enrolments.student_id) enrolments.id, ${wasPresent(now)} as present
      from changed as classes join enrolments on ${heldDuringEnrolment} left join attendance on ${isLiveAttendanceOf()}
    )
    insert into attendance_tallies as tally (enrolment_id, held, attended)
    select id, ${sign} * count(*), ${sign} * count(*) filter (where present) from register group by id order by id
    on conflict (enrolment_id) do update set held = tally.held + excluded.held, attended = tally.attended + excluded.attended
  `.execute(db);
}

export const tallyAttendance: Sweep = {
  name: 'classes.tallyAttendance',
  everyMs: MINUTE,
  run: (ctx) =>
    setTallied(
      ctx,
      true,
      sql`select id from classes where ${isUntallied} and ended_at < ${plus(ctx.now, -SETTLED_AFTER_MS)}
        limit ${CLASSES_PER_SWEEP} for no key update skip locked`,
    ),
};

/** Call it under the class's lock, before changing how the class counts. The sweep then tallies it afresh. */
export const untally = (ctx: Context, id: string) =>
  setTallied(ctx, false, sql`select id from classes where id = ${id} and tallied`);
