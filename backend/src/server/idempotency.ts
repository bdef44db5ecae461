import { HttpError, invalid } from '@fitness/contract';
import { DAY, HOUR, toInstant } from '@fitness/time';
import type { FastifyRequest } from 'fastify';
import type { Transaction } from '../db/tables';
import { sha256 } from '../lib/secrets';
import type { Job } from './context';

const MAX_KEY_LENGTH = 255;
const KEPT_FOR = 2 * DAY;

/** A request that carries an `Idempotency-Key`. */
export interface IdempotentRequest {
  owner: string;
  /** The header's value under its owner's id, so that two callers' keys never meet. */
  key: string;
  /** A digest of what was content. */
  request: string;
}

export function idempotentRequestOf(request: FastifyRequest): IdempotentRequest | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '' || !request.caller) return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid({ 'Idempotency-Key': `At most ${MAX_KEY_LENGTH} characters` });
  }
  const { method, url, body } = request;
  const content = `${method} ${url} ${Buffer.isBuffer(body) ? sha256(body) : JSON.stringify(body)}`;
  const owner = request.caller.id;
  return { owner, key: `${owner} ${key}`, request: sha256(content) };
}

type Stored = IdempotentRequest & { answer: string };

/** The responses that some requests got before, and those that they get in this transaction. */
export class IdempotencyStore<Response> {
  private readonly known: Map<string, Stored>;
  private readonly fresh: Stored[] = [];

  private constructor(rows: Stored[]) {
    this.known = new Map(rows.map((row) => [row.key, row]));
  }

  static async load<Response>(
    trx: Transaction,
    requests: (IdempotentRequest | undefined)[],
  ): Promise<IdempotencyStore<Response>> {
    const keys = requests.flatMap((request) => request?.key ?? []);
    if (keys.length === 0) return new IdempotencyStore([]);
    return new IdempotencyStore(
      await trx.selectFrom('idempotency').selectAll().where('key', 'in', keys).execute(),
    );
  }

  all(): Response[] {
    return [...this.known.values()].map(({ answer }) => JSON.parse(answer));
  }

  earlier(request: IdempotentRequest | undefined): Response | undefined {
    const stored = request && this.known.get(request.key);
    if (!stored) return undefined;
    if (stored.request !== request.request) throw new HttpError('idempotency_mismatch');
    return JSON.parse(stored.answer);
  }

  record(request: IdempotentRequest | undefined, response: Response): void {
    if (!request) return;
    const stored = { answer: JSON.stringify(response ?? null), ...request };
    this.known.set(request.key, stored);
    this.fresh.push(stored);
  }

  async save(trx: Transaction, now: number): Promise<void> {
    if (this.fresh.length === 0) return;
    const createdAt = toInstant(now);
    const rows = this.fresh.map((stored) => ({ createdAt, ...stored }));
    await trx.insertInto('idempotency').values(rows).execute();
  }
}

export const purgeIdempotencyKeys: Job = {
  name: 'forget old idempotency keys',
  everyMs: HOUR,
  run: ({ writer }) =>
    writer.run(async (trx, now) => {
      await trx
        .deleteFrom('idempotency')
        .where('createdAt', '<', toInstant(now - KEPT_FOR))
        .execute();
    }),
};
