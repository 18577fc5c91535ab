import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Db } from '../db/database';

/** Measures `http`, and gives a separate server for Prometheus, so that no proxy rule can make the figures public. */
export function createMetricsServer(http: FastifyInstance, db: Db) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.1, 0.5, 1, 5],
    registers,
  });
  const sockets = new Gauge({ name: 'open_sockets', help: 'WebSockets open on this server', registers });
  const jobs = new Gauge({ name: 'jobs', help: 'Jobs of all servers', labelNames: ['state'], registers });

  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // The route's pattern, never the path, which can hold an id or a token.
    durations.observe({ method, route: routeOptions.url ?? 'other', status: statusCode }, elapsedTime / 1000);
    done();
  });

  async function countJobs() {
    jobs.reset();
    const { rows } = await sql<Record<string, number>>`
      select count(*) filter (where last_error is null and run_at <= now()) as due, count(last_error) as failed
      from graphile_worker.jobs
    `.execute(db);
    for (const [state, count] of Object.entries(rows[0] ?? {})) jobs.set({ state }, count);
  }

  const metrics = Fastify({ forceCloseConnections: true });
  metrics.get('/metrics', async (_, reply) => {
    sockets.set(http.websocketServer.clients.size);
    // The other figures matter most when the database is down.
    await countJobs().catch((error: unknown) => http.log.warn(error, 'Could not count jobs'));
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  http.addHook('onClose', () => metrics.close());
  return metrics;
}
