import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/**
 * True while `busy` and just after it, when the second tap of a double tap would land on a control
 * that has only just appeared. With `onMount`, it starts out true.
 */
export function useTapGuard(busy: boolean, { onMount = false } = {}): boolean {
  const [guarded, setGuarded] = useState(onMount);
  useEffect(() => {
    if (busy) return setGuarded(true);
    const timer = setTimeout(setGuarded, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, [busy]);
  return guarded;
}
