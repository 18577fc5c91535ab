import { type EnrolledStudent, enrolment } from '@online-classes/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts } from '../../core/i18n/format';
import { useSearch } from '../../core/queries';
import { Avatar, Badge, Button, Chips, EmptyLine, Paged, Row, Screen, SearchInput, Table } from '../../ui';
import { accountStrings } from '../accounts/strings';
import { batchStrings } from '../batches/strings';
import { EnrolDialog } from './EnrolDialog';
import { enrolmentStrings } from './strings';

export function EnrolmentScreen() {
  const t = useStrings(enrolmentStrings);
  const people = useStrings(accountStrings);
  const { batches } = useStrings(batchStrings);
  const { noMatches } = useStrings(commonStrings);
  const [show, setShow] = useState<keyof typeof t.shown>('all');
  const [enrolling, setEnrolling] = useState<{ student?: EnrolledStudent }>();
  const students = useSearch(enrolment.students, { query: { show } });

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
      actions={<Button icon={UserPlus} label={t.enrolByCode} onPress={() => setEnrolling({})} />}
    >
      <SearchInput label={people.searchPeople} onSearch={students.setSearch} />
      <Chips label={people.show} choices={t.shown} value={show} onChange={setShow} />
      <Paged
        pages={students.pages}
        empty={<EmptyLine text={students.search ? noMatches : t.noStudents[show]} />}
      >
        {(items) => (
          <Table
            label={t.shown[show]}
            items={items}
            row={(student) => ({
              leading: <Avatar name={student.name} />,
              title: student.name,
              caption: facts(student.enrolmentCode, student.phone),
              badge: batchesOf(student),
              trailing: enrolButton(student),
            })}
            columns={[
              { title: people.name, cell: ({ name }) => name, weight: 3 },
              { title: people.phone, cell: ({ phone }) => phone, weight: 2 },
              { title: t.code, cell: ({ enrolmentCode }) => enrolmentCode, weight: 2 },
              { title: batches, cell: batchesOf, weight: 3 },
              { title: t.action, cell: enrolButton, end: true, weight: 1.5 },
            ]}
          />
        )}
      </Paged>
      {enrolling && <EnrolDialog student={enrolling.student} onClose={() => setEnrolling(undefined)} />}
    </Screen>
  );
}
