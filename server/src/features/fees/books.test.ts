import { DAY, fees, institute as settings } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { pdfTextOf, sheetsOf } from '../../../test/downloads';
import { aBatch, byId } from '../../../test/factories/batches';
import { anInvoice, aPlan, INSTITUTE } from '../../../test/factories/fees';
import { ownInstitute } from '../../../test/harness';

const GSTIN = '27AAAAA0000A1Z2';

async function books() {
  const institute = await ownInstitute();
  const { call } = institute.admin;
  return {
    ...institute,
    receiptText: async (id) => pdfTextOf(institute, await call(fees.receipt, { params: { id } })),
    sheets: async (...request) => sheetsOf(institute, await call(...request)),
  };
}

test('a receipt carries GST by the student’s State, and stays as it was issued', async () => {
  const institute = await books();
  const { admin, receiptText } = institute;
  const invoice = await anInvoice(institute, await institute.person('student', 'कमल Rao'));
  const plain = await invoice.record('payment', 118_000);
  await expect(
    admin.call(settings.save, { body: { ...INSTITUTE, gstin: GSTIN.replace('0000', '0001') } }),
  ).toBeRefused('invalid_input');
  await admin.call(settings.save, { body: { ...INSTITUTE, gstin: GSTIN } });
  const local = await invoice.record('payment', 118_000);
  await invoice.student.call(fees.saveBilling, {
    ...byId(invoice.student),
    body: { stateCode: '10', address: 'Patna' },
  });
  const distant = await invoice.record('payment', 118_000);
  await invoice.record('reversal', undefined, { reversesId: distant });

  expect(await receiptText(plain)).toMatch(/R\/26-27\/000001[^]*कमल Rao[^]*₹1,180/);
  expect(await receiptText(plain)).not.toContain('GST');
  expect(await receiptText(local)).toMatch(
    /supply: Maharashtra[^]*999293[^]*₹1,000[^]*CGST 9% ₹90\sSGST 9% ₹90/,
  );
  expect(await receiptText(distant)).toMatch(/REVERSED[^]*supply: Bihar[^]*IGST 18% ₹180/);
});

test('receipt numbers start again with each financial year', async () => {
  const institute = await books();
  const numbers = [];
  for (const days of [0, 45, 45]) {
    institute.clock.advance(days * DAY);
    institute.admin = await institute.signedIn(institute.admin);
    const invoice = await anInvoice(institute);
    await invoice.record('payment', 100);
    numbers.push((await invoice.read()).entries[0].receiptNumber);
  }
  expect(numbers).toEqual(['R/26-27/000001', 'R/26-27/000002', 'R/27-28/000001']);
});

test('dues are totalled by batch and age, on screen and in the spreadsheet alike', async () => {
  const institute = await books();
  const plan = await aPlan(institute, [
    [100, 0],
    [200, -1],
    [400, -30],
    [800, -31],
    [1600, -61],
  ]);
  await plan.giveTo(await aBatch(institute, { students: 2 }));

  expect((await institute.admin.call(fees.dues)).batches).toMatchObject([
    {
      batch: { name: 'Morning' },
      amounts: { notYetDue: 200, upTo30Days: 1200, upTo60Days: 1600, older: 3200 },
    },
  ]);
  const [byBatch, invoices] = await institute.sheets(fees.duesSheet);
  expect([byBatch, invoices.length]).toEqual([[['Morning', 2, 12, 16, 32, 62]], 10]);
});

test('collections are by India’s day and by method, a ledger has a running balance, and no name runs as a formula', async () => {
  const institute = await books();
  const invoice = await anInvoice(institute, await institute.person('student', '=1+1'));
  await invoice.record('payment', 100_050);
  await invoice.record('concession', 50_000);
  institute.clock.advance(Date.parse('2027-01-11T18:30:00Z') - institute.clock.now());
  await invoice.record('payment', 200_000, { method: 'upi', reference: '0042' });
  await invoice.record('refund', 30_000, { stillOwed: true });

  const period = { query: { from: '2027-01-11', to: '2027-01-12' } };
  expect((await institute.admin.call(fees.collections, period)).days).toEqual([
    { day: '2027-01-12', amounts: { online: 0, cash: -30_000, cheque: 0, upi: 200_000 } },
    { day: '2027-01-11', amounts: { online: 0, cash: 100_050, cheque: 0, upi: 0 } },
  ]);
  const [, entries] = await institute.sheets(fees.collectionsSheet, period);
  expect(entries.map((row) => [row[0], row.at(-1)])).toEqual([
    ['=1+1', 1000.5],
    ['=1+1', 2000],
    ['=1+1', -300],
  ]);
  const [ledger] = await institute.sheets(fees.ledgerSheet, byId(invoice.student));
  expect(ledger.map((row) => row.at(-1))).toEqual([5000, 3999.5, 3499.5, 1499.5, 1799.5]);
});
