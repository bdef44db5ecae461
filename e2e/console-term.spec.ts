import type { Timetable } from '@fitness/contract';
import { addDays, fullDayLabel, inDublin, weekdayOf } from '@fitness/time';
import { button, words } from './support/booking';
import { CENTRE_DETAILS, DESKTOP, StaffConsole } from './support/console';
import { expect } from './support/fixtures';
import { giveDetails } from './support/joining';
import { test } from './support/program';

test.use({ withApple: true });

/** The last Sunday of March or October, far enough off for a class in the week before it. */
function nextClockChange(today: string): string {
  let date = addDays(today, 14);
  while (weekdayOf(date) !== 0 || !/-(03|10)-(2[5-9]|3\d)$/.test(date)) date = addDays(date, 1);
  return date;
}

const dayFirst = (date: string): string => date.split('-').reverse().join('/');

test('staff run a term through the console alone, on the real program', async ({
  page,
  browser,
  program,
}) => {
  test.slow();
  const today = inDublin(Date.now()).date;
  const change = nextClockChange(today);
  const first = addDays(change, -5);
  const last = addDays(first, 11 * 7);
  const soon = addDays(today, 2);

  const monitor = await browser.newPage({ ...DESKTOP, baseURL: program.origin });
  const desk = await StaffConsole.open(
    monitor,
    await program.run('staff-key', 'add', 'Front desk'),
  );

  await test.step('set up the centre and a membership type', async () => {
    await desk.menu('Centre');
    await desk.fill(CENTRE_DETAILS);
    await desk.press('Add period');
    await desk.fill({ Day: 'Tuesday', Opens: '7am', Closes: '10pm' }, 'period 1');
    await desk.press('Save');
    await expect(desk.field('Closes')).toHaveValue('22:00');

    await desk.menu('Membership types');
    await desk.press('Add membership type');
    await desk.fill({ Name: 'Term', 'Price in euro': '€79.50', Lasts: 'A term', Benefits: 'Gym' });
    await desk.press('Save');
    await expect(desk.main).toContainText('€79.50 · A term');
  });

  await test.step('schedule 12 weeks across a clock change', async () => {
    await desk.menu('Classes');
    await desk.press('Add class');
    await desk.press('Add class type');
    await desk.fill({ Name: 'Spin' });
    await desk.press('Save');
    await desk.shows('Class types');

    await desk.menu('Classes');
    await desk.press('Add class');
    await desk.fill({
      'Class type': 'Spin',
      Instructor: 'Gráinne',
      Room: 'Studio 1',
      Date: dayFirst(first),
      'Start time': '6pm',
      'Length in minutes': '45',
      Capacity: '12',
      'Repeat weekly until': dayFirst(last),
    });
    await desk.press('Continue');
    await expect(desk.dialog).toContainText('Add 12 classes?');
    await desk.confirm('Add to timetable');
    await expect(desk.tile(fullDayLabel(first))).toContainText('18:00–18:45');
    await desk.press('Next week');
    await expect(desk.tile(fullDayLabel(addDays(first, 7)))).toContainText('18:00–18:45');

    const answer = await page.request.get(`/api/classes?from=${first}&to=${addDays(last, 7)}`);
    const { sessions }: Timetable = await answer.json();
    const [before, after] = change.includes('-03-') ? ['18', '17'] : ['17', '18'];
    expect(sessions.map(({ startsAt }) => startsAt)).toEqual(
      Array.from(
        { length: 12 },
        (_, week) => `${addDays(first, 7 * week)}T${week ? after : before}:00:00.000Z`,
      ),
    );
  });

  await test.step('bring the first class forward, to where it can be booked', async () => {
    await desk.goToDate(dayFirst(first));
    await desk.tile(fullDayLabel(first)).click();
    await desk.press('Edit or move');
    await desk.fill({ Date: dayFirst(soon) });
    await desk.press('Continue');
    await desk.confirm('Move class');
    await desk.shows('Spin');
  });
  const classId = monitor.url().split('/').at(-1);

  await test.step('a member joins, pays at the desk on the second try, and books', async () => {
    await page.goto('/centre');
    await expect(words(page, /01 555 0100/).first()).toBeVisible();
    await page.goto(`/class/${classId}`);
    for (const name of ['Book', 'Sign in with Apple', 'Continue']) await button(page, name).click();

    async function join(): Promise<void> {
      await button(page, 'Join a membership to book').click();
      await button(page, 'Join Term').click();
      await page.getByRole('textbox', { name: 'Full name' }).fill('Róisín Ní Bhriain');
      await giveDetails(page);
      await page.getByRole('button', { name: /reception/ }).click();
      await expect(words(page, /Pay €79.50 by card at reception/)).toBeVisible();

      await desk.menu('Members');
      await desk.fill({ 'Find a member': 'roisin ni' });
      await desk.main.getByRole('link', { name: /Róisín Ní Bhriain.*Payment pending/ }).click();
      await page.goto(`/class/${classId}`);
    }
    await join();
    await desk.press('Payment failed');
    await desk.confirm('Record as failed');
    await expect(desk.button('Record payment')).toBeHidden();
    await join();
    await desk.press('Record payment');
    await desk.dialog.getByLabel('Receipt reference').fill('Till 4471');
    await desk.confirm('Record as paid');
    await expect(desk.main).toContainText('Reference Till 4471Active');

    await button(page, 'Book').click();
    await expect(words(page, 'Booked')).toBeVisible();
  });

  await test.step('staff cancel the class, and the member sees it', async () => {
    await desk.menu('Classes');
    await desk.goToDate(dayFirst(soon));
    await desk.tile(fullDayLabel(soon)).click();
    await expect(desk.main).toContainText(/Booked: 1 of 12.*Róisín Ní Bhriain/);
    await desk.press('Cancel class');
    await expect(desk.dialog).toContainText('of 1 member');
    await desk.confirm('Cancel class');
    await expect(desk.main).toContainText('This class was cancelled');

    await page.goto('/bookings');
    await expect(page.getByRole('link', { name: 'Spin' })).toContainText('Class cancelled');
  });

  await test.step('each write is on record, and a revoked key is turned out', async () => {
    await desk.menu('Changes');
    await expect(desk.main.getByText(/^Front desk · /)).toHaveCount(8);
    await program.run('staff-key', 'revoke', 'Front desk');
    await desk.menu('Members');
    await expect(desk.main).toContainText('The key “Front desk” no longer works');
  });
  await monitor.close();
});
