export type UnansweredReason = 'unreachable' | 'timeout' | 'server';

const MESSAGES: Record<UnansweredReason, string> = {
  unreachable: 'Couldn’t reach the centre. Check your connection and try again',
  timeout: 'The centre took too long to answer. Try again',
  server: 'The centre’s system had a problem. Try again',
};

/** A request with no usable answer. Unlike a `Refusal`, a write may still have been committed. */
export class Unanswered extends Error {
  readonly reason: UnansweredReason;

  constructor(reason: UnansweredReason, message: string = MESSAGES[reason]) {
    super(message);
    this.reason = reason;
  }
}
