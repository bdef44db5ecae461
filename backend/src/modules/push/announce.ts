import { toInstant } from '@fitness/rules';
import type { Db } from '../../db/tables';
import { type Push, queuePushes, recallPushes } from './outbox';

/** The one push about a published record. */
export type Announcement = Push & { sendAt: string };

interface Published {
  id: string;
  active: boolean;
}

/** Queues a new record's push, unless the record is withdrawn or its time has passed. */
export async function announce(
  trx: Db,
  record: Published,
  push: Announcement,
  now: number,
): Promise<void> {
  if (!record.active || push.expiresAt <= toInstant(now)) return;
  await queuePushes(trx, [{ ...push, subject: record.id }], now);
}

/** A push that has not gone follows its record's edit. One that has gone is never sent again. */
export async function amendAnnouncement(
  trx: Db,
  record: Published,
  push: Announcement,
  now: number,
): Promise<void> {
  if (await recallPushes(trx, [record.id])) await announce(trx, record, push, now);
}
