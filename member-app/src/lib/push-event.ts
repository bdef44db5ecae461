// The service worker uses this file too, so it imports nothing.

export interface PushEvent {
  /** The screen that the push is about, not yet validated. */
  path: unknown;
  /** False when it has only arrived. */
  tapped: boolean;
}

const PUSHED_SCREEN =
  /^\/((class|news|offer)\/[\w-]{1,64}|classes|bookings|notices|account|memberships)?$/;

/** A push is data from outside, so it can open these screens and nothing else. */
export function isPushedScreen(path: unknown): path is string {
  return typeof path === 'string' && PUSHED_SCREEN.test(path);
}
