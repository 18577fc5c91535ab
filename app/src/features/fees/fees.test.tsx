import { randomUUID } from 'node:crypto';
import { batches, fees } from '@online-classes/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, sees, tap } from '../../../test/acting';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

const student = { id: randomUUID(), name: 'Asha Verma' };
const instalment = { amountMinor: 2_000_000, dueOn: '2027-02-09' };
const course = { id: randomUUID(), title: 'JEE', description: '', subjects: ['Physics'], archived: false };
const batch = { id: randomUUID(), name: 'Morning', course, teachers: [], studentCount: 3, archived: false };
const plan = {
  id: randomUUID(),
  name: 'Tuition',
  instalments: [instalment],
  batches: [batch],
  archived: false,
  studentCount: 3,
};
const invoice = {
  ...{ id: randomUUID(), student, title: 'Tuition', ...instalment, concessionMinor: 200_000, waivedMinor: 0 },
  ...{ balanceMinor: 0, currency: 'INR', status: 'paid', settledBy: null, entries: [], payableOn: [] },
};

async function atTheOffice() {
  const { server, signIn } = aPhone(aUser('admin'));
  server.on(fees.invoices, () => page(invoice));
  server.on(fees.invoice, () => invoice);
  server.on(fees.plans, () => page(plan));
  server.on(batches.list, () => page(batch));
  await signIn();
  await tap('tab', 'Fees');
  return server;
}

test('a paid invoice leads with what was asked after the concession', async () => {
  await atTheOffice();
  await press(/Asha Verma/);
  await sees('₹20,000, less a concession of ₹2,000');
  await sees('₹18,000');
});

test('what a refund waived is not called a concession', async () => {
  const server = await atTheOffice();
  const anEntry = (kind, creditMinor, method) => ({
    ...{ id: randomUUID(), kind, creditMinor, method, reference: '', note: 'Left early', reversed: false },
    ...{ recordedBy: 'Meera', recordedAt: '2027-01-05T06:00:00.000Z', receiptNumber: null },
  });
  const entries = [anEntry('refund', -50_000, 'cash'), anEntry('waiver', 50_000, null)];
  server.on(fees.invoice, () => ({ ...invoice, concessionMinor: 150_000, waivedMinor: 50_000, entries }));
  await press(/Asha Verma/);
  await sees('₹20,000, less a concession of ₹1,500');
  await sees('₹500 was refunded, and is not owed');
  await sees('Waived with the refund');
});

test('taking a plan back names those who keep it because they have paid', async () => {
  const server = await atTheOffice();
  const withdrawals = server.on(fees.withdrawPlan, () => ({ freedStudents: 2, keptBy: [student] }));
  await tap('radio', 'Fee Plans');
  await press('Take back Tuition');
  await fireEvent.changeText(await screen.findByLabelText('Reason'), 'Wrong batch');
  await press('Take back');
  await sees(/Those who have paid keep it: Asha Verma/);
  expect(withdrawals.mock.lastCall[0].body).toEqual({
    from: 'batch',
    recipientId: batch.id,
    reason: 'Wrong batch',
  });
});
