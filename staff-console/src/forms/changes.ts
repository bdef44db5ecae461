import type { Draft, Values } from './fields';

/** The names whose values differ. A missing value is the same as null. */
export function differences(one: Values, other: Values): string[] {
  return Object.keys({ ...one, ...other }).filter(
    (name) => JSON.stringify(one[name] ?? null) !== JSON.stringify(other[name] ?? null),
  );
}

/** Only what staff changed, with null for what they cleared, so that an edit touches nothing else. */
export function changesBetween<Body extends Values>(before: Values, after: Body): Partial<Body> {
  return Object.fromEntries(
    differences(before, after).map((name) => [name, after[name] ?? null]),
  ) as Partial<Body>;
}

/**
 * Lays what was typed since `base` over a newer copy of the record. `clashes` are the fields that
 * both changed, differently.
 */
export function merge(
  base: Draft,
  mine: Draft,
  theirs: Draft,
): { draft: Draft; clashes: string[] } {
  const typed = changesBetween(base, mine);
  const disputed = differences(mine, theirs);
  return {
    draft: { ...theirs, ...typed },
    clashes: differences(base, theirs).filter((name) => name in typed && disputed.includes(name)),
  };
}
