import { toast } from '@fitness/ui';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { NoResponseError } from '../no-response-error';
import { errorMessage } from './message';

export interface IdempotentMutationOptions<Input, Answer> {
  /** Makes the call. Pass the key on as its `idempotencyKey`. */
  mutationFn: (input: Input, idempotencyKey: string) => Promise<Answer>;
  onSuccess?: (answer: Answer, input: Input) => unknown;
  /** Replaces the toast that reports a failure. */
  onError?: (error: Error, input: Input) => unknown;
}

export interface IdempotentMutation<Input> {
  mutate: (input: Input) => void;
  isPending: boolean;
  /** Why the last try failed, until the next one. */
  error: Error | null;
  /** The input of the last try. */
  variables: Input | undefined;
  /** Forgets the last try, so that the same input is a new intent. */
  reset: () => void;
}

/** A write. The same input tried again after no answer reuses its key, so it cannot happen twice. */
export function useIdempotentMutation<Input = void, Answer = unknown>({
  mutationFn: send,
  onSuccess: onDone,
  onError: onFailed = (error) => toast.error(errorMessage(error)),
}: IdempotentMutationOptions<Input, Answer>): IdempotentMutation<Input> {
  const open = useRef<{ intent: string; key: string }>(undefined);
  const inFlight = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => {
      const intent = JSON.stringify([input]);
      if (open.current?.intent !== intent) open.current = { intent, key: randomUUID() };
      return send(input, open.current.key);
    },
    onSuccess: (answer, input) => onDone?.(answer, input),
    onError: (error, input) => onFailed(error, input),
    onSettled: (_, error) => {
      inFlight.current = false;
      if (!(error instanceof NoResponseError)) open.current = undefined;
    },
  });
  return {
    mutate: (input) => {
      // A double tap lands before `busy` is drawn.
      if (inFlight.current) return;
      inFlight.current = true;
      mutation.mutate(input);
    },
    isPending: mutation.isPending,
    error: mutation.error,
    variables: mutation.variables,
    reset: () => {
      if (inFlight.current) return;
      open.current = undefined;
      mutation.reset();
    },
  };
}
