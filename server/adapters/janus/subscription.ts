import {
  type Quality,
  type ServerSignal,
  type Slot,
  SLOTS,
  SLOTS_AT,
  VOICES,
} from '@online-classes/contract';
import { isEqual, noop } from 'es-toolkit';
import type { MediaPlan } from '../../src/core/services';
import type { JanusRoom } from './gateway';
import { ignoring } from '../ignoring';
import { checkedAnswer, withAudioResending } from './sdp';
import { VIDEO_ROOM_ERRORS } from './session';

/** How long the large camera picture may pause before the small one takes over. Janus's quarter second flaps. */
const FALLBACK_MICROSECONDS = 1_000_000;

/** A browser ignores a request for a key frame within 300 ms of the last one. */
const ASK_AGAIN_AFTER_MS = [400, 1500];

const substreamAt = (quality: Quality) => (quality === 'high' ? 1 : 0);
const midOf = (slot: Slot) => String(SLOTS.indexOf(slot));

/**
 * All that one device receives. Every slot is there from the start, filled by the room's placeholder, so that a
 * new feed is switched in with no word to the device. For 200 viewers that is ten times faster than a new offer.
 */
export async function subscribe(room: JanusRoom, send: (signal: ServerSignal) => void, onLost: () => void) {
  const handle = await room.session.attach({ onDown: onLost, onSubstream: checkSize });
  const connected: MediaPlan['watching'] = {};
  let wanted: MediaPlan['watching'] = {};
  let quality: Quality = 'high';
  let configured: Quality | undefined;
  let showing: Slot[] = [];
  let awaitingAnswer = false;
  let reminders: NodeJS.Timeout[] = [];

  /** A size changes only at a key frame, and Janus asks for one just once. */
  function checkSize(substream: number) {
    const askAgain = () =>
      void handle.ask({ request: 'configure', substream: substreamAt(quality) }).catch(noop);
    reminders.forEach(clearTimeout);
    if (substream !== substreamAt(quality))
      reminders = ASK_AGAIN_AFTER_MS.map((ms) => setTimeout(askAgain, ms));
  }

  function streamFor(slot: Slot, feed?: string) {
    return feed ? { feed, mid: '0' } : { feed: room.placeholder, mid: VOICES.includes(slot) ? '0' : '1' };
  }

  function passOnOffer({ sdp }: { sdp?: string }) {
    if (!sdp) return;
    awaitingAnswer = true;
    send({ kind: 'offer', sdp: withAudioResending(sdp) });
  }

  async function switchSlots(slots: Slot[], feeds = wanted) {
    if (awaitingAnswer || slots.length === 0) return;
    const streams = slots.map((slot) => ({ ...streamFor(slot, feeds[slot]), sub_mid: midOf(slot) }));
    const switched = await handle
      .ask({ request: 'switch', streams })
      .catch(ignoring(VIDEO_ROOM_ERRORS.noSuchFeed));
    if (!switched) {
      // One feed has ended since the plan was read. The next plan will say so, and the others need not wait for it.
      if (slots.length > 1) for (const slot of slots) await switchSlots([slot]);
      return;
    }
    for (const slot of slots) connected[slot] = feeds[slot];
    // A switch makes Janus forget that a picture was paused or made small.
    if (slots.some((slot) => !VOICES.includes(slot))) configured = undefined;
    // A feed that vanished while it was in a slot has closed the slot, and only a new offer opens it.
    passOnOffer(switched);
  }

  async function settle() {
    await switchSlots(SLOTS.filter((slot) => connected[slot] !== wanted[slot]));

    if (configured !== quality) {
      const size = { substream: substreamAt(quality), fallback: FALLBACK_MICROSECONDS };
      const streams = SLOTS.map((slot) => ({
        mid: midOf(slot),
        send: SLOTS_AT[quality].includes(slot),
        ...size,
      }));
      await handle.ask({ request: 'configure', streams });
      configured = quality;
    }

    const slots = SLOTS_AT[quality].filter((slot) => wanted[slot] && connected[slot] === wanted[slot]);
    if (!isEqual(slots, showing)) send({ kind: 'showing', slots });
    showing = slots;
  }

  await handle
    .ask({
      request: 'join',
      ptype: 'subscriber',
      room: room.name,
      autoupdate: false,
      streams: SLOTS.map((slot) => streamFor(slot)),
    })
    .then(passOnOffer, async (error: unknown) => {
      await handle.detach();
      throw error;
    });

  return {
    async answer(sdp: string) {
      if (!awaitingAnswer) throw new Error('An answer came to no offer');
      await handle.ask({ request: 'start' }, { type: 'answer', sdp: withAudioResending(checkedAnswer(sdp)) });
      awaitingAnswer = false;
      await settle();
    },
    watch(feeds: MediaPlan['watching']) {
      wanted = feeds;
      return settle();
    },
    async setQuality(chosen: Quality) {
      const shrinking = quality === 'high' && chosen !== 'high';
      quality = chosen;
      // Janus would go on with the large picture until the small one's next key frame, and choke the line meanwhile.
      if (shrinking) await switchSlots(['camera'], {});
      await settle();
    },
    close() {
      reminders.forEach(clearTimeout);
      return handle.detach();
    },
  };
}
