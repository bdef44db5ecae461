import { listClassTypes } from '@fitness/contract';
import { Loaded } from '@fitness/queries';
import type { ReactNode } from 'react';
import { NewClass } from '@/components/classes/NewClass';
import { useDateParam } from '@/hooks/useDateParam';
import { useStaffRead } from '@/hooks/useStaffRead';

export default function NewClassRoute(): ReactNode {
  const date = useDateParam();
  return (
    <Loaded read={useStaffRead(listClassTypes)}>
      {(answer) => <NewClass {...answer} date={date} />}
    </Loaded>
  );
}
