import type { SignedIn } from '@fitness/contract';
import { MINUTE, toInstant } from '@fitness/time';
import type { Transaction } from '../../db/tables';
import type { Batch } from '../../db/writer';
import { createSignIn } from '../accounts/tokens';
import { type CodeRow, usableCode } from './codes';

/** How long the device that used a code can retry, should the response be lost. */
const RETRY_WINDOW = 10 * MINUTE;

interface Redemption {
  codeHash: string;
  nonceHash: string | undefined;
}

async function markUsed(
  trx: Transaction,
  now: number,
  { codeHash, kind, usedBy }: CodeRow,
  nonceHash: string | undefined,
): Promise<void> {
  if (kind === 'reviewer' || usedBy) return;
  await (nonceHash
    ? trx
        .updateTable('signInCodes')
        .set({ usedBy: nonceHash, expiresAt: toInstant(now + RETRY_WINDOW) })
        .where('codeHash', '=', codeHash)
    : trx.deleteFrom('signInCodes').where('codeHash', '=', codeHash)
  ).execute();
}

/** A mail merge brings thousands of these at once, so they share a commit. */
export const redeemCodes: Batch<Redemption, SignedIn | undefined> = async (
  trx,
  redemptions,
  now,
) => {
  const results: (SignedIn | undefined)[] = [];
  for (const { codeHash, nonceHash } of redemptions) {
    const code = await usableCode(trx, now, codeHash, nonceHash);
    if (code) await markUsed(trx, now, code, nonceHash);
    results.push(code && (await createSignIn(trx, code.userId, now)));
  }
  return results;
};
