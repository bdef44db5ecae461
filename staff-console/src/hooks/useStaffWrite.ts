import { type Intent, type IntentOptions, useIntent } from '@fitness/queries';
import { queryClient } from '@/lib/api';

/** A write that cannot happen twice. Whatever comes of it, the page is read again. */
export function useStaffWrite<Input = void, Answer = unknown>({
  send,
  onDone,
  onFailed,
}: IntentOptions<Input, Answer>): Intent<Input> {
  return useIntent<Input, Answer>({
    send: (input, idempotencyKey) =>
      send(input, idempotencyKey).catch((error: Error) => {
        void queryClient.invalidateQueries();
        throw error;
      }),
    onDone: (answer, input) => {
      onDone?.(answer, input);
      return queryClient.invalidateQueries();
    },
    onFailed,
  });
}
