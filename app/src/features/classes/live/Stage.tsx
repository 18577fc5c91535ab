import { SLOTS_AT, VOICES } from '@online-classes/contract';
import Maximize from 'lucide-react-native/icons/maximize';
import Mic from 'lucide-react-native/icons/mic';
import Minimize from 'lucide-react-native/icons/minimize';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useCapabilities } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { Badge, IconButton, Overlay, Row, space, Stack } from '../../../ui';
import { FRAME, Picture, type Shot } from './Picture';
import { QualityButton } from './QualityButton';
import type { RoomVisit, VisitState } from './roomVisit';
import { liveStrings } from './strings';

const INSET: ViewStyle = {
  position: 'absolute',
  right: space.sm,
  bottom: space.sm,
  zIndex: 1,
  width: '22%',
  aspectRatio: 16 / 9,
  borderRadius: space.sm,
};

type Strings = typeof liveStrings.en;

function whyNoPicture({ phase, hostPresent, media }: VisitState, t: Strings) {
  if (phase !== 'in') return phase === 'retrying' ? t.retrying : t.joining;
  if (!hostPresent) return t.waitingForTeacher;
  return SLOTS_AT[media.quality].includes('camera') ? t.cameraOff : t.soundOnly;
}

function teacherShots({ phase, isHost, media }: VisitState, t: Strings): Shot[] {
  // A teacher who saw their own picture while cut off would go on teaching to nobody.
  if (phase !== 'in') return [];
  const { screen, camera } = isHost ? media.own : media.received;
  return [
    ...(screen ? [{ feed: screen, label: t.teacherScreen }] : []),
    ...(camera ? [{ feed: camera, label: t.teacherCamera, mirrored: isHost }] : []),
  ];
}

/** The teacher's screen and camera, one in the corner of the other, and everyone's sound. */
export function Stage({ visit }: { visit: RoomVisit }) {
  const t = useStrings(liveStrings);
  const { FeedView, enterFullScreen } = useCapabilities();
  const { top, right } = useSafeAreaInsets();
  const state = useStore(visit.state);
  const [swapped, setSwapped] = useState(false);
  const [full, setFull] = useState(false);
  useEffect(() => (full ? enterFullScreen(() => setFull(false)) : undefined), [enterFullScreen, full]);

  // A swap only moves the views. A new one would stay black until a still slide's next frame.
  const shots = teacherShots(state, t);
  const small = shots.length > 1 && shots[swapped ? 0 : 1];
  const pictures =
    shots.length === 0 ? (
      <Picture instead={whyNoPicture(state, t)} style={StyleSheet.absoluteFill} />
    ) : (
      shots.map((shot) => (
        <Picture
          key={shot.label}
          shot={{ ...shot, onTop: shot === small }}
          style={shot === small ? INSET : StyleSheet.absoluteFill}
        />
      ))
    );
  const buttons = (
    <>
      {small && (
        <IconButton kind="raised" icon={ArrowLeftRight} label={t.swap} onPress={() => setSwapped(!swapped)} />
      )}
      <IconButton
        kind="raised"
        icon={full ? Minimize : Maximize}
        label={full ? t.leaveFullScreen : t.fullScreen}
        onPress={() => setFull(!full)}
      />
    </>
  );

  return (
    <Stack gap="sm">
      {full ? (
        <Overlay label={t.fullScreen} onClose={() => setFull(false)}>
          <View style={{ flex: 1 }}>
            {pictures}
            <Row gap="sm" padding="sm" style={{ position: 'absolute', top, right }}>
              {!state.isHost && state.media.own.microphone && (
                <Badge tone="success" icon={Mic} label={t.onAir} />
              )}
              {buttons}
            </Row>
          </View>
        </Overlay>
      ) : (
        <>
          <View style={FRAME}>{pictures}</View>
          <Row justify={state.isHost ? 'end' : 'between'} wrap gap="sm">
            {!state.isHost && <QualityButton limit={state.qualityLimit} onChange={visit.limitQuality} />}
            <Row gap="sm">{buttons}</Row>
          </Row>
        </>
      )}
      {VOICES.map((slot) => {
        const feed = state.media.received[slot];
        const label = slot === 'microphone' ? t.teacherVoice : t.studentVoice;
        return feed && <FeedView key={slot} kind="audio" feed={feed} label={label} />;
      })}
    </Stack>
  );
}
