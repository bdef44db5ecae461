import type { IdempotentMutation } from '@fitness/client/react';
import { type Endpoint, listClassTypes } from '@fitness/contract';
import type { z } from 'zod';
import type { Values } from '@/forms/fields';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import {
  type EndpointQuery,
  type MutationCallbacks,
  useEndpointMutation,
  useEndpointQuery,
} from './endpoint';

// Class types, news, offers and membership types are listed, added and edited in the same way.

type WriteEndpoint = Endpoint & { body: z.ZodType<Values> };

export interface CatalogueEndpoints<List extends Endpoint = Endpoint> {
  list: List;
  add: WriteEndpoint;
  edit: WriteEndpoint;
}

export function useCatalogueQuery({ list }: CatalogueEndpoints): EndpointQuery<Endpoint> {
  return useEndpointQuery(list);
}

export function useClassTypesQuery(): EndpointQuery<typeof listClassTypes> {
  return useEndpointQuery(listClassTypes);
}

export function submitNewEntry({ add }: CatalogueEndpoints): SubmitFn<WriteEndpoint> {
  return ({ body }, idempotencyKey) => api(add, { body, idempotencyKey });
}

export function submitEntryEdit({ edit }: CatalogueEndpoints, id: string): SubmitFn<WriteEndpoint> {
  return ({ changes, ifMatch }, idempotencyKey) =>
    api(edit, { params: { id }, body: changes, ifMatch, idempotencyKey });
}

/** Withdraws or restores an entry. */
export function useSetActiveMutation(
  { edit }: CatalogueEndpoints,
  { id, version }: { id: string; version: number },
  callbacks: MutationCallbacks<boolean>,
): IdempotentMutation<boolean> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (active, idempotencyKey) =>
      api(edit, { params: { id }, body: { active }, ifMatch: version, idempotencyKey }),
  });
}
