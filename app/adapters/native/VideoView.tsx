import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoViewProps } from '../../src/fileCapabilities';

export function VideoView({
  source,
  label,
  speed,
  onProgress,
  onPlayingChange,
  onStall,
  onEnd,
  onError,
}: VideoViewProps) {
  const video = useMemo(
    () => ({ uri: source.uri, startPosition: Math.round(source.startAt * 1000) }),
    [source],
  );
  return (
    <Video
      aria-label={label}
      source={video}
      paused={!source.playing}
      rate={speed}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }: { currentTime: number }) => onProgress(currentTime)}
      onSeek={({ seekTime }: { seekTime: number }) => onProgress(seekTime)}
      // The playing state also turns false while it buffers. The rate is 0 only when it is paused.
      onPlaybackRateChange={({ playbackRate }) => onPlayingChange(playbackRate > 0)}
      onBuffer={({ isBuffering }) => isBuffering && onStall()}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
