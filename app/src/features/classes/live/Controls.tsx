import { classes, isStaff, type Source } from '@online-classes/contract';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { useAccount, useUser } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { useGo } from '../../../core/routes';
import { Button, Row, useFeedback, useWide } from '../../../ui';
import type { RoomVisit } from './roomVisit';
import { liveStrings } from './strings';

const SOURCE_ICONS = {
  microphone: { on: Mic, off: MicOff },
  camera: { on: Video, off: VideoOff },
  screen: { on: ScreenShareOff, off: ScreenShare },
};

export function SourceSwitches({ visit, sources }: { visit: RoomVisit; sources: Source[] }) {
  const t = useStrings(liveStrings);
  const wide = useWide();
  const { own } = useStore(visit.state).media;
  return (
    <Row gap="sm">
      {sources.map((source) => (
        <Button
          key={source}
          kind={own[source] ? 'secondary' : 'neutral'}
          iconOnly={!wide}
          icon={SOURCE_ICONS[source][own[source] ? 'on' : 'off']}
          label={(own[source] ? t.turnOff : t.turnOn)[source]}
          onPress={() => visit.switchSource(source, !own[source])}
        />
      ))}
    </Row>
  );
}

export function Controls({ id, visit }: { id: string; visit: RoomVisit }) {
  const t = useStrings(liveStrings);
  const go = useGo();
  const user = useUser();
  const { write } = useAccount();
  const { confirm } = useFeedback();
  const { isHost, granted } = useStore(visit.state);
  const navigation = useNavigation();
  const ended = useRef(false);

  // A stray swipe at the edge of a phone would leave the class with no teacher.
  usePreventRemove(isHost, ({ data }) => {
    if (ended.current) navigation.dispatch(data.action);
    else void confirm(t.leaveQuestion).then((leave) => leave && navigation.dispatch(data.action));
  });

  async function end() {
    if (!(await confirm({ ...t.endQuestion, destructive: true }))) return;
    await write(classes.end, { params: { id } });
    ended.current = true;
    go.instead('Class', { id });
  }

  return (
    <Row grow wrap justify="between" gap="sm">
      <SourceSwitches
        visit={visit}
        sources={granted.filter((source) => source !== 'screen' || visit.canShareScreen)}
      />
      <Row gap="sm">
        {!isHost && <Button kind="neutral" label={t.leave} onPress={go.back} />}
        {isStaff(user) && <Button kind="danger" label={t.end} onPress={end} />}
      </Row>
    </Row>
  );
}
