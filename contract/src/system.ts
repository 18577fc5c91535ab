import * as z from 'zod';
import { feature } from './core/endpoint';

const Ok = z.object({ status: z.literal('ok') });

export const Monitoring = z.object({
  /** Sentry's address. */
  dsn: z.string(),
  /** A keyed hash of the user's id. The key never leaves the server. */
  pseudonym: z.string().optional(),
});
export type Monitoring = z.infer<typeof Monitoring>;

export const system = feature('system', {
  health: {
    summary: 'Whether the process is alive',
    method: 'GET',
    path: '/health',
    roles: 'public',
    reply: Ok,
  },
  ready: {
    summary: 'Whether to send requests here: the database answers, and the server is not stopping',
    method: 'GET',
    path: '/ready',
    roles: 'public',
    reply: Ok,
  },
  monitoring: {
    summary: 'Where the app reports its faults, if anywhere',
    method: 'GET',
    path: '/me/monitoring',
    roles: 'signedIn',
    reply: z.object({ monitoring: Monitoring.nullable() }),
  },
});
