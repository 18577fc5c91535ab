import { type AnswerDelivery, DAY, SECOND } from '@online-classes/contract';
import { xor } from 'es-toolkit';
import { useCallback, useEffect, useRef } from 'react';
import type { Account } from '../../../core/account';
import { useAccount } from '../../../core/context';
import { useStored } from '../../../core/store';
import { storeKeysOf } from './sitting';

// What a student has looked at, for how long, and what they have marked for review.

/** By question id. */
type Amounts = Partial<Record<string, number>>;
type Times = AnswerDelivery['times'];

const amountsAt = ({ store }: Account, key: string) => (store.get(key) ?? {}) as Amounts;

/** Counts the time for which a question is in view. `countNow` brings the count up to date. */
export function useVisits(examId: string, questionId: string) {
  const account = useAccount();
  const { spentMs } = storeKeysOf(examId);
  const since = useRef(0);

  const countNow = useCallback(() => {
    const [now, spent] = [account.clock.now(), amountsAt(account, spentMs)];
    const total = (spent[questionId] ?? 0) + Math.max(0, now - since.current);
    since.current = now;
    try {
      account.store.set(spentMs, { ...spent, [questionId]: Math.min(DAY, total) });
    } catch {
      // A full device is reported when it costs an answer. A lost timing must not close the paper.
    }
  }, [account, spentMs, questionId]);

  useEffect(() => {
    since.current = account.clock.now();
    countNow();
    return countNow;
  }, [account, countNow]);

  // Read and not watched, or each count would draw the paper a second time.
  return { visited: { [questionId]: 0, ...amountsAt(account, spentMs) }, countNow };
}

/** The times that have grown since the server last heard. They go with the next answer, and never by themselves. */
export function unreportedTimes(account: Account, examId: string): Times {
  const { spentMs, reportedSeconds } = storeKeysOf(examId);
  const reported = amountsAt(account, reportedSeconds);
  const times = Object.entries(amountsAt(account, spentMs))
    .map(([questionId, ms = 0]) => ({ questionId, seconds: Math.round(ms / SECOND) }))
    .filter(({ questionId, seconds }) => seconds > (reported[questionId] ?? 0));
  return times.length > 0 ? times : undefined;
}

export function confirmTimes(account: Account, examId: string, times: Times = []) {
  const { reportedSeconds } = storeKeysOf(examId);
  const confirmed = Object.fromEntries(times.map(({ questionId, seconds }) => [questionId, seconds]));
  account.store.set(reportedSeconds, { ...amountsAt(account, reportedSeconds), ...confirmed });
}

export function useMarkedForReview(examId: string) {
  const { store } = useAccount();
  const key = storeKeysOf(examId).marked;
  const marked = (useStored(store, key) ?? []) as string[];
  return { marked, toggleMark: (questionId: string) => store.set(key, xor(marked, [questionId])) };
}
