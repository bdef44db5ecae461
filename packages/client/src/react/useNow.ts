import { MINUTE } from '@fitness/time';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { serverNow, useClock } from './clock';

/** The server's time. It re-renders just after each minute turns, which is when the rules change. */
export function useNow(): number {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useClock();
  const now = serverNow();
  useEffect(() => {
    const timer = setTimeout(rerender, MINUTE - (now % MINUTE) + 1);
    return () => clearTimeout(timer);
  });
  // Timers stand still while a phone sleeps.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', rerender);
    return () => subscription.remove();
  }, []);
  return now;
}
