import { findMembers } from '@fitness/contract';
import { csv } from '../backend/test/spreadsheets';
import { PHONE, StaffConsole } from './support/console';
import { expect, expectAccessible, test } from './support/fixtures';

test.use(PHONE);

const list = (email: string): Buffer =>
  csv(
    'Levy list',
    'Card;Name;Email',
    '0041;Aoife Byrne;aoife@example.com',
    `0042;Bea Day;${email}`,
  );

test('a column is corrected, a problem mended, and a lost answer settled by a preview', async ({
  page,
  centre,
}) => {
  await centre.addMember('Aoife Byrne');
  const desk = await StaffConsole.open(page, centre.staffKey, '/import/members');
  await desk.chooseFile('Choose a file', 'levy.csv', list('bea at home'));
  await expect(desk.main).toContainText('Not used: A: Card');
  await desk.fill({ 'Student number': 'A: Card' });
  await expectAccessible(page);
  await desk.press('Preview');
  await expect(desk.main).toContainText('Row 4E-mail “bea at home”: Must be one e-mail address');
  await expect(desk.button('Import')).toBeHidden();

  await desk.chooseFile('Choose another file', 'levy.csv', list('bea@example.com'));
  await desk.press('Preview');
  await expect(desk.main).toContainText('Row 3Likely match: Aoife Byrne');
  await expectAccessible(page);
  const found = async () => (await centre.staff(findMembers, { query: { q: '0042' } })).members;
  expect(await found()).toEqual([]);

  await centre.fail({ path: '/api/admin/imports/members', fault: 'lost-answer', times: 1 });
  await desk.press('Import');
  await expect(desk.main).toContainText('Couldn’t confirm the import');
  await desk.press('Back to columns');
  await desk.press('Preview');
  await expect(desk.main).toContainText('This file changes nothing');
  expect(await found()).toMatchObject([{ name: 'Bea Day' }]);
});

test('a member is added by hand, and corrected', async ({ page, centre }) => {
  const desk = await StaffConsole.open(page, centre.staffKey, '/members');
  await desk.press('Add member');
  await desk.fill({ Name: 'Síle Ní Bhriain', 'Student number': 's0099', Phone: '123 4567' });
  await desk.press('Save');
  await expect(desk.main).toContainText('Start with the area code');
  await desk.fill({ Phone: '087 123 4567', 'Date of birth': '4/3/98' });
  await desk.press('Save');
  await desk.shows('Síle Ní Bhriain');

  await desk.press('Edit details');
  await desk.fill({ 'Student number': 'S0100' });
  await desk.press('Save');
  await desk.shows('Síle Ní Bhriain');
  await expect(desk.main).toContainText('S0100');
  await expect(desk.main).toContainText('4 March 1998');
});
