import { MINUTE } from '@fitness/rules';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { serverNow, useClock } from './clock';

/** The server's time. It redraws just after each minute turns, which is when the rules change. */
export function useNow(): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useClock();
  const now = serverNow();
  useEffect(() => {
    const timer = setTimeout(redraw, MINUTE - (now % MINUTE) + 1);
    return () => clearTimeout(timer);
  });
  // Timers stand still while a phone sleeps.
  useEffect(() => {
    const watch = AppState.addEventListener('change', redraw);
    return () => watch.remove();
  }, []);
  return now;
}
