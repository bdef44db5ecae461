import { HttpError } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import { recordChange } from '../../db/changes';
import type { Transaction } from '../../db/tables';
import type { AppleEvent } from '../../integrations/apple-identity';
import type { Context } from '../../server/context';
import { endAllSignIns } from './tokens';

/** Both spellings are in use. */
const ACCOUNT_DELETED = ['account-delete', 'account-deleted'];

/** The member's bookings and membership stay: they are with the centre, not with Apple. */
async function endAppleSignIns(trx: Transaction, event: AppleEvent, now: number): Promise<void> {
  const user = await trx
    .selectFrom('users')
    .select('id')
    .where('appleSub', '=', event.sub)
    .executeTakeFirst();
  if (!user) return;

  // A notification that comes late, or twice, leaves a sign-in made since.
  await trx
    .deleteFrom('signIns')
    .where('userId', '=', user.id)
    .where('createdAt', '<=', toInstant(event.sentAt))
    .execute();
  const remaining = trx.selectFrom('signIns').select('tokenHash').where('userId', '=', user.id);
  await trx
    .deleteFrom('devices')
    .where('userId', '=', user.id)
    .where('tokenHash', 'not in', remaining)
    .execute();
  if (await remaining.executeTakeFirst()) {
    await recordChange(trx, { account: [user.id] }, now);
  } else {
    await endAllSignIns(trx, user.id, now);
    await trx.deleteFrom('appleGrants').where('userId', '=', user.id).execute();
  }
  if (ACCOUNT_DELETED.includes(event.type)) {
    await trx.updateTable('users').set({ appleSub: null }).where('id', '=', user.id).execute();
  }
}

/** Signs out a member who has stopped using Apple with this app. Events about e-mail are ignored. */
export async function handleAppleNotification(context: Context, payload: string): Promise<void> {
  const { verifyAppleEvent } = context.integrations;
  if (!verifyAppleEvent) throw new HttpError('unavailable', 'Sign in with Apple is not set up');
  const event = await verifyAppleEvent(payload, context.clock());
  if (event.type === 'consent-revoked' || ACCOUNT_DELETED.includes(event.type)) {
    await context.writer.run((trx, now) => endAppleSignIns(trx, event, now));
  }
}
