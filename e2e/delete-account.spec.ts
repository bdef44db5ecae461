import type { Page } from '@playwright/test';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

async function expectForgotten(page: Page): Promise<void> {
  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect(page).toHaveURL('/account');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/fbm_|Zofia/);
}

test('deleting warns of the membership, asks first, and hands the space on', async ({
  page,
  centre,
}) => {
  const [member, waiter] = [await centre.addMember('Zofia Nowak'), await centre.addMember('Cian')];
  const session = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z', capacity: 1 });
  await member.book(session);
  await waiter.book(session);
  await openAs(page, member, '/account');
  await page.getByRole('link', { name: 'Delete account' }).click();
  await expect(page.getByText('You will lose your membership')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Keep my account' }).click();
  expect(await member.bookings()).toHaveLength(1);

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expectForgotten(page);
  await expect(member.bookings()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await waiter.bookings()).toMatchObject([{ status: 'booked' }]);
});

test('a failed deletion says so, and one whose response is lost still ends as deleted', async ({
  page,
  centre,
}) => {
  await openAs(page, await centre.addMember('Zofia Nowak'), '/delete-account');
  const deletion = { method: 'DELETE', path: '/api/me', times: 1 };
  await centre.fail({ ...deletion, fault: '500' });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Couldn’t confirm the deletion')).toBeVisible();

  await centre.fail({ ...deletion, fault: 'lost-answer' });
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expectForgotten(page);
});
