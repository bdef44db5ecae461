import type { SwimSession } from '@fitness/contract';
import { spanLabel } from '@fitness/time';
import {
  Icon,
  Pill,
  type PillProps,
  radius,
  space,
  Text,
  Touchable,
  themed,
  usePalette,
} from '@fitness/ui';
import { router } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

/** What a class and a swim session have in common. */
export type Session = Pick<
  SwimSession,
  'id' | 'seriesId' | 'startsAt' | 'durationMin' | 'status' | 'version'
>;

export interface Tile {
  session: Session;
  name: string;
  detail: string | null;
  state?: PillProps;
  /** It is neither cancelled nor over, so it can be selected. */
  coming?: boolean;
  /** It is still to run, at a time when the centre is closed. */
  inClosedTime?: boolean;
}

interface SessionTileProps extends Tile {
  path: string;
  style: StyleProp<ViewStyle>;
  /** While sessions are being selected, the tile is a checkbox and not a link. */
  checkbox?: { checked: boolean; toggle: () => void };
}

export function SessionTile(props: SessionTileProps): ReactNode {
  const { session, name, detail, state, coming, inClosedTime, path, style, checkbox } = props;
  const styles = useStyles();
  const { text } = usePalette();
  const pill: PillProps | undefined =
    session.status === 'cancelled' ? { label: 'Cancelled', tone: 'bad' } : state;
  return (
    <Touchable
      role={checkbox ? 'checkbox' : 'link'}
      aria-checked={checkbox?.checked}
      disabled={checkbox && !coming}
      onPress={checkbox?.toggle ?? (() => router.push(`${path}/${session.id}`))}
      style={[styles.tile, checkbox?.checked && styles.checked, style]}
    >
      <View style={styles.top}>
        <Text variant="caption" tone="secondary">
          {spanLabel(session)}
        </Text>
        {checkbox && coming && (
          <Icon glyph={checkbox.checked ? SquareCheck : Square} size={16} color={text} />
        )}
      </View>
      <Text variant="smallStrong" numberOfLines={3}>
        {name}
      </Text>
      {!!detail && (
        <Text variant="small" tone="secondary" numberOfLines={4}>
          {detail}
        </Text>
      )}
      {pill && <Pill {...pill} />}
      {inClosedTime && <Pill label="Centre closed" tone="bad" />}
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  tile: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: palette.shadow.card,
  },
  checked: { borderColor: palette.accentFill, backgroundColor: palette.well },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
