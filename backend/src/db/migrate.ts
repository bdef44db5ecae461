import type { Kysely } from 'kysely';
import { createClasses } from './migrations/classes';
import { createPeople } from './migrations/people';
import { createPublishing } from './migrations/publishing';
import { createPush } from './migrations/push';
import type { Transaction } from './tables';

/** A database's `schema` is how many of these it has had. Add to the end; never edit a released one. */
const MIGRATIONS = [createPeople, createClasses, createPublishing, createPush];

export type DatabaseKind = 'centre' | 'demo';

const WRONG_KIND: Record<DatabaseKind, string> = {
  centre: 'This is a demo’s database. Give "serve" another DATABASE_URL',
  demo: 'This is a real centre’s database. Unset DATABASE_URL, or give "demo" another',
};

/** Brings the schema up to date. With no `kind`, either is accepted and a new one is a centre's. */
export async function migrate(trx: Transaction, kind: DatabaseKind | undefined): Promise<void> {
  await trx.schema
    .createTable('meta')
    .ifNotExists()
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
  const rows = await trx.selectFrom('meta').selectAll().execute();
  const meta = Object.fromEntries(rows.map(({ key, value }) => [key, value]));
  const applied = Number(meta.schema ?? 0);

  if (applied > MIGRATIONS.length) {
    throw new Error(
      `This database is from a newer release (schema ${applied}; this release knows ${MIGRATIONS.length}). Upgrade fitness-booking`,
    );
  }
  if (kind && meta.kind && meta.kind !== kind) throw new Error(WRONG_KIND[kind]);
  if (applied === MIGRATIONS.length) return;

  for (const migration of MIGRATIONS.slice(applied)) await migration(trx as Kysely<unknown>);
  await trx
    .insertInto('meta')
    .values([
      { key: 'schema', value: String(MIGRATIONS.length) },
      { key: 'kind', value: meta.kind ?? kind ?? 'centre' },
    ])
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ value: eb.ref('excluded.value') })),
    )
    .execute();
}
