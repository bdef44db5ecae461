import { CLOSES_BEFORE, offerSpace, REMINDER_BEFORE } from '@fitness/rules';
import { inDublin, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import type { Job } from '../../server/context';
import { queuePushes } from '../push/outbox';
import { withLedger } from './ledger-store';

// Each job looks first without the lock, so that an idle centre writes nothing.

async function sessionsToOffer(db: Reader, now: number): Promise<string[]> {
  const rows = await db
    .selectFrom('classSessions')
    .select('id')
    .where('startsAt', '>', toInstant(now + CLOSES_BEFORE))
    .where('waitlistCount', '>', 0)
    .whereRef('bookedCount', '<', 'capacity')
    .orderBy('startsAt')
    .execute();
  return rows.map(({ id }) => id);
}

/** For what time alone changes: a member drops below the limit when one of their classes starts. */
export const promoteWaiters: Job = {
  name: 'promote waiting members',
  everyMs: 15_000,
  async run({ read, writer }) {
    const sessions = await read(sessionsToOffer);
    if (sessions.length === 0) return;
    await writer.run((trx, at) =>
      withLedger(trx, at, { sessions }, (ledger) => {
        for (const id of sessions) offerSpace(ledger, ledger.session(id), false);
      }),
    );
  },
};

interface DueReminder {
  id: string;
  userId: string;
  sessionId: string;
  startsAt: string;
  room: string;
  name: string;
}

function dueReminders(db: Reader, now: number): Promise<DueReminder[]> {
  return db
    .selectFrom('classSessions as session')
    .innerJoin('bookings', 'bookings.sessionId', 'session.id')
    .innerJoin('classTypes', 'classTypes.id', 'session.classTypeId')
    .select(['bookings.id', 'userId', 'sessionId', 'session.startsAt', 'room', 'name'])
    .where('session.startsAt', '>', toInstant(now))
    .where('session.startsAt', '<=', toInstant(now + REMINDER_BEFORE))
    .where('bookings.status', '=', 'booked')
    .whereRef('remindedFor', 'is distinct from', 'session.startsAt')
    .execute();
}

export const sendReminders: Job = {
  name: 'queue class reminders',
  everyMs: 15_000,
  async run({ read, writer }) {
    if ((await read(dueReminders)).length === 0) return;
    await writer.run(async (trx, at) => {
      const due = await dueReminders(trx, at);
      for (const some of chunks(due.map(({ id }) => id))) {
        await trx
          .updateTable('bookings')
          .set((eb) => ({ remindedFor: eb.ref('startsAt') }))
          .where('id', 'in', some)
          .execute();
      }
      const pushes = due.map(({ id, userId, sessionId, startsAt, room, name }) => ({
        userId,
        topic: 'reminders' as const,
        subject: id,
        collapseKey: sessionId,
        title: `${name} at ${inDublin(startsAt).time}`,
        body: `Your class starts soon, in ${room}.`,
        path: `/class/${sessionId}`,
        expiresAt: startsAt,
      }));
      await queuePushes(trx, pushes, at);
    });
  },
};
