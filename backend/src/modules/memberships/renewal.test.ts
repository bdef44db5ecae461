import { DAY, HOUR } from '@fitness/time';
import { expect, test } from 'vitest';
import { errorOf } from '../../../test/bookings';
import { MONTHLY, openForJoining } from '../../../test/joining';
import { sampleCentre } from '../../demo';
import { notifyOfEndings } from './end-notice';

/** A member whose membership ends `days` after Monday 11 January. */
async function openForRenewal({ days = 5, ...options } = {}) {
  const centre = await openForJoining(options);
  const holder = await centre.member({ days });
  return {
    ...centre,
    holder,
    me: async () => (await holder.get('/me')).body,
    renew: (body, headers) =>
      holder.post('/memberships/renew', { membershipTypeId: centre.type.id, ...body }, headers),
    notices: async (who = holder) =>
      (await who.get('/me/notices')).body.notices.map(({ title }) => title).reverse(),
  };
}

test('a renewal starts the day after the end, never hides the active one, and then takes over', async () => {
  const { renew, me, clock, holder, addClass, join } = await openForRenewal(await sampleCentre());
  const before = (await me()).membership;
  const { membership: renewal } = (await renew()).body;
  expect(renewal).toMatchObject({
    status: 'active',
    startDate: '2027-01-17',
    endDate: '2027-02-17',
  });
  expect(await me()).toMatchObject({ membership: before, renewal });
  expect(errorOf(await renew())).toBe('409 renewal_not_allowed');
  expect(errorOf(await join({}, {}, holder))).toBe('409 membership_exists');

  clock.now += 6 * DAY;
  expect(await me()).toMatchObject({ membership: renewal, renewal: null });
  expect((await holder.book(await addClass())).body.booking.status).toBe('booked');
});

test('Renew opens for the last 14 days, and closes with the membership', async () => {
  const { renew, clock, holder } = await openForRenewal({ days: 14 });
  expect((await renew()).body.message).toBe('This membership can be renewed from 12 January 2027');
  clock.now += DAY;
  await holder.delete(`/me/memberships/${(await renew()).body.membership.id}`);
  clock.now += 14 * DAY;
  expect((await renew()).body.message).toBe('There is no active membership to renew');
});

test('a renewal that is paid for late starts on the day of payment', async () => {
  const { renew, settle, clock, me } = await openForRenewal();
  const responses = await Promise.all([renew(), renew()]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { membership, renewal } = await me();
  expect([membership.status, renewal.status]).toEqual(['active', 'pending']);

  clock.now += 9 * DAY;
  expect((await me()).membership.id).toBe(renewal.id);
  expect((await settle(renewal)).body.membership.startDate).toBe('2027-01-20');
});

test('a declined renewal leaves the membership active, and can be tried again', async () => {
  const { renew, me } = await openForRenewal(await sampleCentre());
  await renew({ testCard: 'declines' });
  expect(await me()).toMatchObject({
    membership: { status: 'active' },
    renewal: { status: 'failed' },
  });
  const key = { 'idempotency-key': 'again' };
  const { body } = await renew({}, key);
  expect((await renew({}, key)).body).toEqual(body);
  expect((await me()).renewal).toEqual(body.membership);
});

test.each([
  [{ active: false }, '404 not_found'],
  [{ period: 'term', endDate: '2027-01-16' }, '409 renewal_not_allowed'],
])('a type with %j cannot be renewed with', async (type, error) => {
  const { renew } = await openForRenewal({ type });
  expect(errorOf(await renew())).toBe(error);
});

test('a term that staff shorten while the member is on Pay is not sold', async () => {
  const { join, joiner, staff, type } = await openForJoining({
    ...(await sampleCentre()),
    type: { period: 'term', endDate: '2027-05-01' },
  });
  await staff.patch(`/admin/membership-types/${type.id}`, { endDate: '2027-02-01' });
  const { status, body } = await join({ endDate: '2027-05-01' });
  expect([status, body.message]).toEqual([
    409,
    'It would now end on 1 February 2027. Nothing was charged',
  ]);
  expect((await joiner.get('/me')).body.membership).toBeNull();
});

test('a choice that is unpaid can be withdrawn by its member alone, and another made', async () => {
  const { join, joiner, member, settle, staff } = await openForJoining();
  const { membership } = (await join()).body;
  const withdraw = ({ id }, who = joiner) => who.delete(`/me/memberships/${id}`);
  expect((await withdraw(membership, await member())).status).toBe(404);
  expect([(await withdraw(membership)).status, (await withdraw(membership)).status]).toEqual([
    204, 204,
  ]);
  expect((await joiner.get('/me')).body.membership).toBeNull();
  expect((await staff.get('/admin/members')).body.members).toEqual([]);
  expect((await settle(membership)).body.message).toBe('The member has withdrawn this choice');

  const paid = (await settle((await join()).body.membership)).body.membership;
  expect(errorOf(await withdraw(paid))).toBe('409 payment_settled');
});

test('one notice comes on the morning seven days before the end, and another after an extension', async () => {
  const { context, clock, notices, staff, me } = await openForRenewal({ days: 8 });
  const runAfter = async (ms) => {
    clock.now += ms;
    await Promise.all([notifyOfEndings.run(context), notifyOfEndings.run(context)]);
    return notices();
  };
  expect(await runAfter(DAY - 1)).toEqual([]);
  expect(await runAfter(1)).toEqual(['Your membership ends on 19 January 2027']);
  expect(await runAfter(DAY + HOUR)).toHaveLength(1);

  await staff.patch(`/admin/memberships/${(await me()).membership.id}`, { endDate: '2027-01-30' });
  expect((await runAfter(10 * DAY)).at(-1)).toBe('Your membership ends on 30 January 2027');
});

test('renewing takes the warning of the end off Home, and recalls its push', async () => {
  const { context, holder, renew, queued } = await openForRenewal(await sampleCentre());
  await notifyOfEndings.run(context);
  expect(await queued()).toHaveLength(1);
  await renew();
  expect((await holder.get('/me/notices')).body.notices).toMatchObject([
    { kind: 'membership-ending', read: true },
  ]);
  expect(await queued()).toEqual([]);
});

test('the desk renews and takes the money in one step, and then no ending is told of', async () => {
  const { staff, holder, type, context, notices, me } = await openForRenewal();
  const renew = (body) =>
    staff.post(`/admin/members/${holder.id}/renewal`, { membershipTypeId: type.id, ...body });
  expect((await renew()).body.fields).toEqual({ paymentRef: 'Required' });
  expect(errorOf(await renew({ paymentRef: 'R1', priceCents: 1 }))).toBe('409 edit_conflict');
  expect((await me()).renewal).toBeNull();

  await renew({ paymentRef: 'R1', priceCents: MONTHLY.priceCents });
  expect((await me()).renewal).toMatchObject({ startDate: '2027-01-17', paymentRef: 'R1' });
  expect(errorOf(await renew({ paymentRef: 'R2' }))).toBe('409 renewal_not_allowed');
  await notifyOfEndings.run(context);
  expect(await notices()).toEqual(['Your membership is renewed']);
});
