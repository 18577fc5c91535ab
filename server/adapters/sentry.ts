import { createHmac } from 'node:crypto';
import { SECOND, SENTRY_OPTIONS } from '@online-classes/contract';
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

/** A client of its own and not `init`, which would instrument every request and query. */
export async function sentryMonitor({ db }: Database, dsn: string): Promise<Monitor> {
  const { pseudonymKey } = await db
    .selectFrom('installation')
    .select('pseudonymKey')
    .executeTakeFirstOrThrow();
  const pseudonymOf = (userId: string) =>
    createHmac('sha256', pseudonymKey).update(userId).digest('hex').slice(0, 32);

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
    dsn,
    pseudonymOf,
    report(error, { where, userId }) {
      if (count(where) > REPEATS_PER_MINUTE) return;
      const scope = new Scope().setTags({ where, code: (error as { code?: string }).code });
      if (userId) scope.setUser({ id: pseudonymOf(userId) });
      scope.setClient(client);
      scope.captureException(error);
    },
    async close() {
      await client.close(2 * SECOND);
    },
  };
}
