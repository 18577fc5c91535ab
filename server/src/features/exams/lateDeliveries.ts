import {
  type AnswerDelivery,
  type DeviceAnswer,
  exams,
  type KeyedSection,
  type LateChange,
  latestAnswers,
  questionsOf,
  Refusal,
  scorePaper,
} from '@online-classes/contract';
import { isEqual, partition } from 'es-toolkit';
import { audience } from '../../core/access';
import { notify, publish, type Tx } from '../../core/transaction';
import { savedAnswers } from './answers';
import type { ScorableAttempt } from './scoring';

const deliveryFrom = ({ db }: Tx, attemptId: string, deviceId: string) =>
  db
    .selectFrom('lateDeliveries')
    .select(['inTime', 'tooLate'])
    .where((eb) => eb.and({ attemptId, deviceId }))
    .executeTakeFirst();

/** Leaves out what the server already has: a save whose confirmation was lost, or a repeated request. */
export async function unseenAnswers(
  tx: Tx,
  attemptId: string,
  { deviceId, answers }: AnswerDelivery,
): Promise<DeviceAnswer[]> {
  if (answers.length === 0) return [];
  const { inTime = [], tooLate = [] } = (await deliveryFrom(tx, attemptId, deviceId)) ?? {};
  const saved = (await savedAnswers(tx.db, [attemptId])).filter((answer) => answer.deviceId === deviceId);
  const seen = latestAnswers([...saved, ...inTime, ...tooLate]);
  return answers
    .filter(({ questionId, counter }) => counter > (seen.get(questionId)?.counter ?? 0))
    .map((answer) => ({ ...answer, deviceId }));
}

export async function receiveLateDelivery(
  tx: Tx,
  attempt: ScorableAttempt,
  paper: KeyedSection[],
  delivery: AnswerDelivery,
) {
  const unseen = await unseenAnswers(tx, attempt.id, delivery);
  if (unseen.length === 0) return;
  const questionIds = new Set(questionsOf(paper).map(({ id }) => id));
  if (!unseen.every(({ questionId }) => questionIds.has(questionId))) throw new Refusal('invalid_input');

  const { examId } = attempt;
  const { title, released } = await tx.db
    .selectFrom('exams')
    .select(['title', 'released'])
    .where('id', '=', examId)
    .executeTakeFirstOrThrow();
  const [inTime, tooLate] = partition(unseen, ({ stampedAt }) => stampedAt <= attempt.deadlineAt);
  const stored = await tx.db
    .insertInto('lateDeliveries')
    .values({
      attemptId: attempt.id,
      deviceId: delivery.deviceId,
      inTime: JSON.stringify(inTime),
      tooLate: JSON.stringify(tooLate),
      receivedAt: tx.now,
      // Once the key is out, a stamp alone is not trusted.
      status: released ? 'waiting' : 'counted',
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw new Refusal('late_delivery_used');

  publish(tx, await audience(tx, 'staff', [attempt.batchId]), exams.lateDeliveries);
  if (released)
    notify(tx, await audience(tx, 'teachers', [attempt.batchId]), {
      type: 'exam',
      event: 'late_answers',
      examId,
      title,
    });
}

/** What a delivery changes, question by question and in the score, against the answers that count without it. */
export function effectOf(
  paper: KeyedSection[],
  others: DeviceAnswer[],
  delivery: { inTime: DeviceAnswer[]; tooLate: DeviceAnswer[] },
) {
  const withInTime = [...others, ...delivery.inTime];

  function differences(from: DeviceAnswer[], to: DeviceAnswer[], inTime: boolean): LateChange[] {
    const [old, fresh] = [latestAnswers(from), latestAnswers(to)];
    return questionsOf(paper)
      .map(({ id }, index) => ({
        number: index + 1,
        before: old.get(id)?.response ?? null,
        after: fresh.get(id)?.response ?? null,
        inTime,
      }))
      .filter(({ before, after }) => !isEqual(before, after));
  }

  return {
    changes: [
      ...differences(others, withInTime, true),
      ...differences(withInTime, [...withInTime, ...delivery.tooLate], false),
    ],
    scoreWithout: scorePaper(paper, others).score,
    scoreWith: scorePaper(paper, withInTime).score,
  };
}
