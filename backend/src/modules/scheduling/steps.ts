import type { ClassEdit, SwimEdit } from '@fitness/contract';
import { type EditStep, editSessions, type Ledger } from '@fitness/rules';
import type { Transaction } from '../../db/tables';
import type { LedgerScope } from '../bookings/ledger-load';
import { previewLedger, withLedger } from '../bookings/ledger-store';
import { changing, type Stored, storeSeriesValues } from './series';

// Carries out planned edits, whether of one session, a series, a selection or a closure.

export type ClassStep = EditStep<Stored<'classSessions'>, ClassEdit>;
export type SwimStep = EditStep<Stored<'swimSessions'>, SwimEdit>;

function ledgerWork(steps: ClassStep[]): [LedgerScope, (ledger: Ledger) => void] {
  const edits = changing(steps).map(({ session, edit }) => ({ sessionId: session.id, edit }));
  return [
    { wholeSessions: edits.map(({ sessionId }) => sessionId) },
    (ledger) => editSessions(ledger, edits),
  ];
}

/** The members who would get a notice, those promoted included. */
export async function membersTold(
  trx: Transaction,
  now: number,
  steps: ClassStep[],
): Promise<string[]> {
  return (await previewLedger(trx, now, ...ledgerWork(steps))).told;
}

export async function applyClassSteps(
  trx: Transaction,
  now: number,
  steps: ClassStep[],
): Promise<void> {
  await storeSeriesValues(trx, 'classSessions', steps);
  await withLedger(trx, now, ...ledgerWork(steps));
}

export async function applySwimSteps(trx: Transaction, steps: SwimStep[]): Promise<void> {
  await storeSeriesValues(trx, 'swimSessions', steps);
  for (const { session, edit } of changing(steps)) {
    const cancelled = (edit.status ?? session.status) === 'cancelled';
    await trx
      .updateTable('swimSessions')
      .set({ ...edit, ...(!cancelled && { cancelReason: null }), version: session.version + 1 })
      .where('id', '=', session.id)
      .execute();
  }
}
