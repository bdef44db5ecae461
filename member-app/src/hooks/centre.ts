import { getCentre } from '@fitness/contract';
import { type EndpointQuery, useEndpointQuery } from './endpoint';

export function useCentreQuery(): EndpointQuery<typeof getCentre> {
  return useEndpointQuery(getCentre);
}
