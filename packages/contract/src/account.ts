import { z } from 'zod';
import { endpoint } from './endpoint';
import { blankable, errorText, instant, line, oneOf } from './fields';
import { currentMemberships } from './memberships';

export const user = z.object({
  id: z.string(),
  /** Null for a member who signs in only with codes. */
  appleSub: z.string().nullable(),
  studentNumber: z.string().nullable().default(null),
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  dateOfBirth: z.string().nullable(),
  createdAt: instant,
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

/** The identity token's `nonce` claim is the SHA-256 hex of this. */
const nonce = z
  .string(errorText('Must be text'))
  .min(1, 'Required')
  .max(500, 'At most 500 characters');

export const appleCredential = z.object({
  identityToken: line(8000),
  nonce,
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
  response: signedIn,
});

export const receiveAppleNotification = endpoint({
  method: 'POST',
  path: '/auth/apple/notifications',
  summary: 'For Apple to say that a member revoked their sign-in, or deleted their Apple account',
  access: 'public',
  body: z.object({ payload: line(8000) }),
});

/** A screen of the app. It can never be read as another site's address. */
export const screenPath = z
  .string(errorText('Must be text'))
  .max(500, 'At most 500 characters')
  .regex(/^\/([\w-]+(\/[\w-]+)*)?(\?[\w%=&/-]*)?$/, 'Must be a screen’s path, such as /classes');

export const beginWebSignIn = endpoint({
  method: 'POST',
  path: '/auth/apple/web',
  summary: 'Begin Apple’s web sign-in, for Android and browsers',
  access: 'public',
  body: z.object({
    /** Only the app that knows the nonce itself can finish this sign-in. */
    nonceHash: z
      .string(errorText('Must be text'))
      .regex(/^[\da-f]{64}$/, 'Must be a SHA-256, in hex'),
    app: oneOf(['phone', 'browser']),
    /** Handed back with the code, for an app that has been reloaded meanwhile. */
    from: screenPath.optional(),
  }),
  /** Open `url`. It ends at `returnUrl`, with a `code` or an `error` in the query. */
  response: z.object({ url: z.string(), returnUrl: z.string() }),
});

/** The query that the web sign-in comes back to the app with. */
export type WebSignInReturn = {
  code?: string;
  error?: 'cancelled' | 'expired' | 'refused';
  from?: string;
};

export const WEB_SIGN_IN_EXPIRED = 'This sign-in has expired, or was begun somewhere else';

export const finishWebSignIn = endpoint({
  method: 'POST',
  path: '/auth/apple/web/finish',
  summary: 'Exchange the web sign-in’s one-time code for a sign-in token',
  access: 'public',
  body: z.object({ code: line(200), nonce }),
  response: signedIn,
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
  summary: 'The member, the membership that covers today or else the latest, and any renewal',
  access: 'member',
  response: currentMemberships.extend({ user }),
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete the member and everything stored about them',
  access: 'member',
});
