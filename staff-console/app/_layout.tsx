import { UiProvider } from '@fitness/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Desk } from '@/components/shell/Desk';
import { queryClient } from '@/lib/api';

export default function RootLayout(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>
        <Desk />
      </UiProvider>
    </QueryClientProvider>
  );
}
