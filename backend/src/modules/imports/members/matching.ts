import type { RowMessage, User } from '@fitness/contract';
import { groupBy } from '../../../lib/group-by';
import { emailKey, nameKey, numberKey } from '../../members/identity';
import type { MemberEntry } from './rows';

// Which stored member each row of a file is.

export type StoredMember = Pick<
  User,
  'id' | 'studentNumber' | 'name' | 'email' | 'phone' | 'dateOfBirth'
>;

/** Without `member`, the row is someone new. */
export interface Match {
  entry: MemberEntry;
  member?: StoredMember;
}

type Person = { [Key in Exclude<keyof StoredMember, 'id'>]?: string | null };

const labelOf = ({ name, studentNumber, email }: Person): string =>
  `${name ?? 'A member'} (${studentNumber ?? email ?? 'no number or e-mail'})`;

/** A row matches by student number, and by e-mail only where one side has no number. */
function matcher(members: StoredMember[]): (entry: MemberEntry) => Match | { problem: string } {
  const byNumber = groupBy(members, numberKey);
  const byEmail = groupBy(members, emailKey);
  return (entry) => {
    const [numbered] = byNumber.get(numberKey(entry)) ?? [];
    if (numbered) {
      const isSame =
        numbered.studentNumber === entry.studentNumber ||
        [emailKey, nameKey].some((key) => key(entry) && key(entry) === key(numbered));
      if (isSame) return { entry, member: numbered };
      return {
        problem: `Its student number differs only by leading zeros from that of ${labelOf(numbered)}`,
      };
    }
    const [member, other] = (byEmail.get(emailKey(entry)) ?? []).filter(
      ({ studentNumber }) => !studentNumber || !entry.studentNumber,
    );
    if (!member || !other) return { entry, member };
    return {
      problem: `${labelOf(member)} and ${labelOf(other)} both have this e-mail address. Give the right one a student number, here and under Members`,
    };
  };
}

/** Returns a function that gives the earlier row, if any, that is the same member as this one. */
function repeatFinder(): (match: Match) => number | undefined {
  const rowOf = new Map<string, number>();
  return ({ entry, member }) => {
    const [number, email] = [numberKey(entry), emailKey(entry)];
    const own = [member && `id ${member.id}`, number && `number ${number}`];
    // Two rows may share an address only if each has a number.
    const [sought, left] = [number ? 'unnumbered' : 'any', number ? [] : ['unnumbered']];
    const earlier = [...own, email && `${sought} ${email}`].map((key) => key && rowOf.get(key));
    for (const key of [...own, ...['any', ...left].map((kind) => email && `${kind} ${email}`)]) {
      if (key && !rowOf.has(key)) rowOf.set(key, entry.row);
    }
    return earlier.find(Boolean) || undefined;
  };
}

export function matchMembers(
  entries: MemberEntry[],
  members: StoredMember[],
): { matches: Match[]; problems: RowMessage[] } {
  const [matchOf, earlierRowOf] = [matcher(members), repeatFinder()];
  const matches: Match[] = [];
  const problems: RowMessage[] = [];
  for (const entry of entries) {
    const match = matchOf(entry);
    const earlier = 'entry' in match && earlierRowOf(match);
    if ('problem' in match) problems.push({ row: entry.row, message: match.problem });
    else if (earlier) {
      const message = `It is the same member as row ${earlier}. Keep one of the two`;
      problems.push({ row: entry.row, message });
    } else matches.push(match);
  }
  return { matches, problems };
}

const LIKENESSES: [what: string, key: (person: Person) => string | null | undefined][] = [
  ['e-mail address', emailKey],
  ['phone number', ({ phone }) => phone],
  ['name', nameKey],
];
/** Past this many namesakes, a name says nothing. */
const MAX_COMPARED = 50;

/** Namesakes are common, so a name counts only where nothing tells the two apart. */
function mayBeOnePerson(a: Person, b: Person): boolean {
  if (a.dateOfBirth && b.dateOfBirth) return a.dateOfBirth === b.dateOfBirth;
  return !a.studentNumber || !b.studentNumber;
}

/** Rows that look like a stored member whom no row matches, and rows that look like someone else. */
export function likelyMatches(matches: Match[], members: StoredMember[]): RowMessage[] {
  const matched = new Set(matches.map(({ member }) => member?.id));
  const others = members.filter((member) => !matched.has(member.id));
  const indexes = LIKENESSES.map(([what, key]) => ({ what, key, alike: groupBy(others, key) }));
  return matches.flatMap(({ entry, member }) => {
    const row = entry.row;
    if (member?.name && entry.name && member.email && entry.email) {
      const shared = [emailKey, nameKey].some((key) => key(member) === key(entry));
      if (!shared) {
        return { row, message: `It replaces both the name and e-mail of ${labelOf(member)}` };
      }
    }
    for (const { what, key, alike } of member ? indexes.slice(0, 1) : indexes) {
      const like = alike
        .get(key(entry))
        ?.slice(0, MAX_COMPARED)
        .find((other) => what !== 'name' || mayBeOnePerson(entry, other));
      if (!like) continue;
      const advice = member
        ? 'They stay two members'
        : 'If they are one person, give that member this row’s number or e-mail first';
      return { row, message: `Likely match: ${labelOf(like)} has the same ${what}. ${advice}` };
    }
    return [];
  });
}
