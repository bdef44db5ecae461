import { endDayLabel, paidUntil } from '@fitness/rules';
import { addDays, inDublin, startOfDay } from '@fitness/time';
import { sql } from 'kysely';
import { recordChange } from '../../db/changes';
import type { Reader, Transaction } from '../../db/tables';
import type { Job } from '../../server/context';
import { type NewNotice, notifyMembers } from '../notices/notify';
import { MORNING_PUSH } from '../push/announce';
import { recallPushes } from '../push/outbox';
import { loadCurrentMemberships } from './queries';

const DAYS_BEFORE = 7;
/** A levy ends for thousands on one day. At this pace their pushes hold up no booking's. */
const BATCH_SIZE = 200;

interface Ending {
  id: string;
  userId: string;
  name: string;
  endDate: string;
}

/** Those not yet told, from the morning of the seventh day before the end. */
function endingSoon(db: Reader, now: number): Promise<Ending[]> {
  const { date: today, time } = inDublin(now);
  const horizon = addDays(today, time < MORNING_PUSH ? DAYS_BEFORE - 1 : DAYS_BEFORE);
  return db
    .selectFrom('memberships')
    .select(['id', 'userId', 'name', 'endDate'])
    .where('status', '=', sql.lit('active'))
    .whereRef('notifiedFor', '<>', 'endDate')
    .where('endDate', '>=', today)
    .where('endDate', '<=', horizon)
    .where('userId', 'is not', null)
    .limit(BATCH_SIZE)
    .$castTo<Ending>()
    .execute();
}

async function notifyBatch(trx: Transaction, now: number): Promise<void> {
  const today = inDublin(now).date;
  const ending = await endingSoon(trx, now);
  if (ending.length === 0) return;
  const membershipsOf = await loadCurrentMemberships(
    trx,
    ending.map(({ userId }) => userId),
    now,
  );
  const notices = ending
    .filter(({ userId, endDate }) => paidUntil(membershipsOf(userId), today) === endDate)
    .map(
      ({ userId, name, endDate }): NewNotice => ({
        userId,
        kind: 'membership-ending',
        title: `Your membership ends ${endDayLabel(endDate, today)}`,
        body: `${name} does not renew by itself. Renew it to keep booking classes.`,
        path: '/memberships',
        expiresAt: startOfDay(addDays(endDate, 1)),
      }),
    );
  await notifyMembers(trx, notices, now);
  await trx
    .updateTable('memberships')
    .set((eb) => ({ notifiedFor: eb.ref('endDate').$notNull() }))
    .where(
      'id',
      'in',
      ending.map(({ id }) => id),
    )
    .execute();
}

/** The end that these members were warned of has moved, so the warning leaves Home and the outbox. */
export async function retireEndNotices(
  trx: Transaction,
  now: number,
  members: string[],
): Promise<void> {
  if (members.length === 0) return;
  const retired = await trx
    .updateTable('notices')
    .set({ read: 1 })
    .where('userId', 'in', members)
    .where('kind', '=', 'membership-ending')
    .where('read', '=', 0)
    .returning(['id', 'userId'])
    .execute();
  if (retired.length === 0) return;
  await recordChange(trx, { notices: retired.map(({ userId }) => userId) }, now);
  await recallPushes(
    trx,
    retired.map(({ id }) => id),
  );
}

/** Tells each member once for each end date, unless a renewal is already paid for. */
export const notifyOfEndings: Job = {
  name: 'tell members that their membership ends soon',
  everyMs: 5000,
  async run({ read, writer }) {
    if ((await read(endingSoon)).length > 0) await writer.run(notifyBatch);
  },
};
