import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { EditSwim } from '@/components/swim/EditSwim';
import { useSwimSessionQuery } from '@/hooks/swim';
import { useIdParam } from '@/lib/route-params';

export default function EditSwimRoute(): ReactNode {
  const query = useSwimSessionQuery(useIdParam());
  return <QueryBoundary query={query}>{(data) => <EditSwim {...data} />}</QueryBoundary>;
}
