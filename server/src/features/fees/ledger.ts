import { randomUUID } from 'node:crypto';
import {
  isReversible,
  moneyHeld,
  type OfficeEntry,
  type PaymentMethod,
  Refusal,
} from '@online-classes/contract';
import { chunk, groupBy, sumBy, uniq } from 'es-toolkit';
import { type Insertable, sql } from 'kysely';
import { auditEach } from '../../core/audit';
import type { Caller } from '../../core/context';
import { isAnyOf } from '../../core/db/expressions';
import type { Schema } from '../../core/db/schema';
import { found } from '../../core/route';
import type { Tx } from '../../core/transaction';
import { requireInstituteDetails } from '../institute/details';
import { ROWS_AT_A_TIME } from './issuing';
import { applyOpeningBalances, importedCredits } from './openingBalances';
import { allInvoices, describedEntries, describedInvoices, type LockedInvoice } from './queries';
import { financialYear, isCancelled } from './rules';
import { tellFamilies } from './telling';

type NewEntry = Omit<Insertable<Schema['ledgerEntries']>, 'invoiceId' | 'recordedAt'>;

type Addressed = Pick<LockedInvoice, 'id' | 'studentId' | 'title' | 'balanceMinor'>;

async function appendEach(tx: Tx, additions: { invoice: Addressed; entry: NewEntry }[]) {
  const { db, now } = tx;
  await auditEach(
    tx,
    additions.map(({ invoice: { title, studentId }, entry: { kind, creditMinor } }) => ({
      facts: { type: 'ledger', kind, title, amountMinor: Math.abs(creditMinor) },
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
      .values(some.map(({ invoice, entry }) => ({ ...entry, invoiceId: invoice.id, recordedAt: now })))
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .execute();
    if (added.length < some.length) throw new Refusal('no_access');
  }
}

const append = (tx: Tx, invoice: Addressed, entry: NewEntry) => appendEach(tx, [{ invoice, entry }]);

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
        reversesId: credit.id,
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

/** A cancelled invoice may be of a plan that was taken back, and even given again since. Nobody may hold it twice. */
async function restorePlan({ db }: Tx, { planId, studentId, issuedAt }: LockedInvoice) {
  await db
    .insertInto('issuedPlans')
    .values({ planId, studentId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const ofOtherIssues = await describedInvoices(db, allInvoices(db))
    .where((eb) => eb.and({ planId, studentId }))
    .where('issuedAt', '!=', issuedAt)
    .execute();
  if (ofOtherIssues.some(({ entries }) => !isCancelled(entries))) throw new Refusal('plan_already_given');
}

export async function recordOfficeEntry(tx: Caller & Tx, invoice: LockedInvoice, entry: OfficeEntry) {
  const ledger = await describedEntries(tx.db).where('entry.invoiceId', '=', invoice.id).execute();
  const earlier = ledger.find(({ id }) => id === entry.id);
  if (earlier) {
    // The first try arrived after all. If the form was changed since, saying "done" would hide a wrong amount.
    if ('amountMinor' in entry && Math.abs(earlier.creditMinor) !== entry.amountMinor)
      throw new Refusal('already_recorded');
    return;
  }

  const { balanceMinor } = invoice;
  const heldMinor = moneyHeld(ledger);
  const cancelled = isCancelled(ledger);
  const signed = {
    id: entry.id,
    kind: entry.kind,
    recordedBy: tx.user.id,
    note: 'note' in entry ? entry.note : '',
  };

  switch (entry.kind) {
    case 'payment':
      if (entry.amountMinor > balanceMinor) throw new Refusal('more_than_balance');
      return takePayment(tx, invoice, {
        ...signed,
        creditMinor: entry.amountMinor,
        method: entry.method,
        reference: entry.reference,
      });

    case 'concession':
      if (entry.amountMinor > balanceMinor) throw new Refusal('more_than_balance');
      await append(tx, invoice, { ...signed, creditMinor: entry.amountMinor });
      break;

    case 'cancellation':
      if (cancelled) return;
      if (heldMinor > 0) throw new Refusal('invoice_has_payments');
      await cancelInvoices(tx, [invoice], signed);
      break;

    case 'refund': {
      if (entry.amountMinor > heldMinor) throw new Refusal('more_than_paid');
      await append(tx, invoice, {
        ...signed,
        creditMinor: -entry.amountMinor,
        method: entry.method,
        reference: entry.reference,
      });
      const beyondExcess = entry.amountMinor + Math.min(balanceMinor, 0);
      if (beyondExcess > 0 && !entry.stillOwed)
        await append(tx, invoice, {
          ...signed,
          id: undefined,
          kind: 'waiver',
          creditMinor: beyondExcess,
          refundId: entry.id,
        });
      break;
    }

    case 'reversal': {
      const mistake = await found(ledger.find(({ id }) => id === entry.reversesId));
      const { kind, method, creditMinor, note, reversed } = mistake;
      if (reversed) return;
      if (!isReversible({ kind, method })) throw new Refusal('not_reversible');
      const [held, balance] = [heldMinor - (method ? creditMinor : 0), balanceMinor + creditMinor];
      const revivesCancelled = cancelled && (kind === 'concession' || kind === 'waiver');
      if (held < 0 || -balance > held || revivesCancelled) throw new Refusal('reverse_later_entry_first');
      if (kind === 'cancellation') await restorePlan(tx, invoice);
      await append(tx, invoice, {
        ...signed,
        creditMinor: -creditMinor,
        method,
        reversesId: entry.reversesId,
      });
      // Left standing, a refund's waiver would show as money owed to the family.
      const waiver = ledger.find(({ refundId }) => refundId === mistake.id);
      if (waiver && !waiver.reversed && !cancelled)
        await append(tx, invoice, {
          ...signed,
          id: undefined,
          creditMinor: -waiver.creditMinor,
          reversesId: waiver.id,
        });
      // The roster's figure was wrong, so the rest of it must not pay the next invoice.
      if (kind === 'opening' || (kind === 'concession' && !note))
        await tx.db
          .updateTable('openingBalances')
          .set((eb) => ({ usedMinor: eb.ref('amountMinor') }))
          .where((eb) => eb.and({ studentId: invoice.studentId, kind }))
          .execute();
    }
  }
  await tellFamilies(tx, [{ invoice }]);
}
