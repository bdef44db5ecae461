import { create } from 'zustand';

// The server tells its time to the second, and the response takes a while to arrive.
const TOLERANCE_MS = 2000;

/** How far the server's clock is ahead of this device's. The server's decides every rule. */
export const useClock = create<{ offset: number }>(() => ({ offset: 0 }));

export function serverNow(): number {
  return Date.now() + useClock.getState().offset;
}

export function noteServerTime(ms: number): void {
  if (Math.abs(ms - serverNow()) >= TOLERANCE_MS) useClock.setState({ offset: ms - Date.now() });
}
