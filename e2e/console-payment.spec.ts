import { addMembershipType, joinMembership, recordPayment } from '@fitness/contract';
import { DESKTOP, StaffConsole } from './support/console';
import { expect, test } from './support/fixtures';

test.use(DESKTOP);

test('the second desk to record one payment is told that it was not recorded', async ({
  page,
  centre,
}) => {
  // Without the demo's parts there is no gateway, so the payment waits for reception.
  await centre.reset({ realPush: true });
  const { membershipType } = await centre.staff(addMembershipType, {
    body: { name: 'Monthly', priceCents: 2500, period: 'month', benefits: [] },
  });
  const member = await centre.addMember('Aoife Byrne', { paidUp: false });
  const details = { name: 'Aoife Byrne', dateOfBirth: '2005-03-04', phone: '087 123 4567' };
  const { membership } = await member.call(joinMembership, {
    body: { membershipTypeId: membershipType.id, ...details },
  });

  const desk = await StaffConsole.open(page, centre.staffKey, `/members/${member.user.id}`);
  await desk.press('Record payment');
  await desk.dialog.getByLabel('Receipt reference').fill('Till 2');
  await centre.staff(recordPayment, {
    params: membership,
    body: { outcome: 'paid', paymentRef: 'Till 1' },
  });
  await desk.confirm('Record as paid');

  await expect(desk.main).toContainText('Till 1');
  await expect(desk.main).toContainText('Not recorded: receipt Till 2');
});
