import { type Kysely, sql } from 'kysely';
import { key, memberOwned, pointingAt, required, startingAt } from './columns';

export async function createPeople({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('appleSub', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text')
    .addColumn('email', 'text')
    .addColumn('phone', 'text')
    .addColumn('dateOfBirth', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('memberTerms')
    .addColumn('term', 'bytea', required)
    .addColumn('userId', 'text', memberOwned)
    .addPrimaryKeyConstraint('memberTerm', ['term', 'userId'])
    .execute();
  await schema.createIndex('termsByUser').on('memberTerms').column('userId').execute();

  await schema
    .createTable('signIns')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', memberOwned)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('signInsByUser').on('signIns').column('userId').execute();

  await schema
    .createTable('webSignIns')
    .addColumn('secretHash', 'text', key)
    .addColumn('nonceHash', 'text', required)
    .addColumn('fromPath', 'text')
    .addColumn('sealed', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();

  await schema
    .createTable('appleGrants')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('clientId', 'text', required)
    .addColumn('refreshToken', 'text', required)
    .addColumn('attempts', 'integer', startingAt(0))
    .addColumn('retryAt', 'text', startingAt(''))
    .addUniqueConstraint('oneGrantPerClient', ['userId', 'clientId'])
    .execute();

  await schema
    .createTable('staffKeys')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('keyHash', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'text', required)
    .addColumn('revokedAt', 'text')
    .execute();

  await schema
    .createTable('staffWrites')
    .addColumn('id', 'text', key)
    .addColumn('keyName', 'text', required)
    .addColumn('request', 'text', required)
    .addColumn('at', 'text', required)
    .execute();

  await schema
    .createTable('idempotency')
    .addColumn('key', 'text', key)
    .addColumn('owner', 'text', required)
    .addColumn('request', 'text', required)
    .addColumn('answer', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('membershipTypes')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('priceCents', 'integer', required)
    .addColumn('period', 'text', required)
    .addColumn('endDate', 'text')
    .addColumn('benefits', 'text', required)
    .addColumn('active', 'integer', startingAt(1))
    .addColumn('version', 'integer', startingAt(1))
    .execute();

  await schema
    .createTable('memberships')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('membershipTypeId', 'text', pointingAt('membershipTypes.id'))
    .addColumn('name', 'text', required)
    .addColumn('priceCents', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('startDate', 'text')
    .addColumn('endDate', 'text')
    .addColumn('paymentRef', 'text')
    .addColumn('period', 'text', startingAt('year'))
    .addColumn('termEnd', 'text')
    .addColumn('chargedAt', 'text')
    .addColumn('checkAt', 'text')
    .addColumn('paymentUrl', 'text')
    .addColumn('declineReason', 'text')
    .addCheckConstraint('activeHasDates', sql`status <> 'active' or "endDate" is not null`)
    .execute();
  await schema
    .createIndex('membershipsByUser')
    .on('memberships')
    .columns(['userId', 'status', 'endDate'])
    .execute();
  await schema
    .createIndex('membershipsPending')
    .on('memberships')
    .column('id')
    .where(sql.ref('status'), '=', 'pending')
    .execute();
  await schema.createIndex('membershipsToCheck').on('memberships').column('checkAt').execute();

  await schema
    .createTable('activityWeeks')
    .addColumn('userId', 'text', memberOwned)
    .addColumn('weekStart', 'text', required)
    .addColumn('activeMinutes', 'integer', required)
    .addColumn('workouts', 'integer', required)
    .addColumn('goalMinutes', 'integer', required)
    .addColumn('badges', 'text', required)
    .addPrimaryKeyConstraint('activityWeek', ['userId', 'weekStart'])
    .execute();
}
