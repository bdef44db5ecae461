import { getCentre, getTimetable, saveCentre, scheduleSwims } from '@fitness/contract';
import type { FakeCentre } from '@fitness/fake-centre';
import { centreDetails } from '../backend/test/hours';
import { DESKTOP, StaffConsole } from './support/console';
import { expect, expectAccessible, test } from './support/fixtures';

test.use(DESKTOP);

const MARCH = { query: { from: '2027-03-01', to: '2027-03-31' } };
const saveHours = (centre: FakeCentre, change = {}) =>
  centre.staff(saveCentre, { query: { sessions: 'keep' }, body: centreDetails(change) });

test('closing two days cancels what the preview names, and members see why', async ({
  page,
  centre,
}) => {
  await saveHours(centre);
  const spin = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z' });
  await centre.addClass({ startsAt: '2027-03-04T18:00:00Z' });
  await centre.fill(spin, 2);
  const body = { startsAt: '2027-03-01T08:30:00Z', durationMin: 180, poolArea: 'Lanes' };
  const [swim] = (await centre.staff(scheduleSwims, { body })).sessions;

  const desk = await StaffConsole.open(page, centre.staffKey);
  await desk.menu('Close a day');
  await desk.fill({
    'First day': '1/3/27',
    'Last day': '2/3/27',
    Reason: 'Storm warning',
    Hours: 'Open for reduced hours',
  });
  await desk.press('Continue');
  await expect(desk.field('Opens')).toHaveAccessibleDescription('Required');
  await desk.fill({ Hours: 'Closed all day' });
  await desk.press('Continue');
  await expect(desk.dialog).toContainText('This cancels 1 class and 1 swim session');
  await expect(desk.dialog).toContainText('of 2 members');
  await expectAccessible(page);
  await desk.confirm('Close the centre');
  await expect(desk.main.getByRole('group', { name: 'Tuesday 2 March' })).toContainText(
    /ClosedStorm warning.*Cancelled/s,
  );

  await page.setViewportSize({ width: 390, height: 844 });
  for (const route of ['/', '/classes', '/swim', `/class/${spin.id}`, `/swim/${swim?.id}`]) {
    await page.goto(route);
    await expect(page.getByText('Centre closed from today to Tue 2 Mar')).toBeVisible();
    await expect(page.getByText('On now')).toBeHidden();
  }
});

test('two desks’ holidays are both kept, and a kept class is flagged in the week', async ({
  page,
  centre,
}) => {
  await saveHours(centre);
  await centre.addClass({ startsAt: '2027-03-03T18:00:00Z' });
  const desk = await StaffConsole.open(page, centre.staffKey, '/centre');
  await desk.press('Add exception');
  await desk.fill({ Date: '3/3/27', Opens: '10am', Closes: '4pm', Note: 'Exams' }, 'exception 1');
  await saveHours(centre, { exceptions: [{ date: '2027-03-17', closed: true, note: 'Holiday' }] });
  await desk.press('Save');
  await expect(desk.main).toContainText('their changes and yours');
  await desk.press('Save');
  await expect(desk.dialog).toContainText('This cancels 1 class');
  await desk.dialog.getByRole('tab', { name: 'Keep them' }).click();
  await desk.confirm('Save and keep them');
  expect((await centre.staff(getCentre)).centre?.exceptions).toMatchObject([
    { note: 'Exams' },
    { note: 'Holiday' },
  ]);

  await desk.menu('Classes');
  await expect(desk.tile('Wednesday 3 March')).toContainText('Centre closed');
  await desk.press('Select it');
  await desk.press('Cancel selected');
  await desk.dialog.getByLabel('Reason').fill('Exams');
  await desk.confirm('Cancel 1 class');
  await expect(desk.tile('Wednesday 3 March')).toContainText('Cancelled');
});

test('a class is copied to several weekdays, extended, covered over two weeks and deleted', async ({
  page,
  centre,
}) => {
  await saveHours(centre, { exceptions: [{ date: '2027-03-17', closed: true, note: 'Holiday' }] });
  const original = await centre.addClass({ startsAt: '2027-03-02T07:30:00Z' });
  await centre.addClass({ startsAt: '2027-03-02T12:00:00Z', instructorName: 'Dami' });
  const desk = await StaffConsole.open(page, centre.staffKey, `/classes/${original.id}`);
  await desk.press('Duplicate');
  await desk.fill({ Date: '3/3/27', 'Start time': '6.30', 'Repeat weekly until': '19/3/27' });
  await desk.fill({ 'Also on': 'fri' });
  await desk.press('Continue');
  await expect(desk.field('Start time')).toHaveAccessibleDescription('Say 6.30am or 6.30pm');
  await desk.fill({ 'Start time': '6.30pm' });
  await desk.press('Continue');
  await expect(desk.dialog).toContainText(/Add 5 classes\?.*It skips 1 date.*Wed 17 Mar/s);
  await desk.confirm('Add to timetable');

  await desk.tile('Wednesday 3 March').click();
  await desk.press('Extend series');
  await desk.dialog.getByLabel('Repeat weekly until').fill('24/3/27');
  await desk.button('Continue', desk.dialog).click();
  await desk.confirm('Add 1 class');

  await desk.menu('Classes');
  await desk.press('Select');
  await desk.main.getByLabel('Add to the selection').selectOption('Instructor: Niamh Kelly');
  await expectAccessible(page);
  await desk.press('Next week');
  await desk.main.getByRole('checkbox').first().click();
  await desk.press('Change instructor');
  await desk.dialog.getByLabel('Instructor', { exact: true }).fill('Cover');
  await desk.button('Continue', desk.dialog).click();
  await desk.confirm('Change 4 classes');

  await desk.tile('Friday 12 March').click();
  await desk.press('Delete');
  await desk.dialog.getByRole('tab', { name: 'This and the following' }).click();
  await desk.confirm('Delete');
  await desk.shows('Classes');
  const { sessions } = await centre.staff(getTimetable, MARCH);
  expect(
    sessions.map(({ startsAt, instructorName }) => `${startsAt.slice(8, 10)} ${instructorName}`),
  ).toEqual(['02 Cover', '02 Dami', '03 Cover', '05 Cover', '10 Cover', '24 Niamh Kelly']);
});
