import {
  ACTIVITY_WEEKS,
  type ActivityWeek,
  badge,
  deleteActivityWeeks,
  getActivityWeeks,
  HttpError,
  invalid,
  uploadActivityWeeks,
  type WeekTotals,
} from '@fitness/contract';
import { lastEarned, replaceWeeks, weekStartOf, withBadges } from '@fitness/rules';
import { toInstant } from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import type { Module } from '../../server/module';

async function storedWeeks(db: Reader, userId: string): Promise<ActivityWeek[]> {
  const rows = await db
    .selectFrom('activityWeeks')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('weekStart')
    .execute();
  return rows.map((row) => ({ ...row, badges: JSON.parse(row.badges) }));
}

/** The latest weeks, and any older one without which a badge would go unseen. */
function listed(weeks: ActivityWeek[]): ActivityWeek[] {
  const earning = badge.options.map((name) => lastEarned(weeks, name));
  return weeks.filter(
    ({ weekStart }, index) => index >= weeks.length - ACTIVITY_WEEKS || earning.includes(weekStart),
  );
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

async function setWithdrawn(trx: Transaction, userId: string, at: string | null): Promise<void> {
  await trx
    .updateTable('users')
    .set({ activityWithdrawnAt: at })
    .where('id', '=', userId)
    .execute();
}

export const activity: Module = {
  routes(routes, { writer }) {
    routes.add(getActivityWeeks, async ({ db, caller }) => ({
      weeks: listed(await storedWeeks(db, caller.id)),
    }));

    routes.add(uploadActivityWeeks, ({ caller: { id: userId }, body }) =>
      writer.run(async (trx, now) => {
        checkDates(body.weeks, now);
        const user = await trx
          .selectFrom('users')
          .select('activityWithdrawnAt')
          .where('id', '=', userId)
          .executeTakeFirst();
        // The account may have been deleted while this write was queued.
        if (!user) throw new HttpError('unauthorized');
        if (user.activityWithdrawnAt) {
          if (!body.consent) throw new HttpError('consent_withdrawn');
          await setWithdrawn(trx, userId, null);
        }

        // A late week can complete a streak, so every week's badges are worked out again.
        const stored = await storedWeeks(trx, userId);
        const weeks = withBadges(replaceWeeks(stored, body.weeks));
        const rows = weeks.map((week) => ({
          ...week,
          userId,
          badges: JSON.stringify(week.badges),
        }));
        await deleteWeeks(trx, userId);
        if (rows.length > 0) await trx.insertInto('activityWeeks').values(rows).execute();
        return { weeks: listed(weeks) };
      }),
    );

    routes.add(deleteActivityWeeks, ({ caller }) =>
      writer.run(async (trx, now) => {
        await deleteWeeks(trx, caller.id);
        await setWithdrawn(trx, caller.id, toInstant(now));
      }),
    );
  },
};
