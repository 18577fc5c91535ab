import { createServer as createHttpServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { createServer as createViteServer } from 'vite';

const inApp = (path: string) => fileURLToPath(new URL(`../../app/${path}`, import.meta.url));

/** Serves the app's dev entry point from source, with hot reloading, on the API's own port. */
export async function serveSource(http: FastifyInstance) {
  // Fastify claims every WebSocket on its port. Vite's are passed to this server, which never listens.
  const hotReload = createHttpServer();
  const vite = await createViteServer({
    root: inApp('dev'),
    configFile: inApp('vite.config.mts'),
    logLevel: 'warn',
    server: { middlewareMode: true, ws: { server: hotReload } },
  });

  const apiUpgrades = http.server.listeners('upgrade');
  http.server.removeAllListeners('upgrade').on('upgrade', (request, ...rest) => {
    if (request.url?.startsWith('/api/'))
      for (const upgrade of apiUpgrades) upgrade.call(http.server, request, ...rest);
    else hotReload.emit('upgrade', request, ...rest);
  });

  http.setNotFoundHandler((request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });
  http.addHook('preClose', () => vite.close());
}
