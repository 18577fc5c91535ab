import websocket from '@fastify/websocket';
import { SOCKET_HEARTBEAT_MS, SOCKET_MESSAGE_LIMIT_BYTES } from '@online-classes/contract';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from '@fastify/websocket';
import { type Limits, minuteCounter } from './limits';

const CLOSE_POLICY_VIOLATION = 1008;

export async function acceptSockets(http: FastifyInstance, limits: Limits) {
  await http.register(websocket, {
    options: { maxPayload: SOCKET_MESSAGE_LIMIT_BYTES },
    errorHandler(error, socket, request) {
      // A message that is too large or malformed is the sender's fault, and `ws` has already closed on it.
      if ('code' in error && String(error.code).startsWith('WS_ERR_')) return;
      request.log.error(error, 'A socket failed');
      socket.terminate();
    },
    // Clients reconnect by themselves, and waiting for a phone's goodbye could hold a shutdown for long.
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.terminate();
      this.websocketServer.close(() => done());
    },
  });

  const count = minuteCounter();
  function countMessage(this: WebSocket) {
    if (count(this) > limits.messagesPerSocket) this.close(CLOSE_POLICY_VIOLATION, 'too_many_requests');
  }
  http.websocketServer.on('connection', (socket) => socket.on('message', countMessage));

  // A phone that loses its signal closes nothing, so a socket that misses a ping is ended here.
  const awaitingPong = new WeakSet<WebSocket>();
  const timer = setInterval(() => {
    for (const socket of http.websocketServer.clients) {
      if (awaitingPong.has(socket)) {
        socket.terminate();
      } else {
        awaitingPong.add(socket);
        socket.once('pong', () => awaitingPong.delete(socket)).ping();
      }
    }
  }, SOCKET_HEARTBEAT_MS);
  http.addHook('onClose', () => clearInterval(timer));
}
