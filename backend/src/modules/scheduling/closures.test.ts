import { expect, test } from 'vitest';
import { bookAll, errorOf, places, told } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { centreDetails } from '../../../test/hours';
import { brokenInvariants } from '../../../test/invariants';
import { sendReminders } from '../bookings/jobs';

/** It is Monday 11 January at 09:00. Times are written as "12T18:00". */
async function setUp(details = centreDetails()) {
  const centre = await openCentre();
  const { staff, visitor } = centre;
  if (details) await staff.put('/admin/centre', details);
  const at = (time) => `2027-01-${time}:00Z`;
  const states = async (path) =>
    (await visitor.get(path)).body.sessions.map((each) => each.cancelReason ?? each.status);
  return {
    ...centre,
    classAt: (time, more) => centre.addClass({ startsAt: at(time), ...more }),
    swimAt: (time, durationMin = 60) =>
      staff.post('/admin/swim', { startsAt: at(time), durationMin, poolArea: 'Lanes' }),
    classes: () => states('/classes'),
    swims: () => states('/swim'),
  };
}
const STORM = { from: '2027-01-12', to: '2027-01-13', reason: 'Storm' };

test('a closure cancels what its preview said, with one notice each and no reminder', async () => {
  const centre = await setUp();
  const [morning, evening] = [
    await centre.classAt('12T10:00'),
    await centre.classAt('13T18:00', { capacity: 1 }),
  ];
  await centre.classAt('14T10:00');
  await centre.swimAt('12T08:00');
  const members = await centre.members(2);
  await bookAll(members, evening);
  await members[0].book(morning);

  const preview = (await centre.staff.post('/admin/closures/preview', STORM)).body;
  expect(preview).toMatchObject({ classes: 2, swims: 1, reach: { unreachable: [{}, {}] } });
  expect(await centre.classes()).toEqual(['scheduled', 'scheduled', 'scheduled']);

  expect((await centre.staff.post('/admin/closures', STORM)).body).toMatchObject({
    classes: 2,
    swims: 1,
    members: 2,
    centre: {
      exceptions: [{ date: '2027-01-12', closed: true, note: 'Storm' }, { date: '2027-01-13' }],
    },
  });
  expect(await centre.classes()).toEqual(['Storm', 'Storm', 'scheduled']);
  expect(await centre.swims()).toEqual(['Storm']);
  centre.clock.now = Date.parse('2027-01-12T09:30:00Z');
  await sendReminders.run(centre.context);
  expect((await told(centre, members)).map((titles) => titles.length)).toEqual([1, 1]);
  expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
});

test('nobody is promoted into a class that the same closure cancels', async () => {
  const centre = await setUp();
  const [first, second] = await centre.members(2);
  const wanted = await centre.classAt('13T18:00', { capacity: 1 });
  const [held] = await bookAll([first, second], wanted);
  for (const time of ['12T10:00', '14T10:00', '15T10:00'])
    await second.book(await centre.classAt(time));
  await first.delete(`/bookings/${held.id}`);
  expect(await places(centre, wanted, [second])).toEqual(['#1']);

  await centre.staff.post('/admin/closures', STORM);
  expect((await told(centre, [second]))[0].join()).not.toContain('You’re in');
});

test('closing today leaves a class that has started, and ends a swim in progress', async () => {
  const centre = await setUp();
  await centre.classAt('11T08:45');
  await centre.classAt('11T12:00');
  await centre.swimAt('11T07:00');
  await centre.swimAt('11T08:00', 240);
  await centre.staff.post('/admin/closures', { ...STORM, from: '2027-01-11' });
  expect(await centre.classes()).toEqual(['scheduled', 'Storm']);
  expect(await centre.swims()).toEqual(['scheduled', 'Storm']);
});

test('reduced hours cancel only what starts outside them', async () => {
  const centre = await setUp();
  for (const time of ['12T09:59', '12T10:00', '12T15:30', '12T16:00']) await centre.classAt(time);
  await centre.staff.post('/admin/closures', {
    ...STORM,
    reason: 'Exams',
    open: '10am',
    close: '4pm',
  });
  expect(await centre.classes()).toEqual(['Exams', 'scheduled', 'scheduled', 'Exams']);
});

test('a closed date takes its own night, and leaves the night before', async () => {
  const late = [1, 2, 3].map((day) => ({ day, open: '07:00', close: '01:00' }));
  const centre = await setUp(centreDetails({ openingHours: late }));
  await centre.classAt('12T00:30');
  await centre.classAt('13T00:30');
  await centre.staff.post('/admin/closures', { ...STORM, to: STORM.from });
  expect(await centre.classes()).toEqual(['scheduled', 'Storm']);
});

test('a save that newly closes time with sessions in it must say what becomes of them', async () => {
  const { staff, visitor, classAt, classes } = await setUp();
  await classAt('12T10:00');
  await classAt('13T10:00');
  const closing = (...days) =>
    centreDetails({
      exceptions: days.map((day) => ({ date: `2027-01-${day}`, closed: true, note: 'Gala' })),
    });

  expect(errorOf(await staff.put('/admin/centre', closing(12)))).toBe('409 sessions_affected');
  expect((await visitor.get('/centre')).body.centre.exceptions).toEqual([]);
  expect((await staff.post('/admin/centre/preview', closing(12))).body.classes).toBe(1);
  await staff.put('/admin/centre?sessions=keep', closing(12));
  expect((await staff.put('/admin/centre', closing(12, 20))).status).toBe(200);
  await staff.put('/admin/centre?sessions=cancel', closing(12, 13));
  expect(await classes()).toEqual(['scheduled', 'Gala']);

  // Closing a date again is how sessions already stored inside a closure are cancelled.
  await staff.post('/admin/closures', STORM);
  expect(await classes()).toEqual(['Storm', 'Gala']);
});

test('a series skips closed time, and is refused if it would all be skipped', async () => {
  const { staff, classAt, visitor } = await setUp();
  await staff.post('/admin/closures', { from: '2027-01-19', to: '2027-01-19', reason: 'Holiday' });
  await classAt('12T18:00', { repeatWeeklyUntil: '2027-01-26', alsoOn: [4] });
  const { sessions } = (await visitor.get('/classes?from=2027-01-11&to=2027-01-31')).body;
  expect(sessions.map(({ startsAt }) => startsAt.slice(8, 10))).toEqual(['12', '14', '21', '26']);
  expect(new Set(sessions.map(({ seriesId }) => seriesId)).size).toBe(2);

  await expect(classAt('12T06:00', { repeatWeeklyUntil: '2027-01-26' })).rejects.toThrow(
    'closed at this time',
  );
  expect(await classAt('19T18:00')).toMatchObject({ status: 'scheduled' });
});

test.each([
  [{ to: '2027-01-11' }, 'to: Must not be before the first day'],
  [{ from: '2027-01-01', to: '2027-01-10' }, 'to: Must not be in the past'],
  [{ to: '2028-01-13' }, 'to: At most 366 days at a time'],
  [{ reason: ' ' }, 'reason: Required'],
  [{ open: '10:00' }, 'close: Give both times, or neither'],
  [{ open: '9.00', close: '5.30' }, 'close: Say 17:30, or 05:30 for the next morning'],
])('a closure with %j is refused', async (change, message) => {
  const { staff } = await setUp();
  expect((await staff.post('/admin/closures', { ...STORM, ...change })).body.message).toBe(message);
});

test('nothing can be closed until the centre is saved', async () => {
  const { staff } = await setUp(null);
  expect((await staff.post('/admin/closures', STORM)).body.message).toContain(
    'opening hours first',
  );
});
