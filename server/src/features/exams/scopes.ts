import { isStaff } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import { currentEnrolments, taughtBatches, visibleBatches, visibleStudents } from '../../core/access';
import type { Caller } from '../../core/context';
import { isAmong } from '../../core/db/expressions';

export const taughtExams = (ctx: Caller) =>
  ctx.db
    .selectFrom('exams')
    .where(
      'exams.id',
      'in',
      ctx.db
        .selectFrom('examBatches')
        .select('examId')
        .where('batchId', 'in', taughtBatches(ctx).select('batches.id')),
    );

export const taughtExam = (ctx: Caller, id: string) =>
  taughtExams(ctx)
    .selectAll('exams')
    .select(sql<string[]>`array(select batch_id from exam_batches where exam_id = exams.id)`.as('batchIds'))
    .where('exams.id', '=', id);

/** A test of several batches is changed only by someone who teaches them all. */
export const teachesAllBatches = (ctx: Caller) => sql<boolean>`not exists (
  select from exam_batches where exam_id = exams.id and batch_id not in ${taughtBatches(ctx).select('batches.id')}
)`;

export const managedExam = (ctx: Caller, id: string) => taughtExam(ctx, id).where(teachesAllBatches(ctx));

/** Each test that is set for a student's present batches, with the enrolment that it reaches them through. */
export const setForStudent = (ctx: Caller) =>
  currentEnrolments(ctx.db)
    .innerJoin('examBatches', 'examBatches.batchId', 'enrolments.batchId')
    .innerJoin('exams', 'exams.id', 'examBatches.examId')
    .where('enrolments.studentId', '=', ctx.user.id)
    .where('enrolments.batchId', 'in', visibleBatches(ctx).select('batches.id'))
    .where('exams.published', 'is', true)
    // Someone who joined after a test had closed did not miss it.
    .whereRef('exams.closesAt', '>=', 'enrolments.startedAt');

export const ownAttempts = ({ db, user }: Caller) =>
  db.selectFrom('attempts').where('attempts.studentId', '=', user.id);

/** A test that a student has sat stays theirs to see after they leave its batch. */
export function visibleExams(ctx: Caller) {
  if (isStaff(ctx.user)) return taughtExams(ctx);
  const ids = setForStudent(ctx).select('exams.id').unionAll(ownAttempts(ctx).select('examId as id'));
  return ctx.db.selectFrom('exams').where(isAmong('exams.id', ids));
}

/** What students and parents may know of an attempt. Every route to a score or a key goes through this. */
export const disclosed = {
  score: sql<SqlBool>`(exams.released or not exams.holds_scores)`,
  key: sql<SqlBool>`exams.released`,
};

export const visibleAttempts = (ctx: Caller) =>
  ctx.db
    .selectFrom('attempts')
    .innerJoin('exams', 'exams.id', 'attempts.examId')
    .where('attempts.studentId', 'in', visibleStudents(ctx).select('users.id'));
