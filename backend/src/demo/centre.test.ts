import { DAY } from '@fitness/time';
import { expect, test } from 'vitest';
import { MONDAY, openCentre } from '../../test/centre';
import { seedCentre } from './centre';

test('the sample’s exceptions stay ahead of today, until staff edit it', async () => {
  const { staff, context } = await openCentre();
  const seedAfter = async (days) => {
    await context.writer.run((trx) => seedCentre(trx, MONDAY + days * DAY));
    return (await staff.get('/centre')).body.centre;
  };
  expect((await seedAfter(0)).exceptions[0].date).toBe('2027-01-20');
  const later = await seedAfter(70);
  expect(later.exceptions[0].date).toBe('2027-03-31');

  const edited = await staff.put('/admin/centre', { ...later, name: 'Ours' });
  expect(await seedAfter(140)).toEqual(edited.body.centre);
});
