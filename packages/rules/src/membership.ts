import type { Membership, MembershipType, Period } from '@fitness/contract';
import { addMonths } from '@fitness/time';

const MONTHS_IN: Record<Period, number> = { month: 1, term: 4, year: 12 };

type Terms = Pick<MembershipType, 'period' | 'endDate'>;
type Dated = Pick<Membership, 'status' | 'endDate'>;

/** The inclusive last day of a membership that is paid for on `startDate`. */
export function membershipEnd({ period, endDate }: Terms, startDate: string): string {
  return period === 'term' && endDate ? endDate : addMonths(startDate, MONTHS_IN[period]);
}

export function isOnSale(type: Terms & Pick<MembershipType, 'active'>, today: string): boolean {
  return type.active && membershipEnd(type, today) >= today;
}

/** Expiry is derived from the date, never stored. */
export function membershipStatus({ status, endDate }: Dated, today: string): Membership['status'] {
  return status === 'active' && endDate !== null && endDate < today ? 'expired' : status;
}

export function isPaidUp(membership: Dated | null | undefined, today: string): boolean {
  return !!membership && membershipStatus(membership, today) === 'active';
}

/** A second Join is blocked while a membership is pending or active. */
export function blocksJoining(membership: Dated | null | undefined, today: string): boolean {
  return membership?.status === 'pending' || isPaidUp(membership, today);
}

export function birthDateProblem(dateOfBirth: string, today: string): string | undefined {
  return dateOfBirth < today ? undefined : 'Must be in the past. Check the year';
}

/** "€25", "€25.50", "€1,200" or "Free" */
export function priceLabel(priceCents: number): string {
  if (priceCents === 0) return 'Free';
  return `€${(priceCents / 100).toFixed(2)}`.replace(/\B(?=\d{3}\.)/, ',').replace('.00', '');
}
