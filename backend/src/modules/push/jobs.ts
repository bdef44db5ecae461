import { devicePlatform } from '@fitness/contract';
import { MINUTE, toInstant } from '@fitness/time';
import type { PushSender, SendResult } from '../../integrations/push';
import type { Context, Job } from '../../server/context';
import { addressPage } from './addressing';
import {
  type Attempt,
  claimDeliveries,
  dueDeliveries,
  recordAttempts,
  type SendQueue,
} from './deliveries';
import { dropSurplusDevices } from './device-limits';

// Each step looks first without the lock, so that an idle centre writes nothing.

function logFailures({ log }: Context, { platform }: SendQueue, attempts: Attempt[]): void {
  const failures = attempts.flatMap((attempt) =>
    'reason' in attempt ? `${attempt.outcome}: ${attempt.reason}` : [],
  );
  if (failures.length === 0) return;
  log.warn({ platform, count: failures.length, reasons: [...new Set(failures)] }, 'pushes failed');
}

type Progress = 'idle' | 'moving' | 'failing';

async function sendBatch(
  context: Context,
  queue: SendQueue,
  sender: PushSender,
): Promise<Progress> {
  const { read, writer, clock } = context;
  if ((await read((db, now) => dueDeliveries(db, queue, now))).length === 0) return 'idle';
  const claims = await writer.run((trx, at) => claimDeliveries(trx, queue, at));
  if (claims.length === 0) return 'moving';

  const attempts = await Promise.all(
    claims.map(async (claim) => ({
      ...claim,
      ...(await sender
        .send(claim.push, clock())
        .catch((error: Error): SendResult => ({ outcome: 'retry', reason: error.message }))),
    })),
  );
  logFailures(context, queue, attempts);
  await writer.run((trx, at) => recordAttempts(trx, attempts, at));
  return attempts.every(({ outcome }) => outcome === 'retry') ? 'failing' : 'moving';
}

function sendJob(queue: SendQueue): Job {
  return {
    name: `send ${queue.lane} pushes to ${queue.platform} devices`,
    everyMs: 1000,
    async run(context, stopping) {
      const sender = context.integrations.push?.[queue.platform];
      if (!sender) return;
      while (!stopping?.aborted) {
        const addressed = await addressPage(context, queue.lane);
        const progress = await sendBatch(context, queue, sender);
        // A service that is down is offered one batch a second.
        if (progress === 'failing' || (progress === 'idle' && !addressed)) return;
      }
    },
  };
}

const dropExpired: Job = {
  name: 'drop expired pushes',
  everyMs: MINUTE,
  async run({ read, writer, clock }) {
    const instant = toInstant(clock());
    const expired = await read((db) =>
      db
        .selectFrom('outbox')
        .select('id')
        .where('expiresAt', '<=', instant)
        .limit(1)
        .executeTakeFirst(),
    );
    if (!expired) return;
    await writer.run((trx) => trx.deleteFrom('outbox').where('expiresAt', '<=', instant).execute());
  },
};

/** A job for each service and lane, so that none waits for another. */
export const pushJobs: Job[] = [
  ...devicePlatform.options.flatMap((platform) => [
    sendJob({ platform, lane: 'personal' }),
    sendJob({ platform, lane: 'broadcast' }),
  ]),
  dropExpired,
  dropSurplusDevices,
];
