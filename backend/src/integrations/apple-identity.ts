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

export function appleVerifier(keys: JWTVerifyGetKey, clientIds: string[]): AppleVerifier {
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

  return async (identityToken, nonce, now) => {
    const { payload } = await jwtVerify(identityToken, keyFor, {
      algorithms: ['RS256'],
      issuer: APPLE_ISSUER,
      audience: clientIds,
      requiredClaims: ['exp'],
      currentDate: new Date(now),
    }).catch((error: unknown) => {
      throw error instanceof HttpError ? error : invalidToken();
    });
    const identity = claims.safeParse(payload).data;
    if (identity?.nonce !== sha256(nonce)) throw invalidToken();
    return { sub: identity.sub, email: identity.email ?? null, clientId: identity.aud };
  };
}
