import { invalid, type SeriesScope } from '@fitness/contract';
import {
  checkHorizon,
  type EditPlan,
  type EditStep,
  editAlone,
  isClosedAt,
  planEdit,
  type Repeat,
  type SeriesSession,
  seriesStarts,
  slotOf,
} from '@fitness/rules';
import { dayLabel, daysBetween, inDublin, shiftDays } from '@fitness/time';
import type { Selectable } from 'kysely';
import type { Reader, Tables, Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import { found } from '../../lib/records';
import { loadCentre } from '../centre/queries';

// Weekly series, for classes and swim sessions alike. A write and its preview share these plans.
// Kysely cannot type a query on a generic table, hence the casts.

type SessionTable = 'classSessions' | 'swimSessions';
type Row<Table extends SessionTable> = Selectable<Tables[Table]>;
export type Stored<Table extends SessionTable> = Omit<Row<Table>, keyof SeriesSession> &
  SeriesSession;

export function toStored<Table extends SessionTable>(row: Row<Table>): Stored<Table> {
  return { ...row, seriesValues: JSON.parse((row as Row<SessionTable>).seriesValues) } as never;
}

export async function storedWhere<Table extends SessionTable>(
  db: Reader,
  table: Table,
  column: 'id' | 'seriesId',
  values: string[],
): Promise<Stored<Table>[]> {
  const rows = await db
    .selectFrom(table as SessionTable)
    .selectAll()
    .where(column, 'in', values)
    .orderBy('startsAt')
    .execute();
  return (rows as Row<Table>[]).map(toStored);
}

/** The session with this id, and every session of its series in the series' order. */
async function loadSeries<Table extends SessionTable>(
  db: Reader,
  table: Table,
  id: string,
): Promise<{ first: Stored<Table>; series: Stored<Table>[] }> {
  const first = found((await storedWhere(db, table, 'id', [id]))[0]);
  const series = first.seriesId
    ? await storedWhere(db, table, 'seriesId', [first.seriesId])
    : [first];
  return { first, series: series.sort((a, b) => slotOf(a).localeCompare(slotOf(b))) };
}

/** The rows of a new session, or of each weekday's series, soonest first. */
export async function planSeries<Input extends Repeat>(
  db: Reader,
  input: Input,
  now: number,
): Promise<
  (Omit<Input, 'repeatWeeklyUntil' | 'alsoOn'> & { id: string; seriesId: string | null })[]
> {
  const { repeatWeeklyUntil, alsoOn, ...details } = input;
  return seriesStarts(input, await loadCentre(db), now)
    .series.flatMap((starts) => {
      const seriesId = starts.length > 1 ? newId() : null;
      return starts.map((startsAt) => ({ ...details, id: newId(), seriesId, startsAt }));
    })
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}

export async function planSeriesEdit<
  Table extends SessionTable,
  Edit extends SeriesSession['seriesValues'],
>(
  db: Reader,
  table: Table,
  { id, scope, edit }: { id: string; scope: SeriesScope; edit: Edit & { startsAt?: string } },
  now: number,
): Promise<EditPlan<Stored<Table>, Edit>> {
  const restorable = table === 'swimSessions';
  const request = { ...(await loadSeries(db, table, id)), scope, edit, restorable };
  return planEdit(request, await loadCentre(db), now);
}

/** The same edit to each selected session by itself. Those cancelled or deleted since are passed over. */
export async function planSelection<
  Table extends SessionTable,
  Edit extends SeriesSession['seriesValues'],
>(
  db: Reader,
  table: Table,
  { ids, edit }: { ids: string[]; edit: Edit },
): Promise<EditStep<Stored<Table>, Edit>[]> {
  const sessions = await storedWhere(db, table, 'id', ids);
  return sessions
    .filter(({ status }) => status === 'scheduled')
    .map((session) => editAlone(session, edit));
}

/** The steps that change their session. */
export function changing<Step extends { edit: object }>(steps: Step[]): Step[] {
  return steps.filter(({ edit }) => Object.keys(edit).length > 0);
}

/** The ids of this session and, with scope `following`, of the later ones of its series. */
export async function idsInScope(
  db: Reader,
  table: SessionTable,
  id: string,
  scope: SeriesScope,
): Promise<string[]> {
  if (scope === 'one') return [id];
  const { first, series } = await loadSeries(db, table, id);
  return series.filter((each) => slotOf(each) >= slotOf(first)).map((each) => each.id);
}

interface Extension<Table extends SessionTable> {
  /** The series' last session, without what was set on it alone. */
  last: Stored<Table>;
  starts: string[];
  skipped: string[];
}

/** The further weeks of a series, up to an inclusive date. None is in the past or in closed time. */
export async function planExtension<Table extends SessionTable>(
  db: Reader,
  table: Table,
  { id, until }: { id: string; until: string },
  now: number,
): Promise<Extension<Table>> {
  checkHorizon('until', until, now);
  const stored = found((await loadSeries(db, table, id)).series.at(-1));
  const last = { ...stored, ...stored.seriesValues };
  const lastDate = inDublin(last.startsAt).date;
  const weeks = Math.floor(daysBetween(lastDate, until) / 7);
  const coming = Array.from({ length: weeks }, (_, week) =>
    shiftDays(last.startsAt, 7 * (week + 1)),
  ).filter((start) => Date.parse(start) > now);
  if (coming.length === 0) {
    throw invalid({ until: `That adds no week. The last one is on ${dayLabel(lastDate)}` });
  }
  const centre = await loadCentre(db);
  const starts = coming.filter((start) => !isClosedAt(centre, start));
  if (starts.length === 0) throw invalid({ until: 'The centre is closed on each further date' });
  return { last, starts, skipped: coming.filter((start) => !starts.includes(start)) };
}

/** A single session becomes the first of a series when it is extended. */
export async function seriesIdFor(
  trx: Transaction,
  table: SessionTable,
  { id, seriesId }: SeriesSession,
): Promise<string> {
  if (seriesId) return seriesId;
  const created = newId();
  await trx.updateTable(table).set({ seriesId: created }).where('id', '=', id).execute();
  return created;
}
