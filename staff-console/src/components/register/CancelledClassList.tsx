import { QueryBoundary } from '@fitness/client/react';
import type { RosterEntry } from '@fitness/contract';
import { momentLabel } from '@fitness/time';
import { Skeleton } from '@fitness/ui';
import type { ReactNode } from 'react';
import { BOOKING_STATUSES, byName } from '@/components/bookings/labels';
import { MemberReachSummary } from '@/components/members/MemberReachSummary';
import { useClassMessageReachQuery } from '@/hooks/roster';
import { RegisterGroup } from './RegisterGroup';

function WhomToRing({ classId }: { classId: string }): ReactNode {
  return (
    <QueryBoundary
      query={useClassMessageReachQuery(classId)}
      skeleton={<Skeleton rows={1} height={62} />}
    >
      {({ reach }) => reach.unreachable.length > 0 && <MemberReachSummary reach={reach} />}
    </QueryBoundary>
  );
}

function describe({ cancelledFrom, updatedAt }: RosterEntry): string {
  return cancelledFrom
    ? `${BOOKING_STATUSES[cancelledFrom]} when it was cancelled`
    : `Cancelled ${momentLabel(updatedAt)}`;
}

interface CancelledClassListProps {
  classId: string;
  bookings: RosterEntry[];
  /** Also list those whom no push reaches, with their phone numbers. */
  withPhones: boolean;
  row: (entry: RosterEntry, detail: string) => ReactNode;
}

/** Each member once, by their last booking. Late cancellations are listed apart. */
export function CancelledClassList({
  classId,
  bookings,
  withPhones,
  row,
}: CancelledClassListProps): ReactNode {
  const latest = new Map(bookings.map((entry) => [entry.userId, entry]));
  const listed = [...latest.values()]
    .filter(({ late }) => !late)
    .sort((a, b) => Number(!a.cancelledFrom) - Number(!b.cancelledFrom) || byName(a, b));
  return (
    <>
      {withPhones && <WhomToRing classId={classId} />}
      <RegisterGroup
        title="Who had booked"
        rows={listed.map((entry) => row(entry, describe(entry)))}
      />
    </>
  );
}
