import { setImmediate as nextTurn } from 'node:timers/promises';
import type { CsvFile } from '@fitness/contract';
import { addDays, inDublin, startOfDay } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { toCsv } from '../../lib/csv';

const HEADINGS = [
  'Date',
  'Start',
  'Class',
  'Instructor',
  'Room',
  'Status',
  'Capacity',
  'Booked',
  'Waiting',
  'Attended',
  'No-show',
  'Cancelled late',
];

async function rowsOfDay(db: Reader, date: string): Promise<(string | number)[][]> {
  const classes = await db
    .selectFrom('classSessions as session')
    .innerJoin('classTypes as type', 'type.id', 'session.classTypeId')
    .leftJoin('bookings', 'bookings.sessionId', 'session.id')
    .select([
      'session.startsAt',
      'type.name',
      'instructorName',
      'room',
      'session.status',
      'capacity',
      'bookedCount',
      'waitlistCount',
    ])
    .select(({ fn }) => [
      fn.countAll().filterWhere('bookings.status', '=', 'attended').as('attended'),
      fn.countAll().filterWhere('bookings.status', '=', 'noShow').as('noShows'),
      fn.countAll().filterWhere('bookings.late', '=', 1).as('late'),
    ])
    .where('session.startsAt', '>=', startOfDay(date))
    .where('session.startsAt', '<', startOfDay(addDays(date, 1)))
    .groupBy(['session.startsAt', 'session.id', 'type.name'])
    .orderBy('session.startsAt')
    .orderBy('session.id')
    .execute();
  return classes.map((row) => [
    date,
    inDublin(row.startsAt).time,
    row.name,
    row.instructorName,
    row.room,
    row.status === 'cancelled' ? 'Cancelled' : 'Scheduled',
    row.capacity,
    row.bookedCount,
    row.waitlistCount,
    ...[row.attended, row.noShows, row.late].map(Number),
  ]);
}

export async function attendanceReport(db: Reader, from: string, to: string): Promise<CsvFile> {
  const rows: (string | number)[][] = [HEADINGS];
  // A day at a time, so that on SQLite a year's report does not hold up bookings.
  for (let date = from; date <= to; date = addDays(date, 1)) {
    rows.push(...(await rowsOfDay(db, date)));
    await nextTurn();
  }
  return { filename: `attendance-${from}-to-${to}.csv`, csv: toCsv(rows) };
}
