import { expect, expectAccessible, openAs, test } from './support/fixtures';

test('the five tabs open, and the demo is marked as a sample', async ({ page, centre }) => {
  await openAs(page, await centre.addMember(), '/');
  const bar = page.getByRole('tablist', { name: 'Sections' });
  for (const name of ['Classes', 'Swim', 'Centre', 'Account', 'Home']) {
    await bar.getByRole('tab', { name }).click();
    await expect(bar.getByRole('tab', { selected: true })).toHaveText(name);
    await expect(page.getByRole('main').getByText('Sample centre', { exact: true })).toBeVisible();
    await expectAccessible(page);
  }
});

test('a link to nowhere offers a way back', async ({ page }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
