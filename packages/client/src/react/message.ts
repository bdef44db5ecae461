import { HttpError } from '@fitness/contract';
import { NoResponseError } from '../no-response-error';

/** Words fit to show for whatever a call threw. */
export function errorMessage(error: unknown): string {
  return error instanceof HttpError || error instanceof NoResponseError
    ? error.message
    : 'Something went wrong. Try again';
}
