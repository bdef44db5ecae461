import { useEffect } from 'react';

function dropRepeat(event: MouseEvent): void {
  const repeatable = (event.target as Element).closest('nav, input, textarea, select');
  if (event.detail > 1 && !repeatable) event.stopPropagation();
}

/**
 * Makes a double click one press. Its second click would land on whatever the first brought up: a
 * question's backdrop, or Restore where Withdraw was. Navigation can still be clicked through fast.
 */
export function useSingleClicks(): void {
  useEffect(() => {
    addEventListener('click', dropRepeat, true);
    return () => removeEventListener('click', dropRepeat, true);
  }, []);
}
