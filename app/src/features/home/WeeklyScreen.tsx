import { DAY, dayInIndia, type Figures, home, plus } from '@online-classes/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Video from 'lucide-react-native/icons/video';
import { useStrings } from '../../core/i18n/catalogue';
import { useFormat } from '../../core/i18n/format';
import { useRead } from '../../core/queries';
import { Heading, List, ListRow, Loaded, Screen, Tile } from '../../ui';
import { FeeStatus } from '../fees/FeeStatus';
import { ownerStrings } from './ownerStrings';

const LEVEL_WITHIN_POINTS = 3;

function Scores({ week: { testAverage, testsSat }, before }: Record<'week' | 'before', Figures>) {
  const t = useStrings(ownerStrings);
  const tile = <Tile icon={ClipboardList} tone="warning" />;
  if (testAverage === null) return <ListRow leading={tile} title={t.noTests} />;
  const change = testAverage - (before.testAverage ?? 0);
  const direction = Math.abs(change) < LEVEL_WITHIN_POINTS ? 'level' : change > 0 ? 'up' : 'down';
  return (
    <ListRow
      leading={tile}
      title={t.scored(Math.round(testAverage), testsSat)}
      caption={
        before.testAverage === null ? undefined : t.direction[direction](Math.round(before.testAverage))
      }
    />
  );
}

export function WeeklyScreen({ id, ending }: { id: string; ending: string }) {
  const t = useStrings(ownerStrings);
  const format = useFormat();
  const summary = useRead(home.childWeek, { params: { id }, query: { ending } });
  return (
    <Screen title={t.weekly} subtitle={summary.data?.child.name} width="form">
      <Loaded reading={summary}>
        {({ week, before }) => (
          <>
            <Heading>{format.days(dayInIndia(plus(ending, -6 * DAY)), ending)}</Heading>
            <List>
              <ListRow
                leading={<Tile icon={Video} />}
                title={t.attended(week.classesAttended, week.classesHeld)}
              />
              <Scores week={week} before={before} />
              <ListRow
                leading={<Tile icon={NotebookPen} tone={week.missingWork > 0 ? 'danger' : 'success'} />}
                title={week.missingWork > 0 ? t.missingWork(week.missingWork) : t.nothingMissing}
              />
            </List>
            <FeeStatus studentId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
