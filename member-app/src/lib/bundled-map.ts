import type { MapBounds, Size } from '@fitness/rules';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import facts from '../../assets/map/map.json';

interface BundledMap extends Size {
  image: number;
  bounds: MapBounds;
  attribution: string;
  sample: boolean;
}

/** What `fitness-booking map` last drew. */
export const bundledMap: BundledMap = { ...facts, image: require('../../assets/map/map.png') };

/** A phone has the picture inside the app. A browser has to fetch it while it is online. */
export function fetchMapAhead(): void {
  if (Platform.OS === 'web') Image.loadAsync(bundledMap.image).catch(() => {});
}
