import { type Intent, type IntentOptions, useIntent } from '@fitness/queries';
import { useOffline } from '@/stores/connection';

export interface Write<Input> extends Intent<Input> {
  /** Disable the button: a write is never queued. */
  offline: boolean;
}

/** A write that cannot happen twice, and whether the server can be reached for it. */
export function useWrite<Input = void, Answer = unknown>(
  options: IntentOptions<Input, Answer>,
): Write<Input> {
  return { ...useIntent(options), offline: useOffline() };
}
