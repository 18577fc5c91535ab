import { FIRST_STEPS, home, MINUTE, type OwnerOverview } from '@online-classes/contract';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useFormat } from '../../core/i18n/format';
import { usePages, useRead } from '../../core/queries';
import { useGo } from '../../core/routes';
import { Avatar, Badge, EmptyLine, List, ListRow, Loaded, Paged, Row, Section, Stat, Tile } from '../../ui';
import { useWhileInView } from '../performance/queries';
import { ownerStrings } from './ownerStrings';
import { HomeSection } from './Preview';

function FirstSteps({ steps }: Pick<OwnerOverview, 'steps'>) {
  const t = useStrings(ownerStrings);
  const { done } = useStrings(commonStrings);
  const go = useGo();
  const open = {
    settings: () => go.section('Settings'),
    teachers: () => go.section('Roles'),
    batches: () => go.section('Batches'),
    plans: () => go.section('Fees'),
    students: () => go.to('ImportRoster'),
    classes: () => go.to('NewClass'),
  };
  return (
    <Section title={t.firstSteps}>
      <List>
        {FIRST_STEPS.map((step) => (
          <ListRow
            key={step}
            leading={steps[step] ? <Tile icon={Check} tone="success" /> : <Tile icon={Circle} tone="brand" />}
            title={t.steps[step]}
            badge={steps[step] && <Badge tone="success" label={done} />}
            onPress={open[step]}
          />
        ))}
      </List>
    </Section>
  );
}

/** The institute's day in figures. Until it has students and classes, the steps towards that. */
export function Overview() {
  const t = useStrings(ownerStrings);
  const { money } = useFormat();
  return (
    <Loaded
      reading={useRead(home.overview, {}, { ...useWhileInView(), staleTime: 0, refetchInterval: MINUTE })}
    >
      {({ steps, attendanceToday: { present, expected }, ...figures }) =>
        steps.students && steps.classes ? (
          <Row wrap gap="sm" style={{ alignItems: 'stretch' }}>
            <Stat roomy label={t.attendanceToday} value={expected > 0 ? `${present} / ${expected}` : '–'} />
            <Stat roomy label={t.doubtsWaiting} value={String(figures.doubtsWaiting)} />
            <Stat roomy label={t.collectedToday} value={money(figures.collectedTodayMinor)} />
            <Stat roomy label={t.collectedThisMonth} value={money(figures.collectedThisMonthMinor)} />
            <Stat
              roomy
              label={t.overdue}
              value={money(figures.overdueMinor)}
              tone={figures.overdueMinor > 0 ? 'warning' : undefined}
            />
          </Row>
        ) : (
          <FirstSteps steps={steps} />
        )
      }
    </Loaded>
  );
}

export function Slipping() {
  const t = useStrings(ownerStrings);
  const go = useGo();
  return (
    <HomeSection title={t.slipping}>
      <Paged
        pages={usePages(home.slipping, { query: { limit: 5 } }, useWhileInView())}
        empty={<EmptyLine text={t.nobodySlipping} />}
      >
        {(students) => (
          <List>
            {students.map(({ id, name, absences, fall, missingWork }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                caption={[
                  absences && t.absences(absences.missed, absences.held),
                  fall && t.fall(fall.before, fall.latest),
                  missingWork && t.missingWork(missingWork),
                ]
                  .filter(Boolean)
                  .join('\n')}
                onPress={() => go.to('Student', { id })}
              />
            ))}
          </List>
        )}
      </Paged>
    </HomeSection>
  );
}
