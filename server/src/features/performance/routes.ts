import { performance, type WorkStanding } from '@online-classes/contract';
import { zipWith } from 'es-toolkit';
import { sql } from 'kysely';
import { visibleStudent } from '../../core/access';
import type { Caller } from '../../core/context';
import { alphabetical, isAmong } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { isMissing, isPastDue } from '../assignments/missingWork';
import { studentsIn, taughtBatch } from '../batches/queries';
import { autoSubmitOverdue } from '../exams/scoring';
import { enrolmentsOf, figuresOf, figuresOfOne, workHandedIn, workWanted } from './figures';
import { testsOf } from './tests';

interface Asked {
  params: { id: string };
  query: { batchId?: string };
}

async function settledStudent(ctx: Caller, { params, query }: Asked) {
  await autoSubmitOverdue(ctx);
  const student = await visibleStudent(ctx, params.id).select(['id', 'name']).executeTakeFirst();
  return student && { ...student, studentIds: [student.id], batchId: query.batchId };
}

export const performanceFeature: Feature = {
  routes: [
    route(performance.summary, {
      authorize: settledStudent,
      async handle(ctx, student) {
        const batches = await enrolmentsOf(ctx, { ...student, batchId: undefined })
          .innerJoin('batches', 'batches.id', 'enrolments.batchId')
          .select([
            'batches.id',
            'name',
            sql<boolean>`bool_or(ended_at is null and not archived)`.as('current'),
          ])
          .groupBy('batches.id')
          .orderBy('name')
          .execute();
        return { ...student, batches, figures: await figuresOfOne(ctx, student) };
      },
    }),

    route(performance.tests, {
      authorize: settledStudent,
      handle: (ctx, student, { query }) => testsOf(ctx, student, query),
    }),

    route(performance.work, {
      authorize: settledStudent,
      handle(ctx, student, { query }) {
        const unsubmitted = sql`case when ${isPastDue(ctx.now)} then 'overdue' else 'pending' end`;
        const theirs = workWanted(ctx, student)
          .select('assignments.id')
          .unionAll(workHandedIn(ctx, student).select('assignments.id'));
        const rows = ctx.db
          .selectFrom('assignments')
          .leftJoin('submissions', (join) =>
            join.onRef('assignmentId', '=', 'assignments.id').on('studentId', '=', student.id),
          )
          .where(isAmong('assignments.id', theirs))
          .select([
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
        const { items, next } = await paginate(studentsIn(ctx.db, id, query.search), query, [
          alphabetical('users.name'),
          'users.id',
        ]);
        const theirFigures = await figuresOf(ctx, {
          studentIds: items.map((student) => student.id),
          batchId: id,
        });
        return { items: zipWith(items, theirFigures, (student, figures) => ({ ...student, figures })), next };
      },
    }),
  ],
};
