import type { Page } from '@playwright/test';
import { button, openMyBookings, openTab, row, TOMORROW, TONIGHT, words } from './support/booking';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

const BANNER = /^Offline – last updated 09:0\d$/;

function cacheOf(page: Page): Promise<string | null> {
  return page.evaluate(() => localStorage.getItem('offline-cache'));
}

test.use({ serviceWorkers: 'allow' });

test('check 1: offline after a first launch that never left Home', async ({ page, centre }) => {
  const member = await centre.addMember();
  await centre.addClass({ startsAt: TONIGHT });
  await centre.addClass({ startsAt: '2027-03-14T10:00:00Z', name: 'Pilates' });
  await member.book(await centre.addClass({ startsAt: TOMORROW, name: 'Yoga' }));
  await openAs(page, member, '/');
  for (const saved of ['Pilates', '/me/bookings', 'Aoife Byrne']) {
    await expect.poll(() => cacheOf(page)).toContain(saved);
  }
  await page.evaluate(() => navigator.serviceWorker.ready);

  // The page is cut off along with the API.
  await centre.fail({ path: '/', fault: 'offline' });
  await page.reload();
  await openTab(page, 'Classes');
  await expect(words(page, BANNER)).toBeVisible();
  await expect(row(page, 'Spin')).toContainText('5 left');
  await expectAccessible(page);

  await openTab(page, 'Sun 14 March');
  await row(page, 'Pilates').click();
  await expect(words(page, 'All about Pilates.')).toBeVisible();
  await button(page, 'Back').click();
  await openMyBookings(page);
  await expect(page.getByRole('button', { name: /^Cancel: Yoga/ })).toBeDisabled();

  // A second launch: the failed refreshes must not have emptied the cache.
  await page.goto('/classes');
  await row(page, 'Spin').click();
  await expect(words(page, BANNER)).toBeVisible();
  await expect(button(page, 'Book')).toBeDisabled();
  await expectAccessible(page);

  await centre.mend();
  await expect(button(page, 'Book')).toBeEnabled();
  await expect(words(page, BANNER)).toBeHidden();
});

test('the cached timetable outlives midnight', async ({ page, centre }) => {
  await centre.addClass({ startsAt: TOMORROW });
  await page.goto('/classes');
  await expect.poll(() => cacheOf(page)).toContain('Spin');

  await centre.fail({ path: '/api', fault: 'offline' });
  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + 20 * 3_600_000);
  await page.goto('/classes');

  await expect(words(page, 'Tuesday 2 March')).toBeVisible();
  await expect(row(page, 'Spin')).toBeVisible();
  await expect(words(page, /^Offline – last updated 09:0\d on Mon 1 Mar$/)).toBeVisible();
  await openTab(page, 'Mon 15 March');
  await expect(words(page, 'This day isn’t saved')).toBeVisible();
});

test('a booking whose response is lost is found, and made once', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  const member = await centre.addMember();
  await openAs(page, member, `/class/${spin.id}`);
  await centre.fail({ path: '/api/bookings', fault: 'lost-answer' });

  await button(page, 'Book').dblclick();

  await expect(words(page, 'Booked')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeEnabled();
  await expect(words(page, /Couldn’t confirm|You are not booked/)).toBeHidden();
  expect(await member.bookings()).toMatchObject([{ status: 'booked' }]);
});

test('it says "Couldn’t confirm" only until it can tell', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  await openAs(page, await centre.addMember(), `/class/${spin.id}`);
  // The booking commits, and the connection goes before its response or any poll can tell of it.
  await page.route('**/api/bookings', async (route) => {
    await centre.fail({ method: 'GET', path: '/api', fault: 'offline' });
    await route.fetch();
    await route.abort();
  });

  await button(page, 'Book').click();
  await expect(words(page, 'Couldn’t confirm')).toBeVisible();
  await expect(words(page, 'Booked')).toBeHidden();
  await expectAccessible(page);

  await centre.mend();
  await expect(words(page, 'Booked')).toBeVisible();
  await expect(words(page, 'Couldn’t confirm')).toBeHidden();
});

test('a retry reuses its Idempotency-Key, and a new request does not', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  await openAs(page, await centre.addMember(), `/class/${spin.id}`);
  const keys: (string | undefined)[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/api/bookings')) keys.push(request.headers()['idempotency-key']);
  });
  await centre.fail({ path: '/api/bookings', fault: '500', times: 1 });

  await button(page, 'Book').click();
  await expect(words(page, 'You are not booked')).toBeVisible();
  await button(page, 'Book').click();
  await button(page, 'Cancel').click();
  await button(page, 'Cancel booking').click();
  await button(page, 'Book').click();
  await expect(words(page, 'Booked')).toBeVisible();

  expect(keys).toEqual([expect.any(String), keys[0], expect.any(String)]);
  expect(keys[2]).not.toBe(keys[0]);
  expect(await centre.reread(spin)).toMatchObject({ bookedCount: 1 });
});
