import { randomUUID } from 'node:crypto';
import { fees, notifications } from '@online-classes/contract';
import { beforeEach, expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import { aPlan } from '../../../test/factories/fees';
import { aRoster, TWO_FAMILIES } from '../../../test/factories/roster';
import { ownInstitute } from '../../../test/harness';
import { signIn } from '../../../test/people';
import { feedOf, itemsOf } from '../../../test/reading';

let institute, batch;
beforeEach(async () => {
  institute = await ownInstitute();
  batch = await aBatch(institute, { students: 0 });
});

const imported = async (content = TWO_FAMILIES) =>
  (await aRoster(institute, content, batch.courseId)).import();
const givePlan = async () =>
  (
    await aPlan(institute, [
      [300_000, -30],
      [300_000, 30],
    ])
  ).giveTo(batch);

test.each(['before', 'after'])(
  'a family that has paid is not dunned, with the plan given %s the import',
  async (order) => {
    for (const step of order === 'before' ? [givePlan, imported, imported] : [imported, givePlan, imported])
      await step();
    const parent = await signIn(institute, 'mohan@gmail.com');
    expect(await itemsOf(parent, fees.invoices, { query: { show: 'unpaid' } })).toMatchObject([
      { student: { name: 'आशा राव' }, balanceMinor: 150_000, status: 'due' },
    ]);
    expect(await feedOf(parent, 'fee')).toEqual(['issued']);
    const { person } = (await itemsOf(parent, notifications.list))[0].content;
    expect(person.name).toBe('आशा राव');
    expect((await parent.call(fees.account, byId(person))).paidMinor).toBe(350_000);
    expect(
      (await institute.admin.call(fees.collections, { query: { from: '2027-01-01', to: '2027-12-31' } }))
        .days,
    ).toEqual([]);
  },
);

const ashaPaid = (rupees, waived = '') =>
  `Name,Phone,Batch,Paid,Concession\nAsha,9876543210,Morning,${rupees},${waived}`;
const owed = async () =>
  (await itemsOf(institute.admin, fees.invoices)).reduce(
    (total, { balanceMinor }) => total + balanceMinor,
    0,
  );
const record = (invoice, entry) =>
  institute.admin.call(fees.record, {
    ...byId(invoice),
    body: { id: randomUUID(), note: 'A mistake', ...entry },
  });

test('a mistyped amount is reversed, pays nothing more, and can be imported again corrected', async () => {
  await givePlan();
  await imported(ashaPaid(15_000));
  for (const invoice of await itemsOf(institute.admin, fees.invoices)) {
    const { entries } = await institute.admin.call(fees.invoice, byId(invoice));
    await record(invoice, { kind: 'reversal', reversesId: entries[0].id });
  }
  await givePlan();
  await imported(ashaPaid(15_000, 100));
  expect(await owed()).toBe(1_190_000);

  await imported(ashaPaid(1500, 100));
  expect(await owed()).toBe(1_040_000);
});

test('what a family had paid and was waived outlives the cancelling of a wrong plan', async () => {
  await givePlan();
  await imported(ashaPaid(3500, 1000));
  for (const invoice of await itemsOf(institute.admin, fees.invoices))
    await record(invoice, { kind: 'cancellation' });
  expect(await owed()).toBe(0);

  await givePlan();
  expect(await owed()).toBe(150_000);
});
