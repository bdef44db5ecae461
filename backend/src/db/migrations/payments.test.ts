import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { storedDatabase } from '../../../test/databases';
import { Database, engineFor } from '../database';
import { MIGRATIONS } from '../migrate';

const AT = '2027-01-11T09:00:00.000Z';
const DATES = { startDate: '2027-01-11', endDate: '2027-02-11' };

/** Each way in which 0.1.0 could leave a membership and its payment. */
const STORED = {
  a: { status: 'pending' },
  b: { status: 'failed', paymentRef: 'till 1' },
  c: {
    status: 'pending',
    chargedAt: AT,
    checkAt: AT,
    paymentRef: 'gw 1',
    paymentUrl: 'https://pay.example',
  },
  d: { status: 'active', ...DATES, chargedAt: AT, paymentRef: 'gw 2' },
  e: { status: 'failed', chargedAt: AT },
  f: { status: 'active', ...DATES, chargedAt: AT, checkAt: AT, paymentRef: 'till 2' },
};

test('every payment and reference of 0.1.0 is kept, and open ones stay open', async () => {
  const { url, drop } = await storedDatabase('0.1.0');
  onTestFinished(drop);
  const old = await Database.open(engineFor(url), 'centre', MIGRATIONS.slice(0, 4));
  await old.transaction(async (trx) => {
    const { membershipTypeId } = await trx.selectFrom('memberships').selectAll().executeTakeFirst();
    for (const [id, row] of Object.entries(STORED)) {
      const values = { id, membershipTypeId, name: 'Monthly', priceCents: 2500, ...row };
      await trx.insertInto('memberships').values(values).execute();
    }
  });
  await old.close();

  const upgraded = await Database.open(engineFor(url));
  onTestFinished(() => upgraded.close());
  const payments = await upgraded.db
    .selectFrom('payments')
    .select(['id', 'method', 'status', 'reference', 'checkAt', 'url'])
    .where(sql`length("membershipId")`, '=', 1)
    .orderBy('id')
    .execute();
  expect(payments.map(Object.values)).toEqual([
    ['b-reception', 'reception', 'declined', 'till 1', null, null],
    ['c', 'online', 'pending', 'gw 1', AT, 'https://pay.example'],
    ['d', 'online', 'paid', 'gw 2', null, null],
    ['e', 'online', 'declined', null, null, null],
    ['f', 'online', 'pending', null, AT, null],
    ['f-reception', 'reception', 'paid', 'till 2', null, null],
  ]);
});
