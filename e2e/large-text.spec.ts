import { button, TOMORROW, words } from './support/booking';
import { expect, openAs, test } from './support/fixtures';
import { misfitWords, scaleText } from './support/large-text';

test.use({ viewport: { width: 320, height: 568 } });

test('at 200% on a small phone, words fit and a class can be read', async ({ page, centre }) => {
  await scaleText(page, 2);
  await centre.reset({ sample: true });
  const member = await centre.addMember();
  const session = await centre.addClass({ startsAt: TOMORROW, name: 'Conditioning' });
  await member.book(session);

  await openAs(page, member, '/activity');
  await button(page, 'Connect health').click();
  await button(page, 'Allow').click();
  await expect(words(page, 'minutes this week')).toHaveCSS('font-size', '26px');
  const ring = await page.getByTestId('ring').boundingBox();
  const count = await words(page, '160/150').boundingBox();
  expect(count?.y).toBeGreaterThanOrEqual((ring?.y ?? NaN) + (ring?.height ?? NaN));

  const screens = {
    '/activity': 'Streak 4',
    '/': 'Conditioning',
    '/classes': / min$/,
    '/centre': 'Opening hours',
    '/account': 'Memberships',
    '/bookings': 'Conditioning',
    [`/class/${session.id}`]: 'You have a space',
  };
  for (const [route, text] of Object.entries(screens)) {
    await page.goto(route);
    await expect(words(page, text).first()).toBeVisible();
    expect(await misfitWords(page), route).toEqual([]);
  }
  for (const part of ['Share', 'Cancel', 'Change']) {
    await expect(button(page, part)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByRole('heading', { name: 'Conditioning' })).toBeInViewport({ ratio: 1 });
});
