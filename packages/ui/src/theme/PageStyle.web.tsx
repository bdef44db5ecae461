import type { ReactNode } from 'react';
import { usePalette, useScheme } from './themed';

/** What React Native's styles cannot reach: the page itself, and the keyboard's focus ring. */
export function PageStyle(): ReactNode {
  const { page, accent } = usePalette();
  return (
    <style>
      {`html { color-scheme: ${useScheme()}; background: ${page}; text-rendering: geometricPrecision; }
        :where(:focus-visible, div:has(> select:focus-visible)) {
          outline: 2px solid ${accent.text};
          outline-offset: 2px;
        }`}
    </style>
  );
}
