import { addNewsItem, addOffer, cancelBooking, getConfig, getPushReach } from '@fitness/contract';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

test('check 4: a waiting member is booked and gets a push, which opens the class', async ({
  page,
  centre,
}) => {
  const spin = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z', capacity: 1 });
  const first = await centre.addMember('Ciara Walsh');
  const { id } = await first.book(spin);
  await openAs(page, await centre.addMember(), `/class/${spin.id}`);
  const registered = page.waitForResponse('**/api/me/device-token');
  await page.getByRole('button', { name: 'Join waitlist' }).click();
  await registered;
  await page.goto('/bookings');
  await expect(
    page
      .getByRole('main')
      .getByText(/waitlist/i)
      .first(),
  ).toBeVisible();

  await first.call(cancelBooking, { params: { id } });

  const push = page.getByRole('alert').getByText('You’re in: Spin');
  await push.click();
  await expect(page).toHaveURL(`/class/${spin.id}`);
  await expect(page.getByText('You have a space')).toBeVisible();
});

test('check 9: with Offers off, an offer is on Home but is not pushed', async ({
  page,
  centre,
  browser,
  baseURL,
}) => {
  const follower = await browser.newPage({ baseURL });
  for (const [device, name] of [
    [page, 'News'],
    [follower, 'Offers'],
  ] as const) {
    await device.goto('/notifications');
    const registered = device.waitForResponse('**/api/me/device-token');
    await device.getByRole('switch', { name }).click();
    await registered;
  }
  await expect(page.getByRole('switch', { name: 'Offers' })).not.toBeChecked();
  await expectAccessible(page);
  expect(await centre.staff(getPushReach, { query: { topic: 'offers' } })).toEqual({
    devices: 1,
    pushEnabled: true,
  });

  const pushed: string[] = [];
  await page.route('**/api/demo/pushes', async (route) => {
    const response = await route.fetch();
    const { messages }: { messages: { title: string }[] } = await response.json();
    pushed.push(...messages.map(({ title }) => title));
    await route.fulfill({ response });
  });
  const dates = { validFrom: '2027-03-01', validTo: '2027-03-31' };
  await centre.staff(addOffer, { body: { title: 'Bring a friend', body: 'Free.', ...dates } });
  await expect(follower.getByRole('alert').getByText('Bring a friend')).toBeVisible();
  await follower.close();
  // The offer's push has gone out, so it would reach this device before the news does.
  await centre.staff(addNewsItem, { body: { kind: 'news', title: 'New sauna', body: 'Open.' } });
  await expect(page.getByRole('alert').getByText('New sauna')).toBeVisible();
  expect(pushed).toEqual(['New sauna']);
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await page.goto('/');
  await expect(page.getByRole('main').getByText('Bring a friend')).toBeVisible();
});

test('a real centre’s web app says that notifications need the phone app', async ({
  page,
  centre,
}) => {
  const config = await centre.staff(getConfig);
  await page.route('**/api/config', (route) => route.fulfill({ json: { ...config, demo: false } }));
  await page.goto('/notifications');
  await expect(page.getByText('Notifications need the phone app')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});
