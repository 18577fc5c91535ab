import { exams, performance } from '@online-classes/contract';
import { audience } from '../../core/access';
import { notify, publish, type Tx } from '../../core/transaction';
import { notifyParents } from '../parents/links';

interface ToldExam {
  id: string;
  title: string;
  batchIds: string[];
}

export async function tellBatches(
  tx: Tx,
  { id, title, batchIds }: ToldExam,
  event?: 'published' | 'released',
) {
  publish(tx, await audience(tx, 'everyone', batchIds), exams);
  if (event) notify(tx, await audience(tx, 'students', batchIds), { type: 'exam', event, examId: id, title });
}

/** One score moves other students' ranks, so every screen that shows either is read again. */
export async function publishScores(tx: Tx, batchIds: string[]) {
  const readers = [
    ...(await audience(tx, 'everyone', batchIds)),
    ...(await audience(tx, 'parents', batchIds)),
  ];
  publish(tx, readers, exams);
  publish(tx, readers, performance);
}

export async function tellOfRelease(tx: Tx, exam: ToldExam) {
  await tellBatches(tx, exam, 'released');
  await publishScores(tx, exam.batchIds);
  await notifyParents(tx, exam.batchIds, (person) => ({ type: 'child_result', person, title: exam.title }));
}
