import { type Quality, type Slot, SLOTS_AT, type Source } from '@online-classes/contract';
import type { OpenLink } from '../adapters/liveClass/link';

interface Signal {
  description?: RTCSessionDescriptionInit;
  candidate?: RTCIceCandidateInit;
}

type FromServer =
  | { kind: 'welcome' }
  | { kind: 'send'; link: number; source: Source }
  | { kind: 'receive'; link: number; slot: Slot }
  | { kind: 'signal'; link: number; signal: Signal }
  | { kind: 'unlink'; link: number };

/** The other half of the stand-in media server: a direct connection for each feed and viewer, with no STUN server. */
export const standInLink: OpenLink = ({ webRtc, channel, onReady, onReceived, onLost }) => {
  const connections = new Map<number, RTCPeerConnection>();
  const arriving = new Map<number, [Slot, MediaStream]>();
  const sent = new Map<Source, MediaStream | null>();
  let quality: Quality = 'high';
  let inTurn: Promise<unknown> = Promise.resolve();

  const signal = (link: number, content: Signal) => channel.send({ kind: 'signal', link, signal: content });

  function report() {
    const shown = [...arriving.values()].filter(([slot]) => SLOTS_AT[quality].includes(slot));
    onReceived(Object.fromEntries(shown), quality);
  }

  function open(link: number) {
    const connection = new webRtc.RTCPeerConnection({ iceServers: [] });
    connection.addEventListener(
      'icecandidate',
      ({ candidate }) => candidate && signal(link, { candidate: candidate.toJSON() }),
    );
    connections.set(link, connection);
    return connection;
  }

  async function describe(link: number, description: RTCSessionDescriptionInit) {
    // Sent first, so that no candidate can overtake it.
    signal(link, { description });
    await connections.get(link)?.setLocalDescription(description);
  }

  async function follow(message: FromServer) {
    if (channel.signal.aborted) return;
    if (message.kind === 'welcome') return onReady();
    const { link } = message;
    const connection =
      message.kind === 'send' || message.kind === 'receive' ? open(link) : connections.get(link);
    if (!connection) return;

    if (message.kind === 'send') {
      const track = sent.get(message.source)?.getTracks()[0];
      if (!track) return;
      connection.addTransceiver(track, { direction: 'sendonly' });
      await describe(link, await connection.createOffer());
    } else if (message.kind === 'receive') {
      connection.addEventListener('track', ({ track }) => {
        arriving.set(link, [message.slot, new webRtc.MediaStream([track])]);
        report();
      });
    } else if (message.kind === 'signal') {
      const { description, candidate } = message.signal;
      if (candidate) await connection.addIceCandidate(candidate);
      if (description) await connection.setRemoteDescription(description);
      if (description?.type === 'offer') await describe(link, await connection.createAnswer());
    } else {
      connection.close();
      connections.delete(link);
      arriving.delete(link);
      report();
    }
  }

  channel.onMessage((payload) => {
    inTurn = inTurn.then(() => follow(payload as FromServer)).catch(onLost);
  });
  channel.signal.addEventListener('abort', () => connections.forEach((connection) => connection.close()));

  return {
    send(source, stream) {
      sent.set(source, stream);
      channel.send({ kind: 'sending', source, on: stream !== null });
    },
    limitQuality(limit) {
      quality = limit;
      report();
    },
  };
};
