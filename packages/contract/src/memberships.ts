import { z } from 'zod';
import { dayFirstDate } from './day-first-date';
import { endpoint } from './endpoint';
import { blankable, date, errorText, id, integer, line, oneOf, version } from './fields';

export const period = oneOf(['month', 'term', 'year']);
export type Period = z.infer<typeof period>;

export const membershipType = z.object({
  id: z.string(),
  name: z.string(),
  priceCents: z.int(),
  currency: z.literal('EUR'),
  period,
  /** A term's fixed last day, after which it is no longer sold. */
  endDate: z.string().nullable(),
  benefits: z.array(z.string()),
  active: z.boolean(),
  version,
});
export type MembershipType = z.infer<typeof membershipType>;

export const membership = z.object({
  id: z.string(),
  userId: z.string(),
  membershipTypeId: z.string(),
  /** The type's name and price on the day of joining. */
  name: z.string(),
  priceCents: z.int(),
  status: z.enum(['pending', 'active', 'expired', 'failed']),
  /** Null until it is paid for. The end date is inclusive. */
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  paymentRef: z.string().nullable(),
  /** While it is pending: the type's period and fixed last day, as they were when it was chosen. */
  terms: membershipType.pick({ period: true, endDate: true }).nullable().default(null),
  /** Set where staff stopped it. Its status is then `expired`. */
  endedAs: z.enum(['ended', 'refunded']).nullable().default(null),
  /** An online payment for it was begun, and may yet complete. */
  payingOnline: z.boolean().default(false),
});
export type Membership = z.infer<typeof membership>;

export const currentMemberships = z.object({
  /** The one that covers today, or else the latest. */
  membership: membership.nullable(),
  /** One that follows it: paid for, pending, or the latest attempt, which failed. */
  renewal: membership.nullable().default(null),
});
export type CurrentMemberships = z.infer<typeof currentMemberships>;

export const getMembershipTypes = endpoint({
  method: 'GET',
  path: '/memberships',
  summary: 'The memberships on sale, cheapest first',
  access: 'public',
  response: z.object({ membershipTypes: z.array(membershipType) }),
});

export const payment = z.object({
  status: z.enum(['paid', 'declined', 'pending']),
  message: z.string(),
  /** A page where a pending payment can be finished. */
  url: z.string().nullable(),
});
export type Payment = z.infer<typeof payment>;

const membershipWithPayment = z.object({ membership, payment });
export type MembershipWithPayment = z.infer<typeof membershipWithPayment>;

export const testCard = oneOf(['approves', 'declines']);
export type TestCard = z.infer<typeof testCard>;

/** Only the server validates the phone, since libphonenumber's data is too large for the app. */
export const personalDetails = z.object({
  name: line(200),
  dateOfBirth: dayFirstDate,
  phone: line(40),
});

const priceCents = integer(0, 10_000_000);

/** A type, and what the payer was shown of it. If they would now get less, nothing is charged. */
export const membershipChoice = z.object({
  membershipTypeId: id,
  priceCents: priceCents.optional(),
  endDate: date.optional(),
});
export type MembershipChoice = z.infer<typeof membershipChoice>;

const renewInput = membershipChoice.extend({
  /** Only the demo has test cards. With none named, it approves. */
  testCard: testCard.optional(),
});
export type RenewRequest = z.infer<typeof renewInput>;

const joinInput = personalDetails.extend(renewInput.shape);
export type JoinRequest = z.infer<typeof joinInput>;

export const joinMembership = endpoint({
  method: 'POST',
  path: '/memberships/join',
  summary: 'Join a membership and pay for it',
  access: 'member',
  body: joinInput,
  response: membershipWithPayment,
});

export const renewMembership = endpoint({
  method: 'POST',
  path: '/memberships/renew',
  summary: 'Buy the period that follows a membership in its last 14 days',
  access: 'member',
  body: renewInput,
  response: membershipWithPayment,
});

export const withdrawMembership = endpoint({
  method: 'DELETE',
  path: '/me/memberships/:id',
  summary: 'Withdraw a membership or renewal that is not paid for',
  access: 'member',
});

export const checkPayment = endpoint({
  method: 'POST',
  path: '/me/memberships/:id/check',
  summary: 'Say how a payment stands, asking the gateway if it is still pending',
  access: 'member',
  response: membershipWithPayment,
});

export const membershipTypeInput = z.object({
  name: line(120),
  priceCents,
  currency: oneOf(['EUR']).optional(),
  period,
  endDate: blankable(date),
  benefits: z.array(line(200), errorText('Must be a list')).max(30, 'At most 30 benefits'),
  active: z.boolean(errorText('Must be true or false')).optional(),
});

export const listMembershipTypes = endpoint({
  method: 'GET',
  path: '/admin/membership-types',
  summary: 'Every membership type, on sale or not',
  access: 'staff',
  response: z.object({ membershipTypes: z.array(membershipType) }),
});

export const addMembershipType = endpoint({
  method: 'POST',
  path: '/admin/membership-types',
  summary: 'Add a membership type',
  access: 'staff',
  body: membershipTypeInput,
  response: z.object({ membershipType }),
});

export const editMembershipType = endpoint({
  method: 'PATCH',
  path: '/admin/membership-types/:id',
  summary: 'Edit or withdraw a membership type',
  access: 'staff',
  body: membershipTypeInput.partial(),
  response: z.object({ membershipType }),
});
