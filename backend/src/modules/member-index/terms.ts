import type { User } from '@fitness/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { fold } from '../../lib/fold';
import { readPhone } from '../../lib/phone';

// A member is found by how one of their terms begins, which an index answers at any size.

type Searchable = Pick<User, 'id' | 'name' | 'email' | 'phone'> &
  Partial<Pick<User, 'studentNumber'>>;

const TERM_LENGTH = 64;
const PUNCTUATION = /['’‘`´.,()\p{Pd}]/gu;

const wordsOf = (text: string): string[] =>
  fold(text).replace(PUNCTUATION, ' ').split(/\s+/).filter(Boolean);

/** Bytes, since they sort alike in every database and text follows its locale. */
const toTerm = (text: string): Buffer => Buffer.from(text).subarray(0, TERM_LENGTH);

/**
 * A name from each of its words on and round again, and with middle names left out. The words are
 * run together, so that "O'Brien", "O Brien" and "obrien" are one.
 */
function nameTerms(name: string): string[] {
  const words = wordsOf(name);
  return words.flatMap((_, at) => {
    const [before, from] = [words.slice(0, at), words.slice(at)];
    return [[...from, ...before].join(''), [...before.slice(0, 1), ...from].join('')];
  });
}

/** With and without the country code and the 0, and the last seven and four digits. */
function phoneTerms(phone: string): string[] {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return [];
  const national = number.nationalNumber;
  return [number.number.slice(1), `0${national}`, national, national.slice(-7), national.slice(-4)];
}

function termsOf({ name, studentNumber, email, phone }: Searchable): string[] {
  // Only the whole address, or "example" would find everyone at example.com.
  const address = wordsOf(email ?? '').join('');
  const number = wordsOf(studentNumber ?? '').join('');
  const numbers = [number, number.replace(/^0+/, ''), ...phoneTerms(phone ?? '')];
  return [...new Set([...nameTerms(name ?? ''), address, ...numbers])].filter(Boolean);
}

/** The ways in which what staff typed may begin a term. There is none if it is only punctuation. */
export function prefixesOf(typed: string): Buffer[] {
  const text = wordsOf(typed.replace('(0)', '')).join('');
  const dialled = /^\+?\d+$/.test(text) && text.replace(/^(\+|00)/, '').replace(/^3530/, '353');
  const read = readPhone(typed);
  const whole = 'phone' in read && /\d+/.exec(read.phone)?.[0];
  return [...new Set([text, dialled, whole])].flatMap((prefix) => (prefix ? toTerm(prefix) : []));
}

/**
 * For words that are each cut short, as in "A Byrne": the prefix of the longest, to look up, and a
 * test of whether each begins a different word of a name.
 */
export function abbreviationOf(
  typed: string,
): { prefix: Buffer; fits: (name: string) => boolean } | undefined {
  const parts = typed
    .split(/[\s.,]+/)
    .map((part) => wordsOf(part).join(''))
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  const [longest] = parts;
  if (!longest || parts.length < 2 || /[\d@]/.test(typed)) return undefined;
  const fits = (name: string): boolean => {
    // Each word runs on into the next, so that "obrien" begins at the O of "O Brien".
    const unused = new Set(wordsOf(name).map((_, at, words) => words.slice(at).join('')));
    return parts.every((part) =>
      unused.delete([...unused].find((run) => run.startsWith(part)) ?? ''),
    );
  };
  return { prefix: toTerm(longest), fits };
}

/** Call wherever a member's name, student number, e-mail or phone is written. */
export async function indexMembers(trx: Transaction, members: Searchable[]): Promise<void> {
  for (const ids of chunks(members.map(({ id }) => id))) {
    await trx.deleteFrom('memberTerms').where('userId', 'in', ids).execute();
  }
  const rows = members.flatMap((member) =>
    termsOf(member).map((term) => ({ userId: member.id, term: toTerm(term) })),
  );
  for (const some of chunks(rows)) {
    await trx
      .insertInto('memberTerms')
      .values(some)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
