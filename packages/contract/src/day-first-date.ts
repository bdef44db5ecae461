import { z } from 'zod';
import { date, line } from './fields';

type ParseResult = { date: string } | { problem: string };

/** In English and Irish, without accents. */
const MONTH_NAMES = [
  'january eanair',
  'february feabhra',
  'march marta',
  'april aibrean',
  'may bealtaine',
  'june meitheamh',
  'july iuil',
  'august lunasa',
  'september meanfomhair',
  'october deireadhfomhair',
  'november samhain',
  'december nollaig',
].map((names) => names.split(' '));

const NOT_A_DATE = { problem: 'Write the day, month and year, such as 25/03/2005' };

/** A name may be cut short, as long as it still fits only one month. */
function monthNamed(word: string): number | undefined {
  const [month, other] = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? index + 1 : [],
  );
  return word.length >= 3 && other === undefined ? month : undefined;
}

function partsOf(typed: string): string[] {
  const text = typed
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/(\d)(st|nd|rd|th|u)\b|\bof\b/g, '$1 ')
    .replace(/ (?=fomhair)/, '');
  // A number pad has no slash. No month is 19 or 20, so eight digits can be read only one way.
  const run = /^(\d\d)(\d\d)((?:19|20)\d\d)$|^(\d{4})(\d\d)(\d\d)$|^(\d\d)(\d\d)(\d\d)$/.exec(text);
  return run ? run.slice(1).filter(Boolean) : (text.match(/\d+|[a-z]+/g) ?? []);
}

function inOrder([first = '', second = '', third = '']: string[]): [string, string, string] {
  if (/^\d{4}$/.test(first)) return [third, second, first];
  return monthNamed(first) ? [second, first, third] : [first, second, third];
}

function parse(typed: string): ParseResult {
  const parts = partsOf(typed);
  const [day, writtenMonth, writtenYear] = inOrder(parts);
  const month = String(monthNamed(writtenMonth) ?? writtenMonth);
  if (parts.length !== 3 || !/^\d\d? \d\d? (\d\d){1,2}$/.test(`${day} ${month} ${writtenYear}`)) {
    return NOT_A_DATE;
  }
  // In 05/03/04, either end could be the year.
  if (Number(writtenYear) <= 31) return { problem: 'Write the year in full, such as 2005' };
  if (Number(month) > 12 && Number(day) <= 12) {
    const advice = day === parts[0] ? '. Put the day before the month' : '';
    return { problem: `There is no month ${month}${advice}` };
  }

  const year = writtenYear.padStart(4, '19');
  if (!/^(19|20)/.test(year)) return { problem: 'Check the year' };
  const written = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date.safeParse(written).success ? { date: written } : { problem: 'There is no such date' };
}

/** A date as people type it, day first unless it starts with the year. It comes out as `YYYY-MM-DD`. */
export const dayFirstDate = line(40).transform(
  (typed: string, context: z.RefinementCtx): string => {
    const parsed = parse(typed);
    if ('date' in parsed) return parsed.date;
    context.addIssue({ code: 'custom', message: parsed.problem });
    return typed;
  },
);

/** A date, day first. Staff plan ahead, so `5/3/27` is in this century. */
export const dateInput = z
  .string()
  .trim()
  .overwrite((typed) =>
    typed.replace(/^(\d\d?\W+\w+\W+)(\d\d)$/, (_, day, year) => `${day}20${year}`),
  )
  .pipe(dayFirstDate);
