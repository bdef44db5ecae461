import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> {
  /** What is being chosen. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={selected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="smallStrong" tone={selected ? undefined : 'secondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.well,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: palette.card, borderColor: palette.outline },
}));
