import { editClass } from '@fitness/contract';
import { button, openTab, row, TOMORROW, TONIGHT, words } from './support/booking';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

test('the category picker narrows the list, and spaces stay live', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT });
  await centre.addClass({ startsAt: TOMORROW, name: 'Aqua Fit', category: 'aquatic' });
  await page.goto('/classes');
  await expect(page.getByRole('tablist', { name: 'Day' }).getByRole('tab')).toHaveCount(14);
  await expect(row(page, 'Spin')).toContainText('5 left');
  await centre.fill(spin, 2);
  await expect(row(page, 'Spin')).toContainText('3 left');

  await page.getByRole('combobox', { name: 'Category' }).selectOption('Aquatic');
  await expect(words(page, 'No aquatic classes on this day')).toBeVisible();
  await button(page, 'Next: Tomorrow').click();
  await expect(page.getByRole('link')).toHaveText([/Aqua Fit/]);
});

test('a class that cannot be booked says why', async ({ page, centre }) => {
  const packed = await centre.addClass({ startsAt: TONIGHT, capacity: 1 });
  await centre.fill(packed, 11);
  const calledOff = await centre.addClass({ startsAt: TOMORROW });
  await centre.staff(editClass, { params: { id: calledOff.id }, body: { status: 'cancelled' } });
  const cases = {
    'Waitlist full': packed,
    Cancelled: calledOff,
    'Opens Tue 2 Mar 18:00': await centre.addClass({ startsAt: '2027-03-09T18:00:00Z' }),
    'Booking closed': await centre.addClass({ startsAt: '2027-03-01T09:25:00Z' }),
  };
  const member = await centre.addMember();
  for (const [label, session] of Object.entries(cases)) {
    await openAs(page, member, `/class/${session.id}`);
    await expect(button(page, label)).toBeDisabled();
    await expectAccessible(page);
  }
  await page.goto('/class/no-such-class');
  await expect(words(page, 'Class not found')).toBeVisible();
});

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('dates and times are Dublin’s in the week of its clock change', async ({ page, centre }) => {
    // Saturday 00:30 in Dublin, Friday evening in New York. Dublin's clocks go forward on Sunday.
    await centre.reset({ now: '2027-03-27T00:30:00Z' });
    await centre.addClass({ startsAt: '2027-03-27T07:00:00Z', name: 'Early Spin' });
    await centre.addClass({ startsAt: '2027-03-28T23:30:00Z', name: 'Night Yoga' });
    await centre.addClass({ startsAt: '2027-04-03T17:00:00Z', name: 'Circuits' });
    await openAs(page, await centre.addMember(), '/classes');

    await expect(words(page, 'Saturday 27 March')).toBeVisible();
    await expect(row(page, 'Early Spin')).toContainText('07:00');
    await openTab(page, 'Sat 3 April');
    await expect(row(page, 'Circuits')).toHaveText(/18:00.*Opens Sat 27 Mar 18:00/);
    await openTab(page, 'Mon 29 March');
    await row(page, 'Night Yoga').click();
    await expect(words(page, 'Monday 29 March, 00:30–01:15')).toBeVisible();
    await button(page, 'Book').click();
    await expect(words(page, 'Cancel by 22:30 tomorrow, or it is marked late.')).toBeVisible();
  });
});

test.describe('on a small phone in the dark', () => {
  test.use({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });

  test('the sample timetable and a class are legible', async ({ page, centre }) => {
    await centre.reset({ sample: true });
    await openAs(page, await centre.addMember(), '/classes');
    const bookable = page.getByRole('link', { name: /\d left/ }).first();
    await expect(bookable).toBeVisible();
    await expectAccessible(page);
    await bookable.click();
    await expect(button(page, 'Book')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  });
});
