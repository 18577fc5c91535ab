import { DAY, fees, MINUTE } from '@online-classes/contract';
import { describe, expect, test, vi } from 'vitest';
import { byId } from '../../../test/factories/batches';
import { anInvoice } from '../../../test/factories/fees';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

const tell = (payment, secret) => institute.gateway.sendWebhook(`payment.${payment.status}`, payment, secret);

async function paying() {
  const invoice = await anInvoice(institute);
  const orderId = await invoice.start();
  return {
    ...invoice,
    orderId,
    charge: (status = 'captured') => institute.gateway.charge(orderId, status),
    status: async () => (await invoice.read()).status,
  };
}

test('an invoice goes from processing to paid only when the webhook comes', async () => {
  const invoice = await paying();
  const payment = invoice.charge();
  expect(await invoice.status()).toBe('processing');
  await tell(payment);
  expect(await invoice.read()).toMatchObject({
    status: 'paid',
    balanceMinor: 0,
    entries: [{ method: 'online', reference: payment.id }],
  });
  await expect(invoice.start()).toBeRefused('nothing_to_pay');
});

test('two kinds of success event, five times each at once, give one payment, one receipt and one notification', async () => {
  const invoice = await paying();
  const payment = invoice.charge();
  const events = ['payment.captured', 'order.paid'].flatMap((event) => Array(5).fill(event));
  const replies = await Promise.all(events.map((event) => institute.gateway.sendWebhook(event, payment)));

  expect(replies.map(({ status }) => status)).toEqual(Array(10).fill(200));
  expect((await invoice.read()).entries).toMatchObject([
    { creditMinor: 500_000, receiptNumber: expect.stringMatching(/^R\/26-27\/\d{6}$/) },
  ]);
  expect(await feedOf(invoice.student, 'fee')).toEqual(['issued', 'received']);
});

test.each([
  ['signature', {}, 'guessed', 400],
  ['amount', { amount: 100 }, undefined, 200],
  ['currency', { currency: 'USD' }, undefined, 200],
  ['order', { order_id: 'order_elsewhere' }, undefined, 200],
  ['state', { status: 'authorized' }, undefined, 200],
])('a webhook with the wrong %s pays nothing', async (_, changes, secret, status) => {
  const invoice = await paying();
  expect((await tell({ ...invoice.charge('failed'), status: 'captured', ...changes }, secret)).status).toBe(
    status,
  );
  expect(await invoice.read()).toMatchObject({ status: 'processing', entries: [] });
});

test.each([
  ['failed', 'captured'],
  ['captured', 'failed'],
])('a success wins when one payment is reported %s and then %s', async (...statuses) => {
  const invoice = await paying();
  const payment = invoice.charge();
  for (const status of statuses) await tell({ ...payment, status });
  expect(await invoice.status()).toBe('paid');
});

test('there is one open order, which is replaced after a failure or a changed balance', async () => {
  const invoice = await paying();
  expect(await invoice.start()).toBe(invoice.orderId);
  await tell(invoice.charge('failed'));
  expect(await invoice.status()).toBe('failed');

  const [second, twin] = await Promise.all([invoice.start(), invoice.start()]);
  expect([second === invoice.orderId, twin]).toEqual([false, second]);
  await invoice.record('payment', 200_000);
  expect(await invoice.student.call(fees.startPayment, byId(invoice))).toMatchObject({
    amountMinor: 300_000,
  });
});

test('an abandoned payment frees the invoice, at once if the sheet says so and otherwise by itself', async () => {
  const invoice = await paying();
  await invoice.student.call(fees.abandonPayment, byId(invoice));
  expect(await invoice.status()).toBe('due');
  await invoice.start();
  institute.clock.advance(15 * MINUTE);
  expect(await invoice.status()).toBe('due');
});

test.each([
  ['payment', 'settled'],
  ['cancellation', 'cancelled'],
])('a capture that follows an office %s is recorded, as a refund due', async (kind, status) => {
  const invoice = await paying();
  await invoice.record(kind, 500_000);
  await tell(invoice.charge());
  expect(await itemsOf(institute.admin, fees.invoices, { query: { show: 'refund_due' } })).toMatchObject([
    { id: invoice.id, status, balanceMinor: -500_000 },
  ]);

  await invoice.record('refund', 500_000, { method: 'online' });
  expect(await invoice.read()).toMatchObject({ status, balanceMinor: 0 });
});

test('a payment whose webhook never came is found by asking, even days after it had failed', async () => {
  const invoice = await paying();
  const payment = invoice.charge('failed');
  institute.clock.advance(5 * MINUTE);
  await institute.background.catchUp();
  expect(await invoice.status()).toBe('failed');

  payment.status = 'captured';
  institute.clock.advance(3 * DAY);
  await institute.background.catchUp();
  expect(await invoice.read()).toMatchObject({ status: 'settled', settledBy: 'gateway' });
  await tell(payment);
  expect(await invoice.read()).toMatchObject({ status: 'paid', entries: [{ kind: 'payment' }] });
});

test('when the gateway does not answer, the invoice stays due', async () => {
  const invoice = await anInvoice(institute);
  vi.spyOn(institute.services.payments.gateway, 'createOrder').mockRejectedValueOnce(new Error('Timed out'));
  await expect(invoice.start()).toBeRefused('gateway_unavailable');
  expect((await invoice.read()).status).toBe('due');
});

test('a payment link shows names as text, and expires', async () => {
  const invoice = await anInvoice(institute, await institute.person('student', '<script>Asha</script>'));
  const { payPath } = await invoice.student.call(fees.makeLink, byId(invoice));
  expect(await (await fetch(institute.url + payPath)).text()).toContain('&lt;script&gt;Asha');

  institute.clock.advance(3 * DAY);
  expect((await fetch(institute.url + payPath)).status).toBe(410);
  await expect(
    institute.call(fees.startLinkPayment, { params: { token: payPath.split('/').at(-1) } }),
  ).toBeRefused('no_access');
});

describe('with no gateway', () => {
  const bare = sharedInstitute({ payments: null });

  test('nothing is payable online, and the office can still take money', async () => {
    const invoice = await anInvoice(bare);
    await expect(invoice.start()).toBeRefused('payments_not_configured');
    await invoice.record('payment', 500_000);
    expect(await invoice.read()).toMatchObject({ payableOn: [], status: 'settled', settledBy: 'office' });
  });
});
