import type { Attendance } from '@online-classes/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller, Context } from '../../core/context';
import type { Tx } from '../../core/transaction';
import { ranUntil, statusAt } from './status';

/** Adds to each student's attendance the time from their seat's joining until it was last seen. */
export async function recordPresence({ db }: Tx, seatIds: string[]) {
  await sql`
    insert into attendance (class_id, student_id, mode, spans)
    select seat.class_id, seat.user_id, 'live', range_agg(tstzrange(seat.joined_at, greatest(seat.joined_at, seat.seen_at)))
    from class_seats as seat join users on users.id = seat.user_id
    where seat.id = any(${seatIds}::uuid[]) and users.role = 'student'
    group by seat.class_id, seat.user_id
    on conflict (class_id, student_id, mode) do update set spans = attendance.spans + excluded.spans
  `.execute(db);
}

/** A recording's minutes are stored as the minutes that follow the class's start. Any past its end are passed over. */
export async function recordWatching({ db, user }: Caller, classId: string, minutes: number[]) {
  await sql`
    insert into attendance (class_id, student_id, mode, spans)
    select id, ${user.id}::uuid, 'recorded',
      range_agg(tstzrange(started_at + make_interval(mins => watched), started_at + make_interval(mins => watched + 1)))
    from classes, unnest(${minutes}::int[]) as watched
    where id = ${classId} and status = 'recorded'
      and watched * 60 < coalesce(recording_seconds, greatest(duration_min * 60, extract(epoch from ended_at - started_at)))
    group by id
    on conflict (class_id, student_id, mode) do update set spans = attendance.spans + excluded.spans
  `.execute(db);
}

// The expressions below read `classes` from the query that they are placed in.

export const heldDuringEnrolment = sql<SqlBool>`enrolments.batch_id = classes.batch_id and not classes.not_held
  and classes.started_at < coalesce(enrolments.ended_at, 'infinity')
  and enrolments.started_at <= coalesce(classes.ended_at, 'infinity')`;

/** The condition on which to left-join `attendance`, for `wasPresent`. */
export const isLiveAttendanceOf = (studentId: Expression<string> = sql.ref('enrolments.student_id')) =>
  sql<SqlBool>`attendance.class_id = classes.id and attendance.student_id = ${studentId} and attendance.mode = 'live'`;

/** Nearly every stay lies within its class, and then its stored length saves adding the spans up. */
const attendedSeconds = (now: string) => sql`coalesce(
  case when lower(attendance.spans) >= classes.started_at and upper(attendance.spans) <= ${ranUntil(now)} then attendance.seconds
  else seconds_in(attendance.spans * multirange(tstzrange(classes.started_at, ${ranUntil(now)}))) end,
0)`;

/** Present means there for at least half of the time that the class ran. */
export const wasPresent = (now: string) =>
  sql<boolean>`(${attendedSeconds(now)} * 2 >= greatest(1, date_part('epoch', ${ranUntil(now)} - classes.started_at)::int))`;

const attendanceOf = (studentId: Expression<string>, now: string) => sql<Attendance>`(
  select json_build_object('minutes', round(${attendedSeconds(now)} / 60.0), 'present', ${wasPresent(now)})
  from (select) as student left join attendance on ${isLiveAttendanceOf(studentId)}
)`;

export const watchedMinutesOf = (studentId: Expression<string> | string) => sql<number>`coalesce((
  select seconds / 60 from attendance
  where attendance.class_id = classes.id and attendance.student_id = ${studentId} and attendance.mode = 'recorded'
), 0)`;

export const ownAttendance = ({ user, now }: Caller) => sql<Attendance | null>`(
  select ${attendanceOf(sql.ref('enrolments.student_id'), now)} from enrolments
  where ${statusAt(now)} in ('ended', 'recorded') and enrolments.student_id = ${user.id} and ${heldDuringEnrolment}
  limit 1
)`;

/** Everyone who was enrolled while the class ran, the absent included. */
export const register = ({ db, now }: Context, classId: string) =>
  db
    .selectFrom(['classes', 'users'])
    .select([
      'users.id',
      'users.name',
      attendanceOf(sql.ref('users.id'), now).as('attendance'),
      watchedMinutesOf(sql.ref('users.id')).as('watchedMinutes'),
    ])
    .where('classes.id', '=', classId)
    .where(
      'users.id',
      'in',
      db
        .selectFrom(['classes', 'enrolments'])
        .select('studentId')
        .where('classes.id', '=', classId)
        .where(heldDuringEnrolment),
    );
