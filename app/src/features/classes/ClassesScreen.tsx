import { isStaff, type LiveClass } from '@online-classes/contract';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Badge, Button, Chips, EmptyState, Paged, Row, Screen, Section, Table, useWide } from '../../ui';
import { BatchFilter } from '../batches/BatchFilter';
import { batchStrings } from '../batches/strings';
import { useClassBadge } from './ClassBadge';
import { useClassRow } from './ClassRow';
import { useClasses } from './queries';
import { classStrings } from './strings';

function ClassTable({ label, items }: { label: string; items: LiveClass[] }) {
  const t = useStrings(classStrings);
  const format = useFormat();
  const rowOf = useClassRow();
  const badgeOf = useClassBadge();
  return (
    <Table
      label={label}
      items={items}
      row={rowOf}
      columns={[
        { title: t.topic, cell: ({ title }) => title, weight: 3 },
        { title: t.starts, cell: ({ startAt }) => format.when(startAt), weight: 2.6 },
        { title: t.subject, cell: ({ subject }) => subject, weight: 1.7 },
        { title: useStrings(batchStrings).batch, cell: ({ batchName }) => batchName, weight: 2 },
        { title: t.teacher, cell: ({ teacherName }) => teacherName, weight: 2 },
        {
          title: useStrings(commonStrings).status,
          cell: (liveClass) => badgeOf(liveClass) || <Badge tone="accent" label={t.statuses.scheduled} />,
          weight: 2.4,
        },
      ]}
    />
  );
}

export function ClassesScreen() {
  const t = useStrings(classStrings);
  const go = useGo();
  const wide = useWide();
  const [batchId, setBatchId] = useState<string>();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const schedule = isStaff(useUser()) && (
    <Button icon={wide ? Plus : undefined} label={t.schedule} onPress={() => go.to('NewClass')} />
  );

  return (
    <Screen
      title={t.title}
      actions={
        <>
          <Button kind="secondary" label={t.week} onPress={() => go.to('Timetable')} />
          {schedule}
        </>
      }
    >
      <Paged pages={useClasses('live', batchId)} empty={null}>
        {(items) => (
          <Section title={t.groups.live}>
            <ClassTable label={t.groups.live} items={items} />
          </Section>
        )}
      </Paged>
      <Row wrap justify="between">
        <Chips
          label={t.show}
          choices={{ upcoming: t.groups.upcoming, past: t.groups.past }}
          value={when}
          onChange={setWhen}
        />
        <BatchFilter onChange={setBatchId} />
      </Row>
      <Paged pages={useClasses(when, batchId)} empty={<EmptyState {...t.empty[when]} />}>
        {(items) => <ClassTable label={t.groups[when]} items={items} />}
      </Paged>
    </Screen>
  );
}
