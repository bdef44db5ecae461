import { createRemoteJWKSet } from 'jose';
import { appLinksOff } from '../modules/app-links/routes';
import type { Settings } from '../settings';
import { type AppleVerifier, appleVerifier } from './apple-identity';
import { loadGateway, type PaymentGateway } from './payment';
import type { PushSenders } from './push';
import { connectPush } from './push-senders';

/** The services beyond this program. One that is missing is a feature switched off. */
export interface Outside {
  verifyApple?: AppleVerifier;
  gateway?: PaymentGateway;
  push?: PushSenders;
}

export interface Connected {
  outside: Outside;
  /** A line for each feature that is off, naming the setting that it wants. */
  featuresOff: string[];
}

export async function connectOutside(settings: Settings): Promise<Connected> {
  const outside: Outside = {};
  const featuresOff = appLinksOff(settings);

  if (settings.APPLE_CLIENT_IDS.length > 0) {
    const keys = createRemoteJWKSet(new URL(settings.APPLE_JWKS_URL));
    outside.verifyApple = appleVerifier(keys, settings.APPLE_CLIENT_IDS);
  } else {
    featuresOff.push('Sign-in is off: set APPLE_CLIENT_IDS');
  }

  if (settings.PAYMENT_GATEWAY) {
    outside.gateway = await loadGateway(settings.PAYMENT_GATEWAY);
  } else {
    featuresOff.push('Online payment is off, so members pay at reception: set PAYMENT_GATEWAY');
  }

  outside.push = connectPush(settings, featuresOff);

  return { outside, featuresOff };
}
