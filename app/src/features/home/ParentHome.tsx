import { dayInIndia, home, HOUR, type Person } from '@online-classes/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Video from 'lucide-react-native/icons/video';
import { useNow } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import {
  Badge,
  Card,
  Columns,
  Divider,
  EmptyLine,
  List,
  ListRow,
  Loaded,
  Notice,
  Stack,
  Tile,
} from '../../ui';
import { classStrings } from '../classes/strings';
import { FeeStatus } from '../fees/FeeStatus';
import { ForChosenChild } from '../parents/ForChosenChild';
import { ScoreChart, Trend } from '../performance/Charts';
import { FigureStats } from '../performance/FigureStats';
import { useSummary, useTests, useWhileInView, useWork } from '../performance/queries';
import { performanceStrings } from '../performance/strings';
import { useTestRow } from '../performance/TestTable';
import { WorkRow } from '../performance/WorkRow';
import { HomeScreen } from './HomeScreen';
import { ownerStrings } from './ownerStrings';
import { LatestAnnouncements } from './parts';
import { HomeSection, Preview, ROWS_SHOWN } from './Preview';
import { homeStrings } from './strings';

function Tests({ child: { id } }: { child: Person }) {
  const t = useStrings(performanceStrings);
  const go = useGo();
  const rowOf = useTestRow();
  return (
    <HomeSection title={t.tests} onSeeAll={() => go.to('Student', { id })}>
      <Loaded reading={useTests(id)}>
        {(tests) =>
          tests[0] ? (
            <Card padding="none" gap="none">
              <ListRow {...rowOf(tests[0])} />
              <Divider />
              <Stack padding="lg">
                <Trend tests={tests} />
                <ScoreChart tests={tests} height={130} />
              </Stack>
            </Card>
          ) : (
            <EmptyLine text={t.noTests} />
          )
        }
      </Loaded>
    </HomeSection>
  );
}

function ComingClasses({ child: { id } }: { child: Person }) {
  const t = useStrings(homeStrings);
  const { statuses } = useStrings(classStrings);
  const format = useFormat();
  const go = useGo();
  const coming = usePages(
    home.childClasses,
    { params: { id }, query: { limit: ROWS_SHOWN } },
    useWhileInView(),
  );
  return (
    <Preview title={t.laterClasses} onSeeAll={() => go.to('Timetable')} reading={coming} empty={t.noClasses}>
      {({ id: key, title, subject, teacherName, startAt, status }) => (
        <ListRow
          key={key}
          leading={<Tile icon={Video} />}
          title={title}
          caption={`${format.when(startAt)}\n${facts(subject, teacherName)}`}
          badge={
            status !== 'scheduled' && (
              <Badge tone={status === 'live' ? 'brand' : 'danger'} label={statuses[status]} />
            )
          }
        />
      )}
    </Preview>
  );
}

function ThisWeek({ child: { id } }: { child: Person }) {
  const go = useGo();
  const ending = dayInIndia(useNow(HOUR));
  return (
    <List>
      <ListRow
        leading={<Tile icon={CalendarCheck} />}
        title={useStrings(ownerStrings).weekly}
        onPress={() => go.to('Weekly', { id, ending })}
      />
    </List>
  );
}

function ChildOverview({ child }: { child: Person }) {
  const t = useStrings(performanceStrings);
  const go = useGo();
  return (
    <Stack gap="lg">
      <Loaded reading={useSummary(child.id)}>
        {({ figures }) => (
          <>
            <FigureStats figures={figures} />
            {figures.missingWork > 0 && <Notice tone="warning" text={t.isMissingWork(figures.missingWork)} />}
          </>
        )}
      </Loaded>
      <Columns gap="lg">
        <Stack gap="lg">
          <FeeStatus studentId={child.id} />
          <ThisWeek child={child} />
          <Tests child={child} />
          <Preview
            title={t.assignments}
            onSeeAll={() => go.to('Student', { id: child.id })}
            reading={useWork(child.id)}
            empty={t.noAssignments}
          >
            {(work) => <WorkRow key={work.id} work={work} />}
          </Preview>
        </Stack>
        <Stack gap="lg">
          <ComingClasses child={child} />
          <LatestAnnouncements show="all" studentId={child.id} />
        </Stack>
      </Columns>
    </Stack>
  );
}

export const ParentHome = () => (
  <HomeScreen>
    <ForChosenChild>{(child) => <ChildOverview child={child} />}</ForChosenChild>
  </HomeScreen>
);
