import { hkdfSync } from 'node:crypto';
import { type AppleCredential, appleCredential, type WebSignInReturn } from '@fitness/contract';
import { CompactEncrypt, compactDecrypt } from 'jose';
import { z } from 'zod';

/** The fields of Apple's `form_post`. A field that is not text counts as missing. */
const field = z.string().optional().catch(undefined);
export const appleForm = z
  .object({ state: field, error: field, id_token: field, code: field, user: field })
  .catch({});
export type AppleForm = z.infer<typeof appleForm>;

type Identity = Omit<AppleCredential, 'nonce'>;

const identity = appleCredential.omit({ nonce: true });

/** Apple posts this once only, at a member's first sign-in. */
const appleUser = z.object({
  name: z.object({ firstName: z.string().optional(), lastName: z.string().optional() }),
});

/** A name that cannot be read is left out. The join form asks for it again. */
function parseName(user: string | undefined): Identity['name'] {
  try {
    const { firstName, lastName } = appleUser.parse(JSON.parse(user ?? '')).name;
    return identity.shape.name.parse([firstName, lastName].join(' '));
  } catch {
    return null;
  }
}

/** Reads the form that Apple's page posts. Nothing in it is trusted until the verifier has seen it. */
export function identityIn(form: AppleForm): Identity | Pick<WebSignInReturn, 'error'> {
  if (form.error === 'user_cancelled_authorize') return { error: 'cancelled' };
  const posted = identity.safeParse({
    identityToken: form.id_token,
    authorizationCode: form.code,
    name: parseName(form.user),
  });
  return posted.data ?? { error: 'refused' };
}

const keyFrom = (code: string): Uint8Array =>
  new Uint8Array(hkdfSync('sha256', code, '', 'web sign-in', 32));

/** Only the code's hash is stored, so an abandoned sign-in leaves nothing readable about a person. */
export function encryptIdentity(posted: Identity, code: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(JSON.stringify(posted)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFrom(code));
}

export async function decryptIdentity(sealed: string, code: string): Promise<Identity> {
  const { plaintext } = await compactDecrypt(sealed, keyFrom(code));
  return JSON.parse(Buffer.from(plaintext).toString());
}
