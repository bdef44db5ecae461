import type { GettingHereMode } from '@fitness/contract';
import type { Glyph } from '@fitness/look';
import type { MapsApp } from '@fitness/rules';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus-front';
import Car from 'lucide-react-native/icons/car-front';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Footprints from 'lucide-react-native/icons/footprints';

export const WAYS: Record<GettingHereMode, { label: string; icon: Glyph }> = {
  entrance: { label: 'Entrance', icon: DoorOpen },
  walk: { label: 'Walk', icon: Footprints },
  cycle: { label: 'Cycle', icon: Bike },
  transit: { label: 'Public transport', icon: Bus },
  drive: { label: 'Drive', icon: Car },
  access: { label: 'Step-free access', icon: Accessibility },
};

export const APP_NAMES: Record<MapsApp, string> = {
  apple: 'Apple Maps',
  android: 'Phone’s maps app',
  google: 'Google Maps',
  waze: 'Waze',
};
