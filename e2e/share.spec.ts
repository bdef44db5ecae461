import { expect, test } from './support/fixtures';

test.beforeEach(({ centre }) => centre.reset({ sample: true }));

const SHARES = [
  ['check 12: news', '/news/new-racks', 'Six new racks in the weights room', 'has reopened'],
  ['an offer', '/offer/bring-a-friend', 'Bring a friend for free', 'Until '],
  ['a class', '/class/spin-2027-03-02-0715', 'Spin', 'Tue 2 Mar, 07:15–08:00'],
  ['a swim', '/swim/swim-2027-03-01-0700', 'Lane swim', 'Mon 1 Mar, 07:00–09:00', '/swim'],
] as const;

for (const [name, path, title, summary, from = path] of SHARES) {
  test(`${name} reaches the share sheet with a link that opens it`, async ({ page, baseURL }) => {
    const sheet: ShareData[] = [];
    await page.exposeFunction('openSheet', (data: ShareData) => sheet.push(data));
    await page.addInitScript('navigator.share = (data) => window.openSheet(data)');
    await page.goto(from);
    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('offline-cache')))
      .toContain('Ashgrove');
    await page
      .getByRole('button', { name: /^Share/ })
      .first()
      .click();

    const url = baseURL + path;
    await expect
      .poll(() => sheet)
      .toEqual([{ title, url, text: expect.stringContaining(summary) }]);
    expect(sheet[0]?.text).toMatch(/\nAshgrove[^\n]*$/);
    await page.goto(url);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  });
}

test('a browser with no share sheet copies the link', async ({ page, context, baseURL }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript('navigator.share = undefined');
  await page.goto('/news/new-racks');
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${baseURL}/news/new-racks`,
  );
});
