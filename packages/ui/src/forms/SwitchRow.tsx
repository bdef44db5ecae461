import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Text } from '../components/Text';
import { usePalette } from '../theme/themed';
import { space } from '../theme/tokens';

export interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** No side padding, for a form. Without it the row fits a `RowGroup`. */
  flush?: boolean;
}

export function SwitchRow(props: SwitchRowProps): ReactNode {
  const { label, detail, value, onChange, disabled, flush } = props;
  const { accentFill, outline, onFill } = usePalette();
  return (
    <View style={[styles.row, !flush && styles.padded]}>
      {/* The label is part of the switch’s target; the switch alone takes the focus. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        style={styles.text}
      >
        <Text variant="strong">{label}</Text>
        {!!detail && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: accentFill, false: outline }}
        thumbColor={onFill}
        {...Platform.select({ web: { activeThumbColor: onFill, style: styles.webSwitch } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  padded: { paddingHorizontal: space.lg },
  text: { flex: 1, minHeight: 60, justifyContent: 'center', paddingVertical: space.md },
  webSwitch: { height: 26 },
});
