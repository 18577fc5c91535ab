import { randomUUID } from 'node:crypto';
import { audit } from '@online-classes/contract';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anInvoice } from '../../../test/factories/fees';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

test('a part payment leaves its balance, says who took it, and is recorded once', async () => {
  const invoice = await anInvoice(institute);
  const id = randomUUID();
  await Promise.all([invoice.record('payment', 200_000, { id }), invoice.record('payment', 200_000, { id })]);
  expect(await invoice.read()).toMatchObject({
    status: 'due',
    balanceMinor: 300_000,
    entries: [{ recordedBy: 'Meera Iyer', recordedAt: institute.clock.in(0) }],
  });

  await expect(invoice.record('payment', 250_000, { id })).toBeRefused('already_recorded');
  await expect(invoice.record('payment', 300_001)).toBeRefused('more_than_balance');
  await expect(invoice.record('payment', 100, { method: 'cheque' })).toBeRefused('invalid_input');
  await expect(invoice.record('cancellation')).toBeRefused('invoice_has_payments');
});

test('a mistake is reversed, and the database lets nobody edit it away', async () => {
  const invoice = await anInvoice(institute);
  const reversesId = await invoice.record('payment', 500_000);
  await invoice.record('reversal', undefined, { reversesId });
  expect(await invoice.read()).toMatchObject({
    status: 'due',
    balanceMinor: 500_000,
    entries: [{ reversed: true }, { creditMinor: -500_000 }],
  });

  await expect(institute.db.updateTable('ledgerEntries').set({ creditMinor: 1 }).execute()).rejects.toThrow(
    'append-only',
  );
  await expect(institute.db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
});

test.each([
  [200_000, false, { balanceMinor: 0, status: 'settled', settledBy: 'part_refund' }],
  [500_000, false, { balanceMinor: 0, status: 'settled', settledBy: 'refund' }],
  [200_000, true, { balanceMinor: 200_000, status: 'due' }],
])('a refund of %i with stillOwed %s leaves %j', async (amountMinor, stillOwed, expected) => {
  const invoice = await anInvoice(institute);
  await invoice.record('payment', 500_000);
  await expect(invoice.record('refund', 500_001)).toBeRefused('more_than_paid');
  await invoice.record('refund', amountMinor, { stillOwed });
  expect(await invoice.read()).toMatchObject(expected);
});

test('what a refund waives is no concession, on the invoice or in the audit trail', async () => {
  const invoice = await anInvoice(institute);
  await invoice.record('payment', 500_000);
  await invoice.record('refund', 200_000, { stillOwed: false });

  expect(await invoice.read()).toMatchObject({ concessionMinor: 0, waivedMinor: 200_000 });
  const [latest] = await itemsOf(institute.admin, audit.list);
  expect(latest.facts).toMatchObject({ kind: 'waiver', amountMinor: 200_000 });
});

test('a concession given just after a refund, for the same reason, outlives that refund', async () => {
  const invoice = await anInvoice(institute);
  await invoice.record('payment', 300_000);
  const reversesId = await invoice.record('refund', 100_000, { stillOwed: true });
  await invoice.record('concession', 50_000);

  await invoice.record('reversal', undefined, { reversesId });

  expect(await invoice.read()).toMatchObject({ balanceMinor: 150_000, concessionMinor: 50_000 });
});

test('reversing a refund also takes back what it waived', async () => {
  const invoice = await anInvoice(institute);
  await invoice.record('concession', 100_000);
  await invoice.record('payment', 400_000);
  const reversesId = await invoice.record('refund', 200_000, { stillOwed: false });

  await invoice.record('reversal', undefined, { reversesId });

  expect(await invoice.read()).toMatchObject({
    balanceMinor: 0,
    concessionMinor: 100_000,
    waivedMinor: 0,
    settledBy: 'office',
  });
  const reversals = [{ reverses: 'refund' }, { reverses: 'waiver' }];
  expect((await invoice.read()).entries.slice(-2)).toMatchObject(reversals);
  const [second, first] = await itemsOf(institute.admin, audit.list);
  expect([first.facts, second.facts]).toMatchObject(reversals);
});

test('under any order of payments, failures, repeats, reversals and refunds, the books balance and receipts have no gap', async () => {
  const { gateway, db } = institute;
  const step = fc.record({
    action: fc.constantFrom(
      'order',
      'capture',
      'fail',
      'repeat',
      'payment',
      'concession',
      'refund',
      'reversal',
      'cancellation',
    ),
    amount: fc.integer({ min: 1, max: 300_000 }),
    pick: fc.nat(),
  });

  // Steps come in small groups, whose members race.
  const story = fc.asyncProperty(
    fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), { minLength: 6, maxLength: 10 }),
    async (groups) => {
      const invoice = await anInvoice(institute);
      const [orders, payments] = [[await invoice.start()], []];
      // The money that really changed hands, by this test's own count.
      const [cash, captured] = [new Map(), new Map()];

      async function act({ action, amount, pick }) {
        const among = (list) => list[pick % list.length];
        if (action === 'order') return orders.push(await invoice.start());
        if (action === 'capture' || action === 'fail')
          payments.push(gateway.charge(among(orders), action === 'fail' ? 'failed' : 'captured'));
        if (['capture', 'fail', 'repeat'].includes(action)) {
          const payment = action === 'repeat' ? among(payments) : payments.at(-1);
          if (payment?.status === 'captured') captured.set(payment.id, payment.amount);
          return (
            payment &&
            expect((await gateway.sendWebhook(`payment.${payment.status}`, payment)).status).toBe(200)
          );
        }
        const reversesId = among([...cash.keys()]);
        const id = await invoice.record(action, amount, { reversesId, stillOwed: pick % 2 === 0 });
        if (action === 'reversal') cash.set(reversesId, 0);
        else cash.set(id, { payment: amount, refund: -amount }[action] ?? 0);
      }
      for (const group of groups)
        await Promise.all(
          group.map((each) =>
            act(each).catch((error) => expect(error.status, error.message).toBeLessThan(500)),
          ),
        );

      const { entries, balanceMinor, status } = await invoice.read();
      const held = sumBy([...cash.values(), ...captured.values()], Number);
      const waived = sumBy(entries, ({ method, creditMinor }) => (method ? 0 : creditMinor));
      expect(sumBy(entries, ({ method, creditMinor }) => (method ? creditMinor : 0))).toBe(held);
      expect(balanceMinor).toBe(500_000 - held - waived);
      expect(held).toBeGreaterThanOrEqual(Math.max(0, -balanceMinor));
      expect(['paid', 'settled', 'cancelled'].includes(status)).toBe(balanceMinor <= 0);
    },
  );
  await fc.assert(story, { numRuns: 30 });

  const receipts = await db
    .selectFrom('ledgerEntries')
    .leftJoin('receipts', 'entryId', 'id')
    .select('number')
    .where('kind', '=', 'payment')
    .orderBy('number')
    .execute();
  expect(receipts.length).toBeGreaterThan(50);
  expect(receipts.map(({ number }) => Number(number.slice(-6)))).toEqual(range(1, receipts.length + 1));
});
