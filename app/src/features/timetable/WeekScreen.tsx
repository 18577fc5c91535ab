import { DAY, dayInIndia, isStaff, MINUTE, plus, timetable, type WeekClass } from '@online-classes/contract';
import { range } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useNow, useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { inIst } from '../../core/i18n/calendar';
import { facts, lines, useFormat } from '../../core/i18n/format';
import { usePages } from '../../core/queries';
import { useGo } from '../../core/routes';
import {
  Badge,
  Button,
  Card,
  Columns,
  EmptyLine,
  Heading,
  IconButton,
  Paged,
  radius,
  Row,
  Screen,
  Stack,
  Text,
  Touchable,
  useWide,
} from '../../ui';
import { BatchFilter } from '../batches/BatchFilter';
import { classStrings } from '../classes/strings';
import { Holidays } from './Holidays';
import { timetableStrings } from './strings';

const later = (day: string, days: number) => dayInIndia(plus(day, days * DAY));

function Slot({
  liveClass: { id, title, subject, startAt, status, notHeld, batchName, teacherName },
}: {
  liveClass: WeekClass;
}) {
  const { statuses } = useStrings(classStrings);
  const format = useFormat();
  const go = useGo();
  const join = useWide() ? lines : facts;
  const card = (
    <Card padding="md" gap="none" style={{ borderRadius: radius.tile }}>
      <Text variant="tag" tone={status === 'cancelled' ? 'danger' : 'accent'}>
        {facts(
          format.time(startAt),
          (status === 'cancelled' || status === 'live') && statuses[status],
          notHeld && statuses.notHeld,
        )}
      </Text>
      <Text variant="label">{title}</Text>
      <Text variant="caption">{join(subject, teacherName, batchName)}</Text>
    </Card>
  );
  return useUser().role === 'parent' ? (
    card
  ) : (
    <Touchable onPress={() => go.to('Class', { id })}>{card}</Touchable>
  );
}

export function WeekScreen() {
  const t = useStrings(timetableStrings);
  const { schedule } = useStrings(classStrings);
  const format = useFormat();
  const go = useGo();
  const wide = useWide();
  const staff = isStaff(useUser());
  const today = dayInIndia(useNow(MINUTE));
  // A phone stacks the days, so those that are over would push today out of sight.
  const [from, setFrom] = useState(wide ? later(today, 1 - inIst(today).weekday) : today);
  const [batchId, setBatchId] = useState<string>();
  const holidays = usePages(timetable.holidays, { query: { from } });

  const dayOf = (day: string, classes: WeekClass[]) => (
    <Stack key={day} gap="sm">
      <Heading level={3} variant="label" tone={day === today ? 'brand' : undefined}>
        {format.day(day)}
      </Heading>
      {holidays.data?.map(
        ({ id, title, firstDay, lastDay }) =>
          firstDay <= day && day <= lastDay && <Badge key={id} tone="warning" label={title} />,
      )}
      {classes.length === 0 && <Text variant="caption">{t.free}</Text>}
      {classes.map((liveClass) => (
        <Slot key={liveClass.id} liveClass={liveClass} />
      ))}
    </Stack>
  );

  return (
    <Screen
      title={t.title}
      actions={staff && <Button icon={Plus} label={schedule} onPress={() => go.to('NewClass')} />}
    >
      <Row wrap justify="between">
        <Row gap="xs">
          <IconButton icon={ChevronLeft} label={t.previousWeek} onPress={() => setFrom(later(from, -7))} />
          <Heading variant="strong" aria-live="polite">
            {format.days(from, later(from, 6))}
          </Heading>
          <IconButton icon={ChevronRight} label={t.nextWeek} onPress={() => setFrom(later(from, 7))} />
        </Row>
        {staff && <BatchFilter onChange={setBatchId} />}
      </Row>
      <Paged
        pages={usePages(timetable.week, { query: { from, batchId, limit: 200 } })}
        empty={<EmptyLine text={t.free} />}
      >
        {(classes) => (
          <Columns gap={wide ? 'sm' : 'lg'}>
            {range(7)
              .map((offset) => later(from, offset))
              .map((day) =>
                dayOf(
                  day,
                  classes.filter(({ startAt }) => dayInIndia(startAt) === day),
                ),
              )}
          </Columns>
        )}
      </Paged>
      <Holidays pages={holidays} today={today} />
    </Screen>
  );
}
