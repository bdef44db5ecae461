import { readFile } from 'node:fs/promises';
import { saveCentre } from '@fitness/contract';
import type { TestMember } from '@fitness/fake-centre';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { row, words } from './support/booking';
import { DESKTOP, PHONE, StaffConsole } from './support/console';
import { test as base, expect, expectAccessible, openAs } from './support/fixtures';

/** Opens a page on another device, which shares nothing with the test's own. */
const test = base.extend<{ openDevice: (device: BrowserContextOptions) => Promise<Page> }>({
  openDevice: async ({ browser, baseURL }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (device) => {
      const context = await browser.newContext({ baseURL, ...device });
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

const CENTRE = {
  name: 'Ashgrove Sport',
  address: 'College Road',
  lat: 53.38,
  lng: -6.25,
  phone: '01 555 0100',
  email: 'sport@example.com',
  openingHours: [1, 2, 3, 4, 5].map((day) => ({ day, open: '07:00', close: '22:00' })),
  contacts: [],
  gettingHere: [],
  exceptions: [],
  facilities: [],
};

test('the desk gets through a bad week, and members see each step', async ({
  page,
  openDevice,
  centre,
}) => {
  test.slow();
  await centre.staff(saveCentre, { body: CENTRE });
  const spin = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z' });
  const yoga = await centre.addClass({
    startsAt: '2027-03-03T18:00:00Z',
    name: 'Yoga',
    capacity: 3,
  });
  await centre.addClass({ startsAt: '2027-03-04T18:00:00Z', name: 'Pilates' });
  const aoife = await centre.addMember('Aoife Byrne');
  const tomas = await centre.addMember('Tomás Okafor');
  const absent = await centre.addMember('Cian Walsh');
  const walkIn = await centre.addMember('Li Wei');
  await aoife.book(spin);
  await aoife.book(yoga);
  await absent.book(yoga);

  const desk = await StaffConsole.open(await openDevice(DESKTOP), centre.staffKey, '/');
  await desk.shows('Today');
  /** A member's own phone. */
  const phoneOf = async (member: TestMember, route: string) => {
    const phone = await openDevice(PHONE);
    await openAs(phone, member, route);
    return phone;
  };
  await openAs(page, aoife, '/');

  await test.step('a storm closes Tuesday', async () => {
    await desk.menu('Close a day');
    await desk.fill({ 'First day': '2/3/27', Reason: 'Storm Éowyn' });
    await desk.press('Continue');
    await expect(desk.dialog).toContainText('This cancels 1 class');
    await expect(
      desk.dialog.getByRole('listitem').filter({ hasText: 'Aoife Byrne' }),
    ).toBeVisible();
    await desk.confirm('Close the centre');
    await desk.tile('Tuesday 2 March').click();
    await expect(desk.main).toContainText('Aoife ByrneBooked when it was cancelled');

    await expect(row(page, 'Cancelled: Spin')).toContainText('Storm Éowyn');
    await expect(words(page, 'Centre closed Tue 2 Mar')).toBeVisible();
  });

  await test.step('a cover instructor takes Wednesday and Thursday', async () => {
    await desk.menu('Classes');
    await desk.press('Select');
    await desk.fill({ 'Add to the selection': 'Instructor: Niamh Kelly' });
    await desk.press('Change instructor');
    await desk.dialog.getByLabel('Instructor', { exact: true }).fill('Gráinne Ní Bhriain');
    await desk.button('Continue', desk.dialog).click();
    await desk.confirm('Change 2 classes');
    await desk.tile('Wednesday 3 March').click();
    await desk.press('Message class');
    await desk.dialog.getByLabel('Message', { exact: true }).fill('Bring your own mat');
    await desk.confirm('Send');

    await expect(row(page, 'New instructor: Yoga')).toContainText('Gráinne Ní Bhriain');
    await expect(row(page, 'Bring your own mat')).toBeVisible();
  });

  await test.step('a member rings after booking has closed', async () => {
    await centre.setClock('2027-03-03T17:40:00Z');
    await desk.menu('Members');
    await desk.fill({ 'Find a member': 'tomas' });
    await desk.main.getByRole('link', { name: 'Tomás Okafor' }).click();
    await desk.press('Book a class');
    await desk.dialog.getByRole('button', { name: /^Yoga/ }).click();
    await expectAccessible(desk.page);
    await desk.confirm('Book');
    await expect(desk.main.getByRole('button', { name: /^Yoga/ })).toContainText('Booked');

    const phone = await phoneOf(tomas, `/class/${yoga.id}`);
    await expect(words(phone, 'You have a space')).toBeVisible();
    await phone.close();
  });

  await test.step('the instructor takes the register on a phone', async () => {
    await centre.setClock('2027-03-03T18:05:00Z');
    const key = await centre.addInstructorKey('Gráinne');
    const instructor = await StaffConsole.open(await openDevice(PHONE), key, '/');
    await expect(instructor.main).toContainText(/On nowYoga.*Full/s);
    await instructor.main.getByRole('link', { name: /^Yoga/ }).tap();
    await instructor.mark('Cian Walsh', 'No-show').tap();
    await instructor.button('Mark all present').tap();
    await expect(instructor.main).toContainText('2 attended · 1 no-show · 0 unmarked');
    await expect(instructor.main).not.toContainText('Saving…');
    await expect(instructor.main.getByRole('button')).toHaveText([
      'Mark all present',
      'Back to the week',
    ]);
    const name = await instructor.main.getByText('Tomás Okafor').boundingBox();
    expect(name?.height, 'the name is on one line').toBeLessThan(30);
    await expectAccessible(instructor.page);
    await instructor.page.goto('/staff/members');
    await expect(instructor.main).toContainText('This page is for the desk');
    await instructor.page.close();

    await page.goto('/bookings');
    await page.getByRole('tab', { name: 'Past' }).click();
    await expect(row(page, 'Yoga')).toContainText('Attended');
  });

  await test.step('a walk-in gets the no-show’s space', async () => {
    await desk.menu('Today');
    await desk.main.getByRole('link', { name: /^Yoga/ }).click();
    await desk.press('Options for Cian Walsh');
    await desk.button('Give the space away', desk.dialog).click();
    await desk.dialog.getByLabel('Find a member').fill('li');
    await desk.dialog.getByRole('button', { name: /^Li Wei/ }).click();
    await expect(desk.dialog).toContainText('They get the space of Cian Walsh');
    await desk.confirm('Book');
    await desk.mark('Li Wei', 'Attended').click();
    await expect(desk.main).toContainText(/Booked: 3 of 3.*space given away: 1Cian Walsh/s);

    for (const [member, notice] of [
      [walkIn, 'You’re booked: Yoga'],
      [absent, 'Space given away: Yoga'],
    ] as const) {
      const phone = await phoneOf(member, '/notices');
      await expect(row(phone, notice)).toBeVisible();
      await phone.close();
    }
  });

  await test.step('the report and the log tell the week', async () => {
    await desk.menu('Attendance');
    const download = desk.page.waitForEvent('download');
    await desk.press('Download CSV');
    const csv = await readFile(await (await download).path(), 'utf8');
    expect(csv).toMatch(/^\uFEFF"Date"/);
    expect(csv).toContain('"Yoga","Gráinne Ní Bhriain","Studio 1","Scheduled",3,3,0,3,1,0');

    await desk.menu('Changes');
    await expect(desk.main).toContainText('Instructor: Niamh Kelly → Gráinne Ní Bhriain');
    await expect(desk.main).toContainText(
      'Cian Walsh · Yoga, Wed 3 Mar 18:00Status: Booked → No-showGráinne',
    );
  });
});
