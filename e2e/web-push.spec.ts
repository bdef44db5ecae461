import type { Page } from '@playwright/test';
import { launchOptions } from './support/chromium';
import { expect, expectAccessible, openAs, test } from './support/fixtures';

const TOMORROW = '2027-03-02T18:00:00Z';

/** Runs in the page. Chromium's own `subscribe` would call Google, so the stand-in's is used. */
function subscribeToStandIn(): void {
  const standIn = window as unknown as { subscribe(key: unknown): Promise<string> };
  const subscription = (json: string | null) =>
    json && {
      toJSON: () => JSON.parse(json),
      unsubscribe: async () => localStorage.removeItem('subscription'),
    };
  Object.assign(PushManager.prototype, {
    getSubscription: async () => subscription(localStorage.getItem('subscription')),
    async subscribe({ applicationServerKey }: PushSubscriptionOptionsInit) {
      localStorage.subscription ??= await standIn.subscribe(applicationServerKey);
      return subscription(localStorage.subscription);
    },
  });
}

test.use({ serviceWorkers: 'allow', launchOptions: launchOptions('whole') });

test.beforeEach(async ({ centre, context }) => {
  await centre.reset({ realPush: true });
  await context.exposeFunction('subscribe', (key: string) => centre.subscribe(key));
  await context.addInitScript(subscribeToStandIn);
});

/** Hands a push to the service worker, as the browser does once it has decrypted it. */
async function deliver(page: Page, payload: unknown): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  const registrationId = await new Promise<string>((resolve) => {
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [found] }) => {
      if (found) resolve(found.registrationId);
    });
    void devTools.send('ServiceWorker.enable');
  });
  const { origin } = new URL(page.url());
  const data = JSON.stringify(payload);
  await devTools.send('ServiceWorker.deliverPushMessage', { origin, registrationId, data });
}

test('a waiting member allows pushes with a tap, is promoted, and the push opens the class', async ({
  page,
  context,
  centre,
}) => {
  const [holder, waiter] = [await centre.addMember('Holder'), await centre.addMember()];
  const spin = await centre.addClass({ startsAt: TOMORROW, capacity: 1 });
  const held = await holder.book(spin);
  await openAs(page, waiter, `/class/${spin.id}`);
  await page.getByRole('button', { name: 'Join waitlist' }).click();
  await expect(page.getByText('Hear when you get a space')).toBeVisible();
  await expectAccessible(page);

  await context.grantPermissions(['notifications']);
  const registered = page.waitForResponse('**/api/me/device-token');
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  expect((await registered).status()).toBe(204);

  await page.goto('/account');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await holder.cancel(held);
  await expect.poll(() => centre.pushed('web')).toHaveLength(1);
  await deliver(page, (await centre.pushed('web'))[0]);
  const shown = () =>
    page.evaluate(async () => {
      const notifications = await (await navigator.serviceWorker.ready).getNotifications();
      return notifications.map(({ title }) => title);
    });
  await expect.poll(shown).toEqual(['You’re in: Spin']);

  await context.serviceWorkers()[0]?.evaluate(`registration.getNotifications().then(
    ([notification]) => dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
  await expect(page.getByText('All about Spin.')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await centre.fail({ path: '/api', fault: 'offline' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await page.evaluate(() => localStorage.subscription)).toBeUndefined();
});
