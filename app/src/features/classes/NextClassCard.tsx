import { type LiveClass, SECOND } from '@online-classes/contract';
import { useNow } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { facts, useFormat } from '../../core/i18n/format';
import { useGo } from '../../core/routes';
import { Button, Card, Heading, Kites, Later, Row, Stack, Text, useWide } from '../../ui';
import { EnterButton } from './EnterButton';
import { classStrings } from './strings';

export function Countdown({ startAt }: { startAt: string }) {
  const t = useStrings(classStrings);
  const format = useFormat();
  const left = Date.parse(startAt) - Date.parse(useNow(SECOND));
  return (
    <Text variant="strong" tone="brand">
      {left > 0 ? t.startsIn(format.wait(left)) : t.due}
    </Text>
  );
}

export function NextClassCard({ liveClass }: { liveClass: LiveClass }) {
  const t = useStrings(classStrings);
  const format = useFormat();
  const go = useGo();
  const wide = useWide();
  const isLive = liveClass.status === 'live';
  const tone = isLive ? 'brand' : 'accent';
  const kiteSize = wide ? 190 : 104;
  const buttons = (
    <Row wrap gap="sm">
      <EnterButton liveClass={liveClass} />
      {!isLive && (
        <Button kind="raised" label={t.details} onPress={() => go.to('Class', { id: liveClass.id })} />
      )}
    </Row>
  );
  return (
    <Card tone={tone} padding={wide ? 'xl' : 'lg'}>
      <Row gap="xs">
        <Stack grow gap="lg">
          <Stack gap="xs">
            <Text variant="label" tone={tone}>
              {isLive ? t.statuses.live : t.nextClass}
            </Text>
            <Heading variant="title">{liveClass.title}</Heading>
            <Text muted>{facts(liveClass.subject, liveClass.teacherName, liveClass.batchName)}</Text>
            <Text>{format.when(liveClass.startAt)}</Text>
            {!isLive && <Countdown startAt={liveClass.startAt} />}
          </Stack>
          {wide && buttons}
        </Stack>
        <Stack style={{ width: kiteSize, height: kiteSize }}>
          <Later>
            <Kites size={kiteSize} />
          </Later>
        </Stack>
      </Row>
      {!wide && buttons}
    </Card>
  );
}
