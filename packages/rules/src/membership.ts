import type { CurrentMemberships, Membership, MembershipType, Period } from '@fitness/contract';
import { addMonths } from '@fitness/time';

const MONTHS_IN: Record<Period, number> = { month: 1, term: 4, year: 12 };

type Terms = Pick<MembershipType, 'period' | 'endDate'>;
/** A membership as the API returns it or as it is stored. */
type Dated = Pick<Membership, 'startDate' | 'endDate'> & { status: string };

/** The inclusive last day of a membership that is paid for on `startDate`. */
export function membershipEnd({ period, endDate }: Terms, startDate: string): string {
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

export function birthDateProblem(dateOfBirth: string, today: string): string | undefined {
  return dateOfBirth < today ? undefined : 'Must be in the past. Check the year';
}

/** "€25", "€25.50", "€1,200" or "Free" */
export function priceLabel(priceCents: number): string {
  if (priceCents === 0) return 'Free';
  return `€${(priceCents / 100).toFixed(2)}`.replace(/\B(?=\d{3}\.)/, ',').replace('.00', '');
}
