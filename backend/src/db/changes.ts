import { randomUUID } from 'node:crypto';
import type { SessionCounts } from '@fitness/contract';
import { MINUTE, toInstant } from '@fitness/time';
import { sql } from 'kysely';
import type { Transaction } from './tables';

// The change log carries recent writes to every process, and from there to `GET /live`.

const KEPT_FOR = 5 * MINUTE;

export interface Change {
  /** By class id. */
  counts?: Record<string, SessionCounts>;
  /** Each member's id, with the stamp of a booking of theirs. */
  bookings?: [userId: string, stamp: string][];
  /** The members whose details, membership or sign-ins changed. */
  account?: string[];
  /** The members whose notices changed. */
  notices?: string[];
}

export async function recordChange(trx: Transaction, change: Change, now: number): Promise<void> {
  await trx
    .insertInto('changes')
    .values({
      // Under the write lock, this leaves no gaps and follows the order of commits.
      seq: sql`(select max(seq) + 1 from changes)`,
      tag: randomUUID().slice(0, 8),
      at: toInstant(now),
      body: JSON.stringify(change),
    })
    .execute();
}

/** Takes a deleted member's id out of the log, which must keep every row. */
export async function forgetChangesOf(trx: Transaction, userId: string): Promise<void> {
  await trx
    .updateTable('changes')
    .set({ body: sql`replace(body, ${userId}, '')` })
    .where('body', 'like', `%${userId}%`)
    .execute();
}

/** The last of the old rows stays: after a quiet hour, every phone's cursor still names it. */
export async function pruneChanges(trx: Transaction, now: number): Promise<void> {
  const lastOld = trx
    .selectFrom('changes')
    .select((eb) => eb.fn.max('seq').as('seq'))
    .where('at', '<', toInstant(now - KEPT_FOR));
  await trx.deleteFrom('changes').where('seq', '<', lastOld).execute();
}
