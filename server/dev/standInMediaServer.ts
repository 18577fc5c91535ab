import { type Slot, SLOTS, Source } from '@online-classes/contract';
import * as z from 'zod';
import type { MediaConnection, MediaParticipant, MediaServer } from '../src/core/services';

const FromClient = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('sending'), source: Source, on: z.boolean() }),
  z.object({
    kind: z.literal('signal'),
    link: z.int(),
    signal: z.looseObject({ candidate: z.looseObject({ candidate: z.string() }).optional() }),
  }),
]);

interface Feed {
  sender: MediaParticipant;
  source: Source;
}

/** One feed on its way to one device. */
interface Link extends Feed {
  feed: string;
  viewer: MediaParticipant;
  slot: Slot;
}

/**
 * Carries no media itself. It introduces each sender to each viewer, and the devices connect directly. That suits
 * a few devices on one network, behind one server. Nothing is recorded.
 */
export function standInMediaServer({ loopbackOnly = false } = {}): MediaServer {
  const feeds = new Map<string, Feed>();
  const links = new Map<number, Link>();
  let serial = 0;

  function unlink(which: (link: Link) => boolean) {
    for (const [id, link] of links) {
      if (!which(link)) continue;
      links.delete(id);
      for (const end of [link.viewer, link.sender]) end.send({ kind: 'unlink', link: id });
    }
  }

  function connect(self: MediaParticipant): MediaConnection {
    const own = new Map<Source, string>();
    let granted: Source[] = [];

    function setSending(source: Source, on: boolean) {
      const before = own.get(source);
      if (before) {
        own.delete(source);
        feeds.delete(before);
        unlink(({ feed }) => feed === before);
      }
      if (on && granted.includes(source)) {
        const feed = `feed ${++serial}`;
        own.set(source, feed);
        feeds.set(feed, { sender: self, source });
      }
      if (own.get(source) !== before) self.onFeeds(Object.fromEntries(own));
    }

    function watch(slot: Slot, feed = '') {
      const fillsSlot = (link: Link) => link.viewer === self && link.slot === slot;
      unlink((link) => fillsSlot(link) && link.feed !== feed);
      const origin = feeds.get(feed);
      if (!origin || [...links.values()].some(fillsSlot)) return;
      links.set(++serial, { ...origin, feed, viewer: self, slot });
      self.send({ kind: 'receive', link: serial, slot });
      origin.sender.send({ kind: 'send', link: serial, source: origin.source });
    }

    self.send({ kind: 'welcome' });
    return {
      receive(payload) {
        const message = FromClient.parse(payload);
        if (message.kind === 'sending') return setSending(message.source, message.on);

        const link = links.get(message.link);
        const address = message.signal.candidate?.candidate;
        if (loopbackOnly && address !== undefined && !address.includes(' 127.0.0.1 ')) return;
        if (link?.sender === self) link.viewer.send(message);
        else if (link?.viewer === self) link.sender.send(message);
      },
      follow(plan) {
        granted = plan.granted;
        for (const source of Source.options) if (!granted.includes(source)) setSending(source, false);
        for (const slot of SLOTS) watch(slot, plan.watching[slot]);
      },
      close() {
        for (const source of Source.options) setSending(source, false);
        unlink(({ viewer }) => viewer === self);
      },
    };
  }

  return {
    openRoom: (classId) => Promise.resolve(`stand-in:${classId}`),
    closeRoom: () => Promise.resolve(),
    connect: (participant) => Promise.resolve(connect(participant)),
    pings: { 'stand-in': () => Promise.resolve() },
    recorderOf: () => null,
    close: () => undefined,
  };
}
