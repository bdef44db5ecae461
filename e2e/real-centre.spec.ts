import { launchServer } from '@fitness/fake-centre';
import type { Page } from '@playwright/test';
import { test as base, expect, expectAccessible } from './support/fixtures';
import { giveDetails } from './support/joining';

/** A server with no demo part, whose Apple and payment provider are local stand-ins. */
const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  baseURL: async ({}, use) => {
    const server = await launchServer('real-server');
    await use(server.url);
    await server.stop();
  },
});

const press = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).click();

test.use({ serviceWorkers: 'allow' });

test('a visitor signs in with Apple, comes back to the form, and pays on the gateway’s page', async ({
  page,
}) => {
  await page.goto('/memberships?then=/classes');
  await press(page, 'Join Monthly');
  await press(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Sign in with Apple');
  await press(page, 'Continue');

  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Siobhán O’Neill');
  await expect(page.getByLabel('Test card')).toBeHidden();
  await giveDetails(page);
  await press(page, 'Pay €25 by card');
  await expect(page.getByText('Awaiting payment')).toBeVisible();

  await page.reload();
  const opened = page.waitForEvent('popup');
  await press(page, 'Open payment page');
  await press(await opened, 'Pay now');
  await expect(page.getByRole('heading', { name: 'You’re a member' })).toBeVisible();
  await press(page, 'Back to the class');
  await expect(page).toHaveURL('/classes');
});

test('cancelling at Apple leaves a visitor, who can try again and still comes back', async ({
  page,
}) => {
  await page.goto('/delete-account');
  await press(page, 'Sign in');
  await press(page, 'Sign in with Apple');
  await press(page, 'Cancel');
  await expect(page.getByText('Sign-in cancelled')).toBeVisible();

  await press(page, 'Sign in with Apple');
  await press(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
});

test('a sign-in that one tab began cannot be finished in another', async ({ page, context }) => {
  await page.goto('/sign-in');
  await press(page, 'Sign in with Apple');
  await page.waitForURL(/auth\/authorize/);

  const other = await context.newPage();
  await other.goto(page.url());
  await press(other, 'Continue');
  await expect(other.getByText('was begun somewhere else')).toBeVisible();

  await press(other, 'Try again');
  await press(other, 'Continue');
  await expect(other.getByText('Siobhán O’Neill')).toBeVisible();
});
