import type { Kysely } from 'kysely';
import type { Engine, EngineName } from './engine';
import { addActivityWithdrawal } from './migrations/activity-consent';
import { addAnnouncements } from './migrations/announcements';
import { addBookingStates } from './migrations/booking-states';
import { createCalendarFeeds } from './migrations/calendar-feeds';
import { createChanges } from './migrations/changes';
import { createClasses } from './migrations/classes';
import { extendDevices } from './migrations/devices';
import { createImports } from './migrations/imports';
import { createMap } from './migrations/map';
import { extendMemberships } from './migrations/membership-periods';
import { createNotices } from './migrations/notices';
import { createOpeningReminders } from './migrations/opening-reminders';
import { createPayments } from './migrations/payments';
import { createPeople } from './migrations/people';
import { createPublishing } from './migrations/publishing';
import { createPush } from './migrations/push';
import { addSeriesValues } from './migrations/series';
import { createSignInCodes } from './migrations/sign-in-codes';
import { addSignInTimes } from './migrations/sign-in-times';
import { addStaffRolesAndLog } from './migrations/staff';
import type { Transaction } from './tables';
import { requestVacuum } from './vacuum';

/** On SQLite, foreign keys are off while it runs, so a table can be rebuilt but nothing cascades. */
export type Migration = (db: Kysely<unknown>, engine: EngineName) => Promise<void>;

/** A database's `schema` is how many of these it has had. Add to the end; never edit a released one. */
export const MIGRATIONS: Migration[] = [
  createPeople,
  createClasses,
  createPublishing,
  createPush,
  createSignInCodes,
  extendMemberships,
  createMap,
  addSeriesValues,
  addAnnouncements,
  createNotices,
  addBookingStates,
  createOpeningReminders,
  createCalendarFeeds,
  addStaffRolesAndLog,
  createChanges,
  extendDevices,
  createImports,
  createPayments,
  addSignInTimes,
  addActivityWithdrawal,
];

export type DatabaseKind = 'centre' | 'demo';

const WRONG_KIND: Record<DatabaseKind, string> = {
  centre: 'This is a demo’s database. Give "serve" another DATABASE_URL',
  demo: 'This is a real centre’s database. Unset DATABASE_URL, or give "demo" another',
};

/** Brings the schema up to date. With no `kind`, either is accepted and a new one is a centre's. */
export async function migrate(
  trx: Transaction,
  engine: Engine,
  kind: DatabaseKind | undefined,
  migrations: Migration[],
): Promise<void> {
  await trx.schema
    .createTable('meta')
    .ifNotExists()
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
  const rows = await trx.selectFrom('meta').selectAll().execute();
  const meta = Object.fromEntries(rows.map(({ key, value }) => [key, value]));
  const applied = Number(meta.schema ?? 0);

  if (applied > migrations.length) {
    throw new Error(
      `This database is from a newer release (schema ${applied}; this release knows ${migrations.length}). Upgrade fitness-booking`,
    );
  }
  if (kind && meta.kind && meta.kind !== kind) throw new Error(WRONG_KIND[kind]);

  const untyped = trx as Kysely<unknown>;
  for (const migration of migrations.slice(applied)) await migration(untyped, engine.name);
  const migrated = applied < migrations.length;
  await engine.finishMigration(untyped, migrated);
  if (!migrated) return;

  // An earlier release may have left deleted rows readable.
  if (applied > 0) await requestVacuum(trx);
  await trx
    .insertInto('meta')
    .values([
      { key: 'schema', value: String(migrations.length) },
      { key: 'kind', value: meta.kind ?? kind ?? 'centre' },
    ])
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ value: eb.ref('excluded.value') })),
    )
    .execute();
}
