import {
  type IdempotentMutation,
  type IdempotentMutationOptions,
  useIdempotentMutation,
} from '@fitness/client/react';
import { queryClient } from '@/lib/api';

/** A write that cannot happen twice. Whatever comes of it, the page is read again. */
export function useStaffWrite<Input = void, Answer = unknown>({
  mutationFn: send,
  onSuccess: onDone,
  onError: onFailed,
}: IdempotentMutationOptions<Input, Answer>): IdempotentMutation<Input> {
  return useIdempotentMutation<Input, Answer>({
    mutationFn: (input, idempotencyKey) =>
      send(input, idempotencyKey).catch((error: Error) => {
        void queryClient.invalidateQueries();
        throw error;
      }),
    onSuccess: (answer, input) => {
      onDone?.(answer, input);
      return queryClient.invalidateQueries();
    },
    onError: onFailed,
  });
}
