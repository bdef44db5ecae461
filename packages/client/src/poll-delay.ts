const USUAL_MS = 4000;
const LONGEST_MS = 15_000;
/** A server that is slow to respond is given this many times as long before the next poll. */
const BACKOFF = 4;
const JITTER = 0.25;

/** How long to wait after a poll that took `tookMs`, or after `failures` server faults in a row. */
export function pollDelay(tookMs: number, failures: number, random: number): number {
  const delay = Math.max(USUAL_MS * 2 ** Math.max(failures - 1, 0), tookMs * BACKOFF);
  return Math.min(delay, LONGEST_MS) * (1 + JITTER * (2 * random - 1));
}

/**
 * How long to wait before refetching what is stale for everyone. The server's copy can be a second
 * old, and every open app is told at about the same time.
 */
export function refetchDelay(random: number): number {
  return 1000 + 1000 * random;
}
