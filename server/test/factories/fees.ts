import { randomUUID } from 'node:crypto';
import { DAY, dayInIndia, fees, institute as settings } from '@online-classes/contract';
import { itemsOf } from '../reading';
import { byId } from './batches';

export const INSTITUTE = {
  name: 'Udaan Academy',
  address: '12 Station Road, Pune',
  contact: '',
  stateCode: '27',
  gstin: '',
};

export const planDetails = ({ clock }, instalments = [[500_000, 10]]) => ({
  name: `Tuition ${randomUUID().slice(0, 8)}`,
  instalments: instalments.map(([amountMinor, days]) => ({
    amountMinor,
    dueOn: dayInIndia(clock.in(days * DAY)),
  })),
  archived: false,
});

/** Instalments are given as [paise, days from now]. */
export async function aPlan(institute, instalments) {
  const { admin } = institute;
  const [id, details] = [randomUUID(), planDetails(institute, instalments)];
  if (!(await admin.call(settings.get)).details) await admin.call(settings.save, { body: INSTITUTE });
  await admin.call(fees.savePlan, { params: { id }, body: details });
  const giveTo = (recipient, concession) =>
    admin.call(fees.givePlan, {
      params: { id },
      body: {
        to: recipient.role ? 'student' : 'batch',
        recipientId: recipient.id,
        concessionMinor: 0,
        reason: '',
        ...concession,
      },
    });
  const takeFrom = (recipient) =>
    admin.call(fees.withdrawPlan, {
      params: { id },
      body: { from: recipient.role ? 'student' : 'batch', recipientId: recipient.id, reason: 'A mistake' },
    });
  return { id, details, giveTo, takeFrom };
}

/** An invoice for ₹5,000 that is due in ten days. */
export async function anInvoice(institute, given) {
  const student = given ?? (await institute.person('student'));
  const plan = await aPlan(institute);
  await plan.giveTo(student);
  const invoice = (await itemsOf(student, fees.invoices, { query: { limit: 200 } })).find(
    ({ title }) => title === plan.details.name,
  );
  return {
    ...invoice,
    student,
    read: () => student.call(fees.invoice, byId(invoice)),
    start: async () => (await student.call(fees.startPayment, byId(invoice))).orderId,
    /** Returns the new entry's id. */
    async record(kind, amountMinor, details) {
      const body = {
        id: randomUUID(),
        kind,
        amountMinor,
        method: 'cash',
        reference: '',
        note: 'A reason',
        stillOwed: false,
        ...details,
      };
      await institute.admin.call(fees.record, { ...byId(invoice), body });
      return body.id;
    },
  };
}
