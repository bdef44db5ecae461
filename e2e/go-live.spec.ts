import { readFile } from 'node:fs/promises';
import { addDays, addMonths, dateLabel, dayLabel, inDublin, WEEKDAYS } from '@fitness/time';
import { csvOf, levyList, xlsx } from '../backend/test/spreadsheets';
import { button, openTab, row, words } from './support/booking';
import { CENTRE_DETAILS, DESKTOP, StaffConsole } from './support/console';
import { expect } from './support/fixtures';
import { test } from './support/program';

const CLASSES = 'Spin Yoga Pilates Circuits Boxfit Step Zumba Core Barre Kettlebells'.split(' ');
const STARTS = '7am 8am 9am 11am noon 1.10pm 4pm 5pm 6pm 7pm'.split(' ');
const WEEK = WEEKDAYS.flatMap((day) =>
  CLASSES.map((name, slot) => [day, STARTS[slot] ?? '', '45 min', name, 'Gráinne', 'Studio 1']),
);
/** 15,000 members take a while where other suites share the machine. */
const LONG = { timeout: 180_000 };

test.use({ serviceWorkers: 'allow' });

test('a centre goes live through the console alone, with no outside account', async ({
  page,
  browser,
  program,
}) => {
  test.setTimeout(600_000);
  const today = inDublin(Date.now()).date;
  // Near enough for Renew to be offered.
  const levyEnds = addDays(today, 10);
  const members = levyList(15_000, 'Student levy', levyEnds);
  const [number = '', firstName, surname] = members[9876] ?? [];
  const name = `${firstName} ${surname}`;

  const monitor = await browser.newPage({ ...DESKTOP, baseURL: program.origin });
  const desk = await StaffConsole.open(monitor, await program.run('staff-key', 'add', 'Desk'));

  await test.step('enter the centre and its membership types', async () => {
    await desk.menu('Centre');
    await desk.fill(CENTRE_DETAILS);
    for (const [index, Day] of WEEKDAYS.entries()) {
      await desk.press('Add period');
      await desk.fill({ Day, Opens: '7am', Closes: '10pm' }, `period ${index + 1}`);
    }
    await desk.press('Save');
    await expect(desk.field('Closes', 'period 7')).toHaveValue('22:00');

    await desk.menu('Membership types');
    for (const [Name, price] of [
      ['Student levy', '0'],
      ['Annual', '195'],
    ] as const) {
      await desk.press('Add membership type');
      await desk.fill({ Name, 'Price in euro': price, Lasts: 'A year' });
      if (price === '0') await desk.main.getByRole('switch', { name: 'On sale' }).click();
      await desk.press('Save');
      await desk.shows('Membership types');
    }
  });

  await test.step('import a week of 70 classes, for four weeks', async () => {
    await desk.menu('Import');
    await desk.main.getByRole('tab', { name: 'Classes' }).click();
    await desk.shows('Import classes');
    const headings = ['Day', 'Time', 'Length', 'Class', 'Teacher', 'Where'];
    await desk.chooseFile(
      'Choose a file',
      'week.csv',
      csvOf([['Spring timetable'], headings, ...WEEK]),
    );
    await desk.fill({
      'Repeat weekly from': addDays(today, 1),
      'Repeat weekly until': addDays(today, 28),
      Capacity: 'One value for every row',
      'Capacity for every row': '20',
    });
    await desk.press('Preview');
    await expect(desk.main).toContainText('New classes on the timetable: 280');
    await expect(desk.main).toContainText(`New class types: ${CLASSES.join('; ')}`);
    await desk.press('Import');
    await expect(desk.main).toContainText('The import is done');
  });

  const link = await test.step('import 15,000 members, and download their links', async () => {
    await desk.main.getByRole('tab', { name: 'Members' }).click();
    await desk.shows('Import members');
    await desk.chooseFile('Choose a file', 'levy.xlsx', xlsx({ Levy: members }));
    await desk.button('Preview').click(LONG);
    await expect(desk.main).toContainText('Rows to add15,000', LONG);
    await desk.press('Import');
    await expect(desk.main.getByRole('progressbar')).toBeVisible();
    await expect(desk.main).toContainText('Rows added15,000', LONG);

    const download = monitor.waitForEvent('download', LONG);
    await desk.press('Download sign-in links');
    const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\n');
    expect(lines).toHaveLength(15_001);
    return /http[^,"]+/.exec(lines.find((line) => line.includes(name)) ?? '')?.[0] ?? '';
  });

  await test.step('a member signs in by their link, and books', async () => {
    await page.goto(link);
    await button(page, 'Sign in').click();
    await expect(words(page, name)).toBeVisible();
    await openTab(page, 'Classes');
    await page.getByRole('tab', { name: dayLabel(addDays(today, 2)) }).click();
    await row(page, 'Zumba').click();
    await button(page, 'Book').click();
    await expect(words(page, 'Booked').first()).toBeVisible();
  });

  await test.step('they renew, and pay at the desk', async () => {
    await page.goto('/account');
    await button(page, 'Renew').click();
    await expect(button(page, 'Renew with Annual')).toBeVisible();
    await expect(button(page, 'Renew with Student levy')).toBeHidden();
    await button(page, 'Renew with Annual').click();
    await button(page, 'Renew and pay at reception').click();
    await expect(words(page, /Pay €195 .*at reception/).first()).toBeVisible();

    await desk.menu('Members');
    await desk.fill({ 'Find a member': number });
    await desk.main.getByRole('link', { name }).click();
    await expect(desk.main).toContainText('Zumba');
    await desk.main.getByRole('button', { name: /^Record payment/ }).click();
    await desk.dialog.getByLabel('Receipt reference').fill('R-1');
    await desk.confirm('Record as paid');

    await page.goto('/account');
    const lastDay = dateLabel(addMonths(addDays(levyEnds, 1), 12));
    await expect(words(page, new RegExp(lastDay)).first()).toBeVisible();
  });
});
