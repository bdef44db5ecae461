import type { BookingStatus, ClassSession } from '@fitness/contract';
import { formatSlot, NO_NAME } from '@/lib/format';

export const BOOKING_STATUSES: Record<BookingStatus, string> = {
  booked: 'Booked',
  waitlisted: 'Waiting',
  cancelled: 'Cancelled',
  attended: 'Attended',
  noShow: 'No-show',
};

/** The member whom the desk acts for. */
export interface NamedMember {
  id: string;
  name: string | null;
}

export interface NamedClass {
  session: ClassSession;
  className: string;
}

export function nameOf({ name }: { name: string | null }): string {
  return name ?? NO_NAME;
}

export function byName(a: { name: string | null }, b: { name: string | null }): number {
  return nameOf(a).localeCompare(nameOf(b), 'en-IE');
}

/** "Spin, Tue 12 Jan 2027, 18:00–18:45" */
export function classLabel({ session, className }: NamedClass): string {
  return `${className}, ${formatSlot(session)}`;
}
