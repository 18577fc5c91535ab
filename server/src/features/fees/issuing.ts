import { randomUUID } from 'node:crypto';
import { dayInIndia, type Instalment } from '@online-classes/contract';
import { chunk, sum } from 'es-toolkit';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import { isAnyOf } from '../../core/db/expressions';
import type { Tx } from '../../core/transaction';
import { applyOpeningBalances } from './openingBalances';
import { nextReminder, shareOut } from './rules';
import { tellFamilies } from './telling';

/** Keeps one statement under PostgreSQL's 65,535 parameters. */
export const ROWS_AT_A_TIME = 2000;

interface Terms {
  planId: string;
  name: string;
  instalments: Instalment[];
  batchId: string | null;
  concessionMinor: number;
  reason: string;
  givenBy: string;
}

/** Invoices those of the students who do not hold this plan, and returns how many they were. */
export async function issuePlan(
  tx: Tx,
  { planId, name, instalments, batchId, ...concession }: Terms,
  studentIds: string[],
) {
  const { db, now } = tx;
  const { rows: students } = await sql<{ studentId: string }>`
    insert into issued_plans select ${planId}, student_id from unnest(${studentIds}::uuid[]) as student_id order by 2
    on conflict do nothing returning student_id
  `.execute(db);

  const amounts = instalments.map(({ amountMinor }) => amountMinor);
  // The plan may have been made cheaper since the concession was set.
  const waived = shareOut(Math.min(concession.concessionMinor, sum(amounts)), amounts);
  const issued = students.flatMap(({ studentId }) =>
    instalments.map(({ amountMinor, dueOn }, index) => ({
      waivedMinor: waived[index] ?? 0,
      invoice: {
        id: randomUUID(),
        studentId,
        planId,
        batchId,
        amountMinor,
        balanceMinor: amountMinor,
        dueOn,
        issuedAt: now,
        title: instalments.length > 1 ? `${name} (${index + 1}/${instalments.length})` : name,
        remindAt: nextReminder(dueOn, now),
      },
    })),
  );

  for (const some of chunk(issued, ROWS_AT_A_TIME)) {
    await db
      .insertInto('invoices')
      .values(some.map(({ invoice }) => invoice))
      .execute();
    const concessions = some
      .filter(({ waivedMinor }) => waivedMinor > 0)
      .map(({ invoice, waivedMinor }) => ({
        invoiceId: invoice.id,
        kind: 'concession' as const,
        creditMinor: waivedMinor,
        note: concession.reason,
        recordedBy: concession.givenBy,
        recordedAt: now,
      }));
    if (concessions.length > 0) await db.insertInto('ledgerEntries').values(concessions).execute();
  }

  const invoiced = students.map(({ studentId }) => studentId);
  await audit(
    tx,
    { type: 'plan', title: name, amountMinor: sum(amounts), concessionMinor: sum(waived) },
    invoiced,
  );
  await applyOpeningBalances(tx, invoiced);

  // A plan is one event, so a family hears only of the first invoice that it has to pay.
  const firsts = await db
    .selectFrom('invoices')
    .selectAll()
    .distinctOn('studentId')
    .where('planId', '=', planId)
    .where(isAnyOf('studentId', invoiced))
    .orderBy('studentId')
    .orderBy(sql`balance_minor = 0`)
    .orderBy('dueOn')
    .execute();
  const news = firsts.map((invoice) => ({
    invoice,
    alert:
      invoice.balanceMinor > 0 ? { event: 'issued' as const, amountMinor: invoice.balanceMinor } : undefined,
  }));
  await tellFamilies(tx, news);
  return students.length;
}

/** Invoices students who have just joined a batch. An instalment whose day has passed falls due on the day of joining. */
export async function issueBatchPlans(tx: Tx, batchId: string, studentIds: string[]) {
  // Giving a plan takes this lock exclusively, so one of the two always sees the other.
  await tx.db.selectFrom('batches').select('id').where('id', '=', batchId).forShare().execute();
  const plans = await tx.db
    .selectFrom('batchFeePlans')
    .innerJoin('feePlans', 'feePlans.id', 'batchFeePlans.planId')
    .selectAll()
    .where('batchId', '=', batchId)
    .where('archived', 'is', false)
    .orderBy('planId')
    .execute();
  const today = dayInIndia(tx.now);
  for (const plan of plans) {
    const instalments = plan.instalments.map(({ amountMinor, dueOn }) => ({
      amountMinor,
      dueOn: dueOn < today ? today : dueOn,
    }));
    await issuePlan(tx, { ...plan, instalments }, studentIds);
  }
}
