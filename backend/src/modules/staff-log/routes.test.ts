import { LOG_FIELDS } from '@fitness/contract';
import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

test('the log names the key and the time of each write, newest first, a page at a time', async () => {
  const { staff, clock, addClassType } = await openCentre();
  const { id } = await addClassType();
  for (let more = 0; more < 49; more++) await addClassType(`Type ${more}`);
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

test('an entry has its action, its target and only the values that changed', async () => {
  const { staff, addClass } = await openCentre();
  const { id } = await addClass();
  await staff.patch(`/admin/classes/${id}`, { instructorName: 'Cover', room: 'Studio 1' });
  expect((await staff.get('/admin/writes')).body.writes[0]).toMatchObject({
    action: 'Edited 1 class',
    target: 'Spin, Tue 12 Jan 09:00',
    path: `/classes/${id}`,
    member: null,
    changes: [{ field: 'instructorName', before: 'Gráinne', after: 'Cover' }],
  });
});

test('no field that it stores is a key, a code or a token', () => {
  expect(
    Object.keys(LOG_FIELDS).filter((field) => /key|token|secret|hash|^code|Code/.test(field)),
  ).toEqual([]);
});

test('a deleted member leaves the log, and what was done stays', async () => {
  const { staff, member, addClass, db } = await openCentre();
  const leaver = await member({ name: 'Úna Leaver' });
  await staff.post('/admin/bookings', { userId: leaver.id, sessionId: (await addClass()).id });
  const newest = async () => (await staff.get('/admin/writes')).body.writes[0];
  expect((await newest()).member).toEqual({ id: leaver.id, name: 'Úna Leaver' });

  await leaver.delete('/me');
  expect(await newest()).toMatchObject({
    action: 'Booked a member',
    target: 'A deleted member',
    member: null,
    changes: [],
  });
  expect(JSON.stringify(await db.selectFrom('staffWrites').selectAll().execute())).not.toMatch(
    RegExp(`Leaver|${leaver.id}`),
  );
});
