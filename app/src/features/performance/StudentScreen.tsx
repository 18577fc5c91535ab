import { isStaff, type StudentSummary } from '@online-classes/contract';
import { useState } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useGo } from '../../core/routes';
import {
  Button,
  Card,
  Chips,
  Columns,
  EmptyLine,
  List,
  Loaded,
  LoadedScreen,
  Paged,
  Screen,
  Section,
  Stack,
  Text,
} from '../../ui';
import { accessStrings } from '../accounts/accessStrings';
import { batchStrings } from '../batches/strings';
import { StudentsParents } from '../chat/Contacts';
import { feeStrings } from '../fees/strings';
import { RankChart, ScoreChart, Trend } from './Charts';
import { FigureStats } from './FigureStats';
import { useSummary, useTests, useWork } from './queries';
import { performanceStrings } from './strings';
import { TestTable } from './TestTable';
import { WorkRow } from './WorkRow';

const ALL_BATCHES = 'all';

function Tests({ id, batchId }: { id: string; batchId?: string }) {
  const t = useStrings(performanceStrings);
  const go = useGo();
  const own = useUser().id === id;
  return (
    <Paged pages={useTests(id, batchId)} empty={<EmptyLine text={t.noTests} />}>
      {(tests) => (
        <Stack gap="xl">
          <Columns>
            <Section title={t.scores}>
              <Card>
                <ScoreChart tests={tests} />
                <Trend tests={tests} />
              </Card>
            </Section>
            <Section title={t.rankHistory}>
              <Card>
                <RankChart tests={tests} />
              </Card>
            </Section>
          </Columns>
          <Section title={t.tests}>
            <TestTable tests={tests} onOpen={own ? (examId) => go.to('Exam', { id: examId }) : undefined} />
          </Section>
        </Stack>
      )}
    </Paged>
  );
}

function Work({ id, batchId }: { id: string; batchId?: string }) {
  const t = useStrings(performanceStrings);
  const go = useGo();
  const own = useUser().id === id;
  return (
    <Section title={t.assignments}>
      <Paged pages={useWork(id, batchId)} empty={<EmptyLine text={t.noAssignments} />}>
        {(items) => (
          <List>
            {items.map((work) => (
              <WorkRow
                key={work.id}
                work={work}
                onPress={own ? () => go.to('Assignment', { id: work.id }) : undefined}
              />
            ))}
          </List>
        )}
      </Paged>
    </Section>
  );
}

function OfficeLinks({ id }: { id: string }) {
  const go = useGo();
  return (
    <>
      <Button
        kind="secondary"
        label={useStrings(accessStrings).account}
        onPress={() => go.to('Person', { id })}
      />
      <Button
        kind="secondary"
        label={useStrings(feeStrings).title}
        onPress={() => go.to('StudentFees', { id })}
      />
    </>
  );
}

function StudentPage({ student: { id, name, batches } }: { student: StudentSummary }) {
  const t = useStrings(performanceStrings);
  const { batch, allBatches } = useStrings(batchStrings);
  const user = useUser();
  const [chosen, setChosen] = useState(ALL_BATCHES);
  const batchId = chosen === ALL_BATCHES ? undefined : chosen;
  const choices = {
    [ALL_BATCHES]: allBatches,
    ...Object.fromEntries(batches.map((one) => [one.id, one.name])),
  };
  const subtitle = batches.flatMap((one) => (one.current ? one.name : [])).join(', ');

  return (
    <Screen
      title={user.id === id ? t.title : name}
      subtitle={subtitle}
      actions={user.role === 'admin' && <OfficeLinks id={id} />}
    >
      {batches.length > 1 && (
        <Chips<string> label={batch} choices={choices} value={chosen} onChange={setChosen} />
      )}
      <Loaded reading={useSummary(id, batchId)}>
        {({ figures }) => (
          <Stack gap="sm">
            <FigureStats figures={figures} />
            <Text variant="caption" centred>
              {t.attended(figures.classesAttended, figures.classesHeld)}
            </Text>
          </Stack>
        )}
      </Loaded>
      <Tests id={id} batchId={batchId} />
      <Work id={id} batchId={batchId} />
      {isStaff(user) && <StudentsParents studentId={id} />}
    </Screen>
  );
}

export const StudentScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(performanceStrings).title} reading={useSummary(id)}>
    {(student) => <StudentPage student={student} />}
  </LoadedScreen>
);

export const OwnPerformanceScreen = () => <StudentScreen id={useUser().id} />;
