import { Refusal, SECOND, system } from '@online-classes/contract';
import { withTimeout } from 'es-toolkit';
import { sql } from 'kysely';
import type { Feature } from './feature';
import type { Draining } from './http/draining';
import { pruneOldRows } from './pruning';
import { publicRoute } from './route';

const OK = { status: 'ok' } as const;
const PROBE_TIMEOUT_MS = 3 * SECOND;

/** Whether a service answers a question in good time. */
export const answers = (ask: () => Promise<unknown>) =>
  withTimeout(ask, PROBE_TIMEOUT_MS).then(
    () => true,
    () => false,
  );

export const systemFeature = (draining: Draining): Feature => ({
  routes: [
    publicRoute(system.health, () => OK),

    publicRoute(system.ready, async ({ db }) => {
      if (draining.hasBegun() || !(await answers(() => sql`select 1`.execute(db))))
        throw new Refusal('not_ready');
      return OK;
    }),
  ],
  sweeps: [pruneOldRows],
});
