import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { ClosureEditor } from '@/components/closures/ClosureEditor';
import { useCentreQuery } from '@/hooks/centre';

export default function ClosureRoute(): ReactNode {
  return (
    <QueryBoundary query={useCentreQuery()}>
      {({ centre }) => <ClosureEditor centre={centre} />}
    </QueryBoundary>
  );
}
