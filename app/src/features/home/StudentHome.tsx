import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useGo } from '../../core/routes';
import { Columns, EmptyLine, Loaded, Stack } from '../../ui';
import { PendingAssignments } from '../assignments/PendingAssignments';
import { ClassRow } from '../classes/ClassRow';
import { NextClassCard } from '../classes/NextClassCard';
import { FigureStats } from '../performance/FigureStats';
import { useSummary } from '../performance/queries';
import { NewMaterial } from '../study/NewMaterial';
import { CurrentTests, LatestAnnouncements, useComingClasses } from './parts';
import { HomeSection, Preview } from './Preview';
import { homeStrings } from './strings';

export function StudentHome() {
  const t = useStrings(homeStrings);
  const go = useGo();
  const coming = useComingClasses();
  const summary = useSummary(useUser().id);
  return (
    <Stack gap="lg">
      <Loaded reading={coming}>
        {([next]) => (next ? <NextClassCard liveClass={next} /> : <EmptyLine text={t.noClasses} />)}
      </Loaded>
      <Columns gap="lg">
        <Stack gap="lg">
          <PendingAssignments />
          <CurrentTests title={t.upcomingTests} />
          <NewMaterial />
        </Stack>
        <Stack gap="lg">
          <LatestAnnouncements show="unread" />
          <HomeSection title={t.performance} onSeeAll={() => go.to('Performance')}>
            <Loaded reading={summary}>{({ figures }) => <FigureStats figures={figures} />}</Loaded>
          </HomeSection>
          <Preview
            title={t.laterClasses}
            onSeeAll={() => go.section('Classes')}
            reading={{ ...coming, data: coming.data?.slice(1) }}
          >
            {(liveClass) => <ClassRow key={liveClass.id} liveClass={liveClass} />}
          </Preview>
        </Stack>
      </Columns>
    </Stack>
  );
}
