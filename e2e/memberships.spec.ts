import {
  addMembershipType,
  editMembershipType,
  getAccount,
  grantMembership,
} from '@fitness/contract';
import type { FakeCentre } from '@fitness/fake-centre';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, openAs, test } from './support/fixtures';
import { giveDetails } from './support/joining';

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string): Locator => page.getByRole('main').getByText(text);

async function newcomer(centre: FakeCentre) {
  const { membershipType } = await centre.staff(addMembershipType, {
    body: { name: 'Monthly', priceCents: 2500, period: 'month', benefits: ['Gym and pool'] },
  });
  return { type: membershipType, member: await centre.addMember('Mei Lin', { paidUp: false }) };
}

test('check 8: a monthly membership paid by test card is active, and ends one month later', async ({
  page,
  centre,
}) => {
  const { member } = await newcomer(centre);
  await openAs(page, member, '/account');
  await button(page, 'See memberships').click();
  await expect(shown(page, 'Gym and pool')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Join Monthly').click();
  await giveDetails(page);
  await expect(shown(page, '4 March 2005')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pay €25').click();

  await expect(page.getByRole('heading', { name: 'You’re a member' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByRole('tab', { name: 'Account', selected: true })).toBeVisible();
  await expect(shown(page, 'Valid until 1 April 2027')).toBeVisible();
  expect(await member.call(getAccount)).toMatchObject({
    user: { dateOfBirth: '2005-03-04', phone: '+353871234567' },
    membership: { status: 'active', startDate: '2027-03-01', endDate: '2027-04-01' },
  });

  await page.getByRole('link', { name: 'Memberships' }).click();
  await expect(shown(page, 'Your membership')).toBeVisible();
  await expect(button(page, 'Join Monthly')).toBeHidden();
});

test('"Join a membership to book" leads through a declined card and back to the class', async ({
  page,
  centre,
}) => {
  const { member } = await newcomer(centre);
  const session = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z' });
  await openAs(page, member, `/class/${session.id}`);
  await button(page, 'Join a membership to book').click();
  await button(page, 'Join Monthly').click();
  await giveDetails(page);
  await page.getByRole('tab', { name: 'Declines' }).click();
  await button(page, 'Pay €25').click();
  await expect(shown(page, 'The test card was declined')).toBeVisible();

  await page.getByRole('tab', { name: 'Approves' }).click();
  await button(page, 'Pay €25').click();
  await button(page, 'Back to the class').click();
  await button(page, 'Book').click();
  await expect.poll(member.bookings).toMatchObject([{ sessionId: session.id, status: 'booked' }]);
});

test('each problem is shown at its field, and what was typed outlasts a look back', async ({
  page,
  centre,
}) => {
  await openAs(page, (await newcomer(centre)).member, '/memberships');
  await button(page, 'Join Monthly').click();
  const born = page.getByRole('textbox', { name: 'Date of birth' });
  const phone = page.getByRole('textbox', { name: 'Phone' });

  await giveDetails(page, '03/25/2005', '555 0100');
  await button(page, 'Pay €25').click();
  await expect(born).toHaveAccessibleDescription(/Put the day before the month/);
  await expect(born).toBeFocused();
  await born.fill('25 Mar 2005');
  await button(page, 'Pay €25').click();
  await expect(phone).toHaveAccessibleDescription(/Start with the area code/);

  await button(page, 'Back').click();
  await button(page, 'Join Monthly').click();
  await expect(born).toHaveValue('25 Mar 2005');
});

test('a failure offers a retry, and a lost response is found to have succeeded', async ({
  page,
  centre,
}) => {
  const { member, type } = await newcomer(centre);
  await openAs(page, member, `/join/${type.id}`);
  await giveDetails(page);
  const join = { method: 'POST', path: '/api/memberships/join', times: 1 };
  await centre.fail({ ...join, fault: '500' });
  await button(page, 'Pay €25').click();
  await expect(shown(page, 'Couldn’t confirm your membership')).toBeVisible();

  await centre.fail({ ...join, fault: 'lost-answer' });
  await button(page, 'Pay €25').click();
  await expect(shown(page, 'Valid until 1 April 2027')).toBeVisible();
});

test('a price that has risen is shown before anything is charged', async ({ page, centre }) => {
  const { member, type } = await newcomer(centre);
  await openAs(page, member, `/join/${type.id}`);
  await giveDetails(page);
  await centre.staff(editMembershipType, { params: { id: type.id }, body: { priceCents: 2750 } });
  await button(page, 'Pay €25').click();

  await expect(shown(page, 'The price is now €27.50. Nothing was charged')).toBeVisible();
  await expect(button(page, 'Pay €27.50')).toBeVisible();
  expect((await member.call(getAccount)).membership).toBeNull();
});

test('a waitlist promises nothing past the membership’s end, until the member renews', async ({
  page,
  centre,
}) => {
  const { member, type } = await newcomer(centre);
  await centre.staff(grantMembership, {
    params: member.user,
    body: { membershipTypeId: type.id, endDate: '2027-03-03' },
  });
  const session = await centre.addClass({ startsAt: '2027-03-05T18:00:00Z', capacity: 1 });
  await centre.fill(session, 1);
  await member.book(session);

  await openAs(page, member, `/class/${session.id}`);
  await expect(shown(page, 'ends on 3 March 2027, before this class')).toBeVisible();
  await expect(shown(page, 'by the end of Wed 3 Mar, when your membership ends')).toBeVisible();
  await button(page, 'Renew').click();
  await button(page, 'Renew with Monthly').click();
  await expect(shown(page, '4 April 2027')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pay €25').click();
  await expect(shown(page, 'Starts on 4 March 2027')).toBeVisible();

  await button(page, 'Back to the class').click();
  await expect(shown(page, 'you’re booked in automatically')).not.toContainText('membership ends');
  await expect(button(page, 'Renew')).toBeHidden();
});

test('a link cannot make the way back lead to another site', async ({ page, centre }) => {
  await openAs(page, await centre.addMember(), '/join/any?then=//127.0.0.1:1/elsewhere');
  await button(page, 'Done').click();
  await expect(page).toHaveURL('/account');
});
