import { type IceServer, SECOND } from '@online-classes/contract';
import type { LinkNeeds } from './link';

const CONNECT_WITHIN_MS = 15 * SECOND;

/** WebRTC takes half a minute to give up, as after a change of network. Joining again takes a second. */
const RECOVER_WITHIN_MS = 3 * SECOND;

export type Connection = ReturnType<typeof openConnection>;

/** A connection to Janus, which counts as lost when it does not come up or does not stay up. */
export function openConnection({ webRtc, channel: { signal }, onLost }: LinkNeeds, iceServers: IceServer[]) {
  const peer = new webRtc.RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  let patience = setTimeout(onLost, CONNECT_WITHIN_MS);

  function watch() {
    if (peer.connectionState === 'connecting') return;
    clearTimeout(patience);
    if (peer.connectionState === 'disconnected') patience = setTimeout(onLost, RECOVER_WITHIN_MS);
    if (peer.connectionState === 'failed') onLost();
  }

  function close() {
    clearTimeout(patience);
    peer.removeEventListener('connectionstatechange', watch);
    signal.removeEventListener('abort', close);
    peer.close();
  }

  peer.addEventListener('connectionstatechange', watch);
  signal.addEventListener('abort', close);
  return { peer, close };
}
