import type { Insertable, Selectable } from 'kysely';
import { flag, type Tables } from '../db/tables';
import { newId } from '../lib/ids';
import type { LogEntry } from './staff-log';
import type { StaffTransaction } from './staff-write';

// Adding and editing the records that staff publish. Each has a `version` and can be withdrawn.
// Kysely cannot type a query on a generic table, hence the casts.

type VersionedTable = 'classTypes' | 'membershipTypes' | 'news' | 'offers';
type Row<Table extends VersionedTable> = Selectable<Tables[Table]>;
type Values<Table extends VersionedTable> = Omit<
  Insertable<Tables[Table]>,
  'id' | 'version' | 'active'
> & { active?: boolean };

export async function addVersioned<Table extends VersionedTable>(
  { trx }: StaffTransaction,
  table: Table,
  values: Values<Table>,
): Promise<Row<Table>> {
  const row = await trx
    .insertInto(table as VersionedTable)
    .values({ ...values, id: newId(), active: flag(values.active) } as never)
    .returningAll()
    .executeTakeFirstOrThrow();
  return row as unknown as Row<Table>;
}

/** 404 if there is no such record, 409 if `If-Match` is stale. `changesTo` may throw to refuse. */
export async function editVersioned<Table extends VersionedTable>(
  { trx, editable }: StaffTransaction,
  table: Table,
  id: string,
  changesTo: (before: Row<Table>) => Partial<Values<Table>>,
): Promise<[before: Row<Table>, after: Row<Table>]> {
  const name: VersionedTable = table;
  const before = editable(
    await trx.selectFrom(name).selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const changes = changesTo(before as unknown as Row<Table>);
  const row = await trx
    .updateTable(name)
    .set({ ...changes, active: flag(changes.active), version: before.version + 1 })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return [before, row] as unknown as [Row<Table>, Row<Table>];
}

interface Published {
  id: string;
  active: boolean;
  name?: string;
  title?: string;
}

/** The log entry for a record that was added, or edited from `before`. `noun` is such as "an offer". */
export function versionedLog(
  noun: string,
  section: string,
  after: Published,
  before?: Published,
): LogEntry {
  let verb = before ? 'Edited' : 'Added';
  if (before && before.active !== after.active) verb = after.active ? 'Restored' : 'Withdrew';
  return {
    action: `${verb} ${noun}`,
    target: after.name ?? after.title,
    path: `${section}/${after.id}`,
    before,
    after,
  };
}
