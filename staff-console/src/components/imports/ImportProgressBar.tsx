import { radius, Text, themed } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Progress } from '@/hooks/imports';

/** Each stage's words, and the part of the bar that it fills. */
const STAGES: Record<Progress['stage'], [label: string, from: number, to: number]> = {
  sending: ['Sending the file', 0, 10],
  waiting: ['Waiting for another import', 10, 10],
  reading: ['Reading the rows', 10, 40],
  saving: ['Saving', 40, 50],
  finishing: ['Saved. Adding members to the search', 50, 100],
};
const PREVIEW_END = STAGES.reading[2];

export function ImportProgressBar({
  progress,
  dryRun,
}: {
  progress: Progress;
  dryRun: boolean;
}): ReactNode {
  const styles = useStyles();
  const [label, from, to] = STAGES[progress.stage];
  const percent = Math.round(
    (from + (to - from) * progress.done) * (dryRun ? 100 / PREVIEW_END : 1),
  );
  return (
    <>
      <Text variant="small" tone="secondary" role="status">
        {label}…
      </Text>
      <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

const useStyles = themed((palette) => ({
  track: {
    height: 8,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: palette.border,
  },
  fill: { height: '100%', backgroundColor: palette.accentFill },
}));
