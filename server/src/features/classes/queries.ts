import { type ClassStatus, DAY, plus, Refusal } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import { currentEnrolments, taughtBatches, visibleBatches } from '../../core/access';
import type { Caller, Context } from '../../core/context';
import type { Db } from '../../core/db/database';
import { isAmong } from '../../core/db/expressions';
import { ownAttendance } from './attendance';
import { isAbandoned, statusAt } from './status';

/** The classes of some batches, and those in which the caller is the substitute. */
export const classesIn = ({ db, now, user }: Caller, batches: ReturnType<typeof visibleBatches>) =>
  db
    .selectFrom('classes')
    .where((eb) => {
      const ofBatches = eb('classes.batchId', 'in', batches.select('batches.id'));
      if (user.role !== 'teacher') return ofBatches;
      // As an array, so that PostgreSQL can use an index for each half.
      return sql<SqlBool>`(${isAmong('classes.batchId', batches.select('batches.id'))} or classes.substitute and classes.teacher_id = ${user.id})`;
    })
    .select([
      'classes.id',
      'classes.batchId',
      'classes.teacherId',
      'classes.subject',
      'classes.title',
      'classes.startAt',
      'classes.durationMin',
      'classes.roomId',
      'classes.hostId',
      'classes.recording',
      'classes.notHeld',
      statusAt(now).as('status'),
    ]);

export const visibleClasses = (ctx: Caller) => classesIn(ctx, visibleBatches(ctx));

export const visibleClass = (ctx: Caller, id: string) => visibleClasses(ctx).where('classes.id', '=', id);

export const taughtClass = (ctx: Caller, id: string) =>
  classesIn(ctx, taughtBatches(ctx)).where('classes.id', '=', id);

export const isOver = ({ status }: { status: ClassStatus }) => status === 'ended' || status === 'recorded';

export function requireStatus(liveClass: { status: ClassStatus }, status: 'scheduled' | 'live') {
  if (liveClass.status !== status) throw new Refusal(`class_not_${status}`);
}

const standsIn = (ctx: Caller) =>
  ctx.user.role === 'teacher'
    ? sql<boolean>`not ${isAmong('classes.batchId', taughtBatches(ctx).select('batches.id'))}`
    : sql.lit(false);

export const describedClasses = (ctx: Caller) =>
  visibleClasses(ctx)
    .innerJoin('batches', 'batches.id', 'classes.batchId')
    .innerJoin('users as teacher', 'teacher.id', 'classes.teacherId')
    .select([
      'batches.name as batchName',
      sql<boolean>`classes.series_id is not null`.as('repeats'),
      'teacher.name as teacherName',
      standsIn(ctx).as('standsIn'),
      ownAttendance(ctx).as('attendance'),
    ]);

/** A cancelled class stays among the upcoming ones until its time has passed, so that nobody looks for it in vain. */
export function belongsUnder(when: 'live' | 'upcoming' | 'past', now: string) {
  const slotHasPassed = sql`classes.start_at + classes.duration_min * interval '1 minute' <= ${now}`;
  return {
    live: sql<SqlBool>`classes.status = 'live' and not ${isAbandoned(now)}`,
    // No class lasts a day, and the bound lets the index skip the past.
    upcoming: sql<SqlBool>`classes.status in ('scheduled', 'cancelled')
      and classes.start_at > ${plus(now, -DAY)} and not ${slotHasPassed}`,
    past: sql<SqlBool>`(${statusAt(now)} in ('ended', 'recorded') or classes.status = 'scheduled' and ${slotHasPassed})`,
  }[when];
}

/** Counts who is enrolled rather than who has come, since classes that start together all start empty. */
export const roomsInUse = ({ db }: Context) =>
  db
    .selectFrom('classes')
    .leftJoin(currentEnrolments(db).select('batchId').as('enrolled'), 'enrolled.batchId', 'classes.batchId')
    .select(['roomId', (eb) => eb.fn.count<number>('enrolled.batchId').as('students')])
    .where('status', '=', sql.lit('live'))
    .groupBy('classes.id')
    .$narrowType<{ roomId: string }>()
    .execute();

/** Selects the class's teacher, if they are a substitute and so in none of the batch's audiences. */
export const substituteIn = (db: Db, classId: string) =>
  db
    .selectFrom('classes')
    .select('teacherId as id')
    .where('id', '=', classId)
    .where('substitute', 'is', true);

export const withSubstitute = async (db: Db, classId: string, userIds: string[]) => [
  ...userIds,
  ...(await substituteIn(db, classId).execute()).map(({ id }) => id),
];
