import { type Kysely, sql } from 'kysely';
import { startingAt } from './columns';

/** Swaps, released no-shows, and what a class's cancellation leaves on record. */
export async function addBookingStates(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const bookings = schema.alterTable('bookings');
  await bookings.addColumn('replacing', 'text').execute();
  await bookings.addColumn('released', 'integer', startingAt(0)).execute();
  await bookings.addColumn('cancelledFrom', 'text').execute();
  await schema.alterTable('classSessions').addColumn('cancelReason', 'text').execute();

  // Cancelling a class was the last change to its bookings, and gave those in it one timestamp.
  await sql`update bookings set "cancelledFrom" = 'booked'
    where "sessionId" in (select id from "classSessions" where status = 'cancelled') and late = 0
      and "updatedAt" = (
        select max(other."updatedAt") from bookings other where other."sessionId" = bookings."sessionId"
      )`.execute(db);
}
