import { expect, test } from 'vitest';
import { bookAll, noticesOf } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';

const IOS_ONLY = { push: { ios: { send: async () => [] } } };

async function classOfFour(integrations) {
  const centre = await openCentre({ integrations });
  const session = await centre.addClass({ capacity: 2 });
  const members = [];
  for (const name of ['Left', 'iPhone', 'No device', 'Android'])
    members.push(await centre.member({ name }));
  const [left] = await bookAll(members, session);
  await members[0].delete(`/bookings/${left.id}`);
  await members[1].put('/me/device-token', { token: 'a'.repeat(64), topics: [] });
  await members[3].put('/me/device-token', { token: 'x'.repeat(64), topics: [] });
  await centre.context.writer.run((trx) =>
    trx
      .updateTable('users')
      .set({ phone: '+353871234567' })
      .where('id', '=', members[2].id)
      .execute(),
  );
  const path = `/admin/classes/${session.id}`;
  const messagesOf = async (member) =>
    (await noticesOf(member))
      .filter(({ kind }) => kind === 'message')
      .map(({ title, body }) => `${title}: ${body}`);
  return { staff: centre.staff, path, messages: () => Promise.all(members.map(messagesOf)) };
}

test('those booked and waiting get it once, and staff learn whom no push reaches', async () => {
  const { staff, path, messages } = await classOfFour(IOS_ONLY);
  const { reach } = (await staff.get(`${path}/messages/reach`)).body;
  expect(reach).toMatchObject({
    pushEnabled: true,
    reachable: 1,
    unreachable: [
      { name: 'Android', phone: null },
      { name: 'No device', phoneDisplay: '087 123 4567' },
    ],
  });

  const send = () =>
    staff.post(`${path}/messages`, { body: 'Bring a towel' }, { 'idempotency-key': 'k' });
  await send();
  expect((await send()).body).toEqual({ reach });
  const message = ['Spin, Tue 12 Jan 09:00: Bring a towel'];
  expect(await messages()).toEqual([[], message, message, message]);
});

test('a cancelled class keeps its list, and with push off it reaches nobody', async () => {
  const { staff, path, messages } = await classOfFour({});
  await staff.patch(path, { status: 'cancelled' });
  const { bookings } = (await staff.get(`${path}/roster`)).body;
  expect(bookings.map(({ cancelledFrom }) => cancelledFrom)).toEqual([
    null,
    'booked',
    'booked',
    'waitlisted',
  ]);

  const { reach } = (await staff.post(`${path}/messages`, { body: 'Back next week' })).body;
  expect(reach).toMatchObject({ pushEnabled: false, reachable: 0, unreachable: { length: 3 } });
  expect((await messages()).map(({ length }) => length)).toEqual([0, 1, 1, 1]);
});
