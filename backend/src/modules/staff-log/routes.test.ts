import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

test('the log names the key and the time of each write, newest first, a page at a time', async () => {
  const { staff, clock, addClassType } = await openCentre();
  const { id } = await addClassType();
  for (let more = 0; more < 49; more++) await addClassType();
  expect((await staff.get('/admin/writes')).body.next).toBeNull();

  clock.now += 60_000;
  await staff.patch(`/admin/class-types/${id}`, { active: false });
  await staff.patch(`/admin/class-types/${id}`, { name: '' });

  const { body } = await staff.get('/admin/writes');
  expect(body.writes).toHaveLength(50);
  expect(body.writes[0]).toMatchObject({
    keyName: 'desk',
    request: `PATCH /api/admin/class-types/${id}`,
    at: '2027-01-11T09:01:00.000Z',
  });
  expect((await staff.get(`/admin/writes?before=${body.next}`)).body).toMatchObject({
    writes: [{ request: 'POST /api/admin/class-types', at: '2027-01-11T09:00:00.000Z' }],
    next: null,
  });
});
