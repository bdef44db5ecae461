import type { DevicePlatform } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { Insertable, Selectable } from 'kysely';
import { flag, type Lane, type Reader, type Tables, type Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { newId } from '../../lib/ids';
import type { Context } from '../../server/context';
import { acceptsPush, servedPlatforms } from './devices';
import { deleteDelivered } from './outbox';

/** Bounds a transaction, and so how long a booking can wait behind one. */
export const PAGE = 250;

type Queued = Selectable<Tables['outbox']>;
type Address = Pick<Insertable<Tables['deliveries']>, 'pushId' | 'token' | 'platform'>;
type Addresser = (
  trx: Transaction,
  pushes: Queued[],
  platforms: DevicePlatform[],
) => Promise<Address[]>;

function unaddressed(db: Reader, lane: Lane, now: number): Promise<Queued[]> {
  return db
    .selectFrom('outbox')
    .selectAll()
    .where('addressed', '=', 0)
    .where('sendAt', '<=', toInstant(now))
    .where('expiresAt', '>', toInstant(now))
    .where('userId', lane === 'personal' ? 'is not' : 'is', null)
    .$if(lane === 'broadcast', (query) => query.orderBy('urgent', 'desc'))
    .orderBy('sendAt')
    .orderBy('id')
    .limit(lane === 'personal' ? PAGE : 1)
    .execute();
}

const toMembers: Addresser = async (trx, pushes, platforms) => {
  const ids = pushes.map(({ id }) => id);
  const userIds = pushes.map(({ userId }) => userId);
  const devices = await trx
    .selectFrom('devices')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('platform', 'in', platforms)
    .execute();
  await trx.updateTable('outbox').set({ addressed: 1 }).where('id', 'in', ids).execute();
  return pushes.flatMap((push) =>
    devices
      .filter((device) => acceptsPush(device, push))
      .map(({ token, platform }) => ({ pushId: push.id, token, platform })),
  );
};

const toNextPage: Addresser = async (trx, [push], platforms) => {
  if (!push) return [];
  const devices = await trx
    .selectFrom('devices')
    .selectAll()
    .where('token', '>', push.addressedTo)
    .orderBy('token')
    .limit(PAGE)
    .execute();
  await trx
    .updateTable('outbox')
    .set({ addressedTo: devices.at(-1)?.token, addressed: flag(devices.length < PAGE) })
    .where('id', '=', push.id)
    .execute();
  return devices
    .filter((device) => platforms.includes(device.platform) && acceptsPush(device, push))
    .map(({ token, platform }) => ({ pushId: push.id, token, platform }));
};

/** Turns a page of the outbox into a delivery for each device. Says whether there was any work. */
export async function addressPage(context: Context, lane: Lane): Promise<boolean> {
  const { read, writer, integrations } = context;
  if ((await read((db, now) => unaddressed(db, lane, now))).length === 0) return false;
  return writer.run(async (trx, at) => {
    const pushes = await unaddressed(trx, lane, at);
    if (pushes.length === 0) return false;
    const address = lane === 'personal' ? toMembers : toNextPage;
    const addresses = await address(trx, pushes, servedPlatforms(integrations));
    // Deliveries go in order of `dueAt`, so an urgent broadcast's are made the longest overdue.
    const dueAt = toInstant(pushes[0]?.urgent ? 0 : at);
    const rows = addresses.map((to) => ({ id: newId(), ...to, lane, dueAt }));
    for (const some of chunks(rows)) await trx.insertInto('deliveries').values(some).execute();
    await deleteDelivered(
      trx,
      pushes.map(({ id }) => id),
    );
    return true;
  });
}
