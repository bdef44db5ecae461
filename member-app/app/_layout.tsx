import { UiProvider } from '@fitness/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screens } from '@/components/shell/Screens';
import { useLaunch } from '@/hooks/useLaunch';
import { queryClient } from '@/lib/query-client';

export { Crashed as ErrorBoundary } from '@/components/shell/Crashed';

export default function RootLayout(): ReactNode {
  const ready = useLaunch();
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>{ready && <Screens />}</UiProvider>
    </QueryClientProvider>
  );
}
