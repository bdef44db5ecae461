import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { EditClass } from '@/components/classes/EditClass';
import { useClassQuery } from '@/hooks/classes';
import { useIdParam } from '@/lib/route-params';

export default function EditClassRoute(): ReactNode {
  const query = useClassQuery(useIdParam());
  return <QueryBoundary query={query}>{(data) => <EditClass {...data} />}</QueryBoundary>;
}
