import type { Job, Sweep } from './jobs';
import type { Route } from './route';

/** What a feature hands to the server. */
export interface Feature {
  routes: Route[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  /** Finishes what the feature holds in memory, before the database is closed. */
  close?: () => Promise<unknown>;
}
