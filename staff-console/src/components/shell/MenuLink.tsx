import { radius, space, TARGET, Text, themed } from '@fitness/ui';
import { Link } from 'expo-router';
import type { ReactNode } from 'react';

interface MenuLinkProps {
  href: string;
  label: string;
  current?: boolean;
  onPress?: () => void;
}

export function MenuLink({ href, label, current, onPress }: MenuLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Link
      href={href}
      onPress={onPress}
      aria-current={current ? 'page' : undefined}
      style={[styles.link, current && styles.current]}
    >
      <Text variant="smallStrong" tone={current ? 'onFill' : undefined} numberOfLines={2}>
        {label}
      </Text>
    </Link>
  );
}

const useStyles = themed((palette) => ({
  link: {
    display: 'flex',
    flexShrink: 1,
    minWidth: 0,
    alignItems: 'center',
    minHeight: TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  current: { backgroundColor: palette.accentFill },
}));
