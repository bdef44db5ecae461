import type { User } from '@fitness/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Db } from '../../db/tables';
import { chunks } from '../../lib/chunks';

// A member is found by how one of their terms begins, which an index answers at any size.

type Findable = Pick<User, 'id' | 'name' | 'email' | 'phone'>;

const TERM_LENGTH = 64;
const WORDS_SEARCHED = 6;
const PUNCTUATION = /['’‘`´.,()\p{Pd}]/gu;
const PHONE_LIKE = /^\+?[\d ().-]+$/;
/** Letters that Unicode does not split into a base and an accent. */
const PLAIN: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Text without its case, fadas or invisible marks. */
export function fold(text: string): string {
  return text
    .replaceAll('´', "'")
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/[łøđıßæœ]/g, (letter) => PLAIN[letter] ?? letter);
}

const wordsOf = (text: string): string[] => text.split(/\s+/).filter(Boolean);

/** Bytes, since they sort alike in every database and text follows its locale. */
const toTerm = (text: string): Buffer => Buffer.from(text).subarray(0, TERM_LENGTH);

/** From each word on, run together, so that "O'Brien", "O Brien", "obrien" and "brien" all match. */
function tailsOf(text: string): string[] {
  const words = wordsOf(fold(text).replace(PUNCTUATION, ' '));
  return words.map((_, from) => words.slice(from).join(''));
}

/** With and without the country code and the 0, and the last seven and four digits. */
function formsOf(phone: string): string[] {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return [];
  const national = number.nationalNumber;
  return [number.number.slice(1), `0${national}`, national, national.slice(-7), national.slice(-4)];
}

function termsOf({ name, email, phone }: Findable): string[] {
  // Only the whole address, or "example" would find everyone at example.com.
  const address = fold(email ?? '').replace(PUNCTUATION, '');
  return [...tailsOf(name ?? ''), address, ...formsOf(phone ?? '')].filter(Boolean);
}

/** The ways to read what staff typed. In each, every prefix must begin one of the member's terms. */
export function readingsOf(typed: string): Buffer[][] {
  const text = fold(typed).replace(/\p{Pd}/gu, '-');
  if (PHONE_LIKE.test(text)) {
    const digits = text.replace(/\(0\)|\D/g, '').replace(/^00/, '');
    return digits ? [[toTerm(digits.replace(/^3530/, '353'))]] : [];
  }
  const words = wordsOf(text.replaceAll(',', ' ').replace(PUNCTUATION, ''));
  if (words.length === 0) return [];
  const together = [toTerm(words.join(''))];
  if (words.length === 1) return [together];
  // The longest word is likely the rarest, so it leads the search.
  const apart = words.toSorted((a, b) => b.length - a.length).slice(0, WORDS_SEARCHED);
  return [together, apart.map(toTerm)];
}

/** Call wherever a member's name, e-mail or phone is written. */
export async function makeFindable(trx: Db, members: Findable[]): Promise<void> {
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
