import { z } from 'zod';

/** Every error code, with its HTTP status and its usual message. */
export const errors = {
  invalid: [400, 'The request is not valid'],
  unauthorized: [401, 'Sign in to continue'],
  forbidden: [403, 'This needs a different kind of sign-in'],
  not_found: [404, 'Not found'],
  session_full: [409, 'Session just filled'],
  booking_limit: [409, 'Booking limit reached'],
  membership_required: [409, 'Join a membership to book'],
  waitlist_full: [409, 'The class and its waitlist are full'],
  booking_not_open: [409, 'Booking has not opened yet'],
  booking_closed: [409, 'Booking has closed for this class'],
  booking_changed: [409, 'This booking has changed'],
  reminder_too_late: [409, 'Booking opens in under five minutes, or is open already'],
  change_not_allowed: [409, 'This booking cannot move to that class'],
  session_cancelled: [409, 'This class was cancelled'],
  session_started: [409, 'This class has already started'],
  session_not_started: [409, 'This class has not started yet'],
  session_booked: [409, 'Members have booked this class, so cancel it instead'],
  sessions_affected: [409, 'Sessions are scheduled in the time that this closes'],
  capacity_below_booked: [409, 'More members are booked than that capacity holds'],
  membership_exists: [409, 'You already have a membership'],
  payment_settled: [409, 'This payment is already settled'],
  payment_warning: [409, 'Check this payment before recording it'],
  renewal_not_allowed: [409, 'This membership cannot be renewed now'],
  link_not_allowed: [409, 'These two accounts cannot be joined'],
  links_outstanding: [409, 'Sign-in links that were already issued would stop working'],
  consent_withdrawn: [409, 'Sharing of weekly totals was turned off for this account'],
  idempotency_mismatch: [409, 'This Idempotency-Key was used for a different request'],
  edit_conflict: [409, 'Someone else changed this while you were editing it'],
  too_large: [413, 'The request is too large'],
  rate_limited: [429, 'Too many requests. Try again in a minute'],
  internal: [500, 'Something went wrong on our side. Try again'],
  unavailable: [503, 'The service is busy. Try again in a moment'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof errors;

/** Says something of a file's row, numbered as a spreadsheet numbers it. */
export const rowMessage = z.object({ row: z.int(), message: z.string() });
export type RowMessage = z.infer<typeof rowMessage>;

export const errorBody = z.object({
  code: z.enum(Object.keys(errors) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
  /** For a 400: what is wrong with each field, by dotted path such as `contacts.0.phone`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** For a 400 from an import: what is wrong with each row. */
  problems: z.array(rowMessage).optional(),
});
type ErrorBody = z.infer<typeof errorBody>;

/** A rejected request, with a message fit to show. Nothing was changed. */
export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly fields: Record<string, string> | undefined;
  problems: RowMessage[] | undefined;

  constructor(code: ErrorCode, message: string = errors[code][1], fields?: Record<string, string>) {
    // It is an expected outcome. In a rush, thousands of stack traces would cost real time.
    const limits = Error as { stackTraceLimit?: number };
    const { stackTraceLimit } = limits;
    limits.stackTraceLimit = 0;
    super(message);
    limits.stackTraceLimit = stackTraceLimit;
    this.code = code;
    this.fields = fields;
  }

  static fromBody({ code, message, fields, problems }: ErrorBody): HttpError {
    return Object.assign(new HttpError(code, message, fields), { problems });
  }

  toBody(): ErrorBody {
    const { code, message, fields, problems } = this;
    return { code, message, fields, problems };
  }

  get status(): number {
    return errors[this.code][0];
  }
}

/** A 400 that names each field at fault. */
export function invalid(fields: Record<string, string>): HttpError {
  const message = Object.entries(fields)
    .map(([field, problem]) => `${field}: ${problem}`)
    .join('; ');
  return new HttpError('invalid', message, fields);
}

/** A 400 that names each row at fault. `total` counts those that are not listed too. */
export function rowProblems(problems: RowMessage[], total: number = problems.length): HttpError {
  const [first] = problems;
  const count = total === 1 ? 'a problem' : `${total.toLocaleString('en-IE')} problems`;
  const message = `The file has ${count}, so nothing was imported. Row ${first?.row}: ${first?.message}`;
  return HttpError.fromBody({ code: 'invalid', message, problems });
}

export const MEGABYTE = 1_000_000;

export function fileTooLarge(maxMegabytes: number): HttpError {
  return new HttpError('too_large', `The file is over the limit of ${maxMegabytes} MB`);
}
