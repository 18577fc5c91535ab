import { type EnrolledStudent, enrolment } from '@online-classes/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts } from '../../core/i18n/format';
import { useSearch } from '../../core/queries';
import { useGo } from '../../core/routes';
import {
  Badge,
  Button,
  Chips,
  EmptyLine,
  Paged,
  Row,
  Screen,
  SearchInput,
  Table,
  useSelection,
} from '../../ui';
import { accountStrings } from '../accounts/strings';
import { BatchFilter } from '../batches/BatchFilter';
import { batchStrings } from '../batches/strings';
import { EnrolDialog } from './EnrolDialog';
import { EnrolManyDialog } from './EnrolManyDialog';
import { enrolmentStrings } from './strings';

export function EnrolmentScreen() {
  const t = useStrings(enrolmentStrings);
  const people = useStrings(accountStrings);
  const { batches } = useStrings(batchStrings);
  const { noMatches } = useStrings(commonStrings);
  const [show, setShow] = useState<keyof typeof t.shown>('all');
  const [enrolling, setEnrolling] = useState<{ student?: EnrolledStudent }>();
  const go = useGo();
  const [batchId, setBatchId] = useState<string>();
  const [many, setMany] = useState<{ fromBatchId?: string }>();
  const students = useSearch(enrolment.students, { query: { show, batchId } });
  const selection = useSelection(students.pages.data);

  const batchesOf = (student: EnrolledStudent) => (
    <Row wrap grow gap="xs">
      {student.batches.length === 0 && <Badge tone="warning" label={t.notEnrolled} />}
      {student.batches.map(({ id, name }) => (
        <Badge key={id} tone="accent" label={name} />
      ))}
    </Row>
  );
  const enrolButton = (student: EnrolledStudent) => (
    <Button
      kind="quiet"
      label={t.enrol}
      spokenLabel={t.enrolNamed(student.name)}
      onPress={() => setEnrolling({ student })}
    />
  );

  return (
    <Screen
      title={t.title}
      actions={
        <>
          <Button kind="secondary" icon={FileUp} label={t.import} onPress={() => go.to('ImportRoster')} />
          <Button icon={UserPlus} label={t.enrolByCode} onPress={() => setEnrolling({})} />
        </>
      }
    >
      <SearchInput label={t.searchEveryone} onSearch={students.setSearch} />
      <Row wrap justify="between">
        <Chips label={people.show} choices={t.shown} value={show} onChange={setShow} />
        <BatchFilter onChange={setBatchId} />
      </Row>
      {Boolean(students.pages.data?.length) &&
        selection.bar(
          <>
            <Button kind="secondary" label={t.enrolMany(selection.ids.length)} onPress={() => setMany({})} />
            {batchId && (
              <Button
                kind="secondary"
                label={t.moveMany(selection.ids.length)}
                onPress={() => setMany({ fromBatchId: batchId })}
              />
            )}
          </>,
        )}
      <Paged
        pages={students.pages}
        empty={
          <EmptyLine
            text={students.search ? noMatches : batchId && show === 'all' ? t.emptyBatch : t.noStudents[show]}
          />
        }
      >
        {(items) => (
          <Table
            label={t.shown[show]}
            items={items}
            tick={({ id, name }) => selection.tick(id, name)}
            row={(student) => ({
              title: student.name,
              caption: facts(student.rollNumber, student.enrolmentCode, student.phone),
              badge: batchesOf(student),
              trailing: enrolButton(student),
              onPress: () => go.to('Student', { id: student.id }),
            })}
            columns={[
              { title: people.name, cell: ({ name }) => name, weight: 4 },
              { title: t.rollNumber, cell: ({ rollNumber }) => rollNumber, weight: 1.6 },
              { title: people.phone, cell: ({ phone }) => phone, weight: 2 },
              { title: t.code, cell: ({ enrolmentCode }) => enrolmentCode, weight: 2 },
              { title: batches, cell: batchesOf, weight: 3 },
              { title: t.action, cell: enrolButton, end: true, weight: 1.5 },
            ]}
          />
        )}
      </Paged>
      {enrolling && <EnrolDialog student={enrolling.student} onClose={() => setEnrolling(undefined)} />}
      {many && (
        <EnrolManyDialog
          {...many}
          studentIds={selection.ids}
          onDone={selection.clear}
          onClose={() => setMany(undefined)}
        />
      )}
    </Screen>
  );
}
