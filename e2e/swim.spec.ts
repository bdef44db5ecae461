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
