import { type Endpoint, HttpError } from '@fitness/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const MEMBER_WRITES_A_MINUTE = 600;
/** A whole campus may share one address. */
const ADDRESS_WRITES_A_MINUTE = 12_000;

/** Counts a write against its member, or against a visitor's address. Reads and staff go free. */
export function rateLimiter(
  app: FastifyInstance,
): (endpoint: Endpoint, request: FastifyRequest) => Promise<void> | undefined {
  const count = app.createRateLimit({
    timeWindow: 60_000,
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    max: (request) => (request.caller ? MEMBER_WRITES_A_MINUTE : ADDRESS_WRITES_A_MINUTE),
  });
  return (endpoint, request) => {
    if (endpoint.method === 'GET' || endpoint.access === 'staff') return undefined;
    return count(request).then((limit) => {
      if (!limit.isAllowed && limit.isExceeded) throw new HttpError('rate_limited');
    });
  };
}
