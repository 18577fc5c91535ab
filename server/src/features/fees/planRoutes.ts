import { fees, Refusal } from '@online-classes/contract';
import { sortBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { audience, currentEnrolments, taughtBatches, visibleStudents } from '../../core/access';
import { alphabetical } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import { adminOnly, found, route } from '../../core/route';
import { publish, type Tx } from '../../core/transaction';
import { requireActive } from '../batches/queries';
import { requireInstituteDetails } from '../institute/details';
import { issuePlan } from './issuing';
import { holdersThrough, withdrawPlan } from './withdrawing';

async function detach(tx: Tx, planId: string, batchId: string) {
  await tx.db
    .deleteFrom('batchFeePlans')
    .where('planId', '=', planId)
    .where('batchId', '=', batchId)
    .execute();
  publish(tx, await audience(tx, 'admins'), fees.plans);
}

export const planRoutes = [
  route(fees.plans, {
    authorize: adminOnly,
    handle({ db }, _, { query }) {
      const plans = db
        .selectFrom('feePlans')
        .selectAll()
        .select((eb) => [
          jsonArrayFrom(
            eb
              .selectFrom('batchFeePlans')
              .innerJoin('batches', 'batches.id', 'batchId')
              .select(['batches.id', 'batches.name'])
              .whereRef('planId', '=', 'feePlans.id')
              .orderBy('batches.name'),
          ).as('batches'),
          sql<number>`(select count(*) from issued_plans where plan_id = fee_plans.id)`.as('studentCount'),
        ])
        .where('archived', '=', query.show === 'archived');
      return paginate(plans, query, [alphabetical('name'), 'id']);
    },
  }),

  route(fees.savePlan, {
    authorize: adminOnly,
    async handle(tx, _, { params: { id }, body }) {
      const details = { ...body, instalments: JSON.stringify(sortBy(body.instalments, ['dueOn'])) };
      await tx.db
        .insertInto('feePlans')
        .values({ id, ...details })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(details))
        .execute();
      publish(tx, await audience(tx, 'admins'), fees.plans);
    },
  }),

  route(fees.givePlan, {
    authorize: adminOnly,
    async handle(tx, admin, { params, body: { to, recipientId, ...concession } }) {
      const { db } = tx;
      const plan = await found(
        db
          .selectFrom('feePlans')
          .selectAll()
          .where('id', '=', params.id)
          .where('archived', 'is', false)
          .executeTakeFirst(),
      );
      if (concession.concessionMinor > sumBy(plan.instalments, ({ amountMinor }) => amountMinor))
        throw new Refusal('more_than_balance');
      // Any invoice can lead to a receipt, which must say who issued it.
      await requireInstituteDetails(db);
      const gift = { planId: plan.id, givenBy: admin.id, ...concession };

      if (to === 'student') {
        await found(visibleStudents(tx).select('id').where('id', '=', recipientId).executeTakeFirst());
        const place = await currentEnrolments(db)
          .select('batchId')
          .where('studentId', '=', recipientId)
          .orderBy('startedAt')
          .executeTakeFirst();
        const invoicedStudents = await issuePlan(tx, { ...plan, ...gift, batchId: place?.batchId ?? null }, [
          recipientId,
        ]);
        if (invoicedStudents === 0) throw new Refusal('plan_already_given');
        return { invoicedStudents };
      }

      requireActive(
        await found(
          taughtBatches(tx).selectAll().where('id', '=', recipientId).forNoKeyUpdate().executeTakeFirst(),
        ),
      );
      await db
        .insertInto('batchFeePlans')
        .values({ ...gift, batchId: recipientId })
        .onConflict((conflict) => conflict.columns(['batchId', 'planId']).doUpdateSet(gift))
        .execute();
      const students = await audience(tx, 'students', [recipientId]);
      return { invoicedStudents: await issuePlan(tx, { ...plan, ...gift, batchId: recipientId }, students) };
    },
  }),

  route(fees.detachPlan, {
    authorize: adminOnly,
    handle: (tx, _, { params }) => detach(tx, params.id, params.batchId),
  }),

  route(fees.withdrawPlan, {
    authorize: adminOnly,
    async handle(tx, _, { params: { id }, body: { from, recipientId, reason } }) {
      if (from === 'student') return withdrawPlan(tx, id, [recipientId], reason);
      // Joining the batch takes this lock too, so a joiner is either not invoiced or among the holders.
      await found(
        taughtBatches(tx).select('id').where('id', '=', recipientId).forNoKeyUpdate().executeTakeFirst(),
      );
      await detach(tx, id, recipientId);
      return withdrawPlan(tx, id, await holdersThrough(tx.db, id, recipientId), reason);
    },
  }),
];
