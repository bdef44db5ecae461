import type { Kysely } from 'kysely';
import { startingAt } from './columns';

export async function addSignInTimes({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('signIns').addColumn('createdAt', 'text', startingAt('')).execute();
}
