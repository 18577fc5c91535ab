import { createHmac } from 'node:crypto';
import { FaultReport, PSEUDONYM_PREFIX, Refusal, SECOND, SENTRY_OPTIONS } from '@online-classes/contract';
import { type Event, parseEnvelope } from '@sentry/core';
import {
  defaultStackParser,
  linkedErrorsIntegration,
  makeNodeTransport,
  NodeClient,
  Scope,
} from '@sentry/node';
import manifest from '../package.json' with { type: 'json' };
import type { Database } from '../src/core/db/database';
import { minuteCounter } from '../src/core/http/limits';
import type { Monitor } from '../src/core/services';

/** A database that is down in the middle of a test would otherwise spend a month's quota in seconds. */
const REPEATS_PER_MINUTE = 5;
/** Devices report with no session, so anyone could make up faults that all differ. */
const DEVICE_REPORTS_PER_MINUTE = 20;

/** Whatever else an envelope holds is dropped, such as a screenshot or a dump of memory. */
function reportIn(envelope: Uint8Array) {
  try {
    const [, items] = parseEnvelope(envelope);
    const event = items.find(([{ type }]) => type === 'event')?.[1];
    if (event === undefined) return undefined;
    // An item that states its length, as the native clients' do, is left as bytes.
    return FaultReport.parse(event instanceof Uint8Array ? JSON.parse(Buffer.from(event).toString()) : event);
  } catch {
    throw new Refusal('invalid_input');
  }
}

/** A client of its own and not `init`, which would instrument every request and query. */
export async function sentryMonitor({ db }: Database, dsn: string): Promise<Monitor> {
  const { pseudonymKey } = await db
    .selectFrom('installation')
    .select('pseudonymKey')
    .executeTakeFirstOrThrow();
  const pseudonymOf = (userId: string) =>
    PSEUDONYM_PREFIX + createHmac('sha256', pseudonymKey).update(userId).digest('hex').slice(0, 32);

  const client = new NodeClient({
    ...SENTRY_OPTIONS,
    dsn,
    release: `server@${manifest.version}`,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [linkedErrorsIntegration()],
  });
  client.init();
  const count = minuteCounter();

  return {
    pseudonymOf,
    report(error, { where, userId }) {
      if (count(where) > REPEATS_PER_MINUTE) return;
      const scope = new Scope().setTags({ where, code: (error as { code?: string }).code });
      if (userId) scope.setUser({ id: pseudonymOf(userId) });
      scope.setClient(client);
      scope.captureException(error);
    },
    passOn(envelope) {
      const report = reportIn(envelope);
      const thrown = report?.exception?.values.at(-1);
      if (!thrown) return;
      const fault = [report?.release, thrown.type, thrown.stacktrace?.frames.at(-1)?.function].join();
      if (count(fault) <= REPEATS_PER_MINUTE && count('devices') <= DEVICE_REPORTS_PER_MINUTE)
        client.sendEvent(report as Event);
    },
    async close() {
      await client.close(2 * SECOND);
    },
  };
}
