import { type Exam, exams, isStaff } from '@online-classes/contract';
import { sql, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../../core/context';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { attemptRoutes } from './attemptRoutes';
import { authoringRoutes } from './authoringRoutes';
import { extraMinutesOf } from './deadlines';
import { notebookRoutes } from './notebookRoutes';
import { oversightRoutes } from './oversightRoutes';
import { fileHolders } from './pictures';
import { rankRoutes } from './rankRoutes';
import { resultRoutes } from './resultRoutes';
import { disclosed, ownAttempts, visibleExams } from './scopes';
import { autoSubmitOverdue, autoSubmitSweep } from './scoring';
import { tellingJobs } from './telling';

const attemptAtExam = (ctx: Caller) =>
  ownAttempts(ctx).where('attempts.examId', '=', sql.ref<string>('exams.id'));

async function describedExams(ctx: Caller) {
  await autoSubmitOverdue(ctx);
  const attempt = attemptAtExam(ctx).select([
    'id',
    'state',
    'deadlineAt',
    sql<number | null>`case when ${disclosed.score} then score end`.as('score'),
  ]);
  return visibleExams(ctx)
    .selectAll('exams')
    .select([
      jsonObjectFrom(attempt).as('attempt'),
      extraMinutesOf(ctx.user.id).as('extraMin'),
      disclosed.key.as('showsKey'),
      sql<Exam['markings']>`array(
        select marking || jsonb_build_object('title', title) from exam_sections where exam_id = exams.id order by position
      )`.as('markings'),
      sql<string[]>`array(
        select name from exam_batches join batches on batches.id = batch_id where exam_id = exams.id order by name
      )`.as('batchNames'),
    ]);
}

const asDisclosed = <Row extends Pick<Exam, 'rescorings'> & { showsKey: SqlBool }>(exam: Row) =>
  exam.showsKey ? exam : { ...exam, rescorings: [] };

/** For staff a test is current until its results are released. For a student, until they have sat or missed it. */
function isCurrent(ctx: Caller) {
  if (isStaff(ctx.user)) return sql<SqlBool>`(not exams.released)`;
  const writing = attemptAtExam(ctx).select(sql`state = 'in_progress'`.as('writing'));
  return sql<SqlBool>`coalesce(${writing}, exams.closes_at >= ${ctx.now})`;
}

export const examsFeature: Feature = {
  routes: [
    route(exams.list, {
      authorize: describedExams,
      async handle(ctx, visible, { query }) {
        const current = query.when === 'current';
        const { items, next } = await paginate(
          visible.where((eb) => (current ? isCurrent(ctx) : eb.not(isCurrent(ctx)))),
          query,
          ['exams.opensAt', 'exams.id'],
          current ? 'asc' : 'desc',
        );
        return { items: items.map(asDisclosed), next };
      },
    }),

    route(exams.get, {
      authorize: async (ctx, { params }) =>
        (await describedExams(ctx)).where('exams.id', '=', params.id).executeTakeFirst(),
      handle: (_, exam) => asDisclosed(exam),
    }),

    ...authoringRoutes,
    ...attemptRoutes,
    ...resultRoutes,
    ...notebookRoutes,
    ...oversightRoutes,
    ...rankRoutes,
  ],
  jobs: tellingJobs,
  sweeps: [autoSubmitSweep],
  fileHolders,
};
