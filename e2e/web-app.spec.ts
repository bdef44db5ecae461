import { once } from 'node:events';
import { createServer, request as forward, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { test as base, expect, expectAccessible } from './support/fixtures';

const LOGIN_PAGE: RequestListener = (_request, response) =>
  response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Wi-Fi login</h1>');

interface Network {
  url: string;
  /** Replace it to answer in the server's place. */
  handle: RequestListener;
  toServer: RequestListener;
}

/** `network` stands between the browser and the server, so that the service worker meets it too. */
const test = base.extend<{ network: Network }>({
  network: async ({ serverUrl }, use) => {
    const toServer: RequestListener = (request, response) => {
      const { method, headers, url } = request;
      const upstream = forward(serverUrl + url, { method, headers }, (reply) =>
        reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
      );
      request.pipe(upstream.on('error', () => response.destroy()));
    };
    const proxy = createServer((request, response) => network.handle(request, response));
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
    const network = { url, handle: toServer, toServer };
    await use(network);
    proxy.close().closeAllConnections();
  },
});

const saved = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const tabs = (page: Page) => page.getByRole('tab', { name: 'Classes' });

test.use({ serviceWorkers: 'allow' });

test('the saved app opens on a hanging connection, and behind a Wi-Fi login page', async ({
  page,
  network,
}) => {
  await page.goto(network.url);
  await saved(page);

  for (const handle of [() => {}, LOGIN_PAGE, () => {}]) {
    network.handle = handle;
    await page.goto(`${network.url}/swim`);
    await expect(page.getByRole('heading', { name: 'Go for a swim' })).toBeVisible();
  }
});

test('a login page that cuts in while the app is being saved is not kept', async ({
  page,
  network,
}) => {
  let intercepted = false;
  network.handle = (request, response) => {
    if (request.url !== '/index.html' || intercepted) return network.toServer(request, response);
    intercepted = true;
    LOGIN_PAGE(request, response);
  };
  await page.goto(network.url);
  await expect.poll(() => intercepted).toBe(true);
  await expect(async () => {
    await page.reload();
    await expect(tabs(page)).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 5000 });
  }).toPass();

  network.handle = () => {};
  await page.reload();
  await expect(tabs(page)).toBeVisible();
});

test('a new release waits for a reload, then takes over', async ({ page, network, serverUrl }) => {
  const isWaiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
  await page.goto(`${network.url}/classes`);
  await saved(page);

  const worker = await (await fetch(`${serverUrl}/service-worker.js`)).text();
  network.handle = (request, response) =>
    request.url === '/service-worker.js'
      ? response.writeHead(200, { 'content-type': 'text/javascript' }).end(`${worker}// next`)
      : network.toServer(request, response);
  await page.reload();
  await expect.poll(isWaiting).toBe(true);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Find a class' })).toBeVisible();
  expect(await isWaiting()).toBe(false);
});

test('the manifest has the centre’s name, and icons of the sizes that it states', async ({
  page,
  centre,
  context,
}) => {
  await centre.reset({ sample: true });
  await page.goto('/');
  const devTools = await context.newCDPSession(page);
  const { data = '', errors } = await devTools.send('Page.getAppManifest');
  const { name, icons } = JSON.parse(data);
  expect([name, errors]).toEqual(['Ashgrove Sports Centre', []]);

  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test.describe('on an iPhone', () => {
  test.use({ userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 26_0 like Mac OS X)', hasTouch: true });

  test('Account explains how to install it', async ({ page }) => {
    await page.goto('/account');
    await page.getByRole('button', { name: /Add to Home Screen/ }).click();
    await expect(page.getByText('1. Tap Share')).toBeVisible();
    await expectAccessible(page);
  });
});
