import type { Kysely } from 'kysely';
import { startingAt } from './columns';

/** Swaps, released no-shows, and what a class's cancellation leaves on record. */
export async function addBookingStates({ schema }: Kysely<unknown>): Promise<void> {
  const bookings = schema.alterTable('bookings');
  await bookings.addColumn('replacing', 'text').execute();
  await bookings.addColumn('released', 'integer', startingAt(0)).execute();
  await bookings.addColumn('cancelledFrom', 'text').execute();
  await schema.alterTable('classSessions').addColumn('cancelReason', 'text').execute();
}
