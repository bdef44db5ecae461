import type { User } from '@fitness/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { fold } from '../../lib/fold';

// A member is found by how one of their terms begins, which an index answers at any size.

type Searchable = Pick<User, 'id' | 'name' | 'email' | 'phone'>;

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

function termsOf({ name, email, phone }: Searchable): string[] {
  // Only the whole address, or "example" would find everyone at example.com.
  const address = wordsOf(email ?? '').join('');
  return [...nameTerms(name ?? ''), address, ...phoneTerms(phone ?? '')].filter(Boolean);
}

/** What staff typed, as the beginning of a term. It is empty if they typed only punctuation. */
export function prefixOf(typed: string): Buffer {
  const text = wordsOf(typed.replace('(0)', '')).join('');
  return toTerm(
    /^\+?\d+$/.test(text) ? text.replace(/^(\+|00)/, '').replace(/^3530/, '353') : text,
  );
}

/** Call wherever a member's name, e-mail or phone is written. */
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
