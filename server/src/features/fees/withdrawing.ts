import { moneyHeld } from '@online-classes/contract';
import { uniqBy } from 'es-toolkit';
import { currentEnrolments } from '../../core/access';
import type { Caller } from '../../core/context';
import type { Db } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import type { Tx } from '../../core/transaction';
import { cancelInvoices } from './ledger';
import { allInvoices, describedInvoices } from './queries';
import { isCancelled } from './rules';
import { tellFamilies } from './telling';

/** Those who are in a batch or were invoiced through it, but for any whose other batch gives the plan too. */
export async function holdersThrough(db: Db, planId: string, batchId: string) {
  const throughAnother = currentEnrolments(db)
    .innerJoin('batchFeePlans', 'batchFeePlans.batchId', 'enrolments.batchId')
    .select('studentId')
    .where('planId', '=', planId)
    .where('enrolments.batchId', '!=', batchId);
  const holders = await db
    .selectFrom('invoices')
    .select('studentId')
    .where((eb) => eb.and({ planId, batchId }))
    .union(currentEnrolments(db).select('studentId').where('batchId', '=', batchId))
    .except(throughAnother)
    .execute();
  return holders.map(({ studentId }) => studentId);
}

/** Cancels a plan's invoices, so that it can be given afresh. A student who has paid towards it keeps all of theirs. */
export async function withdrawPlan(tx: Caller & Tx, planId: string, studentIds: string[], reason: string) {
  const { db } = tx;
  const ofPlan = allInvoices(db).where('planId', '=', planId).where(isAnyOf('studentId', studentIds));
  // Apart from the read, which must see a payment that it had to wait for.
  await ofPlan.select('invoices.id').orderBy('dueOn').orderBy('title').forNoKeyUpdate('invoices').execute();
  const invoices = await describedInvoices(db, ofPlan).orderBy('users.name').execute();
  const standing = invoices.filter(({ entries }) => !isCancelled(entries));
  const payers = standing.filter(({ entries }) => moneyHeld(entries) > 0).map(({ student }) => student);
  const payerIds = new Set(payers.map(({ id }) => id));

  const unpaid = standing.filter(({ studentId }) => !payerIds.has(studentId));
  await cancelInvoices(tx, unpaid, { recordedBy: tx.user.id, note: reason });
  await tellFamilies(
    tx,
    unpaid.map((invoice) => ({ invoice })),
  );
  const freedIds = invoices.map(({ studentId }) => studentId).filter((id) => !payerIds.has(id));
  const freed = await db
    .deleteFrom('issuedPlans')
    .where('planId', '=', planId)
    .where(isAnyOf('studentId', freedIds))
    .returning('studentId')
    .execute();
  return { freedStudents: freed.length, keptBy: uniqBy(payers, ({ id }) => id) };
}
