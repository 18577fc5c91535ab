import { enrolment } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { currentEnrolments, visibleStudents } from '../../core/access';
import { alphabetical } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { found, route } from '../../core/route';
import { personMatches, studentWithCode, userColumns } from '../accounts/users';
import { requireActive, taughtBatch } from '../batches/queries';
import { endEnrolments, enrolStudents } from './places';

export const enrolmentFeature: Feature = {
  routes: [
    route(enrolment.students, {
      authorize: visibleStudents,
      handle({ db }, students, { query }) {
        const theirBatches = currentEnrolments(db)
          .innerJoin('batches', 'batches.id', 'enrolments.batchId')
          .select(['batches.id', 'batches.name'])
          .where('batches.archived', 'is', false)
          .where('studentId', '=', sql.ref<string>('users.id'));
        const rows = students
          .select([
            ...userColumns,
            'users.rollNumber',
            jsonArrayFrom(theirBatches.orderBy('batches.name')).as('batches'),
          ])
          .where(personMatches(query.search))
          .$if(query.batchId !== undefined, (all) =>
            all.where((eb) => eb.exists(theirBatches.where('batches.id', '=', query.batchId ?? null))),
          )
          .$if(query.show === 'not_enrolled', (all) => all.where((eb) => eb.not(eb.exists(theirBatches))));
        return paginate(rows, query, [alphabetical('users.name'), 'users.id']);
      },
    }),

    route(enrolment.enrol, {
      authorize: (ctx, { params }) => taughtBatch(ctx, params.id),
      async handle(tx, batch, { body }) {
        requireActive(batch);
        const student = await studentWithCode(tx.db, body.code);
        await enrolStudents(tx, batch, [student.id]);
        return student;
      },
    }),

    route(enrolment.enrolMany, {
      authorize: (ctx, { params }) => taughtBatch(ctx, params.id),
      async handle(tx, batch, { body: { studentIds, fromBatchId } }) {
        requireActive(batch);
        if (fromBatchId && fromBatchId !== batch.id)
          await endEnrolments(tx, await found(taughtBatch(tx, fromBatchId)), studentIds);
        await enrolStudents(tx, batch, studentIds);
      },
    }),

    route(enrolment.end, {
      authorize: (ctx, { params }) => taughtBatch(ctx, params.id),
      handle: (tx, batch, { params }) => endEnrolments(tx, batch, [params.studentId]),
    }),
  ],
};
