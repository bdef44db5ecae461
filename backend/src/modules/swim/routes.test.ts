import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

test('after midnight, the timetable still has the swim that ran past it', async () => {
  const { staff, visitor, clock } = await openCentre({ now: '2027-07-01T12:00:00Z' });
  const swim = { startsAt: '2027-07-01T23:30:00+01:00' };
  await staff.post('/admin/swim', { ...swim, durationMin: 30, poolArea: 'Until midnight' });
  await staff.post('/admin/swim', { ...swim, durationMin: 75, poolArea: 'Night swim' });
  clock.now = Date.parse('2027-07-02T00:10:00+01:00');
  expect((await visitor.get('/swim')).body.sessions).toMatchObject([{ poolArea: 'Night swim' }]);
  expect((await visitor.get('/swim?from=2027-07-02')).body.sessions).toEqual([]);
});
