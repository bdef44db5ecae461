import {
  type Booking,
  type BookingOutcome,
  bookForMember,
  cancelMemberBooking,
  getMemberBookings,
  moveMemberBooking,
} from '@fitness/contract';
import type { DeskCommand } from '@fitness/rules';
import type { Reader } from '../../db/tables';
import type { Routes } from '../../server/routes';
import type { StaffTransaction, StaffWriteResult } from '../../server/staff-write';
import { classLogTarget } from '../classes/log';
import { sessionById } from '../classes/queries';
import { memberById } from '../member-index/lookup';
import { runDeskCommand } from './ledger-store';
import { ownBookings } from './own-bookings';
import { BOOKING_COLUMNS, toBooking } from './rows';

/** The booking that a command starts from. For a Book, it is any that the member holds in the class. */
async function bookingBefore(db: Reader, command: DeskCommand): Promise<Booking | undefined> {
  const bookings = db.selectFrom('bookings').select(BOOKING_COLUMNS);
  const row = await (command.kind === 'book'
    ? bookings
        .where('userId', '=', command.userId)
        .where('sessionId', '=', command.sessionId)
        .where('status', '<>', 'cancelled')
    : bookings.where('id', '=', command.bookingId)
  ).executeTakeFirst();
  return row && toBooking(row);
}

async function countReleased(db: Reader, sessionId: string): Promise<number> {
  return (
    await db
      .selectFrom('bookings')
      .select('id')
      .where('sessionId', '=', sessionId)
      .where('released', '=', 1)
      .execute()
  ).length;
}

function actionOf({ kind }: DeskCommand, before: Booking | undefined, after: Booking): string {
  if (kind === 'change') return 'Moved a booking';
  if (kind === 'cancel') return 'Cancelled a booking';
  if (after.status === 'waitlisted') return 'Put a member on a waitlist';
  return before?.status === 'waitlisted'
    ? 'Admitted a member from the waitlist'
    : 'Booked a member';
}

async function runAndLog(
  { trx, now }: StaffTransaction,
  command: DeskCommand,
): Promise<StaffWriteResult<BookingOutcome>> {
  const before = await bookingBefore(trx, command);
  const response = await runDeskCommand(trx, now, command);
  const { booking, related } = response;
  const targetOf = async ({ sessionId }: Booking) =>
    classLogTarget(trx, await sessionById(trx, sessionId));
  const logTarget = await targetOf(booking);
  const moved = before && before.sessionId !== booking.sessionId;
  return {
    response,
    log: {
      action: actionOf(command, before, booking),
      ...logTarget,
      userId: booking.userId,
      before: before && {
        status: before.status,
        class: moved ? (await targetOf(before)).target : null,
      },
      after: {
        status: booking.status,
        class: moved ? logTarget.target : null,
        late: [booking, ...related].some(({ late }) => late) || null,
      },
    },
  };
}

export function deskBookingRoutes(routes: Routes): void {
  routes.staffWrite(bookForMember, async (write) => {
    const { trx, body } = write;
    await memberById(trx, body.userId);
    const releasedBefore = await countReleased(trx, body.sessionId);
    const result = await runAndLog(write, { kind: 'book', ...body });
    if ((await countReleased(trx, body.sessionId)) > releasedBefore)
      result.log.action = 'Gave a member a no-show’s space';
    return result;
  });

  routes.staffWrite(moveMemberBooking, (write) =>
    runAndLog(write, { kind: 'change', bookingId: write.params.id, ...write.body }),
  );

  routes.staffWrite(cancelMemberBooking, (write) =>
    runAndLog(write, {
      kind: 'cancel',
      bookingId: write.params.id,
      late: write.query.late === 'true',
      leaving: write.query.expect === 'waitlisted',
    }),
  );

  routes.add(getMemberBookings, async ({ db, now, params, query }) => {
    await memberById(db, params.id);
    const counts = await db
      .selectFrom('bookings')
      .select(({ fn }) => [
        fn.countAll().filterWhere('status', '=', 'noShow').as('noShows'),
        fn.countAll().filterWhere('late', '=', 1).as('late'),
      ])
      .where('userId', '=', params.id)
      .executeTakeFirstOrThrow();
    return {
      ...(await ownBookings(db, params.id, query.before, now)),
      noShows: Number(counts.noShows),
      lateCancellations: Number(counts.late),
    };
  });
}
