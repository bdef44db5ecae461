import { GETTING_HERE_LABELS, type GettingHereMode } from '@fitness/contract';
import type { MapsApp } from '@fitness/map';
import type { IconComponent } from '@fitness/ui';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus-front';
import Car from 'lucide-react-native/icons/car-front';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Footprints from 'lucide-react-native/icons/footprints';

export const TRAVEL_LABELS: Record<GettingHereMode, { label: string; icon: IconComponent }> = {
  entrance: { label: GETTING_HERE_LABELS.entrance, icon: DoorOpen },
  walk: { label: GETTING_HERE_LABELS.walk, icon: Footprints },
  cycle: { label: GETTING_HERE_LABELS.cycle, icon: Bike },
  transit: { label: GETTING_HERE_LABELS.transit, icon: Bus },
  drive: { label: GETTING_HERE_LABELS.drive, icon: Car },
  access: { label: GETTING_HERE_LABELS.access, icon: Accessibility },
};

export const APP_NAMES: Record<MapsApp, string> = {
  apple: 'Apple Maps',
  android: 'Phone’s maps app',
  google: 'Google Maps',
  waze: 'Waze',
};
