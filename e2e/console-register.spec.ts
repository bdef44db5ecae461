import { markAttendance } from '@fitness/contract';
import { DESKTOP, StaffConsole } from './support/console';
import { expect, expectAccessible, test } from './support/fixtures';

test.use(DESKTOP);

const TONIGHT = '2027-03-01T18:00:00Z';
const MARKS = { method: 'PATCH', path: '/api/admin/bookings' };

test('the register shows who is booked, waiting and late, and keeps its marks', async ({
  page,
  centre,
}) => {
  const session = await centre.addClass({ startsAt: '2027-03-01T10:30:00Z', capacity: 2 });
  const leaver = await centre.addMember('Late Leaver');
  await leaver.cancel(await leaver.book(session));
  await centre.fill(session, 3);

  const desk = await StaffConsole.open(page, centre.staffKey, `/classes/${session.id}`);
  await expect(desk.main).toContainText(
    /Booked: 2 of 2.*Member 1Member 2Waiting: 1Member 3Position 1Cancelled late: 1Late Leaver/,
  );
  await expect(desk.main.getByRole('tab')).toHaveCount(0);

  await centre.setClock('2027-03-01T10:31:00Z');
  await page.reload();
  await desk.mark('Member 1', 'Attended').click();
  await desk.mark('Member 2', 'No-show').click();
  const marked = desk.main.getByRole('tab', { selected: true });
  await expect(marked).toHaveText(['Attended', 'No-show']);
  await expect(desk.main).not.toContainText('Saving…');
  await page.reload();
  await desk.mark('Member 2', 'Unmarked').click();
  await expect(marked).toHaveText(['Attended', 'Unmarked']);
});

test('the last tap wins on a bad link, and a stale page undoes no colleague’s mark', async ({
  page,
  context,
  centre,
}) => {
  const session = await centre.addClass({ startsAt: TONIGHT });
  const [aoife, li] = [await centre.addMember('Aoife Byrne'), await centre.addMember('Li Wei')];
  await aoife.book(session);
  const lisBooking = await li.book(session);
  await centre.setClock(TONIGHT);
  const desk = await StaffConsole.open(page, centre.staffKey, `/classes/${session.id}`);
  const marked = desk.main.getByRole('tab', { selected: true });
  const stored = async () => (await aoife.bookings())[0]?.status;

  await centre.fail({ ...MARKS, fault: 'delay', times: 1 });
  await desk.mark('Aoife Byrne', 'No-show').click();
  await desk.mark('Aoife Byrne', 'Attended').click();
  await expect(desk.main).toContainText('Saving…');
  await centre.mend();
  await expect(desk.main).not.toContainText('Saving…');
  expect(await stored()).toBe('attended');

  // From here the page cannot read the register, so it hears of nothing but its own marks.
  await centre.fail({ path: '/api/admin/classes', fault: 'offline' });
  await centre.fail({ ...MARKS, fault: 'lost-answer', times: 1 });
  await desk.mark('Aoife Byrne', 'No-show').click();
  await expect(desk.main).toContainText('Not confirmed');
  await expect(desk.main).toContainText('Not up to date');
  await desk.mark('Aoife Byrne', 'Attended').click();
  await expect.poll(stored).toBe('attended');

  await centre.staff(markAttendance, { params: lisBooking, body: { status: 'attended' } });
  await desk.mark('Li Wei', 'No-show').click();
  await expect(desk.main).toContainText('A colleague has just changed this mark');
  expect((await li.bookings())[0]?.status).toBe('attended');

  await context.setOffline(true);
  await expect(desk.main).toContainText('OfflineThis page is as it was at 18:0');
  await centre.mend();
  await context.setOffline(false);
  await expect(marked).toHaveText(['Attended', 'Attended']);
  await expect(desk.main).not.toContainText('This page is as it was');
});

test('a drop-out’s space goes to someone waiting, and another member is moved', async ({
  page,
  centre,
}) => {
  const session = await centre.addClass({ startsAt: TONIGHT, capacity: 2 });
  await centre.addClass({ startsAt: '2027-03-02T18:00:00Z' });
  await centre.fill(session, 4);
  await centre.addMember('Lapsed Member', { paidUp: false });
  await centre.setClock('2027-03-01T17:40:00Z');
  const desk = await StaffConsole.open(page, centre.staffKey, `/classes/${session.id}`);
  const choose = (name: string | RegExp) => desk.dialog.getByRole('button', { name }).click();
  await expect(desk.mark('Member 1', 'Attended')).toBeVisible();
  await expect(desk.mark('Member 1', 'No-show')).toBeHidden();

  await desk.press('Options for Member 1');
  await choose('Cancel booking');
  await expect(
    desk.dialog.getByRole('switch', { name: 'Count as a late cancellation' }),
  ).toBeChecked();
  await desk.confirm('Cancel booking');
  await desk.press('Admit Member 4');
  await expect(desk.dialog).toContainText('ahead of 1 member waiting');
  await desk.confirm('Book');

  await desk.press('Options for Member 3');
  await choose('Move to another class');
  await choose(/^Spin/);
  await desk.confirm('Move booking');
  await expect(desk.main).toContainText(
    /Booked: 2 of 2.*Member 2.*Member 4.*Waiting: 0.*Cancelled late: 1Member 1/s,
  );
  await expectAccessible(page);

  await desk.press('Book a member');
  await desk.dialog.getByLabel('Find a member').fill('lapsed');
  await choose(/^Lapsed Member/);
  await expect(desk.dialog).toContainText('This member has no active membership');
  await expect(desk.button('Book', desk.dialog)).toBeDisabled();
  await desk.button('Go back', desk.dialog).click();
  await desk.confirm('Close');

  await desk.press('Options for Member 1');
  await desk.confirm('Open their page');
  await expect(desk.main).toContainText('0 no-shows · 1 late cancellation');
});
