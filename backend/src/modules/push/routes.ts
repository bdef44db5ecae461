import { type BroadcastTopic, getPushReach, registerDevice, sendPush } from '@fitness/contract';
import { DAY, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import type { Module } from '../../server/module';
import { checkDeviceToken } from './device-token';
import { countFollowers, registerDevices, servedPlatforms } from './devices';
import { pushJobs } from './jobs';
import { queuePushes } from './outbox';

export const push: Module = {
  routes(routes, { writer, integrations }) {
    const platforms = servedPlatforms(integrations);

    const reachOf = async (db: Reader, topic: BroadcastTopic) => ({
      devices: await countFollowers(db, topic, platforms),
      pushEnabled: platforms.length > 0,
    });

    routes.add(registerDevice, ({ body, caller }) => {
      const platform = checkDeviceToken(body, integrations.push);
      const registration = { ...body, platform, member: caller };
      return caller
        ? writer.submit(registerDevices, registration)
        : writer.submitForVisitor(registerDevices, registration);
    });

    routes.add(getPushReach, ({ db, query }) => reachOf(db, query.topic));

    routes.staffWrite(sendPush, async ({ trx, now, body }) => {
      await queuePushes(
        trx,
        [{ ...body, path: '/', urgent: 1, expiresAt: toInstant(now + DAY) }],
        now,
      );
      return {
        response: await reachOf(trx, body.topic),
        log: { action: 'Sent a push message', target: body.title, after: body },
      };
    });
  },
  jobs: pushJobs,
};
