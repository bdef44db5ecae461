import type { ClassSession, RosterEntry, StaffRole } from '@fitness/contract';
import { isPaidUp } from '@fitness/rules';
import { dateLabel, inDublin, momentLabel } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { fold } from '../../lib/fold';
import { displayPhone } from '../../lib/phone';
import { BOOKING_COLUMNS, toBooking } from '../bookings/rows';

interface Attendee {
  userId: string;
  name: string | null;
  studentNumber: string | null;
  dateOfBirth: string | null;
  phone: string | null;
  email: string | null;
  createdAt: string;
}

/** What staff can ask a member for, to tell them from a namesake. An instructor sees no contacts. */
function distinguishingDetail(attendee: Attendee, role: StaffRole, namesakes: string[]): string {
  const { studentNumber, dateOfBirth, phone, email, createdAt } = attendee;
  if (studentNumber) return `Student number ${studentNumber}`;
  const booked = `${namesakes.indexOf(attendee.userId) + 1} of ${namesakes.length}, booked ${momentLabel(createdAt)}`;
  if (role === 'instructor') return booked;
  const details = [
    dateOfBirth && `Born ${dateLabel(dateOfBirth)}`,
    phone ? displayPhone(phone) : email,
  ];
  return details.filter(Boolean).join(', ') || booked;
}

async function paidUpMembers(db: Reader, session: ClassSession): Promise<Set<string | null>> {
  const periods = await db
    .selectFrom('memberships')
    .select(['userId', 'status', 'startDate', 'endDate'])
    .where(
      'userId',
      'in',
      db.selectFrom('bookings').select('userId').where('sessionId', '=', session.id),
    )
    .execute();
  const { date } = inDublin(session.startsAt);
  return new Set(periods.filter((period) => isPaidUp(period, date)).map(({ userId }) => userId));
}

export async function rosterOf(
  db: Reader,
  session: ClassSession,
  role: StaffRole,
): Promise<RosterEntry[]> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'userId')
    .select([...BOOKING_COLUMNS, 'name', 'studentNumber', 'dateOfBirth', 'phone', 'email'])
    .where('sessionId', '=', session.id)
    .orderBy('bookings.id')
    .execute();
  const paidUp = await paidUpMembers(db, session);

  const nameKey = ({ name }: Attendee): string => fold(name ?? '');
  const membersByName = new Map<string, Set<string>>();
  for (const row of rows)
    membersByName.set(
      nameKey(row),
      (membersByName.get(nameKey(row)) ?? new Set<string>()).add(row.userId),
    );

  return rows.map((row) => {
    const { studentNumber, dateOfBirth, phone, email, ...entry } = toBooking(row);
    const namesakes = [...(membersByName.get(nameKey(row)) ?? [])];
    return {
      ...entry,
      namesakeDetail: namesakes.length > 1 ? distinguishingDetail(row, role, namesakes) : null,
      paidUp: paidUp.has(row.userId),
    };
  });
}
