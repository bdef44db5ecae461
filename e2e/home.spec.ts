import { addNewsItem, addOffer, editClass, editNewsItem } from '@fitness/contract';
import type { FakeCentre } from '@fitness/fake-centre';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

async function publish(centre: FakeCentre, title: string, body = 'Bring a hat.') {
  return (await centre.staff(addNewsItem, { body: { kind: 'news', title, body } })).newsItem;
}

async function offerUntil(centre: FakeCentre, title: string, validTo: string) {
  const body = { title, body: 'Ask at reception.', validFrom: '2027-02-01', validTo };
  return (await centre.staff(addOffer, { body })).offer;
}

test('Home is empty, then refreshes to the latest five items and current offers', async ({
  page,
  centre,
}) => {
  await page.goto('/');
  await expect(page.getByText('No news yet')).toBeVisible();

  for (const number of [1, 2, 3, 4, 5, 6]) await publish(centre, `Story ${number}`);
  await offerUntil(centre, 'Free towel', '2027-03-01');
  await offerUntil(centre, 'Free hat', '2027-02-28');
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText(/^Story/)).toHaveText([6, 5, 4, 3, 2].map((n) => `Story ${n}`));
  await expect(page.getByText(/^Free/)).toHaveText(['Free towel']);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Free towel' }).click();
  await expect(page.getByRole('main')).toContainText(
    'Valid from1 February 2027Valid until1 March 2027Ask at reception.',
  );
  await expectAccessible(page);
});

test('a failed load is not taken for no news', async ({ page, centre }) => {
  await publish(centre, 'Pool reopens');
  await centre.fail({ path: '/api/news', fault: '500' });
  await page.goto('/');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await expect(page.getByText('No news yet')).toBeHidden();
  await centre.mend();
  await expect(page.getByText('Pool reopens')).toBeVisible();
});

test('Home shows the next class, and says if the centre cancels it', async ({ page, centre }) => {
  const member = await centre.addMember();
  await member.book(await centre.addClass({ startsAt: '2027-03-04T18:00:00Z' }));
  const yoga = await centre.addClass({ startsAt: '2027-03-02T18:00:00Z', name: 'Yoga' });
  await member.book(yoga);
  await openAs(page, member, '/');
  await expect(page.getByRole('heading', { name: 'Next class: Tomorrow' })).toBeVisible();
  const row = page.getByRole('link', { name: '18:00' });
  await expect(row).toContainText(/Yoga.*Booked/);

  await centre.staff(editClass, { params: { id: yoga.id }, body: { status: 'cancelled' } });
  await expect(row).toContainText(/Yoga.*Class cancelled/);
});

test('news reads offline unopened, and a saved offer still runs out', async ({ page, centre }) => {
  const item = await publish(centre, 'Pool reopens', '<b>Bring</b> a hat.');
  const offer = await offerUntil(centre, 'Free towel', '2027-03-01');
  await page.goto('/account');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('offline-cache')))
    .toMatch(/(?=.*Pool reopens)(?=.*Free towel)/);

  await centre.fail({ path: '/api', fault: 'offline' });
  await page.goto(`/news/${item.id}`);
  await expect(page.getByText('<b>Bring</b> a hat.')).toBeVisible();
  await expect(page.getByText(/^Offline – last updated/)).toBeVisible();

  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + 20 * 3_600_000);
  await page.goto(`/offer/${offer.id}`);
  await expect(page.getByText('This offer is no longer available')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Pool reopens')).toBeVisible();
  await expect(page.getByText('Free towel')).toBeHidden();
});

test('a withdrawn item says so, though a copy is saved', async ({ page, centre }) => {
  const { id } = await publish(centre, 'Pool reopens');
  await page.goto(`/news/${id}`);
  await expect(page.getByRole('heading', { name: 'Pool reopens' })).toBeVisible();
  await centre.staff(editNewsItem, { params: { id }, body: { active: false } });
  await page.reload();
  await expect(page.getByText('This news is no longer available')).toBeVisible();
  await expect(page.getByText('Pool reopens')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Share' })).toBeHidden();
});
