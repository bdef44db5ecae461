import { QueryBoundary } from '@fitness/client/react';
import type { ReactNode } from 'react';
import { NewClass } from '@/components/classes/NewClass';
import { useClassTypesQuery } from '@/hooks/catalogue';
import { useClassQuery } from '@/hooks/classes';
import { useIdParam } from '@/lib/route-params';

export default function DuplicateClassRoute(): ReactNode {
  const original = useClassQuery(useIdParam());
  const types = useClassTypesQuery();
  return (
    <QueryBoundary query={original}>
      {({ session }) => (
        <QueryBoundary query={types}>
          {(data) => <NewClass {...data} original={session} />}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}
