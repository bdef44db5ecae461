import type { Centre, HoursException } from '@fitness/contract';
import type { Reader, Transaction } from '../../db/tables';
import { CENTRE_ID, toCentre } from './document';

/** Null until staff have saved it. */
export async function loadCentre(db: Reader): Promise<Centre | null> {
  const row = await db.selectFrom('centre').selectAll().executeTakeFirst();
  return row ? toCentre(row) : null;
}

export async function storeCentre(
  trx: Transaction,
  row: { document: string; version: number },
): Promise<Centre> {
  await trx
    .insertInto('centre')
    .values({ id: CENTRE_ID, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return toCentre(row);
}

/** Replaces the exceptions of the saved centre, and nothing else. */
export async function storeExceptions(
  trx: Transaction,
  exceptions: HoursException[],
): Promise<Centre> {
  const { document, version } = await trx
    .selectFrom('centre')
    .selectAll()
    .executeTakeFirstOrThrow();
  return storeCentre(trx, {
    document: JSON.stringify({ ...JSON.parse(document), exceptions }),
    version: version + 1,
  });
}
