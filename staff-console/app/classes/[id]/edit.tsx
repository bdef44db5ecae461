import { QueryBoundary } from '@fitness/client/react';
import { getClass } from '@fitness/contract';
import type { ReactNode } from 'react';
import { EditClass } from '@/components/classes/EditClass';
import { useIdParam } from '@/hooks/useIdParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function EditClassRoute(): ReactNode {
  const read = useStaffRead(getClass, { params: { id: useIdParam() } });
  return <QueryBoundary query={read}>{(answer) => <EditClass {...answer} />}</QueryBoundary>;
}
