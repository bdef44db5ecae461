import { randomInt } from 'node:crypto';
import { monotonicFactory } from 'ulidx';

// The library's own source asks the system for each character. `randomInt` keeps a store of bytes.
const next = monotonicFactory(() => randomInt(256) / 256);

/** Ids sort in the order made. */
export function newId(): string {
  return next();
}
