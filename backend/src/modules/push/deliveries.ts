import type { DevicePlatform } from '@fitness/contract';
import { MINUTE, toInstant } from '@fitness/time';
import type { Lane, Reader, Transaction } from '../../db/tables';
import { type DevicePush, PUSH_TIMEOUT_MS, type SendResult } from '../../integrations/push';
import { countRejections, verifyDevices } from './device-limits';
import { acceptsPush } from './devices';
import { deleteDelivered } from './outbox';

/** The most pushes in flight on one queue. */
export const BATCH = 100;
/** Outlasts an attempt, which for FCM is two requests. */
export const LEASE_MS = 3 * PUSH_TIMEOUT_MS;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * MINUTE;

export interface SendQueue {
  platform: DevicePlatform;
  lane: Lane;
}

export interface Claim {
  id: string;
  attempts: number;
  push: DevicePush;
  /** False once it has expired, or the device has signed out or left the topic. */
  wanted: boolean;
}

export async function dueDeliveries(db: Reader, queue: SendQueue, now: number): Promise<Claim[]> {
  const rows = await db
    .selectFrom('deliveries as due')
    .innerJoin('outbox as push', 'push.id', 'due.pushId')
    .innerJoin('devices', 'devices.token', 'due.token')
    .select(['due.id', 'due.token', 'attempts', 'pushId', 'title', 'body', 'path', 'topic'])
    .select(['expiresAt', 'collapseKey', 'push.userId as addressee', 'devices.userId'])
    .select(['news', 'events', 'offers', 'reminders'])
    .where('due.platform', '=', queue.platform)
    .where('due.lane', '=', queue.lane)
    .where('due.dueAt', '<=', toInstant(now))
    // A retried "You're in" must not arrive after the same class's "Cancelled".
    .$if(queue.lane === 'personal', (query) =>
      query.where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('deliveries as owed')
              .innerJoin('outbox as earlier', 'earlier.id', 'owed.pushId')
              .select('owed.id')
              .whereRef('owed.token', '=', 'due.token')
              .whereRef('owed.lane', '=', 'due.lane')
              .whereRef('earlier.path', '=', 'push.path')
              .whereRef('earlier.id', '<', 'push.id'),
          ),
        ),
      ),
    )
    .orderBy('due.dueAt')
    .limit(BATCH)
    .execute();
  return rows.map(({ id, attempts, pushId, token, title, body, path, topic, ...row }) => {
    const expiresAt = Date.parse(row.expiresAt);
    const collapseKey = row.collapseKey ?? pushId;
    return {
      id,
      attempts: attempts + 1,
      push: { id: pushId, token, title, body, path, topic, expiresAt, collapseKey },
      wanted: expiresAt > now && acceptsPush(row, { userId: row.addressee, topic }),
    };
  });
}

const idsOf = (claims: Claim[]): string[] => claims.map(({ id }) => id);

async function finish(trx: Transaction, claims: Claim[]): Promise<void> {
  if (claims.length === 0) return;
  await trx.deleteFrom('deliveries').where('id', 'in', idsOf(claims)).execute();
  await deleteDelivered(
    trx,
    claims.map(({ push }) => push.id),
  );
}

/** Leases a batch to this process. If the process dies, they fall due again as the lease ends. */
export async function claimDeliveries(
  trx: Transaction,
  queue: SendQueue,
  now: number,
): Promise<Claim[]> {
  const claims = await dueDeliveries(trx, queue, now);
  if (claims.length === 0) return [];
  await trx
    .updateTable('deliveries')
    .set((eb) => ({ dueAt: toInstant(now + LEASE_MS), attempts: eb('attempts', '+', 1) }))
    .where('id', 'in', idsOf(claims))
    .execute();
  await finish(
    trx,
    claims.filter(({ wanted }) => !wanted),
  );
  return claims.filter(({ wanted }) => wanted);
}

export type Attempt = Claim & SendResult;

export async function recordAttempts(
  trx: Transaction,
  attempts: Attempt[],
  now: number,
): Promise<void> {
  for (const attempt of attempts) {
    if (attempt.outcome === 'unregistered') {
      await trx.deleteFrom('devices').where('token', '=', attempt.push.token).execute();
    } else if (attempt.outcome === 'retry') {
      const backOff = Math.min(FIRST_RETRY_MS * 2 ** (attempt.attempts - 1), LONGEST_RETRY_MS);
      const retryAt = now + Math.max(backOff, attempt.afterMs ?? 0);
      await trx
        .updateTable('deliveries')
        .set({ dueAt: toInstant(Math.min(retryAt, attempt.push.expiresAt)) })
        .where('id', '=', attempt.id)
        // Another process holds it now if this one outstayed its lease.
        .where('attempts', '=', attempt.attempts)
        .execute();
    }
  }
  const tokensOf = (outcome: Attempt['outcome']): string[] =>
    attempts.filter((attempt) => attempt.outcome === outcome).map(({ push }) => push.token);
  await verifyDevices(trx, tokensOf('sent'));
  await countRejections(trx, tokensOf('rejected'));
  await finish(
    trx,
    attempts.filter(({ outcome }) => outcome !== 'retry'),
  );
}
