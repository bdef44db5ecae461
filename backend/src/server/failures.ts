import { HttpError, invalid } from '@fitness/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Engine } from '../db/engine';

export const BODY_LIMIT_KB = 256;
const FIELDS_NAMED = 20;

function toHttpError(error: FastifyError, engine: Engine): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) {
    const fields = new Map<string, string>();
    for (const { instancePath, message } of error.validation.slice(0, FIELDS_NAMED)) {
      const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext || 'body';
      if (!fields.has(field)) fields.set(field, message ?? 'Not valid');
    }
    return invalid(Object.fromEntries(fields));
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new HttpError('too_large', `The body is over ${BODY_LIMIT_KB} KB`);
  if (status === 415) return invalid({ 'Content-Type': 'Must be application/json' });
  if (status === 404 || status === 414) return new HttpError('not_found');
  if (status < 500) return new HttpError('invalid', error.message);
  return engine.isOutage(error)
    ? new HttpError('unavailable', 'The centre’s database is not available. Try again in a moment')
    : new HttpError('internal');
}

/** Answers any failure as `{ code, message }`, and keeps the server's own details for the log. */
export function failureHandler(
  engine: Engine,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return (error, request, reply) => {
    const failure = toHttpError(error, engine);
    const { status } = failure;
    if (status >= 500 && !(error instanceof HttpError)) {
      // A database error's other properties can quote the row, and so a member's details.
      request.log.error({ code: error.code, stack: error.stack }, 'request failed');
    }
    if (status === 503) reply.header('retry-after', 2);
    if (status === 429) reply.header('retry-after', 60);
    if (status === 401) reply.header('www-authenticate', 'Bearer');
    reply
      .code(status)
      .type('application/json; charset=utf-8')
      .send(JSON.stringify(failure.toBody()));
  };
}
