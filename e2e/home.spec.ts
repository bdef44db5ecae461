import { addNewsItem, addOffer, editClass, editNewsItem, editOffer } from '@fitness/contract';
import type { FakeCentre } from '@fitness/fake-centre';
import { StaffConsole } from './support/console';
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
  const row = page.getByRole('link', { name: /^18:00/ });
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

for (const learntFrom of ['its own screen', 'the list']) {
  test(`an offer known from ${learntFrom} to be withdrawn stays gone offline`, async ({
    page,
    centre,
  }) => {
    const { id } = await offerUntil(centre, 'Free towel', '2027-03-31');
    const saved = () => page.evaluate(() => localStorage.getItem('offline-cache'));
    await page.goto(`/offer/${id}`);
    await expect.poll(saved).toMatch(/Free towel.*Free towel/);
    await page.goto('about:blank');
    await centre.staff(editOffer, { params: { id }, body: { active: false } });
    if (learntFrom !== 'the list') await centre.fail({ path: '/api/live', fault: '500' });
    await page.goto(learntFrom === 'the list' ? '/' : `/offer/${id}`);
    await expect.poll(saved).toContain('"offers":[]');

    await centre.fail({ path: '/api', fault: 'offline' });
    await page.goto(`/offer/${id}`);
    await expect(page.getByText('This offer is no longer available')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText(/^Offline/).first()).toBeVisible();
    await expect(page.getByText('Free towel')).toBeHidden();

    await centre.mend();
    await centre.staff(editOffer, { params: { id }, body: { active: true } });
    await page.getByRole('link', { name: 'Free towel' }).click();
    await expect(page.getByText('Ask at reception.')).toBeVisible();
  });
}

test('a date has its year where that differs, and a past event says so', async ({
  page,
  centre,
}) => {
  await offerUntil(centre, 'Free towel', '2028-01-05');
  const body = { kind: 'event' as const, title: 'Carol swim', body: '', eventDate: '2026-12-19' };
  await centre.staff(addNewsItem, { body });
  await page.goto('/');
  await expect(page.getByText('Until Wed 5 Jan 2028')).toBeVisible();
  await page.getByText('Past event · Sat 19 Dec 2026').click();
  await expect(page.getByText('Took placeSaturday 19 December 2026')).toBeVisible();
});

test('staff are warned of a missing or past date', async ({ page, centre }) => {
  const desk = await StaffConsole.open(page, centre.staffKey, '/news/new');
  const warning = desk.main.getByRole('alert');
  await desk.fill({ Kind: 'Event' });
  await expect(warning).toContainText('This event has no date');
  await desk.fill({ 'Date of the event': '5/3/2026' });
  await expect(warning).toContainText('Thu 5 Mar 2026 has passed');
  await desk.fill({ 'Date of the event': '1/3/2027' });
  await expect(warning).toBeHidden();

  await page.goto('/staff/offers/new');
  await desk.fill({ 'Last day': '28/2/2026' });
  await expect(warning).toContainText('Members will not see this offer');
});

test('news has tappable links, and its poster whole', async ({ page, centre }) => {
  const imageUrl = 'https://posters.example/gala.svg';
  const poster = '<svg xmlns="http://www.w3.org/2000/svg" width="700" height="1000"/>';
  await page.route(imageUrl, (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: poster }),
  );
  const body =
    'See https://example.ie/gala, not http://example.ie. Ask gala@example.ie or 01 555 0100.';
  const { newsItem } = await centre.staff(addNewsItem, {
    body: { kind: 'news', title: 'Gala', body, imageUrl },
  });
  await page.goto(`/news/${newsItem.id}`);
  const picture = page.getByRole('img', { name: 'The item’s picture' });
  await expect.poll(() => picture.boundingBox()).toMatchObject({ width: 350, height: 500 });
  expect(
    await page
      .getByRole('link')
      .evaluateAll((links) => links.map((link) => link.getAttribute('href'))),
  ).toEqual(['https://example.ie/gala', 'mailto:gala@example.ie', 'tel:+35315550100']);
  await expectAccessible(page);
});
