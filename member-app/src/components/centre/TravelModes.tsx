import { TRAVEL_MODES } from '@fitness/map';
import { Icon, radius, space, Text, Touchable, themed, usePalette } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useJourney } from '@/stores/journey';
import { TRAVEL_LABELS } from './travel-modes';

export function TravelModes(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const journey = useJourney();
  return (
    <View role="radiogroup" aria-label="How you are travelling" style={styles.modes}>
      {TRAVEL_MODES.map((mode) => {
        const checked = mode === journey.mode;
        const tone = checked ? 'accent' : 'neutral';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={checked}
            onPress={() => useJourney.setState({ mode })}
            style={[styles.mode, checked && styles.checked]}
          >
            <Icon glyph={TRAVEL_LABELS[mode].icon} color={palette[tone].text} />
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
              {TRAVEL_LABELS[mode].label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  modes: { flexDirection: 'row', gap: 6 },
  mode: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: palette.well,
  },
  checked: { borderColor: palette.accent.text, backgroundColor: palette.accent.tint },
  label: { textAlign: 'center' },
}));
