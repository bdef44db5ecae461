import { type BookingOutcome, bookingStamp } from '@fitness/contract';
import { applyDeskCommand, type DeskCommand, type Ledger } from '@fitness/rules';
import { type Change, recordChange } from '../../db/changes';
import { flag, type Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { excludedColumns } from '../../lib/records';
import { notifyMembers } from '../notices/notify';
import { recallPushes } from '../push/outbox';
import { type LedgerScope, loadLedger, scopeOf } from './ledger-load';
import { eventsToTell, recallSpaceNotices } from './notice-limits';
import { noticesFor } from './notices';

const BOOKING_CHANGES = excludedColumns(
  'startsAt',
  'status',
  'late',
  'lateWaived',
  'waitlistPosition',
  'replacing',
  'released',
  'cancelledFrom',
  'updatedAt',
);

async function recordForLive(trx: Transaction, ledger: Ledger): Promise<void> {
  const { changedSessions, changedBookings, now } = ledger;
  if (changedSessions.size + changedBookings.size === 0) return;
  const change: Required<Pick<Change, 'counts' | 'bookings'>> = { counts: {}, bookings: [] };
  for (const { id, bookedCount, waitlistCount } of changedSessions) {
    change.counts[id] = [bookedCount, waitlistCount];
  }
  for (const booking of changedBookings)
    change.bookings.push([booking.userId, bookingStamp(booking)]);
  await recordChange(trx, change, now);
}

async function saveSessions(trx: Transaction, ledger: Ledger): Promise<void> {
  const sessions = [...ledger.changedSessions].map(
    ({ opensAt, closesAt, lateFrom, ...row }) => row,
  );
  const sessionChanges = excludedColumns(
    ...Object.keys(sessions[0] ?? {}).filter((column) => column !== 'id'),
  );
  for (const some of chunks(sessions)) {
    await trx
      .insertInto('classSessions')
      .values(some)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(sessionChanges))
      .execute();
  }
}

async function saveBookings(trx: Transaction, ledger: Ledger): Promise<void> {
  const bookings = [...ledger.changedBookings].map((booking) => ({
    // Node 20 takes seven times as long over an object whose new keys follow its spread.
    startsAt: ledger.session(booking.sessionId).startsAt,
    ...booking,
    late: flag(booking.late),
    lateWaived: flag(booking.lateWaived),
    released: flag(booking.released),
  }));
  for (const some of chunks(bookings)) {
    await trx
      .insertInto('bookings')
      .values(some)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(BOOKING_CHANGES))
      .execute();
  }
}

/** Stores what the rules changed, and the notices that tell of it. */
export async function saveLedger(trx: Transaction, ledger: Ledger): Promise<void> {
  await Promise.all([
    saveSessions(trx, ledger),
    saveBookings(trx, ledger),
    recordForLive(trx, ledger),
  ]);

  // A reminder still in the outbox would now be wrong.
  const outdated = [...ledger.changedBookings].filter(
    ({ status, lateWaived }) => status === 'cancelled' || lateWaived,
  );
  await recallPushes(
    trx,
    outdated.map(({ id }) => id),
  );
  await recallSpaceNotices(trx, ledger);
  await notifyMembers(trx, await noticesFor(trx, await eventsToTell(trx, ledger)), ledger.now);
}

/** Inside a write: loads the rows, lets the pure rules decide, and stores the changes and notices. */
export async function withLedger<T>(
  trx: Transaction,
  now: number,
  scope: LedgerScope,
  decide: (ledger: Ledger) => T,
): Promise<T> {
  const ledger = await loadLedger(trx, now, scope);
  const result = decide(ledger);
  await saveLedger(trx, ledger);
  return result;
}

/**
 * Decides as `withLedger` does, stores nothing, and says which members would get a notice. It needs
 * the transaction too: without the lock, the rows could change between two of its reads.
 */
export async function previewLedger<T>(
  trx: Transaction,
  now: number,
  scope: LedgerScope,
  decide: (ledger: Ledger) => T,
): Promise<{ result: T; told: string[] }> {
  const ledger = await loadLedger(trx, now, scope);
  const result = decide(ledger);
  const events = await eventsToTell(trx, ledger);
  return { result, told: [...new Set(events.map(({ userId }) => userId))] };
}

/** Books, moves or cancels for a member, and tells them. */
export function runDeskCommand(
  trx: Transaction,
  now: number,
  command: DeskCommand,
): Promise<BookingOutcome> {
  return withLedger(trx, now, scopeOf([command]), (ledger) => applyDeskCommand(ledger, command));
}
