import { z } from 'zod';
import { endpoint } from './endpoint';
import { blankable, instant, line, says } from './fields';
import { membership } from './memberships';

export const user = z.object({
  id: z.string(),
  appleSub: z.string(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  dateOfBirth: z.string().nullable(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const appleCredential = z.object({
  identityToken: line(8000),
  /** The token's `nonce` claim is the SHA-256 hex of this. */
  nonce: z.string(says('Must be text')).min(1, 'Required').max(500, 'At most 500 characters'),
  authorizationCode: blankable(line(1000)),
  name: blankable(line(200)),
});
export type AppleCredential = z.infer<typeof appleCredential>;

export const signInWithApple = endpoint({
  method: 'POST',
  path: '/auth/apple',
  summary: 'Exchange an Apple identity token for a sign-in token',
  access: 'public',
  body: appleCredential,
  answer: signedIn,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Revoke this sign-in token and unlink its device',
  access: 'member',
});

export const getAccount = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'The member and their latest membership',
  access: 'member',
  answer: z.object({ user, membership: membership.nullable() }),
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the member and everything stored about them',
  access: 'member',
});
