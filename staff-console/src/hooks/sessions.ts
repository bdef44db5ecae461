import type { IdempotentMutation } from '@fitness/client/react';
import {
  deleteClass,
  deleteSwim,
  editClasses,
  editSwims,
  extendClass,
  extendSwim,
  getClassExtension,
  getSwimExtension,
  type Overlaps,
  type RequestInput,
  type ResponseOf,
  type SeriesScope,
} from '@fitness/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { type MutationCallbacks, useEndpointMutation, useEndpointQuery } from './endpoint';

// Classes and swim sessions are selected, extended and deleted in the same way.

export interface SessionKind {
  /** The section's path. */
  path: string;
  noun: string;
  editSelected: typeof editClasses | typeof editSwims;
  extension: typeof getClassExtension | typeof getSwimExtension;
  extend: typeof extendClass | typeof extendSwim;
  remove: typeof deleteClass | typeof deleteSwim;
}

export const CLASSES: SessionKind = {
  path: '/classes',
  noun: 'class',
  editSelected: editClasses,
  extension: getClassExtension,
  extend: extendClass,
  remove: deleteClass,
};

export const SWIMS: SessionKind = {
  path: '/swim',
  noun: 'swim session',
  editSelected: editSwims,
  extension: getSwimExtension,
  extend: extendSwim,
  remove: deleteSwim,
};

type Sessions = { sessions: { startsAt: string }[] };
type Extension = ResponseOf<typeof getSwimExtension> & { overlaps?: Overlaps };

type SelectionEdit = RequestInput<SessionKind['editSelected'], 'body'>;

export function useEditSelectedMutation(
  { editSelected }: SessionKind,
  callbacks: MutationCallbacks<SelectionEdit, Sessions>,
): IdempotentMutation<SelectionEdit> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (body, idempotencyKey) => api(editSelected, { body, idempotencyKey }),
  });
}

export function useExtensionQuery(
  { extension }: SessionKind,
  id: string,
  until: string | undefined,
): UseQueryResult<Extension> {
  const request = { params: { id }, query: { until: until ?? '' } };
  return useEndpointQuery(extension, request, { enabled: !!until });
}

export function useExtendMutation(
  { extend }: SessionKind,
  id: string,
  callbacks: MutationCallbacks<string, Sessions>,
): IdempotentMutation<string> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (until, idempotencyKey) =>
      api(extend, { params: { id }, body: { until }, idempotencyKey }),
  });
}

export function useDeleteSessionMutation(
  { remove }: SessionKind,
  { id, version }: { id: string; version: number },
  callbacks: MutationCallbacks<SeriesScope, { deleted: number }>,
): IdempotentMutation<SeriesScope> {
  return useEndpointMutation({
    ...callbacks,
    mutationFn: (scope, idempotencyKey) =>
      api(remove, {
        params: { id },
        query: { scope },
        ifMatch: version,
        idempotencyKey,
      }),
  });
}
