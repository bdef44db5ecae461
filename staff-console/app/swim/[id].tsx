import { getSwimSession } from '@fitness/contract';
import { Loaded } from '@fitness/queries';
import type { ReactNode } from 'react';
import { EditSwim } from '@/components/swim/EditSwim';
import { useIdParam } from '@/hooks/useIdParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function EditSwimRoute(): ReactNode {
  const read = useStaffRead(getSwimSession, { params: { id: useIdParam() } });
  return <Loaded read={read}>{(answer) => <EditSwim {...answer} />}</Loaded>;
}
