import { MINUTE, toInstant } from '@fitness/time';
import type { Transaction } from '../../db/tables';
import type { Authorization, Grant } from '../../integrations/apple-grants';
import { newId } from '../../lib/ids';
import type { Context, Job } from '../../server/context';

/** The wait doubles from a minute, so the last comes after about a day and a half. */
const MAX_ATTEMPTS = 12;
const BATCH_SIZE = 20;

/** The code lasts five minutes, so it is exchanged now. A failure never stops the sign-in. */
export async function obtainGrant(
  { integrations, clock, log }: Context,
  authorization: Authorization,
): Promise<Grant | undefined> {
  try {
    return await integrations.appleGrants?.exchange(authorization, clock());
  } catch (error) {
    log.warn({ cause: String(error) }, 'could not exchange Apple’s authorization code');
    return undefined;
  }
}

export async function saveGrant(trx: Transaction, userId: string, grant: Grant): Promise<void> {
  await trx
    .insertInto('appleGrants')
    .values({ id: newId(), userId, ...grant })
    .onConflict((conflict) => conflict.columns(['userId', 'clientId']).doUpdateSet(grant))
    .execute();
}

/** A deletion leaves its grants behind with no owner, and so never waits for Apple. */
export const revokeGrants: Job = {
  name: 'revoke deleted accounts’ Apple grants',
  everyMs: 5000,
  async run({ read, writer, integrations: { appleGrants }, clock, log }) {
    if (!appleGrants) return;
    const due = await read((db, now) =>
      db
        .selectFrom('appleGrants')
        .selectAll()
        .where('userId', 'is', null)
        .where('retryAt', '<=', toInstant(now))
        .limit(BATCH_SIZE)
        .execute(),
    );

    await Promise.all(
      due.map(async (grant) => {
        const attempts = grant.attempts + 1;
        let isDone = true;
        try {
          await appleGrants.revoke(grant, clock());
        } catch (error) {
          log.warn({ attempts, cause: String(error) }, 'could not revoke an Apple grant');
          isDone = attempts >= MAX_ATTEMPTS;
        }
        await writer.run(async (trx, at) => {
          const retryAt = toInstant(at + MINUTE * 2 ** grant.attempts);
          await (isDone
            ? trx.deleteFrom('appleGrants').where('id', '=', grant.id)
            : trx.updateTable('appleGrants').set({ attempts, retryAt }).where('id', '=', grant.id)
          ).execute();
        });
      }),
    );
  },
};
