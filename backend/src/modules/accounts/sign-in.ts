import { type AppleCredential, Refusal, type SignedIn } from '@fitness/contract';
import { DAY, toInstant } from '@fitness/rules';
import type { Db } from '../../db/tables';
import { newId } from '../../lib/ids';
import { MEMBER_PREFIX, newSecret, sha256 } from '../../lib/secrets';
import type { Context } from '../../server/context';
import { makeFindable } from '../staff/search-terms';

const SIGN_IN_LASTS = 365 * DAY;

export interface Person {
  appleSub: string;
  name: string | null;
  email: string | null;
}

/** Finds or makes the member, and gives them a new sign-in token. */
export async function admit(trx: Db, person: Person, now: number): Promise<SignedIn> {
  const user = await trx
    .insertInto('users')
    .values({ id: newId(), ...person, createdAt: toInstant(now) })
    .onConflict((conflict) =>
      // Apple sends the name only once, and the one from the join form outranks it.
      conflict.column('appleSub').doUpdateSet(({ fn }) => ({
        name: fn.coalesce('users.name', 'excluded.name'),
        email: fn.coalesce('excluded.email', 'users.email'),
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  await makeFindable(trx, [user]);
  const token = newSecret(MEMBER_PREFIX);
  await trx
    .insertInto('signIns')
    .values({
      tokenHash: sha256(token),
      userId: user.id,
      expiresAt: toInstant(now + SIGN_IN_LASTS),
    })
    .execute();
  return { token, user };
}

export async function signIn(context: Context, credential: AppleCredential): Promise<SignedIn> {
  const { verifyApple } = context.outside;
  if (!verifyApple) throw new Refusal('unavailable', 'This centre has not set up sign-in yet');
  const { sub, email } = await verifyApple(
    credential.identityToken,
    credential.nonce,
    context.now(),
  );
  const person = { appleSub: sub, email, name: credential.name ?? null };
  return context.writer.run((trx, now) => admit(trx, person, now));
}
