import { coalesced, events, Refusal, SOCKET_HEARTBEAT_MS, SOCKET_REFUSED } from '@online-classes/contract';
import type { WebSocket } from '@fastify/websocket';
import { newContext, type Runtime } from '../context';
import type { Feature } from '../feature';
import { ownRows, route, socketRoute } from '../route';
import { type Reader, readEvents } from './store';

interface SocketReader extends Reader {
  socket: WebSocket;
}

/** The WebSocket and polling, which read the same cursor. */
export function eventsFeature(runtime: Runtime): Feature {
  const readersByUser = new Map<string, Set<SocketReader>>();
  const due = new Set<SocketReader>();

  const flush = coalesced(async () => {
    const readers = [...due];
    due.clear();
    if (readers.length === 0) return;
    const batches = await readEvents(newContext(runtime), readers);
    readers.forEach((reader, index) => {
      const batch = batches[index];
      if (!batch) return reader.socket.close(SOCKET_REFUSED);
      reader.cursor = batch.cursor;
      reader.socket.send(JSON.stringify(batch));
    });
  });

  async function wake(userIds: string[] | 'all') {
    for (const id of userIds === 'all' ? readersByUser.keys() : userIds) {
      readersByUser.get(id)?.forEach((reader) => due.add(reader));
    }
    // Cursors have not moved, so the next heartbeat delivers what a failure here did not.
    await flush().catch((error: unknown) => runtime.log.warn(error, 'Could not read events for sockets'));
  }
  runtime.signals.on('users', (userIds) => void wake(userIds));

  return {
    routes: [
      route(events.poll, {
        authorize: ownRows,
        async handle(ctx, { sessionId }, { query }) {
          const [batch] = await readEvents(ctx, [{ sessionId, cursor: query.after }]);
          if (!batch) throw new Refusal('not_signed_in');
          return batch;
        },
      }),
      socketRoute(events.socket, {
        authorize: ownRows,
        open(socket, { id, sessionId }, { query }) {
          const reader = { socket, sessionId, cursor: query.after };
          const readers = readersByUser.get(id) ?? new Set();
          readersByUser.set(id, readers.add(reader));
          socket.on('close', () => {
            readers.delete(reader);
            if (readers.size === 0) readersByUser.delete(id);
          });
          void wake([id]);
        },
      }),
    ],
    sweeps: [{ name: 'events.heartbeat', everyMs: SOCKET_HEARTBEAT_MS, run: () => wake('all') }],
  };
}
