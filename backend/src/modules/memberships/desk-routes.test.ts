import { DAY } from '@fitness/time';
import { expect, test } from 'vitest';
import { errorOf, places } from '../../../test/bookings';
import { openForJoining } from '../../../test/joining';
import { tablesMentioning } from '../../../test/signing-in';

async function openDesk(options) {
  const centre = await openForJoining(options);
  const { staff, joiner, type } = centre;
  return {
    ...centre,
    me: async (who = joiner) => (await who.get('/me')).body,
    grant: (body, { id } = joiner) =>
      staff.post(`/admin/members/${id}/memberships`, { membershipTypeId: type.id, ...body }),
    extend: ({ id }, endDate) => staff.patch(`/admin/memberships/${id}`, { endDate }),
    end: ({ id }, body = {}) => staff.post(`/admin/memberships/${id}/end`, body),
    notices: async () =>
      (await joiner.get('/me/notices')).body.notices.map(({ title }) => title).reverse(),
  };
}

test('a type that is not on sale can be granted, for nothing or against a receipt', async () => {
  const { grant, me, notices } = await openDesk({ type: { active: false } });
  await grant();
  await grant({ endDate: '31/8/2027', paymentRef: 'R7' });
  expect(await me()).toMatchObject({
    membership: { startDate: '2027-01-11', endDate: '2027-02-11', priceCents: 0, paymentRef: null },
    renewal: { startDate: '2027-02-12', endDate: '2027-08-31', priceCents: 2500, paymentRef: 'R7' },
  });
  expect(await notices()).toEqual(['Your membership has started', 'Your membership is renewed']);
  expect(errorOf(await grant())).toBe('409 membership_exists');
});

test('a grant that would add nothing, or pass a pending payment, is refused', async () => {
  const { grant, join, member, type } = await openDesk();
  const holder = await member({ days: 100 });
  const problem = async (endDate) => (await grant({ endDate }, holder)).body.fields.endDate;
  expect(await problem('2027-03-01')).toContain('21 April 2027, which is already covered');
  expect(await problem('2026-03-01')).toBe('Must not be in the past');
  expect(await problem('2072-03-01')).toContain('Check the year');
  expect((await grant({}, type)).status).toBe(404);
  await join();
  expect((await grant()).body.message).toContain('A payment is pending');
});

test.each([
  ['a grant', ({ grant }, waiter) => grant({}, waiter)],
  [
    'an extension',
    async ({ extend, me }, waiter) => extend((await me(waiter)).membership, '2027-03-01'),
  ],
])('%s promotes a member who had been passed over', async (_, restore) => {
  const centre = await openDesk();
  const [holder, waiter] = [await centre.member(), await centre.member({ days: 0 })];
  const session = await centre.addClass({ inHours: 72, capacity: 1 });
  const { booking } = (await holder.book(session)).body;
  await waiter.book(session);
  centre.clock.now += DAY;
  await holder.delete(`/bookings/${booking.id}`);
  expect(await places(centre, session, [waiter])).toEqual(['#1']);
  await restore(centre, waiter);
  expect(await places(centre, session, [waiter])).toEqual(['booked']);
});

test('only the last period can be extended, and only to a later day', async () => {
  const { grant, extend, end } = await openDesk();
  const [first, last] = [(await grant()).body.membership, (await grant()).body.membership];
  expect(errorOf(await extend(first, '2027-02-20'))).toBe('409 membership_exists');
  expect((await extend(last, '2027-03-01')).body.fields.endDate).toBe(
    'Must be after 12 March 2027',
  );
  expect((await extend(last, '1/4/2027')).body.membership.endDate).toBe('2027-04-01');
  await end(last);
  expect(errorOf(await extend(last, '2027-05-01'))).toBe('409 edit_conflict');
});

test('an ended membership stops at once, keeps its bookings, and can then be marked refunded', async () => {
  const centre = await openDesk();
  const { join, settle, end, me, joiner, addClass, notices, db } = centre;
  const { membership } = (await settle((await join()).body.membership)).body;
  const session = await addClass();
  await joiner.book(session);

  await end(membership);
  await end(membership);
  expect((await me()).membership).toMatchObject({
    status: 'expired',
    endedAs: 'ended',
    endDate: '2027-01-11',
  });
  expect(errorOf(await joiner.book(await addClass()))).toBe('409 membership_required');
  expect(await places(centre, session, [joiner])).toEqual(['booked']);

  expect((await end(membership, { refunded: true })).body.membership.endedAs).toBe('refunded');
  expect(await db.selectFrom('payments').select('refundedOn').execute()).toEqual([
    { refundedOn: '2027-01-11' },
  ]);
  expect((await notices()).slice(1)).toEqual([
    'Reception ended your membership',
    'Reception refunded your membership',
  ]);
  expect((await join()).status).toBe(200);
});

test('a renewal that is yet to start covers nothing, even once the one before it is ended', async () => {
  const { grant, end, me, joiner, addClass } = await openDesk();
  const [first, next] = [(await grant()).body.membership, (await grant()).body.membership];
  await end(first);
  expect(await me()).toMatchObject({ membership: next, renewal: null });
  expect(errorOf(await joiner.book(await addClass()))).toBe('409 membership_required');
});

test('of two desks that record one payment, the second is told of the first', async () => {
  const { join, settle, db } = await openDesk();
  const { membership } = (await join()).body;
  const [, second] = await Promise.all([
    settle(membership, 'paid', 'A1'),
    settle(membership, 'paid', 'A1x'),
  ]).then((both) => both.sort((a, b) => a.status - b.status));
  const stored = await db.selectFrom('payments').select('reference').execute();
  expect(stored).toHaveLength(1);
  expect(second.body).toEqual({
    code: 'payment_settled',
    message: `This membership has already been paid for, with reference ${stored[0].reference}`,
  });
});

test.each([
  '4242424242424242',
  '4242 4242 4242 4242',
  'Visa 5555-5555-5555-4444 exp 12/29',
  '12 3782 822463 10005',
])('the receipt %s is refused as a card number', async (reference) => {
  const { join, settle, db } = await openDesk();
  const { body } = await settle((await join()).body.membership, 'paid', reference);
  expect(body.fields.paymentRef).toContain('looks like a card number');
  expect(await tablesMentioning(db, [reference])).toEqual([]);
});

test.each(['20270111093001', '0004242424242424242', 'Till 2, 11/01/2027, no. 4471'])(
  'the receipt %s is accepted',
  async (reference) => {
    const { join, settle } = await openDesk();
    expect((await settle((await join()).body.membership, 'paid', reference)).status).toBe(200);
  },
);

test('a reference that was used before is warned of, and then accepted', async () => {
  const { join, settle, member, grant, me } = await openDesk();
  const other = await member({ paidUp: false });
  await settle((await join({}, {}, other)).body.membership, 'paid', 'Till 42');
  expect((await grant({ paymentRef: 'till 42', warn: true })).body).toEqual({
    code: 'payment_warning',
    message: 'This reference was already used for a payment on 11 January 2027.',
  });
  expect((await me()).membership).toBeNull();
  expect((await grant({ paymentRef: 'till 42' })).status).toBe(200);
});
