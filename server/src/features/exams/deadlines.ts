import { deadlineFor } from '@online-classes/contract';
import { type Expression, sql } from 'kysely';
import type { Tx } from '../../core/transaction';

/** For a query that has `exams` in it. */
export const extraMinutesOf = (studentId: string | Expression<string>) =>
  sql<number>`coalesce((select minutes from extra_times where exam_id = exams.id and student_id = ${studentId}), 0)`;

const runningAttempts = ({ db, now }: Tx, examId: string) =>
  db
    .selectFrom('attempts')
    .select('attempts.id')
    .where('examId', '=', examId)
    .where('state', '=', 'in_progress')
    .where('deadlineAt', '>', now)
    .orderBy('attempts.id')
    .forNoKeyUpdate('attempts');

export const stopEveryoneNow = (tx: Tx, examId: string) =>
  tx.db
    .updateTable('attempts')
    .set({ deadlineAt: tx.now })
    .where('id', 'in', runningAttempts(tx, examId))
    .execute();

/** Brings running attempts in line with a new closing time or new extra time. No deadline moves into the past. */
export async function resetDeadlines(
  tx: Tx,
  exam: { id: string; durationMin: number; closesAt: string; stopsAtClose: boolean },
  onlyStudentId?: string,
) {
  const all = runningAttempts(tx, exam.id)
    .innerJoin('exams', 'exams.id', 'attempts.examId')
    .select(['startedAt', extraMinutesOf(sql.ref('attempts.studentId')).as('extraMin')]);
  const running = await (onlyStudentId ? all.where('studentId', '=', onlyStudentId) : all).execute();
  const deadlines = running.map(({ id, startedAt, extraMin }) => ({
    id,
    at: deadlineFor({ ...exam, extraMin }, startedAt),
  }));
  await sql`
    update attempts set deadline_at = greatest(deadline.at, ${tx.now})
    from jsonb_to_recordset(${JSON.stringify(deadlines)}) as deadline(id uuid, at timestamptz)
    where attempts.id = deadline.id
  `.execute(tx.db);
}
