import { QueryBoundary } from '@fitness/client/react';
import { getSwimSession } from '@fitness/contract';
import type { ReactNode } from 'react';
import { EditSwim } from '@/components/swim/EditSwim';
import { useIdParam } from '@/hooks/useIdParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function EditSwimRoute(): ReactNode {
  const read = useStaffRead(getSwimSession, { params: { id: useIdParam() } });
  return <QueryBoundary query={read}>{(answer) => <EditSwim {...answer} />}</QueryBoundary>;
}
