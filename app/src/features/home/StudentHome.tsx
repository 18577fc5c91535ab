import type { ReactNode } from 'react';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useGo } from '../../core/routes';
import { Columns, EmptyLine, Later, Loaded, Stack } from '../../ui';
import { PendingAssignments } from '../assignments/PendingAssignments';
import { ClassRow } from '../classes/ClassRow';
import { NextClassCard } from '../classes/NextClassCard';
import { useExams } from '../exams/queries';
import { FeeStatus } from '../fees/FeeStatus';
import { FigureStats } from '../performance/FigureStats';
import { useSummary } from '../performance/queries';
import { NewMaterial } from '../study/NewMaterial';
import { HomeScreen, OnceInABatch } from './HomeScreen';
import { CurrentTests, LatestAnnouncements, useComingClasses } from './parts';
import { HomeSection, Preview } from './Preview';
import { homeStrings } from './strings';

function NextClass() {
  const t = useStrings(homeStrings);
  return (
    <Loaded reading={useComingClasses()}>
      {([next]) => (next ? <NextClassCard liveClass={next} /> : <EmptyLine text={t.noClasses} />)}
    </Loaded>
  );
}

function Performance() {
  const t = useStrings(homeStrings);
  const go = useGo();
  return (
    <HomeSection title={t.performance} onSeeAll={() => go.to('Performance')}>
      <Loaded reading={useSummary(useUser().id)}>{({ figures }) => <FigureStats figures={figures} />}</Loaded>
    </HomeSection>
  );
}

function LaterClasses() {
  const t = useStrings(homeStrings);
  const go = useGo();
  const coming = useComingClasses();
  return (
    <Preview
      title={t.laterClasses}
      onSeeAll={() => go.section('Classes')}
      reading={{ ...coming, data: coming.data?.slice(1) }}
    >
      {(liveClass) => <ClassRow key={liveClass.id} liveClass={liveClass} />}
    </Preview>
  );
}

/** What lies further down leaves the network and a cheap phone's processor to the top of Home, until that is drawn. */
function AfterTheTop({ children }: { children: ReactNode }) {
  const { data, error } = useExams('current');
  return Boolean(data ?? error) && <Later>{children}</Later>;
}

const Agenda = () => (
  <Stack gap="xl">
    <NextClass />
    <Columns>
      <Stack gap="xl">
        <PendingAssignments />
        <CurrentTests title={useStrings(homeStrings).upcomingTests} />
        <AfterTheTop>
          <FeeStatus studentId={useUser().id} />
          <NewMaterial />
        </AfterTheTop>
      </Stack>
      <AfterTheTop>
        <Stack gap="xl">
          <LatestAnnouncements show="unread" />
          <Performance />
          <LaterClasses />
        </Stack>
      </AfterTheTop>
    </Columns>
  </Stack>
);

export const StudentHome = () => (
  <HomeScreen>
    <OnceInABatch>
      <Agenda />
    </OnceInABatch>
  </HomeScreen>
);
