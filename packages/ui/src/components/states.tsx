import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed, usePalette } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

/** Grey placeholder cards, shown while content loads. */
export function Skeleton({ rows = 4, height = 84 }: { rows?: number; height?: number }): ReactNode {
  const styles = useStyles();
  const opacities = Array.from({ length: rows }, (_, row) => 1 - row / (rows + 1));
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
      {opacities.map((opacity) => (
        <View key={opacity} style={[styles.placeholder, { height, opacity }]} />
      ))}
    </View>
  );
}

interface EmptyViewProps {
  icon: IconComponent;
  title: string;
  /** What to do next. */
  detail?: string;
  /** A button that does it. */
  children?: ReactNode;
}

export function EmptyView({ icon, title, detail, children }: EmptyViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon glyph={icon} size={26} color={usePalette().accent.text} />
      </View>
      <Text variant="headline" style={styles.centred}>
        {title}
      </Text>
      {!!detail && (
        <Text tone="secondary" style={styles.centred}>
          {detail}
        </Text>
      )}
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

interface ErrorViewProps {
  title?: string;
  detail: string;
  onRetry: () => void;
  busy?: boolean;
}

export function ErrorView({ title, detail, onRetry, busy }: ErrorViewProps): ReactNode {
  return (
    <EmptyView icon={CloudOff} title={title ?? 'Couldn’t load this'} detail={detail}>
      <Button label="Try again" kind="secondary" busy={busy} onPress={onRetry} />
    </EmptyView>
  );
}

const useStyles = themed((palette) => ({
  stack: { gap: space.md },
  placeholder: { borderRadius: radius.card, backgroundColor: palette.well },
  empty: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  badge: {
    padding: space.lg,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.accent.tint,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
  action: { gap: space.sm, paddingTop: space.md },
}));
