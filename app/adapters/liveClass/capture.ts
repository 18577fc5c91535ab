import { coalesced, Source } from '@online-classes/contract';
import { mapValues } from 'es-toolkit';
import type { WebRtc } from './webrtc';

/** This device's microphone, camera and screen. However fast they are switched, each ends up as last asked. */
export function createCapture(
  { mediaDevices, captureScreen, release }: WebRtc,
  onChange: (source: Source, stream: MediaStream | null) => void,
) {
  const openers = {
    microphone: () => mediaDevices.getUserMedia({ audio: true }),
    camera: () =>
      mediaDevices.getUserMedia({ video: { width: 640, height: 360, frameRate: 15, facingMode: 'user' } }),
    screen: captureScreen ?? (() => Promise.reject(new Error('This device cannot share its screen'))),
  };
  const wanted = { microphone: false, camera: false, screen: false };
  const streams: Record<Source, MediaStream | null> = { microphone: null, camera: null, screen: null };

  const settle = mapValues(openers, (open, source) =>
    coalesced(async () => {
      const before = streams[source];
      if (wanted[source] === (before !== null)) return;
      if (before) release(before);
      streams[source] = wanted[source] ? await open() : null;
      // The user can also end a capture from outside the app, as with the browser's own "Stop sharing".
      for (const track of streams[source]?.getTracks() ?? [])
        track.addEventListener('ended', () => void set(source, false));
      onChange(source, streams[source]);
    }),
  );

  function set(source: Source, on: boolean): Promise<void> {
    wanted[source] = on;
    return settle[source]();
  }

  return {
    streams,
    set,
    stop() {
      for (const source of Source.options) void set(source, false);
    },
  };
}
