import type { NoticeKind } from '@fitness/contract';
import { DAY, toInstant } from '@fitness/time';
import { recordChange } from '../../db/changes';
import type { Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { newId } from '../../lib/ids';
import { queuePushes } from '../push/outbox';

export interface NewNotice {
  userId: string;
  kind: NoticeKind;
  title: string;
  body: string;
  /** The class that it is about. Pushes about one class replace each other on the phone. */
  sessionId?: string;
  /** The screen that it opens. The default is its class, or else the list of notices. */
  path?: string;
  /** Its push is dropped if it has not gone by then. The default is a day from now. */
  expiresAt?: string;
}

/**
 * Stores each member's notice, and queues a copy as a push that ignores topics. Call it inside the
 * write that the notices tell of, so that both commit or neither does. A push's subject is its
 * notice's id.
 */
export async function notifyMembers(
  trx: Transaction,
  notices: NewNotice[],
  now: number,
): Promise<void> {
  if (notices.length === 0) return;
  await recordChange(trx, { notices: notices.map(({ userId }) => userId) }, now);
  const complete = notices.map((notice) => ({
    ...notice,
    id: newId(),
    path: notice.path ?? (notice.sessionId ? `/class/${notice.sessionId}` : '/notices'),
    expiresAt: notice.expiresAt ?? toInstant(now + DAY),
  }));

  const createdAt = toInstant(now);
  const rows = complete.map(({ expiresAt, ...row }) => ({ ...row, createdAt }));
  for (const some of chunks(rows)) await trx.insertInto('notices').values(some).execute();

  const pushes = complete.map(({ id, kind, sessionId, ...push }) => ({
    ...push,
    subject: id,
    collapseKey: sessionId,
  }));
  await queuePushes(trx, pushes, now);
}
