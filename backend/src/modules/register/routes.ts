import { getRoster, markAttendance } from '@fitness/contract';
import { recordAttendance } from '@fitness/rules';
import type { Module } from '../../server/context';
import { withLedger } from '../bookings/ledger-store';
import { BOOKING_COLUMNS, toBooking } from '../bookings/rows';
import { classLogTarget } from '../classes/log';
import { sessionById } from '../classes/queries';

export const register: Module = {
  routes(routes) {
    routes.add(getRoster, async ({ db, params }) => {
      const session = await sessionById(db, params.id);
      const rows = await db
        .selectFrom('bookings')
        .innerJoin('users', 'users.id', 'userId')
        .select([...BOOKING_COLUMNS, 'users.name'])
        .where('sessionId', '=', session.id)
        .orderBy('bookings.id')
        .execute();
      return { session, bookings: rows.map(toBooking) };
    });

    routes.staffWrite(markAttendance, async ({ trx, now, params, body }) => {
      const { before, booking, session } = await withLedger(
        trx,
        now,
        { bookings: [params.id] },
        (ledger) => {
          const before = { ...ledger.booking(params.id) };
          return {
            before,
            booking: recordAttendance(ledger, params.id, body.status),
            session: ledger.session(before.sessionId),
          };
        },
      );
      return {
        response: { booking },
        log: {
          action: 'Marked attendance',
          ...(await classLogTarget(trx, session)),
          userId: booking.userId,
          before,
          after: booking,
        },
      };
    });
  },
};
