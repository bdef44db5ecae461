import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/shell/ProgressBar';
import type { Progress } from '@/hooks/imports';

/** Each stage's words, and the part of the bar that it fills. */
const STAGES: Record<Progress['stage'], [label: string, from: number, to: number]> = {
  sending: ['Sending the file', 0, 10],
  waiting: ['Waiting for another import', 10, 10],
  reading: ['Reading the rows', 10, 40],
  saving: ['Saving', 40, 50],
  finishing: ['Saved. Updating the search and members’ notices', 50, 100],
};
const PREVIEW_END = STAGES.reading[2];

export function ImportProgressBar({
  progress,
  dryRun,
}: {
  progress: Progress;
  dryRun: boolean;
}): ReactNode {
  const [label, from, to] = STAGES[progress.stage];
  const percent = Math.round(
    (from + (to - from) * progress.done) * (dryRun ? 100 / PREVIEW_END : 1),
  );
  return <ProgressBar label={label} percent={percent} />;
}
