import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { usePalette } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { useLargeText } from '../theme/useLargeText';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: IconComponent;
  danger?: boolean;
  /** At the row's end. A row that can be pressed has a chevron there unless this is given. */
  end?: ReactNode;
  onPress?: () => void;
  /** `link` where a press opens another screen, `button` where it acts. */
  role?: 'link' | 'button';
}

export function Row(props: RowProps): ReactNode {
  const { title, detail, icon, danger, end, onPress, role = 'link' } = props;
  const palette = usePalette();
  const { text, tint } = palette[danger ? 'bad' : 'neutral'];
  const large = useLargeText();
  const style = [styles.row, large && styles.wrapped];
  const content = (
    <>
      {icon && !large && (
        <View style={[styles.badge, { backgroundColor: tint }]}>
          <Icon glyph={icon} size={18} color={text} />
        </View>
      )}
      <View style={[styles.text, large && styles.wide]}>
        <Text variant="strong" tone={danger ? 'bad' : undefined}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {end ??
        (onPress && role === 'link' && (
          <Icon glyph={ChevronRight} size={18} color={palette.secondary} />
        ))}
    </>
  );
  return onPress ? (
    <Touchable role={role} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** Rows in one card, with a line between each. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.line} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  badge: { padding: 9, borderRadius: radius.pill },
  text: { flex: 1 },
  // With large text, an `end` that would squeeze the words goes under them.
  wrapped: { flexWrap: 'wrap' },
  wide: { minWidth: 200 },
  line: { height: 1, marginHorizontal: space.lg },
});
