import type { Walk, WalkRoute } from '@fitness/contract';
import { walkLengthLabel } from '@fitness/map';
import { Icon, radius, space, Text, Touchable, themed, usePalette } from '@fitness/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { START_ICONS } from '@/components/map/start-icons';

interface StartRowProps {
  walk: Walk;
  /** The walk itself, or its way round the steps. */
  route: WalkRoute;
  checked: boolean;
  onPress: () => void;
}

/** "Main Gate · 3 min · 210 m" */
export function StartRow({ walk, route, checked, onPress }: StartRowProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  // No-break spaces keep the time and distance on one line.
  const length = walkLengthLabel(route.metres).replaceAll(' ', '\u00a0');
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.row, checked && styles.checked]}
    >
      <Icon
        glyph={START_ICONS[walk.kind]}
        size={18}
        color={checked ? palette.text : palette.secondary}
      />
      <Text variant="small" tone="secondary" style={styles.text}>
        <Text variant="smallStrong" style={styles.name}>
          {walk.name}
        </Text>
        {` · ${length}${route.hasSteps ? ' · steps' : ''}`}
      </Text>
      {checked && <Icon glyph={Check} size={18} color={palette.accent.text} />}
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  checked: { backgroundColor: palette.well },
  text: { flex: 1 },
  name: { fontSize: 15 },
}));
