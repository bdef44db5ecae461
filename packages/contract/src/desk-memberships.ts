import { z } from 'zod';
import { dayFirstDate } from './day-first-date';
import { endpoint } from './endpoint';
import { blankable, date, errorText, id, line, oneOf } from './fields';
import { membership, membershipChoice } from './memberships';

const MAX_REFERENCE_LENGTH = 200;

function passesLuhn(digits: string): boolean {
  const values = [...digits].reverse().map((digit, at) => Number(digit) * (1 + (at % 2)));
  return values.reduce((sum, value) => sum + (value > 9 ? value - 9 : value), 0) % 10 === 0;
}

/** 13 to 19 digits that could be a card's, written whole or in groups, whatever is around them. */
function holdsCardNumber(text: string): boolean {
  const groups = text
    .normalize('NFKC')
    .split(/[\s.\p{Pd}]+|(\D)/u)
    .filter(Boolean);
  return groups.some((_, from) => {
    let digits = '';
    return groups.slice(from).some((group) => {
      digits += group;
      return /^[2-6]\d{12,18}$/.test(digits) && passesLuhn(digits);
    });
  });
}

/** The reference on a till's or a card terminal's receipt. */
const receiptReference = line(MAX_REFERENCE_LENGTH).refine(
  (text) => text.length > MAX_REFERENCE_LENGTH || !holdsCardNumber(text),
  'This looks like a card number, which is never stored. Use the receipt’s number or authorisation code',
);

/**
 * Asks for a 409 `payment_warning`, with nothing recorded, if the reference has been used before
 * or an online payment is under way. The console sends it, and leaves it out once staff confirm.
 */
const warn = z.boolean(errorText('Must be true or false')).optional();

const response = z.object({ membership });

export const recordPayment = endpoint({
  method: 'POST',
  path: '/admin/memberships/:id/payment',
  summary: 'Record or fail a payment made at reception',
  access: 'staff',
  body: z
    .object({
      outcome: oneOf(['paid', 'failed']),
      paymentRef: blankable(receiptReference),
      /** The end date that the desk was shown. If it would now be earlier, nothing is recorded. */
      endDate: date.optional(),
      warn,
    })
    .refine(({ outcome, paymentRef }) => outcome === 'failed' || paymentRef, {
      path: ['paymentRef'],
      error: 'Required',
    }),
  response,
});

export const renewAtDesk = endpoint({
  method: 'POST',
  path: '/admin/members/:id/renewal',
  summary: 'Renew a member under the app’s rules, and record their payment at reception',
  access: 'staff',
  body: membershipChoice.extend({ paymentRef: blankable(receiptReference), warn }),
  response,
});

export const grantMembership = endpoint({
  method: 'POST',
  path: '/admin/members/:id/memberships',
  summary: 'Grant a membership of any type, from today or after the one held',
  access: 'staff',
  body: z.object({
    membershipTypeId: id,
    /** The default is the end of the type's period. */
    endDate: blankable(dayFirstDate),
    /** Given where the member paid the type's price at reception. */
    paymentRef: blankable(receiptReference),
    warn,
  }),
  response,
});

export const extendMembership = endpoint({
  method: 'PATCH',
  path: '/admin/memberships/:id',
  summary: 'Give a membership a later end date',
  access: 'staff',
  body: z.object({ endDate: dayFirstDate }),
  response,
});

export const endMembership = endpoint({
  method: 'POST',
  path: '/admin/memberships/:id/end',
  summary: 'End a membership now, and say whether it was refunded',
  access: 'staff',
  body: z.object({ refunded: z.boolean(errorText('Must be true or false')).optional() }),
  response,
});

export const REFUNDS_LISTED = 200;

const refundDue = z.object({
  /** The payment's id, which is also the gateway's order id. */
  id: z.string(),
  /** Null once the account is deleted. */
  member: z.object({ id: z.string(), name: z.string().nullable() }).nullable(),
  membershipName: z.string(),
  amountCents: z.int(),
  reference: z.string().nullable(),
  paidOn: z.string().nullable(),
  reason: z.string(),
});
export type RefundDue = z.infer<typeof refundDue>;

export const listRefundsDue = endpoint({
  method: 'GET',
  path: '/admin/refunds',
  summary: `The oldest ${REFUNDS_LISTED} payments that bought nothing and are not yet refunded`,
  access: 'staff',
  response: z.object({ refunds: z.array(refundDue) }),
});

export const recordRefund = endpoint({
  method: 'POST',
  path: '/admin/payments/:id/refund',
  summary: 'Record that a refund due has been made',
  access: 'staff',
});
