import { Unanswered } from '@fitness/http';
import { toast } from '@fitness/look';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { messageOf } from './message';

export interface IntentOptions<Input, Answer> {
  /** Makes the call. Pass the key on as its `idempotencyKey`. */
  send: (input: Input, idempotencyKey: string) => Promise<Answer>;
  onDone?: (answer: Answer, input: Input) => unknown;
  /** Replaces the toast that reports a failure. */
  onFailed?: (error: Error, input: Input) => unknown;
}

export interface Intent<Input> {
  run: (input: Input) => void;
  busy: boolean;
  /** Why the last try failed, until the next one. */
  error: Error | null;
  /** The input of the last try. */
  input: Input | undefined;
  /** Forgets the last try, so that the same input is a new intent. */
  reset: () => void;
}

/** A write. The same input tried again after no answer reuses its key, so it cannot happen twice. */
export function useIntent<Input = void, Answer = unknown>({
  send,
  onDone,
  onFailed = (error) => toast.failed(messageOf(error)),
}: IntentOptions<Input, Answer>): Intent<Input> {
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
      if (!(error instanceof Unanswered)) open.current = undefined;
    },
  });
  return {
    run: (input) => {
      // A double tap lands before `busy` is drawn.
      if (inFlight.current) return;
      inFlight.current = true;
      mutation.mutate(input);
    },
    busy: mutation.isPending,
    error: mutation.error,
    input: mutation.variables,
    reset: () => {
      if (inFlight.current) return;
      open.current = undefined;
      mutation.reset();
    },
  };
}
