import { monotonicFactory } from 'ulidx';

const next = monotonicFactory();

/** Ids sort in the order made. */
export function newId(): string {
  return next();
}
