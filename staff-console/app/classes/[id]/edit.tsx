import { getClass } from '@fitness/contract';
import { Loaded } from '@fitness/queries';
import type { ReactNode } from 'react';
import { EditClass } from '@/components/classes/EditClass';
import { useIdParam } from '@/hooks/useIdParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function EditClassRoute(): ReactNode {
  const read = useStaffRead(getClass, { params: { id: useIdParam() } });
  return <Loaded read={read}>{(answer) => <EditClass {...answer} />}</Loaded>;
}
