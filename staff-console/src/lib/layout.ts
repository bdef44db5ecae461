import { useWindowDimensions } from 'react-native';

const PHONE_BELOW = 600;

export function useIsPhone(): boolean {
  return useWindowDimensions().width < PHONE_BELOW;
}
