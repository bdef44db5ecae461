import { LookProvider } from '@fitness/look';
import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

export default function RootLayout(): ReactNode {
  return (
    <LookProvider>
      <Slot />
    </LookProvider>
  );
}
