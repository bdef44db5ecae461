import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { localService, postButton } from './local-service';

const ISSUER = 'https://appleid.apple.com';
export const BUNDLE_ID = 'ie.example.sport';
export const SERVICES_ID = 'ie.example.sport.web';
export const PERSON = { sub: '001234.abcdef.0001', email: 'x7k@privaterelay.appleid.com' };

const signing = await generateKeyPair('RS256');
const centreKey = await generateKeyPair('ES256', { extractable: true });

/** Apple's keys, sign-in page, token exchange and revocation, as documented. `env` points a server at it. */
export async function fakeApple(clock: () => number) {
  const codes = new Map();
  /** The client of each refresh token that is still live. */
  const grants = new Map();

  function identityToken(claims?: object, { key = signing.privateKey, ...header } = {}) {
    const exp = Math.floor(clock() / 1000) + 600;
    return new SignJWT({ iss: ISSUER, aud: BUNDLE_ID, exp, ...PERSON, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'apple-1', ...header })
      .sign(key);
  }

  function authorizationCode(clientId = BUNDLE_ID, redirectUri: string | null = null) {
    const code = randomUUID();
    codes.set(code, { clientId, redirectUri });
    return code;
  }

  /** The form that the page at this address posts once the member agrees. */
  async function agree(address: string | URL) {
    const query = Object.fromEntries(new URL(address).searchParams);
    const {
      client_id,
      response_type,
      response_mode,
      scope,
      state = '',
      nonce,
      redirect_uri,
    } = query;
    const request = [client_id, response_type, response_mode, scope].join();
    if (request !== `${SERVICES_ID},code id_token,form_post,name email`) throw new Error(request);
    return {
      state,
      code: authorizationCode(client_id, redirect_uri),
      id_token: await identityToken({ aud: client_id, nonce }),
      user: JSON.stringify({ name: { firstName: 'Siobhán', lastName: 'O’Neill' } }),
    };
  }

  async function isCentre(form: URLSearchParams) {
    const verified = await jwtVerify(form.get('client_secret') ?? '', centreKey.publicKey, {
      issuer: 'TEAM123456',
      audience: ISSUER,
      subject: form.get('client_id') ?? '',
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock()),
    }).catch(() => undefined);
    return verified?.protectedHeader.kid === 'KEY1234567';
  }

  const oauthError = (error: string) => ({ status: 400, json: { error } });
  const routes: Record<string, (form: URLSearchParams, url: URL) => Promise<object>> = {
    '/auth/keys': async () => ({
      json: { keys: [{ ...(await exportJWK(signing.publicKey)), kid: 'apple-1', alg: 'RS256' }] },
    }),
    '/auth/authorize': async (_form, url) => {
      const form = await agree(url);
      const action = url.searchParams.get('redirect_uri') ?? '';
      const cancelled = { state: form.state, error: 'user_cancelled_authorize' };
      return {
        html: postButton('Continue', action, form) + postButton('Cancel', action, cancelled),
      };
    },
    '/auth/token': async (form) => {
      if (!(await isCentre(form))) return oauthError('invalid_client');
      if (form.get('grant_type') !== 'authorization_code')
        return oauthError('unsupported_grant_type');
      const issued = codes.get(form.get('code'));
      codes.delete(form.get('code'));
      const matches =
        issued?.clientId === form.get('client_id') &&
        issued.redirectUri === form.get('redirect_uri');
      if (!matches) return oauthError('invalid_grant');
      const refresh_token = randomUUID();
      grants.set(refresh_token, issued.clientId);
      return { json: { refresh_token } };
    },
    '/auth/revoke': async (form) => {
      const isOwn = grants.get(form.get('token')) === form.get('client_id');
      if (!(await isCentre(form)) || !isOwn) return oauthError('invalid_client');
      if (form.get('token_type_hint') !== 'refresh_token') return oauthError('invalid_request');
      grants.delete(form.get('token'));
      return {};
    },
  };
  const service = await localService(({ url, body }) =>
    routes[url.pathname]?.(new URLSearchParams(body), url),
  );

  const folder = mkdtempSync(join(tmpdir(), 'fitness-apple-'));
  writeFileSync(join(folder, 'key.p8'), await exportPKCS8(centreKey.privateKey));
  return {
    service,
    grants,
    identityToken,
    authorizationCode,
    agree,
    env: {
      APPLE_URL: service.url,
      APPLE_JWKS_URL: `${service.url}/auth/keys`,
      APPLE_CLIENT_IDS: BUNDLE_ID,
      APPLE_SERVICES_ID: SERVICES_ID,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_KEY_FILE: join(folder, 'key.p8'),
    },
    close() {
      service.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
