import { QueryBoundary } from '@fitness/client/react';
import type { getClassReach, Overlaps, ResponseOf } from '@fitness/contract';
import { pluralise } from '@fitness/rules';
import { Notice, Skeleton } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { datedSlot } from '@/lib/words';

// What a change to the timetable would do, as the server sees it before the change is made.

const waiting = <Skeleton rows={1} height={62} />;

export function OverlapWarning({ read }: { read: UseQueryResult<Overlaps> }): ReactNode {
  return (
    <QueryBoundary query={read} skeleton={waiting}>
      {({ total, classes }) => {
        if (total === 0) return <Notice tone="good" title="No other class is in the room then" />;
        const lines = classes.map((other) => `${other.name}, ${datedSlot(other)}`);
        if (total > classes.length) lines.push(`and ${total - classes.length} more`);
        return (
          <Notice
            announce
            tone="caution"
            title={`This overlaps ${pluralise(total, 'class')} in the same room`}
            detail={lines.join('\n')}
          />
        );
      }}
    </QueryBoundary>
  );
}

interface ReachProps {
  read: UseQueryResult<ResponseOf<typeof getClassReach>>;
  /** "moves", as in "This moves 3 classes". */
  verb: string;
  /** Only a move or a cancellation is pushed. */
  tells: boolean;
}

export function Reach({ read, verb, tells }: ReachProps): ReactNode {
  return (
    <QueryBoundary query={read} skeleton={waiting}>
      {({ classes, members }) => {
        const told = tells && members > 0;
        return (
          <Notice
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
