import { button, openMyBookings, openTab, row, TOMORROW, TONIGHT, words } from './support/booking';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

test('check 2: the last space is booked in three taps from launch', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, capacity: 2 });
  await centre.fill(spin, 1);
  await openAs(page, await centre.addMember(), '/');

  await openTab(page, 'Classes');
  await expect(row(page, 'Spin')).toHaveText(/18:00.*Spin.*Niamh Kelly.*1 left/);
  await expectAccessible(page);
  await row(page, 'Spin').click();
  await expectAccessible(page);
  await button(page, 'Book').click();

  await expect(words(page, 'Booked')).toBeVisible();
  await expect(words(page, 'Cancel by 16:00 today, or it is marked late.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(row(page, 'Spin')).toHaveText(/Booked.*Full/);
  await openMyBookings(page);
  await expect(row(page, 'Spin')).toHaveText(/Today, 18:00–18:45.*Booked/s);
  await expectAccessible(page);
  expect(await centre.reread(spin)).toMatchObject({ bookedCount: 2 });
});

test('a class can be opened and booked by keyboard', async ({ page, centre }) => {
  await centre.addClass({ startsAt: TONIGHT });
  await openAs(page, await centre.addMember(), '/classes');
  await row(page, 'Spin').press('Enter');
  await button(page, 'Book').press('Enter');
  await expect(words(page, 'You have a space')).toBeVisible();
});

test('checks 3 and 4: a member waits at position 1, and is promoted', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, capacity: 1 });
  const first = await centre.addMember('Tomás Okafor');
  const booking = await first.book(spin);
  await openAs(page, await centre.addMember(), `/class/${spin.id}`);

  await button(page, 'Join waitlist').click();
  await expect(words(page, 'Waitlist #1')).toBeVisible();
  await expect(button(page, 'Leave waitlist')).toBeEnabled();
  await expectAccessible(page);

  await first.cancel(booking);
  await expect(words(page, 'Booked')).toBeVisible();
  await expect(words(page, 'You have a space')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeEnabled();
});

test('check 5: a fourth booking is refused', async ({ page, centre }) => {
  const member = await centre.addMember();
  for (const day of ['02', '03', '04']) {
    await member.book(await centre.addClass({ startsAt: `2027-03-${day}T18:00:00Z` }));
  }
  const fourth = await centre.addClass({ startsAt: TONIGHT });
  await openAs(page, member, `/class/${fourth.id}`);

  await expect(words(page, 'You already hold 3 bookings')).toBeVisible();
  await button(page, 'Book').click();
  await expect(words(page, 'Booking limit reached')).toBeVisible();
  await expectAccessible(page);
  expect(await member.bookings()).toHaveLength(3);
});

test('check 6: a booking moves in one step', async ({ page, centre }) => {
  const from = await centre.addClass({ startsAt: TONIGHT });
  const to = await centre.addClass({ startsAt: TOMORROW });
  await centre.fill(await centre.addClass({ startsAt: '2027-03-03T18:00:00Z', capacity: 1 }), 1);
  await centre.addClass({ startsAt: TOMORROW, name: 'Yoga' });
  const member = await centre.addMember();
  await member.book(from);
  await openAs(page, member, '/classes');
  await row(page, 'Spin').click();

  await button(page, 'Change').click();
  await expect(page.getByRole('link')).toHaveText([/18:00.*Tomorrow.*5 left/, /Wed 3 Mar.*Full/]);
  await expectAccessible(page);
  await row(page, 'Tomorrow').click();
  await expectAccessible(page);
  await button(page, 'Move booking').click();

  await expect(page).toHaveURL(`/class/${to.id}`);
  await expect(words(page, 'Booked')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Spin')).toHaveText(/Niamh Kelly · Studio 15 left/);
  await openTab(page, 'Tue 2 March, you have a booking');
  await expect(row(page, 'Spin')).toHaveText(/Booked.*4 left/);
  expect(await member.bookings()).toMatchObject([
    { sessionId: to.id, status: 'booked' },
    { sessionId: from.id, status: 'cancelled' },
  ]);
});

test('check 7: a visitor signs in, comes back, and is asked to join', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  await page.goto(`/class/${spin.id}`);

  await button(page, 'Book').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  const noMembership = page.getByRole('button', { name: /no membership/i });
  await expect(noMembership).toBeVisible();
  await expectAccessible(page);
  await noMembership.click();

  await expect(page).toHaveURL(`/class/${spin.id}`);
  await expect(button(page, 'Join a membership to book')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Join a membership to book').click();
  await expect(page).toHaveURL(/\/memberships\?/);
  expect(new URL(page.url()).searchParams.get('then')).toBe(`/class/${spin.id}`);
  expect(await centre.reread(spin)).toMatchObject({ bookedCount: 0 });
});

test('whoever loses the last space is told, and can leave', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, capacity: 1 });
  await openAs(page, await centre.addMember(), `/class/${spin.id}`);
  await page.route('**/api/bookings', async (route) => {
    await centre.fill(spin, 1);
    await route.continue();
  });

  await button(page, 'Book').click();
  await expect(words(page, /^The last space just went\. You’re number 1/)).toBeVisible();
  await button(page, 'Leave waitlist').click();
  await button(page, 'Give up my place').click();
  await expect(button(page, 'Join waitlist')).toBeEnabled();
  expect(await centre.reread(spin)).toMatchObject({ bookedCount: 1, waitlistCount: 0 });
});

test('Leave does not give up a space won while its sheet was open', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, capacity: 1 });
  const [first, second] = [await centre.addMember('Tomás'), await centre.addMember()];
  const booking = await first.book(spin);
  await second.book(spin);
  await openAs(page, second, `/class/${spin.id}`);

  await button(page, 'Leave waitlist').click();
  await first.cancel(booking);
  await expect(words(page, 'Booked')).toBeVisible();
  await button(page, 'Give up my place').click();

  await expect(words(page, /You now have a space/)).toBeVisible();
  expect(await second.bookings()).toMatchObject([{ status: 'booked' }]);
});

test('a late cancellation is warned of, and the space must be taken', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, capacity: 1 });
  const [first, second] = [await centre.addMember('Tomás'), await centre.addMember()];
  await first.book(spin);
  await second.book(spin);
  await centre.setClock('2027-03-01T16:30:00Z');

  await openAs(page, first, '/bookings');
  await page.getByRole('button', { name: /^Cancel: Spin/ }).click();
  await expect(words(page, 'This will be marked as a late cancellation')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel booking').click();
  await expect(words(page, 'Nothing booked')).toBeVisible();
  await openTab(page, 'Past');
  await expect(row(page, 'Spin')).toContainText('Cancelled late');

  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await openAs(page, second, `/class/${spin.id}`);
  await button(page, 'Take the space').click();
  await expect(words(page, 'Booked')).toBeVisible();
});

test('a clash is warned of, and allowed', async ({ page, centre }) => {
  const member = await centre.addMember();
  await member.book(await centre.addClass({ startsAt: TONIGHT }));
  const yoga = await centre.addClass({ startsAt: '2027-03-01T18:30:00Z', name: 'Yoga' });
  await openAs(page, member, `/class/${yoga.id}`);

  await expect(words(page, 'Clashes with Spin (18:00–18:45)')).toBeVisible();
  await button(page, 'Book').click();
  await expect(page.getByRole('dialog', { name: 'These classes clash' })).toBeVisible();
  expect(await member.bookings()).toHaveLength(1);
  await button(page, 'Book anyway').click();
  await expect(words(page, 'Booked')).toBeVisible();
});
