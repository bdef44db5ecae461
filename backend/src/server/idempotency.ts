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
  /** A digest of what was asked. */
  request: string;
}

export function idempotentRequestOf(request: FastifyRequest): IdempotentRequest | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '' || !request.caller) return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid({ 'Idempotency-Key': `At most ${MAX_KEY_LENGTH} characters` });
  }
  const { method, url, body } = request;
  const asked = `${method} ${url} ${Buffer.isBuffer(body) ? sha256(body) : JSON.stringify(body)}`;
  const owner = request.caller.id;
  return { owner, key: `${owner} ${key}`, request: sha256(asked) };
}

type Stored = IdempotentRequest & { answer: string };

/** What some intents were answered before, and what they are answered in this transaction. */
export class IdempotencyStore<Answer> {
  private readonly known: Map<string, Stored>;
  private readonly fresh: Stored[] = [];

  private constructor(rows: Stored[]) {
    this.known = new Map(rows.map((row) => [row.key, row]));
  }

  static async load<Answer>(
    trx: Transaction,
    intents: (IdempotentRequest | undefined)[],
  ): Promise<IdempotencyStore<Answer>> {
    const keys = intents.flatMap((intent) => intent?.key ?? []);
    if (keys.length === 0) return new IdempotencyStore([]);
    return new IdempotencyStore(
      await trx.selectFrom('idempotency').selectAll().where('key', 'in', keys).execute(),
    );
  }

  all(): Answer[] {
    return [...this.known.values()].map(({ answer }) => JSON.parse(answer));
  }

  earlier(intent: IdempotentRequest | undefined): Answer | undefined {
    const stored = intent && this.known.get(intent.key);
    if (!stored) return undefined;
    if (stored.request !== intent.request) throw new HttpError('idempotency_mismatch');
    return JSON.parse(stored.answer);
  }

  record(intent: IdempotentRequest | undefined, answer: Answer): void {
    if (!intent) return;
    const stored = { ...intent, answer: JSON.stringify(answer ?? null) };
    this.known.set(intent.key, stored);
    this.fresh.push(stored);
  }

  async save(trx: Transaction, now: number): Promise<void> {
    if (this.fresh.length === 0) return;
    const createdAt = toInstant(now);
    const rows = this.fresh.map((stored) => ({ ...stored, createdAt }));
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
