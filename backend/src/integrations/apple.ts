import { readFile } from 'node:fs/promises';
import { createRemoteJWKSet, importPKCS8 } from 'jose';
import type { Settings } from '../settings';
import { type AppleGrants, appleGrants } from './apple-grants';
import {
  type AppleEventVerifier,
  type AppleVerifier,
  appleEventVerifier,
  appleVerifier,
} from './apple-identity';

export interface Apple {
  verifyApple?: AppleVerifier;
  verifyAppleEvent?: AppleEventVerifier;
  /** Apple's sign-in page, and the Services ID that it knows this centre by. */
  appleWeb?: { url: string; clientId: string };
  appleGrants?: AppleGrants;
}

/** Connects as much of Sign in with Apple as is set up, and adds a line for each part that is not. */
export async function connectApple(settings: Settings, featuresOff: string[]): Promise<Apple> {
  const { APPLE_CLIENT_IDS, APPLE_SERVICES_ID, APPLE_URL } = settings;
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_KEY_FILE: keyFile } = settings;
  if (APPLE_CLIENT_IDS.length === 0) {
    featuresOff.push(
      'Sign in with Apple is off, so members use codes from staff: set APPLE_CLIENT_IDS',
    );
    return {};
  }

  const keys = createRemoteJWKSet(new URL(settings.APPLE_JWKS_URL));
  const clientIds = APPLE_CLIENT_IDS.concat(APPLE_SERVICES_ID ?? []);
  const apple: Apple = {
    verifyApple: appleVerifier(keys, clientIds),
    verifyAppleEvent: appleEventVerifier(keys, clientIds),
  };

  if (APPLE_SERVICES_ID) {
    const url = new URL('/auth/authorize', APPLE_URL).href;
    apple.appleWeb = { url, clientId: APPLE_SERVICES_ID };
  } else {
    featuresOff.push('Sign-in on Android and in browsers is off: set APPLE_SERVICES_ID');
  }

  if (teamId && keyId && keyFile) {
    const key = await readFile(keyFile, 'utf8')
      .then((pem) => importPKCS8(pem.trim(), 'ES256'))
      .catch((error: Error) => {
        throw new Error(`APPLE_KEY_FILE: must be Apple’s .p8 key file (${error.message})`);
      });
    apple.appleGrants = appleGrants(APPLE_URL, { teamId, keyId, key });
  } else {
    featuresOff.push(
      'Revoking Apple’s grant on account deletion is off: set APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_KEY_FILE',
    );
  }
  return apple;
}
