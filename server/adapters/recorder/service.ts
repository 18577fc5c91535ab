import { createHash, timingSafeEqual } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { ById, SECOND } from '@online-classes/contract';
import Fastify from 'fastify';
import { loggerOptions } from '../../src/core/logging';
import { localRecorder, prepare } from './local';

export const SECONDS_HEADER = 'x-recording-seconds';

/** Shorter than any proxy's patience. */
const ANSWER_WITHIN_MS = 20 * SECOND;

const digest = (text = '') => createHash('sha256').update(text).digest();

/**
 * Runs beside a Janus on another machine. The backend fetches from it, so it needs no database and no file store.
 * A GET answers 200 with the video, 202 while that is being made, and 204 if nothing was recorded.
 */
export function createRecorderService(root: string, secret: string) {
  const http = Fastify({ logger: loggerOptions(null, {}), forceCloseConnections: true });
  const stopping = new AbortController();
  const underWay = new Map<string, ReturnType<typeof prepare>>();

  http.addHook('onRequest', (request, reply, done) => {
    if (!timingSafeEqual(digest(request.headers.authorization), digest(`Bearer ${secret}`)))
      reply.status(401).send();
    else if (!ById.safeParse(request.params).success) reply.status(404).send();
    else done();
  });
  http.addHook('onClose', () => stopping.abort());

  http.get<{ Params: { id: string } }>('/recordings/:id', async ({ params: { id } }, reply) => {
    const work = underWay.get(id) ?? prepare(root, id, stopping.signal).finally(() => underWay.delete(id));
    underWay.set(id, work);
    const outcome = await Promise.race([work, pause(ANSWER_WITHIN_MS, 'working' as const, { ref: false })]);
    if (outcome === 'working') return reply.status(202).send();
    if (!outcome) return reply.status(204).send();
    const { size } = await stat(outcome.path);
    return reply
      .headers({ 'content-type': 'video/mp4', 'content-length': size, [SECONDS_HEADER]: outcome.seconds })
      .send(createReadStream(outcome.path));
  });

  http.delete<{ Params: { id: string } }>('/recordings/:id', async ({ params: { id } }, reply) => {
    await localRecorder(root).discard(id);
    return reply.status(204).send();
  });

  return http;
}
