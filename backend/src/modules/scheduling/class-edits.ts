import {
  editClass,
  editClasses,
  getClassEditOverlaps,
  getClassReach,
  type ParsedInput,
  previewClassEdits,
} from '@fitness/contract';
import { hasEnded } from '@fitness/rules';
import type { Reader } from '../../db/tables';
import type { Context } from '../../server/context';
import type { Routes } from '../../server/routes';
import { classNameLookup } from '../class-types/queries';
import { classLogTarget } from '../classes/log';
import { sessionById, sessionsById } from '../classes/queries';
import { editAction, selectionLog } from './log';
import { overlapsWith, type Placement } from './overlaps';
import { changing, planSelection, planSeriesEdit } from './series';
import { applyClassSteps, type ClassStep, previewClassSteps } from './steps';

const CANCEL = { status: 'cancelled' } as const;

function placementsOf(steps: ClassStep[]): Placement[] {
  return steps.map(({ session, edit }) => ({ ...session, ...edit }));
}

/** A class that has ended since it was selected can no longer be cancelled, and is passed over. */
async function planClassSelection(
  db: Reader,
  { ids, ...edit }: ParsedInput<typeof editClasses, 'body'>,
  now: number,
): Promise<ClassStep[]> {
  const steps = await planSelection(db, 'classSessions', { ids, edit });
  return steps.filter(({ session }) => !edit.status || !hasEnded(session, now));
}

/** Editing, moving and cancelling classes, and the previews of each. */
export function classEditRoutes(routes: Routes, { integrations }: Context): void {
  routes.add(getClassEditOverlaps, async ({ db, now, params, query: { scope, ...edit } }) => {
    const { steps } = await planSeriesEdit(db, 'classSessions', { ...params, scope, edit }, now);
    return overlapsWith(
      db,
      placementsOf(steps.filter(({ session }) => session.status === 'scheduled')),
    );
  });

  routes.staffPreview(getClassReach, async ({ trx, now, params, query: { scope, ...given } }) => {
    const edit = Object.keys(given).length > 0 ? given : CANCEL;
    const { steps, kept } = await planSeriesEdit(
      trx,
      'classSessions',
      { ...params, scope, edit },
      now,
    );
    return { ...(await previewClassSteps(trx, now, steps, integrations)), kept };
  });

  routes.staffWrite(editClass, async ({ trx, now, params, query, body, editable }) => {
    const before = editable(await sessionById(trx, params.id));
    const request = { ...params, ...query, edit: body };
    const { steps } = await planSeriesEdit(trx, 'classSessions', request, now);
    await applyClassSteps(trx, now, steps);
    const session = await sessionById(trx, params.id);
    return {
      response: { session },
      log: {
        action: editAction('class', changing(steps).length, before, session),
        ...(await classLogTarget(trx, before)),
        before,
        after: session,
      },
    };
  });

  routes.staffPreview(previewClassEdits, async ({ trx, now, body }) => {
    const steps = await planClassSelection(trx, body, now);
    return {
      ...(await previewClassSteps(trx, now, steps, integrations)),
      overlaps: await overlapsWith(trx, body.room ? placementsOf(steps) : []),
    };
  });

  routes.staffWrite(editClasses, async ({ trx, now, body }) => {
    const steps = await planClassSelection(trx, body, now);
    await applyClassSteps(trx, now, steps);
    const before = steps.map(({ session }) => session);
    return {
      response: {
        sessions: await sessionsById(
          trx,
          before.map(({ id }) => id),
        ),
      },
      log: selectionLog('class', before, await classNameLookup(trx, before), body),
    };
  });
}
