import websocket from '@fastify/websocket';
import { SOCKET_HEARTBEAT_MS, SOCKET_MESSAGE_LIMIT_BYTES } from '@online-classes/contract';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from '@fastify/websocket';

export async function acceptSockets(http: FastifyInstance) {
  await http.register(websocket, {
    options: { maxPayload: SOCKET_MESSAGE_LIMIT_BYTES },
    // Clients reconnect by themselves, and waiting for a phone's goodbye could hold a shutdown for long.
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.terminate();
      this.websocketServer.close(() => done());
    },
  });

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
