import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** True during a write and just after it, when a double tap would land on the button that is new. */
export function useTapGuard(sending: boolean): boolean {
  const [guarded, setGuarded] = useState(false);
  useEffect(() => {
    if (sending) return setGuarded(true);
    const timer = setTimeout(setGuarded, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, [sending]);
  return guarded;
}
