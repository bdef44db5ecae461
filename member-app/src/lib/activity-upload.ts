import {
  deleteActivityWeeks,
  getActivityWeeks,
  uploadActivityWeeks,
  type WeekTotals,
} from '@fitness/contract';
import { create } from 'zustand';
import { useHealthLink } from '@/stores/health-link';
import { call } from './api';
import { reread } from './reads';

export const useUploadFailed = create<boolean>(() => false);

let latest: Promise<unknown> = Promise.resolve();

/** One request at a time, so that an upload on its way cannot land after the deletion. */
function inTurn(send: () => Promise<void>): Promise<void> {
  const turn = latest.then(send, send);
  latest = turn;
  return turn;
}

/** The only way that health data leaves the phone. Without consent it does nothing. */
export function uploadIfAgreed(weeks: WeekTotals[]): Promise<void> {
  return inTurn(async () => {
    if (useHealthLink.getState().link !== 'sharing' || weeks.length === 0) return;
    const failed = await call(uploadActivityWeeks, { body: { weeks } }).then(
      () => false,
      () => true,
    );
    useUploadFailed.setState(failed);
    void reread(getActivityWeeks);
  });
}

export async function deleteUploaded(): Promise<void> {
  await inTurn(() => call(deleteActivityWeeks));
  await reread(getActivityWeeks);
}
