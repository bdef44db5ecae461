import type { BookingStatus, ClassSession, ErrorCode } from '@fitness/contract';
import { BOOKING_LIMIT } from '@fitness/rules';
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

/** "Spin, Tue 12 Jan 2027, 18:00–18:45" */
export function classLabel({ session, className }: NamedClass): string {
  return `${className}, ${formatSlot(session)}`;
}

/** The server words these for the member. */
const DESK_MESSAGES: Partial<Record<ErrorCode, string>> = {
  membership_required: 'This member has no active membership',
  booking_limit: `This member already has ${BOOKING_LIMIT} upcoming bookings. Cancel or move one first`,
  session_full: 'The class is full',
};

export function deskMessage({ code, message }: { code: ErrorCode; message: string }): string {
  return DESK_MESSAGES[code] ?? message;
}
