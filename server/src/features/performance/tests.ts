import { type PageQuery, rankIn, type ScoreTally, summarise } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import { disclosed } from '../exams/scopes';
import { enrolmentsOf, scoredAttempts, type Subject } from './figures';

/** Tests that closed during an enrolment, without the student having started them. */
const missedTests = (ctx: Context, subject: Subject) =>
  enrolmentsOf(ctx, subject)
    .innerJoin('examBatches', 'examBatches.batchId', 'enrolments.batchId')
    .innerJoin('exams', 'exams.id', 'examBatches.examId')
    .distinctOn('exams.id')
    .where('exams.published', 'is', true)
    .where(disclosed.score)
    .whereRef('exams.closesAt', '>=', 'enrolments.startedAt')
    .where('exams.closesAt', '<', sql<string>`coalesce(enrolments.ended_at, ${ctx.now})`)
    .where(
      'exams.id',
      'not in',
      ctx.db.selectFrom('attempts').select('examId').where(isAnyOf('studentId', subject.studentIds)),
    );

function standingIn(tally: ScoreTally, score: number | null, maxScore: number) {
  const { sat, average } = summarise(tally);
  const percentOf = (marks: number) => (100 * marks) / maxScore;
  return {
    batchAverage: sat === 0 ? null : percentOf(average),
    result:
      score === null ? null : { score, percent: percentOf(score), rank: rankIn(tally, score), outOf: sat },
  };
}

export async function testsOf(ctx: Context, subject: Subject, query: PageQuery) {
  const sat = scoredAttempts(ctx, subject).select(['exams.id', 'attempts.batchId', 'attempts.score']);
  const missed = missedTests(ctx, subject).select([
    'exams.id',
    'enrolments.batchId',
    sql<null>`null::numeric`.as('score'),
  ]);
  const rows = ctx.db
    .selectFrom(sat.unionAll(missed).as('test'))
    .innerJoin('exams', 'exams.id', 'test.id')
    .select((eb) => [
      'exams.id',
      'exams.title',
      'exams.opensAt as heldAt',
      'exams.maxScore',
      'test.score',
      jsonArrayFrom(
        eb
          .selectFrom('scoreTallies')
          .select(['scoreTallies.score', 'students'])
          .whereRef('scoreTallies.examId', '=', 'exams.id')
          .whereRef('scoreTallies.batchId', '=', 'test.batchId'),
      ).as('tally'),
    ]);
  const { items, next } = await paginate(rows, query, ['exams.opensAt', 'exams.id'], 'desc');
  return { items: items.map((row) => ({ ...row, ...standingIn(row.tally, row.score, row.maxScore) })), next };
}
