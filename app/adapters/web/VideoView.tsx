import { noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';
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
  const element = useRef<HTMLVideoElement>(null);

  // The element stays, and only its source changes, so full screen outlasts a new URL.
  useEffect(() => {
    const video = element.current;
    if (!video) return;
    video.src = source.uri;
    video.onloadedmetadata = () => (video.currentTime = source.startAt);
    // `autoplay` would wait for a full buffer, which a slow line never gives. A browser may refuse until a tap.
    if (source.playing) video.play().catch(noop);
  }, [source]);

  useEffect(() => {
    // Loading a source puts the speed back to the default one.
    if (element.current) element.current.playbackRate = element.current.defaultPlaybackRate = speed;
  }, [speed]);

  return (
    <video
      ref={element}
      aria-label={label}
      controls
      controlsList="nodownload noplaybackrate"
      playsInline
      // While a source loads, the element says that it is at 0.
      onTimeUpdate={({ currentTarget: video }) =>
        video.readyState > video.HAVE_NOTHING && onProgress(video.currentTime)
      }
      onSeeking={({ currentTarget }) => onProgress(currentTarget.currentTime)}
      onPlay={() => onPlayingChange(true)}
      // A failure pauses it too, which is not the viewer's wish.
      onPause={({ currentTarget }) => !currentTarget.error && onPlayingChange(false)}
      onWaiting={onStall}
      onEnded={onEnd}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
