import { z } from 'zod';

const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const IRISH_WEEKDAYS = 'domhnach luan mairt ceadaoin deardaoin aoine satharn'.split(' ');
const DAY_GROUPS: [RegExp, string][] = [
  [/weekdays?/, 'mon-fri'],
  [/weekends?/, 'sat-sun'],
  [/daily|every ?day/, 'mon-sun'],
];

/** A name may be cut to two letters, or be a plural such as "Weds". */
function weekdayNamed(word: string): number {
  const stem = word.length > 2 ? word.replace(/s$/, '') : word;
  if (stem.length < 2) return -1;
  return WEEKDAYS.findIndex((name, day) => name.startsWith(stem) || IRISH_WEEKDAYS[day] === word);
}

function parse(text: string): number[] | undefined {
  const ranges = DAY_GROUPS.reduce((days, [group, range]) => days.replace(group, range), text)
    .replace(/\./g, '')
    .replace(/\s*(\p{Pd}|\bto\b)\s*/gu, '-')
    .split(/\band\b|\bevery\b|[\s,;/&+]+/)
    .filter(Boolean)
    .map((range) => range.split('-').map(weekdayNamed));
  if (ranges.length === 0 || ranges.flat().includes(-1)) return undefined;
  const days = ranges.flatMap((named) => {
    const [first = 0, last = first] = named;
    // "Mon-Wed-Fri" is a list.
    if (named.length > 2) return named;
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
  });
  return [...new Set(days)];
}

/** Weekdays as people type them: "Monday", "Mon/Wed", "Tues & Thurs", "Mon-Fri". 0 is Sunday. */
export const weekdayList = z.string().transform((typed, context): number[] => {
  const days = parse(
    typed
      .normalize('NFKD')
      .replace(/[\p{M}\p{Cf}]/gu, '')
      .toLowerCase(),
  );
  if (days) return days;
  context.addIssue('Must be weekdays, such as Monday or Mon/Wed');
  return z.NEVER;
});
