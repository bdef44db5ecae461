import type { Page } from '@playwright/test';

/** Fills in the join form. */
export async function giveDetails(
  page: Page,
  born = '4/3/2005',
  phone = '087 123 4567',
): Promise<void> {
  await page.getByRole('textbox', { name: 'Date of birth' }).fill(born);
  await page.getByRole('textbox', { name: 'Phone' }).fill(phone);
}
