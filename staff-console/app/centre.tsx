import { getCentre } from '@fitness/contract';
import { Loaded } from '@fitness/queries';
import type { ReactNode } from 'react';
import { CentreEditor } from '@/components/centre/CentreEditor';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function CentreRoute(): ReactNode {
  return (
    <Loaded read={useStaffRead(getCentre)}>
      {({ centre }) => <CentreEditor centre={centre} />}
    </Loaded>
  );
}
