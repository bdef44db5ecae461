import { HttpError } from '@fitness/contract';
import { EmptyView, ErrorView, Skeleton } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { errorMessage } from '../errors';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** Renders the data, fresh or cached. Return an `EmptyView` where it holds nothing. */
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** What to say if the server has no such thing, even though a copy is cached. */
  missing?: string;
}

/** A query's loading, error and not-found states. A failure is never shown as an empty list. */
export function QueryBoundary<Data>({
  query,
  children,
  skeleton,
  missing,
}: QueryBoundaryProps<Data>): ReactNode {
  const { data, error, errorUpdateCount } = query;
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
  // A retry clears the error. The failure stays up meanwhile, so that the screen does not flicker.
  return (
    <ErrorView
      detail={error ? `${errorMessage(error)}.` : 'Trying again…'}
      busy={!error}
      onRetry={query.refetch}
    />
  );
}
