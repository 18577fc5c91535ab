import { type Assignment, assignments } from '@online-classes/contract';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Button, Columns, LoadedScreen, Row, Screen, Section, Stat, useFeedback } from '../../ui';
import { Brief } from './Brief';
import { MissingList } from './grading/MissingList';
import { assignmentStrings } from './strings';
import { StudentPage } from './StudentPage';

function StaffPage({
  assignment,
  tally,
}: {
  assignment: Assignment;
  tally: NonNullable<Assignment['tally']>;
}) {
  const t = useStrings(assignmentStrings);
  const { edit } = useStrings(commonStrings);
  const go = useGo();
  const { write } = useAccount();
  const { confirm } = useFeedback();
  const { id } = assignment;

  async function remove() {
    if (!(await confirm({ ...t.deleteQuestion, destructive: true }))) return;
    await write(assignments.remove, { params: { id } });
    go.section('Assignments');
  }

  const actions = (
    <>
      <Button kind="secondary" label={edit} onPress={() => go.to('EditAssignment', { id })} />
      {tally.toGrade + tally.graded === 0 ? (
        <Button kind="danger" label={t.delete} onPress={remove} />
      ) : (
        <Button label={t.gradeQueue} onPress={() => go.to('GradeQueue', { assignmentId: id })} />
      )}
    </>
  );

  return (
    <Screen title={assignment.title} subtitle={assignment.batchName} actions={actions}>
      <Row wrap gap="sm" style={{ alignItems: 'stretch' }}>
        <Stat tone="brand" label={t.tally.toGrade} value={String(tally.toGrade)} />
        <Stat tone="success" label={t.tally.graded} value={String(tally.graded)} />
        <Stat tone="warning" label={t.tally.missing} value={String(tally.missing)} />
      </Row>
      <Columns weights={[1.4, 1]}>
        <Section title={t.brief}>
          <Brief assignment={assignment} />
        </Section>
        <MissingList assignmentId={id} />
      </Columns>
    </Screen>
  );
}

export const AssignmentScreen = ({ id }: { id: string }) => (
  <LoadedScreen
    title={useStrings(assignmentStrings).one}
    reading={useRead(assignments.get, { params: { id } })}
  >
    {(assignment) =>
      assignment.tally ? (
        <StaffPage assignment={assignment} tally={assignment.tally} />
      ) : (
        <StudentPage assignment={assignment} />
      )
    }
  </LoadedScreen>
);
