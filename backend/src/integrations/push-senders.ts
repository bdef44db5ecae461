import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Settings } from '../settings';
import { apnsSender } from './apns';
import { type FcmOptions, fcmSender, serviceAccount } from './fcm';
import { PUSH_TIMEOUT_MS, type PushSenders } from './push';

function fromFile<T>(setting: string, path: string, kind: string, read: (text: string) => T): T {
  try {
    return read(readFileSync(path, 'utf8'));
  } catch (cause) {
    throw new Error(`${setting}: cannot read ${path} as ${kind}`, { cause });
  }
}

function privateKey(text: string, type: 'ec' | 'rsa'): string {
  if (createPrivateKey(text).asymmetricKeyType !== type) throw new Error(`Not an ${type} key`);
  return text;
}

function readAccount(text: string): FcmOptions['account'] {
  const account = serviceAccount.parse(JSON.parse(text));
  privateKey(account.private_key, 'rsa');
  return account;
}

/** The senders that have their settings. A key file that cannot be used stops the start. */
export function connectPush(
  settings: Settings,
  featuresOff: string[],
  timeoutMs: number = PUSH_TIMEOUT_MS,
): PushSenders {
  const senders: PushSenders = {};

  const { APNS_KEY_FILE, APNS_KEY_ID, IOS_APP_ID, APNS_CA_FILE } = settings;
  if (APNS_KEY_FILE && APNS_KEY_ID && IOS_APP_ID) {
    const [teamId = '', ...bundleId] = IOS_APP_ID.split('.');
    const key = fromFile('APNS_KEY_FILE', APNS_KEY_FILE, 'a .p8 key', (text) =>
      privateKey(text, 'ec'),
    );
    senders.ios = apnsSender({
      url: settings.APNS_URL,
      token: { key, keyId: APNS_KEY_ID, teamId },
      bundleId: bundleId.join('.'),
      ca: APNS_CA_FILE && fromFile('APNS_CA_FILE', APNS_CA_FILE, 'a certificate', String),
      timeoutMs,
    });
  } else {
    const needed = Object.entries({ APNS_KEY_FILE, APNS_KEY_ID, IOS_APP_ID });
    const missing = needed.flatMap(([name, value]) => (value ? [] : name));
    featuresOff.push(`Push to iPhones is off: set ${missing.join(', ')}`);
  }

  const { FCM_KEY_FILE } = settings;
  if (FCM_KEY_FILE) {
    const account = fromFile('FCM_KEY_FILE', FCM_KEY_FILE, 'a service account key', readAccount);
    senders.android = fcmSender({ url: settings.FCM_URL, account, timeoutMs });
  } else {
    featuresOff.push('Push to Android phones is off: set FCM_KEY_FILE');
  }

  return senders;
}
