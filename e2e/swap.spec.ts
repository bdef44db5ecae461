import type { FakeCentre } from '@fitness/fake-centre';
import type { Page } from '@playwright/test';
import { button, openMyBookings, row, TOMORROW, TONIGHT, words } from './support/booking';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

/** A member with Yoga, Pilates and Boxing on the next three evenings. */
async function memberAtLimit(centre: FakeCentre) {
  const member = await centre.addMember();
  for (const [index, name] of ['Yoga', 'Pilates', 'Boxing'].entries()) {
    await member.book(await centre.addClass({ startsAt: `2027-03-0${index + 2}T18:00:00Z`, name }));
  }
  return member;
}

/** A Spin class of one space, and the way to free it. */
async function fullClass(centre: FakeCentre, startsAt: string) {
  const session = await centre.addClass({ startsAt, capacity: 1 });
  const holder = await centre.addMember('Tomás');
  const booking = await holder.book(session);
  return { session, free: () => holder.cancel(booking) };
}

async function giveUp(page: Page, name: string, confirm: string): Promise<void> {
  await expect(button(page, confirm)).toBeDisabled();
  await page.getByRole('radio', { name }).click();
  await expectAccessible(page);
  await button(page, confirm).click();
}

test('at the limit, Book is refused and then offers a swap', async ({ page, centre }) => {
  const member = await memberAtLimit(centre);
  const spin = await centre.addClass({ startsAt: TONIGHT });
  await openAs(page, member, `/class/${spin.id}`);

  await button(page, 'Book').click();
  await expect(words(page, 'Booking limit reached')).toBeVisible();
  await button(page, 'Swap a booking').click();
  await giveUp(page, 'Pilates', 'Swap booking');

  await expect(words(page, 'You have a space')).toBeVisible();
  await button(page, 'Back').click();
  await openMyBookings(page);
  await expect(page.getByRole('link', { name: /Booked/ })).toHaveText([/Spin/, /Yoga/, /Boxing/]);
});

test('first in line at the limit, a member is told and can swap', async ({ page, centre }) => {
  const member = await memberAtLimit(centre);
  const { session, free } = await fullClass(centre, TONIGHT);
  await member.book(session);
  await openAs(page, member, '/bookings');
  await expect(words(page, 'A space would pass you by')).toBeVisible();

  await free();
  await expect(words(page, 'You already hold 3 bookings, so swap one to take it.')).toBeVisible();
  await page.getByRole('button', { name: /^Swap a booking: Spin/ }).click();
  await giveUp(page, 'Yoga', 'Swap booking');
  await expect(page.getByRole('link', { name: /Booked/ })).toHaveText([
    /Spin/,
    /Pilates/,
    /Boxing/,
  ]);
});

test('a member keeps a space while waiting, and is moved when one comes', async ({
  page,
  centre,
}) => {
  const member = await memberAtLimit(centre);
  const { session, free } = await fullClass(centre, TONIGHT);
  await centre.addClass({ startsAt: '2027-03-05T07:00:00Z' });
  await openAs(page, member, `/class/${session.id}`);
  await expect(row(page, 'Fri 5 Mar')).toContainText('5 left');

  await button(page, 'Move me if a space comes').click();
  await giveUp(page, 'Yoga', 'Keep my space and wait');
  await expect(words(page, /by 16:00 today, you move here from Yoga, Tue 2 Mar/)).toBeVisible();
  await page.goto('/bookings');
  await expect(words(page, /you move from here to Spin, Mon 1 Mar 18:00/)).toBeVisible();
  await expectAccessible(page);

  await free();
  await expect(page.getByRole('link', { name: /Booked/ })).toHaveText([
    /Spin/,
    /Pilates/,
    /Boxing/,
  ]);
  await expect(words(page, 'Waiting to move')).toHaveCount(0);
});

test('Change starts from the booked day, waits for a full session, and is undone', async ({
  page,
  centre,
}) => {
  const member = await centre.addMember();
  const booking = await member.book(await centre.addClass({ startsAt: TOMORROW }));
  for (const startsAt of [TONIGHT, '2027-03-02T07:00:00Z', '2027-03-03T07:00:00Z']) {
    await centre.addClass({ startsAt });
  }
  await fullClass(centre, '2027-03-04T18:00:00Z');
  await openAs(page, member, '/bookings');

  await page.getByRole('button', { name: /^Change: Spin/ }).click();
  await expect(page.getByRole('link')).toHaveText([/Tomorrow/, /Wed 3 Mar/, /Today/, /Thu.*Full/]);
  await row(page, 'Thu 4 Mar').click();
  await button(page, 'Keep my space and wait').click();
  await expect(words(page, /by 16:00 tomorrow, you move here from Spin/)).toBeVisible();
  expect(await member.bookings()).toMatchObject([{ status: 'booked' }, { replacing: booking.id }]);

  await page.goto(`/class/${booking.sessionId}`);
  await button(page, 'Undo move').click();
  await expectAccessible(page);
  await button(page, 'Undo and keep waiting').click();
  await expect(words(page, 'Cancel by 16:00 tomorrow, or it is marked late.')).toBeVisible();
  expect(await member.bookings()).toMatchObject([
    { status: 'booked' },
    { status: 'waitlisted', replacing: null },
  ]);
});

test('both bookings say when their link has lapsed', async ({ page, centre }) => {
  const member = await centre.addMember();
  await member.book(await centre.addClass({ startsAt: TONIGHT, name: 'Yoga' }));
  const { session } = await fullClass(centre, TOMORROW);
  await openAs(page, member, `/class/${session.id}`);
  await button(page, 'Move me if a space comes').click();
  await button(page, 'Keep my space and wait').click();
  await expect(button(page, 'Undo move')).toBeVisible();

  await centre.setClock('2027-03-01T16:30:00Z');
  await page.goto('/bookings');
  await expect(words(page, /^Yoga.* starts soon, so you keep it.*ordinary waitlist/)).toBeVisible();
  await expect(words(page, /you won’t be moved to Spin/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Undo move/ })).toHaveCount(0);
});
