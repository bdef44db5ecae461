import { ECDH } from 'node:crypto';
import { z } from 'zod';

/** The push services of Chrome, Firefox, Safari and Edge. */
const BROWSER_MAKERS =
  /^https:\/\/(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|([\w-]+\.)+push\.apple\.com|([\w-]+\.)+notify\.windows\.com)$/;

const subscription = z.object({
  endpoint: z.url(),
  keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
});
export type Subscription = z.infer<typeof subscription>;

/**
 * Reads a browser's device token, which is its subscription as JSON. Anyone can register one, so
 * it is undefined unless its address is a browser maker's, or on `standIn`'s origin.
 */
export function readSubscription(token: string, standIn?: string): Subscription | undefined {
  try {
    const { endpoint, keys } = subscription.parse(JSON.parse(token));
    // Throws unless the key is a point on the curve.
    ECDH.convertKey(keys.p256dh, 'prime256v1', 'base64url');
    const { origin, href } = new URL(endpoint);
    const isAllowed =
      BROWSER_MAKERS.test(origin) || (standIn && origin === new URL(standIn).origin);
    // The second test fails for an address with a user name, or of the form `blob:https://…`.
    return isAllowed && href.startsWith(`${origin}/`) ? { endpoint: href, keys } : undefined;
  } catch {
    return undefined;
  }
}
