import { type AppleCredential, HttpError, type SignedIn } from '@fitness/contract';
import { HOUR, toInstant } from '@fitness/time';
import type { Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import type { Context, Job } from '../../server/context';
import { indexMembers } from '../member-index/terms';
import { obtainGrant, saveGrant } from './apple-grants';
import { createSignIn } from './tokens';

export interface AppleUser {
  appleSub: string;
  name: string | null;
  email: string | null;
}

/** Finds or makes the member, and gives them a new sign-in token. */
export async function signInAppleUser(
  trx: Transaction,
  appleUser: AppleUser,
  now: number,
): Promise<SignedIn> {
  const user = await trx
    .insertInto('users')
    .values({ id: newId(), ...appleUser, createdAt: toInstant(now) })
    .onConflict((conflict) =>
      // What the member or the centre has given outranks what Apple sends.
      conflict.column('appleSub').doUpdateSet(({ fn }) => ({
        name: fn.coalesce('users.name', 'excluded.name'),
        email: fn.coalesce('users.email', 'excluded.email'),
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexMembers(trx, [user]);
  return createSignIn(trx, user.id, now);
}

/** `redirectUri` is the one that a web sign-in gave to Apple. */
export async function signIn(
  context: Context,
  { identityToken, nonce, authorizationCode, name }: AppleCredential,
  redirectUri?: string,
): Promise<SignedIn> {
  const { verifyApple } = context.integrations;
  if (!verifyApple) throw new HttpError('unavailable', 'This centre has not set up sign-in yet');
  const { sub, email, clientId } = await verifyApple(identityToken, nonce, context.clock());
  const grant = authorizationCode
    ? await obtainGrant(context, { code: authorizationCode, clientId, redirectUri })
    : undefined;
  return context.writer.run(async (trx, now) => {
    const signedIn = await signInAppleUser(trx, { appleSub: sub, email, name: name ?? null }, now);
    if (grant) await saveGrant(trx, signedIn.user.id, grant);
    return signedIn;
  });
}

export const purgeExpiredSignIns: Job = {
  name: 'purge expired sign-ins',
  everyMs: HOUR,
  run: ({ writer }) =>
    writer.run(async (trx, now) => {
      for (const table of ['signIns', 'webSignIns', 'signInCodes'] as const) {
        await trx.deleteFrom(table).where('expiresAt', '<=', toInstant(now)).execute();
      }
    }),
};
