import { DAY } from '@fitness/time';
import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { signInAppleUser } from '../accounts/sign-in';

async function openDesk() {
  const centre = await openCentre();
  const { body } = await centre.staff.post('/admin/membership-types', {
    name: 'Monthly',
    priceCents: 2500,
    period: 'month',
    benefits: [],
  });
  const search = async (typed) =>
    (await centre.staff.get(`/admin/members?q=${encodeURIComponent(typed)}`)).body;
  return {
    ...centre,
    search,
    namesFor: async (typed) => (await search(typed)).members.map(({ name }) => name).sort(),
    /** Signs a member in, and returns a way for them to join. */
    async signIn(name, email = null) {
      const { token, user } = await centre.context.writer.run((trx, now) =>
        signInAppleUser(trx, { appleSub: name, name, email }, now),
      );
      const client = centre.as(token);
      const join = async (details) => {
        const joined = await client.post('/memberships/join', {
          membershipTypeId: body.membershipType.id,
          name,
          dateOfBirth: '2005-03-25',
          phone: '086 555 0199',
          ...details,
        });
        return joined.body.membership;
      };
      return { ...client, id: user.id, join };
    },
  };
}

test('a member is found by name, e-mail or phone, however it is typed', async () => {
  const { signIn, namesFor } = await openDesk();
  const SEAN = 'Seán Pól O’Brien-Ní Dhuibh';
  await (await signIn(SEAN, 'S.OBrien22@student.example.ie')).join({ phone: '087 123 4567' });
  await (await signIn('Łucja McCarthy')).join({ phone: '+44 20 7946 0958' });
  await signIn('李明', 'li_ming%1@example.com');

  const finds = {
    [SEAN]: [
      ...['sean', 'SEÁN', 'Sea\u0301n', 'pol', "O'Brien", 'o brien', 'obrien', 'brien', 'dhuibh'],
      ...['Ní Dhuibh, Seán', 'sean ni dhuibh', 'sean o br', SEAN],
      ...['s.obrien22@student.example.ie', 'S.OBRIEN22'],
      ...['087 123 4567', '0871234567', '+353 (0)87 123 4567', '00353871234567', '+353 087 123'],
      ...['\u202a087\u2011123 4567\u202c', '123 4567', '4567'],
    ],
    'Łucja McCarthy': ['lucja', 'Mc Carthy', '020 7946 0958', '+44 20 7946'],
    李明: ['李', 'li_', 'li_ming%'],
  };
  for (const [name, ways] of Object.entries(finds)) {
    for (const typed of ways) expect(await namesFor(typed), typed).toEqual([name]);
  }
  for (const typed of ['%', '_', 's%', 'se_n', 'sean mccarthy', 'example', "'", '...', '\\']) {
    expect(await namesFor(typed), typed).toEqual([]);
  }
});

test('the search follows a change of name, and keeps nothing of a deleted account', async () => {
  const { signIn, namesFor, db } = await openDesk();
  const member = await signIn('Nick Name');
  await member.join({ name: 'Nioclás Breathnach' });
  expect(await namesFor('nick')).toEqual([]);
  expect(await namesFor('breath')).toEqual(['Nioclás Breathnach']);

  expect((await member.delete('/me')).status).toBe(204);
  expect(await db.selectFrom('memberTerms').selectAll().execute()).toEqual([]);
  expect(await namesFor('')).toEqual([]);
});

test('with nothing typed, those with a payment pending are listed, the latest first', async () => {
  const { signIn, search, staff } = await openDesk();
  await signIn('Never Joined');
  const paid = await (await signIn('Has Paid')).join();
  await staff.post(`/admin/memberships/${paid.id}/payment`, { outcome: 'paid', paymentRef: 'R1' });
  await (await signIn('Joined First')).join();
  await (await signIn('Joined Last')).join();

  expect(await search(' ')).toMatchObject({
    members: [{ name: 'Joined Last', membership: { status: 'pending' } }, { name: 'Joined First' }],
    more: false,
  });
});

test('a member comes with their latest membership as it stands today', async () => {
  const { signIn, staff, clock } = await openDesk();
  const member = await signIn('Aoife Byrne');
  const read = async () => (await staff.get(`/admin/members/${member.id}`)).body.member;
  expect((await read()).membership).toBeNull();

  await staff.post(`/admin/memberships/${(await member.join()).id}/payment`, { outcome: 'failed' });
  const { id } = await member.join();
  await staff.post(`/admin/memberships/${id}/payment`, { outcome: 'paid', paymentRef: 'R2' });
  clock.now += 32 * DAY;

  expect(await read()).toMatchObject({
    phoneDisplay: '086 555 0199',
    membership: { id, status: 'expired', endDate: '2027-02-11', paymentRef: 'R2' },
  });
  expect(await read()).not.toHaveProperty('appleSub');
  expect((await staff.get('/admin/members/nobody')).status).toBe(404);
});

test('at most 20 are listed, and the answer says when there are more', async () => {
  const { signIn, search } = await openDesk();
  for (let count = 1; count <= 20; count++) await signIn(`Mary Murphy ${count}`, `m${count}@x.ie`);
  expect(await search('m')).toMatchObject({ members: { length: 20 }, more: false });
  await signIn('Max Murray');
  expect(await search('mur')).toMatchObject({ members: { length: 20 }, more: true });
  expect((await search('x'.repeat(255))).fields).toEqual({ q: 'At most 254 characters' });
});
