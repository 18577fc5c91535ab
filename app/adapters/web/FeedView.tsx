import { useCallback } from 'react';
import type { FeedViewProps } from '../../src/capabilities';

export function FeedView({ feed: { stream }, kind, label, mirrored }: FeedViewProps) {
  const attach = useCallback(
    (element: HTMLMediaElement | null) => {
      if (!element) return;
      const detaching = new AbortController();
      // After a reload, a browser plays no sound until the user has touched the page.
      const play = () =>
        void element
          .play()
          .catch(() => addEventListener('click', play, { once: true, signal: detaching.signal }));
      element.srcObject = stream as MediaStream;
      play();
      return () => detaching.abort();
    },
    [stream],
  );

  if (kind === 'audio') return <audio ref={attach} aria-label={label} />;
  return (
    <video
      ref={attach}
      aria-label={label}
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
