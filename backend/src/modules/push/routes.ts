import { getPushReach, registerDevice, sendPush } from '@fitness/contract';
import { DAY, toInstant } from '@fitness/time';
import type { Module } from '../../server/context';
import { checkDeviceToken } from './device-token';
import { countFollowers, registerDevices, servedPlatforms } from './devices';
import { pushJobs } from './jobs';
import { queuePushes } from './outbox';

export const push: Module = {
  routes(routes, { writer, integrations }) {
    const platforms = servedPlatforms(integrations);

    routes.add(registerDevice, ({ body, caller }) => {
      const platform = checkDeviceToken(body, integrations.push);
      const registration = { ...body, platform, member: caller };
      return caller
        ? writer.submit(registerDevices, registration)
        : writer.submitForVisitor(registerDevices, registration);
    });

    routes.add(getPushReach, async ({ db, query }) => ({
      devices: await countFollowers(db, query.topic, platforms),
    }));

    routes.staffWrite(sendPush, async ({ trx, now, body }) => {
      await queuePushes(trx, [{ ...body, path: '/', expiresAt: toInstant(now + DAY) }], now);
      return {
        response: { devices: await countFollowers(trx, body.topic, platforms) },
        log: { action: 'Sent a push message', target: body.title, after: body },
      };
    });
  },
  jobs: pushJobs,
};
