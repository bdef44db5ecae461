import {
  deleteOpeningReminder,
  getOpeningReminders,
  HttpError,
  setOpeningReminder,
} from '@fitness/contract';
import { openingReminderAt } from '@fitness/rules';
import type { Module } from '../../server/module';
import { sessionById } from '../classes/queries';
import { sendOpeningReminders } from './job';

export const openingReminders: Module = {
  routes(routes, { writer }) {
    routes.add(getOpeningReminders, async ({ db, caller }) => {
      const rows = await db
        .selectFrom('openingReminders')
        .select('sessionId')
        .where('userId', '=', caller.id)
        .execute();
      return { sessionIds: rows.map(({ sessionId }) => sessionId) };
    });

    routes.add(setOpeningReminder, ({ caller, params }) =>
      writer.run(async (trx, now) => {
        const session = await sessionById(trx, params.id);
        if (session.status === 'cancelled') throw new HttpError('session_cancelled');
        if (now >= openingReminderAt(session)) throw new HttpError('reminder_too_late');
        await trx
          .insertInto('openingReminders')
          .values({ userId: caller.id, sessionId: session.id })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }),
    );

    routes.add(deleteOpeningReminder, ({ caller, params }) =>
      writer.run(async (trx) => {
        await trx
          .deleteFrom('openingReminders')
          .where('userId', '=', caller.id)
          .where('sessionId', '=', params.id)
          .execute();
      }),
    );
  },
  jobs: [sendOpeningReminders],
};
