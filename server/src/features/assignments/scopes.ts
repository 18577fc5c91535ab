import { type AssignmentSummary, isStaff, type SubmissionStanding } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { currentEnrolments, taughtBatches, visibleBatches } from '../../core/access';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';
import { isAmong } from '../../core/db/expressions';
import { isHandedIn, isNotHandedIn } from './missingWork';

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
export const missingStudents = (db: Db, assignment: { id: string; batchId: string }) =>
  currentEnrolments(db)
    .leftJoin('submissions', (join) =>
      join
        .onRef('submissions.studentId', '=', 'enrolments.studentId')
        .on('submissions.assignmentId', '=', assignment.id),
    )
    .where('enrolments.batchId', '=', assignment.batchId)
    .where(isNotHandedIn);

const handedInByLeavers = sql`(
  select count(*) from submissions where assignment_id = assignments.id and ${isHandedIn} and student_id in (
    select student_id from enrolments as past where batch_id = assignments.batch_id and ended_at is not null
      and not exists (select from enrolments where batch_id = past.batch_id and student_id = past.student_id and ended_at is null)
  )
)`;

/** It counts `missingStudents` by subtraction, which spares matching every student to their work. A test holds the two equal. */
const tally = sql<AssignmentSummary['tally']>`(
  select json_build_object(
    'toGrade', coalesce(to_grade, 0),
    'graded', coalesce(graded, 0),
    'missing', (select count(*) from enrolments where batch_id = assignments.batch_id and ended_at is null)
      - coalesce(to_grade + graded, 0) + ${handedInByLeavers}
  )
  from (select) as assignment left join submission_tallies on assignment_id = assignments.id
)`;

const ownStanding = (ctx: Caller) =>
  jsonObjectFrom(
    ownSubmissions(ctx)
      .select(['state', 'late', 'marks'])
      .where('assignmentId', '=', sql.ref<string>('assignments.id')),
  );

/** A student who has left a batch keeps the assignments on which they were graded. */
export function describedAssignments(ctx: Caller) {
  const graded = ownSubmissions(ctx).select('assignmentId as id').where('state', '=', 'graded');
  const staff = isStaff(ctx.user);
  const visible = staff
    ? visibleAssignments(ctx)
    : assignmentsIn(ctx.db.selectFrom('batches')).where(
        isAmong('assignments.id', visibleAssignments(ctx).select('assignments.id').unionAll(graded)),
      );
  return visible.select([
    'assignments.id',
    'assignments.batchId',
    'assignments.title',
    'assignments.dueAt',
    'assignments.maxMarks',
    'batches.name as batchName',
    sql<SubmissionStanding | null>`${staff ? sql`null` : ownStanding(ctx)}`.as('submission'),
    (staff ? tally : sql<AssignmentSummary['tally']>`null`).as('tally'),
  ]);
}

const dueOrUngraded = (now: string) => sql`(
  select assignment_id from submission_tallies where to_grade > 0 union all select id from assignments where due_at >= ${now}
)`;

export const isPending = ({ user, now }: Caller) =>
  isStaff(user)
    ? sql<SqlBool>`(not batches.archived and ${isAmong('assignments.id', dueOrUngraded(now))})`
    : sql<SqlBool>`(assignments.id not in (select assignment_id from submissions where student_id = ${user.id} and ${isHandedIn}))`;
