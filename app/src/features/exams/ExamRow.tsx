import { type Exam, examWindow, isStaff, SECOND } from '@online-classes/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useNow, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Badge, ListRow, Tile } from '../../ui';
import { staffStage, studentStage } from './stage';
import { examStrings } from './strings';

const TONES = {
  draft: 'neutral',
  upcoming: 'accent',
  open: 'brand',
  closed: 'warning',
  released: 'success',
  writing: 'warning',
  finished: 'success',
  absent: 'neutral',
} as const;

/** A test in a few words, for a row or a table. */
export function useExamSummary() {
  const t = useStrings(examStrings);
  const format = useFormat();
  const go = useGo();
  const staff = isStaff(useUser());
  const now = useNow(10 * SECOND);

  return (exam: Exam) => {
    const stage = (staff ? staffStage : studentStage)(exam, now);
    const score = exam.attempt?.score ?? null;
    const window = examWindow(exam, now);
    const opening =
      window === 'upcoming'
        ? t.opens(format.when(exam.opensAt))
        : (window === 'open' ? t.closes : t.closed)(format.when(exam.closesAt));
    const when = exam.onPaper ? t.held(format.day(exam.opensAt)) : opening;
    const size = exam.onPaper
      ? t.onPaper
      : facts(t.questions(exam.questionCount), format.minutes(exam.durationMin));
    const badge = (
      <Badge
        tone={TONES[stage]}
        label={score === null ? t.stages[stage] : t.outOf(format.number(score), format.number(exam.maxScore))}
      />
    );
    const row = {
      leading: <Tile icon={ClipboardList} tone="warning" />,
      title: exam.title,
      caption: `${when}\n${staff ? format.few(exam.batchNames) : size}`,
      badge,
      onPress: () => go.to('Exam', { id: exam.id }),
    };
    return { when, size, badge, row };
  };
}

export const ExamRow = ({ exam }: { exam: Exam }) => <ListRow {...useExamSummary()(exam).row} />;
