import { editSwim, scheduleSwims } from '@fitness/contract';
import { expect, expectAccessible, test } from './support/fixtures';

test.use({ timezoneId: 'America/New_York' });

test('swim times are Dublin’s, mark what is cancelled, and read offline', async ({
  page,
  centre,
}) => {
  const add = async (startsAt: string, poolArea: string, note?: string) => {
    const body = { startsAt, durationMin: 90, poolArea, note };
    return (await centre.staff(scheduleSwims, { body })).sessions[0]?.id ?? '';
  };
  await add('2027-03-01T08:30:00Z', 'Lane swim', 'Six lanes');
  const id = await add('2027-03-14T00:30:00Z', 'Night swim');
  await centre.staff(editSwim, { params: { id }, body: { status: 'cancelled' } });
  await page.goto('/');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('offline-cache')))
    .toContain('Night swim');

  await centre.fail({ path: '/api', fault: 'offline' });
  await page.goto('/swim');
  const screen = page.getByRole('main');
  await expect(screen).toContainText('Offline – last updated');
  await expect(screen).toContainText('08:30–10:00On nowLane swimSix lanes');
  await expectAccessible(page);

  await page.getByRole('tab', { name: '13 March' }).click();
  await expect(screen).toContainText('No public swims on this day');
  await page.getByRole('tab', { name: '14 March' }).click();
  await expect(screen).toContainText('00:30–02:00CancelledNight swim');
});

test('a link to a swim that has gone leads to the timetable', async ({ page }) => {
  await page.goto('/swim/gone');
  await expect(page.getByText('This swim is no longer on the timetable')).toBeVisible();
  await page.getByRole('button', { name: 'All swim times' }).click();
  await expect(page.getByRole('tab', { name: 'Swim', selected: true })).toBeVisible();
});

test('a swim that runs past midnight is on now', async ({ page, centre }) => {
  const body = { startsAt: '2027-03-01T23:30:00Z', durationMin: 75, poolArea: 'Night swim' };
  await centre.staff(scheduleSwims, { body });
  await centre.setClock('2027-03-02T00:10:00Z');
  await page.goto('/swim');
  await expect(page.getByRole('main')).toContainText(/Tuesday 2 March23:30–00:45On now/);
});

test('a shared swim leads to its own day, and other days can still be chosen', async ({
  page,
  centre,
}) => {
  const body = { startsAt: '2027-03-06T10:00:00Z', durationMin: 60, poolArea: 'Family swim' };
  const { sessions } = await centre.staff(scheduleSwims, { body });
  await page.goto(`/swim/${sessions[0]?.id}`);
  await expect(page.getByRole('heading', { name: 'Family swim' })).toBeVisible();
  await page.getByRole('button', { name: 'All swim times' }).click();
  await expect(page.getByRole('tab', { name: '6 March', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: '7 March' }).click();
  await expect(page.getByRole('heading', { name: 'Sunday 7 March' })).toBeVisible();
});
