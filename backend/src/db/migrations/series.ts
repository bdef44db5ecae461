import { addDays, fromDublin, inDublin, toInstant, weekdayOf } from '@fitness/time';
import type { Kysely } from 'kysely';
import { groupBy } from '../../lib/group-by';
import { startingAt } from './columns';

type Row = { id: string; startsAt: string; [column: string]: string | number | null };
type SessionTable = 'classSessions' | 'swimSessions';

const FIELDS: Record<SessionTable, string[]> = {
  classSessions: ['instructorName', 'room', 'durationMin', 'capacity'],
  swimSessions: ['poolArea', 'note', 'durationMin'],
};

/** Of equally common values, the first. */
function commonest<Value>(values: Value[]): Value {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].reduce((best, each) => (each[1] > best[1] ? each : best))[0];
}

function weeklyTime({ startsAt }: Row): string {
  const { date, time } = inDublin(startsAt);
  return `${weekdayOf(date)} ${time}`;
}

/** Schema 4 made a series with one session for every week, and with ids in that order. */
function seriesValuesOf(series: Row[], fields: string[]): Record<string, unknown>[] {
  const usual = fields.map((name) => [name, commonest(series.map((row) => row[name]))] as const);
  const usualTime = commonest(series.map(weeklyTime));
  const regularWeek = series.findIndex((row) => weeklyTime(row) === usualTime);
  const { date, time } = inDublin((series[regularWeek] as Row).startsAt);
  return series.map((row, week) => ({
    ...Object.fromEntries(usual.filter(([name, value]) => row[name] !== value)),
    ...(row.status === 'cancelled' && { status: 'scheduled' }),
    ...(weeklyTime(row) !== usualTime && {
      startsAt: toInstant(fromDublin({ date: addDays(date, 7 * (week - regularWeek)), time })),
    }),
  }));
}

/**
 * Records what was set on one session of a series by itself. In stored sessions, that is taken to
 * be a cancellation, or a field that differs from the series' commonest value.
 */
export async function addSeriesValues(untyped: Kysely<unknown>): Promise<void> {
  const db = untyped as Kysely<Record<SessionTable, Row>>;
  for (const table of ['classSessions', 'swimSessions'] as const) {
    await db.schema.alterTable(table).addColumn('seriesValues', 'text', startingAt('{}')).execute();
    const rows = await db.selectFrom(table).selectAll().where('seriesId', 'is not', null).execute();
    const inOrder = (rows as Row[]).sort((a, b) => (a.id < b.id ? -1 : 1));
    for (const series of groupBy(inOrder, (row) => row.seriesId).values()) {
      for (const [week, values] of seriesValuesOf(series, FIELDS[table]).entries()) {
        if (Object.keys(values).length === 0) continue;
        await db
          .updateTable(table)
          .set({ seriesValues: JSON.stringify(values) })
          .where('id', '=', (series[week] as Row).id)
          .execute();
      }
    }
  }
  await db.schema.alterTable('swimSessions').addColumn('cancelReason', 'text').execute();
  await db.schema.createIndex('swimsBySeries').on('swimSessions').column('seriesId').execute();
}
