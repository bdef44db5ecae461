import { readFile } from 'node:fs/promises';
import { editClass, getNotices } from '@fitness/contract';
import { button, openTab, row, TOMORROW, TONIGHT, words } from './support/booking';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

test('unread notices show on Home, and the list reads offline', async ({ page, centre }) => {
  const spin = await centre.addClass({ startsAt: TONIGHT, capacity: 1 });
  const [holder, member] = [await centre.addMember('Tomás Okafor'), await centre.addMember()];
  const held = await holder.book(spin);
  await member.book(spin);
  await openAs(page, member, '/');
  await expect(words(page, 'Waitlist #1')).toBeVisible();

  await holder.cancel(held);
  await centre.staff(editClass, { params: spin, body: { room: 'Main Hall' } });
  await expect(row(page, 'New room: Spin')).toContainText('It is now in Main Hall');
  await expectAccessible(page);
  await row(page, 'You’re in: Spin').click();
  await expect(words(page, 'You have a space')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'You’re in: Spin')).toBeHidden();

  await centre.fail({ path: '/api', fault: 'offline' });
  await page.reload();
  await openTab(page, 'Account');
  await row(page, 'Notices 1 new').click();
  await expect(row(page, 'New room: Spin')).toContainText(/New$/);
  await expect(row(page, 'You’re in: Spin')).toBeVisible();
  await expectAccessible(page);

  await centre.mend();
  const unread = async () => (await member.call(getNotices)).notices.filter(({ read }) => !read);
  await expect.poll(unread).toEqual([]);
});

test('Remind me sends one push, and the last minute counts down to Book', async ({
  page,
  centre,
}) => {
  const spin = await centre.addClass({ startsAt: '2027-03-08T18:00:00Z' });
  await openAs(page, await centre.addMember(), `/class/${spin.id}`);
  await expect(button(page, 'Opens Mon 1 Mar 18:00')).toBeDisabled();
  await button(page, 'Remind me').dblclick({ delay: 100 });
  await expect(words(page, 'Reminder set for Mon 1 Mar 17:55')).toBeVisible();
  await expectAccessible(page);

  await centre.setClock('2027-03-01T17:55:00Z');
  await expect(words(page, 'Booking opens at 18:00: Spin')).toBeVisible();

  await centre.setClock('2027-03-01T17:59:00Z');
  await page.reload();
  const countdown = page.getByRole('button', { name: /^Opens in \d+ s$/ });
  await expect(countdown).not.toHaveText(await countdown.innerText());
  await centre.setClock('2027-03-01T17:59:58Z');
  await expect(button(page, 'Book')).toBeEnabled();
});

test('a booking goes into a calendar by its own file, and by the private feed', async ({
  page,
  centre,
}) => {
  const spin = await centre.addClass({ startsAt: TOMORROW });
  const member = await centre.addMember();
  await member.book(spin);
  await openAs(page, member, `/class/${spin.id}`);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  const file = await readFile(await (await download).path(), 'utf8');
  expect(file).toContain('DTSTART:20270302T180000Z');

  await page.goto('/account');
  await row(page, 'Calendar feed').click();
  await button(page, 'Make my feed').click();
  const address = await words(page, /\/api\/calendar\//).innerText();
  await expectAccessible(page);
  expect(await (await fetch(address)).text()).toContain('DTSTART:20270302T180000Z');

  await page.reload();
  await expect(words(page, 'Your feed is on')).toBeVisible();
  await button(page, 'Turn the feed off').click();
  await button(page, 'Turn off').click();
  await expect(button(page, 'Make my feed')).toBeVisible();
  expect((await fetch(address)).status).toBe(404);
});
