import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoViewProps } from '../../src/fileCapabilities';

/** It plays each new source, whatever `playing` says, since Android reports a stall and a failure as pauses too. */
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
      rate={speed}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }: { currentTime: number }) => onProgress(currentTime)}
      onSeek={({ seekTime }: { seekTime: number }) => onProgress(seekTime)}
      onPlaybackRateChange={({ playbackRate }) => onPlayingChange(playbackRate > 0)}
      onBuffer={({ isBuffering }) => isBuffering && onStall()}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
