import type { FilePurpose } from '@online-classes/contract';
import type { FastifyInstance } from 'fastify';
import type { AliasableExpression } from 'kysely';
import type { Caller, Runtime } from './context';
import type { Job, Sweep } from './jobs';
import type { Route } from './route';

/** What a feature hands to the server. */
export interface Feature {
  routes: Route[];
  /** For what is not the app's own API, such as a page or another service's webhook. A body comes as bytes. */
  rawRoutes?: ((http: FastifyInstance, runtime: Runtime) => void)[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  /** For each purpose of file that it attaches, a scope that selects the `id` of the rows that a caller can see. */
  fileHolders?: Partial<Record<FilePurpose, (ctx: Caller) => AliasableExpression<{ id: string }>>>;
  /** Finishes what the feature holds in memory, before the database is closed. */
  close?: () => Promise<unknown>;
}
