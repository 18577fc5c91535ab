import {
  type Batch,
  type BatchStudent,
  enrolment,
  EVERYTHING,
  performance,
  type StudentInBatch,
} from '@online-classes/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { facts, lines } from '../../core/i18n/format';
import { useSearch } from '../../core/queries';
import { useGo } from '../../core/routes';
import {
  Avatar,
  Badge,
  EmptyLine,
  IconButton,
  Paged,
  SearchInput,
  Section,
  Table,
  useFeedback,
} from '../../ui';
import { accountStrings } from '../accounts/strings';
import { batchStrings } from '../batches/strings';
import { performanceStrings } from '../performance/strings';
import { enrolmentStrings } from './strings';

export function Roster({ batch, editable }: { batch: Batch; editable: boolean }) {
  const t = useStrings(enrolmentStrings);
  const { students: title, group, removeNamed } = useStrings(batchStrings);
  const people = useStrings(accountStrings);
  const { noMatches } = useStrings(commonStrings);
  const record = useStrings(performanceStrings);
  const go = useGo();
  const { call, refresh } = useAccount();
  const { confirm } = useFeedback();
  const students = useSearch(performance.batch, { params: { id: batch.id }, query: { limit: 30 } });

  async function remove({ id: studentId, name }: BatchStudent) {
    if (!(await confirm({ ...t.removeQuestion(name, batch.name), destructive: true }))) return;
    await call(enrolment.end, { params: { id: batch.id, studentId } });
    await refresh(EVERYTHING);
  }
  const removeButton = (student: BatchStudent) =>
    editable && (
      <IconButton icon={UserMinus} label={removeNamed(student.name)} onPress={() => remove(student)} />
    );
  const captionOf = ({ groupName, figures: { testAverage, attendance } }: StudentInBatch) =>
    lines(
      facts(record.testsAre(record.percent(testAverage)), record.attendanceIs(record.percent(attendance))),
      groupName,
    );
  const missingWork = ({ figures }: StudentInBatch) =>
    figures.missingWork > 0 && <Badge tone="warning" label={record.missing(figures.missingWork)} />;

  return (
    <Section title={title}>
      {batch.studentCount > 0 && <SearchInput label={t.searchStudents} onSearch={students.setSearch} />}
      <Paged pages={students.pages} empty={<EmptyLine text={students.search ? noMatches : t.emptyBatch} />}>
        {(items) => (
          <Table
            label={title}
            items={items}
            row={(student) => ({
              leading: <Avatar name={student.name} />,
              title: student.name,
              caption: captionOf(student),
              onPress: () => go.to('Student', { id: student.id }),
              badge: missingWork(student),
              trailing: removeButton(student),
            })}
            columns={[
              { title: people.name, cell: ({ name }) => name, weight: 3 },
              { title: group, cell: ({ groupName }) => groupName, weight: 2 },
              {
                title: record.attendance,
                cell: ({ figures }) => record.percent(figures.attendance),
                weight: 2,
              },
              {
                title: record.testAverage,
                cell: ({ figures }) => record.percent(figures.testAverage),
                weight: 2,
              },
              {
                title: record.assignments,
                cell: ({ figures }) => record.percent(figures.assignmentAverage),
                weight: 2,
              },
              { title: record.missingWork, cell: missingWork, weight: 2 },
              ...(editable ? [{ title: t.action, cell: removeButton, end: true }] : []),
            ]}
          />
        )}
      </Paged>
    </Section>
  );
}
