import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { escapeRegExp } from 'es-toolkit';
import ece from 'http_ece';
import { jwtVerify } from 'jose';

async function verifiedSender(authorization, audience) {
  const [, token, key] = /^vapid t=(.+), k=(.+)$/.exec(authorization);
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256' };
  const bytes = Buffer.from(key, 'base64url');
  await jwtVerify(token, await crypto.subtle.importKey('raw', bytes, algorithm, false, ['verify']), {
    audience,
    requiredClaims: ['exp', 'sub'],
  });
  return key;
}

/** A push service on loopback, with the browsers behind it: it checks each push's signature, and they decrypt it. */
export async function startPushService() {
  const browsers = new Map();
  const server = createServer(async (request, response) => {
    const browser = browsers.get(request.url);
    const body = await buffer(request);
    browser.requests += 1;
    if (browser.status === 201)
      browser.received.push({
        sender: await verifiedSender(request.headers.authorization, origin),
        ttl: Number(request.headers.ttl),
        message: JSON.parse(ece.decrypt(body, { version: 'aes128gcm', ...browser.secrets })),
      });
    response.writeHead(browser.status, browser.headers).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    pattern: new RegExp(`^${escapeRegExp(origin)}$`),
    /** `status` is what the service answers for this browser. It can be changed. */
    subscribe(status = 201, headers = {}) {
      const [path, privateKey, authSecret] = [`/${randomUUID()}`, createECDH('prime256v1'), randomBytes(16)];
      const keys = { p256dh: privateKey.generateKeys('base64url'), auth: authSecret.toString('base64url') };
      const token = { endpoint: origin + path, keys };
      const browser = {
        token,
        secrets: { privateKey, authSecret },
        status,
        headers,
        requests: 0,
        received: [],
      };
      browsers.set(path, browser);
      return browser;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
