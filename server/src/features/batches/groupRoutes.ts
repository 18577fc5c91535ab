import { batches, exams, performance, Refusal } from '@online-classes/contract';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { audience, currentEnrolments } from '../../core/access';
import { alphabetical, isAnyOf } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import { adminOnly, found, route } from '../../core/route';
import { publish, type Tx } from '../../core/transaction';
import { requireActive, taughtBatch } from './queries';

async function publishRegrouping(tx: Tx, batchId: string) {
  const staff = await audience(tx, 'staff', [batchId]);
  publish(tx, staff, batches);
  publish(tx, staff, performance.batch);
  publish(tx, await audience(tx, 'students', [batchId]), exams.result);
}

export const groupRoutes = [
  route(batches.groups, {
    authorize: (ctx, { params }) => taughtBatch(ctx, params.id),
    handle({ db }, batch, { query }) {
      const members = currentEnrolments(db)
        .innerJoin('users', 'users.id', 'enrolments.studentId')
        .select(['users.id', 'users.name'])
        .where('groupId', '=', sql.ref<string>('groups.id'))
        .orderBy(alphabetical('users.name'));
      const groups = db
        .selectFrom('groups')
        .select(['id', 'name', jsonArrayFrom(members).as('students')])
        .where('batchId', '=', batch.id);
      return paginate(groups, query, [alphabetical('name'), 'id']);
    },
  }),

  route(batches.saveGroup, {
    authorize: (ctx, { body }) => taughtBatch(ctx, body.batchId),
    async handle(tx, batch, { params: { id }, body: { name, studentIds } }) {
      requireActive(batch);
      await found(
        tx.db
          .insertInto('groups')
          .values({ id, batchId: batch.id, name })
          .onConflict((conflict) =>
            conflict.column('id').doUpdateSet({ name }).where('groups.batchId', '=', batch.id),
          )
          .returning('id')
          .executeTakeFirst(),
      );

      const current = tx.db
        .updateTable('enrolments')
        .where('batchId', '=', batch.id)
        .where('endedAt', 'is', null);
      await current.set({ groupId: null }).where('groupId', '=', id).execute();
      const placed = await current
        .set({ groupId: id })
        .where(isAnyOf('studentId', studentIds))
        .returning('id')
        .execute();
      if (placed.length !== uniq(studentIds).length) throw new Refusal('not_in_batch');
      await publishRegrouping(tx, batch.id);
    },
  }),

  route(batches.removeGroup, {
    authorize: adminOnly,
    async handle(tx, _, { params }) {
      const removed = await tx.db
        .deleteFrom('groups')
        .where('id', '=', params.id)
        .returning('batchId')
        .executeTakeFirst();
      if (removed) await publishRegrouping(tx, removed.batchId);
    },
  }),
];
