import { QueryBoundary } from '@fitness/client/react';
import { listClassTypes } from '@fitness/contract';
import type { ReactNode } from 'react';
import { NewClass } from '@/components/classes/NewClass';
import { useDateParam } from '@/hooks/useDateParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function NewClassRoute(): ReactNode {
  const date = useDateParam();
  return (
    <QueryBoundary query={useStaffRead(listClassTypes)}>
      {(answer) => <NewClass {...answer} date={date} />}
    </QueryBoundary>
  );
}
