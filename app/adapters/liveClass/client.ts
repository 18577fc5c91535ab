import { type ClassDataMessage, type Quality, Source } from '@online-classes/contract';
import { mapValues, noop } from 'es-toolkit';
import type { ClassMedia, LiveClassClient, RoomChannel, Unsubscribe } from '../../src/capabilities';
import { createCapture } from './capture';
import type { Link, OpenLink } from './link';
import type { WebRtc } from './webrtc';

const feedOf = (stream: MediaStream | null | undefined) => (stream ? { id: stream.id, stream } : undefined);

/** The one client of browser and phone: the device's capture, and a link for each join. */
export function liveClassClient(webRtc: WebRtc, openLink: OpenLink): LiveClassClient {
  const listeners = {
    media: noop as (media: ClassMedia) => void,
    data: noop as (message: ClassDataMessage) => void,
    count: noop as (count: number) => void,
    lost: noop,
  };
  let limit: Quality = 'high';
  let media: ClassMedia = { own: {}, received: {}, quality: limit };
  let joined: { link: Link; channel: RoomChannel } | undefined;
  let releaseDevice: Unsubscribe | undefined;

  function report(changes: Partial<ClassMedia>) {
    media = { ...media, ...changes };
    listeners.media(media);
  }

  const capture = createCapture(webRtc, (source, stream) => {
    joined?.link.send(source, stream);
    report({ own: { ...media.own, [source]: feedOf(stream) } });
  });

  return {
    canShareScreen: webRtc.captureScreen !== null,
    join: (ticket, channel) =>
      new Promise((onReady) => {
        const { signal } = channel;
        releaseDevice ??= webRtc.holdDevice();
        channel.onData((message) => listeners.data(message));
        channel.onParticipantCount((count) => listeners.count(count));
        signal.addEventListener('abort', () => {
          joined = undefined;
          report({ received: {} });
        });

        const link = openLink({
          webRtc,
          ticket,
          channel,
          onReady,
          onReceived: (streams, quality) =>
            signal.aborted || report({ received: mapValues(streams, feedOf), quality }),
          onLost: () => signal.aborted || listeners.lost(),
        });
        joined = { link, channel };
        link.limitQuality(limit);
        for (const source of Source.options)
          if (capture.streams[source]) link.send(source, capture.streams[source]);
      }),
    leave() {
      capture.stop();
      releaseDevice?.();
      releaseDevice = undefined;
    },
    mute: () => capture.set('microphone', false),
    unmute: () => capture.set('microphone', true),
    setCamera: (on) => capture.set('camera', on),
    setScreen: (on) => capture.set('screen', on),
    limitQuality(quality) {
      limit = quality;
      joined?.link.limitQuality(quality);
    },
    watchLevel: ({ stream }, listener) => webRtc.watchLevel(stream as MediaStream, listener),
    sendData: (message) => joined?.channel.sendData(message),
    onData: (listener) => (listeners.data = listener),
    onParticipantCount: (listener) => (listeners.count = listener),
    onMedia: (listener) => (listeners.media = listener),
    onLost: (listener) => (listeners.lost = listener),
  };
}
