import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themed, usePalette } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface Fact {
  icon: IconComponent;
  label: string;
  value: string;
}

/** A row of tiles, which wraps on a narrow screen or with large text. */
export function Facts({ facts }: { facts: readonly Fact[] }): ReactNode {
  const styles = useStyles();
  const { accent } = usePalette();
  const flexBasis = 104 * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {facts.map(({ icon, label, value }) => (
        <View key={label} accessible style={[styles.tile, { flexBasis }]}>
          <Icon glyph={icon} size={18} color={accent.text} />
          <Text variant="caption" tone="secondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="smallStrong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.well,
  },
  label: { marginTop: space.sm },
}));
