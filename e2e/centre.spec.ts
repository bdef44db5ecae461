import { getCentre, saveCentre } from '@fitness/contract';
import type { FakeCentre } from '@fitness/fake-centre';
import type { Page } from '@playwright/test';
import map from '../member-app/assets/map/map.json' with { type: 'json' };
import { expect, expectAccessible, test } from './support/fixtures';

const { south, west, north, east } = map.bounds;

async function editCentre(centre: FakeCentre, change: object) {
  const current = (await centre.staff(getCentre)).centre;
  if (!current) throw new Error('The sample has no centre');
  await centre.staff(saveCentre, { query: { sessions: 'keep' }, body: { ...current, ...change } });
}

/** A point that is this far across and down the map. Over one campus, latitude is as good as linear. */
const pointAt = (x: number, y: number) => ({
  lat: north - y * (north - south),
  lng: west + x * (east - west),
});

const boxOf = (page: Page, id: string) =>
  page
    .getByRole('main')
    .getByTestId(id)
    .evaluate((element): DOMRect => element.getBoundingClientRect().toJSON());

async function pinTip(page: Page) {
  const { x, y, width } = await boxOf(page, 'entrance-pin');
  return { x: x + width / 2, y: y + 40 };
}

async function expectPinAt(page: Page, x: number, y: number) {
  await expect(async () => {
    const [picture, tip] = [await boxOf(page, 'map-picture'), await pinTip(page)];
    expect((tip.x - picture.x) / picture.width).toBeCloseTo(x, 2);
    expect((tip.y - picture.y) / picture.height).toBeCloseTo(y, 2);
  }).toPass();
}

async function expectPictureLoaded(page: Page) {
  const picture = page.getByRole('main').getByTestId('map-picture').locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', map.width);
}

const mapLink = (page: Page) => page.getByRole('link', { name: /^Open the map/ });
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ centre }) => {
  await centre.reset({ sample: true });
  // So that these tests hold for a centre's own map as well as the sample.
  await editCentre(centre, pointAt(0.5, 0.5));
});

for (const [width, colorScheme] of [
  [320, 'dark'],
  [390, 'light'],
] as const) {
  test(`at ${width} wide the tab and the map work online and offline`, async ({ page, centre }) => {
    await editCentre(centre, { email: 'sports.centre.reception.enquiries@students.example.com' });
    await page.setViewportSize({ width, height: 700 });
    await page.emulateMedia({ colorScheme });
    await page.goto('/centre');
    await expect(page.getByText('Open until 22:00')).toBeVisible();
    await expectAccessible(page);
    const email = await page.getByText(/^sports\.centre/).boundingBox();
    expect((email?.x ?? 0) + (email?.width ?? width)).toBeLessThan(width - 60);

    await page.context().setOffline(true);
    await button(page, 'Refresh').click();
    await expect(page.getByText(/^Offline – last updated 09:/)).toBeVisible();
    await button(page, 'Open until 22:00').click();
    await expect(page.getByRole('dialog').getByRole('listitem').first()).toHaveText(
      'MondayToday06:30–22:00',
    );
    await expectAccessible(page);
    await page.keyboard.press('Escape');

    await mapLink(page).click();
    await expect(page.getByRole('img', { name: /^Map of the area around Ashgrove/ })).toBeVisible();
    await expect(page.getByRole('main').getByText(map.attribution)).toBeVisible();
    await expectPictureLoaded(page);
    await expectAccessible(page);
  });
}

test('the tab and its map are there offline, though never opened before', async ({ page }) => {
  const fetchedAhead = [/\/api\/centre$/, /\/api\/map$/].map(async (url) =>
    (await page.waitForResponse(url)).finished(),
  );
  await page.goto('/account');
  await Promise.all([...fetchedAhead, expect(page.getByText('Sample centre')).toBeVisible()]);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'Centre' }).click();
  await expect(page.getByText('020 910 0100 ext. 12')).toBeVisible();
  await expectPictureLoaded(page);
});

test('the pin follows the coordinates, and a map without them is not shown', async ({
  page,
  centre,
}) => {
  await page.goto('/centre');
  await expectPinAt(page, 0.5, 0.5);
  await editCentre(centre, pointAt(0.2, 0.75));
  await button(page, 'Refresh').click();
  await expectPinAt(page, 0.2, 0.75);
  await mapLink(page).click();
  await expect(button(page, 'Zoom in')).toBeVisible();
  await expectPinAt(page, 0.2, 0.75);

  await editCentre(centre, pointAt(1.01, 0.5));
  for (const route of ['/map', '/centre']) {
    await page.goto(route);
    await expect(button(page, 'Copy Eircode A65 F4E2')).toBeVisible();
    await expect(page.getByText('Sample centre', { exact: true })).toBeVisible();
    await expect(page.getByTestId('map-picture')).toHaveCount(0);
  }
});

test('a real centre is never shown the sample map', async ({ page }) => {
  test.skip(!map.sample, 'The bundled map is a centre’s own');
  await page.route('**/api/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, demo: false } });
  });
  const configured = page.waitForResponse('**/api/config');
  await page.goto('/centre');
  await configured;
  await expect(button(page, 'Copy Eircode A65 F4E2')).toBeVisible();
  await expect(mapLink(page)).toHaveCount(0);
});

test.describe('the full-screen map', () => {
  test.use({ hasTouch: true });
  const widthOf = async (page: Page) => (await boxOf(page, 'map-picture')).width;
  const pinX = async (page: Page) => (await pinTip(page)).x;

  test.beforeEach(async ({ page }) => {
    await page.goto('/map');
    await expectPictureLoaded(page);
  });

  test('zooms by button and wheel, with a true scale bar', async ({ page }) => {
    const start = await widthOf(page);
    await button(page, 'Zoom in').click();
    await expect.poll(() => widthOf(page)).toBeCloseTo(start * 1.6, 0);
    await expectPinAt(page, 0.5, 0.5);

    const metresAcross = (east - west) * 111_500 * Math.cos((north * Math.PI) / 180);
    const shown = Number.parseInt(await page.getByText(/^\d+ m$/).innerText(), 10);
    const drawn = ((await boxOf(page, 'scale-bar')).width / (start * 1.6)) * metresAcross;
    expect(drawn / shown).toBeCloseTo(1, 1);

    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, 5000);
    await expect.poll(() => widthOf(page)).toBeCloseTo(390, 0);
    await expect(button(page, 'Zoom out')).toBeDisabled();
  });

  test('keeps a pin in the map’s corner in view as it zooms, in landscape too', async ({
    page,
    centre,
  }) => {
    await editCentre(centre, pointAt(0.99, 0.01));
    await page.setViewportSize({ width: 844, height: 390 });
    await page.reload();
    for (let taps = 0; taps < 2; taps += 1) {
      const before = await widthOf(page);
      await expect(page.getByTestId('entrance-pin')).toBeInViewport({ ratio: 1 });
      await button(page, 'Zoom in').click();
      await expect.poll(() => widthOf(page)).toBeGreaterThan(before * 1.2);
    }
    await expectPinAt(page, 0.99, 0.01);
    expect((await boxOf(page, 'entrance-pin')).top).toBeGreaterThanOrEqual(52);
  });

  test('moves by drag and arrow key, and comes back to the entrance', async ({ page }) => {
    await page.mouse.move(100, 300);
    await page.mouse.down();
    await page.mouse.move(250, 300, { steps: 15 });
    await page.mouse.up();
    await expect.poll(() => pinX(page)).toBeGreaterThan(195 + 100);
    await expectPinAt(page, 0.5, 0.5);

    await button(page, 'Show the entrance').click();
    await expect.poll(() => pinX(page)).toBeCloseTo(195, 0);
    await page.getByRole('img', { name: /^Map of/ }).press('ArrowRight');
    await expect.poll(() => pinX(page)).toBeCloseTo(195 - 80, 0);
  });

  test('zooms by pinch, about the fingers', async ({ page }) => {
    const start = await boxOf(page, 'map-picture');
    const screen = await page.context().newCDPSession(page);
    const fingers = (apart: number) => [-1, 1].map((side) => ({ x: 195 + side * apart, y: 200 }));
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(60) });
    for (let apart = 62; apart <= 120; apart += 2) {
      await screen.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: fingers(apart),
      });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(() => widthOf(page)).toBeGreaterThan(start.width * 1.4);
    const end = await boxOf(page, 'map-picture');
    expect((200 - end.y) / end.height).toBeCloseTo((200 - start.y) / start.height, 1);
  });
});

test('a browser opens directions in a new tab, and copies a link that it cannot share', async ({
  page,
  centre,
}) => {
  await editCentre(centre, { lat: 53.3852, lng: -6.2588 });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => {
    Reflect.deleteProperty(Navigator.prototype, 'share');
    // Nothing leaves this machine: the link is recorded and not followed.
    window.open = (link, target) => {
      document.body.dataset.opened = `${target} ${link}`;
      return null;
    };
  });
  await page.goto('/centre');
  await page.getByRole('radio', { name: 'Public transport' }).click();
  await page.reload();
  await button(page, 'Directions').click();
  await expect(page.locator('body')).toHaveAttribute(
    'data-opened',
    '_blank https://www.google.com/maps/dir/?api=1&destination=53.3852%2C-6.2588&travelmode=transit',
  );

  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${centre.url}/centre`);
});
