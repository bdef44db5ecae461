import type { Locator, Page } from '@playwright/test';

export const TONIGHT = '2027-03-01T18:00:00Z';
export const TOMORROW = '2027-03-02T18:00:00Z';

export function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** These exact words, on the screen that is in front. */
export function words(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** A class's card in a list. */
export function row(page: Page, name: string): Locator {
  return page.getByRole('link', { name });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** From a tab, by way of Account. */
export async function openMyBookings(page: Page): Promise<void> {
  await openTab(page, 'Account');
  await page.getByRole('link', { name: 'My bookings' }).click();
}
