import { QueryBoundary } from '@fitness/client/react';
import { getClass } from '@fitness/contract';
import type { ReactNode } from 'react';
import { ClassPage } from '@/components/classes/ClassPage';
import { useIdParam } from '@/hooks/useIdParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function ClassPageRoute(): ReactNode {
  const read = useStaffRead(getClass, { params: { id: useIdParam() } }, { live: true });
  return <QueryBoundary query={read}>{(answer) => <ClassPage {...answer} />}</QueryBoundary>;
}
