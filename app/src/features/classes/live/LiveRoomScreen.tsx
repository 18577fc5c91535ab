import { isStaff, type LiveClass } from '@online-classes/contract';
import { useFocusEffect } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useUser } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { commonStrings } from '../../../core/i18n/common';
import { errorStrings } from '../../../core/i18n/errors';
import { facts } from '../../../core/i18n/format';
import { useGo } from '../../../core/routes';
import { Badge, Button, Columns, EmptyState, LoadedScreen, Screen, Stack } from '../../../ui';
import { useClass } from '../queries';
import { Controls } from './Controls';
import { DeviceCheck } from './DeviceCheck';
import { HandQueue } from './HandQueue';
import { Notices } from './Notices';
import { OwnHand } from './OwnHand';
import { ParticipantsButton } from './Participants';
import { createRoomVisit, type RoomVisit } from './roomVisit';
import { Stage } from './Stage';
import { liveStrings } from './strings';

function Room({ liveClass, visit }: { liveClass: LiveClass; visit: RoomVisit }) {
  const t = useStrings(liveStrings);
  const common = useStrings(commonStrings);
  const go = useGo();
  const staff = isStaff(useUser());
  const state = useStore(visit.state);
  const { id, title, subject, teacherName, status } = liveClass;
  const { phase, participants, media } = state;
  const heading = { title, subtitle: facts(subject, teacherName) };

  if (phase === 'failed') {
    return (
      <Screen {...heading}>
        <EmptyState icon={WifiOff} {...t.failed}>
          <Button label={common.retry} onPress={visit.join} />
        </EmptyState>
      </Screen>
    );
  }
  if (phase === 'ended' || phase === 'no_access' || phase === 'removed' || phase === 'replaced') {
    return (
      <Screen {...heading}>
        <EmptyState {...(status === 'scheduled' || status === 'cancelled' ? t.notLive : t.dismissals[phase])}>
          {phase === 'replaced' && <Button label={t.continueHere} onPress={visit.join} />}
          {phase === 'removed' && <Button kind="secondary" label={t.joinAgain} onPress={visit.join} />}
          {phase === 'ended' && <Button label={t.seeClass} onPress={() => go.instead('Class', { id })} />}
        </EmptyState>
      </Screen>
    );
  }

  const count = staff ? (
    <ParticipantsButton classId={id} count={participants} />
  ) : (
    <Badge tone="brand" icon={Users} label={t.participants(participants)} />
  );
  return (
    <Screen {...heading} status={phase === 'in' && count} footer={<Controls id={id} visit={visit} />}>
      <Columns weights={[2.2, 1]} gap="lg">
        <Stage visit={visit} />
        <Stack>
          <Notices state={state} />
          {staff ? (
            <HandQueue classId={id} speakerCamera={media.received.speakerCamera} />
          ) : (
            <OwnHand classId={id} camera={media.own.camera} announce={visit.announceHand} />
          )}
        </Stack>
      </Columns>
    </Screen>
  );
}

/** One visit spans the check and the class, so that the camera stays on from one into the other. */
function Visit({ liveClass }: { liveClass: LiveClass }) {
  const account = useAccount();
  const staff = isStaff(useUser());
  const [visit] = useState(() => createRoomVisit(account, liveClass.id));
  const scheduled = liveClass.status === 'scheduled';

  useFocusEffect(visit.open);
  // It runs again when the class starts, which lets in a student who came early.
  useFocusEffect(
    useCallback(() => (scheduled && staff ? visit.rehearse() : visit.join()), [scheduled, staff, visit]),
  );

  return scheduled && staff ? (
    <DeviceCheck liveClass={liveClass} visit={visit} />
  ) : (
    <Room liveClass={liveClass} visit={visit} />
  );
}

function NoMediaServer({ title }: { title: string }) {
  const t = useStrings(liveStrings);
  const errors = useStrings(errorStrings);
  return (
    <Screen title={title}>
      <EmptyState icon={VideoOff} title={t.notSetUp} detail={errors.media_not_configured} />
    </Screen>
  );
}

export function LiveRoomScreen({ id }: { id: string }) {
  const staff = isStaff(useUser());
  return (
    <LoadedScreen title={useStrings(liveStrings).title} reading={useClass(id)}>
      {(liveClass) =>
        staff && liveClass.status === 'scheduled' && !liveClass.hasMediaServer ? (
          <NoMediaServer title={liveClass.title} />
        ) : (
          <Visit liveClass={liveClass} />
        )
      }
    </LoadedScreen>
  );
}
