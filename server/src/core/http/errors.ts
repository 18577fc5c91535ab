import { type ErrorCode, type ErrorReply, errorStatus, Refusal } from '@online-classes/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';

/** PostgreSQL's class for values that it cannot store, such as a NUL or the year 0. */
const DATA_EXCEPTION = '22';

function codeOf(error: FastifyError | Error): ErrorCode {
  if (error instanceof Refusal) return error.code;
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
  if (errorStatus[code] >= 500)
    request.log.error(error, `${request.method} ${request.routeOptions.url ?? ''} failed`);
  const problems = error.validation?.map(({ instancePath, message = '' }) => ({
    path: instancePath,
    message,
  }));
  void reply.status(errorStatus[code]).send({ code, problems } satisfies ErrorReply);
}
