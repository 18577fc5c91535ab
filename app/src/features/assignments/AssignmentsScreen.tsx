import { assignments, isStaff } from '@online-classes/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, Chips, EmptyState, Paged, Row, Screen, Table, useWide } from '../../ui';
import { BatchFilter } from '../batches/BatchFilter';
import { batchStrings } from '../batches/strings';
import { Standing } from './Standing';
import { assignmentStrings } from './strings';
import { useAssignmentRow } from './useAssignmentRow';

export function AssignmentsScreen() {
  const t = useStrings(assignmentStrings);
  const { batch } = useStrings(batchStrings);
  const { status } = useStrings(commonStrings);
  const format = useFormat();
  const go = useGo();
  const wide = useWide();
  const staff = isStaff(useUser());
  const rowOf = useAssignmentRow();
  const [show, setShow] = useState<'pending' | 'done'>('pending');
  const [batchId, setBatchId] = useState<string>();

  const actions = staff && (
    <>
      <Button kind="secondary" label={t.gradeQueue} onPress={() => go.to('GradeQueue', {})} />
      <Button icon={wide ? Plus : undefined} label={t.newAssignment} onPress={() => go.to('NewAssignment')} />
    </>
  );

  return (
    <Screen title={t.title} actions={actions}>
      <Row wrap justify="between">
        <Chips
          label={t.show}
          choices={staff ? t.staffLists : t.studentLists}
          value={show}
          onChange={setShow}
        />
        <BatchFilter onChange={setBatchId} />
      </Row>
      <Paged
        pages={usePages(assignments.list, { query: { show, batchId } })}
        empty={<EmptyState {...t.empty[show]} />}
      >
        {(items) => (
          <Table
            label={t.title}
            items={items}
            row={rowOf}
            columns={[
              { title: t.one, cell: ({ title }) => title, weight: 3 },
              { title: t.dueAt, cell: ({ dueAt }) => format.when(dueAt), weight: 2.2 },
              { title: batch, cell: ({ batchName }) => batchName, weight: 1.6 },
              { title: status, cell: (assignment) => <Standing assignment={assignment} />, weight: 2.8 },
            ]}
          />
        )}
      </Paged>
    </Screen>
  );
}
