import { HOUR, MINUTE, plus } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import type { Sweep } from '../../core/jobs';
import { heldDuringEnrolment, isLiveAttendanceOf, wasPresent } from './attendance';

// A class's attendance cannot change once it is over, so it is added to each enrolment's tally, once.
// A reader adds the few classes that are not tallied yet, and so is right whether or not the sweep has run.

const SETTLED_AFTER_MS = HOUR;
const CLASSES_PER_SWEEP = 200;

export const isUntallied = sql<SqlBool>`(classes.started_at is not null and not classes.tallied)`;

export const tallyAttendance: Sweep = {
  name: 'classes.tallyAttendance',
  everyMs: MINUTE,
  run: ({ db, now }) =>
    sql`
      with settled as (
        update classes set tallied = true where id = any(array(
          select id from classes where ${isUntallied} and ended_at < ${plus(now, -SETTLED_AFTER_MS)}
          limit ${CLASSES_PER_SWEEP} for no key update skip locked
        ))
        returning *
      ), register as (
        -- Someone who left the batch and came back during one class has two enrolments for it.
        select distinct on (classes.id, enrolments.student_id) enrolments.id, ${wasPresent(now)} as present
        from settled as classes join enrolments on ${heldDuringEnrolment} left join attendance on ${isLiveAttendanceOf()}
      )
      insert into attendance_tallies as tally (enrolment_id, held, attended)
      select id, count(*), count(*) filter (where present) from register group by id order by id
      on conflict (enrolment_id) do update set held = tally.held + excluded.held, attended = tally.attended + excluded.attended
    `.execute(db),
};
