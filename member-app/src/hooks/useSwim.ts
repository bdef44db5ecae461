import { getSwimSession, getSwimTimes, type ResponseOf, type SwimSession } from '@fitness/contract';
import { MINUTE } from '@fitness/rules';
import type { UseQueryResult } from '@tanstack/react-query';
import { listedItem } from '@/lib/listed-item';
import { useRead } from './useRead';

const POLLED = { pollMs: MINUTE / 2 };

/** Today and the next 13 days. */
export function useSwimTimes(): UseQueryResult<ResponseOf<typeof getSwimTimes>> {
  return useRead(getSwimTimes, undefined, POLLED);
}

export function useSwimSession(id: string): UseQueryResult<SwimSession> {
  const own = useRead(getSwimSession, { params: { id } }, POLLED);
  const list = useRead(getSwimTimes, undefined, { enabled: false });
  const listed = list.data?.sessions.find((session) => session.id === id);
  return listedItem([own, own.data?.session], [list, listed]);
}
