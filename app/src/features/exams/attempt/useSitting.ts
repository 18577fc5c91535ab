import { type Exam, SECOND } from '@online-classes/contract';
import { useCallback, useEffect, useState } from 'react';
import { useAccount, useOnline } from '../../../core/context';
import type { Reading } from '../../../core/queries';
import { fetchPictures } from './pictures';
import { filesOf, openSitting, type StoredSitting, storedSitting } from './sitting';

const JUST_FETCHED_MS = 10 * SECOND;

/**
 * The paper from the device at once, then from the server if there may be news: a correction, extra time, or
 * answers from another device. It never starts an attempt, so opening the screen's address cannot start the timer.
 */
export function useSitting(
  examId: string,
  exam: Exam | undefined,
): Reading<StoredSitting> & { neverStarted: boolean } {
  const account = useAccount();
  const online = useOnline();
  const [sitting, setSitting] = useState<StoredSitting | null>();
  const [error, setError] = useState<Error | null>(null);
  const [openedAt] = useState(account.clock.now);

  const refetch = useCallback(
    () => openSitting(account, examId).then(setSitting, setError),
    [account, examId],
  );
  useEffect(
    () => void storedSitting(account, examId).then(setSitting, () => setSitting(null)),
    [account, examId],
  );

  const outdated =
    sitting === null ||
    (sitting &&
      (sitting.fetchedAt < openedAt - JUST_FETCHED_MS ||
        sitting.revision < (exam?.revision ?? 0) ||
        sitting.deadlineAt !== exam?.attempt?.deadlineAt));
  const shouldFetch = Boolean(outdated) && exam?.attempt?.state === 'in_progress';
  useEffect(() => {
    if (shouldFetch) void refetch();
  }, [shouldFetch, refetch, online]);
  useEffect(() => {
    if (sitting && online) void fetchPictures(account, filesOf(sitting));
  }, [account, sitting, online]);

  return {
    data: sitting ?? undefined,
    error,
    refetch,
    neverStarted: sitting === null && exam?.attempt === null,
  };
}
