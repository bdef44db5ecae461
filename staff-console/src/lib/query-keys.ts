import type { RequestOptions } from '@fitness/client';
import type { Endpoint } from '@fitness/contract';
import type { QueryKey } from '@tanstack/react-query';

/** Every query key: the endpoint's path, then its parameters. */
export function queryKeyOf<E extends Endpoint>(endpoint: E, request?: RequestOptions<E>): QueryKey {
  return [endpoint.path, request];
}
