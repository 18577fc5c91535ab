import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, useWindowDimensions, View } from 'react-native';
import { useAccount, useCapabilities } from '../../../core/context';
import { useStrings } from '../../../core/i18n/catalogue';
import { useStored } from '../../../core/store';
import type { VideoViewProps } from '../../../fileCapabilities';
import { Chips, paper, radius, Stack } from '../../../ui';
import { NoSource } from '../NoSource';
import { type ShownFile, useSource } from '../source';
import { fileStrings } from '../strings';
import { lastPosition, rememberPosition } from './positions';
import { createViewing, type PlayedRange } from './viewing';

const SPEEDS = { '1x': '1x', '1.25x': '1.25x', '1.5x': '1.5x', '2x': '2x' };
const SPEED_KEY = 'playbackSpeed';

interface Props {
  file: ShownFile;
  title: string;
  /** For a page that people also open for something else. */
  startsPaused?: boolean;
  /** Hears each stretch that was played: every 15 seconds of video, and on a seek, a pause or leaving. */
  onPlayed?: (range: PlayedRange) => void;
}

/** Undefined until the place to resume from is known. */
function useViewing({ file: { id }, onPlayed }: Props) {
  const account = useAccount();
  const [viewing, setViewing] = useState<ReturnType<typeof createViewing>>();
  const played = useEffectEvent((range: PlayedRange) => onPlayed?.(range));
  useEffect(() => {
    const onPosition = (seconds: number) => rememberPosition(account, id, seconds);
    void lastPosition(account, id).then((startAt) =>
      setViewing(createViewing(startAt, { onPosition, onPlayed: (range) => played(range) })),
    );
  }, [account, id]);
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => viewing?.report());
    return () => {
      leaving.remove();
      viewing?.report();
    };
  }, [viewing]);
  return viewing;
}

function PlayerOfFile(props: Props) {
  const t = useStrings(fileStrings);
  const account = useAccount();
  const { VideoView } = useCapabilities();
  const { height } = useWindowDimensions();
  const speed = (useStored(account.store, SPEED_KEY) ?? '1x') as keyof typeof SPEEDS;
  const viewing = useViewing(props);
  const source = useSource(props.file);
  const playing = useRef(!props.startsPaused);

  // Each new URL carries on from the same moment, playing or paused as the last one was.
  const [loaded, setLoaded] = useState<VideoViewProps['source']>();
  useEffect(() => {
    setLoaded(
      source.data &&
        viewing && { uri: source.data.uri, startAt: viewing.position(), playing: playing.current },
    );
  }, [source.data, viewing]);

  /** Some players wait for ever on an expired URL, and raise no error. */
  function renewIfExpired() {
    if (source.hasExpired()) void source.refetch();
  }

  if (source.error) return <NoSource source={source} failed={t.videoFailed} />;
  return (
    <Stack>
      <View
        style={{
          width: '100%',
          aspectRatio: 16 / 9,
          maxHeight: 0.7 * height,
          overflow: 'hidden',
          borderRadius: radius.tile,
          backgroundColor: paper.night,
        }}
      >
        {loaded && viewing && (
          <VideoView
            source={loaded}
            label={props.title}
            speed={parseFloat(speed)}
            onProgress={viewing.moveTo}
            onPlayingChange={(now) => {
              playing.current = now;
              viewing.report();
            }}
            onStall={renewIfExpired}
            onEnd={viewing.end}
            onError={source.recover}
          />
        )}
      </View>
      <Chips
        label={t.speed}
        choices={SPEEDS}
        value={speed}
        onChange={(next) => account.store.set(SPEED_KEY, next)}
      />
    </Stack>
  );
}

/** Plays a stored video, from the device if it is saved there, and resumes on any device. It stops under another screen. */
export const Player = (props: Props) => useIsFocused() && <PlayerOfFile key={props.file.id} {...props} />;
