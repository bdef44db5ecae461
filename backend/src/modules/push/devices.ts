import {
  type DevicePlatform,
  devicePlatform,
  HttpError,
  type Topic,
  topic,
} from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { Insertable, Selectable } from 'kysely';
import { flag, type Reader, type Tables } from '../../db/tables';
import type { Batch } from '../../db/writer';
import type { Integrations } from '../../integrations';
import { excludedColumns } from '../../lib/records';
import type { Member } from '../../server/callers';
import { trimMemberDevices } from './device-limits';

type Device = Selectable<Tables['devices']>;

interface Registration {
  token: string;
  platform: DevicePlatform;
  topics: Topic[];
  member: Member | undefined;
}

const CHANGES = excludedColumns('platform', 'userId', 'tokenHash', 'updatedAt', ...topic.options);

/** Every app registers as it opens, so registrations share transactions. */
export const registerDevices: Batch<Registration, undefined> = async (trx, registrations, now) => {
  // A sign-out that overtook the request must not be undone by it.
  const signIns = await trx
    .selectFrom('signIns')
    .select('tokenHash')
    .where(
      'tokenHash',
      'in',
      registrations.map(({ member }) => member?.tokenHash ?? ''),
    )
    .execute();
  const live = new Set(signIns.map(({ tokenHash }) => tokenHash));

  const latest = new Map<string, Insertable<Tables['devices']>>();
  const results = registrations.map(({ token, platform, topics, member }) => {
    if (member && !live.has(member.tokenHash)) return new HttpError('unauthorized');
    latest.set(token, {
      token,
      platform,
      userId: member?.id ?? null,
      tokenHash: member?.tokenHash ?? null,
      news: flag(topics.includes('news')),
      events: flag(topics.includes('events')),
      offers: flag(topics.includes('offers')),
      reminders: flag(topics.includes('reminders')),
      updatedAt: toInstant(now),
    });
    return undefined;
  });

  if (latest.size > 0) {
    await trx
      .insertInto('devices')
      .values([...latest.values()])
      .onConflict((conflict) => conflict.column('token').doUpdateSet(CHANGES))
      .execute();
    await trimMemberDevices(
      trx,
      [...latest.values()].flatMap(({ userId }) => userId ?? []),
    );
  }
  return results;
};

export function servedPlatforms({ push }: Integrations): DevicePlatform[] {
  return devicePlatform.options.filter((platform) => push?.[platform]);
}

export function acceptsPush(
  device: Pick<Device, Topic | 'userId'>,
  push: { userId: string | null; topic: Topic | null },
): boolean {
  return (!push.userId || push.userId === device.userId) && (!push.topic || !!device[push.topic]);
}

/** How many devices a broadcast would be sent to. */
export async function countFollowers(
  db: Reader,
  followed: Topic,
  platforms: DevicePlatform[],
): Promise<number> {
  if (platforms.length === 0) return 0;
  const { devices } = await db
    .selectFrom('devices')
    .select(({ fn }) => fn.countAll().as('devices'))
    .where(followed, '=', 1)
    .where('platform', 'in', platforms)
    .executeTakeFirstOrThrow();
  return Number(devices);
}
