import { fields, type StaffRole, staffRole } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import { Command, InvalidArgumentError, Option } from 'commander';
import { Database, engineFor } from '../db/database';
import type { Transaction } from '../db/tables';
import { addStaffKey, listStaffKeys, revokeStaffKey } from '../modules/staff-keys/keys';
import { databaseUrl, readSettings } from '../settings';

async function inDatabase<T>(work: (trx: Transaction) => Promise<T>): Promise<T> {
  const database = await Database.open(engineFor(databaseUrl(readSettings(process.env), 'centre')));
  return database.transaction(work).finally(() => database.close());
}

function keyName(typed: string): string {
  const name = fields.line(100).safeParse(typed);
  if (!name.success) throw new InvalidArgumentError(name.error.issues[0]?.message ?? '');
  return name.data;
}

export const staffKey = new Command('staff-key').description(
  'manage the keys that staff sign in with',
);

staffKey
  .command('add')
  .description('make a key, and print it alone on the last line')
  .argument('<NAME>', 'who holds it', keyName)
  .addOption(
    new Option('--role <ROLE>', 'an instructor only reads the timetable and marks registers')
      .choices(staffRole.options)
      .default('desk'),
  )
  .action(async (name: string, { role }: { role: StaffRole }) => {
    const key = await inDatabase((trx) => addStaffKey(trx, name, Date.now(), role));
    console.log(`The key for ${name}. It cannot be shown again:\n${key}`);
  });

staffKey
  .command('list')
  .description('list the keys by name')
  .action(async () => {
    const lines = (await inDatabase(listStaffKeys)).map(({ name, role, createdAt, revokedAt }) => {
      const revoked = revokedAt ? `\trevoked ${inDublin(revokedAt).date}` : '';
      const instructor = role === 'instructor' ? '\tinstructor' : '';
      return `${name}\tadded ${inDublin(createdAt).date}${instructor}${revoked}`;
    });
    console.log(lines.join('\n') || 'There are no staff keys yet');
  });

staffKey
  .command('revoke')
  .description('stop a key from working, at once')
  .argument('<NAME>', 'who holds it', keyName)
  .action(async (name: string) => {
    if (!(await inDatabase((trx) => revokeStaffKey(trx, name, Date.now())))) {
      throw new Error(`No key in use is named "${name}"`);
    }
    console.log(`Revoked the key for ${name}`);
  });
