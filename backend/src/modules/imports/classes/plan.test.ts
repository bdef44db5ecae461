import { expect, test } from 'vitest';
import { openCentre } from '../../../../test/centre';
import { centreDetails } from '../../../../test/hours';
import { csv, listed, problemsOf } from '../../../../test/spreadsheets';
import { readTable } from '../files/table';
import { planClasses, saveClasses } from './plan';
import { readClasses } from './rows';

const HEADINGS = 'Day,Date,Start,Duration,Class,Instructor,Room,Capacity';
const SPRING = { from: '2027-03-22', to: '2027-04-04' };

async function openImports() {
  const centre = await openCentre();
  return {
    ...centre,
    run: (range, ...lines) =>
      centre.context.writer.run(async (trx, now) => {
        const parsed = readClasses(readTable('classes', csv(HEADINGS, ...lines), {}), () => {});
        const plan = await planClasses(trx, parsed, range, now);
        await saveClasses(trx, plan);
        return { ...plan.result, warnings: listed(plan.result.warnings) };
      }),
    sessions: () => centre.db.selectFrom('classSessions').selectAll().orderBy('startsAt').execute(),
  };
}

const SPIN = 'Mon/Wed,,6pm,45,SPIN,Ann,Studio 1,14';

test('weekly rows keep Dublin’s time, make a series for each weekday, and create unknown types', async () => {
  const { run, sessions, addClassType } = await openImports();
  const spin = await addClassType('Spin');
  expect(
    await run(
      SPRING,
      SPIN,
      ',23/03/2027,7am,60,Yóga,Bea,Hall,9',
      ',24/03/2027,7am,60,yoga,Bea,Hall,9',
    ),
  ).toMatchObject({
    added: 3,
    sessions: 6,
    newClassTypes: ['Yóga'],
    warnings: [],
  });
  const spins = (await sessions()).filter(({ classTypeId }) => classTypeId === spin.id);
  expect(spins.map(({ startsAt }) => startsAt.slice(5, 16))).toEqual([
    '03-22T18:00',
    '03-24T18:00',
    '03-29T17:00',
    '03-31T17:00',
  ]);
  expect(spins[2].seriesId).toBe(spins[0].seriesId);
  expect(spins[1].seriesId).not.toBe(spins[0].seriesId);
});

test('a repeat adds nothing, even where staff have since moved or cancelled a class', async () => {
  const { run, sessions, staff } = await openImports();
  await run(SPRING, SPIN);
  const [moved, cancelled] = await sessions();
  await staff.patch(`/admin/classes/${moved.id}`, {
    startsAt: '2027-03-10T09:00:00Z',
    room: 'Hall',
  });
  await staff.patch(`/admin/classes/${cancelled.id}`, { status: 'cancelled' });
  const before = await sessions();
  expect(await run(SPRING, SPIN)).toMatchObject({ unchanged: 1, sessions: 0, newClassTypes: [] });
  expect(await run(SPRING, SPIN.replace('14', '20'))).toMatchObject({
    unchanged: 1,
    warningCount: 1,
  });
  expect(await sessions()).toEqual(before);

  expect(await run({ ...SPRING, to: '2027-04-05' }, SPIN)).toMatchObject({
    updated: 1,
    sessions: 1,
  });
  expect((await sessions()).at(-1).seriesId).toBe(moved.seriesId);
});

test('closed dates are skipped, and repeats and overlaps are pointed out', async () => {
  const { run, staff } = await openImports();
  const exceptions = [{ date: '2027-03-29', closed: true, note: 'Easter Monday' }];
  expect((await staff.put('/admin/centre', centreDetails({ exceptions }))).status).toBe(200);
  const others = [
    'Wed,,6pm,45,Spin,Ann,studio 1,14',
    'Wed,,6.30pm,45,Yoga,Bea,Studio 1,9',
    ',29/03/2027,noon,45,Box,Cat,Hall,9',
  ];
  expect(await run(SPRING, SPIN, ...others)).toMatchObject({
    added: 2,
    unchanged: 2,
    sessions: 5,
    skipped: 2,
    newClassTypes: ['SPIN', 'Yoga'],
    warnings: [
      '2: Skipped, since the centre is closed then: Mon 29 Mar',
      '3: It repeats row 2, and is not added twice',
      expect.stringMatching(/^4: It overlaps SPIN in Studio 1, .*\(row 2\)/),
      '5: Skipped, since the centre is closed then: Mon 29 Mar',
    ],
  });
});

test('one bad row keeps out the rest, and the dates are checked', async () => {
  const { run, sessions, staff, addClassType } = await openImports();
  await staff.patch(`/admin/class-types/${(await addClassType('Step')).id}`, { active: false });
  const bad = [',05/04/2026,6pm,45,Box,Ann,Hall,9', 'Fri,,6pm,45,Step,Ann,Hall,9'];
  expect(await problemsOf(() => run(SPRING, SPIN, ...bad))).toEqual([
    '3: Date: At most 31 days in the past',
    '4: Step is withdrawn. Restore it under Class types',
  ]);
  expect(await problemsOf(() => run({}, SPIN))).toEqual([
    expect.stringMatching(/^2: Weekly rows need/),
  ]);
  await expect(run({ ...SPRING, to: '2027-03-01' }, SPIN)).rejects.toThrow(
    'to: Must not be before',
  );
  await expect(run({ ...SPRING, to: '2099-01-01' }, SPIN)).rejects.toThrow('to: At most 3 years');
  const daily = Array.from({ length: 30 }, (_, room) => `Daily,,6pm,45,Box,Ann,${room},9`);
  await expect(run({ ...SPRING, to: '2029-12-31' }, ...daily)).rejects.toThrow(
    'over 20,000 classes',
  );
  expect(await sessions()).toEqual([]);
});
