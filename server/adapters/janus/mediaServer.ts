import { ClientSignal, type ServerSignal } from '@online-classes/contract';
import { mapValues, sortBy, sumBy } from 'es-toolkit';
import type {
  Clock,
  MediaConnection,
  MediaParticipant,
  MediaServer,
  Recorder,
} from '../../src/core/services';
import { createGateway, type JanusRoom } from './gateway';
import { createPublications } from './publications';
import { subscribe } from './subscription';
import { TURN_LIFETIME_MS, turnServer, type TurnSettings } from './turn';

export interface JanusSettings {
  /** Each Janus server's WebSocket address and the recorder beside it, by a name that lasts. */
  servers: Record<string, { url: string; recorder: Recorder }>;
  secret: string;
  turn?: TurnSettings;
  clock: Clock;
}

/** A room's id names its Janus, so every backend finds it with nothing more to look up. */
const roomIdOf = (server: string, classId: string) => `${server}/${classId}`;

function partsOf(roomId: string) {
  const [server = '', classId = ''] = roomId.split('/');
  return { server, classId };
}

async function seat(
  room: JanusRoom,
  participant: MediaParticipant,
  { turn, clock }: JanusSettings,
): Promise<MediaConnection> {
  const send: (signal: ServerSignal) => void = participant.send;
  const sendRelays = () =>
    send({ kind: 'relays', iceServers: turn ? [turnServer(turn, participant.seatId, clock.now())] : [] });

  sendRelays();
  const subscription = await subscribe(room, send, participant.onLost);
  const publications = createPublications(room, participant, send);
  const renewal = setInterval(sendRelays, TURN_LIFETIME_MS / 2);

  return {
    receive(payload) {
      const signal = ClientSignal.parse(payload);
      switch (signal.kind) {
        case 'answer':
          return subscription.answer(signal.sdp);
        case 'quality':
          return subscription.setQuality(signal.quality);
        case 'publish':
          return publications.publish(signal);
        case 'unpublish':
          return publications.unpublish(signal.source);
      }
    },
    async follow({ granted, watching }) {
      await Promise.all([publications.grant(granted), subscription.watch(watching)]);
    },
    async close() {
      clearInterval(renewal);
      await Promise.all([publications.close(), subscription.close()]);
    },
  };
}

/** Clients never reach Janus's API. Every request to it is built here, which is what enforces a plan. */
export function janusMediaServer(settings: JanusSettings): MediaServer {
  const gateways = mapValues(settings.servers, ({ url }) => createGateway(url, settings.secret));

  function find(roomId: string) {
    const { server, classId } = partsOf(roomId);
    const gateway = gateways[server];
    if (!gateway) throw new Error(`No Janus server is named "${server}"`);
    return { gateway, classId };
  }

  return {
    async openRoom(classId, inUse) {
      const loadOn = (server: string) =>
        sumBy(inUse, ({ roomId, students }) => (partsOf(roomId).server === server ? students + 1 : 0));
      const failures: unknown[] = [];
      for (const [server, gateway] of sortBy(Object.entries(gateways), [([name]) => loadOn(name)])) {
        try {
          await gateway.room(classId);
          return roomIdOf(server, classId);
        } catch (error) {
          failures.push(error);
        }
      }
      throw new AggregateError(failures, 'No Janus server could open a room');
    },
    async closeRoom(roomId) {
      const { gateway, classId } = find(roomId);
      await gateway.destroyRoom(classId);
    },
    async connect(participant) {
      const { gateway, classId } = find(participant.roomId);
      return seat(await gateway.room(classId), participant, settings);
    },
    pings: mapValues(gateways, ({ ping }) => ping),
    recorderOf: (roomId) => settings.servers[partsOf(roomId).server]?.recorder ?? null,
    close() {
      for (const gateway of Object.values(gateways)) gateway.close();
    },
  };
}
