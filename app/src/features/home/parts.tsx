import { announcements } from '@online-classes/contract';
import { useStrings } from '../../core/i18n/catalogue';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import { AnnouncementRow } from '../announcements/AnnouncementRow';
import { useClasses } from '../classes/queries';
import { ExamRow } from '../exams/ExamRow';
import { useExams } from '../exams/queries';
import { Preview, ROWS_SHOWN } from './Preview';
import { homeStrings } from './strings';

/** Live classes, then those still to come. */
export function useComingClasses() {
  const [live, { data, error, refetch }] = [useClasses('live'), useClasses('upcoming')];
  return {
    data: data && [...(live.data ?? []), ...data].filter(({ status }) => status !== 'cancelled'),
    error,
    refetch,
  };
}

export function CurrentTests({ title }: { title: string }) {
  const t = useStrings(homeStrings);
  const go = useGo();
  return (
    <Preview
      title={title}
      onSeeAll={() => go.section('Exams')}
      reading={useExams('current')}
      empty={t.noTests}
    >
      {(exam) => <ExamRow key={exam.id} exam={exam} />}
    </Preview>
  );
}

export function LatestAnnouncements(which: { show: 'all' | 'unread'; studentId?: string }) {
  const t = useStrings(homeStrings);
  const go = useGo();
  return (
    <Preview
      title={t.announcements}
      onSeeAll={() => go.to('AnnouncementFeed')}
      reading={usePages(announcements.list, { query: { ...which, limit: ROWS_SHOWN } })}
      empty={t.noAnnouncements[which.show]}
    >
      {(announcement) => <AnnouncementRow key={announcement.id} announcement={announcement} />}
    </Preview>
  );
}
