import {
  ACTIVITY_WEEKS,
  type ActivityWeek,
  deleteActivityWeeks,
  getActivityWeeks,
  HttpError,
  invalid,
  uploadActivityWeeks,
  type WeekTotals,
} from '@fitness/contract';
import { highestTotals, weekStartOf, withBadges } from '@fitness/rules';
import type { Reader, Transaction } from '../../db/tables';
import type { Module } from '../../server/context';

async function storedWeeks(db: Reader, userId: string): Promise<ActivityWeek[]> {
  const rows = await db
    .selectFrom('activityWeeks')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('weekStart')
    .execute();
  return rows.map((row) => ({ ...row, badges: JSON.parse(row.badges) }));
}

function checkDates(weeks: WeekTotals[], now: number): void {
  const [oldest, newest] = [weekStartOf(now, ACTIVITY_WEEKS - 1), weekStartOf(now)];
  const index = weeks.findIndex(({ weekStart }) => weekStart < oldest || weekStart > newest);
  if (index >= 0) {
    throw invalid({ [`weeks.${index}.weekStart`]: `Must be from ${oldest} to ${newest}` });
  }
}

async function deleteWeeks(trx: Transaction, userId: string): Promise<void> {
  await trx.deleteFrom('activityWeeks').where('userId', '=', userId).execute();
}

export const activity: Module = {
  routes(routes, { writer }) {
    routes.add(getActivityWeeks, async ({ db, caller }) => ({
      weeks: (await storedWeeks(db, caller.id)).slice(-ACTIVITY_WEEKS),
    }));

    routes.add(uploadActivityWeeks, ({ caller: { id: userId }, body }) =>
      writer.run(async (trx, now) => {
        checkDates(body.weeks, now);
        // The account may have been deleted while this write was queued.
        const user = trx.selectFrom('users').select('id').where('id', '=', userId);
        if (!(await user.executeTakeFirst())) throw new HttpError('unauthorized');

        // A late week can complete a streak, so every week's badges are worked out again.
        const stored = await storedWeeks(trx, userId);
        const weeks = withBadges(highestTotals([...stored, ...body.weeks]));
        const rows = weeks.map((week) => ({
          ...week,
          userId,
          badges: JSON.stringify(week.badges),
        }));
        await deleteWeeks(trx, userId);
        if (rows.length > 0) await trx.insertInto('activityWeeks').values(rows).execute();
        return { weeks: weeks.slice(-ACTIVITY_WEEKS) };
      }),
    );

    routes.add(deleteActivityWeeks, ({ caller }) =>
      writer.run((trx) => deleteWeeks(trx, caller.id)),
    );
  },
};
