import { type ClientSignal, type Quality, type Slot, SLOTS } from '@online-classes/contract';
import { delay, pick } from 'es-toolkit';
import type { Connection } from './connection';
import type { LinkNeeds } from './link';
import { createQualityLadder } from './qualityLadder';
import { createSampler } from './sampler';

/** On a weak connection the class plays this far behind, which leaves time to fetch lost sound again. */
const WEAK_DELAY_MS = 1500;

/** Receives every slot on one connection, and asks for only as much as that connection carries. */
export function startReceiving(
  { webRtc, channel, onReady, onReceived, onLost }: LinkNeeds,
  connect: () => Connection,
) {
  const tell: (signal: ClientSignal) => void = channel.send;
  const ladder = createQualityLadder();
  const streams: Partial<Record<Slot, MediaStream>> = {};
  let peer: RTCPeerConnection | undefined;
  let showing: Slot[] = [];
  let asked: Quality = 'high';
  let conversing = false;

  const report = () => onReceived(pick(streams, showing), asked);

  function apply() {
    const target = ladder.isStrained() && !conversing ? WEAK_DELAY_MS : null;
    for (const receiver of peer?.getReceivers() ?? []) receiver.jitterBufferTarget = target;
    if (asked === ladder.quality()) return;
    asked = ladder.quality();
    tell({ kind: 'quality', quality: asked });
    report();
  }

  async function keepAdapting(connection: RTCPeerConnection) {
    const sampleOf = createSampler();
    while (!channel.signal.aborted) {
      ladder.observe(sampleOf(await connection.getStats(), showing.includes('microphone')));
      apply();
      await delay(ladder.nextLookInMs());
    }
  }

  function open() {
    const opened = connect().peer;
    opened.addEventListener(
      'connectionstatechange',
      () => opened.connectionState === 'connected' && onReady(),
    );
    keepAdapting(opened).catch(onLost);
    return opened;
  }

  return {
    async answer(sdp: string) {
      peer ??= open();
      await peer.setRemoteDescription({ type: 'offer', sdp });
      const answer = await peer.createAnswer();
      tell({ kind: 'answer', sdp: answer.sdp ?? '' });
      await peer.setLocalDescription(answer);
      for (const { mid, receiver } of peer.getTransceivers()) {
        const slot = SLOTS[Number(mid)];
        if (slot) streams[slot] ??= new webRtc.MediaStream([receiver.track]);
      }
    },
    show(slots: Slot[]) {
      showing = slots;
      report();
    },
    limitQuality(limit: Quality) {
      ladder.limitTo(limit);
      apply();
      report();
    },
    /** Someone who is speaking needs the answer at once, even if it crackles. */
    setConversing(on: boolean) {
      conversing = on;
    },
  };
}
