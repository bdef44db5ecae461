import {
  addOffer,
  editOffer,
  getCentre,
  getNews,
  listOffers,
  registerDevice,
} from '@fitness/contract';
import type { FakeCentre } from '@fitness/fake-centre';
import { CENTRE_DETAILS, DESKTOP, StaffConsole } from './support/console';
import { expect, expectAccessible, test } from './support/fixtures';

test.use(DESKTOP);

async function anOffer(centre: FakeCentre) {
  const body = {
    title: 'Half price',
    body: 'In March',
    validFrom: '2027-03-01',
    validTo: '2027-03-31',
  };
  return (await centre.staff(addOffer, { body })).offer;
}

test('a wrong key is refused, and a right one lasts only as long as the tab', async ({
  page,
  context,
  centre,
}) => {
  const desk = new StaffConsole(page);
  await page.goto('/staff/offers');
  for (const wrong of [`${centre.staffKey}x`, (await centre.addMember()).token, 'eochair mhór']) {
    await page.reload();
    await desk.fill({ 'Staff key': wrong });
    await desk.press('Sign in');
    await expect(desk.main).toContainText('This is not a staff key');
  }
  await expectAccessible(page);
  await desk.signIn(` ${centre.staffKey} `);
  await page.reload();
  await desk.shows('Offers');

  const other = await context.newPage();
  await other.goto('/staff/offers');
  await new StaffConsole(other).shows('Staff console');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await desk.shows('Staff console');
  expect(await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]))).not.toContain(
    centre.staffKey,
  );
});

test('a refused form names each field and keeps what was typed', async ({ page, centre }) => {
  const desk = await StaffConsole.open(page, centre.staffKey, '/centre');
  await desk.fill({ ...CENTRE_DETAILS, 'Entrance coordinates': '53.3852, 6.2588' });
  await desk.press('Save');
  await expect(desk.field('Entrance coordinates')).toHaveAccessibleDescription(
    /Did you mean -6.2588/,
  );
  await expect(desk.field('Entrance coordinates')).toBeFocused();

  // Only the server can tell that a phone number is wrong.
  await desk.fill({ 'Entrance coordinates': '53.3852, -6.2588' });
  await desk.press('Add contact');
  await desk.fill({ Who: 'Pool', Phone: '01 555 0100/1' }, 'contact 1');
  await desk.press('Add exception');
  await desk.fill({ Date: '25/12/27', Opens: '9am', Note: 'Christmas' }, 'exception 1');
  await desk.field('Closed').click();
  await desk.press('Save');
  await expect(desk.field('Phone')).toHaveAccessibleDescription('Give one number only, in full');
  await expect(desk.main).toContainText('Check: Other contacts');
  await expect(desk.field('Phone')).toHaveValue('01 555 0100/1');
  await expectAccessible(page);

  await desk.fill({ Phone: '01 5550101 x12' });
  await desk.press('Save');
  await expect(desk.field('Phone')).toHaveValue('01 555 0101 ext. 12');
  await desk.press('Remove contact 1');
  await desk.fill({ Facilities: 'Pool\n\nSauna' });
  await desk.press('Save');
  await expect(desk.field('Facilities')).toHaveValue('Pool\nSauna');
  await expect
    .poll(async () => (await centre.staff(getCentre)).centre)
    .toMatchObject({
      lat: 53.3852,
      lng: -6.2588,
      phone: '+35315550100',
      contacts: [],
      exceptions: [{ date: '2027-12-25', closed: true, open: null, note: 'Christmas' }],
      version: 2,
    });
});

test('a double click publishes once, and so does a second try after a lost response', async ({
  page,
  centre,
}) => {
  const desk = await StaffConsole.open(page, centre.staffKey, '/news/new');
  await desk.fill({ Title: 'Clicked twice' });
  await desk.button('Publish').dblclick();
  await desk.shows('News and events');

  await centre.fail({ method: 'POST', path: '/api/admin/news', fault: 'lost-answer', times: 1 });
  await desk.press('Add news or event');
  await desk.fill({ Title: 'Tried twice' });
  await desk.press('Publish');
  await expect(desk.main).toContainText('took too long');
  await desk.menu('Members');
  await desk.menu('Unsaved: Add news or event');
  await desk.press('Publish');
  await desk.shows('News and events');

  const titles = async () => (await centre.staff(getNews)).news.map(({ title }) => title);
  await expect.poll(titles).toEqual(['Tried twice', 'Clicked twice']);
});

test('after a lost response, one’s own save is not blamed on someone else or repeated', async ({
  page,
  centre,
}) => {
  const { id } = await anOffer(centre);
  const lose = (method: string) =>
    centre.fail({ method, path: '/api/admin/offers', fault: 'lost-answer', times: 1 });
  const desk = await StaffConsole.open(page, centre.staffKey, `/offers/${id}`);
  await lose('PATCH');
  await desk.fill({ 'Last day': '9/4/27' });
  await desk.press('Save');
  await desk.shows('Offers');

  await lose('POST');
  await desk.press('Add offer');
  await desk.fill({ Title: 'Frist', 'First day': '1/3/27', 'Last day': '7/3/27' });
  await desk.press('Publish');
  await expect(desk.main).toContainText('took too long');
  await desk.fill({ Title: 'First' });
  await desk.press('Publish');
  await expect(desk.main).toContainText('What you sent earlier did go through');
  expect((await centre.staff(listOffers)).offers).toMatchObject([
    { title: 'Frist' },
    { validTo: '2027-04-09', version: 2 },
  ]);
});

test('a slow double click on Withdraw does not restore', async ({ page, centre }) => {
  await anOffer(centre);
  const desk = await StaffConsole.open(page, centre.staffKey, '/offers');
  await desk.press('Withdraw Half price');
  await expect(desk.button('Restore Half price')).toHaveAttribute('aria-busy', 'false');
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await desk.menu('Changes');
  await expect(desk.main.getByRole('group', { name: /^(Withdrew|Restored)/ })).toHaveText([
    /^Withdrew an offer/,
  ]);

  await desk.menu('Offers');
  await desk.press('Restore Half price');
  await expect(desk.main).toContainText('Live');
});

test('two people editing one record lose neither’s work, and the second is told', async ({
  page,
  centre,
}) => {
  const { id } = await anOffer(centre);
  const desk = await StaffConsole.open(page, centre.staffKey, `/offers/${id}`);
  await desk.fill({ Title: 'Mine', Text: 'My text' });
  await centre.staff(editOffer, {
    params: { id },
    body: { title: 'Theirs', validTo: '2027-04-30', active: false },
  });
  const stored = async () => (await centre.staff(listOffers)).offers;

  await desk.press('Save');
  await expect(desk.main).toContainText('They set Title to “Theirs”');
  await expect(desk.main).toContainText('It is now withdrawn');
  await expect(desk.field('Title')).toHaveValue('Mine');
  await expect(desk.field('Last day')).toHaveValue('30/04/2027');
  expect(await stored()).toMatchObject([{ title: 'Theirs', body: 'In March' }]);
  await expectAccessible(page);

  await desk.press('Save');
  await desk.shows('Offers');
  expect(await stored()).toMatchObject([{ title: 'Mine', body: 'My text', validTo: '2027-04-30' }]);
  await expect(page.getByText('Unsaved')).toBeHidden();
});

test('typed text outlives Back, the menu and a refused key, and goes only after a question', async ({
  page,
  centre,
}) => {
  const desk = await StaffConsole.open(page, centre.staffKey, '/offers');
  await desk.press('Add offer');
  await desk.fill({ Title: 'Bring a friend', 'First day': '1/3/27', 'Last day': '7/3/27' });
  await page.goBack();
  await desk.shows('Offers');
  await desk.menu('Members');
  await desk.menu('Unsaved: Add offer');
  await expect(desk.field('Title')).toHaveValue('Bring a friend');

  await centre.fail({ method: 'POST', path: '/api/admin/offers', fault: '401', times: 1 });
  await desk.press('Publish');
  await desk.signIn(centre.staffKey);
  await expect(desk.field('Title')).toHaveValue('Bring a friend');

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await desk.confirm('Keep it');
  await desk.press('Cancel');
  await desk.confirm('Discard');
  await desk.press('Add offer');
  await expect(desk.field('Title')).toHaveValue('');
});

test('a push message says how many devices it will reach, then goes', async ({ page, centre }) => {
  const member = await centre.addMember();
  for (const [token, topic] of [
    ['a', 'events'],
    ['b', 'events'],
    ['c', 'news'],
  ] as const) {
    await member.call(registerDevice, { body: { token, platform: 'local', topics: [topic] } });
  }
  const desk = await StaffConsole.open(page, centre.staffKey, '/push');
  await desk.fill({ Topic: 'Events', Title: 'Gala', Message: 'Tonight at 7' });
  await desk.button('Continue').dblclick();
  await expect(desk.dialog).toContainText('It will reach 2 devices');
  await expectAccessible(page);
  await desk.confirm('Send');
  await expect(page.getByText('On its way to 2 devices')).toBeVisible();
  await expect(desk.field('Message')).toHaveValue('');
});
