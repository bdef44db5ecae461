import { randomBytes } from 'node:crypto';
import type { IssuedCode } from '@fitness/contract';
import { DAY, MINUTE, toInstant } from '@fitness/time';
import type { FastifyRequest } from 'fastify';
import type { Selectable } from 'kysely';
import type { Reader, Tables, Transaction } from '../../db/tables';
import { excludedColumns } from '../../lib/records';
import { sha256 } from '../../lib/secrets';
import type { Context } from '../../server/context';

export type CodeRow = Selectable<Tables['signInCodes']>;
type Kind = CodeRow['kind'];

/** Crockford's base 32, which has no I, L, O or U. Sixteen characters hold 80 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 16;

const TTL: Record<Kind, number | null> = { staff: 30 * DAY, device: 10 * MINUTE, reviewer: null };

function newCode(): string {
  const characters = Array.from(randomBytes(LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]);
  return characters.join('').replace(/.{4}(?!$)/g, '$&-');
}

/** Ignores case, spaces and hyphens, the rest of a pasted link, and O, I or L typed for 0 or 1. */
export function hashCode(typed: string): string {
  const code = typed
    .slice(typed.lastIndexOf('#') + 1)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  return sha256(code.replaceAll('O', '0').replace(/[IL]/g, '1'));
}

interface Issuer {
  trx: Transaction;
  now: number;
  /** Where the links start. */
  baseUrl: string;
}

/** Without `PUBLIC_URL`, the server's own address may be one that only its proxy can reach. */
export function linkBase({ settings, publicUrl }: Context, { headers }: FastifyRequest): string {
  return !settings.PUBLIC_URL && headers.origin?.startsWith('http') ? headers.origin : publicUrl();
}

/** Gives each member a new code, which voids their last of that kind. */
export async function issueCodes<Member extends { id: string }>(
  { trx, now, baseUrl }: Issuer,
  members: Member[],
  kind: Kind,
): Promise<(Member & IssuedCode)[]> {
  const ttl = TTL[kind];
  const expiresAt = ttl === null ? null : toInstant(now + ttl);
  const issued = members.map((member) => {
    const code = newCode();
    // A browser never sends the fragment, so no proxy or web server can log it.
    return { ...member, code, link: `${baseUrl}/code#${code}`, expiresAt };
  });
  if (issued.length === 0) return [];
  await trx
    .insertInto('signInCodes')
    .values(
      issued.map(({ id, code }) => ({ codeHash: hashCode(code), userId: id, kind, expiresAt })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind'])
        .doUpdateSet(excludedColumns('codeHash', 'expiresAt', 'usedBy')),
    )
    .execute();
  return issued;
}

export async function issueCode(issuer: Issuer, id: string, kind: Kind): Promise<IssuedCode> {
  const [issued] = await issueCodes(issuer, [{ id }], kind);
  return issued as IssuedCode;
}

/** The code, if it is in date and unused, or was used with the nonce that has this hash. */
export async function usableCode(
  db: Reader,
  now: number,
  codeHash: string,
  nonceHash?: string,
): Promise<CodeRow | undefined> {
  const row = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  if (!row || (row.expiresAt !== null && row.expiresAt <= toInstant(now))) return undefined;
  return row.usedBy === null || row.usedBy === nonceHash ? row : undefined;
}

export function unusedStaffCodes(db: Reader, now: number) {
  return db
    .selectFrom('signInCodes')
    .where('kind', '=', 'staff')
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', toInstant(now));
}
