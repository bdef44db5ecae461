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
  pushAt: string | null;
}

/**
 * Call it after each add or edit. A record is pushed exactly once, when it first goes live. After
 * that its push is only reworded in place, so that an edit in mid-broadcast does not repeat it.
 */
export async function announce(
  trx: Transaction,
  table: 'news' | 'offers',
  { id, active, pushAt }: Published,
  push: Announcement,
  now: number,
): Promise<void> {
  const instant = toInstant(now);
  const wanted = active && push.expiresAt > instant;
  if (pushAt !== null && pushAt <= instant) {
    const { sendAt, ...wording } = push;
    if (!wanted || sendAt > instant) await recallPushes(trx, [id]);
    else await trx.updateTable('outbox').set(wording).where('subject', '=', id).execute();
    return;
  }
  await recallPushes(trx, [id]);
  if (wanted) await queuePushes(trx, [{ ...push, subject: id }], now);
  await trx
    .updateTable(table)
    .set({ pushAt: wanted ? push.sendAt : null })
    .where('id', '=', id)
    .execute();
}
