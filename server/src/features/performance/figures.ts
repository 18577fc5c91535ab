import type { Figures } from '@online-classes/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Context } from '../../core/context';
import { heldDuringEnrolment, isLiveAttendanceOf, wasPresent } from '../classes/attendance';
import { statusAt } from '../classes/status';
import { disclosed } from '../exams/scopes';

// Nothing here knows who is asking, which is why student, parent and teacher get the same figures.

/** One student's record, in one batch or in all that they have been in. */
export interface Subject {
  studentId: Expression<string>;
  batchId: string | undefined;
  /** Narrows tests and classes to those from the first instant up to the second. */
  during?: [string, string];
}

const inPeriod = (column: string, { during }: Subject) =>
  during
    ? sql<SqlBool>`${sql.ref(column)} >= ${during[0]} and ${sql.ref(column)} < ${during[1]}`
    : sql<SqlBool>`true`;

const inBatch = (column: string, { batchId }: Subject) =>
  batchId ? sql<SqlBool>`${sql.ref(column)} = ${batchId}` : sql<SqlBool>`true`;

export const enrolmentsOf = ({ db }: Context, subject: Subject) =>
  db
    .selectFrom('enrolments')
    .where('enrolments.studentId', '=', subject.studentId)
    .where(inBatch('enrolments.batchId', subject));

export const scoredAttempts = ({ db }: Context, subject: Subject) =>
  db
    .selectFrom('attempts')
    .innerJoin('exams', 'exams.id', 'attempts.examId')
    .where('attempts.studentId', '=', subject.studentId)
    .where(inBatch('attempts.batchId', subject))
    .where(inPeriod('attempts.submittedAt', subject))
    .where('attempts.score', 'is not', null)
    .where(disclosed.score);

/** Each test weighs the same, whatever it is out of. */
const testFigures = (ctx: Context, subject: Subject) =>
  scoredAttempts(ctx, subject).select(
    sql`jsonb_build_object('testsSat', count(*), 'testAverage', avg(100 * score / max_score))`.as('figures'),
  );

function attendanceFigures(ctx: Context, subject: Subject) {
  const held = ctx.db
    .selectFrom('classes')
    .leftJoin('attendance', (join) => join.on(isLiveAttendanceOf(subject.studentId)))
    .select(sql`${wasPresent(ctx.now)}::int`.as('present'))
    .where(statusAt(ctx.now), 'in', ['ended', 'recorded'])
    .where(inPeriod('classes.startedAt', subject))
    .where((eb) => eb.exists(enrolmentsOf(ctx, subject).select('enrolments.id').where(heldDuringEnrolment)));
  // Materialised, or PostgreSQL works each class out once for every use of `present`.
  return sql`(
    with held as materialized ${held}
    select jsonb_build_object(
      'classesHeld', count(*),
      'classesAttended', coalesce(sum(present), 0),
      'attendance', 100.0 * sum(present) / count(*)
    ) from held
  )`;
}

/** What the student has handed in, and what is wanted of them: nothing from before they joined, or after they left. */
export function workOf(ctx: Context, subject: Subject) {
  const wanted = enrolmentsOf(ctx, subject)
    .innerJoin('batches', 'batches.id', 'enrolments.batchId')
    .innerJoin('assignments', 'assignments.batchId', 'batches.id')
    .select('assignments.id')
    .where('enrolments.endedAt', 'is', null)
    .where('batches.archived', 'is', false)
    .whereRef('assignments.dueAt', '>=', 'enrolments.startedAt');
  const handedIn = ctx.db
    .selectFrom('submissions')
    .select('assignmentId as id')
    .where('studentId', '=', subject.studentId)
    .where('state', '<>', 'returned');
  return ctx.db
    .selectFrom('assignments')
    .leftJoin('submissions', (join) =>
      join
        .onRef('submissions.assignmentId', '=', 'assignments.id')
        .on('submissions.studentId', '=', subject.studentId),
    )
    .where('assignments.id', 'in', wanted.unionAll(handedIn))
    .where(inBatch('assignments.batchId', subject));
}

export const isMissing = (now: string) =>
  sql<SqlBool>`(assignments.due_at < ${now} and coalesce(submissions.state = 'returned', true))`;

const workFigures = (ctx: Context, subject: Subject) =>
  workOf(ctx, subject).select(
    sql`jsonb_build_object(
      'assignmentAverage', avg(100 * marks / max_marks),
      'missingWork', count(*) filter (where ${isMissing(ctx.now)})
    )`.as('figures'),
  );

export const figuresOf = (ctx: Context, subject: Subject) =>
  sql<Figures>`(${testFigures(ctx, subject)} || ${attendanceFigures(ctx, subject)} || ${workFigures(ctx, subject)})`;
