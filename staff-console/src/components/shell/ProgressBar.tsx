import { radius, space, Text, themed, usePalette } from '@fitness/ui';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

/** Without `percent`, a spinner: how long the work will take is not known. */
export function ProgressBar({ label, percent }: { label: string; percent?: number }): ReactNode {
  const styles = useStyles();
  const { accent } = usePalette();
  return (
    <>
      <View style={styles.status}>
        {percent === undefined && <ActivityIndicator aria-label={label} color={accent.text} />}
        <Text variant="small" tone="secondary" role="status" style={styles.label}>
          {label}…
        </Text>
      </View>
      {percent !== undefined && (
        <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
    </>
  );
}

const useStyles = themed((palette) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  track: {
    height: 8,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: palette.border,
  },
  fill: { height: '100%', backgroundColor: palette.accentFill },
}));
