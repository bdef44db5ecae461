import type { MapBounds } from '@fitness/contract';
import type { Size } from '@/components/map/viewport';
import facts from '../../assets/map/map.json';

interface BundledMap extends Size {
  image: number;
  bounds: MapBounds;
  attribution: string;
  sample: boolean;
}

/** What `fitness-booking map` last drew. */
export const bundledMap: BundledMap = { ...facts, image: require('../../assets/map/map.png') };
