import {
  type AssignmentSummary,
  isStaff,
  type SubmissionStanding,
  type SubmissionState,
} from '@online-classes/contract';
import { type Expression, sql, type SqlBool } from 'kysely';
import { currentEnrolments, taughtBatches, visibleBatches } from '../../core/access';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';

const assignmentsIn = (batches: ReturnType<typeof visibleBatches>) =>
  batches.innerJoin('assignments', 'assignments.batchId', 'batches.id');

export const visibleAssignments = (ctx: Caller) => assignmentsIn(visibleBatches(ctx));

export const taughtAssignment = (ctx: Caller, id: string) =>
  assignmentsIn(taughtBatches(ctx)).selectAll('assignments').where('assignments.id', '=', id);

export const gradableSubmissions = (ctx: Caller) =>
  assignmentsIn(taughtBatches(ctx)).innerJoin('submissions', 'submissions.assignmentId', 'assignments.id');

export const ownSubmissions = ({ db, user }: Caller) =>
  db.selectFrom('submissions').where('submissions.studentId', '=', user.id);

/** The students of an assignment's batch from whom work is still wanted. */
export const missingStudents = (db: Db, assignment: Record<'id' | 'batchId', string | Expression<string>>) =>
  currentEnrolments(db)
    .leftJoin('submissions', (join) =>
      join
        .onRef('submissions.studentId', '=', 'enrolments.studentId')
        .on('submissions.assignmentId', '=', assignment.id),
    )
    .where('enrolments.batchId', '=', assignment.batchId)
    .where((eb) => eb('submissions.id', 'is', null).or('submissions.state', '=', 'returned'));

const countOf = (state: SubmissionState) =>
  sql`(select count(*) from submissions where assignment_id = assignments.id and state = ${sql.lit(state)})`;

function tally({ db, user }: Caller) {
  if (!isStaff(user)) return sql<null>`null`;
  const missing = missingStudents(db, {
    id: sql.ref('assignments.id'),
    batchId: sql.ref('assignments.batchId'),
  }).select(db.fn.countAll().as('count'));
  return sql<AssignmentSummary['tally']>`
    json_build_object('toGrade', ${countOf('submitted')}, 'graded', ${countOf('graded')}, 'missing', ${missing})
  `;
}

const ownStanding = sql<SubmissionStanding | null>`
  case when own.id is not null then json_build_object('state', own.state, 'late', own.late, 'marks', own.marks) end
`;

/** A student who has left a batch keeps the assignments on which they were graded. */
export function describedAssignments(ctx: Caller) {
  const graded = ownSubmissions(ctx).select('assignmentId as id').where('state', '=', 'graded');
  return ctx.db
    .selectFrom('assignments')
    .innerJoin('batches', 'batches.id', 'assignments.batchId')
    .leftJoin('submissions as own', (join) =>
      join.onRef('own.assignmentId', '=', 'assignments.id').on('own.studentId', '=', ctx.user.id),
    )
    .where((eb) =>
      isStaff(ctx.user)
        ? eb('batches.id', 'in', visibleBatches(ctx).select('batches.id'))
        : eb('assignments.id', 'in', visibleAssignments(ctx).select('assignments.id').unionAll(graded)),
    )
    .select([
      'assignments.id',
      'assignments.batchId',
      'assignments.title',
      'assignments.dueAt',
      'assignments.maxMarks',
      'batches.name as batchName',
      ownStanding.as('submission'),
      tally(ctx).as('tally'),
    ]);
}

export const isPending = ({ user, now }: Caller) =>
  isStaff(user)
    ? sql<SqlBool>`(not batches.archived and (assignments.due_at >= ${now} or assignments.id in (select assignment_id from submissions where state = 'submitted')))`
    : sql<SqlBool>`(assignments.id not in (select assignment_id from submissions where student_id = ${user.id} and state <> 'returned'))`;
