import { expect, onTestFinished, test } from 'vitest';
import { storedDatabase } from '../../../test/databases';
import { Database, engineFor } from '../database';
import { MIGRATIONS } from '../migrate';

test('a class that 0.1.0 cancelled keeps who was in it, and not who had left before', async () => {
  const { url, drop } = await storedDatabase('0.1.0');
  onTestFinished(drop);
  const old = await Database.open(engineFor(url), 'centre', MIGRATIONS.slice(0, 4));
  await old.transaction(async (trx) => {
    await trx
      .updateTable('bookings')
      .set({ updatedAt: '2027-01-11T10:00:00.000Z' })
      .where('status', '=', 'booked')
      .execute();
    await trx
      .updateTable('bookings')
      .set({ status: 'cancelled', waitlistPosition: null })
      .execute();
    await trx
      .updateTable('classSessions')
      .set({ status: 'cancelled', bookedCount: 0, waitlistCount: 0 })
      .execute();
  });
  await old.close();

  const upgraded = await Database.open(engineFor(url));
  onTestFinished(() => upgraded.close());
  const rows = upgraded.db.selectFrom('bookings').select('cancelledFrom').orderBy('updatedAt');
  expect(await rows.execute()).toEqual([{ cancelledFrom: null }, { cancelledFrom: 'booked' }]);
});
