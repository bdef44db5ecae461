import type { Booking, ClassSession, ClassType, OwnBooking } from '@fitness/contract';
import { endOf, hasStarted, isLive, opensLabel, spacesLeft, windowErrorCode } from '@fitness/rules';
import { inDublin, momentLabel, nearDayLabel, spanLabel } from '@fitness/time';
import type { PillProps } from '@fitness/ui';
import Check from 'lucide-react-native/icons/check';
import { sessionSummary } from '@/components/share/session-summary';
import type { Shareable } from '@/components/share/useShare';
import type { ClassDetails } from '@/hooks/classes';

const FEW_SPACES = 3;

export function classNameOf(session: ClassSession, classTypes: readonly ClassType[]): string {
  return classTypes.find(({ id }) => id === session.classTypeId)?.name ?? 'Class';
}

/** "Tomorrow, 18:00–18:45" */
export function whenLabel(session: ClassSession, now: number): string {
  return `${nearDayLabel(inDublin(session.startsAt).date, now)}, ${spanLabel(session)}`;
}

/** "16:00 tomorrow" or "16:00 on Tue 12 Jan", to go inside a sentence. */
export function deadlineLabel(instant: string, now: number): string {
  const { date, time } = inDublin(instant);
  const day = nearDayLabel(date, now);
  return /\d/.test(day) ? `${time} on ${day}` : `${time} ${day.toLowerCase()}`;
}

/** "Spin (18:00–18:45) and Yoga (18:30–19:30)" */
export function clashLabel(clashes: OwnBooking[], classTypes: readonly ClassType[]): string {
  return clashes
    .map(({ session }) => `${classNameOf(session, classTypes)} (${spanLabel(session)})`)
    .join(' and ');
}

/** "Spin, Tue 12 Jan 18:00". Never "Today", since a message may be read on another day. */
export function subjectLabel(name: string, session: ClassSession): string {
  return `${name}, ${momentLabel(session.startsAt)}`;
}

export function bookingLabel({ session }: OwnBooking, classTypes: readonly ClassType[]): string {
  return subjectLabel(classNameOf(session, classTypes), session);
}

/** The member did not give it up themselves, though the centre may have cancelled its class. */
export function wasInPlans(booking: Booking): boolean {
  return isLive(booking) || booking.cancelledFrom !== null;
}

export function bookingBadge(booking: Booking, session: ClassSession, now: number): PillProps {
  if (session.status === 'cancelled' && wasInPlans(booking))
    return { label: 'Class cancelled', tone: 'bad' };
  const badges: Record<Booking['status'], PillProps> = {
    booked: { label: 'Booked', tone: 'good', icon: Check },
    waitlisted: hasStarted(session, now)
      ? { label: 'No space came free' }
      : { label: `Waitlist #${booking.waitlistPosition}`, tone: 'caution' },
    cancelled: booking.late ? { label: 'Cancelled late', tone: 'caution' } : { label: 'Cancelled' },
    attended: { label: 'Attended', tone: 'good', icon: Check },
    noShow: { label: 'Missed', tone: 'caution' },
  };
  return badges[booking.status];
}

function spacesBadge(session: ClassSession, now: number): PillProps {
  if (hasStarted(session, now)) return { label: now < endOf(session) ? 'Started' : 'Finished' };
  const outside = windowErrorCode(session, now);
  if (outside === 'booking_not_open') return { label: opensLabel(session) };
  if (outside) return { label: 'Booking closed' };
  const left = spacesLeft(session);
  if (left <= 0) return { label: 'Full', tone: 'bad' };
  return { label: `${left} left`, tone: left <= FEW_SPACES ? 'accent' : 'neutral' };
}

/** The member's place in a class, then its spaces: "Booked" and "Full" can show together. */
export function classBadges(
  session: ClassSession,
  held: Booking | undefined,
  now: number,
): PillProps[] {
  if (session.status === 'cancelled') return [{ label: 'Cancelled', tone: 'bad' }];
  const spaces = spacesBadge(session, now);
  return held ? [bookingBadge(held, session, now), spaces] : [spaces];
}

export function sharedClass({ session, classType }: ClassDetails): Shareable {
  return {
    title: classType.name,
    summary: sessionSummary(session, session.instructorName),
    path: `/class/${session.id}`,
  };
}
