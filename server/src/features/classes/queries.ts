import { type ClassStatus, DAY, plus, Refusal } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import { currentEnrolments, taughtBatches, visibleBatches } from '../../core/access';
import type { Caller, Context } from '../../core/context';
import { ownAttendance } from './attendance';
import { isAbandoned, statusAt } from './status';

const classesIn = ({ db, now }: Caller, batches: ReturnType<typeof visibleBatches>) =>
  db
    .selectFrom('classes')
    .where('classes.batchId', 'in', batches.select('batches.id'))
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

export const describedClasses = (ctx: Caller) =>
  visibleClasses(ctx)
    .innerJoin('batches', 'batches.id', 'classes.batchId')
    .innerJoin('users as teacher', 'teacher.id', 'classes.teacherId')
    .select([
      'batches.name as batchName',
      'teacher.name as teacherName',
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
