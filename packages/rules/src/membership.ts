import type { CurrentMemberships, Membership, MembershipType, Period } from '@fitness/contract';
import { addDays, addMonths, dateLabel, daysBetween } from '@fitness/time';

const RENEWAL_DAYS = 14;
const MIN_AGE = 5;
const MONTHS_IN: Record<Period, number> = { month: 1, term: 4, year: 12 };

type Terms = Pick<MembershipType, 'period' | 'endDate'>;
/** A membership as the API returns it or as it is stored. */
type Dated = Pick<Membership, 'startDate' | 'endDate'> & { status: string };

/** The inclusive last day of a membership that starts on `startDate`. */
function membershipEnd({ period, endDate }: Terms, startDate: string): string {
  return period === 'term' && endDate ? endDate : addMonths(startDate, MONTHS_IN[period]);
}

export function isOnSale(type: Terms & Pick<MembershipType, 'active'>, today: string): boolean {
  return type.active && membershipEnd(type, today) >= today;
}

/** The one test of whether a membership covers a date. */
export function isPaidUp(membership: Dated | null | undefined, date: string): boolean {
  if (membership?.status !== 'active') return false;
  const { startDate, endDate } = membership;
  return !!startDate && !!endDate && startDate <= date && date <= endDate;
}

/** Expiry is derived from the date, never stored. One that is paid for and yet to start is active. */
export function membershipStatus(
  { status, endDate }: Pick<Membership, 'status' | 'endDate'>,
  today: string,
): Membership['status'] {
  return status === 'active' && endDate !== null && endDate < today ? 'expired' : status;
}

/** A second Join is blocked while a membership is pending or active. */
export function blocksJoining(membership: Membership | null | undefined, today: string): boolean {
  return !!membership && ['pending', 'active'].includes(membershipStatus(membership, today));
}

/** Picks what a member holds today from all their memberships, oldest first. */
export function currentOf(all: readonly Membership[], today: string): CurrentMemberships {
  const held = all.filter((each) => blocksJoining(each, today));
  const paid = held.filter(({ status }) => status === 'active');
  const latest = all.at(-1) ?? null;
  const membership = paid.find((each) => isPaidUp(each, today)) ?? paid[0];
  if (!membership) return { membership: held.at(-1) ?? latest, renewal: null };
  const renewal =
    paid.findLast(({ endDate }) => (endDate ?? '') > (membership.endDate ?? '')) ??
    held.find(({ status }) => status === 'pending') ??
    (latest?.status === 'failed' ? latest : null);
  return { membership, renewal };
}

/** Whether the membership or its renewal covers a date. */
export function isCovered({ membership, renewal }: CurrentMemberships, date: string): boolean {
  return isPaidUp(membership, date) || isPaidUp(renewal, date);
}

/** The last day that is paid for, unless it has passed. */
export function paidUntil(held: CurrentMemberships, today: string): string | undefined {
  const last = [held.renewal, held.membership].find(
    (each) => each && membershipStatus(each, today) === 'active',
  );
  return last?.endDate ?? undefined;
}

export interface PeriodDates {
  startDate: string;
  endDate: string;
}

/** What paying today buys: it follows what is already paid for. Nothing, if it would add no day. */
export function nextPeriod(
  terms: Terms,
  held: CurrentMemberships,
  today: string,
): PeriodDates | undefined {
  const lastDay = paidUntil(held, today);
  const startDate = lastDay ? addDays(lastDay, 1) : today;
  const endDate = membershipEnd(terms, startDate);
  return endDate >= startDate ? { startDate, endDate } : undefined;
}

/** The first day on which a membership with this end date can be renewed. */
export function renewalOpens(endDate: string): string {
  return addDays(endDate, 1 - RENEWAL_DAYS);
}

/** Why the member cannot renew today, whatever the type. */
export function renewalProblem(held: CurrentMemberships, today: string): string | undefined {
  const { membership, renewal } = held;
  if (!membership?.endDate || !isPaidUp(membership, today)) {
    return 'There is no active membership to renew';
  }
  if (renewal?.status === 'pending') return 'A renewal is already waiting to be paid for';
  if (renewal?.status === 'active') return 'This membership is already renewed';
  const opens = renewalOpens(membership.endDate);
  return today < opens ? `This membership can be renewed from ${dateLabel(opens)}` : undefined;
}

export function canRenew(held: CurrentMemberships, today: string): boolean {
  return renewalProblem(held, today) === undefined;
}

/** "today", "tomorrow" or "on 11 February 2027" */
export function endDayLabel(endDate: string, today: string): string {
  return ['today', 'tomorrow'][daysBetween(today, endDate)] ?? `on ${dateLabel(endDate)}`;
}

export function birthDateProblem(dateOfBirth: string, today: string): string | undefined {
  return dateOfBirth <= addMonths(today, -12 * MIN_AGE)
    ? undefined
    : `Must be at least ${MIN_AGE} years ago. Check the year`;
}

const MAX_YEARS_AHEAD = 10;

/** For an end date that staff give. */
export function farEndProblem(endDate: string, today: string): string | undefined {
  const isTooFar = endDate > addMonths(today, 12 * MAX_YEARS_AHEAD);
  return isTooFar ? `At most ${MAX_YEARS_AHEAD} years ahead. Check the year` : undefined;
}

/** "€25", "€25.50", "€1,200" or "Free" */
export function priceLabel(priceCents: number): string {
  if (priceCents === 0) return 'Free';
  return `€${(priceCents / 100).toFixed(2)}`.replace(/\B(?=\d{3}\.)/, ',').replace('.00', '');
}
