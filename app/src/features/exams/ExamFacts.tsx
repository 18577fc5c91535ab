import type { Exam } from '@online-classes/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Timer from 'lucide-react-native/icons/timer';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { Card, Fact, Row } from '../../ui';
import { useExamSummary } from './ExamRow';
import { examStrings } from './strings';

export function ExamFacts({ exam }: { exam: Exam }) {
  const t = useStrings(examStrings);
  const format = useFormat();
  return (
    <Card>
      <Row>{useExamSummary()(exam).badge}</Row>
      <Fact icon={ClipboardList} text={facts(t.questions(exam.questionCount), t.marks(exam.maxScore))} />
      <Fact icon={Timer} text={format.minutes(exam.durationMin)} />
      {exam.markings.map(({ negativeMarks }, index) => (
        <Fact key={index} icon={CircleMinus} text={t.penalty(negativeMarks)} />
      ))}
      <Fact icon={Calendar} text={t.opens(format.when(exam.opensAt))} />
      <Fact icon={CalendarX} text={t.closes(format.when(exam.closesAt))} />
    </Card>
  );
}
