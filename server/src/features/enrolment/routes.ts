import { enrolment, EVERYTHING } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { audience, currentEnrolments, visibleStudents } from '../../core/access';
import { alphabetical } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { notify, publish, type Tx } from '../../core/transaction';
import { personMatches, studentWithCode, userColumns } from '../accounts/users';
import { requireActive, taughtBatch } from '../batches/queries';
import { issueBatchPlans } from '../fees/issuing';

async function publishEnrolment(tx: Tx, batchId: string, studentId: string) {
  const links = await tx.db
    .selectFrom('parentLinks')
    .select('parentId')
    .where('studentId', '=', studentId)
    .where('status', '=', 'approved')
    .execute();
  const family = [studentId, ...links.map(({ parentId }) => parentId)];
  publish(tx, [...family, ...(await audience(tx, 'staff', [batchId]))], EVERYTHING);
}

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
          .select([...userColumns, jsonArrayFrom(theirBatches.orderBy('batches.name')).as('batches')])
          .where(personMatches(query.search))
          .$if(query.show === 'not_enrolled', (all) => all.where((eb) => eb.not(eb.exists(theirBatches))));
        return paginate(rows, query, [alphabetical('users.name'), 'users.id']);
      },
    }),

    route(enrolment.enrol, {
      authorize: (ctx, { params }) => taughtBatch(ctx, params.id),
      async handle(tx, batch, { body }) {
        requireActive(batch);
        const student = await studentWithCode(tx.db, body.code);
        const added = await tx.db
          .insertInto('enrolments')
          .values({ batchId: batch.id, studentId: student.id, startedAt: tx.now })
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirst();
        if (added) {
          await issueBatchPlans(tx, batch.id, [student.id]);
          notify(tx, [student.id], {
            type: 'batch',
            event: 'enrolled',
            batchId: batch.id,
            title: batch.name,
          });
          await publishEnrolment(tx, batch.id, student.id);
        }
        return student;
      },
    }),

    route(enrolment.end, {
      authorize: (ctx, { params }) => taughtBatch(ctx, params.id),
      async handle(tx, batch, { params }) {
        const ended = await tx.db
          .updateTable('enrolments')
          .set({ endedAt: tx.now })
          .where((eb) => eb.and({ batchId: batch.id, studentId: params.studentId }))
          .where('endedAt', 'is', null)
          .returning('studentId')
          .executeTakeFirst();
        if (!ended) return;
        notify(tx, [ended.studentId], { type: 'batch', event: 'left', batchId: batch.id, title: batch.name });
        await publishEnrolment(tx, batch.id, ended.studentId);
      },
    }),
  ],
};
