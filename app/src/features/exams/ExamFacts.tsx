import { type Exam, SECOND } from '@online-classes/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Timer from 'lucide-react-native/icons/timer';
import { useFromClock } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { Card, Fact, Row } from '../../ui';
import { useExamSummary } from './ExamRow';
import { examStrings } from './strings';

export function ExamFacts({ exam }: { exam: Exam }) {
  const t = useStrings(examStrings);
  const format = useFormat();
  const { badge, when } = useExamSummary()(exam);
  const opened = useFromClock(SECOND, (now) => exam.published && now >= Date.parse(exam.opensAt));
  const closed = useFromClock(SECOND, (now) => now >= Date.parse(exam.closesAt));
  const schemes = exam.markings.map(({ negativeMarks, partialMarks = 0 }) =>
    facts(t.penalty(negativeMarks), partialMarks > 0 && t.partial(partialMarks)),
  );
  const bySection = schemes.map((scheme, index) => {
    const title = exam.markings[index]?.title ?? '';
    return `${title || t.section(index + 1)}: ${scheme}`;
  });
  return (
    <Card>
      <Row>{badge}</Row>
      <Fact
        icon={ClipboardList}
        text={facts(exam.onPaper ? t.onPaper : t.questions(exam.questionCount), t.marks(exam.maxScore))}
      />
      {exam.onPaper ? (
        <Fact icon={Calendar} text={when} />
      ) : (
        <>
          <Fact
            icon={Timer}
            text={facts(
              format.minutes(exam.durationMin),
              exam.extraMin > 0 && t.extraTime(format.minutes(exam.extraMin)),
            )}
          />
          {(new Set(schemes).size > 1 ? bySection : schemes.slice(0, 1)).map((text, index) => (
            <Fact key={index} icon={CircleMinus} text={text} />
          ))}
          <Fact icon={Calendar} text={(opened ? t.opened : t.opens)(format.when(exam.opensAt))} />
          <Fact icon={CalendarX} text={(closed ? t.closed : t.closes)(format.when(exam.closesAt))} />
        </>
      )}
    </Card>
  );
}
