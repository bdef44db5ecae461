import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme/themed';

/** Import each from `lucide-react-native/icons/NAME`. The package's index would ship them all. */
export type IconComponent = LucideIcon;

interface IconProps {
  glyph: IconComponent;
  size?: number;
  color?: string;
}

/** Decoration beside text, hidden from screen readers. */
export function Icon({ glyph: Glyph, size = 20, color }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? palette.text} strokeWidth={1.9} />
    </View>
  );
}
