import {
  type IdempotentMutation,
  type IdempotentMutationOptions,
  useIdempotentMutation,
} from '@fitness/client/react';
import { useOffline } from '@/stores/connection';

export interface Write<Input> extends IdempotentMutation<Input> {
  /** Disable the button: a write is never queued. */
  offline: boolean;
}

/** A write that cannot happen twice, and whether the server can be reached for it. */
export function useWrite<Input = void, Answer = unknown>(
  options: IdempotentMutationOptions<Input, Answer>,
): Write<Input> {
  return { ...useIdempotentMutation(options), offline: useOffline() };
}
