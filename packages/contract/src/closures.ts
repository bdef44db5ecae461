import { z } from 'zod';
import { centre } from './centre';
import { endpoint } from './endpoint';
import { blankable, date, instant, line } from './fields';
import { memberReach } from './member-reach';
import { closingTime, exceptionsInput, openingHoursInput } from './opening-hours';
import { marksLost } from './series';
import { openingTime, typedTime } from './time-of-day';

const MAX_CLOSURE_DAYS = 366;
const DAY_MS = 86_400_000;

/** With `open` and `close`, the dates keep those hours and the rest of each is closed. */
const closureInput = z
  .object({
    from: date,
    to: date,
    reason: line(200),
    open: blankable(openingTime),
    close: blankable(typedTime),
  })
  .transform(({ from, to, reason, open, close }, context) => {
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (to < from) addIssue('to', 'Must not be before the first day');
    if (Date.parse(to) - Date.parse(from) >= MAX_CLOSURE_DAYS * DAY_MS) {
      addIssue('to', `At most ${MAX_CLOSURE_DAYS} days at a time`);
    }
    if (!open !== !close) addIssue(open ? 'close' : 'open', 'Give both times, or neither');
    return {
      from,
      to,
      reason,
      open: open?.time ?? null,
      close: open && close ? closingTime(open, close, context) : null,
    };
  });

export const addClosure = endpoint({
  method: 'POST',
  path: '/admin/closures',
  summary: 'Close dates or reduce their hours, and cancel the sessions in the closed time',
  access: 'staff',
  body: closureInput,
  /** The counts are of the sessions cancelled and the members told. */
  response: z.object({ centre, classes: z.int(), swims: z.int(), members: z.int() }),
});

export const MAX_CLOSED_SESSIONS = 50;

const closurePreview = z.object({
  classes: z.int(),
  swims: z.int(),
  /** The soonest of them. */
  sessions: z.array(
    z.object({ id: z.string(), name: z.string(), startsAt: instant, durationMin: z.int() }),
  ),
  marked: marksLost,
  reach: memberReach,
});
export type ClosurePreview = z.infer<typeof closurePreview>;

export const previewClosure = endpoint({
  method: 'POST',
  path: '/admin/closures/preview',
  summary: 'What a closure would cancel, and who would be told',
  access: 'staff',
  body: closureInput,
  response: closurePreview,
});

export const previewHours = endpoint({
  method: 'POST',
  path: '/admin/centre/preview',
  summary: 'The sessions in the time that these hours would newly close, and who is in them',
  access: 'staff',
  body: z.object({ openingHours: openingHoursInput, exceptions: exceptionsInput }),
  response: closurePreview,
});
