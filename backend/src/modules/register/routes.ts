import {
  type Attendance,
  type Booking,
  getAttendanceReport,
  getRoster,
  HttpError,
  markAllAttended,
  markAttendance,
} from '@fitness/contract';
import { holdsSpace, recordAttendance } from '@fitness/rules';
import { pluralise } from '@fitness/text';
import type { Module } from '../../server/module';
import { withLedger } from '../bookings/ledger-store';
import { classLogTarget } from '../classes/log';
import { sessionById } from '../classes/queries';
import { attendanceReport } from './report';
import { rosterOf } from './roster';

function checkMarkUnchanged(booking: Booking, status: Attendance, expected?: Attendance[]): void {
  if (!expected || !holdsSpace(booking)) return;
  if (![status, ...expected].some((mark) => mark === booking.status)) {
    throw new HttpError('booking_changed', 'A colleague has just changed this mark');
  }
}

export const register: Module = {
  routes(routes) {
    routes.add(getRoster, async ({ db, params, caller }) => {
      const session = await sessionById(db, params.id);
      return { session, bookings: await rosterOf(db, session, caller.role) };
    });

    routes.staffWrite(markAttendance, async ({ trx, now, params, body }) => {
      const [before, booking] = await withLedger(trx, now, { bookings: [params.id] }, (ledger) => {
        const stored = { ...ledger.booking(params.id) };
        checkMarkUnchanged(stored, body.status, body.expect);
        return [stored, recordAttendance(ledger, params.id, body.status)] as const;
      });
      return {
        response: { booking },
        log: {
          action: 'Marked attendance',
          ...(await classLogTarget(trx, await sessionById(trx, booking.sessionId))),
          userId: booking.userId,
          before,
          after: booking,
        },
      };
    });

    routes.staffWrite(markAllAttended, async ({ trx, now, params, body }) => {
      const session = await sessionById(trx, params.id);
      if (session.status === 'cancelled') throw new HttpError('session_cancelled');
      const unmarked = await trx
        .selectFrom('bookings')
        .select('id')
        .where('sessionId', '=', session.id)
        .where('status', '=', 'booked')
        .execute();
      const listed = new Set(body.bookingIds);
      const ids = unmarked.map(({ id }) => id).filter((id) => listed.has(id));
      const bookings = await withLedger(trx, now, { bookings: ids }, (ledger) =>
        ids.map((id) => recordAttendance(ledger, id, 'attended')),
      );
      return {
        response: { bookings },
        log: {
          action: `Marked ${pluralise(ids.length, 'member')} attended`,
          ...(await classLogTarget(trx, session)),
          before: { status: 'booked' },
          after: { status: ids.length > 0 ? 'attended' : 'booked' },
        },
      };
    });

    routes.add(getAttendanceReport, ({ db, query }) => attendanceReport(db, query.from, query.to));
  },
};
