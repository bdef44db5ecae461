import { QueryBoundary, useClock } from '@fitness/client/react';
import { timetableDates } from '@fitness/rules';
import { ErrorView } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface DayBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  date: string;
  children: (data: Data) => ReactNode;
}

/** One day of a timetable. A copy saved on an earlier day ends before the date strip does. */
export function DayBoundary<Data>({ query, date, children }: DayBoundaryProps<Data>): ReactNode {
  const saved = timetableDates(query.dataUpdatedAt + useClock().offset);
  return (
    <QueryBoundary query={query}>
      {(data) =>
        saved.every((day) => day < date) ? (
          <ErrorView
            title="This day isn’t saved"
            detail="It came onto the timetable after the last update. Reconnect to see it."
            onRetry={query.refetch}
          />
        ) : (
          children(data)
        )
      }
    </QueryBoundary>
  );
}
