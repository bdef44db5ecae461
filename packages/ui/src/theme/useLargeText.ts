import { useWindowDimensions } from 'react-native';

/** The window's width at the usual text size, below which a name no longer fits beside a picture. */
const ROOMY_WIDTH = 270;

/** The system's text is so large for this screen that rows must stack and decoration give way. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
