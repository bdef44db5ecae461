import { hkdfSync } from 'node:crypto';
import { type AppleCredential, appleCredential, type WebSignInReturn } from '@fitness/contract';
import { CompactEncrypt, compactDecrypt } from 'jose';
import { z } from 'zod';

type Identity = Omit<AppleCredential, 'nonce'>;

const identity = appleCredential.omit({ nonce: true });

/** Apple posts this once only, at a member's first sign-in. */
const firstVisit = z.object({
  name: z.object({ firstName: z.string().optional(), lastName: z.string().optional() }),
});

/** A name that cannot be read is left out. The join form asks for it again. */
function nameIn(user: string | null): Identity['name'] {
  try {
    const { firstName, lastName } = firstVisit.parse(JSON.parse(user ?? '')).name;
    return identity.shape.name.parse([firstName, lastName].join(' '));
  } catch {
    return null;
  }
}

/** Reads the form that Apple's page posts. Nothing in it is trusted until the verifier has seen it. */
export function readApplePost(form: URLSearchParams): Identity | Pick<WebSignInReturn, 'error'> {
  if (form.get('error') === 'user_cancelled_authorize') return { error: 'cancelled' };
  const posted = identity.safeParse({
    identityToken: form.get('id_token'),
    authorizationCode: form.get('code'),
    name: nameIn(form.get('user')),
  });
  return posted.data ?? { error: 'refused' };
}

const keyFrom = (code: string): Uint8Array =>
  new Uint8Array(hkdfSync('sha256', code, '', 'web sign-in', 32));

/** Only the code's hash is stored, so an abandoned sign-in leaves nothing readable about a person. */
export function seal(posted: Identity, code: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(posted)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFrom(code));
}

export async function unseal(sealed: string, code: string): Promise<Identity> {
  const { plaintext } = await compactDecrypt(sealed, keyFrom(code));
  return JSON.parse(Buffer.from(plaintext).toString());
}
