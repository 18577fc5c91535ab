import { classes, isStaff, type LiveClass } from '@online-classes/contract';
import { useFocusEffect } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { Source } from '../../../capabilities';
import { useAccount, useUser } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { facts } from '../../../core/i18n/format';
import { useGo } from '../../../core/routes';
import {
  Badge,
  Button,
  Columns,
  EmptyState,
  LoadedScreen,
  Notice,
  Row,
  Screen,
  Stack,
  useFeedback,
  useWide,
} from '../../../ui';
import { useClass } from '../queries';
import { HandQueue } from './HandQueue';
import { OwnHand } from './OwnHand';
import { createRoomVisit, type RoomVisit, type VisitState } from './roomVisit';
import { Stage } from './Stage';
import { liveStrings } from './strings';

const SOURCE_ICONS = {
  microphone: { on: Mic, off: MicOff },
  camera: { on: Video, off: VideoOff },
  screen: { on: ScreenShareOff, off: ScreenShare },
};

function Controls({ id, visit }: { id: string; visit: RoomVisit }) {
  const t = useStrings(liveStrings);
  const go = useGo();
  const user = useUser();
  const wide = useWide();
  const { write } = useAccount();
  const { confirm } = useFeedback();
  const { isHost, canShareScreen, speaker, media } = useStore(visit.state);

  function toggle(source: Source) {
    const on = media.sending[source];
    const label = (on ? t.turnOff : t.turnOn)[source];
    return (
      <Button
        kind={on ? 'secondary' : 'neutral'}
        iconOnly={isHost && !wide}
        icon={SOURCE_ICONS[source][on ? 'on' : 'off']}
        label={label}
        onPress={() => visit.switchSource(source, !on)}
      />
    );
  }

  async function end() {
    if (!(await confirm({ ...t.endQuestion, destructive: true }))) return;
    await write(classes.end, { params: { id } });
    go.instead('Class', { id });
  }

  return (
    <Row grow wrap justify="between" gap="sm">
      <Row gap="sm">
        {(isHost || speaker?.id === user.id) && toggle('microphone')}
        {isHost && toggle('camera')}
        {isHost && canShareScreen && toggle('screen')}
      </Row>
      <Row gap="sm">
        {!isHost && <Button kind="neutral" label={t.leave} onPress={go.back} />}
        {isStaff(user) && <Button kind="danger" label={t.end} onPress={end} />}
      </Row>
    </Row>
  );
}

function Notices({ visit: { isHost, allowed, speaker, media } }: { visit: VisitState }) {
  const t = useStrings(liveStrings);
  const user = useUser();
  if (isHost) {
    return (['microphone', 'camera'] as const).map(
      (part) => allowed[part] === false && <Notice key={part} tone="warning" text={t.hostLacks[part]} />,
    );
  }
  if (media.sending.microphone) return <Notice tone="success" icon={Mic} text={t.microphoneOn} />;
  return (
    <>
      {speaker &&
        (speaker.id === user.id ? (
          <Notice icon={MicOff} text={t.yourTurnMuted} />
        ) : (
          <Notice icon={Mic} text={t.speaking(speaker.name)} />
        ))}
      {allowed.microphone === false && !isStaff(user) && (
        <Notice tone="warning" icon={MicOff} text={t.cannotSpeak} />
      )}
    </>
  );
}

function LiveRoom({ liveClass: { id, title, subject, teacherName, status } }: { liveClass: LiveClass }) {
  const t = useStrings(liveStrings);
  const common = useStrings(commonStrings);
  const go = useGo();
  const user = useUser();
  const account = useAccount();
  const [visit] = useState(() => createRoomVisit(account, id));
  const state = useStore(visit.state);
  useFocusEffect(visit.enter);

  const heading = { title, subtitle: facts(subject, teacherName) };
  const { phase } = state;
  if (phase === 'failed') {
    return (
      <Screen {...heading}>
        <EmptyState icon={WifiOff} {...t.failed}>
          <Button label={common.retry} onPress={visit.rejoin} />
        </EmptyState>
      </Screen>
    );
  }
  if (phase === 'ended' || phase === 'no_access' || phase === 'replaced') {
    return (
      <Screen {...heading}>
        <EmptyState {...(status === 'scheduled' || status === 'cancelled' ? t.notLive : t.dismissals[phase])}>
          {phase === 'replaced' && <Button label={t.teachHere} onPress={visit.rejoin} />}
          {phase === 'ended' && <Button label={t.seeClass} onPress={() => go.instead('Class', { id })} />}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      {...heading}
      status={
        phase === 'in' && <Badge tone="brand" icon={Users} label={t.participants(state.participants)} />
      }
      footer={<Controls id={id} visit={visit} />}
    >
      <Columns weights={[2.2, 1]} gap="lg">
        <Stage visit={state} />
        <Stack>
          <Notices visit={state} />
          {isStaff(user) ? (
            <HandQueue classId={id} />
          ) : (
            <OwnHand classId={id} announce={visit.announceHand} />
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}

export const LiveRoomScreen = ({ id }: { id: string }) => (
  <LoadedScreen title={useStrings(liveStrings).title} reading={useClass(id)}>
    {(liveClass) => <LiveRoom liveClass={liveClass} />}
  </LoadedScreen>
);
