import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { localService, postButton } from './local-service';

const KEY = 'checkout-key';
const manual = readFileSync(new URL('../../docs/memberships.md', import.meta.url), 'utf8');

/** The manual's imaginary payment provider. `env` makes a server load the manual's own module for it. */
export async function fakeCheckout() {
  const checkouts = new Map();
  const checkout = { checkouts, charges: 0, onCharge: () => {} };

  checkout.service = await localService(async ({ method, url, headers, body }) => {
    const [, kind, id] = url.pathname.split('/');
    if (kind === 'checkouts' && headers.authorization !== `Bearer ${KEY}`) return { status: 401 };
    if (method === 'PUT') {
      checkout.charges += 1;
      const pageUrl = `${url.origin}/pay/${id}`;
      checkouts.set(id, { ...JSON.parse(body), state: 'open', receipt: `rcpt-${id}`, pageUrl });
      await checkout.onCharge(checkouts.get(id));
    }
    const order = checkouts.get(id);
    if (!order) return undefined;
    if (kind === 'checkouts') return { json: order };
    if (method === 'GET') return { html: postButton('Pay now', order.pageUrl) };
    order.state = 'complete';
    return { redirect: order.returnUrl };
  });

  const folder = mkdtempSync(join(tmpdir(), 'fitness-gateway-'));
  const module = join(folder, 'gateway.mjs');
  writeFileSync(module, /```js\n(.*?)```/s.exec(manual)[1]);
  return Object.assign(checkout, {
    env: { PAYMENT_GATEWAY: module, CHECKOUT_URL: checkout.service.url, CHECKOUT_KEY: KEY },
    close() {
      checkout.service.close();
      rmSync(folder, { recursive: true, force: true });
    },
  });
}
