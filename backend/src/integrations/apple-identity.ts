import { HttpError } from '@fitness/contract';
import { errors, type JWTVerifyGetKey, jwtVerify } from 'jose';
import { z } from 'zod';
import { sha256 } from '../lib/secrets';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export interface AppleIdentity {
  sub: string;
  email: string | null;
  /** The bundle ID or Services ID that the token was issued to. */
  clientId: string;
}

export type AppleVerifier = (
  identityToken: string,
  nonce: string,
  now: number,
) => Promise<AppleIdentity>;

const claims = z.object({
  sub: z.string().min(1),
  aud: z.union([z.string(), z.tuple([z.string()]).transform(([only]) => only)]),
  nonce: z.string(),
  email: z.string().nullish(),
});

function invalidToken(): HttpError {
  return new HttpError('unauthorized', 'Apple’s sign-in could not be verified. Try again');
}

/** Returns a function that checks what Apple has signed for this centre, and gives its claims. */
function claimsVerifier(
  keys: JWTVerifyGetKey,
  clientIds: string[],
  requiredClaim: string,
): (token: string, now: number) => Promise<unknown> {
  const keyFor: JWTVerifyGetKey = async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      const isUnknownKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (isUnknownKey) throw error;
      throw new HttpError('unavailable', 'Apple could not be reached. Try again in a moment');
    }
  };

  return async (token, now) => {
    const { payload } = await jwtVerify(token, keyFor, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: clientIds,
      requiredClaims: [requiredClaim],
      currentDate: new Date(now),
    }).catch((error: unknown) => {
      throw error instanceof HttpError ? error : invalidToken();
    });
    return payload;
  };
}

export function appleVerifier(keys: JWTVerifyGetKey, clientIds: string[]): AppleVerifier {
  const verify = claimsVerifier(keys, clientIds, 'exp');
  return async (identityToken, nonce, now) => {
    const identity = claims.safeParse(await verify(identityToken, now)).data;
    if (identity?.nonce !== sha256(nonce)) throw invalidToken();
    return { sub: identity.sub, email: identity.email ?? null, clientId: identity.aud };
  };
}

/** From a server-to-server notification. */
export interface AppleEvent {
  type: string;
  sub: string;
  sentAt: number;
}

export type AppleEventVerifier = (payload: string, now: number) => Promise<AppleEvent>;

/** The claim may be an object, or that object as JSON in a string. */
function parseEvents(events: unknown): unknown {
  try {
    return typeof events === 'string' ? JSON.parse(events) : events;
  } catch {
    return undefined;
  }
}

const eventClaims = z.object({
  iat: z.number(),
  events: z.preprocess(parseEvents, z.object({ type: z.string(), sub: z.string().min(1) })),
});

export function appleEventVerifier(keys: JWTVerifyGetKey, clientIds: string[]): AppleEventVerifier {
  const verify = claimsVerifier(keys, clientIds, 'iat');
  return async (payload, now) => {
    const notification = eventClaims.safeParse(await verify(payload, now)).data;
    if (!notification) throw invalidToken();
    return { ...notification.events, sentAt: notification.iat * 1000 };
  };
}
