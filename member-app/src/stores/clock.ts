import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'clock-offset';
// The server tells its time to the second, and the answer takes a while to arrive.
const TOLERANCE_MS = 2000;

/** How far the server's clock is ahead of this phone's. The server's decides every rule. */
export const useClock = create<{ offset: number }>(() => ({ offset: 0 }));

export function serverNow(): number {
  return Date.now() + useClock.getState().offset;
}

export function noteServerTime(ms: number): void {
  if (Math.abs(ms - serverNow()) < TOLERANCE_MS) return;
  const offset = ms - Date.now();
  useClock.setState({ offset });
  AsyncStorage.setItem(KEY, String(offset)).catch(() => {});
}

/** So that a phone with a wrong clock still shows the right day when it starts offline. */
export async function restoreClock(): Promise<void> {
  const offset = Number(await AsyncStorage.getItem(KEY));
  const isUsable = !Number.isNaN(new Date(Date.now() + offset).getTime());
  useClock.setState({ offset: isUsable ? offset : 0 });
}
