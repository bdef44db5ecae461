import { deleteActivityWeeks, getActivityWeeks, uploadActivityWeeks } from '@fitness/contract';
import type { FakeCentre, TestMember } from '@fitness/fake-centre';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const consent = (page: Page) => page.getByRole('switch', { name: 'Share weekly totals' });
const weeksHeld = async (member: TestMember) => (await member.call(getActivityWeeks)).weeks.length;

/** Connects to the sample health store, and collects the body of every upload. */
async function connect(page: Page, centre: FakeCentre, answer = 'Allow') {
  const uploads: { weeks: object[] }[] = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT' && request.url().endsWith('/activity-weeks')) {
      uploads.push(request.postDataJSON());
    }
  });
  const member = await centre.addMember();
  await openAs(page, member, '/activity');
  await press(page, 'Connect health');
  await press(page, answer);
  return { member, uploads };
}

test('check 10: with access denied there is guidance, and no upload', async ({ page, centre }) => {
  const { uploads } = await connect(page, centre, 'Don’t allow');
  await consent(page).check();
  await page.reload();
  await expect(page.getByText('In Settings, allow this app to read your workouts.')).toBeVisible();
  await expectAccessible(page);
  expect(uploads).toEqual([]);

  await press(page, 'Open Settings');
  await press(page, 'Allow');
  await expect.poll(() => uploads.length).toBeGreaterThan(0);
});

test('check 11: 160 minutes meet the goal, on Activity and on Home', async ({ page, centre }) => {
  const { uploads } = await connect(page, centre);
  await expect(page.getByText('160/150')).toBeVisible();
  await expect(page.getByRole('main')).toContainText('Goal metThis weekEarned');
  await expect(page.getByRole('main')).toContainText('10 workouts in one weekNot yet');
  await expectAccessible(page);

  await page.goto('/');
  await page.getByRole('link', { name: '160/150 minutes this week' }).click();
  await press(page, 'Disconnect health');
  await press(page, 'Back');
  await expect(page.getByText('No news yet')).toBeVisible();
  await expect(page.getByText('160/150')).toBeHidden();
  expect(uploads).toEqual([]);
});

test('consent uploads totals alone, and withdrawing it deletes them', async ({ page, centre }) => {
  const { member, uploads } = await connect(page, centre);
  await expect(page.getByText('160/150')).toBeVisible();
  await centre.fail({ method: 'PUT', path: '/api/me/activity-weeks', fault: '500', times: 1 });
  await consent(page).check();
  await press(page, 'Upload now');
  await expect.poll(() => weeksHeld(member)).toBe(5);
  expect(uploads.at(-1)?.weeks.at(-1)).toEqual({
    weekStart: '2027-03-01',
    activeMinutes: 160,
    workouts: 3,
    goalMinutes: 150,
  });

  await consent(page).uncheck();
  await expect.poll(() => weeksHeld(member)).toBe(0);
});

test('totals deleted on another phone stay deleted, until the member agrees again', async ({
  page,
  centre,
}) => {
  const { member } = await connect(page, centre);
  await consent(page).check();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('health-link')))
    .toContain('uploaded');
  await member.call(deleteActivityWeeks);
  await page.reload();
  await expect(page.getByText('Sharing is off')).toBeVisible();
  await expect(consent(page)).not.toBeChecked();
  expect(await weeksHeld(member)).toBe(0);

  await consent(page).check();
  await expect.poll(() => weeksHeld(member)).toBe(5);
});

test('a stored streak shows on a new phone, months later', async ({ page, centre }) => {
  const member = await centre.addMember();
  const weeks = ['09-07', '09-14', '09-21', '09-28'].map((day) => ({
    weekStart: `2026-${day}`,
    activeMinutes: 150,
    workouts: 3,
  }));
  await member.call(uploadActivityWeeks, { body: { weeks } });
  await openAs(page, member, '/activity');
  await expect(page.getByRole('main')).toContainText('Streak 4Week of Mon 28 Sep 2026Earned');
});

test('consent withdrawn offline holds, and the deletion is offered again', async ({
  page,
  centre,
}) => {
  const { member, uploads } = await connect(page, centre);
  await consent(page).check();
  await expect.poll(() => weeksHeld(member)).toBe(5);
  await centre.fail({ path: '/api', fault: 'offline' });
  await consent(page).uncheck();
  await expect(page.getByText('Couldn’t delete your totals')).toBeVisible();
  uploads.length = 0;

  await centre.mend();
  await page.reload();
  await expect(page.getByText('160/150')).toBeVisible();
  await press(page, 'Delete uploaded totals');
  await expect.poll(() => weeksHeld(member)).toBe(0);
  expect(uploads).toEqual([]);
});

test('the next member on a phone inherits neither link nor consent', async ({ page, centre }) => {
  await connect(page, centre);
  await consent(page).check();
  await page.goto('/account');
  await press(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await openAs(page, await centre.addMember('Brian Walsh'), '/activity');
  await press(page, 'Connect health');
  await press(page, 'Allow');
  await expect(consent(page)).not.toBeChecked();
});

test('a real centre’s web app points to the phone app', async ({ page, centre }) => {
  await page.route('**/api/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, demo: false } });
  });
  await openAs(page, await centre.addMember(), '/activity');
  await expect(page.getByText('Use the phone app')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Connect health' })).toBeHidden();
});
