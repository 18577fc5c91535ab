import { fees } from '@online-classes/contract';
import { aBatch, aParent, byId } from '../server/test/factories/batches';
import { anInvoice } from '../server/test/factories/fees';
import { expect, test } from './support/fixtures';
import { signInThroughGoogle } from './support/google';
import { saveInstituteSettings } from './support/institute';

test('acceptance 11: a test card takes an invoice from processing to paid only after the webhook, with a receipt', async ({
  open,
  institute,
}) => {
  let letWebhookGo;
  institute.gateway.delay = () => new Promise((resolve) => (letWebhookGo = resolve));
  const student = await open((await anInvoice(institute)).student);
  await student.press(/^Fee due: ₹5,000/);
  await student.press(/^Tuition/);
  await student.press('Pay ₹5,000');
  await student.press('Test card: decline');
  await student.sees('The last payment failed.');

  await student.press('Pay ₹5,000');
  await student.press('Test card: slow webhook');
  await student.seesNo('Test card');
  await student.sees(/^Processing$/);
  await student.seesNo('Receipt');
  letWebhookGo();
  await student.sees(/^Paid$/);
  await student.findsItAccessible();

  const saving = student.page.waitForEvent('download');
  await student.press(/^Receipt R\//);
  expect((await saving).suggestedFilename()).toMatch(/^Receipt R-\d\d-\d\d-000001\.pdf$/);
});

test('with the server out of reach, the invoice stays due and the app says "Payment not started"', async ({
  open,
  institute,
}) => {
  const invoice = await anInvoice(institute);
  const student = await open(invoice.student, { path: `/invoices/${invoice.id}` });
  await student.sees(/^Due$/);
  await student.setOffline(true);
  await student.press('Pay ₹5,000');
  await student.sees('Payment not started');
  expect((await invoice.read()).status).toBe('due');
});

test('a parent’s notification opens a fresh payment link', async ({ open, institute }) => {
  const child = await institute.person('student');
  const parent = await open(await aParent(institute, child), { path: '/notifications' });
  await anInvoice(institute, child);
  await parent.press(/₹5,000 is due by/);
  await expect(parent.page).toHaveURL(/\/pay\/[\w-]{43}\?lang=en$/);
  await parent.sees('This fee is due.');
});

test.describe('the production web app', () => {
  test.use({ setup: { entry: 'entry' } });

  test('a student and a signed-out parent pay through the real pay page and adapter', async ({
    open,
    institute,
  }) => {
    const first = await anInvoice(institute);
    const second = await anInvoice(institute, first.student);
    const student = await signInThroughGoogle(open, first.student, `/invoices/${first.id}`);
    await student.press('Pay ₹5,000');
    const parent = await open(null, {
      path: (await first.student.call(fees.makeLink, byId(second))).payPath,
    });

    for (const payer of [student, parent]) {
      await payer.page.waitForURL(/\/pay\//);
      await payer.press('Pay ₹5,000');
      await payer.press('Test card: success');
      await payer.sees('Paid. Thank you!');
    }
    await student.role('link', 'Open in the app').click();
    await student.sees(/^Receipt R\//);
    expect((await second.read()).status).toBe('paid');
  });
});

test.describe('with no gateway', () => {
  test.use({ setup: { payments: null } });

  test('an admin sets a plan, takes a part payment at the office and reverses it', async ({
    open,
    institute,
  }) => {
    const batch = await aBatch(institute);
    const admin = await open(institute.admin, { path: '/settings' });
    await saveInstituteSettings(admin);

    await admin.goTo('Fees');
    await admin.press('New fee plan');
    await admin.fill('Plan name', 'Tuition');
    await admin.fill('Amount 1', 'Rs. 1,25,000');
    await admin.press('Add instalment');
    await admin.press('Save');
    await admin.press('Give Tuition');
    await expect(admin.role('button', 'Batch: Morning')).toBeVisible();
    await admin.press('Issue invoices');
    await admin.sees('₹2,50,000 · 1 student invoiced');

    await admin.choose('Invoices');
    await admin.role('button', batch.student.name).first().click();
    await admin.press('Record payment');
    await admin.fill('Amount', '25000');
    await admin.choose('Cheque');
    await admin.fill('Cheque number', '004211');
    await admin.press('Record payment');
    const student = await open(batch.student, { path: new URL(admin.page.url()).pathname });
    await student.sees('₹1,00,000 left of ₹1,25,000');
    await student.sees('Please pay at the institute’s office.');

    await admin.press('Reverse: Payment ₹25,000');
    await admin.fill('Reason', 'The cheque bounced');
    await admin.press('Reverse');
    await student.sees('The cheque bounced');
    await student.seesNo('left of');
  });
});
