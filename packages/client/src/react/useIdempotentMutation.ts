import { toast } from '@fitness/ui';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { errorMessage, NoResponseError } from '../errors';

export interface IdempotentMutationOptions<Input, Data> {
  /** Sends the request. Pass the key on as its `idempotencyKey`. */
  mutationFn: (input: Input, idempotencyKey: string) => Promise<Data>;
  onSuccess?: (data: Data, input: Input) => unknown;
  /** Replaces the toast that reports a failure. */
  onError?: (error: Error, input: Input) => unknown;
}

export interface IdempotentMutation<Input> {
  mutate: (input: Input) => void;
  isPending: boolean;
  /** Why the last attempt failed, until the next one. */
  error: Error | null;
  /** The input of the last attempt. */
  variables: Input | undefined;
  /** Forgets the last attempt, so that the same input gets a new key. */
  reset: () => void;
}

/** A mutation that reuses its key when the same input is retried after no response. */
export function useIdempotentMutation<Input = void, Data = unknown>({
  mutationFn,
  onSuccess,
  onError = (error) => toast.error(errorMessage(error)),
}: IdempotentMutationOptions<Input, Data>): IdempotentMutation<Input> {
  const lastAttempt = useRef<{ inputJson: string; key: string }>(undefined);
  const inFlight = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => {
      const inputJson = JSON.stringify([input]);
      if (lastAttempt.current?.inputJson !== inputJson) {
        lastAttempt.current = { inputJson, key: randomUUID() };
      }
      return mutationFn(input, lastAttempt.current.key);
    },
    onSuccess: (data, input) => onSuccess?.(data, input),
    onError: (error, input) => onError(error, input),
    onSettled: (_, error) => {
      inFlight.current = false;
      if (!(error instanceof NoResponseError)) lastAttempt.current = undefined;
    },
  });
  return {
    mutate: (input) => {
      // The second tap of a double tap arrives before `isPending` is rendered.
      if (inFlight.current) return;
      inFlight.current = true;
      mutation.mutate(input);
    },
    isPending: mutation.isPending,
    error: mutation.error,
    variables: mutation.variables,
    reset: () => {
      if (inFlight.current) return;
      lastAttempt.current = undefined;
      mutation.reset();
    },
  };
}
