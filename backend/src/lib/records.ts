import { HttpError } from '@fitness/contract';
import { TIMETABLE_DAYS } from '@fitness/rules';
import { addDays, inDublin, startOfDay } from '@fitness/time';
import { sql } from 'kysely';

export function found<Row>(row: Row | undefined, message?: string): Row {
  if (row === undefined) throw new HttpError('not_found', message);
  return row;
}

export function withActive<Row extends { active: number }>(
  row: Row,
): Omit<Row, 'active'> & { active: boolean } {
  return { ...row, active: row.active === 1 };
}

/** A query's inclusive Dublin dates, as the instants `from <= x < until`. */
export function instantRange(
  dates: { from?: string; to?: string },
  now: number,
): { from: string; until: string } {
  const from = dates.from ?? inDublin(now).date;
  const to = dates.to ?? addDays(from, TIMETABLE_DAYS - 1);
  return { from: startOfDay(from), until: startOfDay(addDays(to, 1)) };
}

/** For an upsert of many rows: each takes these columns from its new values. */
export function excludedColumns(...columns: string[]): Record<string, unknown> {
  return Object.fromEntries(columns.map((name) => [name, sql.ref(`excluded.${name}`)]));
}
