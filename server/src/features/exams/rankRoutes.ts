import { exams, Refusal } from '@online-classes/contract';
import { sql } from 'kysely';
import { audience, taughtBatches } from '../../core/access';
import type { Caller } from '../../core/context';
import { alphabetical, isAnyOf } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import { bareRoute, found, route } from '../../core/route';
import { offerWorkbook, sheet } from '../../core/spreadsheet';
import { publish } from '../../core/transaction';
import { extraMinutesOf, resetDeadlines } from './deadlines';
import { settledExam } from './oversightRoutes';
import { taughtExam } from './scopes';
import { ranksIn, tallyOf } from './standing';

/** Those of the caller's batches who sat a test or could have, each once, in the batch that it reached them through. */
function candidates(ctx: Caller, exam: { id: string; batchIds: string[]; closesAt: string }) {
  const { db } = ctx;
  const sat = db.selectFrom('attempts').where('examId', '=', exam.id);
  const couldSit = db
    .selectFrom('enrolments')
    .select(['studentId', sql<string>`(array_agg(batch_id order by started_at))[1]`.as('batchId')])
    .where(isAnyOf('batchId', exam.batchIds))
    .where('startedAt', '<=', exam.closesAt)
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>', exam.closesAt))
    .where('studentId', 'not in', sat.select('studentId'))
    .groupBy('studentId');
  return db
    .selectFrom(couldSit.unionAll(sat.select(['studentId', 'batchId'])).as('candidates'))
    .innerJoin('users', 'users.id', 'candidates.studentId')
    .innerJoin('batches', 'batches.id', 'candidates.batchId')
    .innerJoin('exams', (join) => join.on('exams.id', '=', exam.id))
    .leftJoin('attempts', (join) =>
      join.onRef('attempts.studentId', '=', 'users.id').on('attempts.examId', '=', exam.id),
    )
    .select(['users.id', 'users.name', 'candidates.batchId', 'batches.name as batchName'])
    .select(['attempts.state', 'attempts.submittedAt', 'attempts.score'])
    .select(extraMinutesOf(sql.ref('users.id')).as('extraMin'))
    .where('candidates.batchId', 'in', taughtBatches(ctx).select('batches.id'));
}

const RANK_ORDER = [
  sql`coalesce(-attempts.score, case when attempts.id is null then 2 else 1 end)`,
  sql`coalesce(attempts.submitted_at, 'infinity')`,
  alphabetical('users.name'),
  sql`users.id`,
];

async function ranked<Row extends { batchId: string; score: number | null }>(
  ctx: Caller,
  examId: string,
  rows: Row[],
) {
  const ranksOf = ranksIn(await tallyOf(ctx.db, examId));
  return rows.map((row) => ({
    ...row,
    ...(row.score === null ? { rank: null, overallRank: null } : ranksOf(row.batchId, row.score)),
  }));
}

const STATES = { in_progress: 'Writing', submitted: 'Submitted', auto_submitted: 'Auto-submitted' };

export const rankRoutes = [
  route(exams.ranks, {
    authorize: settledExam,
    async handle(ctx, exam, { query }) {
      const { items, next } = await paginate(candidates(ctx, exam), query, RANK_ORDER);
      return { items: await ranked(ctx, exam.id, items), next };
    },
  }),

  bareRoute(exams.exportRanks, {
    authorize: settledExam,
    async handle(ctx, exam) {
      const rows = await candidates(ctx, exam)
        .select(['rollNumber', 'correct', 'partial', 'wrong', 'unanswered'])
        .orderBy(sql.join(RANK_ORDER))
        .execute();
      const count = (title: string, column: 'correct' | 'partial' | 'wrong' | 'unanswered') => ({
        title,
        cell: (row: (typeof rows)[number]) => (row.score === null || exam.onPaper ? null : row[column]),
      });
      return offerWorkbook(ctx, `${exam.title} - rank list`, [
        sheet('Rank list', await ranked(ctx, exam.id, rows), [
          { title: 'Overall rank', cell: (row) => row.overallRank },
          { title: 'Rank in batch', cell: (row) => row.rank },
          { title: 'Roll number', cell: (row) => row.rollNumber },
          { title: 'Name', cell: (row) => row.name },
          { title: 'Batch', cell: (row) => row.batchName },
          { title: `Score (out of ${exam.maxScore})`, cell: (row) => row.score },
          count('Correct', 'correct'),
          count('Partly correct', 'partial'),
          count('Wrong', 'wrong'),
          count('Unanswered', 'unanswered'),
          { title: 'Status', cell: ({ state }) => (state ? STATES[state] : 'Absent') },
        ]),
      ]);
    },
  }),

  route(exams.giveExtraTime, {
    async authorize(ctx, { params }) {
      // Start holds the test's lock too, so an attempt that is being made is seen here once it is.
      const exam = await found(taughtExam(ctx, params.id).forNoKeyUpdate().executeTakeFirst());
      const student = await candidates(ctx, exam)
        .select('deadlineAt')
        .where('users.id', '=', params.studentId)
        .executeTakeFirst();
      return student && { exam, student };
    },
    async handle(tx, { exam, student }, { body: { minutes } }) {
      if (student.submittedAt || (student.deadlineAt && student.deadlineAt <= tx.now))
        throw new Refusal('attempt_closed');
      await tx.db
        .insertInto('extraTimes')
        .values({ examId: exam.id, studentId: student.id, minutes })
        .onConflict((conflict) => conflict.columns(['examId', 'studentId']).doUpdateSet({ minutes }))
        .execute();
      await resetDeadlines(tx, exam, student.id);
      publish(tx, [student.id, ...(await audience(tx, 'staff', [student.batchId]))], exams);
    },
  }),
];
