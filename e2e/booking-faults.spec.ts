import { editClass, getAccount, recordPayment } from '@fitness/contract';
import type { FakeCentre } from '@fitness/fake-centre';
import type { Locator, Page } from '@playwright/test';
import { button, openMyBookings, openTab, row, TOMORROW, TONIGHT, words } from './support/booking';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

// A `delay` or `late-answer` fault holds its request until `centre.mend()`.
const BOOKINGS = '/api/bookings';

function toast(page: Page, text: string | RegExp): Locator {
  return page.getByRole('alert').getByRole('button', { name: text });
}

/** Presses a button, and waits until its write has left the browser. */
async function send(page: Page, name: string) {
  const sent = page.waitForRequest((request) => request.url().includes(BOOKINGS));
  await button(page, name).click();
  return sent;
}

/** Opens tonight's class from the timetable, as a member who has a space in it. */
async function openBooked(page: Page, centre: FakeCentre) {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  const later = await centre.addClass({ startsAt: TOMORROW, capacity: 1 });
  const member = await centre.addMember();
  await member.book(spin);
  await openAs(page, member, '/classes');
  await row(page, 'Spin').click();
  return { member, spin, later };
}

async function moveAndLeave(page: Page): Promise<void> {
  await button(page, 'Change').click();
  await row(page, 'Tomorrow').click();
  await send(page, 'Move booking');
  await button(page, 'Back').click();
  await expect(button(page, 'Change')).toHaveAttribute('aria-busy', 'true');
  await button(page, 'Back').click();
}

test('a Cancel that is refused after Back is told', async ({ page, centre }) => {
  const { member } = await openBooked(page, centre);
  await centre.fail({ path: BOOKINGS, fault: 'delay' });
  await button(page, 'Cancel').click();
  await send(page, 'Cancel booking');
  await button(page, 'Back').click();

  await centre.setClock('2027-03-01T18:01:00Z');
  await centre.mend();
  await expect(toast(page, /already started.*cancel Spin.*was not cancelled/)).toBeVisible();
  expect(await member.bookings()).toMatchObject([{ status: 'booked' }]);
});

test('a Move that is refused after Back is told, and stays on Home', async ({ page, centre }) => {
  const { later } = await openBooked(page, centre);
  await centre.fail({ method: 'PATCH', path: BOOKINGS, fault: 'delay' });
  await moveAndLeave(page);

  await centre.fill(later, 1);
  await centre.mend();
  await expect(toast(page, /Session just filled.*has not moved/)).toBeVisible();
  await page.goto('/');
  const told = words(
    page,
    'You asked to move to Spin, Tue 2 Mar 18:00. Your booking has not moved.',
  );
  await expect(told).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Dismiss').click();
  await expect(told).toBeHidden();
});

test('a Move that succeeds on another tab is only a toast', async ({ page, centre }) => {
  await openBooked(page, centre);
  await centre.fail({ path: BOOKINGS, fault: 'delay' });
  await moveAndLeave(page);
  await openTab(page, 'Swim');

  await centre.mend();
  await expect(toast(page, /Booking moved.*Spin, Tue 2 Mar 18:00/)).toBeVisible();
  await expect(page).toHaveURL('/swim');
});

test('a Book that arrives after the time-out is in doubt, then told', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  await openAs(page, await centre.addMember(), `/class/${spin.id}`);
  await centre.fail({ path: BOOKINGS, fault: 'timeout', times: 1 });

  const request = await send(page, 'Book');
  await expect(words(page, 'Couldn’t confirm')).toBeVisible();
  await expect(words(page, /not booked/)).toBeHidden();
  await page.goto('/');
  await expect(words(page, /^You asked to book Spin.*may still go through/)).toBeVisible();

  await page.request.fetch(request.url(), {
    method: 'POST',
    headers: request.headers(),
    data: request.postData(),
  });
  await expect(toast(page, /You’re booked.*Spin/)).toBeVisible();
  await expect(words(page, 'Couldn’t confirm')).toBeHidden();
});

test('a write that never arrives is given up after five minutes', async ({ page, centre }) => {
  await page.clock.install();
  await openBooked(page, centre);
  await centre.fail({ path: BOOKINGS, fault: 'timeout' });
  await button(page, 'Cancel').click();
  await button(page, 'Cancel booking').click();
  await expect(words(page, 'Couldn’t confirm')).toBeVisible();

  await page.clock.fastForward('05:01');
  await expect(words(page, 'Your booking was not cancelled')).toBeVisible();
});

test('joining a first waitlist asks for pushes, even after Back', async ({ page, centre }) => {
  await centre.fill(await centre.addClass({ startsAt: TONIGHT, capacity: 1 }), 1);
  await openAs(page, await centre.addMember(), '/classes');
  await row(page, 'Spin').click();
  await centre.fail({ path: BOOKINGS, fault: 'delay' });
  await send(page, 'Join waitlist');
  await button(page, 'Back').click();

  const registered = page.waitForResponse('**/api/me/device-token');
  await centre.mend();
  expect((await registered).ok()).toBe(true);
});

test('a late response is not shown to the next member to sign in', async ({ page, centre }) => {
  await centre.addClass({ startsAt: TONIGHT });
  await openAs(page, await centre.addMember(), '/classes');
  await row(page, 'Spin').click();
  await centre.fail({ path: BOOKINGS, fault: 'late-answer' });
  const request = await send(page, 'Book');
  await button(page, 'Back').click();
  await openTab(page, 'Account');
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').click();
  await page.getByRole('button', { name: /Mei Lin/ }).click();
  await openMyBookings(page);
  await expect(words(page, 'Nothing booked')).toBeVisible();

  // No refetch can cover up a wrong cache.
  await page.route('**/api/me/bookings', () => {});
  await centre.mend();
  await (await request.response())?.finished();
  await button(page, 'Back').click();
  await openTab(page, 'Classes');
  await expect(row(page, 'Spin')).toHaveText(/left$/);
  await expect(words(page, /Booked|You’re booked/)).toBeHidden();
});

test('a late response does not undo a promotion that came after it', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, capacity: 1 });
  const first = await centre.addMember('Tomás');
  const booking = await first.book(spin);
  await openAs(page, await centre.addMember(), `/class/${spin.id}`);
  await centre.fail({ path: BOOKINGS, fault: 'late-answer', times: 1 });
  await send(page, 'Join waitlist');
  await expect.poll(async () => (await centre.reread(spin)).waitlistCount).toBe(1);
  await first.cancel(booking);
  await expect(words(page, 'You have a space')).toBeVisible();

  await page.route('**/api/me/bookings', () => {});
  await centre.mend();
  await expect(button(page, 'Cancel')).toBeEnabled();
  await expect(words(page, /on the waitlist$/)).toBeHidden();
});

test('a failed Leave’s message goes when the member is promoted', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, capacity: 1 });
  const [first, second] = [await centre.addMember('Tomás'), await centre.addMember()];
  const booking = await first.book(spin);
  await second.book(spin);
  await openAs(page, second, `/class/${spin.id}`);
  await centre.fail({ path: BOOKINGS, fault: '500', times: 1 });
  await button(page, 'Leave waitlist').click();
  await button(page, 'Give up my place').click();
  await expect(words(page, 'You are still on the waitlist')).toBeVisible();

  await first.cancel(booking);
  await expect(words(page, 'You have a space')).toBeVisible();
  await expect(words(page, 'You are still on the waitlist')).toBeHidden();
});

test('Book works again after a lost response and a cancellation elsewhere', async ({
  page,
  centre,
}) => {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  const member = await centre.addMember();
  await openAs(page, member, `/class/${spin.id}`);
  // The phone hears of neither the booking nor its cancellation, so it tries the same key again.
  await page.route('**/api/me/bookings', (route) =>
    route.fulfill({ json: { bookings: [], classTypes: [], next: null } }),
  );
  await centre.fail({ path: BOOKINGS, fault: 'lost-answer', times: 1 });
  await button(page, 'Book').click();
  await expect(words(page, 'Couldn’t confirm')).toBeVisible();
  for (const booking of await member.bookings()) await member.cancel(booking);
  await page.route('**/api/bookings', async (route) => {
    await page.unroute('**/api/me/bookings');
    await route.continue();
  });

  await button(page, 'Book').click();
  await expect(words(page, 'You have a space')).toBeVisible();
  expect(await member.bookings()).toMatchObject([{ status: 'booked' }, { status: 'cancelled' }]);
});

test('a class that was changed away from stays past when it is cancelled', async ({
  page,
  centre,
}) => {
  const { spin } = await openBooked(page, centre);
  await button(page, 'Change').click();
  await row(page, 'Tomorrow').click();
  await button(page, 'Move booking').click();
  await expect(words(page, 'Booking moved')).toBeVisible();
  await centre.staff(editClass, { params: { id: spin.id }, body: { status: 'cancelled' } });

  const fetched = page.waitForResponse('**/api/me/bookings');
  await page.goto('/');
  await fetched;
  await expect(words(page, 'Next class: Tomorrow')).toBeVisible();
  await openMyBookings(page);
  await expect(row(page, 'Spin')).toHaveText([/Tomorrow.*Booked/s]);
  await openTab(page, 'Past');
  await expect(row(page, 'Spin')).toHaveText([/Today.*Studio 1Cancelled$/s]);
});

test('My bookings offers a space that frees at short notice', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, capacity: 1 });
  const [first, second] = [await centre.addMember('Tomás'), await centre.addMember()];
  const booking = await first.book(spin);
  await second.book(spin);
  await centre.setClock('2027-03-01T16:30:00Z');
  await openAs(page, second, '/bookings');
  await expect(words(page, 'Waitlist #1')).toBeVisible();

  await first.cancel(booking);
  await page.getByRole('button', { name: /^Take the space: Spin/ }).click();
  await expect(words(page, 'Booked')).toBeVisible();
});

test('a payment recorded while the class is open brings Book', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  const member = await centre.addMember('Aoife Byrne', { awaitingPayment: true });
  await openAs(page, member, `/class/${spin.id}`);
  await expect(words(page, 'Your payment is awaited')).toBeVisible();

  const { membership } = await member.call(getAccount);
  await centre.staff(recordPayment, {
    params: { id: membership?.id ?? '' },
    body: { outcome: 'paid', paymentRef: 'till-7' },
  });
  await button(page, 'Book').click();
  await expect(words(page, 'Booked')).toBeVisible();
});

test('the second tap of a double tap on Book does nothing', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  const member = await centre.addMember();
  await page.clock.install();
  await openAs(page, member, `/class/${spin.id}`);
  const box = await button(page, 'Book').boundingBox();
  const tap = () => page.mouse.click((box?.x ?? 0) + 300, (box?.y ?? 0) + 20);
  await page.clock.pauseAt(Date.now() + 60_000);

  await tap();
  await expect(async () => {
    await page.clock.runFor(10);
    await expect(button(page, 'Change')).toBeEnabled({ timeout: 500 });
  }).toPass();
  await tap();
  await page.clock.runFor(1000);
  await expect(page).toHaveURL(`/class/${spin.id}`);
  expect(await member.bookings()).toHaveLength(1);

  await tap();
  await page.clock.resume();
  await expect(page).toHaveURL(/\/change\//);
});

test('a class that ended days ago says so, and offers the next', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, repeatWeeklyUntil: '2027-03-08' });
  const member = await centre.addMember();
  await member.book(spin);
  await centre.setClock('2027-03-04T09:00:00Z');
  await openAs(page, member, '/bookings');
  await openTab(page, 'Past');
  await expect(words(page, 'This class is over')).toBeVisible();

  await row(page, 'Spin').click();
  await expect(button(page, 'This class is over')).toBeDisabled();
  await row(page, 'Mon 8 Mar').click();
  await button(page, 'Book').click();
  await expect(words(page, 'Booked')).toBeVisible();
});
