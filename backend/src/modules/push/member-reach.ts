import type { MemberReach } from '@fitness/contract';
import type { Reader } from '../../db/tables';
import type { Integrations } from '../../integrations';
import { chunks } from '../../lib/chunks';
import { displayPhone } from '../../lib/phone';
import { servedPlatforms } from './devices';

/** A notice's push reaches a member who has a device on a platform that this server serves. */
export async function memberReachOf(
  db: Reader,
  userIds: string[],
  integrations: Integrations,
): Promise<MemberReach> {
  const platforms = servedPlatforms(integrations);
  const ids = [...new Set(userIds)];
  const unreachable: MemberReach['unreachable'] = [];
  for (const some of chunks(ids)) {
    const rows = await db
      .selectFrom('users')
      .select(['id', 'name', 'phone'])
      .where('id', 'in', some)
      .$if(platforms.length > 0, (query) =>
        query.where(({ not, exists, selectFrom }) =>
          not(
            exists(
              selectFrom('devices')
                .select('token')
                .whereRef('userId', '=', 'users.id')
                .where('platform', 'in', platforms),
            ),
          ),
        ),
      )
      .execute();
    unreachable.push(
      ...rows.map((row) => ({ ...row, phoneDisplay: row.phone && displayPhone(row.phone) })),
    );
  }
  const { compare } = new Intl.Collator('en-IE');
  return {
    pushEnabled: platforms.length > 0,
    reachable: ids.length - unreachable.length,
    unreachable: unreachable.sort((a, b) => compare(a.name ?? '', b.name ?? '')),
  };
}
