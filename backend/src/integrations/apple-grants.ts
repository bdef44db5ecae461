import { type CryptoKey, SignJWT } from 'jose';
import { z } from 'zod';
import { APPLE_ISSUER } from './apple-identity';

export interface Authorization {
  code: string;
  clientId: string;
  redirectUri: string | undefined;
}

/** A member's permission for one client to use their Apple account. */
export interface Grant {
  clientId: string;
  refreshToken: string;
}

export interface AppleGrants {
  exchange(authorization: Authorization, now: number): Promise<Grant>;
  revoke(grant: Grant, now: number): Promise<void>;
}

interface SigningKey {
  teamId: string;
  keyId: string;
  key: CryptoKey;
}

/** A sign-in waits for the exchange, and must still respond well before the app times out. */
const TIMEOUT_MS = 3000;
const SECRET_TTL_SECONDS = 300;

const tokenResponse = z.object({ refresh_token: z.string().min(1) });

export function appleGrants(appleUrl: string, { teamId, keyId, key }: SigningKey): AppleGrants {
  async function post(
    path: string,
    clientId: string,
    form: Record<string, string>,
    now: number,
  ): Promise<string> {
    const issuedAt = Math.floor(now / 1000);
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(issuedAt)
      .setExpirationTime(issuedAt + SECRET_TTL_SECONDS)
      .sign(key);
    const response = await fetch(new URL(path, appleUrl), {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...form }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.ok) return text;
    const reason = /"error"\s*:\s*"(\w+)"/.exec(text)?.[1] ?? 'no reason';
    throw new Error(`Apple answered ${response.status}: ${reason}`);
  }

  return {
    async exchange({ code, clientId, redirectUri }, now) {
      const form = {
        grant_type: 'authorization_code',
        code,
        ...(redirectUri && { redirect_uri: redirectUri }),
      };
      const body = tokenResponse.parse(JSON.parse(await post('/auth/token', clientId, form, now)));
      return { clientId, refreshToken: body.refresh_token };
    },
    async revoke({ clientId, refreshToken }, now) {
      const form = { token: refreshToken, token_type_hint: 'refresh_token' };
      await post('/auth/revoke', clientId, form, now);
    },
  };
}
