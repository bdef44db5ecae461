import { getSwimSession, getSwimTimes, type SwimSession } from '@fitness/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { type EndpointQuery, useEndpointQuery, withListCopy } from './endpoint';

/** Today and the next 13 days. */
export function useSwimTimesQuery(): EndpointQuery<typeof getSwimTimes> {
  return useEndpointQuery(getSwimTimes);
}

export function useSwimSessionQuery(id: string): UseQueryResult<SwimSession> {
  const single = useEndpointQuery(getSwimSession, { params: { id } });
  const list = useEndpointQuery(getSwimTimes, undefined, { enabled: false });
  const listed = list.data?.sessions.find((session) => session.id === id);
  return withListCopy([single, single.data?.session], [list, listed]);
}
