import { system } from '@online-classes/contract';
import { sql } from 'kysely';
import type { Feature } from './feature';
import { publicRoute } from './route';

export const systemFeature: Feature = {
  routes: [
    publicRoute(system.health, async ({ db }) => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    }),
  ],
};
