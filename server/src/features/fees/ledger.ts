import {
  isReversible,
  moneyHeld,
  type OfficeEntry,
  type PaymentMethod,
  Refusal,
} from '@online-classes/contract';
import { sumBy } from 'es-toolkit';
import { type Insertable, sql } from 'kysely';
import { audit } from '../../core/audit';
import type { Caller } from '../../core/context';
import type { Schema } from '../../core/db/schema';
import { found } from '../../core/route';
import type { Tx } from '../../core/transaction';
import { requireInstituteDetails } from '../institute/details';
import { applyOpeningBalances, importedCredits } from './openingBalances';
import { describedEntries, type LockedInvoice } from './queries';
import { financialYear } from './rules';
import { tellFamilies } from './telling';

type NewEntry = Omit<Insertable<Schema['ledgerEntries']>, 'invoiceId' | 'recordedAt'>;

async function append(tx: Tx, invoice: LockedInvoice, entry: NewEntry) {
  const { db, now } = tx;
  const amountMinor = Math.abs(entry.creditMinor);
  await audit(tx, { type: 'ledger', kind: entry.kind, title: invoice.title, amountMinor }, [
    invoice.studentId,
  ]);
  // The balance is about to change, so an open order is for the wrong amount.
  await db
    .updateTable('paymentOrders')
    .set({ state: 'replaced' })
    .where('invoiceId', '=', invoice.id)
    .where('state', 'in', ['open', 'failed'])
    .execute();
  return found(
    db
      .insertInto('ledgerEntries')
      .values({ ...entry, invoiceId: invoice.id, recordedAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst(),
  );
}

/** The one way in for money: an entry, its receipt, and word to the family. */
export async function takePayment(
  tx: Tx,
  invoice: LockedInvoice,
  payment: Omit<NewEntry, 'kind'> & { method: PaymentMethod },
) {
  const { db, now } = tx;
  const entry = await append(tx, invoice, { ...payment, kind: 'payment' });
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
      entryId: entry.id,
      number,
      issuer: JSON.stringify(issuer),
      recipient: JSON.stringify(recipient),
    })
    .execute();
  await tellFamilies(tx, [{ invoice, alert: { event: 'received', amountMinor: payment.creditMinor } }]);
}

/** What a roster said was paid or waived is the student's, so it passes from a cancelled invoice to their others. */
async function cancel(tx: Tx, invoice: LockedInvoice, signed: Omit<NewEntry, 'creditMinor'>) {
  const imported = await importedCredits(tx.db)
    .select(['entry.id', 'entry.kind', 'entry.creditMinor'])
    .where('invoices.id', '=', invoice.id)
    .execute();
  for (const { id, kind, creditMinor } of imported) {
    await append(tx, invoice, {
      ...signed,
      id: undefined,
      kind: 'reversal',
      creditMinor: -creditMinor,
      reversesId: id,
    });
    await sql`
      update opening_balances set used_minor = used_minor - ${creditMinor} where student_id = ${invoice.studentId} and kind = ${kind}
    `.execute(tx.db);
  }
  const freedMinor = sumBy(imported, ({ creditMinor }) => creditMinor);
  await append(tx, invoice, { ...signed, creditMinor: invoice.balanceMinor + freedMinor });
  if (freedMinor > 0) await applyOpeningBalances(tx, [invoice.studentId]);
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
  const cancelled = ledger.some(({ kind, reversed }) => kind === 'cancellation' && !reversed);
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
      await cancel(tx, invoice, signed);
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
          kind: 'concession',
          creditMinor: beyondExcess,
        });
      break;
    }

    case 'reversal': {
      const { kind, method, creditMinor, note, reversed } = await found(
        ledger.find(({ id }) => id === entry.reversesId),
      );
      if (reversed) return;
      if (!isReversible({ kind, method })) throw new Refusal('not_reversible');
      const [held, balance] = [heldMinor - (method ? creditMinor : 0), balanceMinor + creditMinor];
      const revivesCancelled = cancelled && kind === 'concession';
      if (held < 0 || -balance > held || revivesCancelled) throw new Refusal('reverse_later_entry_first');
      await append(tx, invoice, {
        ...signed,
        creditMinor: -creditMinor,
        method,
        reversesId: entry.reversesId,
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
