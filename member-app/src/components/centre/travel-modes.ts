import { type GettingHereMode, WAY_NAMES } from '@fitness/contract';
import type { MapsApp } from '@fitness/rules';
import type { IconComponent } from '@fitness/ui';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus-front';
import Car from 'lucide-react-native/icons/car-front';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Footprints from 'lucide-react-native/icons/footprints';

export const TRAVEL_LABELS: Record<GettingHereMode, { label: string; icon: IconComponent }> = {
  entrance: { label: WAY_NAMES.entrance, icon: DoorOpen },
  walk: { label: WAY_NAMES.walk, icon: Footprints },
  cycle: { label: WAY_NAMES.cycle, icon: Bike },
  transit: { label: WAY_NAMES.transit, icon: Bus },
  drive: { label: WAY_NAMES.drive, icon: Car },
  access: { label: WAY_NAMES.access, icon: Accessibility },
};

export const APP_NAMES: Record<MapsApp, string> = {
  apple: 'Apple Maps',
  android: 'Phone’s maps app',
  google: 'Google Maps',
  waze: 'Waze',
};
