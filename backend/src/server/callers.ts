import { type Access, type Endpoint, HttpError, type StaffRole } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import DataLoader from 'dataloader';
import { MEMBER_PREFIX, STAFF_PREFIX, sha256 } from '../lib/secrets';
import type { Context } from './context';
import { extendSignIns } from './sign-in-expiry';

export interface Member {
  id: string;
  /** Identifies the sign-in that this request came with. */
  tokenHash: string;
}

export interface Staff {
  id: string;
  name: string;
  role: StaffRole;
}

export type CallerFor<A extends Access> = {
  public: undefined;
  optional: Member | undefined;
  member: Member;
  staff: Staff;
}[A];

export type Identify = (
  endpoint: Endpoint,
  authorization: string | undefined,
) => Promise<Member | Staff | undefined>;

export function identifier(context: Context): Identify {
  const { read } = context;
  // One query for all the requests of an event-loop turn. Nothing is cached, so revoking is instant.
  const members = new DataLoader<string, Member | undefined>(
    async (hashes) => {
      const rows = await read((db, now) =>
        db
          .selectFrom('signIns')
          .select(['userId as id', 'tokenHash', 'expiresAt'])
          .where('tokenHash', 'in', hashes)
          .where('expiresAt', '>', toInstant(now))
          .execute(),
      );
      extendSignIns(context, rows);
      const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
      return hashes.map((hash) => byHash.get(hash));
    },
    { cache: false, maxBatchSize: 1000, batchScheduleFn: setImmediate },
  );

  function staffWith(keyHash: string): Promise<Staff | undefined> {
    return read((db) =>
      db
        .selectFrom('staffKeys')
        .select(['id', 'name', 'role'])
        .where('keyHash', '=', keyHash)
        .where('revokedAt', 'is', null)
        .executeTakeFirst(),
    );
  }

  return async ({ access, instructors }, authorization) => {
    if (access === 'optional' && !authorization) return undefined;
    const secret = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
    const isStaff = secret.startsWith(STAFF_PREFIX);
    const caller = isStaff
      ? await staffWith(sha256(secret))
      : secret.startsWith(MEMBER_PREFIX) && (await members.load(sha256(secret)));
    if (!caller) throw new HttpError('unauthorized');
    if (isStaff !== (access === 'staff')) {
      throw new HttpError('forbidden', isStaff ? 'This is for members' : 'This is for staff');
    }
    if ('role' in caller && caller.role !== 'desk' && !instructors) {
      throw new HttpError(
        'forbidden',
        'An instructor’s key only reads the timetable and marks registers',
      );
    }
    return caller;
  };
}
