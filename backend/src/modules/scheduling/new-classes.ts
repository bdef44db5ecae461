import { TIMETABLE_DAYS } from '@fitness/rules';
import {
  addDays,
  dayLabel,
  inDublin,
  MINUTE,
  momentLabel,
  startOfDay,
  toInstant,
  WEEKDAYS,
  weekdayOf,
} from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import type { Job } from '../../server/context';
import { MORNING_PUSH } from '../push/announce';
import { type Push, queuePushes } from '../push/outbox';

/** The push waits this long after the last addition, so that one sitting's classes go together. */
const QUIET_FOR = 10 * MINUTE;
/** Classes added later than this are pushed the next morning. */
const LATEST_PUSH = '21:00';
const NAMES_LISTED = 4;
const LAST_PUSH_KEY = 'newClassesPushedOn';

interface NewClass {
  id: string;
  seriesId: string | null;
  name: string;
  instructorName: string;
  startsAt: string;
  addedAt: string;
}

/** These classes go into the daily push when they enter the timetable. A series counts once. */
export async function markNew(trx: Transaction, sessionIds: string[], now: number): Promise<void> {
  const addedAt = toInstant(now);
  for (const some of chunks(sessionIds)) {
    await trx
      .insertInto('newClasses')
      .values(some.map((sessionId) => ({ sessionId, addedAt })))
      .execute();
  }
}

/** The next session of each new class or series, soonest first, if it is time for today's push. */
async function dueClasses(db: Reader, now: number): Promise<NewClass[]> {
  const { date, time } = inDublin(now);
  if (time < MORNING_PUSH || time >= LATEST_PUSH) return [];
  const last = await db
    .selectFrom('meta')
    .select('value')
    .where('key', '=', LAST_PUSH_KEY)
    .executeTakeFirst();
  if (last?.value === date) return [];
  const rows = await db
    .selectFrom('classSessions as session')
    .innerJoin('newClasses', 'newClasses.sessionId', 'session.id')
    .innerJoin('classTypes', 'classTypes.id', 'session.classTypeId')
    .select(['session.id', 'seriesId', 'name', 'instructorName', 'startsAt', 'addedAt'])
    .where('startsAt', '>', toInstant(now))
    .where('startsAt', '<', startOfDay(addDays(date, TIMETABLE_DAYS)))
    .where('status', '=', 'scheduled')
    .orderBy('startsAt')
    .execute();
  if (rows.some(({ addedAt }) => Date.parse(addedAt) > now - QUIET_FOR)) return [];
  const seen = new Set<string>();
  return rows.filter(({ id, seriesId }) => !seen.has(seriesId ?? id) && seen.add(seriesId ?? id));
}

function aboutOne({ id, seriesId, name, instructorName, startsAt }: NewClass): Push {
  const { date, time } = inDublin(startsAt);
  const when = seriesId
    ? `${WEEKDAYS[weekdayOf(date)]}s at ${time}, from ${dayLabel(date)}`
    : momentLabel(startsAt);
  return {
    topic: 'news',
    title: `New class: ${name}`,
    body: `${when}, with ${instructorName}.`,
    path: `/class/${id}`,
    subject: id,
    expiresAt: startsAt,
  };
}

function aboutSeveral(classes: NewClass[], today: string): Push {
  const names = [...new Set(classes.map(({ name }) => name))];
  const listed = names.length > NAMES_LISTED ? [...names.slice(0, NAMES_LISTED), 'more'] : names;
  return {
    topic: 'news',
    title: `${classes.length} new classes`,
    body: `Now on the timetable: ${new Intl.ListFormat('en-IE').format(listed)}.`,
    path: '/classes',
    expiresAt: startOfDay(addDays(today, 1)),
  };
}

export const announceNewClasses: Job = {
  name: 'announce new classes',
  everyMs: MINUTE,
  async run({ read, writer }) {
    if ((await read(dueClasses)).length === 0) return;
    await writer.run(async (trx, now) => {
      const classes = await dueClasses(trx, now);
      const [first, second] = classes;
      if (!first) return;
      const today = inDublin(now).date;
      await queuePushes(trx, [second ? aboutSeveral(classes, today) : aboutOne(first)], now);
      await trx
        .insertInto('meta')
        .values({ key: LAST_PUSH_KEY, value: today })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ value: today }))
        .execute();
      for (const some of chunks(classes.map(({ id, seriesId }) => seriesId ?? id))) {
        const announced = trx
          .selectFrom('classSessions')
          .select('id')
          .where((eb) => eb('id', 'in', some).or('seriesId', 'in', some));
        await trx.deleteFrom('newClasses').where('sessionId', 'in', announced).execute();
      }
    });
  },
};
