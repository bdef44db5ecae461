import { z } from 'zod';
import { signedIn, user } from './account';
import { csvFile } from './csv-file';
import { endpoint } from './endpoint';
import { errorText, instant, line } from './fields';

/** A code as it was typed or pasted. A whole sign-in link is accepted too. */
export const typedCode = z.object({ code: line(500) });

const issuedCode = z.object({
  code: z.string(),
  /** Opens the app with the code filled in. */
  link: z.string(),
  /** Null for a reviewer's code. */
  expiresAt: instant.nullable(),
});
export type IssuedCode = z.infer<typeof issuedCode>;

export const signInWithCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Exchange a sign-in code for a sign-in token',
  access: 'public',
  body: typedCode.extend({
    /** Random. If the response is lost, the same code and nonce work again for ten minutes. */
    nonce: line(200).min(16, 'At least 16 characters').optional(),
  }),
  response: signedIn,
});

const codePreview = z.object({
  /** The name on the account that the code belongs to. */
  name: z.string().nullable(),
  /** `own`: it is the caller's account. `link`: their Apple identity can join it. */
  offer: z.enum(['own', 'link', 'switch']),
});
export type CodePreview = z.infer<typeof codePreview>;

export const previewCode = endpoint({
  method: 'POST',
  path: '/me/code/preview',
  summary: 'Say whose a code is and what a signed-in member can do with it, without using it',
  access: 'member',
  body: typedCode,
  response: codePreview,
});

export const linkAppleIdentity = endpoint({
  method: 'POST',
  path: '/me/code/link',
  summary: 'Join the caller’s Apple identity and sign-ins to the record that a staff code is for',
  access: 'member',
  body: typedCode,
  response: z.object({ user }),
});

export const createDeviceCode = endpoint({
  method: 'POST',
  path: '/me/sign-in-code',
  summary: 'Make a ten-minute code that signs in another device',
  access: 'member',
  response: issuedCode,
});

export const issueSignInCode = endpoint({
  method: 'POST',
  path: '/admin/members/:id/sign-in-code',
  summary: 'Issue a member a sign-in code, voiding the last one from staff',
  access: 'staff',
  response: issuedCode,
});

const signInSummary = z.object({
  /** How many devices are signed in. */
  signIns: z.int(),
  hasApple: z.boolean(),
  firstSignInAt: instant.nullable(),
  /** The expiry of an unused code from staff. */
  codeExpiresAt: instant.nullable(),
});
export type SignInSummary = z.infer<typeof signInSummary>;

export const getSignIns = endpoint({
  method: 'GET',
  path: '/admin/members/:id/sign-ins',
  summary: 'How a member signs in, and on how many devices',
  access: 'staff',
  response: signInSummary,
});

export const endSignIns = endpoint({
  method: 'DELETE',
  path: '/admin/members/:id/sign-ins',
  summary: 'Sign a member out everywhere, and void their codes',
  access: 'staff',
});

export const countSignInLinks = endpoint({
  method: 'GET',
  path: '/admin/sign-in-links',
  summary: 'How many members have never signed in, and how many of them hold an unused code',
  access: 'staff',
  response: z.object({ members: z.int(), outstanding: z.int() }),
});

export const issueSignInLinks = endpoint({
  method: 'POST',
  path: '/admin/sign-in-links',
  summary: 'Issue a code to every member who has never signed in, as CSV for a mail merge',
  access: 'staff',
  body: z.object({
    /** Without it, the request is refused while any of them holds an unused code. */
    replace: z.boolean(errorText('Must be true or false')).optional(),
  }),
  response: csvFile.extend({ members: z.int() }),
});

export const getReviewer = endpoint({
  method: 'GET',
  path: '/admin/reviewer',
  summary: 'The member id of the store reviewers’ account, if there is one',
  access: 'staff',
  response: z.object({ userId: z.string().nullable() }),
});

export const issueReviewerCode = endpoint({
  method: 'POST',
  path: '/admin/reviewer',
  summary: 'Make the store reviewers’ account if need be, and issue its reusable code',
  access: 'staff',
  response: issuedCode,
});

export const revokeReviewer = endpoint({
  method: 'DELETE',
  path: '/admin/reviewer',
  summary: 'Delete the store reviewers’ account, with its code and its bookings',
  access: 'staff',
});
