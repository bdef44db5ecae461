import { HttpError } from '@fitness/contract';
import { EmptyView, ErrorView, Skeleton } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { errorMessage } from './message';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** Draws the answer, fresh or cached. Return an `Empty` where it holds nothing. */
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** What to say if the server has no such thing, even though a copy is cached. */
  missing?: string;
}

/** A read's loading, failed and missing states. A failure is never drawn as an empty list. */
export function QueryBoundary<Data>({
  query: read,
  children,
  skeleton,
  missing,
}: QueryBoundaryProps<Data>): ReactNode {
  const { data, error, errorUpdateCount } = read;
  if (error instanceof HttpError && error.code === 'not_found') {
    return (
      <EmptyView
        icon={SearchX}
        title={missing ?? 'Not found'}
        detail="It may have been removed, or the link may be wrong."
      />
    );
  }
  if (data !== undefined) return children(data);
  if (errorUpdateCount === 0) return skeleton ?? <Skeleton />;
  // A new try clears the error. The failure stays up meanwhile, so that the screen does not flicker.
  return (
    <ErrorView
      detail={error ? `${errorMessage(error)}.` : 'Trying again…'}
      busy={!error}
      onRetry={read.refetch}
    />
  );
}
