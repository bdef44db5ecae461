import { Refusal } from '@fitness/contract';
import { Empty, Failed, Skeleton } from '@fitness/look';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { messageOf } from './message';

interface LoadedProps<Data> {
  read: UseQueryResult<Data>;
  /** Draws the answer, fresh or cached. Return an `Empty` where it holds nothing. */
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** What to say if the server has no such thing, even though a copy is cached. */
  missing?: string;
}

/** A read's loading, failed and missing states. A failure is never drawn as an empty list. */
export function Loaded<Data>({ read, children, skeleton, missing }: LoadedProps<Data>): ReactNode {
  const { data, error, errorUpdateCount } = read;
  if (error instanceof Refusal && error.code === 'not_found') {
    return (
      <Empty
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
    <Failed
      detail={error ? `${messageOf(error)}.` : 'Trying again…'}
      busy={!error}
      onRetry={read.refetch}
    />
  );
}
