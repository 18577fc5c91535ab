import { randomUUID } from 'node:crypto';
import { DAY, dayInIndia, fees, HOUR, startOfDayInIndia } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, aParent, byId, enrol, unenrol } from '../../../test/factories/batches';
import { anInvoice, aPlan, planDetails } from '../../../test/factories/fees';
import { ownInstitute, sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

const balancesOf = async (person) =>
  (await itemsOf(person, fees.invoices)).map(({ balanceMinor }) => balanceMinor);

test('a plan invoices each student once, however often it is given and they are enrolled', async () => {
  const batch = await aBatch(institute);
  const plan = await aPlan(institute, [
    [300_000, 5],
    [200_000, 50],
  ]);
  const outcomes = await Promise.all([plan.giveTo(batch), plan.giveTo(batch)]);
  await unenrol(institute, batch, batch.student);
  await enrol(institute, batch, batch.student);

  expect(outcomes.map(({ invoicedStudents }) => invoicedStudents).sort()).toEqual([0, 1]);
  await expect(plan.giveTo(batch.student)).toBeRefused('plan_already_given');
  expect(await balancesOf(batch.student)).toEqual([300_000, 200_000]);
  expect(await feedOf(batch.student, 'fee')).toEqual(['issued']);
});

test('a mid-term joiner gets the plan as it now stands, with nothing overdue on arrival, and issued invoices stay', async () => {
  const batch = await aBatch(institute);
  const plan = await aPlan(institute, [[300_000, -40]]);
  await plan.giveTo(batch);
  await institute.admin.call(fees.savePlan, {
    ...byId(plan),
    body: planDetails(institute, [[400_000, -40]]),
  });
  const joiner = await institute.person('student');
  await enrol(institute, batch, joiner);

  expect(await itemsOf(batch.student, fees.invoices)).toMatchObject([
    { amountMinor: 300_000, status: 'overdue' },
  ]);
  expect(await itemsOf(joiner, fees.invoices)).toMatchObject([
    { amountMinor: 400_000, status: 'due', dueOn: dayInIndia(institute.clock.in(0)) },
  ]);
});

test('a concession needs a reason, and is shared between the instalments', async () => {
  const student = await institute.person('student');
  const plan = await aPlan(institute, [
    [300_000, 5],
    [100_000, 50],
  ]);
  await expect(plan.giveTo(student, { concessionMinor: 100_000 })).toBeRefused('invalid_input');
  await expect(plan.giveTo(student, { concessionMinor: 400_100, reason: 'Sibling' })).toBeRefused(
    'more_than_balance',
  );
  await plan.giveTo(student, { concessionMinor: 100_000, reason: 'Sibling' });
  expect(await itemsOf(student, fees.invoices)).toMatchObject([
    { balanceMinor: 225_000, concessionMinor: 75_000 },
    { balanceMinor: 75_000, concessionMinor: 25_000 },
  ]);
});

const owedBy = async (student) => (await student.call(fees.account, byId(student))).owedMinor;

const record = (invoice, entry) =>
  institute.admin.call(fees.record, {
    ...byId(invoice),
    body: { id: randomUUID(), note: 'A reason', ...entry },
  });

test('a wrong plan is taken back from a batch, corrected and given again, but whoever has paid keeps it', async () => {
  const batch = await aBatch(institute, { students: 3 });
  const [asha, payer, leaver] = batch.students;
  const plan = await aPlan(institute, [
    [300_000, 5],
    [200_000, 50],
  ]);
  await plan.giveTo(batch);
  await unenrol(institute, batch, leaver);
  const [first] = await itemsOf(payer, fees.invoices);
  await record(first, { kind: 'payment', amountMinor: 100, method: 'cash', reference: '' });

  expect(await plan.takeFrom(batch)).toMatchObject({ freedStudents: 2, keptBy: [{ id: payer.id }] });
  expect(await plan.takeFrom(batch)).toMatchObject({ freedStudents: 0 });
  const joiner = await institute.person('student');
  await enrol(institute, batch, joiner);
  const owed = () => Promise.all([asha, payer, leaver, joiner].map(owedBy));
  expect(await owed()).toEqual([0, 499_900, 0, 0]);

  await institute.admin.call(fees.savePlan, { ...byId(plan), body: planDetails(institute, [[50_000, 5]]) });
  await plan.giveTo(batch);
  expect(await owed()).toEqual([50_000, 499_900, 0, 50_000]);
});

test('a student keeps a plan until it is taken back from the last of their batches that gives it', async () => {
  const [morning, evening] = [await aBatch(institute), await aBatch(institute)];
  const plan = await aPlan(institute);
  await enrol(institute, evening, morning.student);
  await plan.giveTo(morning);
  await plan.giveTo(evening);
  await plan.takeFrom(morning);
  expect(await owedBy(morning.student)).toBe(500_000);
  await plan.takeFrom(evening);
  expect(await owedBy(morning.student)).toBe(0);
});

test('reversing the cancellation of a plan that was taken back never leaves it held twice', async () => {
  const student = await institute.person('student');
  const plan = await aPlan(institute);
  await plan.giveTo(student);
  const [invoice] = await itemsOf(student, fees.invoices);
  async function revive() {
    const { entries } = await student.call(fees.invoice, byId(invoice));
    await record(invoice, { kind: 'reversal', reversesId: entries.at(-1).id });
  }

  await plan.takeFrom(student);
  await revive();
  await expect(plan.giveTo(student)).toBeRefused('plan_already_given');
  await plan.takeFrom(student);
  institute.clock.advance(HOUR);
  await plan.giveTo(student);
  await expect(revive()).toBeRefused('plan_already_given');
  expect(await owedBy(student)).toBe(500_000);
});

test('only an approved parent sees a child’s invoices', async () => {
  const { student } = await anInvoice(institute);
  expect(await balancesOf(await aParent(institute, student))).toEqual([500_000]);
  expect(await balancesOf(await aParent(institute, student, 'pending'))).toEqual([]);
});

test('overdue begins when the due day ends in India, with no sweep', async () => {
  const { clock } = institute;
  const invoice = await anInvoice(institute);
  clock.advance(Date.parse(startOfDayInIndia(invoice.dueOn)) + DAY - 1 - clock.now());
  expect((await invoice.read()).status).toBe('due');
  clock.advance(1);
  expect((await invoice.read()).status).toBe('overdue');
});

test('student and parent are reminded before and after the due day, once each time, until it is paid', async () => {
  const own = await ownInstitute();
  const invoice = await anInvoice(own);
  const parent = await aParent(own, invoice.student);
  async function feedAfter(ms) {
    own.clock.advance(ms);
    await own.background.catchUp();
    return feedOf(parent, 'fee');
  }

  expect(await feedAfter(6 * DAY)).toEqual([]);
  expect(await feedAfter(DAY)).toEqual(['due_soon']);
  expect(await feedAfter(HOUR)).toEqual(['due_soon']);
  expect(await feedAfter(4 * DAY)).toEqual(['due_soon', 'overdue']);
  await invoice.record('payment', 500_000);
  expect(await feedAfter(7 * DAY)).toEqual(['due_soon', 'overdue', 'received']);
  expect(await feedOf(invoice.student, 'fee')).toEqual(['due_soon', 'issued', 'overdue', 'received']);
});
