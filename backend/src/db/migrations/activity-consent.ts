import type { Kysely } from 'kysely';

export async function addActivityWithdrawal({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('users').addColumn('activityWithdrawnAt', 'text').execute();
}
