import { LookProvider } from '@fitness/look';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Desk } from '@/components/shell/Desk';
import { queryClient } from '@/lib/api';

export default function RootLayout(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <LookProvider>
        <Desk />
      </LookProvider>
    </QueryClientProvider>
  );
}
