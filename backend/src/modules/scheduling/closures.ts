import {
  addClosure,
  type Centre,
  type ClosurePreview,
  exceptionsInput,
  HttpError,
  invalid,
  MAX_CLOSED_SESSIONS,
  previewClosure,
  previewHours,
  saveCentre,
} from '@fitness/contract';
import {
  type Closure,
  checkClosure,
  editAlone,
  exceptionsWith,
  type Hours,
  hasEnded,
  hoursOn,
  isClosedAt,
} from '@fitness/rules';
import { pluralise } from '@fitness/text';
import { addDays, DAY, dayLabel, inDublin, toInstant } from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import type { Context } from '../../server/context';
import type { Routes } from '../../server/routes';
import { toDocument } from '../centre/document';
import { loadCentre, storeCentre, storeExceptions } from '../centre/queries';
import { classNameLookup } from '../class-types/queries';
import { toStored } from './series';
import {
  applyClassSteps,
  applySwimSteps,
  type ClassStep,
  previewClassSteps,
  type SwimStep,
} from './steps';

interface HoursChange {
  before: Hours | null;
  after: Hours;
  /** A closure's dates. On those, sessions that were in closed time already are cancelled too. */
  dates?: Pick<Closure, 'from' | 'to'>;
}

interface Cancellations {
  classes: ClassStep[];
  swims: SwimStep[];
}

/** A session after midnight may belong to the night before. */
function reasonFor(hours: Hours, startsAt: string): string {
  const { date } = inDublin(startsAt);
  const lastNight = hoursOn(hours, addDays(date, -1));
  const today = hoursOn(hours, date);
  const beforeOpening = inDublin(startsAt).time < (today.spans[0]?.open ?? '');
  return (
    today.exception?.note || (beforeOpening && lastNight.exception?.note) || 'The centre is closed'
  );
}

/**
 * The sessions that start in the time being closed. A class that has started is left, with its
 * register. A swim in progress is not, since members would still set out for it.
 */
async function planCancellations(
  db: Reader,
  change: HoursChange,
  now: number,
): Promise<Cancellations> {
  const { before, after, dates } = change;
  const hoursOf = (hours: Hours | null): string =>
    JSON.stringify([hours?.openingHours, hours?.exceptions]);
  if (!dates && hoursOf(before) === hoursOf(after)) return { classes: [], swims: [] };

  const isAffected = ({ startsAt }: { startsAt: string }): boolean => {
    const { date } = inDublin(startsAt);
    const onDates = dates && date >= dates.from && date <= dates.to;
    return isClosedAt(after, startsAt) && (onDates || !isClosedAt(before, startsAt));
  };
  const cancel = (startsAt: string) => ({
    status: 'cancelled' as const,
    cancelReason: reasonFor(after, startsAt),
  });
  // Two days more take in the last date's night, in any zone.
  const until = dates ? addDays(dates.to, 2) : '9999';
  const classes = await db
    .selectFrom('classSessions')
    .selectAll()
    .where('startsAt', '>', toInstant(now))
    .where('startsAt', '<', until)
    .where('status', '=', 'scheduled')
    .orderBy('startsAt')
    .execute();
  const swims = await db
    .selectFrom('swimSessions')
    .selectAll()
    .where('startsAt', '>', toInstant(now - DAY))
    .where('startsAt', '<', until)
    .where('status', '=', 'scheduled')
    .orderBy('startsAt')
    .execute();
  return {
    classes: classes
      .filter(isAffected)
      .map((row) => editAlone(toStored<'classSessions'>(row), cancel(row.startsAt))),
    swims: swims
      .filter((row) => !hasEnded(row, now) && isAffected(row))
      .map((row) => editAlone(toStored<'swimSessions'>(row), cancel(row.startsAt))),
  };
}

async function cancelAll(
  trx: Transaction,
  { classes, swims }: Cancellations,
  now: number,
): Promise<void> {
  await applyClassSteps(trx, now, classes);
  await applySwimSteps(trx, swims);
}

function countsLabel({ classes, swims }: Cancellations): string {
  return `${pluralise(classes.length, 'class')} and ${pluralise(swims.length, 'swim session')}`;
}

async function planClosure(
  db: Reader,
  closure: Closure,
  now: number,
): Promise<HoursChange & { before: Centre; after: Centre }> {
  checkClosure(closure, now);
  const before = await loadCentre(db);
  if (!before)
    throw new HttpError('not_found', 'Save the centre’s details and opening hours first');
  const exceptions = exceptionsWith(before, closure);
  if (!exceptionsInput.safeParse(exceptions).success) {
    throw invalid({
      to: 'The centre has too many exceptions. Remove past ones on the Centre page',
    });
  }
  return { before, after: { ...before, exceptions }, dates: closure };
}

/** Changes to the centre's hours, which may close time that has sessions in it. */
export function closureRoutes(routes: Routes, { integrations }: Context): void {
  async function preview(
    trx: Transaction,
    change: HoursChange,
    now: number,
  ): Promise<ClosurePreview> {
    const { classes, swims } = await planCancellations(trx, change, now);
    const nameOf = await classNameLookup(
      trx,
      classes.map(({ session }) => session),
    );
    const sessions = [
      ...classes.map(({ session }) => ({ ...session, name: nameOf(session) })),
      ...swims.map(({ session }) => ({ ...session, name: `Swim: ${session.poolArea}` })),
    ].sort((a, b) => a.startsAt.localeCompare(b.startsAt));
    return {
      ...(await previewClassSteps(trx, now, classes, integrations)),
      swims: swims.length,
      sessions: sessions.slice(0, MAX_CLOSED_SESSIONS),
    };
  }

  routes.staffPreview(previewClosure, async ({ trx, now, body }) =>
    preview(trx, await planClosure(trx, body, now), now),
  );

  routes.staffWrite(addClosure, async ({ trx, now, body }) => {
    const change = await planClosure(trx, body, now);
    const { before, after } = change;
    const cancellations = await planCancellations(trx, change, now);
    const { classes, swims } = cancellations;
    const { members } = await previewClassSteps(trx, now, classes, integrations);
    await cancelAll(trx, cancellations, now);
    const centre = await storeExceptions(trx, after.exceptions);
    return {
      response: { centre, classes: classes.length, swims: swims.length, members },
      log: {
        action: body.open ? 'Reduced the opening hours' : 'Closed the centre',
        target: [...new Set([body.from, body.to])].map((date) => dayLabel(date)).join(' to '),
        path: '/centre',
        before,
        after: {
          ...centre,
          cancelReason: body.reason,
          sessions: `Cancelled ${countsLabel(cancellations)}`,
        },
      },
    };
  });

  routes.staffPreview(previewHours, async ({ trx, now, body }) =>
    preview(trx, { before: await loadCentre(trx), after: body }, now),
  );

  routes.staffWrite(saveCentre, async ({ trx, now, query, body, editable }) => {
    const before = await loadCentre(trx);
    // Version 0 lets the first save, too, refuse to overwrite a colleague's.
    const { version } = editable(before ?? { version: 0 });
    const document = toDocument({ ...body, rooms: body.rooms ?? before?.rooms });
    const cancellations = await planCancellations(trx, { before, after: body }, now);
    const affected = cancellations.classes.length + cancellations.swims.length > 0;
    const counts = countsLabel(cancellations);
    if (affected && !query.sessions) {
      throw new HttpError(
        'sessions_affected',
        `This closes time with ${counts} in it. Say whether to cancel or keep them`,
      );
    }
    const cancels = query.sessions === 'cancel';
    if (cancels) await cancelAll(trx, cancellations, now);
    const centre = await storeCentre(trx, { document, version: version + 1 });
    return {
      response: { centre },
      log: {
        action: 'Saved the centre’s details',
        path: '/centre',
        before: before ?? undefined,
        after: {
          ...centre,
          sessions: affected ? `${cancels ? 'Cancelled' : 'Kept'} ${counts}` : null,
        },
      },
    };
  });
}
