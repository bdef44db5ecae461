import { DAY, MINUTE } from '@fitness/time';
import { expect, onTestFinished, test } from 'vitest';
import { errorOf } from '../../../test/bookings';
import { scratchDatabase } from '../../../test/databases';
import { PERSON } from '../../../test/fake-apple';
import { runProgram, startProgram } from '../../../test/program';
import { openWithApple, tablesMentioning } from '../../../test/signing-in';
import { newId } from '../../lib/ids';
import { purgeExpiredSignIns } from '../accounts/sign-in';

const KEY = { 'idempotency-key': 'one' };

/** A centre that knows one member, who has never signed in. */
async function openWithRecord() {
  const centre = await openWithApple();
  const addRecord = (details) =>
    centre.context.writer.run((trx) =>
      trx
        .insertInto('users')
        .values({ id: newId(), createdAt: '2027-01-01T00:00:00.000Z', ...details })
        .returningAll()
        .executeTakeFirst(),
    );
  const sile = await addRecord({
    name: 'Síle Ní Bhriain',
    email: 'sile@example.com',
    studentNumber: '00412345',
  });
  return {
    ...centre,
    sile,
    addRecord,
    issue: async ({ id } = sile, headers) =>
      (await centre.staff.post(`/admin/members/${id}/sign-in-code`, {}, headers)).body,
    enter: (code, more) => centre.visitor.post('/auth/code', { code, ...more }),
    appleMember: async (body) => centre.as((await centre.signIn(body)).body.token),
  };
}

test('a code signs its member in once, even when many race for it', async () => {
  const { issue, enter, as, sile } = await openWithRecord();
  const { code, link } = await issue();
  expect(code).toMatch(/^([\dA-HJKMNP-TV-Z]{4}-){3}[\dA-HJKMNP-TV-Z]{4}$/);
  expect(link).toBe(`https://sport.example.ie/code#${code}`);

  const responses = await Promise.all(Array.from({ length: 5 }, () => enter(code)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401, 401]);
  const { token, user } = responses.find(({ status }) => status === 200).body;
  expect(user).toMatchObject({ id: sile.id, appleSub: null, studentNumber: '00412345' });
  expect((await as(token).get('/me')).body.user).toEqual(user);
});

test.each([
  ['in lower case, with spaces', ({ code }) => ` ${code.toLowerCase().replaceAll('-', ' ')}\n`],
  ['with no hyphens', ({ code }) => code.replaceAll('-', '')],
  ['with a word processor’s dashes', ({ code }) => code.replaceAll('-', '–')],
  ['with letters for 0 and 1', ({ code }) => code.replaceAll('0', 'o').replaceAll('1', 'l')],
  ['as its whole link', ({ link }) => link],
])('a code is accepted %s', async (_, typed) => {
  const { issue, enter } = await openWithRecord();
  let issued = await issue();
  while (!/0.*1/.test(issued.code)) issued = await issue();
  expect((await enter(typed(issued))).status).toBe(200);
});

test('with no PUBLIC_URL, a link starts where the console is open', async () => {
  const { staff, joiner } = await openWithApple({ PUBLIC_URL: '' });
  const origin = 'https://desk.example.ie';
  const { body } = await staff.post(`/admin/members/${joiner.id}/sign-in-code`, {}, { origin });
  expect(body.link).toBe(`${origin}/code#${body.code}`);
});

test('only the device that used a code can retry it, and only for ten minutes', async () => {
  const { issue, enter, clock } = await openWithRecord();
  const { code } = await issue();
  const own = { nonce: 'sixteen characters' };
  await enter(code, own);
  clock.now += 10 * MINUTE - 1;
  expect((await enter(code)).status).toBe(401);
  expect((await enter(code, { nonce: 'another device’s own' })).status).toBe(401);
  expect((await enter(code, own)).status).toBe(200);
  clock.now += 1;
  expect((await enter(code, own)).status).toBe(401);
});

test('a staff code lasts 30 days and a device’s ten minutes, and each voids only its own kind', async () => {
  const { issue, enter, joiner, clock, context, db } = await openWithRecord();
  const forDevice = async () => (await joiner.post('/me/sign-in-code')).body;
  const statuses = (...all) => Promise.all(all.map(async ({ code }) => (await enter(code)).status));

  const [voided, voidedDevice] = [await issue(joiner), await forDevice()];
  const [fromStaff, device] = [await issue(joiner), await forDevice()];
  clock.now += 10 * MINUTE - 1;
  expect(await statuses(voided, voidedDevice, device)).toEqual([401, 401, 200]);

  const [lateDevice, late] = [await forDevice(), await issue()];
  clock.now += 10 * MINUTE;
  expect(await statuses(lateDevice)).toEqual([401]);
  clock.now += 30 * DAY - 20 * MINUTE;
  expect(await statuses(fromStaff)).toEqual([200]);
  clock.now += 10 * MINUTE;
  expect(await statuses(late)).toEqual([401]);
  await purgeExpiredSignIns.run(context);
  expect(await db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
});

test('wrong guesses are cut off, and a right code from the same address still works', async () => {
  const { issue, enter, signIn } = await openWithRecord();
  const guesses = await Promise.all(Array.from({ length: 110 }, (_, n) => enter(`GUESS-${n}`)));
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(10);
  expect((await enter((await issue()).code)).status).toBe(200);
  expect((await signIn()).status).toBe(200);
});

test('a member is told of a staff code only if their account is in use', async () => {
  const { issue, enter, as } = await openWithRecord();
  const sile = as((await enter((await issue()).code)).body.token);
  expect((await sile.get('/me/notices')).body.notices).toEqual([]);
  await issue();
  expect((await sile.get('/me/notices')).body.notices).toMatchObject([{ kind: 'account' }]);
});

test('no table holds a code, whoever made it and with whatever key', async () => {
  const { issue, enter, staff, joiner, db } = await openWithRecord();
  const { csv } = (await staff.post('/admin/sign-in-links', {}, { 'idempotency-key': 'a' })).body;
  const codes = [
    /#([\w-]+)/.exec(csv)[1],
    (await issue(joiner, KEY)).code,
    (await joiner.post('/me/sign-in-code', undefined, KEY)).body.code,
    (await staff.post('/admin/reviewer', undefined, { 'idempotency-key': 'b' })).body.code,
  ];
  for (const code of codes) expect((await enter(code)).status).toBe(200);
  const forms = codes.flatMap((code) => [code, code.replaceAll('-', '')]);
  expect(await tablesMentioning(db, forms)).toEqual([]);
});

test('`serve` with no settings signs in by code, and logs none', async () => {
  const scratch = await scratchDatabase();
  onTestFinished(scratch.drop);
  const env = { DATABASE_URL: scratch.url, LOG_LEVEL: 'debug' };
  const added = await runProgram(['staff-key', 'add', 'desk'], { env });
  const key = added.stdout.trim().split('\n').at(-1);
  const server = await startProgram(['serve'], { env });
  const { code } = (await server.send(key, 'POST', '/admin/reviewer')).body;
  expect((await server.send(null, 'POST', '/auth/code', { code })).status).toBe(200);
  await server.send(null, 'POST', '/auth/code', { code, nonce: 1 });

  const { stdout, stderr } = await server.signal('SIGTERM');
  expect(stdout).toContain('POST /api/auth/code');
  expect(stdout + stderr).not.toContain(code);
});

test('an Apple identity joins the centre’s record, which keeps its name and address', async () => {
  const { issue, enter, appleMember, signIn, sile, db, apple } = await openWithRecord();
  const phone = await appleMember({ name: 'Shee', authorizationCode: apple.authorizationCode() });
  const stray = (await phone.get('/me')).body.user;
  const weeks = [{ weekStart: '2027-01-11', activeMinutes: 60, workouts: 1 }];
  await phone.put('/me/activity-weeks', { weeks });
  const { code } = await issue();

  expect((await phone.post('/me/code/preview', { code })).body).toEqual({
    name: sile.name,
    offer: 'link',
  });
  const { user } = (await phone.post('/me/code/link', { code })).body;
  expect(user).toMatchObject({
    id: sile.id,
    appleSub: PERSON.sub,
    name: sile.name,
    email: sile.email,
  });
  expect((await phone.get('/me')).body.user).toEqual(user);
  expect((await phone.get('/me/activity-weeks')).body.weeks).toMatchObject(weeks);
  expect((await signIn()).body.user).toEqual(user);
  expect((await enter(code)).status).toBe(401);
  expect(await tablesMentioning(db, [stray.id])).toEqual([]);
  expect(await db.selectFrom('appleGrants').select('userId').execute()).toEqual([
    { userId: sile.id },
  ]);
});

test.each([
  ['the record has an Apple identity', (centre) => centre.issue(centre.joiner)],
  [
    'the Apple account has a membership',
    async ({ join, issue }, phone) => (await join({}, {}, phone)) && issue(),
  ],
  [
    'the code is for another device',
    async ({ as, enter, issue }) => {
      const { token } = (await enter((await issue()).code)).body;
      return (await as(token).post('/me/sign-in-code')).body;
    },
  ],
  ['the code is the reviewers’', async ({ staff }) => (await staff.post('/admin/reviewer')).body],
])('where %s, the offer is to switch, and the code is kept', async (_, codeFor) => {
  const centre = await openWithRecord();
  const phone = await centre.appleMember();
  const { code } = await codeFor(centre, phone);
  expect((await phone.post('/me/code/preview', { code })).body.offer).toBe('switch');
  expect(errorOf(await phone.post('/me/code/link', { code }))).toBe('409 link_not_allowed');
  expect((await centre.enter(code)).status).toBe(200);
});

test('a signed-in member’s own code says so, and a wrong one does not sign them out', async () => {
  const { issue, joiner } = await openWithRecord();
  const { code } = await issue(joiner);
  expect((await joiner.post('/me/code/preview', { code })).body.offer).toBe('own');
  expect(errorOf(await joiner.post('/me/code/preview', { code: 'wrong' }))).toBe('400 invalid');
});

test('staff can end every sign-in, code, device link and calendar address of one member', async () => {
  const { issue, enter, staff, joiner, member, as, db, app } = await openWithRecord();
  const other = await member();
  const laptop = as((await enter((await issue(joiner)).code)).body.token);
  await laptop.put('/me/device-token', { token: 'ab'.repeat(32), platform: 'ios', topics: [] });
  const calendar = new URL((await laptop.post('/me/calendar')).body.url).pathname;
  const { code } = await issue(joiner);
  const path = `/admin/members/${joiner.id}/sign-ins`;
  expect((await staff.get(path)).body).toMatchObject({
    signIns: 2,
    codeExpiresAt: '2027-02-10T09:00:00.000Z',
  });

  expect((await staff.delete(path)).status).toBe(204);
  const after = [joiner.get('/me'), laptop.get('/me'), enter(code), other.get('/me')];
  expect((await Promise.all(after)).map(({ status }) => status)).toEqual([401, 401, 401, 200]);
  expect((await app.inject(calendar)).statusCode).toBe(404);
  expect(await db.selectFrom('devices').select('userId').execute()).toEqual([]);
});

test('the links file lists those who never signed in, and is replaced only on purpose', async () => {
  const { staff, enter, addRecord } = await openWithRecord();
  await addRecord({ name: '=HYPERLINK("http://example.com")', email: '+1@example.com' });
  const download = (body = {}) => staff.post('/admin/sign-in-links', body);
  const linksIn = ({ body }) => body.csv.match(/https:[^,"]+/g);

  const first = await download();
  expect(first.body.members).toBe(2);
  expect(first.body.csv).toMatch(/00412345"?,"?Síle Ní Bhriain.*10 February 2027/);
  expect(first.body.csv).not.toMatch(/(^|,)"?[=+]/m);
  expect((await enter(linksIn(first)[0])).status).toBe(200);

  expect((await staff.get('/admin/sign-in-links')).body).toEqual({ members: 1, outstanding: 1 });
  expect(errorOf(await download())).toBe('409 links_outstanding');
  const [replacement, ...others] = linksIn(await download({ replace: true }));
  expect(others).toEqual([]);
  expect((await enter(linksIn(first)[1])).status).toBe(401);
  expect((await enter(replacement)).status).toBe(200);
});

test('a long links file has everyone once', async () => {
  const { staff, context } = await openWithRecord();
  const createdAt = '2027-01-01T00:00:00.000Z';
  const users = Array.from({ length: 2000 }, (_, n) => ({ id: newId(), name: `M${n}`, createdAt }));
  await context.writer.run((trx) => trx.insertInto('users').values(users).execute());
  const { members, csv } = (await staff.post('/admin/sign-in-links', {})).body;
  expect([members, new Set(csv.match(/"M\d+"/g)).size]).toEqual([2001, 2000]);
  expect((await staff.get('/admin/sign-in-links')).body.outstanding).toBe(2001);
});

test('the reviewers’ code works again and again, can book, and goes with its account', async () => {
  const { staff, enter, as, clock, addClass } = await openWithRecord();
  const replaced = (await staff.post('/admin/reviewer')).body;
  const { code, expiresAt } = (await staff.post('/admin/reviewer')).body;
  expect(expiresAt).toBeNull();
  expect((await enter(replaced.code)).status).toBe(401);
  await enter(code, { nonce: 'sixteen characters' });
  clock.now += 90 * DAY;
  const { token, user } = (await enter(code)).body;
  const booked = await as(token).post('/bookings', { sessionId: (await addClass()).id });
  expect(booked.body.booking.status).toBe('booked');
  expect((await staff.get('/admin/reviewer')).body.userId).toBe(user.id);

  await staff.delete('/admin/reviewer');
  expect([(await enter(code)).status, (await as(token).get('/me')).status]).toEqual([401, 401]);
  expect((await staff.get('/admin/reviewer')).body.userId).toBeNull();
});
