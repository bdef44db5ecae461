import { getConfig, type ServerConfig } from '@fitness/contract';
import { MINUTE } from '@fitness/rules';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from './useRead';

/** Which features this server has, and whether it is a sample centre. */
export function useConfig(): UseQueryResult<ServerConfig> {
  return useRead(getConfig, undefined, { staleTime: 5 * MINUTE });
}
