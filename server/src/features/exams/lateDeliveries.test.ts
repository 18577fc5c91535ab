import { exams, MINUTE } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch, byId } from '../../../test/factories/batches';
import {
  aFinishedSitting,
  anExam,
  aSitting,
  closeAndRelease,
  RIGHT,
  WRONG,
} from '../../../test/factories/exams';
import { sharedInstitute } from '../../../test/harness';
import { feedOf, itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

async function offlineStudent() {
  const batch = await aBatch(institute, { students: 2 });
  const exam = await anExam(institute, batch, { questions: 21 });
  const deliveries = () => itemsOf(batch.teacher, exams.lateDeliveries, byId(exam));
  const decide = async (status) =>
    batch.teacher.call(exams.decideLateDelivery, { ...byId((await deliveries())[0]), body: { status } });
  return { batch, exam, deliveries, decide, phone: await aSitting(institute, batch.student, exam) };
}

async function timeRunsOut() {
  institute.clock.advance(30 * MINUTE);
  await institute.background.catchUp();
}

test('one answer online and twenty offline all count after the auto-submit, and ranks follow', async () => {
  const { batch, exam, phone } = await offlineStudent();
  const rival = await aFinishedSitting(institute, batch.students[1], exam, [RIGHT, RIGHT]);
  await phone.save(phone.tap(0, RIGHT));
  const offline = Array.from({ length: 20 }, (_, index) => phone.tap(index + 1, RIGHT));
  await timeRunsOut();
  expect(await phone.figures()).toMatchObject({ score: 4, rank: 2 });

  // A save that was in flight is turned away, and does not use up the late delivery.
  await expect(phone.save(offline[0])).toBeRefused('attempt_closed');
  await phone.submit(...offline);

  expect(await phone.result()).toMatchObject({
    state: 'auto_submitted',
    figures: { score: 84, correct: 21, rank: 1, outOf: 2 },
    lateDeliveries: [{ status: 'counted', inTime: 20, tooLate: 0 }],
  });
  expect(await rival.figures()).toMatchObject({ rank: 2 });
});

test('each device gets one late delivery, and repeating it is harmless', async () => {
  const { batch, exam, phone, deliveries } = await offlineStudent();
  const tablet = await aSitting(institute, batch.student, exam);
  const [first, second, third] = [phone.tap(0, RIGHT), phone.tap(1, RIGHT), tablet.tap(2, RIGHT)];
  institute.clock.advance(30 * MINUTE);

  await Promise.all([phone.submit(first), phone.submit(first), tablet.submit(third)]);
  await expect(phone.submit(first, second)).toBeRefused('late_delivery_used');
  expect(await phone.figures()).toMatchObject({ score: 8, outOf: 1 });
  expect(await deliveries()).toHaveLength(2);
});

test('an answer stamped after the limit does not count or undo an earlier one, and both sides are told', async () => {
  const { phone, deliveries } = await offlineStudent();
  const inTime = phone.tap(0, RIGHT);
  await timeRunsOut();
  await phone.submit(inTime, phone.tap(0, WRONG));

  expect(await phone.result()).toMatchObject({
    figures: { score: 4 },
    lateDeliveries: [{ inTime: 1, tooLate: 1 }],
  });
  expect((await deliveries())[0].changes.map((change) => change.inTime)).toEqual([true, false]);
});

test('the teacher sees when a delivery came and what it changed, and refusing it restores the old answer', async () => {
  const { batch, phone, deliveries, decide } = await offlineStudent();
  await phone.save(phone.tap(0, RIGHT), phone.tap(1, WRONG));
  const changed = phone.tap(1, RIGHT);
  await timeRunsOut();
  await phone.submit(changed);

  expect(await deliveries()).toMatchObject([
    {
      receivedAt: institute.clock.in(0),
      scoreWithout: 3,
      scoreWith: 8,
      changes: [{ number: 2, before: { options: [WRONG] }, after: { options: [RIGHT] } }],
    },
  ]);
  await decide('refused');
  await phone.submit(changed);
  expect(await phone.result()).toMatchObject({
    figures: { score: 3 },
    lateDeliveries: [{ status: 'refused' }],
  });
  expect(await feedOf(batch.student, 'exam')).toContain('late_refused');
});

test('after release, a late delivery waits for the teacher, who is told', async () => {
  const { batch, exam, phone, decide } = await offlineStudent();
  const answer = phone.tap(0, RIGHT);
  await timeRunsOut();
  await closeAndRelease(batch, exam);
  await phone.submit(answer);

  expect(await phone.result()).toMatchObject({
    figures: { score: 0 },
    lateDeliveries: [{ status: 'waiting' }],
  });
  expect(await feedOf(batch.teacher, 'exam')).toEqual(['late_answers']);
  await decide('counted');
  expect(await phone.figures()).toMatchObject({ score: 4 });
});

test('a save whose confirmation was lost is not a late delivery', async () => {
  const { phone, deliveries } = await offlineStudent();
  const answer = phone.tap(0, RIGHT);
  await phone.save(answer);
  await timeRunsOut();
  await phone.submit(answer);
  expect(await deliveries()).toEqual([]);
});
