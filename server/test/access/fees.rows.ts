import { randomUUID } from 'node:crypto';
import { fees, institute as settings } from '@online-classes/contract';
import { byId } from '../factories/batches';
import { anInvoice, aPlan, INSTITUTE, planDetails } from '../factories/fees';
import { ADMIN, ANYONE, PARENTS, SIGNED_IN, STUDENTS } from './callers';
import { theStudent } from './inputs';

const FAMILY = ['ownStudent', 'approvedParent', 'admin'];

const invoice = async (institute, batch) => byId(await anInvoice(institute, batch.student));
const period = () => ({ query: { from: '2027-01-01', to: '2027-01-31' } });
const payment = async (institute, batch) => ({
  params: { id: await (await anInvoice(institute, batch.student)).record('payment', 100) },
});

async function link(institute, batch) {
  const { payPath } = await batch.student.call(fees.makeLink, await invoice(institute, batch));
  return { params: { token: payPath.split('/').at(-1) } };
}

export const rows = [
  [settings.get, SIGNED_IN],
  [settings.save, ADMIN, () => ({ body: INSTITUTE })],
  [fees.plans, ADMIN],
  [fees.savePlan, ADMIN, (institute) => ({ params: { id: randomUUID() }, body: planDetails(institute) })],
  [
    fees.givePlan,
    ADMIN,
    async (institute, batch) => ({
      ...byId(await aPlan(institute)),
      body: { to: 'student', recipientId: batch.student.id, concessionMinor: 0, reason: '' },
    }),
  ],
  [fees.detachPlan, ADMIN, (_, batch) => ({ params: { id: randomUUID(), batchId: batch.id } })],
  [
    fees.withdrawPlan,
    ADMIN,
    (_, batch) => ({
      params: { id: randomUUID() },
      body: { from: 'batch', recipientId: batch.id, reason: 'A mistake' },
    }),
  ],
  [fees.invoices, [...STUDENTS, ...PARENTS, 'admin']],
  [fees.invoice, FAMILY, invoice],
  [fees.account, FAMILY, theStudent],
  [
    fees.saveBilling,
    ['ownStudent', 'admin'],
    (_, batch) => ({ ...byId(batch.student), body: { stateCode: '08', address: '' } }),
  ],
  [
    fees.record,
    ADMIN,
    async (institute, batch) => ({
      ...(await invoice(institute, batch)),
      body: { kind: 'cancellation', id: randomUUID(), note: 'Left' },
    }),
  ],
  [fees.receipt, FAMILY, payment],
  [fees.startPayment, ['ownStudent'], invoice],
  [fees.abandonPayment, ['ownStudent'], invoice],
  [fees.makeLink, FAMILY, invoice],
  [fees.linkStatus, ANYONE, link],
  [fees.startLinkPayment, ANYONE, link],
  [fees.abandonLinkPayment, ANYONE, link],
  [fees.dues, ADMIN],
  [fees.collections, ADMIN, period],
  [fees.duesSheet, ADMIN],
  [fees.collectionsSheet, ADMIN, period],
  [fees.ledgerSheet, ADMIN, theStudent],
];
