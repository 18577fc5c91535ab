import { randomUUID } from 'node:crypto';
import { type LedgerEntry, type PaymentMethod, Refusal } from '@online-classes/contract';
import { chunk, groupBy, sumBy, uniq } from 'es-toolkit';
import { type Insertable, sql } from 'kysely';
import { auditEach } from '../../core/audit';
import { isAnyOf } from '../../core/db/expressions';
import type { Schema } from '../../core/db/schema';
import type { Tx } from '../../core/transaction';
import { requireInstituteDetails } from '../institute/details';
import { ROWS_AT_A_TIME } from './issuing';
import { applyOpeningBalances, importedCredits } from './openingBalances';
import { type LockedInvoice } from './queries';
import { financialYear } from './rules';
import { tellFamilies } from './telling';

type NewEntry = Omit<Insertable<Schema['ledgerEntries']>, 'invoiceId' | 'recordedAt' | 'reversesId'> & {
  reverses?: Pick<LedgerEntry, 'id' | 'kind'>;
};

type Addressed = Pick<LockedInvoice, 'id' | 'studentId' | 'title' | 'balanceMinor'>;

async function appendEach(tx: Tx, additions: { invoice: Addressed; entry: NewEntry }[]) {
  const { db, now } = tx;
  await auditEach(
    tx,
    additions.map(({ invoice: { title, studentId }, entry: { kind, reverses, creditMinor } }) => ({
      facts: { type: 'ledger', kind, reverses: reverses?.kind, title, amountMinor: Math.abs(creditMinor) },
      subject: studentId,
    })),
  );
  // The balance is about to change, so an open order is for the wrong amount.
  const invoiceIds = additions.map(({ invoice }) => invoice.id);
  await db
    .updateTable('paymentOrders')
    .set({ state: 'replaced' })
    .where(isAnyOf('invoiceId', invoiceIds))
    .where('state', 'in', ['open', 'failed'])
    .execute();
  for (const some of chunk(additions, ROWS_AT_A_TIME)) {
    const added = await db
      .insertInto('ledgerEntries')
      .values(
        some.map(({ invoice, entry: { reverses, ...entry } }) => ({
          ...entry,
          reversesId: reverses?.id,
          invoiceId: invoice.id,
          recordedAt: now,
        })),
      )
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .execute();
    if (added.length < some.length) throw new Refusal('no_access');
  }
}

export const append = (tx: Tx, invoice: Addressed, entry: NewEntry) => appendEach(tx, [{ invoice, entry }]);

/** The one way in for money: an entry, its receipt, and word to the family. */
export async function takePayment(
  tx: Tx,
  invoice: LockedInvoice,
  payment: Omit<NewEntry, 'kind'> & { method: PaymentMethod },
) {
  const { db, now } = tx;
  const entryId = payment.id ?? randomUUID();
  await append(tx, invoice, { ...payment, id: entryId, kind: 'payment' });
  const issuer = await requireInstituteDetails(db);
  const billing = await db
    .selectFrom('billingDetails')
    .select(['stateCode', 'address'])
    .where('studentId', '=', invoice.studentId)
    .executeTakeFirst();
  const recipient = { name: invoice.studentName, address: '', stateCode: issuer.stateCode, ...billing };

  const counter = await db
    .insertInto('receiptCounters')
    .values({ financialYear: financialYear(now), last: 1 })
    .onConflict((conflict) =>
      conflict.column('financialYear').doUpdateSet({ last: sql`receipt_counters.last + 1` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  const number = `R/${counter.financialYear}/${String(counter.last).padStart(6, '0')}`;
  await db
    .insertInto('receipts')
    .values({
      entryId,
      number,
      issuer: JSON.stringify(issuer),
      recipient: JSON.stringify(recipient),
    })
    .execute();
  await tellFamilies(tx, [{ invoice, alert: { event: 'received', amountMinor: payment.creditMinor } }]);
}

/** What a roster said was paid or waived is the student's, so it passes from a cancelled invoice to their others. */
export async function cancelInvoices(
  tx: Tx,
  invoices: Addressed[],
  { id, ...signed }: Pick<NewEntry, 'id' | 'recordedBy' | 'note'>,
) {
  const invoiceIds = invoices.map((invoice) => invoice.id);
  const imported = await importedCredits(tx.db)
    .select(['entry.id', 'entry.invoiceId', 'entry.kind', 'entry.creditMinor', 'invoices.studentId'])
    .where(isAnyOf('invoices.id', invoiceIds))
    .execute();
  const importedOn = groupBy(imported, ({ invoiceId }) => invoiceId);
  await appendEach(
    tx,
    invoices.flatMap((invoice) => {
      const freed = importedOn[invoice.id] ?? [];
      const reversals = freed.map((credit): NewEntry => ({
        kind: 'reversal',
        creditMinor: -credit.creditMinor,
        reverses: credit,
      }));
      const creditMinor = invoice.balanceMinor + sumBy(freed, (credit) => credit.creditMinor);
      const entries: NewEntry[] = [...reversals, { id, kind: 'cancellation', creditMinor }];
      return entries.map((entry) => ({ invoice, entry: { ...signed, ...entry } }));
    }),
  );
  if (imported.length === 0) return;
  await sql`
    update opening_balances set used_minor = used_minor - freed.credit
    from (
      select "studentId" as student, kind, sum("creditMinor") as credit
      from jsonb_to_recordset(${JSON.stringify(imported)}) as entry("studentId" uuid, kind text, "creditMinor" int) group by 1, 2
    ) as freed
    where student_id = freed.student and opening_balances.kind = freed.kind
  `.execute(tx.db);
  await applyOpeningBalances(tx, uniq(imported.map(({ studentId }) => studentId)));
}
