import { addDays, inDublin } from '@fitness/time';
import { newId } from '../src/lib/ids';
import { signInAppleUser } from '../src/modules/accounts/sign-in';

/** Gives a member a membership that runs for `days` more days, with no payment and no promotion. */
async function grantMembership(trx, userId, now, days = 365) {
  const type = { name: 'Test', priceCents: 100 };
  await trx
    .insertInto('membershipTypes')
    .values({ id: 'test', ...type, period: 'year', benefits: '[]', active: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const startDate = inDublin(now).date;
  await trx
    .insertInto('memberships')
    .values({
      id: newId(),
      userId,
      membershipTypeId: 'test',
      ...type,
      status: 'active',
      startDate,
      endDate: addDays(startDate, days),
    })
    .execute();
}

/** A signed-in member, as `{ token, user }`. */
export async function addMember(
  trx,
  now,
  { name = 'Test Member', paidUp = true, awaitingPayment, days } = {},
) {
  const member = await signInAppleUser(
    trx,
    { appleSub: `test.${newId()}`, name, email: null },
    now,
  );
  if (paidUp || awaitingPayment) await grantMembership(trx, member.user.id, now, days);
  if (awaitingPayment) {
    await trx
      .updateTable('memberships')
      .set({ status: 'pending', startDate: null, endDate: null })
      .where('userId', '=', member.user.id)
      .execute();
  }
  return member;
}
