import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import type { ChoiceProps } from '../components/Segmented';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { themed } from '../theme/themed';
import { radius, space, TARGET, typeface } from '../theme/tokens';

interface SelectProps<Value extends string> extends ChoiceProps<Value> {
  disabled?: boolean;
  /** A small pill, for a filter. */
  compact?: boolean;
  /** More accessibility props for the control. */
  ariaProps?: object;
}

/** The platform's own picker under our own styling: a menu on Android and the web, a wheel on iOS. */
export function Select<Value extends string>(props: SelectProps<Value>): ReactNode {
  const { label, options, value, onChange, disabled, compact, ariaProps } = props;
  const styles = useStyles();
  const [wheelOpen, setWheelOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? '';
  const isWheel = Platform.OS === 'ios';
  const box = [styles.box, compact && styles.pill];

  const display = (
    <View aria-hidden style={styles.display}>
      <Text
        variant={compact ? 'smallStrong' : 'body'}
        tone={disabled ? 'secondary' : undefined}
        numberOfLines={1}
        style={styles.chosen}
      >
        {chosen}
      </Text>
      <Icon glyph={ChevronDown} size={16} />
    </View>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      {...ariaProps}
      mode="dropdown"
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      style={!isWheel && styles.menu}
      itemStyle={styles.wheelItem}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View style={box}>
        {display}
        {picker}
      </View>
    );
  }
  const close = (): void => setWheelOpen(false);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${chosen}`}
        disabled={disabled}
        onPress={() => setWheelOpen(true)}
        style={box}
      >
        {display}
      </Touchable>
      {wheelOpen && (
        <Sheet title={label} onClose={close} footer={<Button label="Done" onPress={close} />}>
          {picker}
        </Sheet>
      )}
    </>
  );
}

const useStyles = themed((palette) => ({
  box: {
    minHeight: 48,
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  pill: { minHeight: TARGET, borderRadius: radius.pill, borderColor: palette.border },
  display: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  chosen: { flexGrow: 1, flexShrink: 1 },
  // It is invisible, lies over the display and takes the press. TalkBack would skip it at opacity 0, and
  // Safari would zoom in on it below size 16.
  menu: {
    ...StyleSheet.absoluteFill,
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    fontSize: 16,
    fontFamily: typeface.regular,
  },
  wheelItem: { color: palette.text, fontFamily: typeface.regular },
}));
