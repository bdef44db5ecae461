import { inDublin } from '@fitness/time';
import type { Selectable } from 'kysely';
import type { Reader, Tables } from '../src/db/tables';

const TWO_HOURS = 2 * 60 * 60 * 1000;

type BookingRow = Selectable<Tables['bookings']>;

/** A promotion may give this booking up: it is booked, and cancelling it is on time. */
function mayBeGivenUp(row: BookingRow | undefined, now: number) {
  return row?.status === 'booked' && Date.parse(row.startsAt) - now >= TWO_HOURS;
}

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
    .where('startDate', '<=', inDublin(now).date)
    .where('endDate', '>=', inDublin(now).date)
    .execute()
    .then((rows) => new Set(rows.map(({ userId }) => userId)));
  const [ofSession, ofMember] = [groupBy(live, 'sessionId'), groupBy(live, 'userId')];
  const bookedAhead = (userId: string) =>
    ofMember(userId).filter(
      ({ status, startsAt }) => status === 'booked' && Date.parse(startsAt) > now,
    ).length;

  const byId = new Map(live.map((row) => [row.id, row]));
  const mayTakeSpace = ({ userId, replacing }: BookingRow) =>
    paidUp.has(userId) && (bookedAhead(userId) < 3 || mayBeGivenUp(byId.get(replacing ?? ''), now));

  const broken: string[] = [];
  for (const session of sessions) {
    const check = (holds: boolean, sentence: string) =>
      holds || broken.push(`${sentence} (class ${session.id})`);
    const rows = ofSession(session.id);
    const waiting = rows
      .filter(({ status }) => status === 'waitlisted')
      .sort((a, b) => Number(a.waitlistPosition) - Number(b.waitlistPosition));
    const spacesTaken = rows.length - waiting.length - rows.filter((row) => row.released).length;

    check(session.bookedCount === spacesTaken, 'bookedCount is not the number of spaces taken');
    check(spacesTaken <= session.capacity, 'more spaces are taken than the capacity');
    check(session.waitlistCount === waiting.length, 'waitlistCount is not the number waiting');
    check(
      rows.every(({ released, status }) => !released || status === 'noShow'),
      'a released booking is not a no-show',
    );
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
        !waiting.some(mayTakeSpace),
      'a space is free while someone who may take it waits',
    );
  }
  for (const userId of new Set(live.map((row) => row.userId))) {
    if (bookedAhead(userId) > 3) broken.push(`more than 3 future bookings (member ${userId})`);
  }
  const ends = new Map(
    sessions.map((row) => [row.id, Date.parse(row.startsAt) + row.durationMin * 60_000]),
  );
  const links = live.filter((row) => row.replacing && Number(ends.get(row.sessionId)) > now);
  for (const entry of links) {
    const named = byId.get(entry.replacing ?? '');
    const check = (holds: boolean, sentence: string) =>
      holds || broken.push(`${sentence} (booking ${entry.id})`);
    check(entry.status === 'waitlisted', 'a booking that is not waiting names another');
    check(
      !named || (named.userId === entry.userId && named.status !== 'waitlisted'),
      'an entry names what is not one of its member’s spaces',
    );
    check(
      links.every((other) => other === entry || other.replacing !== entry.replacing),
      'two entries name one booking',
    );
  }
  return broken;
}

/**
 * The swap invariant, between two readings of the same members' bookings, where those members asked
 * for nothing and no class was edited: they lose a booking if and only if an entry that named it,
 * outside its own two hours, became a booking, and never as a late cancellation.
 */
export function brokenSwaps(before: BookingRow[], after: BookingRow[], now: number) {
  const [was, is] = [before, after].map((rows) => new Map(rows.map((row) => [row.id, row])));
  const owed = before
    .filter(({ id, status }) => status === 'waitlisted' && is?.get(id)?.status === 'booked')
    .flatMap(({ replacing }) => replacing ?? [])
    .filter((id) => mayBeGivenUp(was?.get(id), now));
  return before.flatMap(({ id, status }) => {
    const lost = status !== 'cancelled' && is?.get(id)?.status === 'cancelled';
    if (lost && is?.get(id)?.late) return `a promotion caused a late cancellation (booking ${id})`;
    if (lost === owed.includes(id)) return [];
    return `${lost ? 'a booking was given up for nothing' : 'a swap kept both'} (booking ${id})`;
  });
}
