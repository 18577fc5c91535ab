import { setTimeout as pause } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_MS = 50;

export type Draining = ReturnType<typeof createDraining>;

export function createDraining(http: FastifyInstance) {
  let begun = false;
  return {
    hasBegun: () => begun,

    /** Says "not ready" for `noticeMs`, so that a load balancer can look away, then finishes what is in hand and closes. */
    drain: async (noticeMs = 0) => {
      begun = true;
      await pause(noticeMs);
      // Node closes only the connections that are idle now, and would keep the others open after their replies.
      const closer = setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_MS);
      await http.close().finally(() => clearInterval(closer));
    },
  };
}
