import { useEffect } from 'react';

function follow(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.key !== 'Enter' || !target.matches('div[role=link]')) return;
  event.stopPropagation();
  if (!event.repeat) target.click();
}

/** React Native for Web leaves Enter on a link to the browser, which follows only an `<a>`. */
export function useEnterOnLinks(): void {
  useEffect(() => {
    addEventListener('keydown', follow, true);
    return () => removeEventListener('keydown', follow, true);
  }, []);
}
