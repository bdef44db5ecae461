import { inDublin } from '@fitness/time';
import type { Reader } from '../src/db/tables';

const TWO_HOURS = 2 * 60 * 60 * 1000;

function groupBy<Row>(rows: Row[], key: keyof Row) {
  const groups = new Map<unknown, Row[]>(rows.map((row) => [row[key], []]));
  for (const row of rows) groups.get(row[key])?.push(row);
  return (id: string) => groups.get(id) ?? [];
}

/**
 * The booking invariants that the stored rows break, as sentences. It shares no code with the rules.
 * Call it while nothing is writing.
 */
export async function brokenInvariants(db: Reader, now: number) {
  const sessions = await db.selectFrom('classSessions').selectAll().execute();
  const live = await db
    .selectFrom('bookings')
    .selectAll()
    .where('status', '<>', 'cancelled')
    .execute();
  const paidUp = await db
    .selectFrom('memberships')
    .select('userId')
    .where('status', '=', 'active')
    .where('endDate', '>=', inDublin(now).date)
    .execute()
    .then((rows) => new Set(rows.map(({ userId }) => userId)));
  const [ofSession, ofMember] = [groupBy(live, 'sessionId'), groupBy(live, 'userId')];
  const bookedAhead = (userId: string) =>
    ofMember(userId).filter(
      ({ status, startsAt }) => status === 'booked' && Date.parse(startsAt) > now,
    ).length;

  const broken: string[] = [];
  for (const session of sessions) {
    const check = (holds: boolean, sentence: string) =>
      holds || broken.push(`${sentence} (class ${session.id})`);
    const rows = ofSession(session.id);
    const waiting = rows
      .filter(({ status }) => status === 'waitlisted')
      .sort((a, b) => Number(a.waitlistPosition) - Number(b.waitlistPosition));
    const spacesTaken = rows.length - waiting.length;

    check(session.bookedCount === spacesTaken, 'bookedCount is not the number of spaces taken');
    check(spacesTaken <= session.capacity, 'more spaces are taken than the capacity');
    check(session.waitlistCount === waiting.length, 'waitlistCount is not the number waiting');
    check(waiting.length <= 10, 'more than 10 are waiting');
    check(
      waiting.every(
        (row, index) =>
          row.waitlistPosition === index + 1 &&
          row.createdAt >= (waiting[index - 1] ?? row).createdAt,
      ),
      'the waitlist is not numbered from 1 in order of joining',
    );
    check(
      new Set(rows.map(({ userId }) => userId)).size === rows.length,
      'a member is in it twice',
    );
    check(
      rows.every(({ startsAt }) => startsAt === session.startsAt),
      'a booking has another start',
    );
    check(
      session.status === 'scheduled' || rows.length === 0,
      'a cancelled class has live bookings',
    );
    check(
      spacesTaken >= session.capacity ||
        Date.parse(session.startsAt) - now < TWO_HOURS ||
        !waiting.some(({ userId }) => paidUp.has(userId) && bookedAhead(userId) < 3),
      'a space is free while someone who may take it waits',
    );
  }
  for (const userId of new Set(live.map((row) => row.userId))) {
    if (bookedAhead(userId) > 3) broken.push(`more than 3 future bookings (member ${userId})`);
  }
  return broken;
}
