import type { getOwnBookings, ResponseOf } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { found } from '../../lib/records';
import { classTypesOf } from '../class-types/queries';
import { sessionsById } from '../classes/queries';
import { BOOKING_COLUMNS, toBooking } from './rows';

const PAST_PAGE = 20;

export async function ownBookings(
  db: Reader,
  userId: string,
  before: string | undefined,
  now: number,
): Promise<ResponseOf<typeof getOwnBookings>> {
  const own = db.selectFrom('bookings').where('userId', '=', userId);
  const upcomingIds = own
    .select('id')
    .where('startsAt', '>', toInstant(now))
    .where('status', '<>', 'cancelled');
  const pastIds = own
    .select('id')
    .where((eb) => eb('startsAt', '<=', toInstant(now)).or('status', '=', 'cancelled'))
    .$if(before !== undefined, (query) =>
      query.where(({ eb, refTuple }) =>
        eb(
          refTuple('startsAt', 'id'),
          '<',
          own
            .select(['startsAt', 'id'])
            .where('id', '=', before as string)
            .$asTuple('startsAt', 'id'),
        ),
      ),
    )
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAST_PAGE + 1);

  // One statement, so that a booking cancelled meanwhile is listed exactly once.
  const page = db.selectFrom(pastIds.as('past')).select('id');
  const rows = await db
    .selectFrom('bookings')
    .select([...BOOKING_COLUMNS, 'startsAt'])
    .where('id', 'in', before ? page : page.unionAll(upcomingIds))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  const isUpcoming = (row: (typeof rows)[number]): boolean =>
    row.status !== 'cancelled' && Date.parse(row.startsAt) > now;
  const past = rows.filter((row) => !isUpcoming(row)).reverse();
  const listed = [...rows.filter(isUpcoming), ...past.slice(0, PAST_PAGE)];

  const sessions = await sessionsById(db, [...new Set(listed.map(({ sessionId }) => sessionId))]);
  const byId = new Map(sessions.map((session) => [session.id, session]));
  return {
    bookings: listed.map(({ startsAt, ...row }) => ({
      session: found(byId.get(row.sessionId)),
      ...toBooking(row),
    })),
    classTypes: await classTypesOf(db, sessions),
    next: past.length > PAST_PAGE ? (listed.at(-1)?.id ?? null) : null,
  };
}
