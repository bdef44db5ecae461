import { type BookingOutcome, HttpError } from '@fitness/contract';
import { applyCommand, type Ledger, type MemberCommand, outcomeOf } from '@fitness/rules';
import type { Batch } from '../../db/writer';
import { IdempotencyStore, type IdempotentRequest } from '../../server/idempotency';
import { withLedger } from './ledger-store';

export interface BookingRequest {
  command: MemberCommand;
  idempotent: IdempotentRequest | undefined;
}

/** Ids only: a repeat gets the booking as it is now, never with a stale "booked". */
type StoredOutcome = [bookingId: string, ...sessionIds: string[]];

function decide(
  ledger: Ledger,
  idempotency: IdempotencyStore<StoredOutcome>,
  { command, idempotent }: BookingRequest,
): BookingOutcome {
  const earlier = idempotency.earlier(idempotent);
  if (earlier) {
    const [bookingId, ...sessionIds] = earlier;
    return outcomeOf(
      ledger.booking(bookingId),
      sessionIds.map((id) => ledger.session(id)),
    );
  }
  const outcome = applyCommand(ledger, command);
  idempotency.record(idempotent, [outcome.booking.id, ...outcome.sessions.map(({ id }) => id)]);
  return outcome;
}

/** Decides every waiting book, change and cancel, in order, in one transaction. */
export const bookingBatch: Batch<BookingRequest, BookingOutcome> = async (trx, requests, now) => {
  const idempotency = await IdempotencyStore.load<StoredOutcome>(
    trx,
    requests.map(({ idempotent }) => idempotent),
  );
  const scope = { members: [] as string[], sessions: [] as string[], bookings: [] as string[] };
  for (const { command } of requests) {
    scope.members.push(command.userId);
    if (command.kind !== 'cancel') scope.sessions.push(command.sessionId);
    if (command.kind !== 'book') scope.bookings.push(command.bookingId);
  }
  for (const [bookingId, ...sessionIds] of idempotency.all()) {
    scope.bookings.push(bookingId);
    scope.sessions.push(...sessionIds);
  }

  const results = await withLedger(trx, now, scope, (ledger) =>
    requests.map((request) => {
      try {
        return decide(ledger, idempotency, request);
      } catch (error) {
        if (error instanceof HttpError) return error;
        throw error;
      }
    }),
  );
  await idempotency.save(trx, now);
  return results;
};
