import type { ClassEdit, MemberReach, SwimEdit } from '@fitness/contract';
import { type EditStep, editSessions, type Ledger, type SeriesSession } from '@fitness/rules';
import type { Transaction } from '../../db/tables';
import type { Integrations } from '../../integrations';
import { chunks } from '../../lib/chunks';
import { groupBy } from '../../lib/group-by';
import type { LedgerScope } from '../bookings/ledger-load';
import { previewLedger, withLedger } from '../bookings/ledger-store';
import { memberReachOf } from '../push/member-reach';
import { changing, type Stored } from './series';

// Carries out planned edits, whether of one session, a series, a selection or a closure.

export type ClassStep = EditStep<Stored<'classSessions'>, ClassEdit>;
export type SwimStep = EditStep<Stored<'swimSessions'>, SwimEdit>;

/** Sessions that get the same values share a statement, since a long closure changes thousands. */
async function updateAll(
  trx: Transaction,
  table: 'classSessions' | 'swimSessions',
  updates: [id: string, values: object][],
): Promise<void> {
  for (const [json, same] of groupBy(updates, ([, values]) => JSON.stringify(values))) {
    for (const some of chunks(same.map(([id]) => id))) {
      await trx.updateTable(table).set(JSON.parse(json)).where('id', 'in', some).execute();
    }
  }
}

function seriesUpdates(steps: EditStep<SeriesSession, unknown>[]): [string, object][] {
  return steps.flatMap(({ session, seriesValues }) => {
    const json = JSON.stringify(seriesValues);
    return json === JSON.stringify(session.seriesValues)
      ? []
      : [[session.id, { seriesValues: json }]];
  });
}

function ledgerWork(steps: ClassStep[]): [LedgerScope, (ledger: Ledger) => void] {
  const edits = changing(steps).map(({ session, edit }) => ({ sessionId: session.id, edit }));
  return [
    { wholeSessions: edits.map(({ sessionId }) => sessionId) },
    (ledger) => editSessions(ledger, edits),
  ];
}

export interface Impact {
  classes: number;
  /** Those who would get a notice, the promoted included. */
  members: number;
  marked: number;
  reach: MemberReach;
}

/** What `applyClassSteps` would do, by the same rules. */
export async function previewClassSteps(
  trx: Transaction,
  now: number,
  steps: ClassStep[],
  integrations: Integrations,
): Promise<Impact> {
  const [scope, decide] = ledgerWork(steps);
  const { result: marked, told } = await previewLedger(trx, now, scope, (ledger) => {
    const marks = steps
      .filter(({ edit }) => edit.status === 'cancelled')
      .flatMap(({ session }) => ledger.bookingsOf(ledger.session(session.id)))
      .filter(({ status }) => status === 'attended' || status === 'noShow');
    decide(ledger);
    return marks.length;
  });
  const reach = await memberReachOf(trx, told, integrations);
  return { classes: changing(steps).length, members: told.length, marked, reach };
}

export async function applyClassSteps(
  trx: Transaction,
  now: number,
  steps: ClassStep[],
): Promise<void> {
  await updateAll(trx, 'classSessions', seriesUpdates(steps));
  await withLedger(trx, now, ...ledgerWork(steps));
}

export async function applySwimSteps(trx: Transaction, steps: SwimStep[]): Promise<void> {
  const edits = changing(steps).map(({ session, edit }): [string, object] => {
    const cancelled = (edit.status ?? session.status) === 'cancelled';
    return [
      session.id,
      { ...edit, ...(!cancelled && { cancelReason: null }), version: session.version + 1 },
    ];
  });
  await updateAll(trx, 'swimSessions', [...seriesUpdates(steps), ...edits]);
}
