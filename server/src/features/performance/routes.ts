import { performance, type WorkStanding } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { visibleStudent } from '../../core/access';
import type { Caller } from '../../core/context';
import { alphabetical } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { studentsIn, taughtBatch } from '../batches/queries';
import { autoSubmitOverdue } from '../exams/scoring';
import { enrolmentsOf, figuresOf, isMissing, workOf } from './figures';
import { testsOf } from './tests';

interface Asked {
  params: { id: string };
  query: { batchId?: string };
}

async function settledStudent(ctx: Caller, { params, query }: Asked) {
  await autoSubmitOverdue(ctx);
  const student = await visibleStudent(ctx, params.id).select(['id', 'name']).executeTakeFirst();
  return student && { ...student, studentId: sql.val(student.id), batchId: query.batchId };
}

export const performanceFeature: Feature = {
  routes: [
    route(performance.summary, {
      authorize: settledStudent,
      async handle(ctx, student) {
        const batches = enrolmentsOf(ctx, { ...student, batchId: undefined })
          .innerJoin('batches', 'batches.id', 'enrolments.batchId')
          .select([
            'batches.id',
            'name',
            sql<boolean>`bool_or(ended_at is null and not archived)`.as('current'),
          ])
          .groupBy('batches.id')
          .orderBy('name');
        const record = await ctx.db
          .selectNoFrom([jsonArrayFrom(batches).as('batches'), figuresOf(ctx, student).as('figures')])
          .executeTakeFirstOrThrow();
        return { ...student, ...record };
      },
    }),

    route(performance.tests, {
      authorize: settledStudent,
      handle: (ctx, student, { query }) => testsOf(ctx, student, query),
    }),

    route(performance.work, {
      authorize: settledStudent,
      handle(ctx, student, { query }) {
        const unsubmitted = sql`case when due_at < ${ctx.now} then 'overdue' else 'pending' end`;
        const rows = workOf(ctx, student).select([
          'assignments.id',
          'title',
          'dueAt',
          'marks',
          'maxMarks',
          sql<WorkStanding['stage']>`coalesce(state, ${unsubmitted})`.as('stage'),
          sql<boolean>`late is true`.as('late'),
        ]);
        return paginate(rows, query, [isMissing(ctx.now), 'dueAt', 'assignments.id'], 'desc');
      },
    }),

    route(performance.batch, {
      authorize: (ctx, { params }) => taughtBatch(ctx, params.id),
      async handle(ctx, { id }, { query }) {
        await autoSubmitOverdue(ctx);
        const figures = figuresOf(ctx, { studentId: sql.ref('users.id'), batchId: id });
        const students = studentsIn(ctx.db, id, query.search).select(figures.as('figures'));
        return paginate(students, query, [alphabetical('users.name'), 'users.id']);
      },
    }),
  ],
};
