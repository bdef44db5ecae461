import { expect, onTestFinished, test } from 'vitest';
import { bookAll, errorOf, told } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { storedDatabase } from '../../../test/databases';
import { centreDetails } from '../../../test/hours';
import { Database, engineFor } from '../../db/database';
import { MIGRATIONS } from '../../db/migrate';
import { addSeriesValues } from '../../db/migrations/series';

const RANGE = 'from=2027-01-11&to=2027-03-31';

function seriesOf(centre, path, ids) {
  const url = (week, rest = '') => `/admin${path}/${ids[week]}${rest}`;
  const list = async (pick) =>
    (await centre.visitor.get(`${path}?${RANGE}`)).body.sessions
      .filter(({ seriesId }) => seriesId)
      .map(pick);
  return {
    ...centre,
    ids,
    url,
    alone: (week, body) => centre.staff.patch(url(week), body),
    following: (week, body) => centre.staff.patch(url(week, '?scope=following'), body),
    column: (name) => list((session) => session[name]),
    starts: () => list(({ startsAt }) => startsAt.slice(5, 16)),
  };
}

/** Four Tuesdays at 18:00, from 12 January. */
async function tuesdays(path = '/classes') {
  const centre = await openCentre();
  const repeat = { startsAt: '2027-01-12T18:00:00Z', repeatWeeklyUntil: '2027-02-02' };
  await centre.staff.put('/admin/centre', centreDetails());
  if (path === '/classes') await centre.addClass(repeat);
  else await centre.staff.post('/admin/swim', { ...repeat, durationMin: 60, poolArea: 'Lanes' });
  return seriesOf(centre, path, await seriesOf(centre, path, []).column('id'));
}

test.each(['/classes', '/swim'])(
  '%s: a week moved by itself stays, and the review names it',
  async (path) => {
    const { staff, url, ids, alone, following, starts } = await tuesdays(path);
    await alone(2, { startsAt: '2027-01-28T12:00:00Z' });
    const review = await staff.get(url(0, '/reach?scope=following&startsAt=2027-01-13T18:00:00Z'));
    expect(review.body.kept).toEqual([
      { id: ids[2], startsAt: '2027-01-28T12:00:00.000Z', reason: 'own', fields: ['startsAt'] },
    ]);
    await following(0, { startsAt: '2027-01-13T18:00:00Z' });
    expect(await starts()).toEqual(['01-13T18:00', '01-20T18:00', '01-28T12:00', '02-03T18:00']);
  },
);

test('moving the series from a week that was moved by itself lands the rest on the new day', async () => {
  const { alone, following, starts } = await tuesdays();
  await alone(1, { startsAt: '2027-01-21T12:00:00Z' });
  await following(1, { startsAt: '2027-01-20T19:00:00Z' });
  expect(await starts()).toEqual(['01-12T18:00', '01-20T19:00', '01-27T19:00', '02-03T19:00']);
});

test('a colleague’s edit to a later class is kept, until it is put back', async () => {
  const { alone, following, column } = await tuesdays();
  await alone(2, { instructorName: 'Cover' });
  await following(0, { instructorName: 'Dami', room: 'Hall' });
  expect(await column('instructorName')).toEqual(['Dami', 'Dami', 'Cover', 'Dami']);
  expect(await column('room')).toEqual(['Hall', 'Hall', 'Hall', 'Hall']);

  await alone(2, { instructorName: 'Dami' });
  await following(1, { instructorName: 'Eva' });
  expect(await column('instructorName')).toEqual(['Dami', 'Eva', 'Eva', 'Eva']);
});

test('restoring a series leaves a gala day, and a date closed since, cancelled', async () => {
  const { staff, alone, following, column } = await tuesdays('/swim');
  await alone(1, { status: 'cancelled', cancelReason: 'Gala' });
  await following(0, { status: 'cancelled', cancelReason: 'Repairs' });
  await staff.post('/admin/closures', { from: '2027-02-02', to: '2027-02-02', reason: 'Storm' });
  await following(0, { status: 'scheduled' });
  expect(await column('status')).toEqual(['scheduled', 'cancelled', 'scheduled', 'cancelled']);
  expect(await column('cancelReason')).toEqual([null, 'Gala', null, 'Repairs']);
});

test('a series does not move a class into closed time', async () => {
  const { staff, following, starts } = await tuesdays();
  await staff.post('/admin/closures', { from: '2027-02-01', to: '2027-02-01', reason: 'Holiday' });
  await following(1, { startsAt: '2027-01-18T18:00:00Z' });
  expect(await starts()).toEqual(['01-12T18:00', '01-18T18:00', '01-25T18:00', '02-02T18:00']);
});

test.each(['/classes', '/swim'])(
  '%s: an extension follows the series, not its last week’s changes',
  async (path) => {
    const { staff, url, alone, following, starts, column } = await tuesdays(path);
    await staff.post('/admin/closures', {
      from: '2027-02-16',
      to: '2027-02-16',
      reason: 'Holiday',
    });
    await alone(3, { startsAt: '2027-02-04T12:00:00Z', durationMin: 5 });
    await following(0, { durationMin: 50 });
    const preview = await staff.get(url(0, '/extension?until=2027-02-23'));
    expect(preview.body.skipped).toEqual(['2027-02-16T18:00:00.000Z']);

    await staff.post(url(0, '/extension'), { until: '2027-02-23' });
    expect((await starts()).slice(3)).toEqual(['02-04T12:00', '02-09T18:00', '02-23T18:00']);
    expect(await column('durationMin')).toEqual([50, 50, 50, 5, 50, 50]);
    const again = await staff.post(url(0, '/extension'), { until: '2027-02-23' });
    expect(again.body.fields.until).toBe('That adds no week. The last one is on Tue 23 Feb');
  },
);

test('classes that nobody booked can be deleted, all or none', async () => {
  const { staff, url, ids, member, starts } = await tuesdays();
  await (await member()).book({ id: ids[0] });
  expect(errorOf(await staff.delete(url(0, '?scope=following')))).toBe('409 session_booked');
  expect((await staff.delete(url(2, '?scope=following'))).body).toEqual({ deleted: 2 });
  expect(await starts()).toEqual(['01-12T18:00', '01-19T18:00']);
});

test('selected classes change together, each by itself, with one notice for a cancellation', async () => {
  const centre = await tuesdays();
  const { staff, ids, following, column } = centre;
  const other = await centre.addClass({ startsAt: '2027-01-12T18:00:00Z', room: 'Hall' });
  const members = await centre.members(1);
  for (const id of [ids[0], other.id]) await bookAll(members, { id });

  const preview = await staff.post('/admin/classes/preview', {
    ids: [ids[0], other.id],
    room: 'Gym',
  });
  expect(preview.body).toMatchObject({
    classes: 2,
    overlaps: { total: 2 },
    reach: { unreachable: [{}] },
  });
  await staff.patch('/admin/classes', { ids: [ids[1], ids[2]], instructorName: 'Cover' });
  await following(1, { capacity: 5 });
  await staff.patch('/admin/classes', {
    ids: [ids[0], other.id],
    status: 'cancelled',
    cancelReason: 'Ill',
  });
  await following(1, { instructorName: 'Dami' });
  expect(await column('instructorName')).toEqual(['Gráinne', 'Dami', 'Cover', 'Dami']);
  expect(await column('cancelReason')).toEqual(['Ill', null, null, null]);
  expect((await told(centre, members))[0]).toHaveLength(1);
  expect((await staff.patch('/admin/classes', { ids })).body.message).toContain('Give one of');
});

test('the review of more capacity counts those whom it lets in', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1 });
  await bookAll(await centre.members(4), session);
  const { body } = await centre.staff.get(`/admin/classes/${session.id}/reach?capacity=3`);
  expect(body.members).toBe(2);
});

test('the review of cancelling a class in progress counts the marks that it loses', async () => {
  const centre = await openCentre();
  const session = await centre.addClass();
  const [booking] = await bookAll(await centre.members(2), session);
  centre.clock.now = Date.parse(session.startsAt);
  await centre.staff.patch(`/admin/bookings/${booking.id}`, { status: 'attended' });
  const { body } = await centre.staff.get(`/admin/classes/${session.id}/reach`);
  expect(body).toMatchObject({ members: 2, marked: 1 });
});

test('in 0.1.0’s data, a cancellation or an unusual value counts as set by itself', async () => {
  const { url, drop } = await storedDatabase('0.1.0');
  onTestFinished(drop);
  const before = MIGRATIONS.slice(0, MIGRATIONS.indexOf(addSeriesValues));
  const old = await Database.open(engineFor(url), 'centre', before);
  const rows = ['01-12T18:00', '01-21T12:00', '01-26T18:00', '02-02T18:00', '02-09T18:00'].map(
    (start, week) => ({
      id: `week${week}`,
      seriesId: 'old',
      startsAt: `2027-${start}:00.000Z`,
      durationMin: 60,
      poolArea: week === 2 ? 'Deep end' : 'Lanes',
      status: week === 3 ? 'cancelled' : 'scheduled',
    }),
  );
  await old.transaction((trx) => trx.insertInto('swimSessions').values(rows).execute());
  await old.close();

  const centre = await openCentre({ url });
  await centre.staff.put('/admin/centre?sessions=keep', centreDetails());
  const { following, starts, column } = seriesOf(centre, '/swim', ['week0']);
  await following(0, { startsAt: '2027-01-13T18:00:00Z', poolArea: 'Pool', status: 'scheduled' });
  expect(await starts()).toEqual([
    '01-13T18:00',
    '01-21T12:00',
    '01-27T18:00',
    '02-02T18:00',
    '02-10T18:00',
  ]);
  expect(await column('poolArea')).toEqual(['Pool', 'Pool', 'Deep end', 'Lanes', 'Pool']);
  expect((await column('status'))[3]).toBe('cancelled');
});
