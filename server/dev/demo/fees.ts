import { randomUUID } from 'node:crypto';
import { dayInIndia, fees, institute } from '@online-classes/contract';
import type { DemoBatch, DemoInstitute } from './people';
import type { Stage } from './stage';

const METHODS = ['upi', 'cash', 'upi', 'cheque'] as const;

export async function seedFees(
  stage: Stage,
  { admin, student, jeeMorning, jeeEvening, neetAchievers }: DemoInstitute,
) {
  stage.travelTo(stage.at(-44, 11));
  await admin.call(institute.save, {
    body: {
      name: 'Udaan Academy (demo)',
      address: '12 Demo Road, Kota 324005',
      contact: 'office@demo.example',
      stateCode: '08',
      gstin: '',
    },
  });

  async function plan(name: string, rupees: number, days: number[], batches: DemoBatch[]) {
    const params = { id: randomUUID() };
    const instalments = days.map((day) => ({
      amountMinor: rupees * 100,
      dueOn: dayInIndia(stage.at(day, 12)),
    }));
    await admin.call(fees.savePlan, { params, body: { name, instalments, archived: false } });
    if (batches.includes(jeeMorning)) {
      await admin.call(fees.givePlan, {
        params,
        body: {
          to: 'student',
          recipientId: student.id,
          concessionMinor: 750_000,
          reason: 'Scholarship test',
        },
      });
    }
    for (const { id } of batches)
      await admin.call(fees.givePlan, {
        params,
        body: { to: 'batch', recipientId: id, concessionMinor: 0, reason: '' },
      });
  }
  await plan('JEE tuition', 25_000, [-35, 5, 90], [jeeMorning, jeeEvening]);
  await plan('NEET tuition', 60_000, [-10], [neetAchievers]);

  stage.travelTo(stage.realNow);
  const { items: pastDue } = await admin.call(fees.invoices, { query: { show: 'overdue' } });
  for (const [index, invoice] of pastDue.entries()) {
    const behind = invoice.student.id !== student.id && index % 6 === 1;
    const method = METHODS[index % METHODS.length] ?? 'cash';
    const reference = method === 'cash' ? '' : String(stage.roll(100_000, 999_999));
    stage.travelTo(stage.at(index - pastDue.length, 11));
    await admin.call(fees.record, {
      params: { id: invoice.id },
      body: {
        kind: 'payment',
        id: randomUUID(),
        amountMinor: behind ? 1_000_000 : invoice.balanceMinor,
        method,
        reference,
      },
    });
  }
}
