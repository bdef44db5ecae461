import { dateLabel, MINUTE } from '@fitness/time';
import { recordChange } from '../../../db/changes';
import type { Transaction } from '../../../db/tables';
import type { Context, Job } from '../../../server/context';
import { indexMembers } from '../../member-index/terms';
import { promoteMembers } from '../../memberships/settle';
import { notifyMembers } from '../../notices/notify';

// What follows from an import is most of its writing: the search index, notices and promotions.
// The import commits a list of it, which is worked off in short transactions between bookings.

/** Each commit rewrites pages all over the search index, so smaller batches take far longer in all. */
const BATCH = 1000;

async function afterDetails(trx: Transaction, userIds: string[], now: number): Promise<void> {
  const members = await trx.selectFrom('users').selectAll().where('id', 'in', userIds).execute();
  await indexMembers(trx, members);
  const account = members.filter(({ firstSignInAt }) => firstSignInAt).map(({ id }) => id);
  if (account.length > 0) await recordChange(trx, { account }, now);
}

async function afterMembership(trx: Transaction, userIds: string[], now: number): Promise<void> {
  const periods = await trx
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id as userId', 'memberships.name', 'endDate'])
    .where('users.id', 'in', userIds)
    .where('firstSignInAt', 'is not', null)
    .where('source', '=', 'import')
    .where('status', '=', 'active')
    .orderBy('memberships.id')
    .execute();
  const latest = new Map(periods.map((period) => [period.userId, period]));
  const notices = [...latest.values()].map(({ userId, name, endDate }) => ({
    userId,
    kind: 'membership' as const,
    title: 'Your membership was updated',
    body: `${name}: the last day is ${dateLabel(endDate ?? '')}.`,
    path: '/account',
  }));
  await notifyMembers(trx, notices, now);
  await promoteMembers(trx, now, userIds);
}

/** Returns how many it did. */
async function followUpBatch(trx: Transaction, now: number): Promise<number> {
  for (const [task, followUp] of [
    ['membership', afterMembership],
    ['details', afterDetails],
  ] as const) {
    const rows = await trx
      .selectFrom('importFollowUps')
      .select('userId')
      .where('task', '=', task)
      .orderBy('userId')
      .limit(BATCH)
      .execute();
    if (rows.length === 0) continue;
    const userIds = rows.map(({ userId }) => userId);
    await followUp(trx, userIds, now);
    await trx
      .deleteFrom('importFollowUps')
      .where('task', '=', task)
      .where('userId', 'in', userIds)
      .execute();
    return rows.length;
  }
  return 0;
}

export async function runFollowUps(
  { read, writer }: Context,
  { onBatch, stopping }: { onBatch?: (count: number) => void; stopping?: AbortSignal },
): Promise<void> {
  const isAnyLeft = (): Promise<unknown> =>
    read((db) => db.selectFrom('importFollowUps').select('task').limit(1).executeTakeFirst());
  while (!stopping?.aborted && (await isAnyLeft())) {
    const count = await writer.run(followUpBatch);
    onBatch?.(count);
  }
}

/** For an import whose process stopped after its commit. */
export const finishImports: Job = {
  name: 'finish imports',
  everyMs: MINUTE,
  run: (context, stopping) => runFollowUps(context, { stopping }),
};
