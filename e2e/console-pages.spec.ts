import { getNews, getOffers, getSwimTimes, getTimetable, registerDevice } from '@fitness/contract';
import type { Page } from '@playwright/test';
import { CENTRE_DETAILS, DESKTOP, PHONE, StaffConsole } from './support/console';
import { expect, expectAccessible, test } from './support/fixtures';

test.use(DESKTOP);

async function expectLoadedAndAccessible(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expectAccessible(page);
  const beyond = await page.evaluate(() =>
    [...document.querySelectorAll('main *, nav *')]
      .filter((part) => part.getBoundingClientRect().right > innerWidth + 1)
      .map(({ outerHTML }) => outerHTML.slice(0, 200)),
  );
  expect(beyond).toEqual([]);
}

const SCREENS = {
  'a monitor': { viewport: DESKTOP.viewport },
  'a phone in the dark': { viewport: PHONE.viewport, colorScheme: 'dark' as const },
};

for (const [screen, options] of Object.entries(SCREENS)) {
  test.describe(`on ${screen}`, () => {
    test.use(options);

    test('every page is accessible and fits', async ({ page, centre }) => {
      test.slow();
      await centre.reset({ sample: true });
      const desk = await StaffConsole.open(page, centre.staffKey);
      const check = async (title: string | RegExp): Promise<void> => {
        await desk.shows(title);
        await expectLoadedAndAccessible(page);
      };
      const section = async (title: string): Promise<void> => {
        await desk.menu(title);
        await check(title);
      };
      const firstOn = (day: string): Promise<void> => desk.tile(day).first().click();

      await section('Today');
      await section('Classes');
      await firstOn('Tuesday 2 March');
      await check('Spin');
      await desk.press('Edit or move');
      await check('Edit Spin');
      await desk.menu('Classes');
      await desk.press('Add class');
      await desk.press('Continue');
      await check('New class');

      await section('Swim');
      await firstOn('Tuesday 2 March');
      await check('Edit swim session');

      await section('Members');
      await desk.fill({ 'Find a member': 'TOMAS' });
      await desk.main.getByRole('link', { name: 'Tomás Okafor' }).click();
      await check('Tomás Okafor');

      for (const title of ['Class types', 'News and events', 'Offers', 'Membership types']) {
        await section(title);
        await desk.main
          .getByRole('button', { name: /^Edit / })
          .first()
          .click();
        await check(/^Edit “/);
      }
      await section('Push message');
      await section('Attendance');
      await section('Centre');
      await desk.fill({ Name: 'Renamed' });
      await desk.press('Save');
      await expect(page.getByText('Centre saved')).toBeVisible();
      await expect(page.getByText('Centre saved')).toBeHidden();
      await section('Changes');
    });
  });
}

test('markup typed into any field shows as text in both apps', async ({ page, centre }) => {
  test.slow();
  const markup = (field: string): string => `<img src=x id=ran><b id=ran>${field}</b>&amp;`;
  const typedInto = (...labels: string[]): Record<string, string> =>
    Object.fromEntries(labels.map((label) => [label, markup(label)]));
  async function expectAsText(...labels: string[]): Promise<void> {
    for (const label of labels) {
      await expect(page.getByText(markup(label)).filter({ visible: true }).first()).toBeVisible();
    }
    await expect(page.locator('#ran')).toHaveCount(0);
  }
  const slot = { Date: '2/3/27', 'Start time': '6pm', 'Length in minutes': '45' };

  const desk = await StaffConsole.open(page, centre.staffKey);
  async function add(
    section: string,
    noun: string,
    typed: Record<string, string>,
    save: string,
  ): Promise<void> {
    await desk.menu(section);
    await desk.press(`Add ${noun}`);
    await desk.fill(typed);
    await desk.press(save);
    if (save === 'Continue') await desk.confirm('Add to timetable');
    await desk.shows(section);
  }
  await add('Class types', 'class type', typedInto('Name', 'Description'), 'Save');
  await expectAsText('Name', 'Description');
  await add(
    'Classes',
    'class',
    { 'Class type': markup('Name'), ...typedInto('Instructor', 'Room'), ...slot, Capacity: '5' },
    'Continue',
  );
  await expectAsText('Name', 'Instructor', 'Room');
  await add('Swim', 'swim session', { ...typedInto('Pool or lanes', 'Note'), ...slot }, 'Continue');
  await expectAsText('Pool or lanes', 'Note');
  await add('News and events', 'news or event', typedInto('Title', 'Text'), 'Publish');
  await expectAsText('Title');
  await add(
    'Offers',
    'offer',
    { ...typedInto('Title', 'Text'), 'First day': '1/3/27', 'Last day': '9/3/27' },
    'Publish',
  );
  await expectAsText('Title');
  await add(
    'Membership types',
    'membership type',
    { ...typedInto('Name', 'Benefits'), 'Price in euro': '5' },
    'Save',
  );
  await expectAsText('Name');

  const member = await centre.addMember(markup('Member'));
  await member.call(registerDevice, {
    body: { token: 'phone', platform: 'local', topics: ['news'] },
  });
  await desk.menu('Push message');
  await desk.fill(typedInto('Title', 'Message'));
  await desk.press('Continue');
  await expectAsText('Title', 'Message');
  await desk.confirm('Send');

  await desk.menu('Members');
  await desk.fill({ 'Find a member': markup('Member') });
  await expectAsText('Member');

  await desk.menu('Centre');
  for (const noun of ['contact', 'note', 'exception']) await desk.press(`Add ${noun}`);
  await desk.fill({
    ...CENTRE_DETAILS,
    ...typedInto('Name', 'Address', 'Facilities', 'Who', 'Directions', 'Note'),
    'E-mail': 'pool@example.com',
    Date: '2/3/27',
  });
  await desk.press('Save');
  // The centre has no hours yet, so both sessions fall in closed time.
  await desk.dialog.getByRole('tab', { name: 'Keep them' }).click();
  await desk.confirm('Save and keep them');
  await expect(desk.button('Discard changes')).toBeHidden();

  const idOf = ([first]: { id: string }[]): string => String(first?.id);
  const memberPages = {
    [`/class/${idOf((await centre.staff(getTimetable)).sessions)}`]: [
      'Name',
      'Description',
      'Instructor',
      'Room',
    ],
    [`/swim/${idOf((await centre.staff(getSwimTimes)).sessions)}`]: ['Pool or lanes', 'Note'],
    [`/news/${idOf((await centre.staff(getNews)).news)}`]: ['Title', 'Text'],
    [`/offer/${idOf((await centre.staff(getOffers)).offers)}`]: ['Title', 'Text'],
    '/memberships': ['Name', 'Benefits'],
    '/centre': ['Name', 'Address', 'Facilities', 'Who', 'Directions', 'Note'],
  };
  for (const [route, labels] of Object.entries(memberPages)) {
    await page.goto(route);
    await expectAsText(...labels);
  }
});
