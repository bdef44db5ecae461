import { type BookingOutcome, HttpError } from '@fitness/contract';
import { applyCommand, type Ledger, type MemberCommand } from '@fitness/rules';
import type { Batch } from '../../db/writer';
import { IdempotencyStore, type IdempotentRequest } from '../../server/idempotency';
import { loadLedger, scopeOf } from './ledger-load';
import { saveLedger } from './ledger-store';

export interface BookingRequest {
  command: MemberCommand;
  idempotent: IdempotentRequest | undefined;
}

/**
 * Ids only: a repeat gets the booking as it is now, never a stale "booked". The booking's id comes
 * first, then those of the related ones, with spaces between.
 */
type StoredOutcome = [bookingIds: string, ...sessionIds: string[]];

function decide(
  ledger: Ledger,
  idempotency: IdempotencyStore<StoredOutcome>,
  { command, idempotent }: BookingRequest,
): BookingOutcome {
  const earlier = idempotency.earlier(idempotent);
  if (earlier) {
    const [bookingIds, ...sessionIds] = earlier;
    const [bookingId = '', ...relatedIds] = bookingIds.split(' ');
    return {
      booking: { ...ledger.booking(bookingId) },
      related: relatedIds.map((id) => ({ ...ledger.booking(id) })),
      sessions: sessionIds.map((id) => ({ ...ledger.session(id) })),
    };
  }
  const outcome = applyCommand(ledger, command);
  const bookingIds = [outcome.booking, ...outcome.related].map(({ id }) => id).join(' ');
  idempotency.record(idempotent, [bookingIds, ...outcome.sessions.map(({ id }) => id)]);
  return outcome;
}

/** Decides every waiting book, change and cancel, in order, in one transaction. */
export const bookingBatch: Batch<BookingRequest, BookingOutcome> = async (
  trx,
  requests,
  began,
  clock,
) => {
  const scope = scopeOf(requests.map(({ command }) => command));
  const [idempotency, named] = await Promise.all([
    IdempotencyStore.load<StoredOutcome>(
      trx,
      requests.map(({ idempotent }) => idempotent),
    ),
    loadLedger(trx, began, scope, clock),
  ]);
  // Repeats are rare, so they pay for a second load and no other batch waits to hear of them.
  const repeats = idempotency.all();
  for (const [bookingIds, ...sessionIds] of repeats) {
    scope.bookings.push(...bookingIds.split(' '));
    scope.sessions.push(...sessionIds);
  }

  const ledger = repeats.length > 0 ? await loadLedger(trx, named.now, scope) : named;
  const results = requests.map((request) => {
    try {
      return decide(ledger, idempotency, request);
    } catch (error) {
      if (error instanceof HttpError) return error;
      throw error;
    }
  });
  await Promise.all([saveLedger(trx, ledger), idempotency.save(trx, ledger.now)]);
  return results;
};
bookingBatch.readsAhead = true;
