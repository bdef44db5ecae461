// Anyone can register a device, so these keep made-up and abandoned ones from piling up.
import { DAY, toInstant } from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import type { Job } from '../../server/context';

export const MAX_PER_MEMBER = 10;
/** Visitors' devices that no push has reached yet. A real one is verified by its first push. */
export const MAX_UNVERIFIED = 25_000;
export const MAX_REJECTIONS = 5;
/** An app registers whenever it is opened. This outlasts a summer away. */
export const UNUSED_FOR = 180 * DAY;
/** Bounds a transaction, and so how long a booking can wait behind one. */
const DROPPED_AT_ONCE = 250;

/** Keeps each of these members' newest devices. */
export async function trimMemberDevices(trx: Transaction, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const ranked = trx
    .selectFrom('devices')
    .select(({ fn }) => [
      'token',
      fn
        .agg<number>('row_number')
        .over((over) => over.partitionBy('userId').orderBy('updatedAt', 'desc'))
        .as('place'),
    ])
    .where('userId', 'in', userIds)
    .as('ranked');
  const surplus = trx.selectFrom(ranked).select('token').where('place', '>', MAX_PER_MEMBER);
  await trx.deleteFrom('devices').where('token', 'in', surplus).execute();
}

export async function verifyDevices(trx: Transaction, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return;
  await trx
    .updateTable('devices')
    .set({ verified: 1 })
    .where('token', 'in', tokens)
    .where('verified', '=', 0)
    .execute();
}

/** A verified device is never dropped for this, since the fault is then in the centre's settings. */
export async function countRejections(trx: Transaction, tokens: string[]): Promise<void> {
  if (tokens.length === 0) return;
  await trx
    .updateTable('devices')
    .set((eb) => ({ rejections: eb('rejections', '+', 1) }))
    .where('token', 'in', tokens)
    .where('verified', '=', 0)
    .execute();
  await trx
    .deleteFrom('devices')
    .where('token', 'in', tokens)
    .where('rejections', '>=', MAX_REJECTIONS)
    .execute();
}

async function devicesToDrop(db: Reader, now: number) {
  const devices = db.selectFrom('devices').select(['token', 'updatedAt']).limit(DROPPED_AT_ONCE);
  const unused = await devices.where('updatedAt', '<', toInstant(now - UNUSED_FOR)).execute();
  if (unused.length > 0) return unused;
  return devices
    .where('verified', '=', 0)
    .where('userId', 'is', null)
    .orderBy('updatedAt', 'desc')
    .offset(MAX_UNVERIFIED)
    .execute();
}

export const dropSurplusDevices: Job = {
  name: 'drop unused and surplus devices',
  everyMs: 10_000,
  async run({ read, writer }, stopping) {
    while (!stopping?.aborted) {
      const devices = await read(devicesToDrop);
      const newest = devices
        .map(({ updatedAt }) => updatedAt)
        .sort()
        .at(-1);
      if (!newest) return;
      const tokens = devices.map(({ token }) => token);
      await writer.run((trx) =>
        trx
          .deleteFrom('devices')
          .where('token', 'in', tokens)
          // One that has registered again since the read stays.
          .where('updatedAt', '<=', newest)
          .execute(),
      );
    }
  },
};
