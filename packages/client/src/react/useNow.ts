import { MINUTE } from '@fitness/time';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { serverNow, useClock } from './clock';

/**
 * The server's time. It re-renders just after each minute turns, which is when the rules change,
 * and each second through the last minute before the instant `countdownTo`.
 */
export function useNow(countdownTo?: string): number {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useClock();
  const now = serverNow();
  useEffect(() => {
    const left = countdownTo ? Date.parse(countdownTo) - now : 0;
    let wait = MINUTE - (now % MINUTE);
    if (left > MINUTE) wait = Math.min(wait, left - MINUTE);
    else if (left > 0) wait = left % 1000 || 1000;
    const timer = setTimeout(rerender, wait + 1);
    return () => clearTimeout(timer);
  });
  // Timers stand still while a phone sleeps.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', rerender);
    return () => subscription.remove();
  }, []);
  return now;
}
