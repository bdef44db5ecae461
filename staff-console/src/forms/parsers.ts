import { dateInput, membershipTypeInput, startTime } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import { fromDublin, toInstant } from '@fitness/time';
import { z } from 'zod';

const MAX_CENTS = membershipTypeInput.shape.priceCents.maxValue ?? Infinity;
/** Thousands are set apart by a space or a comma, or by a point where a comma marks the cents. */
const EURO = /^(\d+|\d{1,3}(?:[, ]\d{3})+|\d{1,3}(?:\.\d{3})+(?=,))(?:[.,](\d{1,2}))?$/;

/** A price as people type it: `25`, `€25.50`, `25,5`, `1,200 euro`, `free`. It comes out in cents. */
export const euroInput = z
  .string()
  .transform((typed, context): number => {
    const amount = typed
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^(€|eur) ?| ?(€|euros?|eur)$/gi, '')
      .replace(/^free$/i, '0');
    const [, euro, cents = ''] = EURO.exec(amount) ?? [];
    if (euro) return Number(euro.replace(/\D/g, '') + cents.padEnd(2, '0'));
    context.addIssue('Must be an amount in euro, such as 25 or 19.50');
    return z.NEVER;
  })
  .refine((cents) => cents <= MAX_CENTS, `At most ${priceLabel(MAX_CENTS)}`);

/** A date and a time on Dublin's clock, whatever this computer's zone. It comes out as an instant. */
export const dateTimeInput = z
  .object({ date: dateInput, time: startTime })
  .transform((wallClock) => toInstant(fromDublin(wallClock)));

/** "25/03/2027" */
export function formatDayFirst(date: string): string {
  return date.split('-').reverse().join('/');
}
