import { isReversible, moneyHeld, type OfficeEntry, Refusal } from '@online-classes/contract';
import type { Caller } from '../../core/context';
import { found } from '../../core/route';
import type { Tx } from '../../core/transaction';
import { append, cancelInvoices, takePayment } from './ledger';
import { allInvoices, describedEntries, describedInvoices, type LockedInvoice } from './queries';
import { isCancelled } from './rules';
import { tellFamilies } from './telling';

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
        reverses: mistake,
      });
      // Left standing, a refund's waiver would show as money owed to the family.
      const waiver = ledger.find(({ refundId }) => refundId === mistake.id);
      if (waiver && !waiver.reversed && !cancelled)
        await append(tx, invoice, {
          ...signed,
          id: undefined,
          creditMinor: -waiver.creditMinor,
          reverses: waiver,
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
