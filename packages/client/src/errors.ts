import { HttpError } from '@fitness/contract';

export type NoResponseReason = 'unreachable' | 'timeout' | 'server';

const MESSAGES: Record<NoResponseReason, string> = {
  unreachable: 'Couldn’t reach the centre. Check your connection and try again',
  timeout: 'The centre took too long to answer. Try again',
  server: 'The centre’s system had a problem. Try again',
};

/** A request with no usable response. Unlike with an `HttpError`, a write may still have been committed. */
export class NoResponseError extends Error {
  readonly reason: NoResponseReason;

  constructor(reason: NoResponseReason, message: string = MESSAGES[reason]) {
    super(message);
    this.reason = reason;
  }
}

/** The message to show for whatever a request threw. */
export function errorMessage(error: unknown): string {
  return error instanceof HttpError || error instanceof NoResponseError
    ? error.message
    : 'Something went wrong. Try again';
}
