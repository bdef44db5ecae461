import { QueryBoundary } from '@fitness/client/react';
import type { Overlaps } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { Callout, Skeleton } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { formatSlot } from '@/lib/format';

export function OverlapCallout({ total, classes }: Overlaps): ReactNode {
  if (total === 0) return <Callout tone="good" title="No other class is in the room then" />;
  const lines = classes.map((other) => `${other.name}, ${formatSlot(other)}`);
  if (total > classes.length) lines.push(`and ${total - classes.length} more`);
  return (
    <Callout
      announce
      tone="caution"
      title={`This overlaps ${pluralise(total, 'class')} in the same room`}
      detail={lines.join('\n')}
    />
  );
}

export function OverlapWarning({ query }: { query: UseQueryResult<Overlaps> }): ReactNode {
  return (
    <QueryBoundary query={query} skeleton={<Skeleton rows={1} height={62} />}>
      {(overlaps) => <OverlapCallout {...overlaps} />}
    </QueryBoundary>
  );
}
