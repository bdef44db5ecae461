import type { StartKind } from '@fitness/contract';
import type { IconComponent } from '@fitness/ui';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus-front';
import Car from 'lucide-react-native/icons/car-front';
import Fence from 'lucide-react-native/icons/fence';
import Train from 'lucide-react-native/icons/train-front';

export const START_ICONS: Record<StartKind, IconComponent> = {
  station: Train,
  busStop: Bus,
  gate: Fence,
  carParking: Car,
  bikeParking: Bike,
};
