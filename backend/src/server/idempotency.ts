import { invalid, Refusal } from '@fitness/contract';
import { DAY, toInstant } from '@fitness/rules';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/tables';
import { sha256 } from '../lib/secrets';
import type { Job } from './context';

const MAX_KEY_LENGTH = 255;
const KEPT_FOR = 2 * DAY;

/** A request that carries an `Idempotency-Key`. */
export interface Intent {
  owner: string;
  key: string;
  /** A digest of what was asked. */
  request: string;
}

export function intentOf(request: FastifyRequest): Intent | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '' || !request.caller) return undefined;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid({ 'Idempotency-Key': `At most ${MAX_KEY_LENGTH} characters` });
  }
  const asked = `${request.method} ${request.url} ${JSON.stringify(request.body)}`;
  return { owner: request.caller.id, key, request: sha256(asked) };
}

type Stored = Intent & { answer: string };

const slot = ({ owner, key }: Intent): string => `${owner} ${key}`;

/** What some intents were answered before, and what they are answered in this transaction. */
export class Answers<Answer> {
  private readonly known: Map<string, Stored>;
  private readonly fresh: Stored[] = [];

  private constructor(rows: Stored[]) {
    this.known = new Map(rows.map((row) => [slot(row), row]));
  }

  static async load<Answer>(trx: Db, intents: (Intent | undefined)[]): Promise<Answers<Answer>> {
    const keyed = intents.filter((intent) => intent !== undefined);
    if (keyed.length === 0) return new Answers([]);
    const wanted = new Set(keyed.map(slot));
    const rows = await trx
      .selectFrom('idempotency')
      .select(['owner', 'key', 'request', 'answer'])
      .where(
        'owner',
        'in',
        keyed.map(({ owner }) => owner),
      )
      .execute();
    return new Answers(rows.filter((row) => wanted.has(slot(row))));
  }

  all(): Answer[] {
    return [...this.known.values()].map(({ answer }) => JSON.parse(answer));
  }

  earlier(intent: Intent | undefined): Answer | undefined {
    const stored = intent && this.known.get(slot(intent));
    if (!stored) return undefined;
    if (stored.request !== intent.request) throw new Refusal('idempotency_mismatch');
    return JSON.parse(stored.answer);
  }

  record(intent: Intent | undefined, answer: Answer): void {
    if (!intent) return;
    const stored = { ...intent, answer: JSON.stringify(answer ?? null) };
    this.known.set(slot(intent), stored);
    this.fresh.push(stored);
  }

  async save(trx: Db, now: number): Promise<void> {
    if (this.fresh.length === 0) return;
    const createdAt = toInstant(now);
    const rows = this.fresh.map((stored) => ({ ...stored, createdAt }));
    await trx.insertInto('idempotency').values(rows).execute();
  }
}

export const forgetOldIntents: Job = {
  name: 'forget old idempotency keys',
  schedule: '0 7 * * * *',
  run: ({ writer }) =>
    writer.run(async (trx, now) => {
      await trx
        .deleteFrom('idempotency')
        .where('createdAt', '<', toInstant(now - KEPT_FOR))
        .execute();
    }),
};
