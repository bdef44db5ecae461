import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { CentreEditor } from '@/components/centre/CentreEditor';
import { useCentreQuery } from '@/hooks/centre';

export default function CentreRoute(): ReactNode {
  return (
    <QueryBoundary query={useCentreQuery()}>
      {({ centre }) => <CentreEditor centre={centre} />}
    </QueryBoundary>
  );
}
