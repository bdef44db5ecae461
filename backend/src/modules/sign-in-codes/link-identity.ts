import { type CodePreview, HttpError, type User } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import { recordChange } from '../../db/changes';
import type { Reader, Transaction } from '../../db/tables';
import { deleteMember } from '../accounts/delete-account';
import { memberById } from '../member-index/lookup';
import { indexMembers } from '../member-index/terms';
import type { CodeRow } from './codes';

/** An attempt to join that failed or was withdrawn is no membership. */
async function hasHistory(db: Reader, userId: string): Promise<boolean> {
  const membership = await db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'not in', ['failed', 'withdrawn'])
    .limit(1)
    .executeTakeFirst();
  const booking = await db
    .selectFrom('bookings')
    .select('id')
    .where('userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  return !!(membership ?? booking);
}

export async function preview(db: Reader, code: CodeRow, callerId: string): Promise<CodePreview> {
  const { name, appleSub } = await memberById(db, code.userId);
  if (code.userId === callerId) return { name, offer: 'own' };
  const canLink =
    code.kind === 'staff' &&
    appleSub === null &&
    (await memberById(db, callerId)).appleSub !== null &&
    !(await hasHistory(db, callerId));
  return { name, offer: canLink ? 'link' : 'switch' };
}

/** Moves the caller's Apple identity, sign-ins and devices to the code's record, and deletes the rest. */
export async function linkIdentity(
  trx: Transaction,
  now: number,
  code: CodeRow,
  callerId: string,
): Promise<User> {
  if ((await preview(trx, code, callerId)).offer !== 'link') {
    throw new HttpError('link_not_allowed');
  }
  const { userId } = code;
  const [apple, record] = [await memberById(trx, callerId), await memberById(trx, userId)];
  for (const table of ['signIns', 'devices', 'appleGrants'] as const) {
    await trx.updateTable(table).set({ userId }).where('userId', '=', callerId).execute();
  }
  await trx
    .updateTable('activityWeeks')
    .set({ userId })
    .where('userId', '=', callerId)
    .where('weekStart', 'not in', (eb) =>
      eb.selectFrom('activityWeeks').select('weekStart').where('userId', '=', userId),
    )
    .execute();
  await deleteMember(trx, callerId, now);
  await trx.deleteFrom('signInCodes').where('codeHash', '=', code.codeHash).execute();

  const user = await trx
    .updateTable('users')
    .set({
      appleSub: apple.appleSub,
      name: record.name ?? apple.name,
      email: record.email ?? apple.email,
      activityWithdrawnAt: apple.activityWithdrawnAt ?? record.activityWithdrawnAt,
      firstSignInAt: record.firstSignInAt ?? toInstant(now),
    })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexMembers(trx, [user]);
  await recordChange(trx, { account: [userId] }, now);
  return user;
}
