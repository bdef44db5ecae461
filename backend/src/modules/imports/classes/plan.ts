import type { ClassImportResult } from '@fitness/contract';
import { isClosedAt } from '@fitness/rules';
import { dayLabel, inDublin, momentLabel, WEEKDAYS } from '@fitness/time';
import type { Insertable } from 'kysely';
import { upsertAll } from '../../../db/bulk';
import type { Reader, Tables, Transaction } from '../../../db/tables';
import { fold } from '../../../lib/fold';
import { newId } from '../../../lib/ids';
import { loadCentre } from '../../centre/queries';
import type { Parsed } from '../files/row';
import { Tally } from '../tally';
import { type DateRange, dateProblem, withStarts } from './dates';
import type { ClassEntry } from './rows';
import { type Placed, slotOf, Timetable } from './timetable';

export interface ClassPlan {
  result: ClassImportResult;
  types: Insertable<Tables['classTypes']>[];
  sessions: Insertable<Tables['classSessions']>[];
  slots: Tables['importedClasses'][];
}

const DATES_NAMED = 3;

function describe({ className, when, time, details }: ClassEntry): string {
  const days =
    'date' in when
      ? dayLabel(when.date)
      : when.weekdays.map((day) => `${WEEKDAYS[day]}s`).join(', ');
  const { durationMin, instructorName, room, capacity } = details;
  return `${className} · ${days} at ${time} · ${durationMin} min · ${instructorName} · ${room} · ${capacity} spaces`;
}

function closedWarning(starts: string[]): string {
  const dates = starts.toSorted().map((start) => dayLabel(inDublin(start).date));
  const more = dates.length > DATES_NAMED ? ` and ${dates.length - DATES_NAMED} more` : '';
  return `Skipped, since the centre is closed then: ${dates.slice(0, DATES_NAMED).join(', ')}${more}`;
}

function existingWarning(existing: Placed, { row, details }: ClassEntry): string | undefined {
  if (existing.row && existing.row !== row) {
    return `It repeats row ${existing.row}, and is not added twice`;
  }
  const keys = ['instructorName', 'durationMin', 'capacity'] as const;
  return keys.some((key) => existing[key] !== details[key])
    ? 'It is on the timetable with another instructor, length or capacity, and is left as it is'
    : undefined;
}

function clashWarning({ name, room, startsAt, row }: Placed): string {
  return `It overlaps ${name} in ${room}, ${momentLabel(startsAt)}${row ? ` (row ${row})` : ''}`;
}

/** What the file would add to the timetable as it is now. It throws if any row has a problem. */
export async function planClasses(
  db: Reader,
  parsed: Parsed<ClassEntry>,
  range: DateRange,
  now: number,
): Promise<ClassPlan> {
  const rows = withStarts(parsed.entries, range, now);
  const timetable = await Timetable.load(
    db,
    rows.flatMap(({ series }) => series.flat()),
  );
  const hours = await loadCentre(db);
  const stored = await db.selectFrom('classTypes').selectAll().orderBy('active').execute();
  const types = new Map<string, { id: string; active: number }>(
    stored.map((type) => [fold(type.name), type]),
  );
  const tally = new Tally(parsed, describe);
  const plan: Omit<ClassPlan, 'result'> = { types: [], sessions: [], slots: [] };
  let skipped = 0;

  function typeFor({ className: name, category }: ClassEntry): { id: string; active: number } {
    const known = types.get(fold(name));
    if (known) return known;
    const type = { id: newId(), name, category, description: '', active: 1 as const };
    types.set(fold(name), type);
    plan.types.push(type);
    return type;
  }

  /** Adds those of a series that are not there yet, in the series of those that are. */
  function addSeries(entry: ClassEntry, starts: string[]): { added: number; warnings: string[] } {
    const { row, className: name, details } = entry;
    const existing = starts.map((startsAt) => timetable.find({ name, ...details, startsAt }));
    const joined = existing.findLast((session) => session?.seriesId)?.seriesId;
    const seriesId = 'date' in entry.when ? null : (joined ?? newId());
    const fresh = starts.filter((_, index) => !existing[index]);
    let clash: Placed | undefined;
    for (const startsAt of fresh) {
      const session = { ...details, id: newId(), seriesId, startsAt };
      const placed = { ...session, name, row };
      clash ??= timetable.clashWith(placed);
      timetable.add(placed);
      plan.sessions.push({ ...session, classTypeId: typeFor(entry).id });
      plan.slots.push({ slot: slotOf(placed), sessionId: session.id });
    }
    const warnings = [
      clash && clashWarning(clash),
      ...existing.map((session) => session && existingWarning(session, entry)),
    ];
    return { added: fresh.length, warnings: warnings.filter((each) => each !== undefined) };
  }

  for (const { entry, series } of rows) {
    const { row, when } = entry;
    const problem = 'date' in when && dateProblem(when.date, now);
    if (problem) {
      tally.problem(row, problem);
      continue;
    }
    const open = series.map((starts) => starts.filter((start) => !isClosedAt(hours, start)));
    const closed = series.flat().filter((start) => isClosedAt(hours, start));
    const outcomes = open.map((starts) => addSeries(entry, starts));
    const added = outcomes.reduce((sum, outcome) => sum + outcome.added, 0);

    if (added > 0 && !typeFor(entry).active) {
      tally.problem(row, `${entry.className} is withdrawn. Restore it under Class types`);
    }
    if (series.flat().length === 0) tally.warn(row, 'Its day does not fall between the two dates');
    if (closed.length > 0) tally.warn(row, closedWarning(closed));
    for (const warning of new Set(outcomes.flatMap(({ warnings }) => warnings))) {
      tally.warn(row, warning);
    }
    skipped += closed.length;
    tally.count(added === 0 ? 'unchanged' : added < open.flat().length ? 'updated' : 'added');
  }

  const newClassTypes = plan.types.map(({ name }) => name);
  return {
    ...plan,
    result: { ...tally.result(), sessions: plan.sessions.length, skipped, newClassTypes },
  };
}

export async function saveClasses(trx: Transaction, plan: ClassPlan): Promise<void> {
  await upsertAll(trx, 'classTypes', plan.types);
  await upsertAll(trx, 'classSessions', plan.sessions);
  await upsertAll(trx, 'importedClasses', plan.slots);
}
