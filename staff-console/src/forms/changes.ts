import type { Draft, Values } from './fields';

/** The names whose values differ. A missing value is the same as null. */
export function changedKeys(one: Values, other: Values): string[] {
  return Object.keys({ ...one, ...other }).filter(
    (name) => JSON.stringify(one[name] ?? null) !== JSON.stringify(other[name] ?? null),
  );
}

/** Only what staff changed, with null for what they cleared, so that an edit touches nothing else. */
export function changesBetween<Body extends Values>(before: Values, after: Body): Partial<Body> {
  return Object.fromEntries(
    changedKeys(before, after).map((name) => [name, after[name] ?? null]),
  ) as Partial<Body>;
}

const rowsNotIn = (others: Draft[], rows: Draft[]): Draft[] =>
  rows.filter((row) => others.every((other) => changedKeys(row, other).length > 0));

/** Keeps the rows that either side added. It is a conflict if both changed the same row. */
function mergeRows(base: Draft[], mine: Draft[], theirs: Draft[]): [Draft[], conflict: boolean] {
  const theyRemoved = rowsNotIn(theirs, base);
  const rows = rowsNotIn(theyRemoved, mine);
  for (const row of rowsNotIn([...base, ...mine], theirs)) rows.splice(theirs.indexOf(row), 0, row);
  return [rows, rowsNotIn(mine, theyRemoved).length > 0];
}

/**
 * Lays what was typed since `base` over a newer copy of the record. `conflicts` are the fields that
 * both changed, differently.
 */
export function merge(
  base: Draft,
  mine: Draft,
  theirs: Draft,
): { draft: Draft; conflicts: string[] } {
  const typed = changesBetween(base, mine);
  const differing = changedKeys(mine, theirs);
  const draft = { ...theirs, ...typed };
  const conflicts: string[] = [];
  for (const name of changedKeys(base, theirs)) {
    if (!(name in typed) || !differing.includes(name)) continue;
    const [value, conflict] = Array.isArray(mine[name])
      ? mergeRows(base[name], mine[name], theirs[name])
      : [mine[name], true];
    draft[name] = value;
    if (conflict) conflicts.push(name);
  }
  return { draft, conflicts };
}
