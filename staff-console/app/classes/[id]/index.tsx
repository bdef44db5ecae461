import { getClass } from '@fitness/contract';
import { Loaded } from '@fitness/queries';
import type { ReactNode } from 'react';
import { ClassPage } from '@/components/classes/ClassPage';
import { useIdParam } from '@/hooks/useIdParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function ClassPageRoute(): ReactNode {
  const read = useStaffRead(getClass, { params: { id: useIdParam() } }, { live: true });
  return <Loaded read={read}>{(answer) => <ClassPage {...answer} />}</Loaded>;
}
