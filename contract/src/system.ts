import * as z from 'zod';
import { feature } from './core/endpoint';

const Ok = z.object({ status: z.literal('ok') });

/** Each of Sentry's clients works out this path from the address that `faultReportDsn` gives it. */
export const FAULT_REPORT_PATH = '/api/faults/api/1/envelope/';
export const faultReportDsn = (serverUrl: string) => `${serverUrl.replace('://', '://app@')}/api/faults/1`;

export interface Monitoring {
  dsn: string;
  /** A keyed hash of the user's id. The key never leaves the server. */
  pseudonym?: string;
}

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
    summary: 'Whether the app reports its faults, and under what pseudonym',
    method: 'GET',
    path: '/me/monitoring',
    roles: 'signedIn',
    reply: z.object({ monitoring: z.object({ pseudonym: z.string() }).nullable() }),
  },
});
