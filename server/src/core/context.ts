import { type Role, toInstant } from '@online-classes/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/database';
import type { Memo } from './memo';
import type { Services } from './services';
import type { Signals } from './signals';

/** What lives as long as one server does. */
export interface Runtime {
  services: Services;
  signals: Signals;
  memo: Memo;
  log: FastifyBaseLogger;
  publicOrigin?: string;
}

/** One request, job or sweep. It reads the clock once. */
export interface Context extends Runtime {
  db: Db;
  now: string;
}

export interface SessionUser {
  id: string;
  role: Role | null;
  sessionId: string;
}

export interface Caller extends Context {
  user: SessionUser;
}

export const newContext = ({ services, signals, memo, log, publicOrigin }: Runtime): Context => ({
  services,
  signals,
  memo,
  log,
  publicOrigin,
  db: services.database.db,
  now: toInstant(services.clock.now()),
});
