import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { auditEach } from '../../core/audit';
import type { Db } from '../../core/db/database';
import { isAnyOf } from '../../core/db/expressions';
import type { Tx } from '../../core/transaction';

/** What a roster has set against invoices, and nobody has reversed. Every other concession has a reason. */
export const importedCredits = (db: Db) =>
  db
    .selectFrom('ledgerEntries as entry')
    .innerJoin('invoices', 'invoices.id', 'entry.invoiceId')
    .leftJoin('ledgerEntries as reversal', 'reversal.reversesId', 'entry.id')
    .where('entry.kind', 'in', ['opening', 'concession'])
    .where('entry.note', '=', '')
    .where('reversal.id', 'is', null);

/** How much of the `opening_balances` row in scope stands against invoices now. */
export const standingMinor = (db: Db) =>
  sql<number>`${importedCredits(db)
    .select(sql`coalesce(sum(entry.credit_minor), 0)::int`.as('total'))
    .where(
      sql<boolean>`invoices.student_id = opening_balances.student_id and entry.kind = opening_balances.kind`,
    )}`;

/**
 * Sets what students were waived or had paid elsewhere against their invoices: a payment against the earliest,
 * and a concession against the latest. What no invoice takes up waits for their next ones.
 */
export async function applyOpeningBalances(tx: Tx, studentIds: string[]) {
  const { db, now } = tx;
  const balances = await db
    .selectFrom('openingBalances')
    .selectAll()
    .where(isAnyOf('studentId', studentIds))
    .whereRef('usedMinor', '<', 'amountMinor')
    .orderBy('studentId')
    .orderBy('kind')
    .forUpdate()
    .execute();
  if (balances.length === 0) return;
  const unpaid = await db
    .selectFrom('invoices')
    .select(['id', 'studentId', 'title', 'balanceMinor'])
    .where(isAnyOf('studentId', studentIds))
    .where('balanceMinor', '>', 0)
    .orderBy('dueOn')
    .orderBy('title')
    .forNoKeyUpdate()
    .execute();
  const invoicesOf = groupBy(unpaid, ({ studentId }) => studentId);

  const entries = [];
  for (const { studentId, kind, amountMinor, usedMinor, givenBy } of balances) {
    const invoices = invoicesOf[studentId] ?? [];
    let left = amountMinor - usedMinor;
    for (const invoice of kind === 'concession' ? invoices.toReversed() : invoices) {
      const credit = Math.min(left, invoice.balanceMinor);
      if (credit > 0)
        entries.push({
          invoice: invoice.id,
          title: invoice.title,
          student: studentId,
          kind,
          credit,
          recorder: givenBy,
        });
      invoice.balanceMinor -= credit;
      left -= credit;
    }
  }

  await auditEach(
    tx,
    entries.map(({ student, kind, title, credit }) => ({
      facts: { type: 'ledger', kind, title, amountMinor: credit },
      subject: student,
    })),
  );
  await sql`
    with entry as (
      select * from jsonb_to_recordset(${JSON.stringify(entries)}) as entry(invoice uuid, student uuid, kind text, credit int, recorder uuid)
    ), outdated as (
      update payment_orders set state = 'replaced' where invoice_id in (select invoice from entry) and state in ('open', 'failed')
    ), used as (
      update opening_balances set used_minor = used_minor + taken.credit
      from (select student, kind, sum(credit) as credit from entry group by 1, 2) as taken
      where student_id = taken.student and opening_balances.kind = taken.kind
    )
    insert into ledger_entries (invoice_id, kind, credit_minor, recorded_by, recorded_at)
    select invoice, kind, credit, recorder, ${now} from entry
  `.execute(db);
}
