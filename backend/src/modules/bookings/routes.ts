import {
  type BookingOutcome,
  bookClass,
  cancelBooking,
  changeBooking,
  getOwnBookings,
  getRoster,
  markAttendance,
} from '@fitness/contract';
import { type MemberCommand, recordAttendance } from '@fitness/rules';
import type { FastifyRequest } from 'fastify';
import type { Module } from '../../server/context';
import { idempotentRequestOf } from '../../server/idempotency';
import { sessionById } from '../classes/queries';
import { bookingBatch } from './batch';
import { promoteWaiters, sendReminders } from './jobs';
import { withLedger } from './ledger-store';
import { ownBookings } from './own-bookings';
import { BOOKING_COLUMNS, toBooking } from './rows';

export const bookings: Module = {
  routes(routes, { writer }) {
    const submit = (request: FastifyRequest, command: MemberCommand): Promise<BookingOutcome> =>
      writer.submit(bookingBatch, { command, idempotent: idempotentRequestOf(request) });

    routes.add(bookClass, ({ request, caller, body: { sessionId } }) =>
      submit(request, { kind: 'book', userId: caller.id, sessionId }),
    );

    routes.add(changeBooking, ({ request, caller, params, body: { sessionId } }) =>
      submit(request, { kind: 'change', userId: caller.id, bookingId: params.id, sessionId }),
    );

    routes.add(cancelBooking, ({ request, caller, params, query }) =>
      submit(request, {
        kind: 'cancel',
        userId: caller.id,
        bookingId: params.id,
        leaving: query.expect === 'waitlisted',
      }),
    );

    routes.add(getOwnBookings, ({ db, now, caller, query }) =>
      ownBookings(db, caller.id, query.before, now),
    );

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

    routes.staffWrite(markAttendance, ({ trx, now, params, body }) =>
      withLedger(trx, now, { bookings: [params.id] }, (ledger) => ({
        booking: recordAttendance(ledger, params.id, body.status),
      })),
    );
  },
  jobs: [promoteWaiters, sendReminders],
};
