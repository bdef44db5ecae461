import type { Endpoint } from '@fitness/contract';
import type { QueryKey } from '@tanstack/react-query';

/** The prefix of everything that belongs to the signed-in member. */
export const MEMBER_DATA = ['member'] as const;

/** What was read from the phone's health store. It names no endpoint, so it is never saved. */
export const HEALTH_READING = [...MEMBER_DATA, 'health'] as const;

export const REVOCATIONS = ['revocations'] as const;
export const PUSH_PERMISSION = ['push', 'permission'] as const;
export const PUSH_REGISTRATION = ['push', 'registration'] as const;

/** A query's key. With no `request`, it is also the prefix of all the endpoint's queries. */
export function queryKeyOf(endpoint: Endpoint, request?: object): QueryKey {
  const owner = endpoint.access === 'public' ? 'public' : MEMBER_DATA[0];
  return request ? [owner, endpoint.path, request] : [owner, endpoint.path];
}
