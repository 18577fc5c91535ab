import swagger from '@fastify/swagger';
import { type Endpoint, ErrorReply } from '@online-classes/contract';
import { pickBy } from 'es-toolkit';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };
import { SESSION_COOKIE } from './authentication';

export function schemaOf(endpoint: Endpoint): FastifySchema {
  const { feature, name, summary, roles, params, query, body, reply } = endpoint;
  return {
    operationId: `${feature}.${name}`,
    tags: [feature],
    summary,
    description: typeof roles === 'string' ? undefined : `For: ${roles.join(', ')}.`,
    security: roles === 'public' ? [] : [{ bearer: [] }, { cookie: [] }],
    ...pickBy({ params, querystring: query, body }, Boolean),
    response: { 200: reply, default: ErrorReply },
  };
}

export async function serveOpenApi(api: FastifyInstance) {
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Online Classes', version: manifest.version },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer' },
          cookie: { type: 'apiKey', in: 'cookie', name: SESSION_COOKIE },
        },
      },
    },
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
