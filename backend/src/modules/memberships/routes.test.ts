import { DAY } from '@fitness/time';
import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { MONTHLY, openForJoining } from '../../../test/joining';
import { sampleCentre } from '../../demo';

test('a monthly membership paid with a test card is active, and ends one month later', async () => {
  const { joiner, join, visitor } = await openForJoining(await sampleCentre());
  const { body } = await join();

  expect(body.payment.status).toBe('paid');
  expect(body.membership).toMatchObject({
    status: 'active',
    startDate: '2027-01-11',
    endDate: '2027-02-11',
    priceCents: 2500,
  });
  expect((await joiner.get('/me')).body).toMatchObject({
    user: { name: 'Mei Lin', dateOfBirth: '2005-03-04', phone: '+353871234567' },
    membership: body.membership,
  });
  expect((await visitor.get('/config')).body.payment).toBe('test-cards');
});

test('a declined card fails the membership, and the member can try again', async () => {
  const { joiner, join } = await openForJoining(await sampleCentre());
  const { body } = await join({ testCard: 'declines' });
  expect([body.membership.status, body.payment.status]).toEqual(['failed', 'declined']);

  await join({ testCard: 'approves' });
  expect((await joiner.get('/me')).body.membership.status).toBe('active');
});

test('with no gateway it waits for reception, and starts on the day that it is paid for', async () => {
  const { join, settle, clock, visitor, staff, type } = await openForJoining();
  const { body } = await join({ testCard: 'approves' });
  expect(body.membership).toMatchObject({ status: 'pending', startDate: null, endDate: null });
  expect(body.payment).toEqual({
    status: 'pending',
    message: 'Pay €25 by card at reception to start it',
    url: null,
  });
  expect((await visitor.get('/config')).body.payment).toBe('reception');

  await staff.patch(`/admin/membership-types/${type.id}`, { priceCents: 9900, period: 'year' });
  clock.now += 20 * DAY;
  expect((await settle(body.membership)).body.membership).toMatchObject({
    status: 'active',
    priceCents: 2500,
    startDate: '2027-01-31',
    endDate: '2027-02-28',
    paymentRef: 'till 42',
  });
});

test('reception can repeat itself, but not contradict a settled payment', async () => {
  const { join, settle, clock } = await openForJoining();
  const { membership } = (await join()).body;
  const first = await settle(membership);
  clock.now += DAY;

  expect((await settle(membership)).body).toEqual(first.body);
  expect((await settle(membership, 'paid', 'till 43')).body.code).toBe('payment_settled');
  expect((await settle(membership, 'failed')).body.code).toBe('payment_settled');
  expect((await settle({ id: 'nobody' })).status).toBe(404);
});

test('a second Join is blocked while one is pending or active, through its last day', async () => {
  const { join, settle, clock, joiner } = await openForJoining({ now: '2027-05-31T23:30:00Z' });
  const responses = await Promise.all(Array.from({ length: 5 }, () => join()));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);

  const { membership } = (await settle((await joiner.get('/me')).body.membership)).body;
  expect([membership.startDate, membership.endDate]).toEqual(['2027-06-01', '2027-07-01']);

  clock.now = Date.parse('2027-07-01T22:59:59Z');
  expect((await join({ name: 'Someone Else' })).body.code).toBe('membership_exists');
  expect((await joiner.get('/me')).body.user.name).toBe('Mei Lin');

  clock.now += 1000;
  expect((await joiner.get('/me')).body.membership.status).toBe('expired');
  expect((await join()).body.membership.status).toBe('pending');
});

test('a membership that starts promotes its member, who had been passed over', async () => {
  const { member, addClass, clock, join, settle } = await openForJoining();
  const [holder, lapsing] = [await member(), await member({ days: 0 })];
  const session = await addClass({ inHours: 72, capacity: 1 });
  const { booking } = (await holder.book(session)).body;
  await lapsing.book(session);
  clock.now += DAY;
  await holder.delete(`/bookings/${booking.id}`);
  const { membership } = (await join({}, {}, lapsing)).body;
  const status = async () => (await lapsing.get('/me/bookings')).body.bookings[0].status;
  expect(await status()).toBe('waitlisted');

  await settle(membership);
  expect(await status()).toBe('booked');
  const { notices } = (await lapsing.get('/me/notices')).body;
  expect(notices.map(({ kind }) => kind)).toEqual(['promoted', 'membership', 'passed-over']);
});

test('a term with an end date ends then, and is neither sold nor paid for afterwards', async () => {
  const { join, settle, clock, visitor, member } = await openForJoining({
    type: { period: 'term', endDate: '2027-01-20' },
  });
  const slow = (await join({}, {}, await member({ paidUp: false }))).body.membership;
  expect((await settle((await join()).body.membership)).body.membership.endDate).toBe('2027-01-20');

  clock.now += 10 * DAY;
  expect((await visitor.get('/memberships')).body.membershipTypes).toEqual([]);
  expect((await join()).body.message).toBe('This membership is no longer on sale');
  expect((await settle(slow)).body.message).toContain('This term has ended');
  expect((await settle(slow, 'failed')).body.membership.status).toBe('failed');
});

test('a free membership starts at once', async () => {
  const { join } = await openForJoining({ type: { priceCents: 0 } });
  expect((await join()).body.membership.status).toBe('active');
});

test('a price that changed after the member saw it is refused', async () => {
  const { join, joiner } = await openForJoining();
  const { status, body } = await join({ priceCents: 2000 });
  expect([status, body.message]).toEqual([409, 'The price is now €25. Nothing was charged']);
  expect((await joiner.get('/me')).body.membership).toBeNull();
});

test.each([
  ['(087) 123-4567', '+353871234567'],
  ['+353 (0)87 123 4567', '+353871234567'],
  ['0044 7911 123456', '+447911123456'],
  ['+91 98765 43210', '+919876543210'],
  ['＋８６ １３８ ００１３ ８０００', '+8613800138000'],
])('the phone %s is stored as %s', async (phone, stored) => {
  const { join, joiner } = await openForJoining();
  await join({ phone });
  expect((await joiner.get('/me')).body.user.phone).toBe(stored);
});

test('a 400 names the date of birth and the phone, and stores nothing', async () => {
  const { join, joiner } = await openForJoining();
  const { status, body } = await join({ dateOfBirth: '10 January 2027', phone: '07911 123456' });
  expect([status, body.fields]).toEqual([
    400,
    {
      dateOfBirth: 'Must be at least 5 years ago. Check the year',
      phone: 'Not a valid number. Check its digits; outside Ireland, start with +',
    },
  ]);
  expect((await joiner.get('/me')).body).toMatchObject({ user: { phone: null }, membership: null });
});

test('types are listed cheapest first, and a withdrawn one only for staff', async () => {
  const { staff, visitor } = await openCentre();
  const add = async (changes) =>
    (await staff.post('/admin/membership-types', { ...MONTHLY, ...changes })).body.membershipType;
  const term = await add({ priceCents: 8000, period: 'term', endDate: '2027-05-01' });
  const monthly = await add({});
  expect(monthly).toEqual({ ...MONTHLY, id: monthly.id, endDate: null, active: true, version: 1 });
  expect((await visitor.get('/memberships')).body.membershipTypes).toEqual([monthly, term]);

  await staff.patch(`/admin/membership-types/${term.id}`, { active: false });
  expect((await visitor.get('/memberships')).body.membershipTypes).toEqual([monthly]);
  expect((await staff.get('/admin/membership-types')).body.membershipTypes).toEqual([
    monthly,
    { ...term, active: false, version: 2 },
  ]);
});

test('only a term has an end date', async () => {
  const { staff, type } = await openForJoining({ type: { period: 'term', endDate: '2027-05-01' } });
  const edit = async (changes) =>
    (await staff.patch(`/admin/membership-types/${type.id}`, changes)).body;
  expect((await edit({ period: 'year' })).membershipType.endDate).toBeNull();
  expect((await edit({ endDate: '2027-05-01' })).fields).toEqual({
    endDate: 'Only a term can have an end date',
  });
});
