import { noop } from 'es-toolkit';
import { createCapture } from '../adapters/capture';
import type { WebRtc } from '../adapters/webrtc';
import type {
  ClassDataMessage,
  ClassMedia,
  Feed,
  LiveClassClient,
  RoomChannel,
  Source,
} from '../src/capabilities';

/** A link has one transceiver for each, in this order. */
const SOURCES: Source[] = ['microphone', 'camera', 'screen'];

interface End {
  peer: string;
  /** Whether this device is the one that sends on the link. */
  publishing: boolean;
}

interface Signal {
  description?: RTCSessionDescriptionInit;
  candidate?: RTCIceCandidateInit;
  sending?: ClassMedia['sending'];
}

type FromServer =
  | { kind: 'welcome' }
  | { kind: 'data'; message: ClassDataMessage }
  | ({ kind: 'link' | 'unlink' } & End)
  | ({ kind: 'signal'; signal: Signal } & End);

interface Link extends End {
  connection: RTCPeerConnection;
  received: Partial<Record<Source, MediaStream>>;
  sending?: ClassMedia['sending'];
}

const keyOf = ({ peer, publishing }: End) => `${peer} ${String(publishing)}`;

const feedOf = (stream: MediaStream | null | undefined): Feed[] =>
  stream ? [{ id: stream.id, stream }] : [];

/** The other half of the stand-in media server: one direct connection to each device, with no STUN server. */
export function standInClassClient(webRtc: WebRtc): LiveClassClient {
  const links = new Map<string, Link>();
  const listeners = {
    media: noop as (media: ClassMedia) => void,
    data: noop as (message: ClassDataMessage) => void,
    count: noop as (count: number) => void,
    lost: noop,
  };
  let channel: RoomChannel | undefined;
  let inTurn: Promise<unknown> = Promise.resolve();

  const signal = ({ peer, publishing }: End, content: Signal) =>
    channel?.send({ kind: 'signal', peer, publishing, signal: content });

  const capture = createCapture(webRtc, () => {
    for (const link of links.values()) if (link.publishing) sendTracks(link);
    report();
  });

  function report() {
    const received = (source: Source) =>
      [...links.values()].flatMap((link) => (link.sending?.[source] ? feedOf(link.received[source]) : []));
    const picture = (source: Source) => [...feedOf(capture.streams[source]), ...received(source)][0] ?? null;
    listeners.media({
      camera: picture('camera'),
      screen: picture('screen'),
      voices: received('microphone'),
      sending: capture.sending(),
    });
  }

  function sendTracks(link: Link) {
    const transceivers = link.connection.getTransceivers();
    SOURCES.forEach(
      (source, index) =>
        void transceivers[index]?.sender
          .replaceTrack(capture.streams[source]?.getTracks()[0] ?? null)
          .catch(noop),
    );
    signal(link, { sending: capture.sending() });
  }

  async function describe(link: Link, description: RTCSessionDescriptionInit) {
    // Sent first, so that no candidate can overtake it.
    signal(link, { description });
    await link.connection.setLocalDescription(description);
  }

  async function openLink({ peer, publishing }: End) {
    const connection = new webRtc.RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
    const link: Link = { peer, publishing, connection, received: {} };
    links.set(keyOf(link), link);
    connection.addEventListener(
      'icecandidate',
      ({ candidate }) => candidate && signal(link, { candidate: candidate.toJSON() }),
    );
    if (!publishing) return;

    for (const source of SOURCES)
      connection.addTransceiver(source === 'microphone' ? 'audio' : 'video', { direction: 'sendonly' });
    await describe(link, await connection.createOffer());
    sendTracks(link);
  }

  async function hear(link: Link, { description, candidate, sending }: Signal) {
    const { connection } = link;
    link.sending = sending ?? link.sending;
    if (candidate) await connection.addIceCandidate(candidate);
    if (description) await connection.setRemoteDescription(description);
    if (description?.type !== 'offer') return;

    connection.getTransceivers().forEach(({ receiver }, index) => {
      const source = SOURCES[index];
      if (source) link.received[source] = new webRtc.MediaStream([receiver.track]);
    });
    await describe(link, await connection.createAnswer());
  }

  async function follow(message: Extract<FromServer, End>) {
    if (!channel) return;
    const link = links.get(keyOf(message));
    if (message.kind === 'link') await openLink(message);
    if (message.kind === 'signal' && link) await hear(link, message.signal);
    if (message.kind === 'unlink') {
      link?.connection.close();
      links.delete(keyOf(message));
    }
    report();
  }

  return {
    canShareScreen: webRtc.canShareScreen,
    join: (_, lent) =>
      new Promise((resolve) => {
        channel = lent;
        lent.onParticipantCount((count) => listeners.count(count));
        lent.onMessage((payload) => {
          const message = payload as FromServer;
          if (message.kind === 'welcome') resolve();
          else if (message.kind === 'data') listeners.data(message.message);
          else inTurn = inTurn.then(() => follow(message)).catch(() => listeners.lost());
        });
      }),
    leave() {
      channel = undefined;
      for (const { connection } of links.values()) connection.close();
      links.clear();
      capture.stop();
    },
    mute: () => capture.set('microphone', false),
    unmute: () => capture.set('microphone', true),
    setCamera: (on) => capture.set('camera', on),
    setScreen: (on) => capture.set('screen', on),
    sendData: (message) => channel?.send({ kind: 'data', message }),
    onData: (listener) => (listeners.data = listener),
    onParticipantCount: (listener) => (listeners.count = listener),
    onMedia: (listener) => (listeners.media = listener),
    onLost: (listener) => (listeners.lost = listener),
  };
}
