import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { ClassPage } from '@/components/classes/ClassPage';
import { useClassQuery } from '@/hooks/classes';
import { useIdParam } from '@/lib/route-params';

export default function ClassPageRoute(): ReactNode {
  const query = useClassQuery(useIdParam(), { poll: true });
  return <QueryBoundary query={query}>{(data) => <ClassPage {...data} />}</QueryBoundary>;
}
