import type { IceServer, ServerSignal } from '@online-classes/contract';
import { noop } from 'es-toolkit';
import { openConnection } from './connection';
import type { OpenLink } from './link';
import { startReceiving } from './receiving';
import { startSending } from './sending';

/** The device's end of a seat on Janus. All that it says goes through our own server. */
export const janusLink: OpenLink = (needs) => {
  const { channel, onLost } = needs;
  let iceServers: IceServer[] = [];

  // Every step waits its turn, and the first waits until the server has said which relays there are.
  let begin = noop;
  let turn: Promise<unknown> = new Promise<void>((resolve) => (begin = resolve));
  function inTurn(step: () => unknown) {
    turn = turn.then(() => channel.signal.aborted || step()).catch(onLost);
  }

  const connect = () => openConnection(needs, iceServers);
  const receiving = startReceiving(needs, connect);
  const sending = startSending(channel.send, connect, inTurn);

  channel.onMessage((payload) => {
    const signal = payload as ServerSignal;
    switch (signal.kind) {
      case 'relays':
        iceServers = signal.iceServers;
        return begin();
      case 'offer':
        return inTurn(() => receiving.answer(signal.sdp));
      case 'showing':
        return inTurn(() => receiving.show(signal.slots));
      case 'published':
        return inTurn(() => sending.complete(signal.publication, signal.sdp));
      case 'dropped':
        return inTurn(() => sending.drop(signal.publication));
    }
  });

  return {
    send: (source, stream) =>
      inTurn(() => {
        if (source === 'microphone') receiving.setConversing(stream !== null);
        return sending.set(source, stream);
      }),
    limitQuality: (limit) => inTurn(() => receiving.limitQuality(limit)),
  };
};
