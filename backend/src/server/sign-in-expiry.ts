import { DAY, toInstant } from '@fitness/time';
import type { Batch } from '../db/writer';
import type { Context } from './context';

const TTL = 365 * DAY;
/** A sign-in in use is written to no more often than this. */
const EXTEND_AFTER = 30 * DAY;

export function signInExpiry(now: number): string {
  return toInstant(now + TTL);
}

const extend: Batch<string, undefined> = async (trx, tokenHashes, now) => {
  await trx
    .updateTable('signIns')
    .set({ expiresAt: signInExpiry(now) })
    .where('tokenHash', 'in', tokenHashes)
    .execute();
  return tokenHashes.map(() => undefined);
};

/** Keeps sign-ins that are in use from expiring. No request waits for it. */
export function extendSignIns(
  { writer, clock }: Context,
  used: { tokenHash: string; expiresAt: string }[],
): void {
  const due = signInExpiry(clock() - EXTEND_AFTER);
  for (const { tokenHash, expiresAt } of used) {
    // After a failure, the member's next request tries again.
    if (expiresAt < due) writer.submit(extend, tokenHash).catch(() => {});
  }
}
