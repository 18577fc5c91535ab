import type { Figures } from '@online-classes/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Context } from '../../core/context';
import { attendanceOf, heldDuringEnrolment } from '../classes/attendance';
import { statusAt } from '../classes/status';
import { disclosed } from '../exams/scopes';

// Nothing here knows who is asking, which is why student, parent and teacher get the same figures.

/** One student's record, in one batch or in all that they have been in. */
export interface Subject {
  studentId: Expression<string>;
  batchId: string | undefined;
}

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
    .select(sql`(${attendanceOf(subject.studentId, ctx.now)} ->> 'present')::boolean::int`.as('present'))
    .where(statusAt(ctx.now), 'in', ['ended', 'recorded'])
    .where((eb) => eb.exists(enrolmentsOf(ctx, subject).select('enrolments.id').where(heldDuringEnrolment)));
  return sql`(
    select jsonb_build_object(
      'classesHeld', count(*),
      'classesAttended', coalesce(sum(present), 0),
      'attendance', 100.0 * sum(present) / count(*)
    ) from ${held} as held
  )`;
}

export const figuresOf = (ctx: Context, subject: Subject) =>
  sql<Figures>`(${testFigures(ctx, subject)} || ${attendanceFigures(ctx, subject)})`;
