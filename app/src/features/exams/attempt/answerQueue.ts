import {
  type DeviceAnswer,
  exams,
  isRefusal,
  latestAnswers,
  MAX_ANSWERS_PER_DELIVERY,
  type StudentResponse,
  toInstant,
} from '@online-classes/contract';
import { useMemo } from 'react';
import type { Account, QueuedWrite } from '../../../core/account';
import { useQueued } from '../../../core/queries';
import { confirmTimes, unreportedTimes } from './progress';
import { confirmAnswers, deviceIdOf, markHandedIn, useConfirmedAnswers } from './sitting';

interface AttemptRef {
  examId: string;
  attemptId: string;
}

/** One tap, or with no answer, the handing in. */
type Step = AttemptRef & { answer?: DeviceAnswer };

const laneOf = (examId: string) => `exam/${examId}`;

const answersIn = (entries: { payload: Step }[]) => entries.flatMap(({ payload }) => payload.answer ?? []);

export const attemptSteps: QueuedWrite<Step> = {
  kind: 'exams.attempt',
  batched: true,
  async send(account, entries) {
    const { examId, attemptId } = entries[0].payload;
    // Earlier taps go too: if the test was closed early, one of them may be the last that was in time.
    const taps = answersIn(entries);
    const answers = taps.length > MAX_ANSWERS_PER_DELIVERY ? [...latestAnswers(taps).values()] : taps;
    const handingIn = taps.length < entries.length;
    const times = unreportedTimes(account, examId);

    try {
      await account.call(handingIn ? exams.submit : exams.saveAnswers, {
        params: { id: attemptId },
        body: { deviceId: deviceIdOf(account), answers, times },
      });
    } catch (error) {
      if (handingIn || !isRefusal(error, 'attempt_closed')) throw error;
      // This device gets one late delivery, so it stops taking taps and then sends all that it has.
      handIn(account, { examId, attemptId });
      return 'again';
    }

    if (handingIn) void account.refresh(exams);
    else {
      confirmAnswers(account, examId, answers);
      confirmTimes(account, examId, times);
    }
    return 'sent';
  },
};

export function giveAnswer(
  account: Account,
  attempt: AttemptRef,
  questionId: string,
  response: StudentResponse | null,
) {
  const { store, clock, outbox } = account;
  const counter = ((store.get('answerCounter') as number | undefined) ?? 0) + 1;
  store.set('answerCounter', counter);
  const answer = {
    questionId,
    response,
    counter,
    deviceId: deviceIdOf(account),
    stampedAt: toInstant(clock.now()),
  };
  outbox.add(attemptSteps, laneOf(attempt.examId), { ...attempt, answer });
}

export function handIn(account: Account, attempt: AttemptRef) {
  account.outbox.add(attemptSteps, laneOf(attempt.examId), attempt);
  markHandedIn(account, attempt.examId);
}

/** The answers as the student last left them: those that the server has, under those that it does not have yet. */
export function useAnswers(examId: string) {
  const confirmed = useConfirmedAnswers(examId);
  const entries = useQueued(attemptSteps, laneOf(examId));
  return useMemo(() => {
    const waiting = answersIn(entries.filter(({ refusal }) => !refusal));
    return {
      entries,
      standing: latestAnswers([...(confirmed ?? []), ...waiting]),
      unconfirmed: latestAnswers(waiting).size,
    };
  }, [confirmed, entries]);
}
