import { toInstant } from '@fitness/time';
import type { Transaction } from '../../db/tables';
import { type Push, queuePushes, recallPushes } from './outbox';

/** The Dublin time of a push that was scheduled ahead without one. */
export const MORNING_PUSH = '09:00';

/** The one push about a published record. */
export type Announcement = Push & { sendAt: string };

interface Published {
  id: string;
  active: boolean;
}

function isWanted(record: Published, push: Announcement, now: number): boolean {
  return record.active && push.expiresAt > toInstant(now);
}

/** Queues a new record's push, unless the record is withdrawn or its time has passed. */
export async function announce(
  trx: Transaction,
  record: Published,
  push: Announcement,
  now: number,
): Promise<void> {
  if (isWanted(record, push, now)) await queuePushes(trx, [{ ...push, subject: record.id }], now);
}

/** Rewrites the push in place, so that an edit in mid-broadcast neither repeats it nor ends it. */
export async function amendAnnouncement(
  trx: Transaction,
  record: Published,
  push: Announcement,
  now: number,
): Promise<void> {
  if (isWanted(record, push, now)) {
    await trx.updateTable('outbox').set(push).where('subject', '=', record.id).execute();
  } else {
    await recallPushes(trx, [record.id]);
  }
}
