import type { Assignment } from '@online-classes/contract';
import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { Card, Fact, Text } from '../../ui';
import { Attachments } from '../files/Attachments';
import { Standing } from './Standing';
import { assignmentStrings } from './strings';

export function Brief({ assignment }: { assignment: Assignment }) {
  const t = useStrings(assignmentStrings);
  const format = useFormat();
  return (
    <Card>
      {!assignment.tally && <Standing assignment={assignment} />}
      <Fact icon={CalendarClock} text={t.due(format.when(assignment.dueAt))} />
      <Fact icon={Award} text={t.worth(assignment.maxMarks)} />
      {assignment.brief ? <Text selectable>{assignment.brief}</Text> : null}
      <Attachments files={assignment.files} />
    </Card>
  );
}
