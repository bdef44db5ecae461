import { readFileSync } from 'node:fs';
import { getCentre } from '@fitness/contract';
import { DESKTOP, StaffConsole } from './support/console';
import { expect, expectAccessible, test } from './support/fixtures';

const CAMPUS = readFileSync(new URL('../backend/src/demo/sample-campus.osm', import.meta.url));

test.use({ serviceWorkers: 'allow' });

test('staff upload a map and place the entrance, and a visitor follows a walk offline', async ({
  page,
  browser,
  centre,
}) => {
  test.slow();
  await centre.reset({ sample: true });
  const monitor = await (await browser.newContext({ ...DESKTOP, baseURL: centre.url })).newPage();
  const staff = await StaffConsole.open(monitor, centre.staffKey, '/centre');

  async function upload(button: string, name: string, buffer: Buffer): Promise<void> {
    const chooser = monitor.waitForEvent('filechooser');
    await staff.press(button);
    await (await chooser).setFiles({ name, mimeType: 'text/xml', buffer });
  }
  const drawn = { timeout: 60_000 };

  await test.step('a refused file leaves the map that was uploaded', async () => {
    await expect(staff.main).toContainText('No map has been uploaded');
    await upload('Upload an export', 'map.osm', CAMPUS);
    await expect(staff.main).toContainText('Picked out as the centre: Ashgrove', drawn);
    await upload('Upload a new export', 'half.osm', CAMPUS.subarray(0, 9000));
    await expect(staff.main).toContainText(/half\.osm was not used.*is cut short/, drawn);
    await staff.press('Hide the walk from Main Gate');
    await expect(staff.button('Show the walk from Main Gate')).toBeVisible();
    await expectAccessible(monitor);
  });

  await test.step('far coordinates are warned of, and a tap places the entrance', async () => {
    await staff.fill({ 'Entrance coordinates': '53.3652, -6.2588' });
    await expect(staff.main).toContainText(/moves the centre by 2\.2 km.*is off the map/);
    const picture = staff.main.getByRole('img', { name: /^The map/ });
    await picture.scrollIntoViewIfNeeded();
    const { width = 0, height = 0 } = (await picture.boundingBox()) ?? {};
    // 10 m east and 5 m south of the saved entrance, which is in the middle.
    await picture.click({ position: { x: width / 2 + 16, y: height / 2 + 8 } });
    await expect(staff.main).not.toContainText('Check the coordinates');
    await staff.press('Save');
    await expect(staff.main).toContainText('Drawing the map again');
    await expect(staff.button('Show the walk from Main Gate')).toBeVisible(drawn);
    expect((await centre.staff(getCentre)).centre).toMatchObject({
      lat: expect.closeTo(53.385155, 4),
      lng: expect.closeTo(-6.25865, 4),
    });
    await monitor.context().close();
  });

  await test.step('the walks and pictures are there offline', async () => {
    await page.goto('/account');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect
      .poll(() => page.evaluate(async () => (await (await caches.open('map')).keys()).length))
      .toBe(4);
    await page.context().setOffline(true);
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.goto('/map');

    await expect(page.getByRole('radio', { name: /Gate/ })).toHaveText([/^Quad Gate.*steps/]);
    await expect(page.getByText('Go up the steps.')).toBeVisible();
    await page.getByRole('switch', { name: 'Avoid the steps' }).click();
    await expect(page.getByText(/^Go through Main Gate/)).toBeVisible();
    await expect(page.getByTestId('walk-start')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('entrance-pin')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('map-picture').locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await expectAccessible(page);
  });
});
