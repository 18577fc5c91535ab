import { classes, type LiveClass, MINUTE } from '@online-classes/contract';
import { range } from 'es-toolkit';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Feed } from '../../../capabilities';
import { useAccount } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { facts, useFormat } from '../../../core/i18n/format';
import {
  Button,
  Card,
  Columns,
  Heading,
  radius,
  Row,
  Screen,
  space,
  Stack,
  Text,
  useColors,
  useFeedback,
} from '../../../ui';
import { SourceSwitches } from './Controls';
import { Notices } from './Notices';
import { Picture } from './Picture';
import type { RoomVisit } from './roomVisit';
import { liveStrings } from './strings';

const ON_TIME_WITHIN_MS = 30 * MINUTE;

const BARS = 16;
/** A quiet room lights fewer. */
const BARS_OF_A_VOICE = 3;

function MicrophoneMeter({ microphone, visit }: { microphone: Feed; visit: RoomVisit }) {
  const t = useStrings(liveStrings);
  const colors = useColors();
  const [lit, setLit] = useState(0);
  const [heard, setHeard] = useState(false);
  useEffect(
    () =>
      visit.watchLevel(microphone, (level) => {
        // The root brings the level nearer to how loud it sounds.
        const bars = Math.round(Math.sqrt(level) * BARS);
        setLit(bars);
        if (bars >= BARS_OF_A_VOICE) setHeard(true);
      }),
    [microphone, visit],
  );

  return (
    <>
      <Row aria-hidden gap="xs">
        {range(BARS).map((bar) => {
          const backgroundColor = bar < lit ? colors.tones.success.ink : colors.sunken;
          return (
            <View
              key={bar}
              style={{ flex: 1, height: space.xl, borderRadius: radius.pill, backgroundColor }}
            />
          );
        })}
      </Row>
      <Text role="status" variant="strong" tone={heard ? 'success' : undefined}>
        {heard ? t.check.heard : t.check.saySomething}
      </Text>
    </>
  );
}

/** Where a teacher sees and hears that all is well, and then goes live. */
export function DeviceCheck({ liveClass, visit }: { liveClass: LiveClass; visit: RoomVisit }) {
  const t = useStrings(liveStrings);
  const format = useFormat();
  const { write, clock } = useAccount();
  const { confirm } = useFeedback();
  const state = useStore(visit.state);
  const { camera, microphone } = state.media.own;
  const { id, title, subject, batchName, startAt } = liveClass;

  async function goLive() {
    const onTime = Math.abs(Date.parse(startAt) - clock.now()) <= ON_TIME_WITHIN_MS;
    if (onTime || (await confirm(t.offTimeQuestion(format.when(startAt)))))
      await write(classes.start, { params: { id } });
  }

  return (
    <Screen
      title={title}
      subtitle={facts(subject, batchName)}
      footer={
        <Row grow wrap justify="between" gap="sm">
          <SourceSwitches visit={visit} sources={['microphone', 'camera']} />
          <Button icon={Radio} label={t.goLive} onPress={goLive} />
        </Row>
      }
    >
      <Columns weights={[2.2, 1]} gap="lg">
        <Picture
          shot={camera && { feed: camera, label: t.ownCamera, mirrored: true }}
          instead={t.cameraOff}
        />
        <Stack>
          <Notices state={state} />
          <Card>
            <Heading>{t.check.title}</Heading>
            <Text muted>{t.check.detail}</Text>
            {microphone ? (
              <MicrophoneMeter microphone={microphone} visit={visit} />
            ) : (
              <Text variant="strong">{t.check.microphoneOff}</Text>
            )}
          </Card>
        </Stack>
      </Columns>
    </Screen>
  );
}
