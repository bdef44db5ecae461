import { DAY, MINUTE } from '@fitness/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { errorOf } from '../../../test/bookings';
import { fakeCheckout } from '../../../test/fake-checkout';
import { DETAILS, openForJoining } from '../../../test/joining';
import { startProgram } from '../../../test/program';
import { connectIntegrations } from '../../integrations';
import { readSettings } from '../../settings';
import { pollPendingPayments } from './online-payment';

const KEY = { 'idempotency-key': 'one' };

/** A real centre that has loaded the manual's example gateway. */
async function openWithGateway(options) {
  const checkout = await fakeCheckout();
  onTestFinished(checkout.close);
  for (const [name, value] of Object.entries(checkout.env)) vi.stubEnv(name, value);
  const env = { ...checkout.env, PUBLIC_URL: 'https://sport.example.ie' };
  const { integrations } = await connectIntegrations(readSettings(env));
  const centre = await openForJoining({ env, integrations, ...options });
  return {
    ...centre,
    checkout,
    check: ({ id }, who = centre.joiner) => who.post(`/me/memberships/${id}/check`),
    /** Lets time pass, runs the job, and returns the member's membership. */
    async wait(ms) {
      centre.clock.now += ms;
      await pollPendingPayments.run(centre.context);
      return (await centre.joiner.get('/me')).body.membership;
    },
  };
}

test('a payment page can be opened again, and paying on it starts the membership', async () => {
  const { join, check, checkout, visitor, member } = await openWithGateway();
  expect((await visitor.get('/config')).body.payment).toBe('gateway');
  const { membership, payment } = (await join()).body;
  const order = checkout.checkouts.get(membership.id);
  expect(order).toMatchObject({
    amountCents: 2500,
    currency: 'EUR',
    description: 'Monthly',
    returnUrl: 'https://sport.example.ie/memberships?after=payment',
  });
  expect(payment).toMatchObject({ status: 'pending', url: order.pageUrl });
  expect((await check(membership)).body.payment).toEqual(payment);
  expect(errorOf(await check(membership, await member()))).toBe('404 not_found');

  order.state = 'complete';
  expect((await check(membership)).body).toMatchObject({
    membership: { status: 'active', endDate: '2027-02-11', paymentRef: order.receipt },
    payment: { status: 'paid', url: null },
  });
});

test('a member who pays and never comes back is settled by the server', async () => {
  const { join, wait, checkout } = await openWithGateway();
  const { membership } = (await join()).body;
  expect((await wait(DAY)).status).toBe('pending');
  checkout.checkouts.get(membership.id).state = 'complete';
  expect(await wait(DAY)).toMatchObject({ status: 'active', startDate: '2027-01-13' });
});

test('a page that expires fails the membership with its reason, and the retry is a new order', async () => {
  const { join, check, checkout } = await openWithGateway();
  const { membership } = (await join()).body;
  checkout.checkouts.get(membership.id).state = 'expired';
  expect((await check(membership)).body.payment).toEqual({
    status: 'declined',
    message: 'The payment page expired',
    url: null,
  });
  await join();
  expect(checkout.checkouts.size).toBe(2);
});

test('repeats of one Join charge once, also while the first is still with the gateway', async () => {
  const { join, checkout } = await openWithGateway();
  let during;
  checkout.onCharge = async (order) => {
    during = [await join({}, KEY), await join()];
    order.state = 'complete';
  };
  const first = (await join({}, KEY)).body;

  expect(first.membership.status).toBe('active');
  expect(during[0].body.membership).toMatchObject({ id: first.membership.id, status: 'pending' });
  expect(errorOf(during[1])).toBe('409 membership_exists');
  expect((await join({}, KEY)).body).toEqual(first);
  expect(errorOf(await join({ name: 'Other' }, KEY))).toBe('409 idempotency_mismatch');
  expect(checkout.charges).toBe(1);
});

test('an unknown outcome stays pending until the gateway itself says that no charge arrived', async () => {
  const { join, wait, checkout, check } = await openWithGateway();
  checkout.service.fault = 'down';
  const { membership, payment } = (await join()).body;
  expect(payment).toMatchObject({ status: 'pending', url: null });

  checkout.service.fault = undefined;
  expect((await wait(2 * MINUTE - 1)).status).toBe('pending');
  checkout.service.fault = 'down';
  expect((await wait(DAY)).status).toBe('pending');
  checkout.service.fault = undefined;
  expect((await wait(DAY)).status).toBe('failed');
  expect((await check(membership)).body.payment.message).toContain('nothing was charged');
  expect(checkout.charges).toBe(0);
});

test('a server killed in the middle of a charge finds the payment after a restart', async () => {
  const { checkout, url, joiner, type } = await openWithGateway({ now: Date.now() });
  const start = () => startProgram(['serve'], { env: { ...checkout.env, DATABASE_URL: url } });
  const join = ({ send }) =>
    send(joiner.token, 'POST', '/memberships/join', { ...DETAILS, membershipTypeId: type.id }, KEY);

  const doomed = await start();
  checkout.onCharge = async (order) => {
    order.state = 'complete';
    await doomed.signal('SIGKILL');
  };
  expect((await join(doomed)).status).toBe(0);
  expect((await joiner.get('/me')).body.membership.status).toBe('pending');

  expect((await join(await start())).body.membership.status).toBe('active');
  expect(checkout.charges).toBe(1);
});

test.each([
  ['It had been paid for at reception', ({ settle }, membership) => settle(membership)],
  ['Reception had recorded it as failed', ({ settle }, held) => settle(held, 'failed', null)],
  [
    'The member had withdrawn this choice',
    ({ joiner }, { id }) => joiner.delete(`/me/memberships/${id}`),
  ],
  ['The account had been deleted', ({ joiner }) => joiner.delete('/me')],
  ['The term had ended, or was already covered', ({ wait }) => wait(10 * DAY)],
])('money that buys nothing is a refund due: %s', async (reason, overtake) => {
  const centre = await openWithGateway({ type: { period: 'term', endDate: '2027-01-20' } });
  const { staff, joiner } = centre;
  const { membership } = (await centre.join()).body;
  await overtake(centre, membership);
  const order = centre.checkout.checkouts.get(membership.id);
  order.state = 'complete';

  await centre.wait(DAY);
  expect((await centre.wait(DAY))?.paymentRef).not.toBe(order.receipt);
  const isDeleted = reason.includes('deleted');
  expect((await staff.get('/admin/refunds')).body.refunds).toMatchObject([
    {
      reason,
      amountCents: 2500,
      reference: order.receipt,
      member: isDeleted ? null : { id: joiner.id },
    },
  ]);
  const { notices = [] } = (await joiner.get('/me/notices')).body;
  expect(notices.filter(({ title }) => title.includes('refund'))).toHaveLength(isDeleted ? 0 : 1);

  await staff.post(`/admin/payments/${membership.id}/refund`);
  expect((await staff.get('/admin/refunds')).body.refunds).toEqual([]);
});

test('the desk is warned of an online payment under way', async () => {
  const { join, staff, joiner } = await openWithGateway();
  const { id } = (await join()).body.membership;
  const { member } = (await staff.get(`/admin/members/${joiner.id}`)).body;
  expect(member.membership.payingOnline).toBe(true);
  const paid = { outcome: 'paid', paymentRef: 'R1', warn: true };
  expect((await staff.post(`/admin/memberships/${id}/payment`, paid)).body).toMatchObject({
    code: 'payment_warning',
    message: expect.stringContaining('began paying online'),
  });
});

test('a choice that turns out to be paid for is not withdrawn', async () => {
  const { join, joiner, checkout } = await openWithGateway();
  const { id } = (await join()).body.membership;
  checkout.checkouts.get(id).state = 'complete';
  expect(errorOf(await joiner.delete(`/me/memberships/${id}`))).toBe('409 payment_settled');
  expect((await joiner.get('/me')).body.membership.status).toBe('active');
});

test('while the gateway is down the member is told only what is known', async () => {
  const { join, check, checkout } = await openWithGateway();
  const { membership, payment } = (await join()).body;
  checkout.service.fault = 'down';
  expect((await check(membership)).body.payment.message).toMatch(/can’t tell yet.*Reception/);
  checkout.service.fault = undefined;
  expect((await check(membership)).body.payment).toEqual(payment);
});
