import { createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { link, mkdir, readFile, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import send from '@fastify/send';
import { FILE_URL_LIFETIME_MS, SECOND } from '@online-classes/contract';
import { create as contentDisposition } from 'content-disposition';
import type { FileStore } from '../src/core/fileStore';
import { ignoring } from './ignoring';

/** What a URL allows. It travels in the URL, signed. */
type Grant = { key: string } & (
  { method: 'PUT'; size: number } | { method: 'GET'; name: string; type: string }
);

interface SignedRequest {
  Querystring: { grant?: unknown; signature?: unknown };
}

const PATH = '/transfer';

/** Servers that share the folder share the secret. Linking is atomic, so they agree even if they start together. */
async function secretIn(root: string) {
  const [path, proposal] = [join(root, 'url-secret'), join(root, randomUUID())];
  await mkdir(root, { recursive: true, mode: 0o700 });
  await writeFile(proposal, randomBytes(32), { mode: 0o600, flush: true });
  await link(proposal, path).catch(ignoring('EEXIST'));
  await rm(proposal);
  return readFile(path);
}

/** Keeps files under `root`, an absolute path, and serves their URLs from our own server. */
export async function diskStore(root: string): Promise<FileStore> {
  const secret = await secretIn(root);
  const signatureOf = (grant: string) => createHmac('sha256', secret).update(grant).digest();

  function urlFor(allowed: Grant, now: string) {
    const until = Date.parse(now) + FILE_URL_LIFETIME_MS;
    const grant = Buffer.from(JSON.stringify({ ...allowed, until })).toString('base64url');
    return `${PATH}?grant=${grant}&signature=${signatureOf(grant).toString('base64url')}`;
  }

  function grantOf({ grant, signature }: SignedRequest['Querystring'], now: number) {
    if (typeof grant !== 'string' || typeof signature !== 'string') return undefined;
    const [given, expected] = [Buffer.from(signature, 'base64url'), signatureOf(grant)];
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) return undefined;
    const allowed = JSON.parse(Buffer.from(grant, 'base64url').toString()) as Grant & { until: number };
    return now < allowed.until ? allowed : undefined;
  }

  const sizeOf = async (key: string) => (await stat(join(root, key)).catch(ignoring('ENOENT')))?.size;

  /** A key never holds part of a file. */
  async function write(key: string, content: Readable) {
    const path = join(root, key);
    const partial = `${path}.${randomUUID()}`;
    try {
      // Inside the pipeline, so that a source that fails while the folder is being made is heard.
      await pipeline(content, async (chunks) => {
        await mkdir(dirname(path), { recursive: true });
        await pipeline(chunks, createWriteStream(partial, { flush: true }));
      });
      await rename(partial, path);
    } finally {
      await rm(partial, { force: true });
    }
  }

  const routes: FileStore['routes'] = (http, { now }, done) => {
    http.removeAllContentTypeParsers();
    http.addContentTypeParser('*', (_request, _body, leaveUnread) => leaveUnread(null));

    http.put<SignedRequest>(PATH, async (request, reply) => {
      const grant = grantOf(request.query, now());
      // Node reads exactly Content-Length bytes, and fails the stream if fewer come.
      if (grant?.method !== 'PUT' || request.headers['content-length'] !== String(grant.size))
        return reply.status(403).send();
      try {
        await write(grant.key, request.raw);
      } catch (error) {
        ignoring('ECONNRESET')(error);
        reply.status(400);
      }
      return reply.send();
    });

    http.get<SignedRequest>(PATH, async (request, reply) => {
      const grant = grantOf(request.query, now());
      if (grant?.method !== 'GET') return reply.status(403).send();
      const { statusCode, headers, stream } = await send(request.raw, grant.key, { root });
      return reply
        .status(statusCode)
        .headers(headers)
        .headers({
          'content-type': grant.type,
          'content-disposition': contentDisposition(grant.name),
          'cache-control': `private, max-age=${FILE_URL_LIFETIME_MS / SECOND}`,
          'x-content-type-options': 'nosniff',
          'content-security-policy': "sandbox; default-src 'none'",
        })
        .send(stream);
    });
    done();
  };

  return {
    routes,
    write,
    sizeOf,
    freeBytes: () => statfs(root).then(({ bavail, bsize }) => bavail * bsize),
    uploadTarget: (key, size, now) =>
      Promise.resolve({
        url: urlFor({ method: 'PUT', key, size }, now),
        headers: { 'content-type': 'application/octet-stream' },
      }),
    downloadUrl: (key, { name, type }, now) =>
      Promise.resolve(urlFor({ method: 'GET', key, name, type }, now)),
    read: (key, range) => Promise.resolve(createReadStream(join(root, key), range)),
    async move(from, to) {
      if ((await sizeOf(from)) === undefined) return false;
      await mkdir(dirname(join(root, to)), { recursive: true });
      return (await rename(join(root, from), join(root, to)).then(() => true, ignoring('ENOENT'))) ?? false;
    },
    removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
  };
}
