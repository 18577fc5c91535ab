import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_MS = 50;

export type Draining = ReturnType<typeof createDraining>;

export function createDraining(http: FastifyInstance) {
  let begun = false;
  return {
    hasBegun: () => begun,

    /** Says "not ready" until `notice` is over, so that a load balancer can look away, then finishes what is in hand and closes. */
    drain: async (notice: Promise<void>) => {
      begun = true;
      await notice;
      // Node closes only the connections that are idle now, and would keep the others open after their replies.
      const closer = setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_MS);
      await http.close().finally(() => clearInterval(closer));
    },
  };
}
