import * as z from 'zod';
import { feature } from './core/endpoint';
import { Done, Id, Instant } from './core/fields';
import { FilePurpose } from './fileRules';

export const ServerStatus = z.object({
  version: z.string(),
  databaseBytes: z.int(),
  storage: z.object({
    answers: z.boolean(),
    /** Null for a bucket, which has no fixed size. */
    freeBytes: z.int().nullable(),
    used: z.array(z.object({ purpose: FilePurpose, bytes: z.int() })),
  }),
  /** By kind, the jobs whose last try failed. */
  failedJobs: z.array(z.object({ name: z.string(), count: z.int(), lastAt: Instant })),
  /** The latest twenty. */
  failedRecordings: z.array(z.object({ id: Id, title: z.string(), startAt: Instant })),
  /** Null where no gateway is set. */
  payments: z.object({ lastWebhookAt: Instant.nullable() }).nullable(),
  mediaServers: z.array(z.object({ name: z.string(), answers: z.boolean() })),
});
export type ServerStatus = z.infer<typeof ServerStatus>;

export const status = feature('status', {
  get: {
    summary: 'How the server and the services around it are doing',
    method: 'GET',
    path: '/status-reports/current',
    roles: ['admin'],
    reply: ServerStatus,
  },
  retryJobs: {
    summary: 'Try every failed job again now',
    method: 'POST',
    path: '/failed-jobs/retry',
    roles: ['admin'],
    reply: Done,
  },
});
