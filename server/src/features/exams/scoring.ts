import { type AttemptState, exams, type KeyedSection, scorePaper, SECOND } from '@online-classes/contract';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import type { Sweep } from '../../core/jobs';
import { publish, spreadAsFor, transact, type Tx } from '../../core/transaction';
import { countedAnswers } from './answers';
import { latestPaper } from './paper';

/** Bounds the answers held in memory, and how long a save can wait behind the sweep. */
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
