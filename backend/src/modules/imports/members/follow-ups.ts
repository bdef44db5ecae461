import { dateLabel, MINUTE, toInstant } from '@fitness/time';
import type { Selectable } from 'kysely';
import { recordChange } from '../../../db/changes';
import type { Tables, Transaction } from '../../../db/tables';
import type { Context, Job } from '../../../server/context';
import { indexMembers } from '../../member-index/terms';
import { promoteMembers } from '../../memberships/settle';
import { notifyMembers } from '../../notices/notify';

// What follows from an import is most of its writing: the search index, notices and promotions.
// The import commits a list of it, which is worked off in short transactions between bookings.
// No query here joins: just after an import, PostgreSQL still plans for nearly empty tables.

/** Each commit rewrites pages all over the search index, so smaller batches take far longer in all. */
const BATCH = 1000;

type Member = Selectable<Tables['users']>;

const signedIn = (members: Member[]): string[] =>
  members.filter(({ firstSignInAt }) => firstSignInAt).map(({ id }) => id);

async function notifyOfPeriods(trx: Transaction, userIds: string[], now: number): Promise<void> {
  if (userIds.length === 0) return;
  const periods = await trx
    .selectFrom('memberships')
    .select(['userId', 'name', 'endDate', 'source', 'status'])
    .where('userId', 'in', userIds)
    .orderBy('id')
    .execute();
  const imported = periods.filter(
    ({ source, status }) => source === 'import' && status === 'active',
  );
  const latest = new Map(imported.map((period) => [period.userId ?? '', period]));
  const notices = [...latest].map(([userId, { name, endDate }]) => ({
    userId,
    kind: 'membership' as const,
    title: 'Your membership was updated',
    body: `${name}: the last day is ${dateLabel(endDate ?? '')}.`,
    path: '/account',
  }));
  await notifyMembers(trx, notices, now);
}

async function afterMembership(trx: Transaction, members: Member[], now: number): Promise<void> {
  await notifyOfPeriods(trx, signedIn(members), now);
  const entries = await trx
    .selectFrom('bookings')
    .select('userId')
    .distinct()
    .where(
      'userId',
      'in',
      members.map(({ id }) => id),
    )
    .where('startsAt', '>', toInstant(now))
    .where('status', '=', 'waitlisted')
    .execute();
  if (entries.length > 0)
    await promoteMembers(
      trx,
      now,
      entries.map(({ userId }) => userId),
    );
}

/** Returns how many it did. */
async function followUpBatch(trx: Transaction, now: number): Promise<number> {
  for (const [task, followUp] of [
    ['membership', afterMembership],
    ['details', indexMembers],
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
    const members = await trx.selectFrom('users').selectAll().where('id', 'in', userIds).execute();
    await followUp(trx, members, now);
    const account = signedIn(members);
    if (account.length > 0) await recordChange(trx, { account }, now);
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
