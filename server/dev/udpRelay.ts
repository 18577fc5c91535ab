import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import { noop } from 'es-toolkit';
import { MEDIA_ADDRESS } from './privateNetwork';

const CANDIDATE_PORT = /(?<=a=candidate:.* )\d+(?= typ host)/g;

/** Stands between a device and Janus, whose description is `sdp`. What Janus sends goes on only if it is passed. */
export async function relayFor(
  sdp: string,
  fromJanus: (packet: Buffer, pass: (packet: Buffer) => void) => void,
) {
  const janusPort = Number(sdp.match(CANDIDATE_PORT)?.[0]);
  const socket = createSocket({ type: 'udp4', recvBufferSize: 1 << 20 }).on('error', noop);
  let device: RemoteInfo | undefined;
  const pass = (packet: Buffer) => device && socket.send(packet, device.port, device.address);

  socket.on('message', (packet, sender) => {
    if (sender.port === janusPort) return fromJanus(packet, pass);
    // A device tries from each of its addresses, and the first is as good as any.
    device ??= sender;
    if (sender.port === device.port) socket.send(packet, janusPort, MEDIA_ADDRESS);
  });
  await once(socket.bind(0, MEDIA_ADDRESS), 'listening');
  const { port } = socket.address();

  return {
    /** Makes one of Janus's descriptions name the relay instead. */
    divert: (description: string) => description.replace(CANDIDATE_PORT, String(port)),
    close() {
      device = undefined;
      socket.close();
    },
  };
}
