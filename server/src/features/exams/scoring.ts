import {
  type AttemptState,
  exams,
  type KeyedSection,
  type Outcome,
  scorePaper,
  SECOND,
} from '@online-classes/contract';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import type { Sweep } from '../../core/jobs';
import { publish, spreadAsFor, transact, type Tx } from '../../core/transaction';
import { withAnswers } from './answers';
import { latestPaper } from './paper';

/** Bounds how long a save can wait behind the sweep. */
const ATTEMPTS_AT_A_TIME = 500;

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

export async function scoreAttempts(tx: Tx, paper: KeyedSection[], attempts: ScorableAttempt[]) {
  const scored = [];
  for await (const [attempt, answers] of withAnswers(tx.db, attempts))
    scored.push({ ...attempt, previous: attempt.score, ...scorePaper(paper, answers) });
  await writeScores(tx, scored);
}

/** The only writer of scores, which is what keeps the tallies true. A null score takes the attempt out of them. */
export async function writeScores(
  tx: Tx,
  scored: (ScorableAttempt & Omit<Outcome, 'score'> & { previous: number | null })[],
) {
  await sql`
    with scored as (
      select * from jsonb_to_recordset(${JSON.stringify(scored)}) as scored(
        id uuid, "examId" uuid, "batchId" uuid, state text, "submittedAt" timestamptz,
        previous numeric, score numeric, correct int, partial int, wrong int, unanswered int
      )
    ),
    saved as (
      update attempts
      set (state, submitted_at, score, correct, partial, wrong, unanswered) =
        (scored.state, "submittedAt", scored.score, scored.correct, scored.partial, scored.wrong, scored.unanswered)
      from scored where attempts.id = scored.id and attempts.id = any(${scored.map(({ id }) => id)}::uuid[])
    )
    insert into score_tallies (exam_id, batch_id, score, students)
    select "examId", "batchId", move.score, sum(move.students)
    from scored, lateral (values (scored.score, 1), (previous, -1)) as move(score, students)
    where move.score is not null
    group by "examId", rollup("batchId"), move.score order by 1, 2, 3
    on conflict (exam_id, batch_id, score) do update set students = score_tallies.students + excluded.students
  `.execute(tx.db);

  publish(
    tx,
    scored.map(({ studentId }) => studentId),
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

async function autoSubmitSome(tx: Context & Tx, examId: string, ids: string[]) {
  const attempts = await tx.db
    .selectFrom('attempts')
    .select(scoringColumns)
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const stillOverdue = attempts.filter(
    ({ state, deadlineAt }) => state === 'in_progress' && deadlineAt <= tx.now,
  );
  await scoreAttempts(tx, await latestPaper(tx, examId), stillOverdue.map(asAutoSubmitted));
}

async function autoSubmitAll(ctx: Context) {
  const overdue = await overdueAttempts(ctx).select(['id', 'examId']).orderBy('id').execute();
  for (const [examId, attempts] of Object.entries(groupBy(overdue, (attempt) => attempt.examId))) {
    for (const some of chunk(attempts, ATTEMPTS_AT_A_TIME)) {
      await transact(ctx, (tx) => {
        spreadAsFor(tx, overdue.length);
        return autoSubmitSome(
          tx,
          examId,
          some.map(({ id }) => id),
        );
      });
    }
  }
}

/** Reads call it first too, so that a deadline holds with the sweep stopped. Not for use inside a transaction. */
export async function autoSubmitOverdue(ctx: Context) {
  async function anyOverdueAt(moments: string[]) {
    const { rows } = await sql<{
      first: string | null;
    }>`select min(deadline_at) as first from attempts where state = 'in_progress'`.execute(ctx.db);
    const first = rows[0]?.first;
    return moments.map((now) => Boolean(first && first <= now));
  }
  while (await ctx.memo.batch('exams/overdue', ctx.now, anyOverdueAt)) {
    await ctx.memo.share('exams/autoSubmit', () => autoSubmitAll(ctx));
  }
}

export const autoSubmitSweep: Sweep = { name: 'exams.autoSubmit', everyMs: SECOND, run: autoSubmitOverdue };
