import {
  type ClassDataMessage,
  type Dismissal,
  type RoomEvent,
  RoomRequest,
  SECOND,
  SOCKET_REFUSED,
} from '@online-classes/contract';
import { attempt, once } from 'es-toolkit';
import { throttle } from 'es-toolkit/compat';
import type { WebSocket } from '@fastify/websocket';
import { newContext, type Runtime } from '../../core/context';
import type { MediaConnection, MediaServer } from '../../core/services';
import { transact, type Tx } from '../../core/transaction';
import type { Rooms } from './rooms';
import type { SeatView } from './roomView';
import { leaveSeat, storeFeeds, takeSeat } from './seats';

const MAX_WAITING_MESSAGES = 200;
const CLOSE_BAD_MESSAGE = 1008;
const CLOSE_SERVER_FAULT = 1011;

export interface Admission {
  liveClass: { id: string; batchId: string };
  roomId: string;
  sessionId: string;
  isHost: boolean;
  mediaServer: MediaServer;
}

/** One participant's socket, from `hello` to leaving. Resolves once all that it held is given back. */
export function serveRoomSocket(runtime: Runtime, rooms: Rooms, socket: WebSocket, admission: Admission) {
  const { liveClass, roomId, sessionId, isHost, mediaServer } = admission;
  const toGiveBack: (() => unknown)[] = [];
  let media: MediaConnection | undefined;
  let unseen: SeatView | undefined;

  const isOpen = () => socket.readyState === socket.OPEN;
  const send = (event: RoomEvent) => socket.send(JSON.stringify(event));
  const write = <Result>(work: (tx: Tx) => Promise<Result>) => transact(newContext(runtime), work);
  const tellHost = throttle((message: ClassDataMessage) => rooms.tellHost(liveClass.id, message), SECOND);

  // Steps run strictly in turn, so a close that overtakes the hello still undoes all that the hello did.
  let turn: Promise<unknown> = Promise.resolve();
  function inTurn(step: () => unknown) {
    turn = turn.then(step).catch((error: unknown) => {
      runtime.log.warn(error, 'A live class socket failed');
      hangUp(CLOSE_SERVER_FAULT);
    });
  }

  // It does not wait for the socket to close, which a client could put off while it goes on watching.
  const hangUp = once((code: number) => {
    socket.close(code);
    inTurn(giveBack);
  });

  function dismiss(reason: Dismissal) {
    send({ type: 'dismissed', reason });
    hangUp(SOCKET_REFUSED);
  }

  /** In order, and each step whether or not the one before it failed. */
  async function giveBack() {
    const undo = toGiveBack.shift();
    if (undo) await Promise.resolve().then(undo).finally(giveBack);
  }

  async function catchUp() {
    if (!unseen || !isOpen()) return;
    const { state, plan } = unseen;
    unseen = undefined;
    // A grant is in force before the client hears of it.
    await media?.follow(plan);
    send({ type: 'state', state });
  }

  async function greet(seatId: string) {
    const claim = { id: seatId, classId: liveClass.id, sessionId, isHost };
    const seat = await write((tx) => takeSeat(tx, claim));
    if (!seat) return dismiss('no_access');
    toGiveBack.push(() => write((tx) => leaveSeat(tx, claim)));

    const connection = await mediaServer.connect({
      roomId,
      seatId,
      isHost,
      send: (payload) => send({ type: 'media', payload }),
      onFeeds: (feeds) =>
        inTurn(() => isOpen() && write((tx) => storeFeeds(tx, liveClass.id, seatId, feeds))),
      onLost: () => hangUp(CLOSE_SERVER_FAULT),
    });
    media = connection;
    const leaveRoom = await rooms.enter(liveClass, {
      seatId,
      userId: seat.userId,
      isHost,
      dismiss,
      hear: (message) => send({ type: 'data', message }),
      show(view) {
        unseen = view;
        inTurn(catchUp);
      },
    });
    // The media stops first, and the others hear of it last, when the seat is gone.
    toGiveBack.unshift(() => connection.close());
    toGiveBack.push(leaveRoom);
    // Before the next message, which may be the offer of a microphone that was already on.
    await catchUp();
  }

  async function receive(text: string) {
    if (!isOpen()) return;
    const [, request] = attempt(() => RoomRequest.parse(JSON.parse(text)));
    if (request?.type === 'hello' && !media) await greet(request.token);
    else if (request?.type === 'media' && media) await media.receive(request.payload);
    else if (request?.type === 'data' && media) tellHost(request.message);
    else hangUp(CLOSE_BAD_MESSAGE);
  }

  let waiting = 0;
  socket.on('message', (data: Buffer) => {
    waiting += 1;
    if (waiting > MAX_WAITING_MESSAGES) hangUp(CLOSE_BAD_MESSAGE);
    else inTurn(() => receive(data.toString()).finally(() => (waiting -= 1)));
  });

  return new Promise<void>((resolve) => {
    socket.on('close', () => {
      inTurn(giveBack);
      inTurn(resolve);
    });
  });
}
