import { QueryBoundary } from '@fitness/client/react';
import type { getClassReach, ResponseOf } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { Callout, Skeleton } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface AffectedMembersProps {
  query: UseQueryResult<ResponseOf<typeof getClassReach>>;
  /** "moves", as in "This moves 3 classes". */
  verb: string;
  /** Only a move or a cancellation is pushed. */
  notifies: boolean;
}

export function AffectedMembers({ query, verb, notifies }: AffectedMembersProps): ReactNode {
  return (
    <QueryBoundary query={query} skeleton={<Skeleton rows={1} height={62} />}>
      {({ classes, members }) => {
        const told = notifies && members > 0;
        return (
          <Callout
            announce
            tone={told ? 'caution' : 'neutral'}
            title={`${told ? pluralise(members, 'member') : 'No member'} will be told`}
            detail={`This ${verb} ${pluralise(classes, 'class')}.`}
          />
        );
      }}
    </QueryBoundary>
  );
}
