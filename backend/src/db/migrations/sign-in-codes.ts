import { type Kysely, sql } from 'kysely';
import type { EngineName } from '../engine';
import { key, memberOwned, required } from './columns';

/** SQLite cannot drop `not null` from a column, so the table is rebuilt. */
async function rebuildUsers(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('rebuiltUsers')
    .addColumn('id', 'text', key)
    .addColumn('appleSub', 'text', (column) => column.unique())
    .addColumn('name', 'text')
    .addColumn('email', 'text')
    .addColumn('phone', 'text')
    .addColumn('dateOfBirth', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await sql`insert into "rebuiltUsers" select * from users`.execute(db);
  await db.schema.dropTable('users').execute();
  await db.schema.alterTable('rebuiltUsers').renameTo('users').execute();
}

/** Members with no Apple account, and the codes that they sign in with. */
export async function createSignInCodes(db: Kysely<unknown>, engine: EngineName): Promise<void> {
  const users = db.schema.alterTable('users');
  if (engine === 'sqlite') await rebuildUsers(db);
  else await users.alterColumn('appleSub', (column) => column.dropNotNull()).execute();

  await users.addColumn('studentNumber', 'text').execute();
  await db.schema
    .createIndex('usersByStudentNumber')
    .unique()
    .on('users')
    .column('studentNumber')
    .execute();
  await users.addColumn('firstSignInAt', 'text').execute();
  await sql`update users set "firstSignInAt" = "createdAt"`.execute(db);
  await db.schema
    .createIndex('usersYetToSignIn')
    .on('users')
    .column('id')
    .where(sql.ref('firstSignInAt'), 'is', null)
    .execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('codeHash', 'text', key)
    .addColumn('userId', 'text', memberOwned)
    .addColumn('kind', 'text', required)
    .addColumn('expiresAt', 'text')
    .addColumn('usedBy', 'text')
    .addUniqueConstraint('oneCodeOfEachKind', ['userId', 'kind'])
    .execute();
  await db.schema.createIndex('codesByKind').on('signInCodes').column('kind').execute();
}
