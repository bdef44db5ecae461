import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { themed, usePalette } from '../theme/themed';
import { radius, TARGET } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconComponent;
  /** Its name for screen readers. */
  label: string;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, busy, disabled }: RoundButtonProps): ReactNode {
  const styles = useStyles();
  const { text, outline } = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={styles.round}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={text} />
      ) : (
        <Icon glyph={icon} color={disabled ? outline : text} />
      )}
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
