import type { ClassSession } from '@fitness/contract';
import { OPENS_DAYS_BEFORE, openingReminderAt, windowErrorCode } from '@fitness/rules';
import { DAY, inDublin, momentLabel, toInstant } from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import type { Job } from '../../server/context';
import { classNameLookup } from '../class-types/queries';
import { toSession } from '../classes/queries';
import { queuePushes } from '../push/outbox';

async function dueSessions(db: Reader, now: number): Promise<ClassSession[]> {
  const rows = await db
    .selectFrom('classSessions')
    .selectAll()
    .where('id', 'in', db.selectFrom('openingReminders').select('sessionId'))
    // The opening keeps the wall-clock time, so the exact moment is worked out below.
    .where('startsAt', '<', toInstant(now + (OPENS_DAYS_BEFORE + 1) * DAY))
    .execute();
  return rows.map(toSession).filter((session) => now >= openingReminderAt(session));
}

/** Deleting the rows in the transaction that queues the pushes is what sends each only once. */
async function remind(trx: Transaction, session: ClassSession, now: number): Promise<void> {
  const members = await trx
    .deleteFrom('openingReminders')
    .where('sessionId', '=', session.id)
    .returning('userId')
    .execute();
  const window = windowErrorCode(session, now);
  if (session.status === 'cancelled' || window === 'booking_closed') return;

  // Booking can be open already: staff may have moved the class earlier.
  const opening = window ? `opens at ${inDublin(session.opensAt).time}` : 'is open';
  const nameOf = await classNameLookup(trx, [session]);
  const push = {
    title: `Booking ${opening}: ${nameOf(session)}`,
    body: `${momentLabel(session.startsAt)}, with ${session.instructorName}.`,
    path: `/class/${session.id}`,
    collapseKey: session.id,
    expiresAt: session.closesAt,
  };
  await queuePushes(
    trx,
    members.map(({ userId }) => ({ userId, ...push })),
    now,
  );
}

export const sendOpeningReminders: Job = {
  name: 'queue reminders that booking opens',
  everyMs: 15_000,
  async run({ read, writer }) {
    if ((await read(dueSessions)).length === 0) return;
    await writer.run(async (trx, now) => {
      for (const session of await dueSessions(trx, now)) await remind(trx, session, now);
    });
  },
};
