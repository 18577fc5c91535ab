import type { WorkStanding } from '@online-classes/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { Badge, ListRow, Row, Tile } from '../../ui';
import { LateBadge, STAGE_TONES } from '../assignments/Standing';
import { assignmentStrings } from '../assignments/strings';

export function WorkRow({ work, onPress }: { work: WorkStanding; onPress?: () => void }) {
  const { title, dueAt, stage, late, marks, maxMarks } = work;
  const t = useStrings(assignmentStrings);
  const format = useFormat();
  const label = marks === null ? t.stages[stage] : t.outOf(format.number(marks), maxMarks);
  return (
    <ListRow
      leading={<Tile icon={NotebookPen} />}
      title={title}
      caption={t.due(format.when(dueAt))}
      badge={
        <Row gap="xs">
          <Badge tone={STAGE_TONES[stage]} label={label} />
          {late && <LateBadge />}
        </Row>
      }
      onPress={onPress}
    />
  );
}
