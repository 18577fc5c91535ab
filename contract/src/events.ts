import * as z from 'zod';
import { feature } from './core/endpoint';
import { SECOND } from './core/time';

export const EventBatch = z.object({
  /** Pass it as `after` to hear what follows. */
  cursor: z.int(),
  events: z.array(
    z.object({
      topic: z.array(z.string()),
      /** Many people got this event: refetch at a random moment within this time. */
      spreadMs: z.int(),
    }),
  ),
});
export type EventBatch = z.infer<typeof EventBatch>;

const After = z.object({ after: z.coerce.number<number>().int().min(0) });

export const events = feature('events', {
  poll: {
    summary: 'The topics that changed after a cursor',
    method: 'GET',
    path: '/events',
    roles: 'signedIn',
    query: After,
    reply: EventBatch,
  },
  socket: {
    summary: 'A WebSocket that sends each batch of changes as it happens',
    method: 'GET',
    path: '/events/socket',
    roles: 'signedIn',
    query: After,
    reply: EventBatch,
  },
});

/** The server speaks on every socket at least this often, so that a client can tell a dead one from a quiet one. */
export const SOCKET_HEARTBEAT_MS = 20 * SECOND;

export const SOCKET_MESSAGE_LIMIT_BYTES = 64 * 1024;

/** The close code of a socket whose user has lost the right to it. */
export const SOCKET_REFUSED = 4403;
