import type { Ledger } from '@fitness/rules';
import { flag, type Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { excludedColumns } from '../../lib/records';
import { queuePushes, recallPushes } from '../push/outbox';
import { type LedgerScope, loadLedger } from './ledger-load';
import { pushesFor } from './notices';

const SESSION_CHANGES = excludedColumns(
  'instructorName',
  'room',
  'startsAt',
  'durationMin',
  'capacity',
  'bookedCount',
  'waitlistCount',
  'status',
  'version',
);
const BOOKING_CHANGES = excludedColumns(
  'startsAt',
  'status',
  'late',
  'lateWaived',
  'waitlistPosition',
  'updatedAt',
);

async function save(trx: Transaction, ledger: Ledger): Promise<void> {
  const sessions = [...ledger.changedSessions].map(
    ({ opensAt, closesAt, lateFrom, ...row }) => row,
  );
  for (const some of chunks(sessions)) {
    await trx
      .insertInto('classSessions')
      .values(some)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(SESSION_CHANGES))
      .execute();
  }

  const bookings = [...ledger.changedBookings].map((booking) => ({
    ...booking,
    startsAt: ledger.session(booking.sessionId).startsAt,
    late: flag(booking.late),
    lateWaived: flag(booking.lateWaived),
  }));
  for (const some of chunks(bookings)) {
    await trx
      .insertInto('bookings')
      .values(some)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(BOOKING_CHANGES))
      .execute();
  }

  // A reminder still in the outbox would now be wrong.
  const outdated = bookings.filter(
    ({ status, lateWaived }) => status === 'cancelled' || lateWaived,
  );
  await recallPushes(
    trx,
    outdated.map(({ id }) => id),
  );
  await queuePushes(trx, await pushesFor(trx, ledger.events), ledger.now);
}

/** Inside a write: loads the rows, lets the pure rules decide, and stores the changes and pushes. */
export async function withLedger<T>(
  trx: Transaction,
  now: number,
  scope: LedgerScope,
  decide: (ledger: Ledger) => T,
): Promise<T> {
  const ledger = await loadLedger(trx, now, scope);
  const result = decide(ledger);
  await save(trx, ledger);
  return result;
}
