import {
  addMember,
  addMembershipType,
  getAccount,
  getSignIns,
  grantMembership,
  issueSignInCode,
} from '@fitness/contract';
import type { FakeCentre } from '@fitness/fake-centre';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string): Locator =>
  page.getByText(text).filter({ visible: true }).first();

/** A member whom the centre knows, with a membership and a code. */
async function knownMember({ staff }: FakeCentre) {
  const { member } = await staff(addMember, { body: { name: 'Síle Ní Bhriain' } });
  const { membershipType } = await staff(addMembershipType, {
    body: { name: 'Student levy', priceCents: 0, period: 'year', benefits: [], active: false },
  });
  await staff(grantMembership, { params: member, body: { membershipTypeId: membershipType.id } });
  return { member, ...(await staff(issueSignInCode, { params: member })) };
}

test('a link signs in only on a press, outlasts a lost response, and leads to a second device', async ({
  page,
  browser,
  centre,
}) => {
  const { member, link } = await knownMember(centre);
  await page.goto(link);
  await expect(shown(page, 'Your link has filled in the code')).toBeVisible();
  await expectAccessible(page);
  expect((await centre.staff(getSignIns, { params: member })).signIns).toBe(0);

  await centre.fail({ path: '/api/auth/code', fault: 'lost-answer', times: 1 });
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Couldn’t check the code')).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Student levy')).toBeVisible();
  await expect(page).toHaveURL('/account');

  await button(page, 'Sign out').click();
  await expect(shown(page, 'You’ll need a new code to get back in')).toBeVisible();
  await button(page, 'Stay signed in').click();
  await page.getByRole('link', { name: 'Sign in another device' }).click();
  await button(page, 'Make a code').click();
  const code = await page.getByText(/^(\w{4}-){3}\w{4}$/).innerText();
  await expectAccessible(page);

  const laptop = await browser.newPage();
  const session = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z' });
  await laptop.goto(`${centre.url}/class/${session.id}`);
  await button(laptop, 'Book').click();
  await button(laptop, 'I have a code').click();
  const field = laptop.getByRole('textbox', { name: 'Sign-in code' });
  await field.fill('not it');
  await field.press('Enter');
  await expect(field).toHaveAccessibleDescription(/wrong, has expired or has been used/);
  await field.fill(code.toLowerCase());
  await field.press('Enter');
  await button(laptop, 'Book').click();
  await expect(shown(laptop, 'You have a space')).toBeVisible();
  await laptop.close();
});

test('a code joins a new Apple account to the record that it names', async ({ page, centre }) => {
  const { member, code } = await knownMember(centre);
  const apple = await centre.addMember('Shee', { paidUp: false });
  await openAs(page, apple, '/account');
  await button(page, 'Already a member? Enter your code').click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
  await button(page, 'Continue').click();
  await expect(shown(page, 'Are you Síle Ní Bhriain?')).toBeVisible();
  await button(page, 'Yes, join them').click();

  await expect(shown(page, 'Student levy')).toBeVisible();
  expect((await apple.call(getAccount)).user).toMatchObject({
    id: member.id,
    appleSub: apple.user.appleSub,
  });
});

test('a member with a membership is offered a switch, which ends their old sign-in', async ({
  page,
  centre,
}) => {
  const { link } = await knownMember(centre);
  const aoife = await centre.addMember();
  await openAs(page, aoife, link);
  await button(page, 'Continue').click();
  await button(page, 'Switch account').click();
  await expect(shown(page, 'Student levy')).toBeVisible();
  await expect
    .poll(async () => (await centre.staff(getSignIns, { params: aoife.user })).signIns)
    .toBe(0);
});
