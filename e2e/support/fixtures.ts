import { AxeBuilder } from '@axe-core/playwright';
import { FakeCentre, launchServer, type TestMember } from '@fitness/fake-centre';
import { test as base, expect, type Page } from '@playwright/test';

export { expect };

/** Runs in the page. A request's time-out comes at once where the fake server will never answer. */
function timeOutWhenStalled(): void {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    this.addEventListener('readystatechange', () => {
      if (this.timeout > 1 && this.getResponseHeader('x-stalled')) this.timeout = 1;
    });
    send.call(this, body);
  };
}

/**
 * Each worker has a fake server of its own, and `page.goto('/classes')` goes to it. Each test starts
 * with an empty `centre` on Monday 1 March 2027 at 09:00, and fails on any uncaught error in the page.
 */
export const test = base.extend<{ centre: FakeCentre }, { serverUrl: string }>({
  serverUrl: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await launchServer();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ serverUrl }, use) => use(serverUrl),
  centre: [
    async ({ serverUrl }, use) => {
      const centre = new FakeCentre(serverUrl);
      await centre.reset();
      await use(centre);
      await centre.mend();
    },
    { auto: true },
  ],
  context: async ({ context }, use) => {
    await context.addInitScript(timeOutWhenStalled);
    await use(context);
  },
  page: async ({ page }, use) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(page);
    expect(crashes).toEqual([]);
  },
});

/** Opens the member app at a route, with this member already signed in. */
export async function openAs(page: Page, member: TestMember, route: string): Promise<void> {
  const signIn = await page.addInitScript(
    (token) => localStorage.setItem('sign-in-token', token),
    member.token,
  );
  await page.goto(route);
  await signIn.dispose();
}

/** Fails on anything that axe rates serious or critical. */
export async function expectAccessible(page: Page): Promise<void> {
  // Text that is still fading in would be measured as too faint.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (motion) =>
          motion.playState !== 'running' || motion.effect?.getTiming().iterations === Infinity,
      ),
  );
  // Neither app has frames, for whose sake axe would otherwise finish in a second page.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html }) => html.slice(0, 300)) }));
  expect(serious).toEqual([]);
}
