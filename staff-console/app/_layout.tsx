import { UiProvider } from '@fitness/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppShell } from '@/components/shell/AppShell';
import { queryClient } from '@/lib/query-client';

export default function RootLayout(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>
        <AppShell />
      </UiProvider>
    </QueryClientProvider>
  );
}
