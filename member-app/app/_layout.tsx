import { UiProvider } from '@fitness/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RootStack } from '@/components/shell/RootStack';
import { useLaunch } from '@/hooks/launch';
import { queryClient } from '@/lib/query-client';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function RootLayout(): ReactNode {
  const ready = useLaunch();
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>{ready && <RootStack />}</UiProvider>
    </QueryClientProvider>
  );
}
