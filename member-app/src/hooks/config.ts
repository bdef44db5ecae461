import { getConfig } from '@fitness/contract';
import { MINUTE } from '@fitness/time';
import { useQuery } from '@tanstack/react-query';
import { type EndpointQuery, endpointOptions, useEndpointQuery } from './endpoint';

const staleTime = 5 * MINUTE;

/** Which features this server has, and whether it is the demo. */
export function useConfigQuery(): EndpointQuery<typeof getConfig> {
  return useEndpointQuery(getConfig, undefined, { staleTime });
}

/** The same, for a component that is outside every screen. */
export function useRootConfigQuery(): EndpointQuery<typeof getConfig> {
  return useQuery({ ...endpointOptions(getConfig), staleTime });
}
