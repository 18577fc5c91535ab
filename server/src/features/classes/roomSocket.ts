import { type Dismissal, type RoomEvent, RoomRequest, SOCKET_REFUSED } from '@online-classes/contract';
import { attempt } from 'es-toolkit';
import type { WebSocket } from '@fastify/websocket';
import { newContext, type Runtime } from '../../core/context';
import type { MediaConnection, MediaServer } from '../../core/services';
import { transact } from '../../core/transaction';
import type { Rooms } from './rooms';
import { leaveSeat, takeSeat } from './seats';

const MAX_WAITING_MESSAGES = 200;
const CLOSE_BAD_MESSAGE = 1008;
const CLOSE_SERVER_FAULT = 1011;

export interface Admission {
  liveClass: { id: string; batchId: string };
  roomId: string;
  sessionId: string;
  mediaServer: MediaServer;
}

/** One participant's socket, from `hello` to leaving. Resolves once all that it held is given back. */
export function serveRoomSocket(runtime: Runtime, rooms: Rooms, socket: WebSocket, admission: Admission) {
  const { liveClass, roomId, sessionId, mediaServer } = admission;
  const toGiveBack: (() => unknown)[] = [];
  let media: MediaConnection | undefined;
  let maySpeak = false;

  // Steps run strictly in turn, so a close that overtakes the hello still undoes all that the hello did.
  let turn: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  function inTurn(step: () => unknown) {
    waiting += 1;
    turn = turn
      .then(step)
      .catch((error: unknown) => {
        runtime.log.warn(error, 'A live class socket failed');
        socket.close(CLOSE_SERVER_FAULT);
      })
      .finally(() => (waiting -= 1));
  }

  const send = (event: RoomEvent) => socket.send(JSON.stringify(event));

  // It does not wait for the socket to close, which a client could put off while it goes on watching.
  function dismiss(reason: Dismissal) {
    send({ type: 'dismissed', reason });
    socket.close(SOCKET_REFUSED);
    inTurn(giveBack);
  }

  async function giveBack() {
    const outcomes = await Promise.allSettled(toGiveBack.splice(0).map(async (undo) => await undo()));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }

  async function greet(token: string) {
    const claim = { id: token, classId: liveClass.id, sessionId };
    const seat = await transact(newContext(runtime), (tx) => takeSeat(tx, claim));
    if (!seat) return dismiss('no_access');
    toGiveBack.push(() => transact(newContext(runtime), (tx) => leaveSeat(tx, liveClass.id, seat.id)));

    const connection = await mediaServer.connect({
      roomId,
      seatId: seat.id,
      isHost: seat.isHost,
      send: (payload) => send({ type: 'media', payload }),
    });
    media = connection;
    const leaveRoom = rooms.enter(liveClass, {
      seatId: seat.id,
      userId: seat.userId,
      dismiss,
      show: (state) =>
        inTurn(async () => {
          if (socket.readyState !== socket.OPEN) return;
          const granted = state.speaker?.id === seat.userId;
          // The grant is in force before the client hears of it.
          if (granted !== maySpeak) await connection.setMaySpeak(granted);
          maySpeak = granted;
          send({ type: 'state', state });
        }),
    });
    toGiveBack.push(leaveRoom, () => connection.close());
  }

  async function receive(text: string) {
    if (socket.readyState !== socket.OPEN) return;
    const [, request] = attempt(() => RoomRequest.parse(JSON.parse(text)));
    if (request?.type === 'hello' && !media) await greet(request.token);
    else if (request?.type === 'media' && media) await media.receive(request.payload);
    else socket.close(CLOSE_BAD_MESSAGE);
  }

  socket.on('message', (data: Buffer) => {
    if (waiting > MAX_WAITING_MESSAGES) socket.close(CLOSE_BAD_MESSAGE);
    else inTurn(() => receive(data.toString()));
  });

  return new Promise<void>((resolve) => {
    socket.on('close', () => {
      inTurn(giveBack);
      inTurn(resolve);
    });
  });
}
