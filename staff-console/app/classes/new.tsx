import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { NewClass } from '@/components/classes/NewClass';
import { useClassTypesQuery } from '@/hooks/catalogue';
import { useDateParam } from '@/lib/route-params';

export default function NewClassRoute(): ReactNode {
  const date = useDateParam();
  return (
    <QueryBoundary query={useClassTypesQuery()}>
      {(data) => <NewClass {...data} date={date} />}
    </QueryBoundary>
  );
}
