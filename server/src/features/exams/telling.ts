import { exams, performance } from '@online-classes/contract';
import { fanOut } from '../../core/events/fanOut';
import { notify, publish, type Tx } from '../../core/transaction';
import { notifyParents } from '../parents/links';

interface ToldExam {
  id: string;
  title: string;
  batchIds: string[];
}

type Named = Pick<ToldExam, 'id' | 'title'>;

const paperNews = fanOut(
  'exams.tellOfPaper',
  ['staff', 'students'],
  (tx, { staff, students }, published: Named | null) => {
    publish(tx, [...staff, ...students], exams);
    if (published)
      notify(tx, students, {
        type: 'exam',
        event: 'published',
        examId: published.id,
        title: published.title,
      });
  },
);

/** One score moves other students' ranks, so every screen that shows either is read again. */
const scoreNews = fanOut(
  'exams.tellOfScores',
  ['staff', 'students', 'parents'],
  async (tx, { staff, students, parents }, released: Named | null, batchIds) => {
    for (const topic of [exams, performance]) publish(tx, [...staff, ...students, ...parents], topic);
    if (!released) return;
    const { id: examId, title } = released;
    notify(tx, students, { type: 'exam', event: 'released', examId, title });
    await notifyParents(tx, parents, batchIds, (person) => ({ type: 'child_result', person, title }));
  },
);

export const tellingJobs = [paperNews, scoreNews];

export const tellBatches = (tx: Tx, { id, title, batchIds }: ToldExam, event?: 'published') =>
  paperNews.send(tx, batchIds, event ? { id, title } : null);

export const publishScores = (tx: Tx, batchIds: string[]) => scoreNews.send(tx, batchIds, null);

export const tellOfRelease = (tx: Tx, { id, title, batchIds }: ToldExam) =>
  scoreNews.send(tx, batchIds, { id, title });
