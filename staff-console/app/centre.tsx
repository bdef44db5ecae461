import { QueryBoundary } from '@fitness/client/react';
import { getCentre } from '@fitness/contract';
import type { ReactNode } from 'react';
import { CentreEditor } from '@/components/centre/CentreEditor';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function CentreRoute(): ReactNode {
  return (
    <QueryBoundary query={useStaffRead(getCentre)}>
      {({ centre }) => <CentreEditor centre={centre} />}
    </QueryBoundary>
  );
}
