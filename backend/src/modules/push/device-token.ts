import { type DevicePlatform, invalid } from '@fitness/contract';
import type { PushSenders } from '../../integrations/push';

/** Neither service promises a length. Today APNs's have 64 digits, and FCM's about 160 characters. */
const APNS_TOKEN = /^([\da-f]{2}){32,100}$/i;
const FCM_TOKEN = /^[\w:-]{32,512}$/;

function guessPlatform(token: string): DevicePlatform {
  if (token.startsWith('{')) return 'web';
  return APNS_TOKEN.test(token) ? 'ios' : 'android';
}

/** Returns a token's platform, or throws a 400 if that platform could not have issued it. */
export function checkDeviceToken(
  { token, platform = guessPlatform(token) }: { token: string; platform?: DevicePlatform },
  senders: PushSenders = {},
): DevicePlatform {
  const problem = {
    ios: () => !APNS_TOKEN.test(token) && 'Must be an APNs token, in hex',
    android: () => !FCM_TOKEN.test(token) && 'Must be an FCM token',
    web: () =>
      senders.web
        ? !senders.web.accepts(token) && 'Must be a subscription to a browser maker’s push service'
        : 'This centre has not set up push to browsers',
    local: () => !senders.local && 'Only the sample centre takes local tokens',
  }[platform]();
  if (problem) throw invalid({ token: problem });
  return platform;
}
