import {
  type BookingOutcome,
  bookClass,
  cancelBooking,
  changeBooking,
  getOwnBookings,
} from '@fitness/contract';
import type { MemberCommand } from '@fitness/rules';
import type { FastifyRequest } from 'fastify';
import { idempotentRequestOf } from '../../server/idempotency';
import type { Module } from '../../server/module';
import { bookingBatch } from './batch';
import { deskBookingRoutes } from './desk-routes';
import { promoteWaiters, sendReminders } from './jobs';
import { ownBookings } from './own-bookings';

export const bookings: Module = {
  routes(routes, { writer }) {
    const submit = (request: FastifyRequest, command: MemberCommand): Promise<BookingOutcome> =>
      writer.submit(bookingBatch, { command, idempotent: idempotentRequestOf(request) });

    routes.add(bookClass, ({ request, caller, body }) =>
      submit(request, { kind: 'book', userId: caller.id, ...body }),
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

    deskBookingRoutes(routes);

    routes.add(getOwnBookings, ({ db, now, caller, query }) =>
      ownBookings(db, caller.id, query.before, now),
    );
  },
  jobs: [promoteWaiters, sendReminders],
};
