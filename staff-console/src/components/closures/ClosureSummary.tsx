import { QueryBoundary } from '@fitness/client/react';
import type { ClosurePreview } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { Skeleton, Text } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { MemberReachSummary } from '@/components/members/MemberReachSummary';
import { MarksWarning } from '@/components/timetable/dialog-parts';
import { SessionList } from '@/components/timetable/SessionList';

/** "3 classes and 1 swim session" */
export function countsLabel({ classes, swims }: { classes: number; swims: number }): string {
  const counts = [
    classes && pluralise(classes, 'class'),
    swims && pluralise(swims, 'swim session'),
  ];
  return counts.filter(Boolean).join(' and ') || 'no session';
}

interface ClosureSummaryProps {
  query: UseQueryResult<ClosurePreview>;
  /** The sessions are listed, but stay on the timetable. */
  keeping?: boolean;
}

/** What closing some time cancels, and who is told. */
export function ClosureSummary({ query, keeping }: ClosureSummaryProps): ReactNode {
  return (
    <QueryBoundary query={query} skeleton={<Skeleton rows={2} height={62} />}>
      {(preview) => (
        <>
          <Text variant="strong" role="status">
            This {keeping ? 'keeps' : 'cancels'} {countsLabel(preview)}
          </Text>
          <SessionList sessions={preview.sessions} total={preview.classes + preview.swims} />
          {keeping ? (
            <Text>
              They go ahead as usual, with their bookings and reminders. The week flags them.
            </Text>
          ) : (
            <>
              {preview.classes > 0 && (
                <Text>
                  A cancelled class cannot be put back, even if the centre opens after all.
                </Text>
              )}
              <MarksWarning marked={preview.marked} />
              <MemberReachSummary reach={preview.reach} />
            </>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
