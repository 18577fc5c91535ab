import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import { Done, Refusal, SERVER_TIME_HEADER } from '@online-classes/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { WebSocket } from '@fastify/websocket';
import type * as z from 'zod';
import { type Caller, type Context, newContext, type Runtime } from '../context';
import type { Route } from '../route';
import { type Authentication, createAuthentication } from './authentication';
import type { Rates } from './limits';
import { schemaOf, serveOpenApi } from './openapi';

declare module 'fastify' {
  interface FastifyRequest {
    ctx: Context;
    caller: Caller;
    openSocket: (socket: WebSocket) => void;
  }
}

/** Below about three packets, compressing costs the server more than it saves the phone. */
const COMPRESS_FROM_BYTES = 4096;
/** Up to a page of a list, setting up a stream takes longer than the compressing. */
const COMPRESS_AT_ONCE_BYTES = 65_536;

const inputOf = ({ params, query, body }: FastifyRequest) => ({ params, query, body }) as never;

function addRoute(api: FastifyInstance, authentication: Authentication, rates: Rates, route: Route) {
  const { endpoint } = route;
  const address = { method: endpoint.method, url: endpoint.path, schema: schemaOf(endpoint) };
  const replyWith = (result: unknown) => (endpoint.reply === Done ? {} : result);

  // It runs before the body is read, so a caller with no session learns nothing else.
  async function onRequest(request: FastifyRequest) {
    request.caller = { ...request.ctx, user: await authentication.identify(request.ctx, request, endpoint) };
    rates.countRequest(request.caller.user, route.kind === 'socket');
  }

  switch (route.kind) {
    case 'public':
      return api.route({
        ...address,
        ...rates.forVisitors,
        async handler(request, reply) {
          const keepSessionInCookie = (token: string) =>
            authentication.keepInCookie(request.ctx, reply, token);
          const visitor = {
            ...request.ctx,
            keepSessionInCookie,
            userAgent: request.headers['user-agent'] ?? '',
          };
          return replyWith(await route.run(visitor, inputOf(request)));
        },
      });
    case 'guarded':
      return api.route({
        ...address,
        onRequest,
        handler: async (request) => replyWith(await route.run(request.caller, inputOf(request))),
      });
    case 'socket':
      return api.route({
        ...address,
        onRequest,
        async preHandler(request) {
          request.openSocket = await route.admit(request.caller, inputOf(request));
        },
        wsHandler(socket, request) {
          socket.on('close', rates.holdSocket(request.caller.user));
          request.openSocket(socket);
        },
        handler: () => Promise.reject(new Refusal('invalid_input')),
      });
  }
}

export async function serveApi(
  api: FastifyInstance,
  {
    runtime,
    routes,
    rates,
    publicOrigin,
  }: { runtime: Runtime; routes: Route[]; rates: Rates; publicOrigin?: string },
) {
  await api.register(cookie);
  await api.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    syncThreshold: COMPRESS_AT_ONCE_BYTES,
    encodings: ['gzip'],
    // A paper with formulas is compressed for every student. The default level takes twice as long to save a tenth.
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await serveOpenApi(api);

  api.setValidatorCompiler(validatorCompiler);
  // Parsing cuts a reply down to its schema, so a column that was selected by mistake never leaves.
  api.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  api.setNotFoundHandler(() => Promise.reject(new Refusal('no_such_endpoint')));

  for (const field of ['ctx', 'caller', 'openSocket']) api.decorateRequest(field);
  api.addHook('onRequest', (request, reply, done) => {
    request.ctx = newContext(runtime);
    reply.headers({ [SERVER_TIME_HEADER]: Date.parse(request.ctx.now), 'cache-control': 'no-store' });
    done();
  });

  const authentication = createAuthentication(publicOrigin);
  for (const route of routes) addRoute(api, authentication, rates, route);
}
