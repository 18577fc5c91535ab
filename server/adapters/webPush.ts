import { SECOND } from '@online-classes/contract';
import { omit } from 'es-toolkit';
import { generateRequestDetails, generateVAPIDKeys } from 'web-push';
import type { Database } from '../src/core/db/database';
import type { PushSender } from '../src/core/services';

/** The origins of the push services behind Chrome and its relatives, Firefox, Edge and Safari. */
export const PUSH_SERVICES = [
  /^https:\/\/fcm\.googleapis\.com$/,
  /^https:\/\/updates\.push\.services\.mozilla\.com$/,
  /^https:\/\/[\w-]+\.notify\.windows\.com$/,
  /^https:\/\/[\w-]+\.push\.apple\.com$/,
];

const TIMEOUT_MS = 10 * SECOND;
const GONE = [404, 410];

interface Options {
  database: Database;
  /** A client chooses the address that we post to, so only these origins are ever contacted. */
  services: RegExp[];
  /** Our own, by which a push service knows who is sending. */
  host: string;
}

/** The first server to start makes the pair. */
async function lastingKeys({ db }: Database) {
  await db
    .insertInto('pushKeys')
    .values(generateVAPIDKeys())
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db.selectFrom('pushKeys').select(['publicKey', 'privateKey']).executeTakeFirstOrThrow();
}

export const isAtOneOf = (services: RegExp[], endpoint: string) =>
  services.some((service) => service.test(new URL(endpoint).origin));

export async function webPush({ database, services, host }: Options): Promise<PushSender> {
  const vapidDetails = { subject: `https://${host}`, ...(await lastingKeys(database)) };
  return {
    publicKey: vapidDetails.publicKey,
    knows: (endpoint) => isAtOneOf(services, endpoint),
    async send(token, message, lifetimeMs) {
      if (!isAtOneOf(services, token.endpoint)) return 'gone';
      const { method, headers, body } = generateRequestDetails(token, JSON.stringify(message), {
        vapidDetails,
        TTL: Math.ceil(lifetimeMs / SECOND),
        // At any lower urgency, a dozing Android phone hears of it only when it next wakes.
        urgency: 'high',
      });
      const response = await fetch(token.endpoint, {
        method,
        // Node 24's fetch adds its own length to one that is given, and the request is then refused.
        headers: omit(headers, ['Content-Length']),
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.ok) return 'sent';
      if (GONE.includes(response.status)) return 'gone';
      throw new Error(`${new URL(token.endpoint).host} answered ${response.status}`);
    },
  };
}
