import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

/** Four Mondays at 07:00, across the spring clock change. */
async function openPool() {
  const centre = await openCentre();
  const { body } = await centre.staff.post('/admin/swim', {
    startsAt: '2027-03-15T07:00:00Z',
    durationMin: 60,
    poolArea: 'Lanes',
    repeatWeeklyUntil: '2027-04-05',
  });
  const column = async (name, range = 'from=2027-03-01&to=2027-04-30') =>
    (await centre.visitor.get(`/swim?${range}`)).body.sessions.map((session) => session[name]);
  return { ...centre, ids: body.sessions.map(({ id }) => id), column };
}

test('a series keeps its wall-clock time, and is read by inclusive dates', async () => {
  const { column, queued } = await openPool();
  expect(await column('startsAt', 'from=2027-03-22&to=2027-03-29')).toEqual([
    '2027-03-22T07:00:00.000Z',
    '2027-03-29T06:00:00.000Z',
  ]);
  expect(await queued()).toEqual([]);
});

test('a cancelled session stays listed, and an edit to the series leaves it alone', async () => {
  const { staff, ids, column } = await openPool();
  await staff.patch(`/admin/swim/${ids[2]}`, { status: 'cancelled', note: 'Gala' });
  await staff.patch(`/admin/swim/${ids[1]}?scope=following`, {
    startsAt: '2027-03-23T08:30:00Z',
    status: 'scheduled',
  });
  expect(await column('status')).toEqual(['scheduled', 'scheduled', 'cancelled', 'scheduled']);
  expect(await column('startsAt')).toEqual([
    '2027-03-15T07:00:00.000Z',
    '2027-03-23T08:30:00.000Z',
    '2027-03-29T06:00:00.000Z',
    '2027-04-06T07:30:00.000Z',
  ]);
});

test('the rest of a series can be cancelled, then restored', async () => {
  const { staff, ids, column } = await openPool();
  await staff.patch(`/admin/swim/${ids[1]}?scope=following`, { status: 'cancelled' });
  await staff.patch(`/admin/swim/${ids[2]}?scope=following`, { status: 'scheduled' });
  expect(await column('status')).toEqual(['scheduled', 'cancelled', 'scheduled', 'scheduled']);
});

test('a move into the past is refused, and an unknown session says that it has gone', async () => {
  const { staff, visitor, ids } = await openPool();
  const moved = await staff.patch(`/admin/swim/${ids[0]}`, { startsAt: '2027-01-10T07:00:00Z' });
  expect(moved.body.fields).toEqual({ startsAt: 'Cannot be moved into the past' });
  expect((await visitor.get(`/swim/${ids[0]}`)).body.session.version).toBe(1);
  expect((await visitor.get('/swim/nope')).body.message).toBe(
    'This swim session is no longer on the timetable',
  );
});
