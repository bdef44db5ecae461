import { createRemoteJWKSet } from 'jose';
import type { Settings } from '../settings';
import { type AppleVerifier, appleVerifier } from './apple-identity';
import type { PushSenders } from './push';

/** The services beyond this program. One that is missing is a feature switched off. */
export interface Outside {
  verifyApple?: AppleVerifier;
  push?: PushSenders;
}

export interface Connected {
  outside: Outside;
  /** A line for each feature that is off, naming the setting that it wants. */
  featuresOff: string[];
}

export async function connectOutside(settings: Settings): Promise<Connected> {
  const outside: Outside = {};
  const featuresOff: string[] = [];

  if (settings.APPLE_CLIENT_IDS.length > 0) {
    const keys = createRemoteJWKSet(new URL(settings.APPLE_JWKS_URL));
    outside.verifyApple = appleVerifier(keys, settings.APPLE_CLIENT_IDS);
  } else {
    featuresOff.push('Sign-in is off: set APPLE_CLIENT_IDS');
  }

  return { outside, featuresOff };
}
