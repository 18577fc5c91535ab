import { type AttemptState, exams, type KeyedSection, scorePaper, SECOND } from '@online-classes/contract';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import type { Sweep } from '../../core/jobs';
import { publish, transact, type Tx } from '../../core/transaction';
import { countedAnswers } from './answers';
import { latestPaper } from './paper';

/** Bounds the answers held in memory, and how long a save can wait behind the sweep. */
const ATTEMPTS_AT_A_TIME = 250;

export const scoringColumns = [
  'attempts.id',
  'attempts.examId',
  'attempts.studentId',
  'attempts.batchId',
  'attempts.state',
  'attempts.deadlineAt',
  'attempts.submittedAt',
  'attempts.score',
] as const;

/** A locked attempt, with the state and time that it is to have, and the score that it had. */
export interface ScorableAttempt {
  id: string;
  examId: string;
  studentId: string;
  batchId: string;
  state: AttemptState;
  deadlineAt: string;
  submittedAt: string | null;
  score: number | null;
}

/** The only writer of scores, which is what keeps the tallies true. */
export async function scoreAttempts(tx: Tx, paper: KeyedSection[], attempts: ScorableAttempt[]) {
  const scored = [];
  for (const some of chunk(attempts, ATTEMPTS_AT_A_TIME)) {
    const answersOf = await countedAnswers(
      tx.db,
      some.map(({ id }) => id),
    );
    scored.push(
      ...some.map((attempt) => ({
        ...attempt,
        previous: attempt.score,
        ...scorePaper(paper, answersOf(attempt.id)),
      })),
    );
  }

  await sql`
    with scored as (
      select * from jsonb_to_recordset(${JSON.stringify(scored)}) as scored(
        id uuid, "examId" uuid, "batchId" uuid, state text, "submittedAt" timestamptz,
        previous numeric, score numeric, correct int, wrong int, unanswered int
      )
    ),
    saved as (
      update attempts
      set (state, submitted_at, score, correct, wrong, unanswered) =
        (scored.state, "submittedAt", scored.score, scored.correct, scored.wrong, scored.unanswered)
      from scored where attempts.id = scored.id and attempts.id = any(${attempts.map(({ id }) => id)}::uuid[])
    )
    insert into score_tallies (exam_id, batch_id, score, students)
    select "examId", "batchId", move.score, sum(move.students)
    from scored, lateral (values (scored.score, 1), (previous, -1)) as move(score, students)
    where move.score is not null
    group by 1, 2, 3 order by 1, 2, 3
    on conflict (exam_id, batch_id, score) do update set students = score_tallies.students + excluded.students
  `.execute(tx.db);

  publish(
    tx,
    attempts.map(({ studentId }) => studentId),
    exams,
  );
}

export const asAutoSubmitted = (attempt: ScorableAttempt): ScorableAttempt => ({
  ...attempt,
  state: 'auto_submitted',
  submittedAt: attempt.deadlineAt,
});

const overdueAttempts = ({ db, now }: Context) =>
  db.selectFrom('attempts').where('state', '=', sql.lit('in_progress')).where('deadlineAt', '<=', now);

async function autoSubmitSome(tx: Context & Tx, examId: string) {
  const attempts = await overdueAttempts(tx)
    .select(scoringColumns)
    .where('examId', '=', examId)
    .orderBy('id')
    .limit(ATTEMPTS_AT_A_TIME)
    .forNoKeyUpdate()
    .execute();
  await scoreAttempts(tx, await latestPaper(tx, examId), attempts.map(asAutoSubmitted));
}

/** Reads call it first too, so that a deadline holds with the sweep stopped. Not for use inside a transaction. */
export async function autoSubmitOverdue(ctx: Context) {
  for (;;) {
    const overdue = await overdueAttempts(ctx)
      .select('examId')
      .orderBy('deadlineAt')
      .limit(sql.lit(1))
      .executeTakeFirst();
    if (!overdue) return;
    await ctx.memo.share('exams/autoSubmit', () => transact(ctx, (tx) => autoSubmitSome(tx, overdue.examId)));
  }
}

export const autoSubmitSweep: Sweep = { name: 'exams.autoSubmit', everyMs: SECOND, run: autoSubmitOverdue };
