import type { StaffRole } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import { newSecret, STAFF_PREFIX, sha256 } from '../../lib/secrets';

export interface StaffKey {
  name: string;
  role: StaffRole;
  createdAt: string;
  revokedAt: string | null;
}

export function listStaffKeys(db: Reader): Promise<StaffKey[]> {
  return db
    .selectFrom('staffKeys')
    .select(['name', 'role', 'createdAt', 'revokedAt'])
    .orderBy('id')
    .execute();
}

/** Returns the key, which is not stored and cannot be shown again. */
export async function addStaffKey(
  trx: Transaction,
  name: string,
  now: number,
  role: StaffRole = 'desk',
): Promise<string> {
  if ((await listStaffKeys(trx)).some((key) => key.name === name && !key.revokedAt)) {
    throw new Error(`There is already a key named "${name}". Revoke it first, or use another name`);
  }
  const key = newSecret(STAFF_PREFIX);
  await trx
    .insertInto('staffKeys')
    .values({ id: newId(), name, role, keyHash: sha256(key), createdAt: toInstant(now) })
    .execute();
  return key;
}

/** Says whether there was such a key in use. */
export async function revokeStaffKey(
  trx: Transaction,
  name: string,
  now: number,
): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('staffKeys')
    .set({ revokedAt: toInstant(now) })
    .where('name', '=', name)
    .where('revokedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
