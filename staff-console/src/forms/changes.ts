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
  const conflicting = changedKeys(mine, theirs);
  return {
    draft: { ...theirs, ...typed },
    conflicts: changedKeys(base, theirs).filter(
      (name) => name in typed && conflicting.includes(name),
    ),
  };
}
