import { QueryBoundary } from '@fitness/client/react';
import { type getClassReach, HttpError } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { Skeleton, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { MemberReachSummary } from '@/components/members/MemberReachSummary';
import { FailureCallout, KeptSessions, MarksWarning } from '@/components/timetable/dialog-parts';
import type { EndpointQuery } from '@/hooks/endpoint';

interface EditImpactProps {
  query: EndpointQuery<typeof getClassReach>;
  /** "moves", as in "This moves 3 classes". */
  verb: string;
}

/** How many classes an edit changes, which it leaves alone, and who is told. */
export function EditImpact({ query, verb }: EditImpactProps): ReactNode {
  // The edit itself would fail in the same way, such as for a capacity below the number booked.
  if (query.error instanceof HttpError && query.error.status === 409)
    return <FailureCallout error={query.error} />;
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
