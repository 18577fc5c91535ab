import { type DeviceAnswer, exams, latestAnswers, picturesOf, type Sitting } from '@online-classes/contract';
import { useCallback } from 'react';
import type { Account } from '../../../core/account';
import { useAccount } from '../../../core/context';
import { lastingId, useStored } from '../../../core/store';
import { fetchPictures } from './pictures';

// What this device keeps of a test in progress. None of it is in the query cache, so none of it expires.

export const storeKeysOf = (examId: string) => ({
  paper: `exam/${examId}/paper`,
  confirmed: `exam/${examId}/confirmed`,
  position: `exam/${examId}/position`,
  marked: `exam/${examId}/marked`,
  spentMs: `exam/${examId}/spentMs`,
  reportedSeconds: `exam/${examId}/reportedSeconds`,
  handedIn: `exam/${examId}/handedIn`,
});

export type StoredSitting = Omit<Sitting, 'answers' | 'pictureUrls'> & { fetchedAt: number };

export const filesOf = ({ pdfId, sections }: StoredSitting) => [
  ...(pdfId ? [{ id: pdfId }] : []),
  ...picturesOf(sections),
];

export const deviceIdOf = ({ store }: Account) => lastingId(store, 'deviceId');

/** Records answers that the server is known to hold. */
export function confirmAnswers({ store }: Account, examId: string, answers: DeviceAnswer[]) {
  const { confirmed } = storeKeysOf(examId);
  const known = (store.get(confirmed) as DeviceAnswer[] | undefined) ?? [];
  store.set(confirmed, [...latestAnswers([...answers, ...known]).values()]);
}

/** Starts the attempt, or catches up with one that is running, and keeps the paper on the device. */
export async function openSitting(account: Account, examId: string) {
  const { answers, pictureUrls, ...paper } = await account.call(exams.start, {
    params: { id: examId },
    body: { deviceId: deviceIdOf(account) },
  });
  const sitting: StoredSitting = { ...paper, fetchedAt: account.clock.now() };
  confirmAnswers(account, examId, answers);
  await account.store.documents.setItem(storeKeysOf(examId).paper, JSON.stringify(sitting));
  await fetchPictures(account, pictureUrls);
  return sitting;
}

export async function storedSitting({ store }: Account, examId: string) {
  const text = await store.documents.getItem(storeKeysOf(examId).paper);
  return text === undefined ? null : (JSON.parse(text) as StoredSitting);
}

export const markHandedIn = ({ store }: Account, examId: string) =>
  store.set(storeKeysOf(examId).handedIn, true);

/** For when the server has finished the attempt. Unsent answers are in the outbox, and stay there. */
export async function forgetSitting(account: Account, examId: string) {
  const { store } = account;
  const { paper, ...values } = storeKeysOf(examId);
  Object.values(values).forEach(store.remove);
  const sitting = await storedSitting(account, examId);
  if (sitting) await Promise.all(filesOf(sitting).map(store.files.remove));
  await store.documents.removeItem(paper);
}

export const useHandedIn = (examId: string) =>
  useStored(useAccount().store, storeKeysOf(examId).handedIn) === true;

export const useConfirmedAnswers = (examId: string) =>
  useStored(useAccount().store, storeKeysOf(examId).confirmed) as DeviceAnswer[] | undefined;

/** The question in view, which is where the student comes back to. */
export function usePosition(examId: string) {
  const { store } = useAccount();
  const key = storeKeysOf(examId).position;
  const moveTo = useCallback((position: number) => store.set(key, position), [store, key]);
  return [(useStored(store, key) as number | undefined) ?? 0, moveTo] as const;
}
