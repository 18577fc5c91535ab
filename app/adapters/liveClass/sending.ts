import { type ClientSignal, SECOND, type Source } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import type { Connection } from './connection';

/** With packet headers, sound takes 50 kbit/s. The screen brings that to 210, and the camera to 300 or 690. */
const ENCODINGS: Record<Source, RTCRtpEncodingParameters[]> = {
  microphone: [{ maxBitrate: 24_000 }],
  camera: [
    { rid: 'l', scaleResolutionDownBy: 2, maxBitrate: 80_000 },
    { rid: 'h', scaleResolutionDownBy: 1, maxBitrate: 450_000 },
  ],
  screen: [{ maxBitrate: 150_000, maxFramerate: 5 }],
};

/** A busy device then drops frames and not pixels, since the camera may be showing a board. Not every browser can. */
function keepResolution(sender: RTCRtpSender) {
  // Not a copy: a phone's library translates the value for native code in the object's own `toJSON`.
  const parameters = sender.getParameters();
  parameters.degradationPreference = 'maintain-resolution';
  return sender.setParameters(parameters);
}

/** Publishes each of this device's sources on a connection of its own. */
export function startSending(
  tell: (signal: ClientSignal) => void,
  connect: () => Connection,
  inTurn: (step: () => unknown) => void,
) {
  const connections = new Map<number, Connection>();
  const current = new Map<Source, { publication: number; stream: MediaStream }>();
  let serial = 0;

  async function set(source: Source, stream: MediaStream | null) {
    // Its connection stays open until the server has moved the viewers off it.
    if (current.delete(source)) tell({ kind: 'unpublish', source });
    const track = stream?.getTracks()[0];
    if (!stream || track?.readyState !== 'live') return;

    const [publication, connection] = [++serial, connect()];
    connections.set(publication, connection);
    current.set(source, { publication, stream });
    const { sender } = connection.peer.addTransceiver(track, {
      direction: 'sendonly',
      sendEncodings: ENCODINGS[source],
    });
    const offer = await connection.peer.createOffer();
    tell({ kind: 'publish', publication, source, sdp: offer.sdp ?? '' });
    await connection.peer.setLocalDescription(offer);
    if (track.kind === 'video') await keepResolution(sender).catch(noop);
  }

  return {
    set,
    complete: (publication: number, sdp: string) =>
      connections.get(publication)?.peer.setRemoteDescription({ type: 'answer', sdp }),
    drop(publication: number) {
      connections.get(publication)?.close();
      connections.delete(publication);
      // A source that is still on a second later was not meant to end.
      async function publishAgain() {
        for (const [source, sent] of [...current])
          if (sent.publication === publication) await set(source, sent.stream);
      }
      setTimeout(() => inTurn(publishAgain), SECOND);
    },
  };
}
