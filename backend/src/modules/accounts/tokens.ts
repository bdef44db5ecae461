import type { SignedIn } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import { recordChange } from '../../db/changes';
import type { Transaction } from '../../db/tables';
import { MEMBER_PREFIX, newSecret, sha256 } from '../../lib/secrets';
import { signInExpiry } from '../../server/sign-in-expiry';

/** Every way of signing in ends here. */
export async function createSignIn(
  trx: Transaction,
  userId: string,
  now: number,
): Promise<SignedIn> {
  const token = newSecret(MEMBER_PREFIX);
  await trx
    .insertInto('signIns')
    .values({
      tokenHash: sha256(token),
      userId,
      createdAt: toInstant(now),
      expiresAt: signInExpiry(now),
    })
    .execute();
  const user = await trx
    .updateTable('users')
    .set(({ fn, val }) => ({ firstSignInAt: fn.coalesce('firstSignInAt', val(toInstant(now))) }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { token, user };
}

/** Removes whatever a lost or stolen device could still use. The reviewers' code has its own switch. */
export async function endAllSignIns(trx: Transaction, userId: string, now: number): Promise<void> {
  for (const table of ['signIns', 'devices', 'calendarFeeds'] as const) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await trx
    .deleteFrom('signInCodes')
    .where('userId', '=', userId)
    .where('kind', '<>', 'reviewer')
    .execute();
  await recordChange(trx, { account: [userId] }, now);
}
