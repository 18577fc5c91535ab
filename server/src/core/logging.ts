import { scrubbed } from '@online-classes/contract';
import { mapValues, pick, pickBy } from 'es-toolkit';
import type { FastifyServerOptions } from 'fastify';
import type { Monitor } from './services';

export interface LogOptions {
  logLevel?: 'info' | 'warn' | 'silent';
  /** Standard output by default. */
  logStream?: { write: (line: string) => void };
}

const PINO_ERROR_LEVEL = 50;
const DEEPEST_CAUSE = 4;

/** Left out is all else that an error carries, such as PostgreSQL's `detail`, which holds a row's values. */
const HARMLESS_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'statusCode'];

function described(error: unknown, depth = 0): Record<string, unknown> | undefined {
  if (!(error instanceof Error) || depth > DEEPEST_CAUSE) return undefined;
  return {
    type: error.name,
    message: scrubbed(error.message),
    ...pick(error as unknown as Record<string, unknown>, HARMLESS_FIELDS),
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ +at .*/gm)
      ?.join('\n'),
    cause: described(error instanceof AggregateError ? error.errors[0] : error.cause, depth + 1),
  };
}

/** Reads any of `(message)`, `(error, message?)` and `({ err, userId, ...facts }, message?)`. */
function entryOf([first, second]: unknown[]) {
  const [details, message] = typeof first === 'string' ? [{}, first] : [first, second];
  const { err, userId, ...facts } = (
    details instanceof Error ? { err: details } : { ...(details as object) }
  ) as {
    err?: unknown;
    userId?: string;
  } & Record<string, unknown>;
  return {
    err,
    userId,
    facts,
    message: scrubbed(typeof message === 'string' ? message : 'Something failed'),
  };
}

/** Objects are dropped whole, since Fastify passes its request, with the address and the signed URL. */
const plainFacts = (facts: Record<string, unknown>) =>
  mapValues(
    pickBy(facts, (value) => typeof value !== 'object'),
    (value) => (typeof value === 'string' ? scrubbed(value) : value),
  );

/** Every line passes through here, the libraries' too. Whatever is logged as an error is also reported. */
export const loggerOptions = (
  monitor: Monitor | null,
  { logLevel = 'warn', logStream }: LogOptions,
): FastifyServerOptions['logger'] => ({
  level: logLevel,
  stream: logStream,
  hooks: {
    logMethod(given, write, level) {
      const { err, userId, facts, message } = entryOf(given);
      if (level >= PINO_ERROR_LEVEL) monitor?.report(err ?? new Error(message), { where: message, userId });
      write.call(this, { ...plainFacts(facts), error: described(err) }, message);
    },
  },
});
