import { expect, test, vi } from 'vitest';
import { openCentre } from '../../../test/centre';
import { csv, xlsx } from '../../../test/spreadsheets';

const send = ({ staff }, path, file) =>
  staff.post(`/admin/imports/${path}`, file, { 'content-type': 'application/octet-stream' });

test('members are previewed, refused by row, or imported, logged and found', async () => {
  const centre = await openCentre();
  const { staff, db } = centre;
  const rows = [['Levy list'], ['Student no.', 'Name'], ['007', 'Síle Ní Bhriain']];
  const file = xlsx({ Levy: rows });

  expect((await send(centre, 'layout?kind=members', file)).body.taken).toEqual({
    studentNumber: 'A',
    name: 'B',
  });
  expect((await send(centre, 'members?dryRun=true', file)).body).toMatchObject({
    added: 1,
    sample: [{ row: 3, message: 'Síle Ní Bhriain · 007' }],
  });
  expect((await send(centre, 'members?dryrun=true', file)).status).toBe(400);
  expect(await send(centre, 'members', xlsx({ Levy: [...rows, ['8', '']] }))).toMatchObject({
    status: 400,
    body: { code: 'invalid', problems: [{ row: 4, message: 'A new member needs a name' }] },
  });
  expect((await send(centre, 'members', csv())).body.problems).toEqual([
    { row: 1, message: 'The file is empty' },
  ]);
  expect((await send(centre, 'members', Buffer.alloc(20_000_001))).status).toBe(413);
  expect(await db.selectFrom('users').selectAll().execute()).toEqual([]);

  expect((await send(centre, 'members', file)).body).toMatchObject({
    added: 1,
    updated: 0,
    unchanged: 0,
  });
  expect((await staff.get('/admin/members?q=007')).body.members).toHaveLength(1);
  expect((await staff.get('/admin/writes')).body.writes).toMatchObject([
    { action: 'Imported members', target: 'Rows: 1 added, 0 updated, 0 unchanged' },
  ]);
});

test('a booking is made, and progress told, while an import is under way', async () => {
  const centre = await openCentre();
  const { writer } = centre.context;
  const [member, session] = [await centre.member(), await centre.addClass()];
  const progress = async () =>
    (await centre.staff.get('/admin/imports/progress/run-1')).body.progress;
  const lines = Array.from({ length: 2100 }, (_, n) => `${n + 1},Member ${n}`);

  // Between the import's transactions, the test takes a turn.
  const seen = [];
  const run = writer.run.bind(writer);
  vi.spyOn(writer, 'run').mockImplementation(async (work) => {
    seen.push(await progress());
    if (seen.length === 3) expect((await member.book(session)).status).toBe(200);
    return run(work);
  });
  const { body } = await send(centre, 'members?progress=run-1', csv('ID,Name', ...lines));

  expect(body.added).toBe(2100);
  expect(seen.map(({ stage }) => stage)).toEqual(['saving', 'finishing', 'finishing', 'finishing']);
  expect(seen[3].done).toBeGreaterThan(seen[2].done);
  expect(await progress()).toBeNull();
  expect((await member.get('/me/bookings')).body.bookings).toMatchObject([{ status: 'booked' }]);
});

test('imported classes are on the timetable, and can be booked', async () => {
  const centre = await openCentre();
  const file = csv('Day,Start,End,Class,Instructor,Room', 'Tue,6pm,7pm,Spin,Ann,Hall');
  const path = 'classes?from=2027-01-11&to=2027-01-24&value.capacity=12';
  const timetable = async () => (await centre.visitor.get('/classes')).body.sessions;

  expect((await send(centre, `${path}&dryRun=true`, file)).body.newClassTypes).toEqual(['Spin']);
  expect(await timetable()).toEqual([]);
  expect((await send(centre, path, file)).body).toMatchObject({ added: 1, sessions: 2 });
  const [first] = await timetable();
  expect(first).toMatchObject({ startsAt: '2027-01-12T18:00:00.000Z', capacity: 12 });
  expect((await (await centre.member()).book(first)).body.booking.status).toBe('booked');
  expect(await centre.db.selectFrom('newClasses').selectAll().execute()).toHaveLength(2);
});
