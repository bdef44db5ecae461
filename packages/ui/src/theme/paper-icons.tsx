import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from '../components/Icon';

const GLYPHS: Record<string, IconComponent> = {
  check: Check,
  close: X,
  'menu-down': ChevronDown,
  'checkbox-blank-outline': Square,
  'checkbox-marked': SquareCheck,
};

/** Draws the icons that Paper asks for by name, so that no icon font ships. */
export function paperIcon(props: { name: string; size: number; color?: string }): ReactNode {
  const glyph = GLYPHS[props.name];
  return glyph && <Icon glyph={glyph} size={props.size} color={props.color} />;
}
