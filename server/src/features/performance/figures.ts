import type { Figures } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import { found } from '../../core/route';
import { countsForStudent, isHandedIn, isPastDue } from '../assignments/missingWork';
import { heldDuringEnrolment, isLiveAttendanceOf, wasPresent } from '../classes/attendance';
import { statusAt } from '../classes/status';
import { isUntallied } from '../classes/tallies';
import { disclosed } from '../exams/scopes';

// Nothing here knows who is asking, which is why student, parent and teacher get the same figures.

/** Some students' records, in one batch or in all that they have been in. */
export interface Subject {
  studentIds: string[];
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
    .where(isAnyOf('enrolments.studentId', subject.studentIds))
    .where(inBatch('enrolments.batchId', subject));

export const scoredAttempts = ({ db }: Context, subject: Subject) =>
  db
    .selectFrom('attempts')
    .innerJoin('exams', 'exams.id', 'attempts.examId')
    .where(isAnyOf('attempts.studentId', subject.studentIds))
    .where(inBatch('attempts.batchId', subject))
    .where(inPeriod('attempts.submittedAt', subject))
    .where('attempts.score', 'is not', null)
    .where(disclosed.score);

/** Each test weighs the same, whatever it is out of. */
const testFigures = (ctx: Context, subject: Subject) =>
  scoredAttempts(ctx, subject)
    .select([
      'studentId',
      sql<number>`count(*)`.as('sat'),
      sql<number>`avg(100 * score / max_score)`.as('average'),
    ])
    .groupBy('studentId');

function attendanceFigures(ctx: Context, subject: Subject) {
  const classByClass = enrolmentsOf(ctx, subject)
    .innerJoin('classes', (join) => join.on(heldDuringEnrolment))
    .leftJoin('attendance', (join) => join.on(isLiveAttendanceOf()))
    .select([
      'enrolments.studentId',
      sql.lit<number>(1).as('held'),
      sql<number>`${wasPresent(ctx.now)}::int`.as('attended'),
    ])
    .distinctOn(['enrolments.studentId', 'classes.id'])
    .where(statusAt(ctx.now), 'in', ['ended', 'recorded']);
  const tallies = enrolmentsOf(ctx, subject)
    .innerJoin('attendanceTallies', 'enrolmentId', 'enrolments.id')
    .select(['studentId', 'held', 'attended']);
  const counts = subject.during
    ? classByClass.where(inPeriod('classes.startedAt', subject))
    : classByClass.where(isUntallied).unionAll(tallies);
  return ctx.db
    .selectFrom(counts.as('counts'))
    .select(({ fn }) => [
      'studentId',
      fn.sum<number>('held').as('held'),
      fn.sum<number>('attended').as('attended'),
    ])
    .groupBy('studentId');
}

/** It stays in a student's record after they have left its batch. */
export const workHandedIn = ({ db }: Context, subject: Subject) =>
  db
    .selectFrom('submissions')
    .innerJoin('assignments', 'assignments.id', 'submissions.assignmentId')
    .where(isAnyOf('submissions.studentId', subject.studentIds))
    .where(inBatch('assignments.batchId', subject))
    .where(isHandedIn);

export const workWanted = (ctx: Context, subject: Subject) =>
  enrolmentsOf(ctx, subject)
    .innerJoin('batches', 'batches.id', 'enrolments.batchId')
    .innerJoin('assignments', 'assignments.batchId', 'batches.id')
    .where(countsForStudent);

const workDue = (ctx: Context, subject: Subject) =>
  workWanted(ctx, subject).select(['enrolments.studentId', 'assignments.id']).where(isPastDue(ctx.now));

/** In the order of the subject's students. */
export async function figuresOf(ctx: Context, subject: Subject) {
  const handedIn = workHandedIn(ctx, subject).select(['studentId', 'assignments.id', 'marks', 'maxMarks']);
  // `isMissing` as a difference of sets, which reads each submission once. A test holds the two equal.
  const { rows } = await sql<Figures>`
    with handed_in as ${handedIn},
    marks as (select student_id, avg(100 * marks / max_marks) as average from handed_in group by 1),
    missing as (
      select student_id, count(*) from (${workDue(ctx, subject)} except select student_id, id from handed_in) as work group by 1
    )
    select coalesce(tests.sat, 0) as tests_sat, tests.average as test_average,
      coalesce(held, 0) as classes_held, coalesce(attended, 0) as classes_attended, 100.0 * attended / held as attendance,
      marks.average as assignment_average, coalesce(missing.count, 0) as missing_work
    from unnest(${subject.studentIds}::uuid[]) with ordinality as student(student_id, position)
    left join ${testFigures(ctx, subject)} as tests using (student_id)
    left join ${attendanceFigures(ctx, subject)} as classes using (student_id)
    left join marks using (student_id)
    left join missing using (student_id)
    order by position
  `.execute(ctx.db);
  return rows;
}

export const figuresOfOne = async (ctx: Context, student: Subject) =>
  found((await figuresOf(ctx, student))[0]);
