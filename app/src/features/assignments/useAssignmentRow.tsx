import type { AssignmentSummary } from '@online-classes/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { type ListRowProps, Tile } from '../../ui';
import { Standing } from './Standing';
import { assignmentStrings } from './strings';

export function useAssignmentRow() {
  const t = useStrings(assignmentStrings);
  const format = useFormat();
  const go = useGo();
  return (assignment: AssignmentSummary): ListRowProps => ({
    leading: <Tile icon={NotebookPen} tone="brand" />,
    title: assignment.title,
    caption: facts(t.due(format.when(assignment.dueAt)), assignment.tally && assignment.batchName),
    badge: <Standing assignment={assignment} />,
    onPress: () => go.to('Assignment', { id: assignment.id }),
  });
}
