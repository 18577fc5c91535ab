import * as z from 'zod';
import type { MediaParticipant, MediaServer } from '../src/core/services';

const FromClient = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('data'), message: z.unknown() }),
  z.object({
    kind: z.literal('signal'),
    peer: z.string(),
    /** Whether the sender is the publishing end of the link. */
    publishing: z.boolean(),
    signal: z.looseObject({ candidate: z.looseObject({ candidate: z.string() }).optional() }),
  }),
]);

interface Peer extends MediaParticipant {
  mayPublish: boolean;
}

/**
 * Carries no media itself. It introduces the teacher and the accepted student to everyone else, and the
 * devices connect directly. That suits a few devices on one network, behind one server.
 */
export function standInMediaServer({ loopbackOnly = false } = {}): MediaServer {
  const rooms = new Map<string, Map<string, Peer>>();

  function link(kind: 'link' | 'unlink', publisher: Peer, viewer: Peer) {
    if (!publisher.mayPublish) return;
    viewer.send({ kind, peer: publisher.seatId, publishing: false });
    publisher.send({ kind, peer: viewer.seatId, publishing: true });
  }

  function connect(participant: MediaParticipant) {
    const room = rooms.get(participant.roomId) ?? new Map<string, Peer>();
    const self: Peer = { ...participant, mayPublish: participant.isHost };
    const others = () => [...room.values()].filter((peer) => peer !== self);
    function linkBothWays(kind: 'link' | 'unlink') {
      for (const other of others()) {
        link(kind, self, other);
        link(kind, other, self);
      }
    }

    rooms.set(participant.roomId, room.set(self.seatId, self));
    self.send({ kind: 'welcome' });
    linkBothWays('link');

    return {
      receive(payload: unknown) {
        const message = FromClient.parse(payload);
        if (message.kind === 'data')
          return others()
            .find(({ isHost }) => isHost)
            ?.send(message);

        const other = room.get(message.peer);
        const address = message.signal.candidate?.candidate;
        if (!other || !(message.publishing ? self : other).mayPublish) return;
        if (loopbackOnly && address !== undefined && !address.includes(' 127.0.0.1 ')) return;
        other.send({ ...message, peer: self.seatId, publishing: !message.publishing });
      },
      setMaySpeak(maySpeak: boolean) {
        for (const other of others()) link('unlink', self, other);
        self.mayPublish = maySpeak;
        for (const other of others()) link('link', self, other);
      },
      close() {
        linkBothWays('unlink');
        room.delete(self.seatId);
      },
    };
  }

  return {
    openRoom: (classId) => Promise.resolve(`stand-in:${classId}`),
    closeRoom: (roomId) => Promise.resolve(void rooms.delete(roomId)),
    connect: (participant) => Promise.resolve(connect(participant)),
  };
}
