import { type ErrorCode, type ErrorReply, errorStatus, Refusal } from '@online-classes/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { RETRY_AFTER_SECONDS } from './limits';

/** PostgreSQL's class for values that it cannot store, such as a NUL or the year 0. */
const DATA_EXCEPTION = '22';

/** A full disk, as the system and PostgreSQL report it. */
const NO_SPACE = ['ENOSPC', 'EDQUOT', '53100'];

function codeOf(error: FastifyError | Error): ErrorCode {
  if (error instanceof Refusal) return error.code;
  if ('code' in error && NO_SPACE.includes(error.code)) return 'storage_full';
  if (error instanceof pg.DatabaseError) {
    if (error.constraint?.endsWith('_name_taken')) return 'name_taken';
    return error.code?.startsWith(DATA_EXCEPTION) ? 'invalid_input' : 'server_error';
  }
  const status = ('statusCode' in error ? error.statusCode : undefined) ?? 500;
  if (status === errorStatus.too_large) return 'too_large';
  return status < 500 ? 'invalid_input' : 'server_error';
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const code = codeOf(error);
  if (errorStatus[code] >= 500 && code !== 'not_ready') {
    const userId = (request as Partial<FastifyRequest>).caller?.user.id;
    request.log.error({ err: error, userId }, `${request.method} ${request.routeOptions.url ?? ''} failed`);
  }
  if (code === 'too_many_requests') void reply.header('retry-after', RETRY_AFTER_SECONDS);
  const problems = error.validation?.map(({ instancePath, message = '' }) => ({
    path: instancePath,
    message,
  }));
  void reply
    .status(errorStatus[code])
    .type('application/json')
    .send({ code, problems } satisfies ErrorReply);
}
