import { editClass, getSwimTimes, getTimetable } from '@fitness/contract';
import { DESKTOP, StaffConsole } from './support/console';
import { expect, expectAccessible, test } from './support/fixtures';

test.use(DESKTOP);

const MARCH = { query: { from: '2027-03-01', to: '2027-03-31' } };
const TUESDAYS = { startsAt: '2027-03-02T18:00:00Z', repeatWeeklyUntil: '2027-03-30' };

test('moving the rest of a series says who is told and what overlaps, and changes nothing else', async ({
  page,
  centre,
}) => {
  const first = await centre.addClass(TUESDAYS);
  await centre.fill(first, 2);
  const second = (await centre.staff(getTimetable, MARCH)).sessions[1];
  await centre.staff(editClass, {
    params: { id: String(second?.id) },
    body: { instructorName: 'Cover' },
  });
  await centre.addClass({ startsAt: '2027-03-30T18:15:00Z', name: 'Yoga' });

  const desk = await StaffConsole.open(page, centre.staffKey);
  await desk.tile('Tuesday 2 March').click();
  await desk.press('Edit or move');
  await desk.fill({ 'Start time': '7pm' });
  await desk.press('Continue');
  await expect(desk.dialog).toContainText('This moves 1 class.A push reaches 0 of 2 members');
  await expect(desk.dialog).toContainText('No other class is in the room then');
  await desk.dialog.getByRole('tab', { name: 'This and the following' }).click();
  await expect(desk.dialog).toContainText('This moves 5 classes.');
  await expect(desk.dialog).toContainText('Yoga, Tue 30 Mar 2027, 19:15–20:00');
  await expectAccessible(page);
  await desk.confirm('Move class');

  const spins = async () =>
    (await centre.staff(getTimetable, MARCH)).sessions
      .filter(({ seriesId }) => seriesId)
      .map(({ startsAt, instructorName }) => `${startsAt.slice(8, 16)} ${instructorName}`);
  await expect
    .poll(spins)
    .toEqual([
      '02T19:00 Niamh Kelly',
      '09T19:00 Cover',
      '16T19:00 Niamh Kelly',
      '23T19:00 Niamh Kelly',
      '30T18:00 Niamh Kelly',
    ]);

  await desk.press('Cancel class');
  await desk.dialog.getByRole('tab', { name: 'This and the following' }).click();
  await expect(desk.dialog).toContainText('This cancels 5 classes.A push reaches 0 of 2 members');
  await desk.confirm('Cancel class');
  await desk.menu('Classes');
  await desk.goToDate('30 March 2027');
  await expect(desk.tile('Tuesday 30 March')).toHaveText([/Spin.*Cancelled/s, /Yoga.*0 of 5/s]);
});

test('a move into the past and too small a capacity are refused, with the reason', async ({
  page,
  centre,
}) => {
  const session = await centre.addClass(TUESDAYS);
  await centre.fill(session, 3);
  const desk = await StaffConsole.open(page, centre.staffKey, `/classes/${session.id}/edit`);
  await desk.fill({ Date: '28/02/2027', Capacity: '2' });
  await desk.press('Continue');
  await expect(desk.field('Date')).toHaveAccessibleDescription('Cannot be moved into the past');

  await desk.fill({ Date: '2/3/27' });
  await desk.press('Continue');
  await expect(desk.dialog).toContainText('3 members are booked');
  await expect(desk.button('Save', desk.dialog)).toBeDisabled();
  await desk.confirm('Go back');
  await expect(desk.field('Capacity')).toHaveValue('2');
});

test('a swim series is added, then cancelled from its second week, by keyboard alone', async ({
  page,
  centre,
}) => {
  const desk = new StaffConsole(page);
  const { keyboard } = page;
  /** Tabs until the control with this name has the focus, and presses it. */
  async function reach(name: RegExp): Promise<void> {
    const focused = () =>
      page.evaluate(
        () =>
          document.activeElement?.ariaLabel ?? document.activeElement?.textContent?.slice(0, 40),
      );
    await expect
      .poll(
        async () => {
          await keyboard.press('Tab');
          return focused();
        },
        { intervals: [0] },
      )
      .toMatch(name);
  }
  async function choose(name: RegExp): Promise<void> {
    await reach(name);
    await keyboard.press('Enter');
  }

  await page.goto('/staff');
  await expect(desk.field('Staff key')).toBeFocused();
  await keyboard.type(`${centre.staffKey}\n`);
  await desk.shows('Today');
  await choose(/^Swim$/);
  await choose(/^Add on Thursday 4 March$/);
  await reach(/^Start time$/);
  for (const text of ['7.30am', '90', 'Lanes 1 to 4', '']) {
    await keyboard.type(text);
    await keyboard.press('Tab');
  }
  await keyboard.type('18/3/27\n');
  await expect(desk.dialog).toContainText('Thursdays, 07:30–09:00');
  await choose(/^Add to timetable$/);
  await desk.shows('Swim');

  await choose(/^Go to a date$/);
  await expect(desk.dialog.getByLabel('Date', { exact: true })).toBeFocused();
  await keyboard.type('11/3/27\n');
  await expect(desk.tile('Thursday 11 March')).toBeVisible();
  await choose(/^07:30–09:00Lanes 1 to 4$/);
  await reach(/^Status$/);
  await keyboard.press('ArrowDown');
  await choose(/^Continue$/);
  await choose(/^This and the following$/);
  await choose(/^Cancel session$/);
  await expect(desk.tile('Thursday 11 March')).toContainText('Cancelled');

  const statuses = async () =>
    (await centre.staff(getSwimTimes, MARCH)).sessions.map(({ status }) => status);
  await expect.poll(statuses).toEqual(['scheduled', 'cancelled', 'cancelled']);
});
