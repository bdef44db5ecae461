import { Refusal } from '@fitness/contract';
import { Unanswered } from '@fitness/http';

/** Words fit to show for whatever a call threw. */
export function messageOf(error: unknown): string {
  return error instanceof Refusal || error instanceof Unanswered
    ? error.message
    : 'Something went wrong. Try again';
}
