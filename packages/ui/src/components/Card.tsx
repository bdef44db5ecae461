import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { themed } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a link. It must then hold no button of its own. */
  onPress?: () => void;
  'aria-label'?: string;
  /** No padding, for rows or a picture that reach the edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, flush, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const card = [styles.card, !flush && styles.padded, style];
  return onPress ? (
    <Touchable role="link" onPress={onPress} style={card} {...rest} />
  ) : (
    <View style={card} {...rest} />
  );
}

const useStyles = themed((palette) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: palette.shadow.card,
  },
  padded: { padding: space.lg, gap: space.sm },
}));
