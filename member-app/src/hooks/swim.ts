import { useClock } from '@fitness/client/react';
import { getSwimSession, getSwimTimes, type SwimSession } from '@fitness/contract';
import { timetableDates } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { type EndpointQuery, useEndpointQuery, withListCopy } from './endpoint';

/** Today and the next 13 days, with any swim that ran past last midnight. */
export function useSwimTimesQuery(): EndpointQuery<typeof getSwimTimes> {
  return useEndpointQuery(getSwimTimes);
}

export function useSwimSessionQuery(id: string): UseQueryResult<SwimSession> {
  const single = useEndpointQuery(getSwimSession, { params: { id } });
  const list = useEndpointQuery(getSwimTimes, undefined, { enabled: false });
  const listed = list.data?.sessions.find((session) => session.id === id);
  const listedDates = timetableDates(list.dataUpdatedAt + useClock().offset);
  return withListCopy([single, single.data?.session], [list, listed], {
    wouldList: ({ startsAt }) => listedDates.includes(inDublin(startsAt).date),
  });
}
