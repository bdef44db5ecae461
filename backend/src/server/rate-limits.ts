import { type Endpoint, HttpError } from '@fitness/contract';
import { MINUTE } from '@fitness/time';
import type { FastifyRequest } from 'fastify';

const MEMBER_WRITES_A_MINUTE = 600;
/** A whole campus may share one address. */
const ADDRESS_WRITES_A_MINUTE = 12_000;

/** Returns a function that counts one more for a key, and gives its count in this minute. */
export function minuteCounter(): (key: string) => number {
  const counts = new Map<string, number>();
  // Monotonic, or a step of the clock would stretch the minute.
  let minuteEnds = 0;
  return (key) => {
    if (performance.now() >= minuteEnds) {
      counts.clear();
      minuteEnds = performance.now() + MINUTE;
    }
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  };
}

/**
 * Counts a write against its member, or against a visitor's address. Each route has its own
 * allowance for an address, so that no other use can shut a campus out of signing in. Reads and
 * staff go free.
 */
export function rateLimiter(): (endpoint: Endpoint, request: FastifyRequest) => void {
  const count = minuteCounter();
  return ({ method, access, path }, request) => {
    if (method === 'GET' || access === 'staff') return;
    const [key, most] = request.caller
      ? [request.caller.id, MEMBER_WRITES_A_MINUTE]
      : [`${path} ${request.ip}`, ADDRESS_WRITES_A_MINUTE];
    if (count(key) > most) throw new HttpError('rate_limited');
  };
}
