import { View } from 'react-native';
import { useCapabilities } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { paper, radius, space, Text } from '../../../ui';
import type { VisitState } from './roomVisit';
import { liveStrings } from './strings';

const frame = {
  aspectRatio: 16 / 9,
  overflow: 'hidden',
  justifyContent: 'center',
  backgroundColor: paper.night,
} as const;
const inset = {
  position: 'absolute',
  right: space.sm,
  bottom: space.sm,
  width: '28%',
  borderRadius: space.sm,
} as const;

/** The teacher's screen with their camera in its corner, or the camera alone, and everyone's sound. */
export function Stage({ visit: { phase, media, isHost, hostPresent } }: { visit: VisitState }) {
  const t = useStrings(liveStrings);
  const { FeedView } = useCapabilities();
  const camera = media.camera && (
    <FeedView
      kind="video"
      feed={media.camera}
      label={t.teacherCamera}
      mirrored={isHost}
      onTop={Boolean(media.screen)}
    />
  );
  const screen = media.screen && <FeedView kind="video" feed={media.screen} label={t.teacherScreen} />;
  const inRoom = hostPresent ? t.cameraOff : t.waitingForTeacher;

  return (
    <View style={[frame, { borderRadius: radius.card }]}>
      {screen ?? camera ?? (
        <Text role="status" variant="strong" centred style={{ color: paper.white }}>
          {phase === 'retrying' ? t.retrying : phase === 'joining' ? t.joining : inRoom}
        </Text>
      )}
      {screen && camera && <View style={[frame, inset]}>{camera}</View>}
      {media.voices.map((feed) => (
        <FeedView key={feed.id} kind="audio" feed={feed} label={t.voice} />
      ))}
    </View>
  );
}
