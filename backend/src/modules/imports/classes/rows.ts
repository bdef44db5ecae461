import {
  type Category,
  classFields,
  dateInput,
  fields,
  type ImportField,
  startTime,
  timeOfDay,
  weekdayList,
} from '@fitness/contract';
import { WEEKDAYS, weekdayOf } from '@fitness/time';
import type { z } from 'zod';
import { dateText, type Parsed, parseRows, type Row } from '../files/row';
import type { Table } from '../files/table';
import { capacityCell, categoryCell, durationCell } from './cells';

/** One row of a timetable: a class on one date, or every week on some weekdays. */
export interface ClassEntry {
  row: number;
  when: { date: string } | { weekdays: number[] };
  time: string;
  className: string;
  category: Category;
  details: { instructorName: string; room: string; durationMin: number; capacity: number };
}

const className = fields.line(120);
const DAY_MINUTES = 24 * 60;
/** A class that seems longer has a mistyped time, such as 6pm to 7am. */
const LONGEST_SPAN = 12 * 60;
const RANGE = /\s*(?:\p{Pd}|\bto\b)\s*/u;
const DATE_THEN_TIME = /^(.*\d)[ T](\d\d?[:.]\d\d.*)$/;

const NEEDED: [label: string, ...anyOf: ImportField[]][] = [
  ['Day or Date', 'day', 'date'],
  ['Start', 'start', 'date'],
  ['Class', 'className'],
  ['Instructor', 'instructor'],
  ['Room', 'room'],
  ['Capacity', 'capacity'],
];

/** One cell may hold both a date and a start, or both a start and an end. */
function timingOf(row: Row): { date: string; start: string; end: string } {
  const split = (field: ImportField): string[] => DATE_THEN_TIME.exec(row.text(field)) ?? [];
  const [[, day, atDate], [, onStart, atStart]] = [split('date'), split('start')];
  const [start = '', ...rest] = (atStart ?? (row.text('start') || atDate) ?? '').split(RANGE);
  return {
    date: dateText(day ?? (row.text('date') || onStart) ?? ''),
    start,
    end: split('end')[2] ?? (row.text('end') || rest.join('-')),
  };
}

/**
 * "7:15" could be morning or evening. Where the file has times such as "18:00", it is on the
 * 24-hour clock, and a spreadsheet has only dropped the zero.
 */
function timeReader(rows: Row[]): (text: string) => z.ZodType<string> {
  const isAfternoon = (text: string): boolean => /^(1[3-9]|2[0-3])[:.h]?\d\d(:00)?$/.test(text);
  const is24Hour = rows.map(timingOf).some(({ start, end }) => [start, end].some(isAfternoon));
  return (text) => (is24Hour && /^[5-9]/.test(text) ? timeOfDay : startTime);
}

function whenOf(row: Row, date: string): ClassEntry['when'] | undefined {
  if (!date) {
    const weekdays = row.text('day')
      ? row.required('day', weekdayList)
      : void row.problems.push('It needs a day or a date');
    return weekdays && { weekdays };
  }
  const read = row.required('date', dateInput, date);
  if (!read) return undefined;
  const weekdays = row.optional('day', weekdayList);
  if (!weekdays || weekdays.includes(weekdayOf(read))) return { date: read };
  return row.refuse('date', `It is a ${WEEKDAYS[weekdayOf(read)]}, but Day is ${row.text('day')}`);
}

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function durationOf(row: Row, start: string, end: string | undefined): number | undefined {
  const given = row.optional('duration', durationCell);
  if (!end) return given;
  const span = (minutesOf(end) - minutesOf(start) + DAY_MINUTES) % DAY_MINUTES;
  if (span === 0 || span > LONGEST_SPAN) {
    return row.refuse('end', `From ${start} to ${end} cannot be right. Check am and pm`);
  }
  if (!given || given === span) return span;
  return row.refuse('duration', `From ${start} to ${end} is ${span} minutes`);
}

export function readClasses(table: Table, report: (done: number) => void): Parsed<ClassEntry> {
  const missing = NEEDED.filter(([, ...anyOf]) => !anyOf.some(table.has)).map(([label]) => label);
  if (missing.length > 0) {
    table.refuse(`No column was found for ${missing.join(', ')}. Choose one, or give a value`);
  }
  const readerFor = timeReader(table.rows);
  return parseRows(
    table,
    (row) => {
      const { date, start, end } = timingOf(row);
      const when = whenOf(row, date);
      const time = row.required('start', readerFor(start), start);
      const until = row.optional('end', readerFor(end), end.replace('24:00', '00:00'));
      if (!end && !row.text('duration')) row.problems.push('It needs an end time or a duration');
      const durationMin = time && durationOf(row, time, until);
      const name = row.required('className', className);
      const instructorName = row.required('instructor', classFields.shape.instructorName);
      const room = row.required('room', classFields.shape.room);
      const capacity = row.required('capacity', capacityCell);
      const category = row.optional('category', categoryCell) ?? 'other';
      if (!(when && time && durationMin && name && instructorName && room && capacity)) return;
      const details = { instructorName, room, durationMin, capacity };
      return { row: row.number, when, time, className: name, category, details };
    },
    report,
  );
}
