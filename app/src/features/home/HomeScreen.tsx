import { isStaff } from '@online-classes/contract';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { type SectionName, useGo } from '../../core/routes';
import { Button, Columns, EmptyLine, EmptyState, List, Loaded, Screen, Section, Stack } from '../../ui';
import { EnrolmentCodeCard } from '../accounts/EnrolmentCodeCard';
import { PendingAssignments } from '../assignments/PendingAssignments';
import { useMyBatches } from '../batches/queries';
import { batchStrings } from '../batches/strings';
import { ClassRow } from '../classes/ClassRow';
import { NextClassCard } from '../classes/NextClassCard';
import { useClasses } from '../classes/queries';
import { ExamRow } from '../exams/ExamRow';
import { useExams } from '../exams/queries';
import { FeeStatus } from '../fees/FeeStatus';
import { ParentLinks } from '../parents/ParentLinks';
import { NewMaterial } from '../study/NewMaterial';
import { homeStrings } from './strings';

const ROWS_SHOWN = 4;

function NoBatchYet() {
  const t = useStrings(homeStrings);
  const batches = useStrings(batchStrings);
  const go = useGo();
  switch (useUser().role) {
    case 'admin':
      return (
        <EmptyState title={batches.noCourses} detail={batches.noCoursesDetail}>
          <Button label={t.setUp} onPress={() => go.section('Batches')} />
        </EmptyState>
      );
    case 'teacher':
      return <EmptyState title={batches.noOwnBatches} detail={batches.noOwnBatchesDetail} />;
    default:
      return (
        <EmptyState title={t.notEnrolled} detail={t.notEnrolledDetail}>
          <EnrolmentCodeCard />
        </EmptyState>
      );
  }
}

function Agenda() {
  const t = useStrings(homeStrings);
  const go = useGo();
  const testsTitle = isStaff(useUser()) ? t.currentTests : t.upcomingTests;
  // Asked for together, so that a slow network costs one round trip and not two.
  const [batches, live, upcoming, tests] = [
    useMyBatches(),
    useClasses('live'),
    useClasses('upcoming'),
    useExams('current'),
  ];
  if (!batches.data?.length) return <Loaded reading={batches}>{() => <NoBatchYet />}</Loaded>;

  const [next, ...later] = [...(live.data ?? []), ...(upcoming.data ?? [])].filter(
    ({ status }) => status !== 'cancelled',
  );
  const seeAll = (title: string, section: SectionName) => (
    <Button
      kind="quiet"
      label={t.seeAll}
      spokenLabel={t.seeAllOf(title)}
      onPress={() => go.section(section)}
    />
  );

  return (
    <Stack gap="lg">
      <Loaded reading={upcoming}>
        {() => (next ? <NextClassCard liveClass={next} /> : <EmptyLine text={t.noClasses} />)}
      </Loaded>
      <PendingAssignments />
      <Columns gap="lg">
        <Section title={testsTitle} action={seeAll(testsTitle, 'Exams')}>
          <Loaded reading={tests}>
            {(items) =>
              items.length === 0 ? (
                <EmptyLine text={t.noTests} />
              ) : (
                <List>
                  {items.slice(0, ROWS_SHOWN).map((exam) => (
                    <ExamRow key={exam.id} exam={exam} />
                  ))}
                </List>
              )
            }
          </Loaded>
        </Section>
        {later.length > 0 && (
          <Section title={t.laterClasses} action={seeAll(t.laterClasses, 'Classes')}>
            <List>
              {later.slice(0, ROWS_SHOWN).map((liveClass) => (
                <ClassRow key={liveClass.id} liveClass={liveClass} />
              ))}
            </List>
          </Section>
        )}
      </Columns>
      <NewMaterial />
    </Stack>
  );
}

export function HomeScreen() {
  const t = useStrings(homeStrings);
  const { id, name, role } = useUser();
  return (
    <Screen title={t.greeting(name)}>
      {role === 'parent' ? <ParentLinks /> : <Agenda />}
      {role === 'student' && <FeeStatus studentId={id} />}
    </Screen>
  );
}
