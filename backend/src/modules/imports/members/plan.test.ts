import { DAY, inDublin } from '@fitness/time';
import { expect, test } from 'vitest';
import { openCentre } from '../../../../test/centre';
import { csv, listed, problemsOf } from '../../../../test/spreadsheets';
import { readTable } from '../files/table';
import { finishImports } from './follow-ups';
import { planMembers, saveMembers } from './plan';
import { readMembers } from './rows';

const HEADINGS = 'Student number,Name,Email,Phone,Date of birth,Membership,Valid until';

/** Imports without the worker thread, which routes.test.ts covers. */
async function openImports() {
  const centre = await openCentre();
  const { context, db, clock, staff } = centre;
  for (const name of ['Levy', 'Staff']) {
    const type = { name, priceCents: 9000, period: 'year', benefits: [], active: false };
    await staff.post('/admin/membership-types', type);
  }
  const parse = (lines) =>
    readMembers(
      readTable('members', csv(HEADINGS, ...lines), {}),
      inDublin(clock.now).date,
      () => {},
    );
  const commit = (...lines) =>
    context.writer.run(async (trx, now) => {
      const plan = await planMembers(trx, parse(lines), now, { isPreview: true });
      await saveMembers(trx, plan);
      return { ...plan.result, warnings: listed(plan.result.warnings) };
    });
  return {
    ...centre,
    commit,
    async run(...lines) {
      const result = await commit(...lines);
      await finishImports.run(context);
      return result;
    },
    users: () => db.selectFrom('users').selectAll().orderBy('id').execute(),
    periods: () => db.selectFrom('memberships').selectAll().orderBy('id').execute(),
    /** A member who has signed in with Apple. */
    async appleMember(details, options) {
      const member = await centre.member({ paidUp: false, ...options });
      await db.updateTable('users').set(details).where('id', '=', member.id).execute();
      return member;
    },
  };
}

const ANN = '007,Ann Lee,ann@example.com,087 123 4567,04/03/2005,levy,31/08/2027';

test('a repeat changes nothing, next term’s file updates, and a blank or an absence erases nothing', async () => {
  const { run, users, periods } = await openImports();
  const file = [ANN, ',Bea Day,Bea@example.com,,,Levy,31/08/2027', '000,Cat Orr,,,,,'];
  expect(await run(...file)).toMatchObject({ added: 3, updated: 0, unchanged: 0, warnings: [] });
  const before = [await users(), await periods()];
  expect(await run(...file)).toMatchObject({ added: 0, updated: 0, unchanged: 3, warnings: [] });
  expect([await users(), await periods()]).toEqual(before);

  expect(await run('7,Ann Lee,,,,,31/08/2028', '8,,bea@example.com,,,Staff,')).toMatchObject({
    updated: 2,
  });
  expect(await users()).toMatchObject([
    before[0][0],
    { id: before[0][1].id, studentNumber: '8', name: 'Bea Day' },
    before[0][2],
  ]);
  expect(await periods()).toMatchObject([
    { name: 'Levy', priceCents: 0, startDate: '2027-01-11', endDate: '2028-08-31' },
    { name: 'Staff', endDate: '2027-08-31' },
  ]);
});

test('an e-mail address matches only where one side has no number', async () => {
  const { run, users, appleMember } = await openImports();
  const apple = await appleMember({ email: 'ANN@example.com' });
  expect(await run(ANN)).toMatchObject({ updated: 1 });
  expect((await apple.get('/me')).body).toMatchObject({
    user: { studentNumber: '007' },
    membership: { status: 'active', endDate: '2027-08-31' },
  });
  expect(await run('8,Tom Lee,ann@example.com,,,,')).toMatchObject({
    added: 1,
    warnings: [expect.stringMatching(/^2: Likely match: Ann Lee \(007\) has the same e-mail/)],
  });
  expect(await problemsOf(() => run(',Ann Lee,ann@example.com,,,,', '7,Zed Roe,,,,,'))).toEqual([
    expect.stringMatching(/^2: .* both have this e-mail address/),
    expect.stringMatching(/^3: .* only by leading zeros from that of Ann Lee/),
  ]);
  expect(await users()).toHaveLength(2);
});

test('two rows for one member are a problem, and no row goes in', async () => {
  const { run, users } = await openImports();
  await run('1,Old Hand,old@example.com,,,,');
  const problems = await problemsOf(() =>
    run(
      ...[ANN, '7,Ann Again,,,,,', ',Ann Too,ANN@example.com,,,,'],
      ...['1,,new@example.com,,,,', ',,old@example.com,,,,'],
      ...['2,,,,,,', '3,Dee Fox,,,,Gold,31/08/2027', '4,Eve Fox,,,,Levy,', '5,Fine Row,,,,,'],
    ),
  );
  expect(problems).toEqual([
    '3: It is the same member as row 2. Keep one of the two',
    '4: It is the same member as row 2. Keep one of the two',
    '6: It is the same member as row 5. Keep one of the two',
    '7: A new member needs a name',
    expect.stringMatching(/^8: Membership type “Gold”: There is no such type/),
    '9: End date: Required, since Levy has none of its own',
  ]);
  expect(await users()).toHaveLength(1);
});

test('an account with a hidden address is flagged by its name or phone, and a namesake is not', async () => {
  const { run, appleMember } = await openImports();
  await appleMember({ name: 'Seán O’Brien', email: 'x1@privaterelay.appleid.com' });
  await appleMember({ name: 'Annie', phone: '+353871234567' });
  await appleMember({ name: 'Mary Murphy', dateOfBirth: '1970-01-01' });
  const { warnings } = await run(ANN, '8,"OBrien, Sean",,,,,', '9,Mary Murphy,,,02/02/2004,,');
  expect(warnings).toEqual([
    expect.stringMatching(/^2: Likely match: Annie .* phone number/),
    expect.stringMatching(/^3: Likely match: Seán O’Brien .* name/),
  ]);
});

test('a period that was paid for is never changed: a longer one follows it', async () => {
  const { run, periods, appleMember } = await openImports();
  const member = await appleMember({ studentNumber: '1' }, { paidUp: true, days: 30 });
  const [paid] = await periods();
  expect(await run('1,,,,,Levy,31/01/2027')).toMatchObject({ unchanged: 1, warningCount: 1 });
  expect(await run('1,,,,,Levy,31/08/2027')).toMatchObject({ updated: 1 });
  expect(await periods()).toMatchObject([paid, { startDate: '2027-02-11', endDate: '2027-08-31' }]);
  expect((await member.get('/me/notices')).body.notices).toMatchObject([
    { kind: 'membership', body: 'Levy: the last day is 31 August 2027.' },
  ]);
});

test.each(['ended', 'refunded'])(
  'a period that staff %s is not brought back by its file',
  async (status) => {
    const { run, periods, db } = await openImports();
    await run(ANN);
    await db.updateTable('memberships').set({ status, endedOn: '2027-01-11' }).execute();
    const [stopped] = await periods();
    expect(await run(ANN)).toMatchObject({ unchanged: 1, warningCount: 1 });
    expect(await run('007,,,,,Levy,31/08/2028')).toMatchObject({ updated: 1, warningCount: 1 });
    expect(await periods()).toMatchObject([stopped, { status: 'active', endDate: '2028-08-31' }]);
  },
);

test('after a lapse the old file changes nothing, and the new one starts a period today', async () => {
  const { run, periods, clock } = await openImports();
  const lapsed = '8,Bea Day,,,,Levy,31/12/2026';
  expect((await run(ANN, lapsed)).warnings).toEqual([expect.stringMatching(/^3: .* has passed/)]);
  clock.now += 240 * DAY;
  expect(await run(ANN, lapsed)).toMatchObject({ unchanged: 2 });
  await run('007,,,,,Levy,31/08/2028');
  expect((await periods()).map(({ startDate, endDate }) => `${startDate} ${endDate}`)).toEqual([
    '2027-01-11 2027-08-31',
    '2026-12-31 2026-12-31',
    '2027-09-08 2028-08-31',
  ]);
});

test('a member who was passed over for lapsing is booked once the file extends them', async () => {
  const { run, appleMember, member, addClass } = await openImports();
  const [holder, waiter] = [await member(), await appleMember({ studentNumber: '1' })];
  const session = await addClass({ inHours: 72, capacity: 1 });
  await run('1,,,,,Levy,31/08/2027');
  const { booking } = (await holder.book(session)).body;
  await waiter.book(session);
  expect((await run('1,,,,,Levy,10/01/2027')).warnings).toEqual([
    expect.stringMatching(/shortens/),
  ]);
  await holder.delete(`/bookings/${booking.id}`);
  const status = async () => (await waiter.get('/me/bookings')).body.bookings[0].status;
  expect(await status()).toBe('waitlisted');
  await run('1,,,,,Levy,31/08/2027');
  expect(await status()).toBe('booked');
});

test('a process that stops after the commit leaves the search index to the job', async () => {
  const { commit, context, staff, db } = await openImports();
  await commit(...Array.from({ length: 2100 }, (_, n) => `${n + 1},Member Number${n + 1},,,,,`));
  const found = async () => (await staff.get('/admin/members?q=number2100')).body.members;
  expect(await found()).toEqual([]);
  await finishImports.run(context);
  expect(await found()).toMatchObject([{ studentNumber: '2100' }]);
  expect(await db.selectFrom('importFollowUps').selectAll().execute()).toEqual([]);
});
