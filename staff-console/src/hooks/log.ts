import { listStaffWrites } from '@fitness/contract';
import { type EndpointQuery, useEndpointQuery } from './endpoint';

export function useLogQuery(before: string | undefined): EndpointQuery<typeof listStaffWrites> {
  return useEndpointQuery(listStaffWrites, { query: { before } }, { keepPrevious: true });
}
