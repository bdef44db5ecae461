import { QueryBoundary } from '@fitness/client/react';
import type { getClassReach } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { Skeleton, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { MemberReachSummary } from '@/components/members/MemberReachSummary';
import { KeptSessions, MarksWarning } from '@/components/timetable/dialog-parts';
import type { EndpointQuery } from '@/hooks/endpoint';

interface EditImpactProps {
  query: EndpointQuery<typeof getClassReach>;
  /** "moves", as in "This moves 3 classes". */
  verb: string;
}

/** How many classes an edit changes, which it leaves alone, and who is told. */
export function EditImpact({ query, verb }: EditImpactProps): ReactNode {
  return (
    <QueryBoundary query={query} skeleton={<Skeleton rows={1} height={62} />}>
      {({ classes, kept, marked, reach }) => (
        <>
          <Text>
            This {verb} {pluralise(classes, 'class')}.
          </Text>
          <KeptSessions kept={kept} />
          <MarksWarning marked={marked} />
          <MemberReachSummary reach={reach} />
        </>
      )}
    </QueryBoundary>
  );
}
