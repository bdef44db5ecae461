import {
  Icon,
  type IconComponent,
  radius,
  space,
  Text,
  Touchable,
  themed,
  usePalette,
} from '@fitness/ui';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** What a list leaves free at its end, for the bar that floats over it. */
export const TAB_BAR_CLEARANCE = 108;

const TABS: { name: string; label: string; icon: IconComponent }[] = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'classes', label: 'Classes', icon: CalendarDays },
  { name: 'swim', label: 'Swim', icon: WavesLadder },
  { name: 'centre', label: 'Centre', icon: MapPin },
  { name: 'account', label: 'Account', icon: UserRound },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { onBar, onFill } = usePalette();
  const open = (name: string): void => {
    const target = state.routes.find((route) => route.name === name)?.key;
    // A second press on the open tab scrolls it to the top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };
  return (
    <View role="navigation" style={[styles.float, { bottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" aria-label="Sections" style={styles.bar}>
        {TABS.map(({ name, label, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? onFill : onBar;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => open(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon glyph={icon} color={color} />
              <Text variant="caption" maxFontSizeMultiplier={1.15} style={{ color }}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  float: { position: 'absolute', left: space.md, right: space.md },
  bar: {
    flexDirection: 'row',
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.bar,
    boxShadow: palette.shadow.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
    borderRadius: radius.pill,
    outlineColor: palette.onFill,
  },
  selected: { backgroundColor: palette.accentFill },
}));
